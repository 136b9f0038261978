import type { ViewerHost } from '@reader/viewer/client';
import { PACK_PATH } from '@reader/viewer/protocol';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { assetUri } from './asset-uri';
import { files } from './files';

const PACK: number = require('../../generated/viewer.pack');

/** The older API is the one that makes a range into base64 natively, off the JavaScript thread. */
export const readForViewer: ViewerHost['read'] = async ({ path, offset, length }) =>
  readAsStringAsync(await (path === PACK_PATH ? assetUri(PACK) : files.uri(path)), {
    encoding: 'base64',
    position: offset,
    length,
  });
