import type { ViewerHost } from '@reader/viewer/client';
import { PACK_PATH } from '@reader/viewer/protocol';
import { Asset } from 'expo-asset';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { files } from './files';

async function packUri(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(require('../../generated/viewer.pack')).downloadAsync();
  return localUri ?? uri;
}

/** The older API is the one that makes a range into base64 natively, off the JavaScript thread. */
export const readForViewer: ViewerHost['read'] = async ({ path, offset, length }) =>
  readAsStringAsync(await (path === PACK_PATH ? packUri() : files.uri(path)), {
    encoding: 'base64',
    position: offset,
    length,
  });
