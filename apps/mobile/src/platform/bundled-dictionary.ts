import { File } from 'expo-file-system';
import { assetUri } from './asset-uri';

export const readBundledDictionary = async (): Promise<Uint8Array> =>
  new File(await assetUri(require('../../generated/dictionary.zip'))).bytes();
