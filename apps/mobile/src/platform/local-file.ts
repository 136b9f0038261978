import type { LocalFile } from '@reader/storage';
import { files } from './files';
import { hashFile } from './hash-file';

/** A path in the app's storage, as transfers take it. */
export const localFile = (path: string): LocalFile => ({
  location: path,
  size: async () => (await files.size(path)) ?? 0,
  read: (offset, length) => files.readRange(path, offset, length),
  create: () => files.openWriter(path),
  hash: (algorithm) => hashFile(path, algorithm),
  remove: () => files.remove(path),
});
