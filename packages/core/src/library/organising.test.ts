import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { newStamp, type TypedRecord } from '../records/index.ts';
import { type Catalogue, liveRecords, withRecords } from './catalogue.ts';
import { deleteFolder, folderNameProblem, folderTree, nestFolder } from './folders.ts';
import { tagBook, tagNamesByBook } from './tags.ts';
import { bookRecords, catalogueOf, type CatalogueRecord, folderRecord } from './test/library.ts';

const after = (catalogue: Catalogue, records: TypedRecord[]) => withRecords(catalogue, records as CatalogueRecord[]);

describe('folders', () => {
  const catalogue = catalogueOf(
    [
      folderRecord('maths'),
      folderRecord('algebra', 'maths'),
      folderRecord('rings', 'algebra'),
      folderRecord('physics'),
    ],
    bookRecords('deep', { folderId: 'rings' }),
    bookRecords('other', { folderId: 'physics' }),
  );
  const { folder: folders } = catalogue;

  it('never nests a folder in itself', () => {
    const moves = ['maths', 'rings', 'physics', null].map((to) => nestFolder(folders, folders['maths']!, to)?.parentId);
    expect(moves).toEqual([undefined, undefined, 'physics', null]);
  });

  it('moves the books of a deleted folder and its subfolders to the root', () => {
    const left = after(catalogue, deleteFolder(catalogue, 'maths'));
    expect(folderTree(left.folder).map(({ item }) => item.id)).toEqual(['physics']);
    expect(liveRecords(left.book).map(({ folderId }) => folderId)).toEqual([null, 'physics']);
  });

  it('takes names of 1 to 80 characters that no sibling has', () => {
    const problems = ['  ', 'x'.repeat(81), 'MATHS', 'x'.repeat(80), 'rings'].map((name) =>
      folderNameProblem(folders, name, { parentId: null }),
    );
    expect(problems).toEqual(['length', 'length', 'taken', null, null]);
    expect(folderNameProblem(folders, 'Maths', folders['maths']!)).toBeNull();
  });

  it('shows every folder once, whatever parents two devices gave them', async () => {
    await fc.assert(
      fc.property(fc.array(fc.option(fc.nat(9)), { maxLength: 8 }), (parents) => {
        const records = parents.map((parent, index) =>
          folderRecord(`f${index}`, parent === null ? null : `f${parent}`),
        );
        const ids = folderTree(catalogueOf(records).folder).map(({ item }) => item.id);
        expect(ids.sort()).toEqual(records.map(({ record }) => record.id));
      }),
    );
  });
});

describe('tags', () => {
  let made = 0;
  const tagged = (catalogue: Catalogue, bookId: string, ...names: string[]) =>
    after(
      catalogue,
      tagBook(catalogue, bookId, names, () => `t${made++}`),
    );

  it('keeps one tag for a name in any case', () => {
    const catalogue = tagged(tagged(catalogueOf(), 'a', 'Physics', ' physics '), 'b', 'PHYSICS', 'Оптика', '');
    expect(liveRecords(catalogue.tag).map(({ name }) => name)).toEqual(['Physics', 'Оптика']);
    expect(Object.fromEntries(tagNamesByBook(catalogue))).toEqual({ a: ['Physics'], b: ['Physics', 'Оптика'] });
  });

  it('stamps a tag that is put back later than its removal', () => {
    const removed = tagged(tagged(catalogueOf(), 'a', 'x'), 'a');
    const [before, now] = [removed, tagged(removed, 'a', 'x')].map(({ bookTag }) => Object.values(bookTag)[0]!);
    expect([before!.deleted, now!.deleted, now!.updatedAt > before!.updatedAt]).toEqual([true, false, true]);
  });

  it('treats twin tags from two devices as one', () => {
    const twins = ['p', 'q'].flatMap((tagId): CatalogueRecord[] => [
      { type: 'tag', record: { ...newStamp(tagId), name: 'optics' } },
      { type: 'bookTag', record: { ...newStamp(`a:${tagId}`), bookId: 'a', tagId } },
    ]);
    expect(tagNamesByBook(catalogueOf(twins)).get('a')).toEqual(['optics']);
    expect(tagNamesByBook(tagged(catalogueOf(twins), 'a')).size).toBe(0);
  });
});
