import { router } from 'expo-router';
import pLimit from 'p-limit';
import { store } from '@/data';
import { unfinishedImportsChanged } from '@/data/settings/imports';
import { files } from '@/platform/files';
import { newId } from '@/platform/ids';
import { temporaryPath } from '@/platform/paths';
import { causeText } from '@/services/cause-text';
import { libraryOpened } from '@/services/start-library';
import { observable, toast } from '@/ui';
import * as strings from '@/ui/strings';
import { hashRemainingBooks } from './book-hashes';
import { importFile, type ImportOutcome, type ImportProgress, type ImportSource } from './import-file';
import { settleUnfinishedBooks } from './shelve-book';

export type { ImportOutcome, ImportSource };

export interface ImportJob {
  id: string;
  name: string;
  size: number | null;
  state: ImportProgress | ImportOutcome;
  cancel(): void;
}

/** The progress list: the latest batch first, each in its own order. */
export const importJobs = observable<ImportJob[]>([]);

export const isFinished = ({ state }: ImportJob): boolean =>
  ['done', 'skipped', 'cancelled', 'failed'].includes(state.status);

const isIdle = (): boolean => importJobs.get().every(isFinished);

/** Hashing gives way to imports, and goes on when they end. */
const hashWhileIdle = (): void => void hashRemainingBooks(isIdle);

/** Tells of the imports that the last run left unfinished, and from now on keeps this run's for the next. */
function reportInterrupted(): void {
  const { interrupted } = strings.importing;
  const names = store.getState().imports.unfinished;
  function remember(): void {
    const unfinished = importJobs.get().flatMap((job) => (isFinished(job) ? [] : [job.name]));
    if (unfinished.join() !== store.getState().imports.unfinished.join())
      store.dispatch(unfinishedImportsChanged(unfinished));
  }
  importJobs.subscribe(remember);
  const state = { status: 'failed', cause: interrupted.cause } as const;
  importJobs.set([
    ...importJobs.get(),
    ...names.map((name) => ({ id: newId(), name, size: null, state, cancel() {} })),
  ]);
  const action = { label: interrupted.show, onPress: () => router.navigate('/import') };
  if (names.length > 0) toast(interrupted.notice(names), { tone: 'error', action });
}

/** Files go one at a time, so that prompts come in order and each sees the books before it. */
const oneAtATime = pLimit(1);
void oneAtATime(() =>
  libraryOpened.then(reportInterrupted).then(settleUnfinishedBooks).catch(console.warn).then(hashWhileIdle),
);

function createJob(source: ImportSource): { job: ImportJob; run(): Promise<ImportOutcome> } {
  const id = newId();
  const stop = new AbortController();
  const cancelled: ImportOutcome = { status: 'cancelled' };
  const show = (state: ImportJob['state']): void =>
    importJobs.set(importJobs.get().map((job) => (job.id === id ? { ...job, state } : job)));

  async function attempt(path: string): Promise<ImportOutcome> {
    if (stop.signal.aborted) return cancelled;
    try {
      return await importFile(source, path, stop.signal, (progress) => stop.signal.aborted || show(progress));
    } catch (error) {
      return stop.signal.aborted ? cancelled : { status: 'failed', cause: causeText(error) };
    }
  }

  async function run(): Promise<ImportOutcome> {
    const path = temporaryPath();
    const outcome = await attempt(path);
    await files.remove(path).then(source.release).catch(console.warn);
    show(outcome);
    hashWhileIdle();
    return outcome;
  }

  function cancel(): void {
    stop.abort();
    show(cancelled);
  }

  return { job: { id, name: source.name, size: source.size, state: { status: 'queued' }, cancel }, run };
}

/** Queues files from any source, and gives the outcome of each. It never rejects. */
export function importFiles(sources: readonly ImportSource[]): Promise<ImportOutcome[]> {
  const batch = sources.map(createJob);
  importJobs.set([...batch.map(({ job }) => job), ...importJobs.get()]);
  return Promise.all(batch.map(({ run }) => oneAtATime(run)));
}
