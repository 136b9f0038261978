import { type Book, live } from '@reader/core';
import { downloadVerified, type NetworkShare, openWebDav, uploadVerified } from '@reader/storage';
import { attachBookFile, currentCatalogue, flushStore, isOnDevice, removeBookFile, store, updateBook } from '@/data';
import { isShared } from '@/data/settings/sync';
import { files } from '@/platform/files';
import { localFile } from '@/platform/local-file';
import { bookPath, temporaryPath } from '@/platform/paths';
import { http } from '@/platform/transfers';
import { openDrive } from '@/services/storage/drives';
import { explainAs } from '@/services/storage/failure-text';
import { passwordFor } from '@/services/storage/shares';
import { syncNow } from '@/services/sync/run-sync';
import { confirmLoss, toast } from '@/ui';
import * as strings from '@/ui/strings';
import { type BeginStep, runBookJob } from './book-jobs';

const { storageNames, book: words, failures } = strings.storage;

const isDeleted = ({ id }: Book): boolean => !live(currentCatalogue().book[id]);

async function bringToDevice(book: Book, begin: BeginStep): Promise<void> {
  if (isOnDevice(book.id)) return;
  if (book.storage === 'local' || book.remotePath === null) throw new Error(words.elsewhere);
  const storageName = storageNames[book.storage];
  const path = temporaryPath();
  const original = { path: book.remotePath, size: book.sizeBytes, sha256: book.sha256 };
  try {
    const transfer = begin(words.downloading(storageName));
    await downloadVerified(openDrive(book.storage), original, localFile(path), transfer).catch(explainAs(storageName));
    if (isDeleted(book)) throw new Error(failures.cancelled());
    await attachBookFile(book, path);
  } finally {
    await files.remove(path);
  }
}

/** Removes the file that a drive holds for the book, if any, and says so if it has to stay. */
export async function removeFromDrive({ storage, remotePath }: Pick<Book, 'storage' | 'remotePath'>): Promise<boolean> {
  if (storage === 'local' || remotePath === null) return true;
  try {
    await openDrive(storage).remove(remotePath);
    return true;
  } catch {
    toast(words.leftBehind(storageNames[storage]), { tone: 'error' });
    return false;
  }
}

const showFailure = (cause: string | null): void => void (cause && toast(cause, { tone: 'error' }));

/** The book stays on its drive, and gains a copy here. Gives the cause if it fails. */
export const downloadBook = (book: Book): Promise<string | null> =>
  runBookJob(book, (begin) => bringToDevice(book, begin));

/** At every moment, the saved record names a place that holds a checked copy. */
export async function moveBookFile(book: Book, storage: Book['storage']): Promise<void> {
  const othersLoseIt = storage === 'local' && isShared(store.getState().sync);
  if (othersLoseIt && !(await confirmLoss(words.takeOff(storageNames[book.storage])))) return;
  await runBookJob(book, async (begin) => {
    await bringToDevice(book, begin);
    const file = localFile(bookPath(book));
    const storageName = storageNames[storage];
    let remotePath: string | null = null;
    let { sha256 } = book;
    if (storage !== 'local') {
      const transfer = begin(words.uploading(storageName));
      // Later downloads are checked against it.
      sha256 ??= await file.hash('sha256');
      remotePath = await uploadVerified(openDrive(storage), file, book.fileName, transfer).catch(
        explainAs(storageName),
      );
    }
    if (isDeleted(book)) return void (await removeFromDrive({ storage, remotePath }));
    updateBook(book.id, { storage, remotePath, sha256 });
    await flushStore();
    void syncNow();
    if (storage !== 'local') await removeBookFile(book);
    if (await removeFromDrive(book))
      toast(storage === 'local' ? words.movedHere : words.moved(storageName), { tone: 'success' });
  }).then(showFailure);
}

export const copyToShare = (book: Book, share: NetworkShare): Promise<void> =>
  runBookJob(book, async (begin) => {
    const target = openWebDav(http, share, await passwordFor(share).catch(explainAs(share.name)));
    await bringToDevice(book, begin);
    const transfer = begin(words.uploading(share.name));
    await target.upload(localFile(bookPath(book)), book.fileName, transfer).catch(explainAs(share.name));
    toast(words.copied(share.name), { tone: 'success' });
  }).then(showFailure);
