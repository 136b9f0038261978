import { describe, expect, it, vi } from 'vitest';
import { contentsChanges, contentsRows, rowsFromOutline } from '../../library/contents.ts';
import { type Device, devicesOfOneLibrary } from '../test/device.ts';
import { bookTagItem, folderItem, noteItem, summaryItem, tagItem } from '../test/index.ts';

const ids = (records: { id: string }[]) => records.map(({ id }) => id).sort();

describe('one file imported on two devices', () => {
  function twins() {
    const library = devicesOfOneLibrary();
    library.a.import('first', 'hash');
    library.b.import('second', 'hash');
    return library;
  }

  it.each(['in turn', 'at once'])('is one book with all notes and the latest place, if they sync %s', async (how) => {
    const { a, b, c, now, settle } = twins();
    a.turnTo('first', 50);
    a.edit('metadata', 'first', { year: 1931 });
    a.put(noteItem('n1', 'one', now(), 'first'), summaryItem('first', 'From A', now()));
    b.turnTo('second', 20);
    b.edit('metadata', 'second', { title: 'Renamed' });
    b.put(noteItem('n2', 'two', now(), 'second'), summaryItem('second', 'From B', now()));
    b.put(tagItem('t', 'exam', now()), bookTagItem('second', 't', now()));
    if (how === 'at once') for (let round = 0; round < 2; round++) await Promise.all([a.sync(), b.sync()]);
    await settle([a, b, c]);
    for (const device of [a, b, c]) {
      expect(device.live('book')).toMatchObject([{ id: 'first', currentPage: 21 }]);
      expect(device.get('metadata', 'first')).toMatchObject({ title: 'Renamed', year: 1931 });
      expect(device.live('annotation')).toMatchObject([{ bookId: 'first' }, { bookId: 'first' }]);
      expect(device.live('summary')).toMatchObject([{ id: 'first', markdown: 'From A\n\nFrom B' }]);
      expect([ids(device.live('bookTag')), device.recovered()]).toEqual([['first:t'], []]);
    }
    expect([...b.files]).toEqual(['first']);
  });

  it('merges in one sync, though a page of it is turned in the midst', async () => {
    const { a, b } = twins();
    await a.sync();
    vi.spyOn(b, 'booksWithFiles').mockImplementationOnce(async () => {
      b.turnTo('second', 7);
      return b.files;
    });
    await b.sync();
    expect(b.live('book')).toMatchObject([{ id: 'first', currentPage: 8 }]);
  });

  it('takes in what a device does to its twin before it hears of the merge', async () => {
    const { a, b, now, settle } = twins();
    await b.sync();
    await a.sync();
    b.turnTo('second', 33);
    b.edit('metadata', 'second', { year: 1931 });
    b.edit('book', 'second', { storage: 'icloud', remotePath: 'address' });
    b.put(noteItem('late', 'text', now(), 'second'));
    await settle();
    expect(a.live('book')).toMatchObject([{ id: 'first', currentPage: 34, remotePath: 'address' }]);
    expect([a.get('metadata', 'first')?.year, a.get('annotation', 'late')?.bookId]).toEqual([1931, 'first']);
  });

  it('outlives the deletion of its twin by a device that has not heard of the merge', async () => {
    const { a, b, settle } = twins();
    await b.sync();
    await a.sync();
    b.deleteBook('second');
    await settle();
    expect([ids(b.live('book')), [...a.files], a.get('metadata', 'first')?.title]).toEqual([
      ['first'],
      ['first'],
      'first',
    ]);
  });

  it('merges as the first release left it: with the place last read and the details that were typed', async () => {
    const { a, b, now, settle } = devicesOfOneLibrary();
    const read = (sheet: number) => ({ place: { sheet, x: 0, y: 0 }, lastOpenedAt: new Date(now()).toISOString() });
    a.import('first', 'hash', read(50));
    a.put({ type: 'metadata', record: { ...a.get('metadata', 'first')!, title: 'Typed', source: 'manual' } });
    b.import('second', 'hash', read(20));
    await settle();
    expect([b.get('book', 'first')?.place.sheet, b.get('metadata', 'first')?.title]).toEqual([20, 'Typed']);
  });

  it.each([true, undefined])('stays apart from a copy that the reader kept (marked: %s)', async (isCopy) => {
    const { a, b, c, settle } = twins();
    b.import('copy', 'hash', isCopy ? { isCopy } : {});
    await settle([b, c, a]);
    expect([ids(c.live('book')), [...b.files].sort()]).toEqual([
      ['copy', 'first'],
      ['copy', 'first'],
    ]);
  });
});

it('merges folders of one name and parent, with their subfolders and books', async () => {
  const { a, b, now, settle } = devicesOfOneLibrary();
  for (const [device, prefix] of [
    [a, 'a'],
    [b, 'b'],
  ] as const) {
    device.put(
      folderItem(`${prefix}1`, null, now(), 'Maths'),
      folderItem(`${prefix}2`, `${prefix}1`, now(), 'Algebra'),
    );
    device.import(`${prefix}-book`, prefix, { folderId: `${prefix}2` });
  }
  b.put(folderItem('b3', null, now(), 'algebra'));
  await b.sync();
  await a.sync();
  b.edit('folder', 'b1', { name: 'Mathematics' });
  b.import('late', 'late', { folderId: 'b2' });
  await settle();
  expect([ids(b.live('folder')), b.get('folder', 'a1')?.name]).toEqual([['a1', 'a2', 'b3'], 'Mathematics']);
  expect(a.live('book').map(({ folderId }) => folderId)).toEqual(['a2', 'a2', 'a2']);
});

describe('contents', () => {
  const OUTLINE = ['0 0 One', '1 0 Example', '1 0 Example', '0 4 Two', '1 5 Example'];

  function build(device: Device, bookId: string, outline = OUTLINE) {
    const time = device.now();
    const lines = outline
      .map((line) => line.split(' '))
      .map(([depth, sheet, title]) => {
        return { title: title!, depth: Number(depth), place: { sheet: Number(sheet), x: 0, y: 0 } };
      });
    let count = 0;
    const rows = rowsFromOutline(lines, 'auto', () => `${bookId}-${time}-${count++}`);
    for (const entry of contentsChanges(bookId, [], rows)) {
      device.put({ type: 'tocEntry', record: { ...entry, updatedAt: new Date(time).toISOString() } });
    }
    return rows;
  }
  const shown = (device: Device) =>
    contentsRows(device.live('tocEntry')).map(({ depth, place, title }) => `${depth} ${place?.sheet} ${title}`);

  it('built on both devices are not doubled, and keep what only one has', async () => {
    const { a, b, settle } = devicesOfOneLibrary();
    a.import('book', 'hash');
    await settle();
    build(a, 'book');
    build(b, 'book', [...OUTLINE, '1 6 Extra']);
    await Promise.all([a.sync(), b.sync()]);
    await settle();
    for (const device of [a, b]) expect(shown(device)).toEqual([...OUTLINE, '1 6 Extra']);
  });

  it('of twins become one, with an entry that was renamed', async () => {
    const { a, b, settle } = devicesOfOneLibrary();
    a.import('first', 'hash');
    b.import('second', 'hash');
    build(a, 'first');
    b.edit('tocEntry', build(b, 'second')[3]!.id, { title: 'Second' });
    await settle();
    for (const device of [a, b]) expect(shown(device)).toEqual(OUTLINE.with(3, '0 4 Second'));
  });
});
