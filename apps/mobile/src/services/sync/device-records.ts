import type { Synced, SyncedType, SyncStore } from '@reader/core';
import { flushStore, loadRecords, recordVersions, saveRecords, store } from '@/data';

function byType<Entry>(entries: Entry[], typeOf: (entry: Entry) => SyncedType): Map<SyncedType, Entry[]> {
  const groups = new Map<SyncedType, Entry[]>();
  for (const entry of entries) {
    const group = groups.get(typeOf(entry)) ?? [];
    groups.set(typeOf(entry), group);
    group.push(entry);
  }
  return groups;
}

/** The app's records, as the sync engine sees them. */
export const deviceRecords: Pick<SyncStore, 'versions' | 'read' | 'replace' | 'booksWithFiles'> = {
  versions: () => flushStore().then(recordVersions),

  booksWithFiles: async () => new Set(Object.keys(store.getState().device.bookFiles)),

  async read(refs) {
    const items: Synced[] = [];
    for (const [type, group] of byType(refs, (ref) => ref.type)) {
      const records = await loadRecords(type, { ids: group.map(({ id }) => id), withTombstones: true });
      for (const record of records) items.push({ type, record } as Synced);
    }
    return items;
  },

  async replace(replacements) {
    const written: Synced[][] = [];
    for (const [type, group] of byType(replacements, ({ item }) => item.type)) {
      const held = await loadRecords(type, { ids: group.map(({ item }) => item.record.id), withTombstones: true });
      // Nothing is awaited between loading and saving, so no edit can come between them.
      const versions = new Map(held.map(({ id, updatedAt }) => [id, updatedAt]));
      const unedited = group.filter(({ item, over }) => (versions.get(item.record.id) ?? over) === over);
      const items = unedited.map(({ item }) => item);
      saveRecords(items);
      written.push(items);
    }
    await flushStore();
    return written.flat();
  },
};
