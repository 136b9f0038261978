import {
  type BookRecordType,
  CATALOGUE_TYPES,
  type CatalogueType,
  catalogueSchemas,
  type RecordRef,
  type RecoveredText,
  type Replacement,
  type Stamped,
  type Synced,
  type SyncedType,
  type SyncStore,
  type Typed,
} from '@reader/core';
import { flushStore, loadBookRecords, saveRecords, store, withDatabase } from '@/store';
import { changeRecoveredTexts, loadRecoveredTexts } from './recovered-texts';

type Version = RecordRef & { updatedAt: string };

const inCatalogue = (type: SyncedType): type is CatalogueType => type in catalogueSchemas;

function byType<Entry>(entries: Entry[], typeOf: (entry: Entry) => SyncedType): Map<SyncedType, Entry[]> {
  const groups = new Map<SyncedType, Entry[]>();
  for (const entry of entries)
    groups
      .set(typeOf(entry), groups.get(typeOf(entry)) ?? [])
      .get(typeOf(entry))
      ?.push(entry);
  return groups;
}

async function load(type: SyncedType, ids: string[]): Promise<Stamped[]> {
  if (type === 'recoveredText') {
    const wanted = new Set(ids);
    return (await loadRecoveredTexts()).filter(({ id }) => wanted.has(id));
  }
  if (!inCatalogue(type)) return loadBookRecords(type satisfies BookRecordType, { ids, withTombstones: true });
  const table: Record<string, Stamped> = store.getState().catalogue[type];
  return ids.flatMap((id) => table[id] ?? []);
}

function unedited(replacements: Replacement[], held: Stamped[]): Synced[] {
  const versions = new Map(held.map(({ id, updatedAt }) => [id, updatedAt]));
  return replacements
    .filter(({ item, over }) => (versions.get(item.record.id) ?? over) === over)
    .map(({ item }) => item);
}

async function replaceOfType(type: SyncedType, replacements: Replacement[]): Promise<Synced[]> {
  if (type === 'recoveredText') {
    const saved = await changeRecoveredTexts((held) =>
      unedited(replacements, held).map(({ record }) => record as RecoveredText),
    );
    return saved.map((record) => ({ type, record }));
  }
  // Nothing is awaited between loading and saving, so no edit can come between them.
  const items = unedited(
    replacements,
    await load(
      type,
      replacements.map(({ item }) => item.record.id),
    ),
  );
  saveRecords(items as Typed[]);
  return items;
}

/** The app's records, as the sync engine sees them. */
export const deviceRecords: Pick<SyncStore, 'versions' | 'read' | 'replace'> = {
  async versions() {
    await flushStore();
    const { catalogue } = store.getState();
    const versionsOf = (type: SyncedType, records: Stamped[]): Version[] =>
      records.map(({ id, updatedAt }) => ({ type, id, updatedAt }));
    return [
      ...CATALOGUE_TYPES.flatMap((type) => versionsOf(type, Object.values(catalogue[type]))),
      ...(await withDatabase((db) =>
        db.getAllAsync<Version>('SELECT type, id, updated_at AS updatedAt FROM book_records'),
      )),
      ...versionsOf('recoveredText', await loadRecoveredTexts()),
    ];
  },

  async read(refs) {
    const items: Synced[] = [];
    for (const [type, group] of byType(refs, (ref) => ref.type)) {
      const records = await load(
        type,
        group.map(({ id }) => id),
      );
      for (const record of records) items.push({ type, record } as Synced);
    }
    return items;
  },

  async replace(replacements) {
    const written: Synced[][] = [];
    for (const [type, group] of byType(replacements, ({ item }) => item.type)) {
      written.push(await replaceOfType(type, group));
    }
    await flushStore();
    return written.flat();
  },
};
