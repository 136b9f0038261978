import { liveRecords } from '@reader/core';
import { uploadVerified } from '@reader/storage';
import { currentCatalogue, isOnDevice, updateBook } from '@/data';
import { localFile } from '@/platform/local-file';
import { bookPath } from '@/platform/paths';
import { openDrive } from '@/services/storage/drives';

/** Uploads this device's copies of books that the platform drive should have and lacks. False if there were none. */
export async function refillDrive(): Promise<boolean> {
  const copies = liveRecords(currentCatalogue().book).filter(
    ({ id, storage }) => storage === 'icloud' && isOnDevice(id),
  );
  if (copies.length === 0) return false;
  const drive = openDrive('icloud');
  const held = new Set((await drive.listFiles('')).map(({ path }) => path));
  const lacking = copies.filter(({ remotePath }) => !held.has(remotePath ?? ''));
  for (const book of lacking) {
    const remotePath = await uploadVerified(drive, localFile(bookPath(book)), book.fileName);
    updateBook(book.id, (now) => (now.remotePath === book.remotePath ? { remotePath } : {}));
  }
  return lacking.length > 0;
}
