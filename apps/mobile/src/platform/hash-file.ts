import type { HashAlgorithm } from '@reader/storage';
import BlobUtil from 'react-native-blob-util';
import { files } from './files';

/** Natively and off the JavaScript thread, which expo-file-system's `md5` would block. It can't be stopped midway. */
export async function hashFile(path: string, algorithm: HashAlgorithm, signal?: AbortSignal): Promise<string> {
  const hash = await BlobUtil.fs.hash(decodeURIComponent(new URL(await files.uri(path)).pathname), algorithm);
  if (signal?.aborted) throw new Error('Cancelled');
  return hash;
}
