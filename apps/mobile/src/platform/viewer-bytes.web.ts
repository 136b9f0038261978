import type { ViewerHost } from '@reader/viewer/client';
import { PACK_PATH } from '@reader/viewer/protocol';
import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import { files } from './files';

let pack: Promise<Blob> | undefined;

async function fetchPack(): Promise<Blob> {
  try {
    const response = await fetch(Asset.fromModule(require('../../generated/viewer.pack')).uri);
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return await response.blob();
  } catch (error) {
    pack = undefined;
    throw error;
  }
}

async function readPack(offset: number, length: number): Promise<Uint8Array> {
  pack ??= fetchPack();
  return new Uint8Array(await (await pack).slice(offset, offset + length).arrayBuffer());
}

export const readForViewer: ViewerHost['read'] = async ({ path, offset, length }, encoding) => {
  const bytes = await (path === PACK_PATH ? readPack(offset, length) : files.readRange(path, offset, length));
  return encoding === 'base64' ? fromByteArray(bytes) : bytes;
};

// Fetched at once, so that books still open if the network goes later.
readPack(0, 0).catch(console.warn);
