import type { Change } from '../api/sync.ts';
import type { Replacement, SyncState, SyncStore } from './ports.ts';
import { textChecksum } from './recovery.ts';
import { keyOfItem, recordKey, type RecordRef, type RecordVersion, refOf, type Synced, versionOf } from './synced.ts';

/** One run's view of a store: which records it has, and how far each is synced. It follows the run's own writes. */
export class Ledger {
  readonly store: SyncStore;
  readonly #versions: Map<string, RecordVersion>;
  readonly #states: Map<string, SyncState>;
  /** The latest arrival that this device relies on the server to remember. */
  seen = '';

  constructor(store: SyncStore, versions: RecordVersion[], states: SyncState[]) {
    this.store = store;
    this.#versions = new Map(versions.map((version) => [recordKey(version), version]));
    this.#states = new Map(states.map((state) => [recordKey(state), state]));
    for (const state of states) if (state.syncedVersion !== '') this.see(state.lastSyncedAt);
  }

  see(arrival: string | null): void {
    if (arrival !== null && arrival > this.seen) this.seen = arrival;
  }

  versions(): RecordVersion[] {
    return [...this.#versions.values()];
  }

  version(ref: RecordRef): RecordVersion | undefined {
    return this.#versions.get(recordKey(ref));
  }

  state(ref: RecordRef): SyncState | undefined {
    return this.#states.get(recordKey(ref));
  }

  isDirty(version: RecordVersion): boolean {
    return version.updatedAt !== this.state(version)?.syncedVersion;
  }

  async read(refs: RecordRef[]): Promise<Synced[]> {
    return this.#follow(refs.length > 0 ? await this.store.read(refs) : []);
  }

  /** Gives the keys of those written. The rest have been edited meanwhile. */
  async replace(replacements: Replacement[]): Promise<Set<string>> {
    return new Set(this.#follow(replacements.length > 0 ? await this.store.replace(replacements) : []).map(keyOfItem));
  }

  /** Notes that the device's records now take in these versions of the server's. */
  async remember(changes: Pick<Change, 'item' | 'arrivedAt'>[]): Promise<void> {
    if (changes.length === 0) return;
    const states = changes.map(({ item, arrivedAt }): SyncState => {
      const { updatedAt } = item.record;
      return { ...refOf(item), syncedVersion: updatedAt, lastSyncedAt: arrivedAt, textChecksum: textChecksum(item) };
    });
    await this.store.saveStates(states);
    for (const state of states) {
      this.#states.set(recordKey(state), state);
      this.see(state.lastSyncedAt);
    }
  }

  #follow(items: Synced[]): Synced[] {
    for (const item of items) this.#versions.set(keyOfItem(item), versionOf(item));
    return items;
  }
}
