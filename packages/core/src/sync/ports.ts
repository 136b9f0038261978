import { BackendFailure } from '../api/client.ts';
import type { CallEndpoint } from '../api/endpoint.ts';
import { type Offer, type Outcome, type PulledPage, SYNC_PROTOCOL, syncApi } from '../api/sync.ts';
import type { RecordRef, RecordVersion, Synced } from './synced.ts';

/**
 * What a device knows of a record's last sync. The record is dirty while its `updatedAt` differs from
 * `syncedVersion`, so there is no flag for a crash to lose.
 */
export interface SyncState extends RecordRef {
  /** Empty when the server has been restored, and may no longer hold that version. */
  syncedVersion: string;
  /** When that version reached the server. */
  lastSyncedAt: string;
  /** Of the text that it had, which tells a text that was replaced knowingly from one that lost. */
  textChecksum: string | null;
}

export interface SyncProgress {
  /** The arrival of the last change pulled. */
  cursor: string | null;
  /** Contents that arrived up to this one have been checked for doubles. */
  repairedUpTo: string | null;
}

export interface Replacement {
  item: Synced;
  /** The `updatedAt` of the version that may be replaced. Any other is an edit, and is left alone. */
  over: string | null;
}

/** A device's records, and its memory of syncing them. Each write is durable once its promise resolves. */
export interface SyncStore {
  /** Records are sent in this order, so a store lists together those that it writes together. */
  versions(): Promise<RecordVersion[]>;
  read(refs: RecordRef[]): Promise<Synced[]>;
  /** Checks and writes each record in one step, adding those that it lacks. Gives the ones that it wrote. */
  replace(replacements: Replacement[]): Promise<Synced[]>;
  /** The ids of the books whose file is on this device. */
  booksWithFiles(): Promise<Set<string>>;
  states(): Promise<SyncState[]>;
  saveStates(states: SyncState[]): Promise<void>;
  progress(): Promise<SyncProgress>;
  saveProgress(progress: SyncProgress): Promise<void>;
}

/** Both calls fail as `restored` if the server has forgotten the arrival `seen`. */
export interface SyncTransport {
  push(records: Offer[], seen?: string): Promise<Outcome[]>;
  pull(since: string | null, seen?: string): Promise<PulledPage>;
}

export function backendTransport(call: CallEndpoint, device: string): SyncTransport {
  const caller = (seen: string | undefined) => ({ protocol: SYNC_PROTOCOL, device, ...(seen && { seen }) });
  return {
    push: async (records, seen) => (await call(syncApi.push, { ...caller(seen), records })).outcomes,
    async pull(since, seen) {
      const { protocol, ...page } = await call(syncApi.pull, { ...caller(seen), ...(since && { since }) });
      if (protocol < SYNC_PROTOCOL) throw new BackendFailure('old-server');
      return page;
    },
  };
}
