import { md5 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { HashAlgorithm, LocalFile } from './files.ts';

const PIECE_BYTES = 1024 * 1024;

/** For a browser, whose own digests can't stream. It would be far too slow on Hermes. */
export async function hashByReading(read: LocalFile['read'], algorithm: HashAlgorithm): Promise<string> {
  const hash = { md5, sha256 }[algorithm].create();
  for (let offset = 0; ; offset += PIECE_BYTES) {
    const piece = await read(offset, PIECE_BYTES);
    hash.update(piece);
    if (piece.length < PIECE_BYTES) return bytesToHex(hash.digest());
  }
}
