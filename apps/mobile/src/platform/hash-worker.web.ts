import type { HashAlgorithm } from '@reader/storage';
import CryptoJS from 'crypto-js/core';
import 'crypto-js/md5';
import 'crypto-js/sha256';

export interface HashRequest {
  blob: Blob;
  algorithm: HashAlgorithm;
}

export type HashAnswer = { hash: string } | { error: unknown };

const BLOCK_BYTES = 2 ** 20;

/** crypto-js converts a typed array byte by byte, which takes half as long as hashing it. */
function wordArrayOf(bytes: Uint8Array): CryptoJS.lib.WordArray {
  const words = new Array<number>(Math.ceil(bytes.length / 4));
  const padded = new Uint8Array(4 * words.length);
  padded.set(bytes);
  const view = new DataView(padded.buffer);
  for (let at = 0; at < words.length; at++) words[at] = view.getInt32(4 * at);
  return CryptoJS.lib.WordArray.create(words, bytes.length);
}

/** A browser's own digests can't stream. */
async function hashOf({ blob, algorithm }: HashRequest): Promise<string> {
  const hash = { md5: CryptoJS.algo.MD5, sha256: CryptoJS.algo.SHA256 }[algorithm].create();
  for (let offset = 0; offset < blob.size; offset += BLOCK_BYTES) {
    hash.update(wordArrayOf(new Uint8Array(await blob.slice(offset, offset + BLOCK_BYTES).arrayBuffer())));
  }
  return hash.finalize().toString();
}

const answer = (message: HashAnswer): void => self.postMessage(message);

self.onmessage = ({ data }: MessageEvent<HashRequest>) =>
  hashOf(data).then(
    (hash) => answer({ hash }),
    (error: unknown) => answer({ error }),
  );
