import { expect, it, vi } from 'vitest';
import { withRecords } from './catalogue.ts';
import { booksIn } from './groups.ts';
import type * as names from './names.ts';
import { type LibraryQuery, librarySearch } from './search.ts';
import { createShelfSorter, type ShelfBook, shelfBooks, sortShelf } from './shelf.ts';
import { renameTag, tagBook, tagNamesByBook, tagsInText } from './tags.ts';
import { bookRecords, type CatalogueRecord, catalogueOf, daysAgo } from './test/library.ts';

const compared = vi.hoisted(() => ({ count: 0 }));
vi.mock('./names.ts', async (original) => {
  const real = await original<typeof names>();
  return { ...real, compareNames: (a: string, b: string) => (compared.count++, real.compareNames(a, b)) };
});

const catalogue = catalogueOf(
  bookRecords('a', { lastOpenedAt: daysAgo(3) }, { title: 'Free Culture', authors: ['Lawrence Lessig'], year: 2004 }),
  bookRecords('b', { lastOpenedAt: daysAgo(1) }, { title: 'Механика', authors: ['Л. Д. Ландау'] }),
  bookRecords(
    'c',
    { fileName: 'kr2.pdf', lastOpenedAt: daysAgo(2) },
    { title: 'C++ in a Nutshell', publisher: 'O’Reilly' },
  ),
);
const ids = (books: readonly ShelfBook[]) => books.map(({ book }) => book.id).join('');

it.each<[string, LibraryQuery['field'], string]>([
  ['Lessig Free Culture', 'any', 'a'],
  ['Lessig, L.: “Free culture” (2004)', 'any', 'a'],
  ['Ландау Л.Д.', 'any', 'b'],
  ['Ландау Л.Д.', 'author', 'b'],
  ['Lessig Free', 'title', ''],
  ['Lessig Механика', 'any', ''],
  ['oreilly c++', 'any', 'c'],
  ['kr2', 'any', 'c'],
  ['?!', 'any', ''],
])('%s in %s finds %j', (text, field, expected) => {
  expect(ids(librarySearch(shelfBooks(catalogue))({ text, field, mode: 'contains' }))).toBe(expected);
});

it('lists Recent in order of opening, whatever the sort', () => {
  expect(ids(booksIn(sortShelf(shelfBooks(catalogue), 'title'), { kind: 'recent' }, Date.now()))).toBe('bca');
});

it('compares no titles after a book has been read, and does after one is renamed', () => {
  const sorted = createShelfSorter();
  expect(ids(sorted(shelfBooks(catalogue), 'title'))).toBe('cab');
  compared.count = 0;
  const read = withRecords(catalogue, [{ type: 'book', record: { ...catalogue.book['c']!, currentPage: 9 } }]);
  expect(sorted(shelfBooks(read), 'title').map(({ book }) => book.currentPage)).toEqual([9, 1, 1]);
  expect(compared.count).toBe(0);
  const renamed = withRecords(read, [{ type: 'metadata', record: { ...read.metadata['c']!, title: 'Zeta' } }]);
  expect(ids(sorted(shelfBooks(renamed), 'title'))).toBe('acb');
});

it('takes a list as several tags, and joins a renamed tag with its namesake', () => {
  let [tagged, count] = [catalogue, 0];
  const save = (records: unknown[]) => (tagged = withRecords(tagged, records as CatalogueRecord[]));
  save(tagBook(tagged, 'a', tagsInText('math, exam; Maths,'), () => `t${count++}`));
  save(tagBook(tagged, 'b', ['math'], () => `t${count++}`));
  expect(tagNamesByBook(tagged).get('a')).toEqual(['math', 'exam', 'Maths']);
  save(renameTag(tagged, 'MATH', 'maths'));
  expect(Object.fromEntries(tagNamesByBook(tagged))).toEqual({ a: ['maths', 'exam'], b: ['maths'] });
});
