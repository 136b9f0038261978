import { DatabaseSync } from 'node:sqlite';
import { type Book, newStamp, revised, type TypedRecord } from '@reader/core';
import { beforeEach, expect, it, vi } from 'vitest';
import { bookRecords } from '../../../../packages/core/src/library/test/library';
import { asExpoDatabase } from '../../test/phone/sqlite';

/** What outlives a restart, with Node's SQLite standing in for Expo's. */
let device: { rows: Map<string, string>; db: DatabaseSync; files: Set<string>; secrets: Map<string, string> };

vi.mock('react-native', () => ({ AppState: { addEventListener() {} } }));
vi.mock('expo-crypto', () => ({}));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => [...device.rows.keys()],
    multiGet: async (keys: string[]) => keys.map((key) => [key, device.rows.get(key)]),
    multiSet: async (pairs: [string, string][]) => pairs.forEach((pair) => device.rows.set(...pair)),
    multiRemove: async (keys: string[]) => keys.forEach((key) => device.rows.delete(key)),
  },
}));
vi.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => asExpoDatabase(device.db) }));
vi.mock('@/platform/secrets', () => ({
  secrets: {
    get: async (key: string) => device.secrets.get(key) ?? null,
    set: async (key: string, value: string) => device.secrets.set(key, value),
    remove: async (key: string) => device.secrets.delete(key),
  },
}));
vi.mock('@/platform/files', () => {
  const under = (start: string) => [...device.files].filter((path) => path.startsWith(start));
  return {
    files: {
      list: async (folder: string) => under(`${folder}/`).map((path) => path.slice(folder.length + 1)),
      move: async (from: string, to: string) => device.files.delete(from) && device.files.add(to),
      remove: async (start: string) => under(start).forEach((path) => device.files.delete(path)),
    },
  };
});

async function start() {
  vi.resetModules();
  await (await import('./lifecycle')).openStore();
  await (await import('./book-files')).listBookFiles();
  return { ...(await import('./index')), ...(await import('./book-removal')) };
}

type App = Awaited<ReturnType<typeof start>>;

async function addBook(app: App, bookId: string): Promise<void> {
  const own = { ...newStamp(bookId), bookId };
  const records: TypedRecord[] = [
    ...bookRecords(bookId),
    { type: 'bookTag', record: { ...own, id: `${bookId}:tag`, tagId: 'tag' } },
    { type: 'summary', record: { ...own, markdown: `thoughts on ${bookId}` } },
    { type: 'readingPrefs', record: { ...own, theme: 'night' } },
    { type: 'tocEntry', record: { ...own, parentId: null, title: 'One', place: null, order: 0, origin: 'file' } },
  ];
  app.saveRecords(records);
  await app.saveSheets(bookId, [{ width: 1, height: 1 }]);
  await app.flushStore();
  device.files.add(`books/${bookId}.pdf`).add(`covers/${bookId}/sheet-0.jpg`);
  device.secrets.set(`book-password.${bookId}`, 'secret');
}

/** As sync does it: the record is saved as it came. */
function receiveTombstone(app: App, bookId: string, mergedInto?: string): void {
  const book = app.store.getState().catalogue.book[bookId] as Book;
  app.saveRecords([{ type: 'book', record: revised(book, { deleted: true, mergedInto }) }]);
}

async function expectOnlyKeptBook(app: App): Promise<void> {
  await expect.poll(() => device.db.prepare('SELECT * FROM book_cache').all()).toHaveLength(1);
  expect(app.currentCatalogue().metadata['gone']?.deleted).toBe(true);
  await app.flushStore();
  const column = (sql: string) => device.db.prepare(sql).all().flatMap(Object.values);
  expect(column("SELECT book_id FROM book_records WHERE deleted = 0 AND type <> 'recoveredText'")).toEqual([
    'kept',
    'kept',
    'kept',
  ]);
  expect(column("SELECT json FROM book_records WHERE type <> 'recoveredText'").join()).not.toContain(
    'thoughts on gone',
  );
  expect(column('SELECT book_id FROM book_cache')).toEqual(['kept']);
  expect([...device.files]).toEqual(['books/kept.pdf', 'covers/kept/sheet-0.jpg']);
  expect([...device.secrets.keys()]).toEqual(['book-password.kept']);
  expect(app.store.getState().catalogue.bookTag).toMatchObject({
    'gone:tag': { deleted: true },
    'kept:tag': { deleted: false },
  });
}

beforeEach(async () => {
  device = { rows: new Map(), db: new DatabaseSync(':memory:'), files: new Set(), secrets: new Map() };
  const app = await start();
  for (const bookId of ['kept', 'gone']) await addBook(app, bookId);
});

it('removes all that belongs to a book that is deleted', async () => {
  const app = await start();
  await app.watchDeletions();
  await app.deleteBookRecords('gone');
  await expectOnlyKeptBook(app);
  expect(await app.loadRecords('recoveredText')).toEqual([]);
});

it('gives the file, cover, password and cache of a merged twin to its book, which may arrive later', async () => {
  const app = await start();
  await app.watchDeletions();
  receiveTombstone(app, 'gone', 'twin');
  await app.flushStore();
  expect(device.files).toContain('books/gone.pdf');
  app.saveRecords(bookRecords('twin'));
  await expect.poll(() => app.loadSheets('gone')).toBeUndefined();
  expect([...device.files].slice(2)).toEqual(['covers/twin/sheet-0.jpg', 'books/twin.pdf']);
  expect([device.secrets.get('book-password.twin'), app.isOnDevice('twin')]).toEqual(['secret', true]);
  expect(await app.loadSheets('twin')).toHaveLength(1);
});

it('finishes at the next start a deletion that was cut off, and keeps the texts that may be new', async () => {
  const stopped = await start();
  receiveTombstone(stopped, 'gone');
  await stopped.flushStore();

  const app = await start();
  await app.watchDeletions();
  await expectOnlyKeptBook(app);
  expect(await app.loadRecords('recoveredText')).toMatchObject([{ text: 'thoughts on gone' }]);
});

it('keeps a record that can’t be written, and writes it later', async () => {
  const app = await start();
  device.db.exec('PRAGMA query_only = 1');
  app.saveRecords([{ type: 'summary', record: { ...newStamp('kept'), bookId: 'kept', markdown: 'newer' } }]);
  await expect(app.flushStore()).rejects.toThrow('readonly');
  expect(app.store.getState().device.writeFailures.database).toContain('readonly');
  expect(await app.loadRecords('summary', { ids: ['kept'] })).toMatchObject([{ markdown: 'newer' }]);

  device.db.exec('PRAGMA query_only = 0');
  await app.flushStore();
  expect(app.store.getState().device.writeFailures.database).toBeUndefined();
  expect(await (await start()).loadRecords('summary', { bookId: 'kept' })).toMatchObject([{ markdown: 'newer' }]);
});

it('refuses a database from a newer app', async () => {
  device.db.exec('PRAGMA user_version = 99');
  await expect(start()).rejects.toThrow('newer version');
});
