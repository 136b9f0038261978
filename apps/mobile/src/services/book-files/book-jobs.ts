import { type Book, messageOf } from '@reader/core';
import type { Transfer } from '@reader/storage';
import { paced } from '@/services/storage/paced';
import { observable, useObservable } from '@/ui';

export interface RunningJob {
  kind: 'running';
  label: string;
  done: number;
  total: number;
  cancel(): void;
}
type BookJob = RunningJob | { kind: 'failed'; cause: string };

/** Names the step that begins, and gives what its transfer needs. */
export type BeginStep = (label: string) => Transfer;

const jobs = observable<Record<string, BookJob | undefined>>({});

export const useBookJob = (bookId: string): BookJob | undefined => useObservable(jobs)[bookId];

/** Runs one job a book at a time, whether or not its screen stays open. Gives the cause if it fails. */
export async function runBookJob(book: Book, work: (begin: BeginStep) => Promise<void>): Promise<string | null> {
  if (jobs.get()[book.id]?.kind === 'running') return null;
  const control = new AbortController();
  const show = (job?: BookJob): void => jobs.set({ ...jobs.get(), [book.id]: job });
  const showProgress = (label: string, done: number): void =>
    show({ kind: 'running', label, done, total: book.sizeBytes, cancel: () => control.abort() });
  showProgress('', 0);
  try {
    await work((label) => {
      showProgress(label, 0);
      return {
        signal: control.signal,
        onProgress: paced((done) => control.signal.aborted || showProgress(label, done)),
      };
    });
    show();
    return null;
  } catch (error) {
    const cause = control.signal.aborted ? null : messageOf(error);
    show(cause === null ? undefined : { kind: 'failed', cause });
    return cause;
  }
}
