import type { Replacement, SyncState, SyncStore } from '../ports.ts';
import { keyOfItem, recordKey, type RecordRef, refOf, type Synced, type SyncedType } from '../synced.ts';

type RecordOfType<Type extends SyncedType> = Extract<Synced, { type: Type }>['record'];

/** A device that keeps everything in memory. */
export class MemoryStore implements SyncStore {
  readonly items = new Map<string, Synced>();
  readonly #states = new Map<string, SyncState>();
  #cursor: string | null = null;

  /** An edit by the reader. */
  put(...items: Synced[]): void {
    for (const item of items) this.items.set(keyOfItem(item), item);
  }

  get<Type extends SyncedType>(type: Type, id: string): RecordOfType<Type> | undefined {
    return this.items.get(recordKey({ type, id }))?.record as RecordOfType<Type> | undefined;
  }

  live<Type extends SyncedType>(type: Type): RecordOfType<Type>[] {
    const items = [...this.items.values()].filter((item) => item.type === type && !item.record.deleted);
    return items.map((item) => item.record as RecordOfType<Type>);
  }

  async versions() {
    return [...this.items.values()].map((item) => ({ ...refOf(item), updatedAt: item.record.updatedAt }));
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

  async cursor() {
    return this.#cursor;
  }

  async saveCursor(cursor: string) {
    this.#cursor = cursor;
  }
}
