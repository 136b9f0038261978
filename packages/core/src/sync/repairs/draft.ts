import { repaired } from '../../records/stamp.ts';
import type { Ledger } from '../ledger.ts';
import type { Replacement } from '../ports.ts';
import type { RecordRef, Synced, SyncedRecord, SyncedType } from '../synced.ts';

interface Entry {
  stored?: Synced['record'];
  record: Synced['record'];
}

/** Records as the repairs so far would leave them. */
export class Draft {
  readonly #ledger: Ledger;
  readonly #tables = new Map<SyncedType, Map<string, Entry>>();

  constructor(ledger: Ledger) {
    this.#ledger = ledger;
  }

  async load(refs: RecordRef[]): Promise<void> {
    const wanted = refs.filter((ref) => this.#ledger.version(ref) && !this.#table(ref.type).has(ref.id));
    for (const { type, record } of await this.#ledger.read(wanted)) {
      this.#table(type).set(record.id, { stored: record, record });
    }
  }

  get<Type extends SyncedType>(type: Type, id: string): SyncedRecord<Type> | undefined {
    return this.#table(type).get(id)?.record as SyncedRecord<Type> | undefined;
  }

  /** With tombstones. */
  all<Type extends SyncedType>(type: Type): SyncedRecord<Type>[] {
    return [...this.#table(type).values()].map(({ record }) => record as SyncedRecord<Type>);
  }

  put<Type extends SyncedType>(type: Type, record: SyncedRecord<Type>): void {
    this.#table(type).set(record.id, { ...this.#table(type).get(record.id), record });
  }

  /** Unless the store has it already. */
  add({ type, record }: Synced): void {
    if (!this.#ledger.version({ type, id: record.id })) this.put(type, record);
  }

  change<Type extends SyncedType>(type: Type, id: string, changes: Partial<SyncedRecord<Type>>): void {
    this.put(type, repaired<Synced['record']>(this.get(type, id)!, changes) as SyncedRecord<Type>);
  }

  /** Stores what is kept before what goes. False if an edit came between, and the rest has to wait for a new draft. */
  async commit(): Promise<boolean> {
    const changed: Replacement[] = [];
    for (const [type, table] of this.#tables) {
      for (const { stored, record } of table.values()) {
        if (record !== stored) changed.push({ item: { type, record } as Synced, over: stored?.updatedAt ?? null });
      }
    }
    for (const deleted of [false, true]) {
      const step = changed.filter(({ item }) => item.record.deleted === deleted);
      if ((await this.#ledger.replace(step)).size < step.length) return false;
    }
    return true;
  }

  #table(type: SyncedType): Map<string, Entry> {
    if (!this.#tables.has(type)) this.#tables.set(type, new Map());
    return this.#tables.get(type)!;
  }
}
