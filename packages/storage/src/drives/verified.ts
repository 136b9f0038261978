import { StorageError } from '../errors.ts';
import type { LocalFile, Transfer } from '../files.ts';
import type { Drive, RemoteSource } from '../remote.ts';

/** Resolves with the path on the drive only once its size and checksum there are the original's. */
export async function uploadVerified(
  drive: Drive,
  file: LocalFile,
  name: string,
  transfer?: Transfer,
): Promise<string> {
  const { path, size, checksum } = await drive.upload(file, name, transfer);
  if (size === (await file.size()) && checksum.value.toLowerCase() === (await file.hash(checksum.algorithm)))
    return path;
  // The mismatch is the news, whether or not the spoilt copy can be removed.
  await drive.remove(path).catch(() => undefined);
  throw new StorageError('mismatch');
}

/** Checks as much as is known of the original, and leaves no file that differs from it. */
export async function downloadVerified(
  source: RemoteSource,
  original: { path: string; size: number | null; sha256?: string | null },
  to: LocalFile,
  transfer?: Transfer,
): Promise<void> {
  const { path, size, sha256 } = original;
  await source.download(path, to, transfer);
  if ((size === null || size === (await to.size())) && (!sha256 || sha256 === (await to.hash('sha256')))) return;
  await to.remove();
  throw new StorageError('mismatch');
}
