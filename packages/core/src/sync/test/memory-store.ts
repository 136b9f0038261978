import { revised } from '../../records/stamp.ts';
import type { Replacement, SyncProgress, SyncState, SyncStore } from '../ports.ts';
import {
  keyOfItem,
  recordKey,
  type RecordRef,
  type Synced,
  type SyncedRecord,
  type SyncedType,
  versionOf,
} from '../synced.ts';

/** A device that keeps everything in memory. */
export class MemoryStore implements SyncStore {
  readonly items = new Map<string, Synced>();
  readonly #states = new Map<string, SyncState>();
  /** The ids of the books whose file it has. */
  readonly files = new Set<string>();
  #progress: SyncProgress = { cursor: null, repairedUpTo: null };

  /** An edit by the reader. */
  put(...items: Synced[]): void {
    for (const item of items) this.items.set(keyOfItem(item), item);
  }

  edit<Type extends SyncedType>(type: Type, id: string, changes: Partial<SyncedRecord<Type>>, now?: number): void {
    this.put({ type, record: revised<Synced['record']>(this.get(type, id)!, changes, now) } as Synced);
  }

  get<Type extends SyncedType>(type: Type, id: string): SyncedRecord<Type> | undefined {
    return this.items.get(recordKey({ type, id }))?.record as SyncedRecord<Type> | undefined;
  }

  live<Type extends SyncedType>(type: Type): SyncedRecord<Type>[] {
    const items = [...this.items.values()].filter((item) => item.type === type && !item.record.deleted);
    return items.map((item) => item.record as SyncedRecord<Type>);
  }

  async versions() {
    return [...this.items.values()].map(versionOf);
  }

  async read(refs: RecordRef[]) {
    return refs.flatMap((ref) => this.items.get(recordKey(ref)) ?? []);
  }

  async replace(replacements: Replacement[]) {
    const allowed = replacements.filter(({ item, over }) => {
      const held = this.items.get(keyOfItem(item));
      return !held || held.record.updatedAt === over;
    });
    const items = allowed.map(({ item }) => item);
    this.put(...items);
    return items;
  }

  async states() {
    return [...this.#states.values()];
  }

  async saveStates(states: SyncState[]) {
    for (const state of states) this.#states.set(recordKey(state), state);
  }

  async booksWithFiles() {
    return this.files;
  }

  async progress() {
    return this.#progress;
  }

  async saveProgress(progress: SyncProgress) {
    this.#progress = { ...progress };
  }
}
