import { type Book, liveRecords } from '@reader/core';
import { currentCatalogue, forgetSyncProgress, isOnDevice, store } from '@/data';
import { syncSettingsChanged } from '@/data/settings/sync';
import { showBackendFailure } from '@/services/backend/calls';
import { forgetMembership } from '@/services/backend/membership';
import { downloadBook } from '@/services/book-files/book-moves';
import { titleOf } from '@/services/sync/recovered-texts';
import { ask, confirmLoss, observable, toast } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.sync.leave;

/** What is being done before leaving, for the screen. */
export const leavingStep = observable<string | null>(null);

const onlyOnDrive = (): Book[] =>
  liveRecords(currentCatalogue().book).filter(({ id, storage }) => storage === 'icloud' && !isOnDevice(id));

async function download(books: Book[]): Promise<void> {
  for (const [index, book] of books.entries()) {
    leavingStep.set(words.downloading(index + 1, books.length));
    const cause = await downloadBook(book);
    if (cause !== null) toast(cause, { tone: 'error' });
  }
  leavingStep.set(null);
}

/** Asks again for as long as a book is left that would be lost. */
async function agreesToLeave(): Promise<boolean> {
  let books = onlyOnDrive();
  if (books.length === 0) return confirmLoss(words);
  for (; books.length > 0; books = onlyOnDrive()) {
    const answer = await ask({
      title: words.title,
      text: words.onlyOnDrive(books.map((book) => titleOf(currentCatalogue(), book))),
      answers: [
        { value: 'download', label: words.download, kind: 'primary' },
        { value: 'leave', label: words.without(books.length), kind: 'danger' },
        { value: null, label: strings.common.cancel },
      ],
    });
    if (answer !== 'download') return answer === 'leave';
    await download(books);
  }
  return true;
}

/** The secret is the only key to the platform drive, so its books are downloaded or named first. */
export async function leaveLibrary(): Promise<void> {
  if (!(await agreesToLeave())) return;
  // The next library that it joins may not have these books on its drive.
  store.dispatch(syncSettingsChanged({ enabled: false, lastSyncedAt: null, driveInDoubt: true }));
  await forgetMembership().then(forgetSyncProgress).catch(showBackendFailure);
}
