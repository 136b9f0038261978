import type { CallEndpoint } from '../api/endpoint.ts';
import { type Offer, type Outcome, type PulledPage, syncApi } from '../api/sync.ts';
import type { RecordRef, Synced } from './synced.ts';

/**
 * What a device knows of a record's last sync. The record is dirty while its `updatedAt` differs from
 * `syncedVersion`, so there is no flag for a crash to lose.
 */
export interface SyncState extends RecordRef {
  syncedVersion: string;
  /** When that version reached the server. */
  lastSyncedAt: string;
}

export interface Replacement {
  item: Synced;
  /** The `updatedAt` of the version that may be replaced. Any other is an edit, and is left alone. */
  over: string | null;
}

/** A device's records, and its memory of syncing them. Each write is durable once its promise resolves. */
export interface SyncStore {
  versions(): Promise<(RecordRef & { updatedAt: string })[]>;
  read(refs: RecordRef[]): Promise<Synced[]>;
  /** Checks and writes each record in one step, adding those that it lacks. Gives the ones that it wrote. */
  replace(replacements: Replacement[]): Promise<Synced[]>;
  states(): Promise<SyncState[]>;
  saveStates(states: SyncState[]): Promise<void>;
  /** The arrival of the last change pulled. */
  cursor(): Promise<string | null>;
  saveCursor(cursor: string): Promise<void>;
}

export interface SyncTransport {
  push(records: Offer[]): Promise<Outcome[]>;
  pull(since: string | null): Promise<PulledPage>;
}

export const backendTransport = (call: CallEndpoint, device: string): SyncTransport => ({
  push: async (records) => (await call(syncApi.push, { device, records })).outcomes,
  pull: (since) => call(syncApi.pull, since === null ? {} : { since }),
});
