import { type Book, revised } from '@reader/core';
import { configureStore, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { describe, expect, it } from 'vitest';
import {
  bookRecords,
  catalogueOf,
  type CatalogueRecord,
  largeLibrary,
} from '../../../../packages/core/src/library/test/library';
import { catalogueRecordsSaved } from './catalogue';
import { createPersistence } from './persistence';
import { createRows, type KeyValueStore, NewerFormat } from './rows';

/** AsyncStorage as Android has it by default: 6 MB in all, writes in transactions, and no reading a row over 2 MB. */
class AndroidStorage implements KeyValueStore {
  rows = new Map<string, string>();
  capacity = 6 * 2 ** 20;
  isReadable = true;
  written: string[] = [];

  getAllKeys = async () => [...this.rows.keys()];

  multiGet = async (keys: readonly string[]) =>
    keys.map((key): [string, string | null] => {
      const value = this.rows.get(key) ?? null;
      if (!this.isReadable) throw new Error('disk I/O error');
      if (Buffer.byteLength(value ?? '') > 2 * 2 ** 20) throw new Error('Row too big to fit into CursorWindow');
      return [key, value];
    });

  multiSet = async (pairs: readonly (readonly [string, string])[]) => {
    const next = new Map([...this.rows, ...pairs]);
    const size = [...next].reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value), 0);
    if (size > this.capacity) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.rows = next;
    this.written.push(...pairs.map(([, value]) => value));
  };

  multiRemove = async (keys: readonly string[]) => keys.forEach((key) => this.rows.delete(key));
}

async function start(storage: AndroidStorage, defaults = { sort: 'added', size: 1 }) {
  const reports: unknown[] = [];
  const rows = createRows(storage, (failure) => reports.push(failure));
  const persistence = createPersistence(rows);
  const view = createSlice({
    name: 'view',
    initialState: defaults,
    reducers: { sorted: (state, { payload }: PayloadAction<string>) => ({ ...state, sort: payload }) },
  });
  const store = configureStore({
    reducer: { catalogue: persistence.catalogue, view: persistence.settings(view) },
    middleware: (standard) => standard({ immutableCheck: false, serializableCheck: false }),
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>((resolve) => {
    const starting = persistStore(store, null, () => resolve(starting));
  });
  const flush = () => persistor.flush().then(rows.flush);
  return {
    state: store.getState,
    rows,
    reports,
    flush,
    loadFailures: persistence.loadFailures,
    save: (records: CatalogueRecord[]) => (store.dispatch(catalogueRecordsSaved(records)), flush()),
    sort: (by: string) => (store.dispatch(view.actions.sorted(by)), flush()),
  };
}

async function storageWith(records: CatalogueRecord[]) {
  const storage = new AndroidStorage();
  await (await start(storage)).save(records);
  storage.written = [];
  return storage;
}

describe('with 5,000 books', () => {
  const library = largeLibrary(5000);

  it('a restart brings every record back, and writes nothing', async () => {
    const storage = await storageWith(library);
    const app = await start(storage);
    await app.flush();
    const { _persist, ...catalogue } = app.state().catalogue as { _persist?: unknown };
    expect(catalogue).toEqual(catalogueOf(library));
    expect(storage.written).toEqual([]);
  });

  it('a page turn writes one small row', async () => {
    const storage = await storageWith(library);
    const app = await start(storage);
    const book = Object.values<Book>(app.state().catalogue.book)[2500]!;
    await app.save([{ type: 'book', record: revised(book, { currentPage: 77 }) }]);
    expect(storage.written).toHaveLength(1);
    expect(storage.written[0]!.length).toBeLessThan(60_000);

    const { catalogue } = (await start(storage)).state();
    expect([Object.keys(catalogue.book).length, catalogue.book[book.id]!.currentPage]).toEqual([5000, 77]);
  });
});

it('reports a failed write, and makes it once there is room', async () => {
  const storage = await storageWith(bookRecords('a'));
  const app = await start(storage);
  storage.capacity = 0;
  await expect(app.save(bookRecords('b'))).rejects.toThrow('disk is full');
  expect(app.reports.at(-1)).toBeInstanceOf(Error);

  storage.capacity = Infinity;
  await app.flush();
  expect(app.reports.at(-1)).toBeNull();
  expect(Object.keys((await start(storage)).state().catalogue.book)).toEqual(['a', 'b']);
});

it.each([
  '{"version":1,"data":{"book":{"fie',
  'null',
  '{"version":1,"data":{"book":{"fields":["id"],"values":[["a"]]}}}',
])('sets aside the unreadable row %s, and keeps the others', async (damaged) => {
  const storage = await storageWith([...bookRecords('a'), ...bookRecords('b')]);
  storage.rows.set([...storage.rows.keys()][0]!, damaged);
  const app = await start(storage);
  expect(Object.keys(app.state().catalogue.book)).toEqual(['b']);

  await app.save(bookRecords('a'));
  expect((await app.rows.setAside()).map((key) => storage.rows.get(key))).toEqual([damaged]);
});

it.each([
  ['the storage fails', (storage: AndroidStorage) => void (storage.isReadable = false), Error],
  [
    'a newer app wrote it',
    (storage: AndroidStorage) => void storage.rows.set('catalogue:0', '{"version":2}'),
    NewerFormat,
  ],
])('writes nothing over the catalogue when %s', async (_, spoil, kind) => {
  const storage = await storageWith(bookRecords('a'));
  spoil(storage);
  const before = new Map(storage.rows);
  const app = await start(storage);
  await app.save(bookRecords('a', { openCount: 9 }));
  expect(app.loadFailures[0]).toBeInstanceOf(kind);
  expect(storage.rows).toEqual(before);
});

it('stores only the settings that were changed, so that new defaults arrive', async () => {
  const storage = new AndroidStorage();
  await (await start(storage)).sort('title');
  expect((await start(storage, { sort: 'author', size: 2 })).state().view).toMatchObject({ sort: 'title', size: 2 });
});
