import { type PulledPage, syncLimits } from '../api/sync.ts';
import { rowKeyOf } from '../library/catalogue-rows.ts';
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
    let coming: Promise<PulledPage> | null = transport.pull(await store.cursor());
    while (coming) {
      const page: PulledPage = await coming;
      const last = page.changes[page.changes.length - 1];
      if (!last) return;
      // The next page travels while this one is stored. If it fails, that is thrown when its turn comes.
      coming = page.more ? transport.pull(last.arrivedAt) : null;
      coming?.catch(() => {});
      await adopt(
        page.changes.flatMap(({ item, arrivedAt }) => {
          const key = keyOfItem(item);
          const state = states.get(key);
          const known = state?.lastSyncedAt === arrivedAt && present.has(key);
          return known ? [] : [{ item, arrivedAt, over: state?.syncedVersion ?? null }];
        }),
      );
      await store.saveCursor(last.arrivedAt);
    }
  }

  async function repair(): Promise<void> {
    const catalogue = await store.read((await store.versions()).filter(({ type }) => type in catalogueSchemas));
    const repairs = catalogueRepairs(catalogue);
    if (repairs.length > 0) await push((await store.replace(repairs)).map(refOf));
  }

  const versions = await store.versions();
  const dirty = versions.filter((version) => version.updatedAt !== states.get(recordKey(version))?.syncedVersion);
  await push(inStoredOrder(dirty));
  await pull(new Set(versions.map(recordKey)));
  await repair();
  return report;
}

/**
 * The catalogue row by row, and then the rest by id. A batch then touches a few rows, or a few pages of each index,
 * on every device that pulls it. Mixed, each batch would rewrite much of the catalogue.
 */
function inStoredOrder(refs: RecordRef[]): RecordRef[] {
  const positionOf = ({ type, id }: RecordRef): string =>
    type in catalogueSchemas ? `0 ${rowKeyOf(id)} ${id}` : `1 ${id}`;
  return refs
    .map((ref) => ({ ref, position: positionOf(ref) }))
    .sort((a, b) => (a.position < b.position ? -1 : 1))
    .map(({ ref }) => ref);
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
