import { syncLimits } from '../api/sync.ts';
import { catalogueSchemas } from '../records/index.ts';
import type { Replacement, SyncState, SyncStore, SyncTransport } from './ports.ts';
import { catalogueRepairs } from './repairs.ts';
import { keyOfItem, recordKey, type RecordRef, refOf, type Synced } from './synced.ts';

/** A record that the server refused. It stays dirty, and is offered again by the next sync. */
export interface FailedRecord extends RecordRef {
  message: string;
}

export interface SyncReport {
  pushed: number;
  pulled: number;
  failed: FailedRecord[];
}

interface Arrived extends Replacement {
  arrivedAt: string;
}

/**
 * Pushes what is dirty, then pulls. Only the server picks winners: a pull never replaces a dirty record.
 * It may be cut off at any point and run again. Run one at a time on a store.
 */
export async function synchronise(store: SyncStore, transport: SyncTransport): Promise<SyncReport> {
  const states = new Map((await store.states()).map((state) => [recordKey(state), state]));
  const report: SyncReport = { pushed: 0, pulled: 0, failed: [] };

  async function remember(settled: { item: Synced; arrivedAt: string }[]): Promise<void> {
    const fresh = settled.map(({ item, arrivedAt }): SyncState => {
      return { ...refOf(item), syncedVersion: item.record.updatedAt, lastSyncedAt: arrivedAt };
    });
    await store.saveStates(fresh);
    for (const state of fresh) states.set(recordKey(state), state);
  }

  /** Stores the server's versions, except over records edited meanwhile. */
  async function adopt(arrived: Arrived[]): Promise<void> {
    if (arrived.length === 0) return;
    const written = new Set((await store.replace(arrived)).map(keyOfItem));
    await remember(arrived.filter(({ item }) => written.has(keyOfItem(item))));
    report.pulled += written.size;
  }

  async function pushBatch(items: Synced[]): Promise<void> {
    const offers = items.map((item) => ({ ...item, base: states.get(keyOfItem(item))?.lastSyncedAt ?? null }));
    const accepted: { item: Synced; arrivedAt: string }[] = [];
    const overruled: Arrived[] = [];
    (await transport.push(offers)).forEach((outcome, index) => {
      const item = items[index]!;
      if (outcome.status !== 200) return report.failed.push({ ...refOf(item), message: outcome.message });
      const { current, arrivedAt } = outcome;
      if (current) return overruled.push({ item: current, over: item.record.updatedAt, arrivedAt });
      return accepted.push({ item, arrivedAt });
    });
    await remember(accepted);
    await adopt(overruled);
    report.pushed += accepted.length;
  }

  async function push(refs: RecordRef[]): Promise<void> {
    for (let start = 0; start < refs.length; start += syncLimits.batchRecords) {
      const { batches, oversized } = batchBySize(await store.read(refs.slice(start, start + syncLimits.batchRecords)));
      for (const item of oversized) report.failed.push({ ...refOf(item), message: 'The record is too large' });
      for (const batch of batches) await pushBatch(batch);
    }
  }

  async function pull(present: Set<string>): Promise<void> {
    let since = await store.cursor();
    for (let more = true; more;) {
      const page = await transport.pull(since);
      const last = page.changes[page.changes.length - 1];
      if (!last) return;
      await adopt(
        page.changes.flatMap(({ item, arrivedAt }) => {
          const key = keyOfItem(item);
          const state = states.get(key);
          const known = state?.lastSyncedAt === arrivedAt && present.has(key);
          return known ? [] : [{ item, arrivedAt, over: state?.syncedVersion ?? null }];
        }),
      );
      since = last.arrivedAt;
      await store.saveCursor(since);
      more = page.more;
    }
  }

  async function repair(): Promise<void> {
    const catalogue = await store.read((await store.versions()).filter(({ type }) => type in catalogueSchemas));
    const repairs = catalogueRepairs(catalogue);
    if (repairs.length > 0) await push((await store.replace(repairs)).map(refOf));
  }

  const versions = await store.versions();
  const dirty = versions.filter((version) => version.updatedAt !== states.get(recordKey(version))?.syncedVersion);
  // In the order of their ids, a batch touches a few pages of each index, here and on every device that pulls it.
  await push(dirty.sort((a, b) => (a.id < b.id ? -1 : 1)));
  await pull(new Set(versions.map(recordKey)));
  await repair();
  return report;
}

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
