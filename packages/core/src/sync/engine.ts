import { failedWith } from '../api/client.ts';
import { type Change, type PulledPage, syncLimits } from '../api/sync.ts';
import { Ledger } from './ledger.ts';
import type { SyncProgress, SyncStore, SyncTransport } from './ports.ts';
import { receive } from './receive.ts';
import { repair } from './repairs/index.ts';
import { recordKey, type RecordRef, type RecordVersion, refOf, type Synced } from './synced.ts';

/** How often one sync offers a record that other devices keep changing. */
const MAX_ROUNDS = 4;

/** A record that the server refused. It stays dirty, and is offered again by the next sync. */
export interface FailedRecord extends RecordRef {
  message: string;
}

export interface SyncReport {
  pushed: number;
  pulled: number;
  failed: FailedRecord[];
}

/**
 * Pulls, puts the device's edits on top, repairs what clashes, and pushes. It may be cut off at any point and run
 * again. Run one at a time on a store. If the server has been restored from a backup, it calls `onRestored` and
 * compares every record afresh.
 */
export async function synchronise(
  store: SyncStore,
  transport: SyncTransport,
  onRestored?: () => Promise<void>,
): Promise<SyncReport> {
  try {
    return await exchange(store, transport);
  } catch (error) {
    if (!failedWith(error, 'restored')) throw error;
  }
  await onRestored?.();
  await store.saveStates((await store.states()).map((state) => ({ ...state, syncedVersion: '', textChecksum: null })));
  await store.saveProgress({ cursor: null, repairedUpTo: null });
  return exchange(store, transport);
}

async function exchange(store: SyncStore, transport: SyncTransport): Promise<SyncReport> {
  const ledger = new Ledger(store, await store.versions(), await store.states());
  const progress: SyncProgress = { ...(await store.progress()) };
  const report: SyncReport = { pushed: 0, pulled: 0, failed: [] };
  ledger.see(progress.cursor);

  async function pull(): Promise<void> {
    let coming: Promise<PulledPage> | null = transport.pull(progress.cursor, ledger.seen);
    while (coming) {
      const page: PulledPage = await coming;
      const last = page.changes[page.changes.length - 1];
      if (!last) return;
      ledger.see(last.arrivedAt);
      // The next page travels while this one is stored. If it fails, that is thrown when its turn comes.
      coming = page.more ? transport.pull(last.arrivedAt, ledger.seen) : null;
      coming?.catch(() => {});
      report.pulled += await receive(ledger, page.changes);
      progress.cursor = last.arrivedAt;
      await store.saveProgress(progress);
    }
  }

  /** Gives those that came back with another device's version. */
  async function pushBatch(items: Synced[]): Promise<FailedRecord[]> {
    const offers = items.map((item) => ({ ...item, base: ledger.state(refOf(item))?.lastSyncedAt ?? null }));
    const accepted: { item: Synced; sent: Synced; arrivedAt: string }[] = [];
    const returned: (FailedRecord & { change: Change })[] = [];
    (await transport.push(offers, ledger.seen)).forEach((outcome, index) => {
      const sent = items[index]!;
      if (outcome.status === 200) return accepted.push({ ...outcome, sent, item: outcome.redated ?? sent });
      const failure = { ...refOf(sent), message: outcome.message };
      const change = outcome.status === 409 && outcome.change;
      return change ? returned.push({ ...failure, change }) : report.failed.push(failure);
    });
    const redated = accepted.filter(({ item, sent }) => item !== sent);
    await ledger.replace(redated.map(({ item, sent }) => ({ item, over: sent.record.updatedAt })));
    await ledger.remember(accepted);
    report.pushed += accepted.length;
    const changes = returned.map(({ change }) => change);
    report.pulled += await receive(ledger, changes);
    return returned.map(({ type, id, message }) => ({ type, id, message }));
  }

  async function push(): Promise<FailedRecord[]> {
    const refused = new Set(report.failed.map(recordKey));
    const dirty = ledger.versions().filter((version) => ledger.isDirty(version) && !refused.has(recordKey(version)));
    const returned: FailedRecord[] = [];
    // A deleted book goes after the tombstones of its notes, so a device takes a note that outlives it for a new one.
    for (const refs of [dirty.filter((version) => !isDeletedBook(version)), dirty.filter(isDeletedBook)]) {
      for (let start = 0; start < refs.length; start += syncLimits.batchRecords) {
        const { batches, oversized } = batchBySize(
          await ledger.read(refs.slice(start, start + syncLimits.batchRecords)),
        );
        for (const item of oversized) report.failed.push({ ...refOf(item), message: 'The record is too large' });
        for (const batch of batches) returned.push(...(await pushBatch(batch)));
      }
    }
    return returned;
  }

  for (let round = 1; ; round++) {
    await pull();
    if ((await repair(ledger, progress.repairedUpTo)) && progress.repairedUpTo !== progress.cursor) {
      progress.repairedUpTo = progress.cursor;
      await store.saveProgress(progress);
    }
    const returned = await push();
    if (returned.length === 0 || round === MAX_ROUNDS) return { ...report, failed: [...report.failed, ...returned] };
  }
}

const isDeletedBook = ({ type, deleted }: RecordVersion): boolean => type === 'book' && deleted;

function batchBySize(items: Synced[]): { batches: Synced[][]; oversized: Synced[] } {
  const batches: Synced[][] = [];
  const oversized: Synced[] = [];
  let room = 0;
  for (const item of items) {
    const { length } = JSON.stringify(item.record);
    if (length > syncLimits.recordLength) {
      oversized.push(item);
      continue;
    }
    if (length > room) {
      batches.push([]);
      room = syncLimits.batchLength;
    }
    batches[batches.length - 1]!.push(item);
    room -= length;
  }
  return { batches, oversized };
}
