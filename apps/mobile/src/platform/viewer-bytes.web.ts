import type { ViewerHost } from '@reader/viewer/client';
import { PACK_PATH } from '@reader/viewer/protocol';
import { fromUint8Array } from 'js-base64';
import { files } from './files';
import { keptAsset } from './kept-asset';

const pack = keptAsset(require('../../generated/viewer.pack'));

async function readPack(offset: number, length: number): Promise<Uint8Array> {
  return new Uint8Array(await (await pack()).slice(offset, offset + length).arrayBuffer());
}

export const readForViewer: ViewerHost['read'] = async ({ path, offset, length }, encoding) => {
  const bytes = await (path === PACK_PATH ? readPack(offset, length) : files.readRange(path, offset, length));
  return encoding === 'base64' ? fromUint8Array(bytes) : bytes;
};

// Fetched at once, so that books still open if the network goes later.
readPack(0, 0).catch(console.warn);
