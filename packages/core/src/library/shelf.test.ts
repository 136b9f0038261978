import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Book } from '../records/index.ts';
import { type Catalogue, withRecords } from './catalogue.ts';
import { booksIn, facetNames, type Scope } from './groups.ts';
import { type LibraryQuery, librarySearch } from './search.ts';
import { bookToResume, progressOf, reorderShelf, shelfBooks, type ShelfSort, sortShelf } from './shelf.ts';
import { bookRecords, catalogueOf, daysAgo } from './test/library.ts';

const sorted = (catalogue: Catalogue, sort: ShelfSort) => sortShelf(shelfBooks(catalogue), sort);
const titles = (books: readonly { metadata: { title: string } }[]) => books.map(({ metadata }) => metadata.title);
const inScope = (catalogue: Catalogue, scope: Scope) => titles(booksIn(sorted(catalogue, 'title'), scope, Date.now()));

describe('sorting', () => {
  it('orders titles by letter and number in any script', () => {
    const expected = ['algebra', 'École', '“Geometry”', 'Vol. 2', 'Vol. 10', 'Zeta', 'ёж', 'Жук', 'Том 9', 'том 11'];
    const records = [...expected].reverse().map((title, index) => bookRecords(`b${index}`, {}, { title }));
    expect(titles(sorted(catalogueOf(...records), 'title'))).toEqual(expected);
  });

  it('puts books without an author, or never opened, last', () => {
    const catalogue = catalogueOf(
      bookRecords('a', { addedAt: daysAgo(1) }),
      bookRecords('b', { addedAt: daysAgo(3), lastOpenedAt: daysAgo(1) }, { authors: ['Zorich'] }),
      bookRecords('c', { addedAt: daysAgo(2), lastOpenedAt: daysAgo(2) }, { authors: ['Arnold'] }),
    );
    expect(titles(sorted(catalogue, 'author'))).toEqual(['c', 'b', 'a']);
    expect(titles(sorted(catalogue, 'lastOpened'))).toEqual(['b', 'c', 'a']);
    expect(titles(sorted(catalogue, 'added'))).toEqual(['a', 'c', 'b']);
  });

  it('keeps the order of any series of drags, even from equal positions', async () => {
    const index = fc.nat(5);
    await fc.assert(
      fc.property(
        fc.array(fc.nat(3), { minLength: 6, maxLength: 6 }),
        fc.array(fc.tuple(index, index)),
        (orders, drags) => {
          let catalogue = catalogueOf(...orders.map((shelfOrder, at) => bookRecords(`b${at}`, { shelfOrder })));
          const expected = titles(sorted(catalogue, 'manual'));
          // The repeated drag halves one gap until no number fits in it.
          for (const [from, to] of [...drags, ...Array.from({ length: 70 }, () => [2, 1] as const)]) {
            const moved = reorderShelf(
              sorted(catalogue, 'manual').map(({ book }) => book),
              from,
              to,
            );
            catalogue = withRecords(
              catalogue,
              moved.map((record) => ({ type: 'book', record })),
            );
            expected.splice(to, 0, ...expected.splice(from, 1));
            expect(titles(sorted(catalogue, 'manual'))).toEqual(expected);
          }
        },
      ),
      { numRuns: 30 },
    );
  });

  it('saves only the dragged book', () => {
    const shown = [0, 1, 2].map((shelfOrder) => bookRecords(`b${shelfOrder}`, { shelfOrder })[0]!.record as Book);
    expect(reorderShelf(shown, 2, 0).map(({ id }) => id)).toEqual(['b2']);
  });
});

describe('the shelf', () => {
  it('lists a book whose metadata or folder has not arrived, and no deleted book', () => {
    const [lone] = bookRecords('a', { fileName: 'real_analysis.djvu', folderId: 'missing' });
    const books = shelfBooks(catalogueOf(lone!, bookRecords('b', { deleted: true })));
    expect(books).toMatchObject([{ metadata: { title: 'Real analysis' }, folderId: null }]);
  });

  it('resumes the unfinished book that was opened last', () => {
    const catalogue = catalogueOf(
      bookRecords('finished', { status: 'read', lastOpenedAt: daysAgo(0) }),
      bookRecords('older', { status: 'reading', lastOpenedAt: daysAgo(2) }),
      bookRecords('latest', { status: 'reading', lastOpenedAt: daysAgo(1), currentPage: 51, pageCount: 101 }),
    );
    const { book } = bookToResume(shelfBooks(catalogue))!;
    expect([book.id, progressOf(book)]).toEqual(['latest', 0.5]);
  });
});

describe('groups', () => {
  it('counts 14 days as new and 30 as recent', () => {
    const catalogue = catalogueOf(
      bookRecords('a', { addedAt: daysAgo(13.9), lastOpenedAt: daysAgo(30.1), status: 'read' }),
      bookRecords('b', { addedAt: daysAgo(14.1), lastOpenedAt: daysAgo(29.9), status: 'reading' }),
      bookRecords('c'),
    );
    const found = (['new', 'recent', 'read', 'reading'] as const).map((kind) => inScope(catalogue, { kind }));
    expect(found).toEqual([['a'], ['b'], ['a'], ['b']]);
  });

  it('ranks the 50 most opened books', () => {
    const records = Array.from({ length: 60 }, (_, openCount) => bookRecords(`b${openCount}`, { openCount }));
    const popular = inScope(catalogueOf(...records), { kind: 'popular' });
    expect([popular.length, popular[0], popular.at(-1)]).toEqual([50, 'b59', 'b10']);
    expect(inScope(catalogueOf(records[0]!), { kind: 'popular' })).toEqual([]);
  });

  it('joins names that differ in case, and orders a sequence by number', () => {
    const catalogue = catalogueOf(
      bookRecords('a', {}, { authors: ['Landau', 'Lifshitz'], sequence: 'Course', sequenceNo: 10 }),
      bookRecords('b', {}, { authors: ['LANDAU'], sequence: 'course', sequenceNo: 2 }),
    );
    expect(facetNames(shelfBooks(catalogue), 'authors')).toEqual([
      { name: 'Landau', count: 2 },
      { name: 'Lifshitz', count: 1 },
    ]);
    expect(inScope(catalogue, { kind: 'facet', facet: 'sequences', name: 'Course' })).toEqual(['b', 'a']);
  });
});

describe('search', () => {
  const search = librarySearch(
    shelfBooks(
      catalogueOf(
        bookRecords('a', {}, { title: 'Théorie de Gauß', authors: ['Erdős', 'Łoś'], isbn: '978-0-306-40615-7' }),
        bookRecords('b', {}, { title: 'Приёмы счёта', publisher: 'Наука', subjects: ['Theorie'] }),
        bookRecords('c', {}, { title: "Euler's C++ (2nd)", isbn: '080442957X' }),
      ),
    ),
  );

  it.each<[string, LibraryQuery['field'], LibraryQuery['mode'], string]>([
    ['THEORIE', 'any', 'contains', 'ab'],
    ['theorie', 'title', 'contains', 'a'],
    ['theorie', 'any', 'exact', 'b'],
    ['gauss', 'title', 'contains', 'a'],
    ['gauss', 'title', 'startsWith', ''],
    [' los ', 'author', 'exact', 'a'],
    ['приемы', 'title', 'startsWith', 'b'],
    ['наука', 'publisher', 'exact', 'b'],
    ['наука', 'subject', 'contains', ''],
    ['9780306406157', 'isbn', 'exact', 'a'],
    ['0-8044-2957-x', 'any', 'exact', 'c'],
    ['euler’s c++ (', 'any', 'contains', 'c'],
    ['-', 'isbn', 'contains', ''],
    [' ', 'tag', 'exact', 'abc'],
  ])('finds %j in %s by %s', (text, field, mode, ids) => {
    expect(search({ text, field, mode }).map(({ book }) => book.id)).toEqual([...ids]);
  });
});
