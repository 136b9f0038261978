import { describe, expect, it } from 'vitest';
import { tombstoneOf } from '../library/deletion.ts';
import { newStamp, revised } from '../records/index.ts';
import type { Synced, SyncedRecord, SyncedType } from './synced.ts';
import { type Device, devicesOfOneLibrary } from './test/device.ts';
import { noteItem, summaryItem } from './test/index.ts';

const ON_DRIVE = { storage: 'icloud', remotePath: 'address' } as const;
const WHOLE = { kind: 'whole' } as const;

describe.each(['A', 'B'])('when %s syncs first', (first) => {
  async function sharedBook() {
    const library = devicesOfOneLibrary();
    const { a, b, now } = library;
    const settle = () => library.settle(first === 'A' ? [a, b] : [b, a]);
    a.import('book', 'hash');
    a.put(noteItem('n', 'start', now()));
    await settle();
    function expectBoth<Type extends SyncedType>(type: Type, id: string, fields: Partial<SyncedRecord<Type>>) {
      expect(a.items).toEqual(b.items);
      expect(a.get(type, id)).toMatchObject(fields);
    }
    return { a, b, now, settle, expectBoth };
  }

  describe('an edit changes only what the reader changed', () => {
    it('so a page turn keeps the address of a book that was moved to the drive', async () => {
      const { a, b, settle, expectBoth } = await sharedBook();
      a.edit('book', 'book', ON_DRIVE);
      b.turnTo('book', 7);
      await settle();
      expectBoth('book', 'book', { ...ON_DRIVE, currentPage: 8 });
    });

    it('so opening a book keeps its place, its folder and the higher count', async () => {
      const { a, b, now, settle, expectBoth } = await sharedBook();
      a.edit('book', 'book', { folderId: 'maths', openCount: 9 });
      a.turnTo('book', 40);
      b.edit('book', 'book', { openCount: 1, lastOpenedAt: new Date(now()).toISOString(), pageCount: 200 });
      await settle();
      expectBoth('book', 'book', { folderId: 'maths', currentPage: 41, pageCount: 100, openCount: 9 });
    });

    it('so an author and a year both stay, and the later of two years', async () => {
      const { a, b, settle, expectBoth } = await sharedBook();
      a.edit('metadata', 'book', { year: 1900 });
      b.edit('metadata', 'book', { year: 1931 });
      a.edit('metadata', 'book', { authors: ['Gödel'] });
      await settle();
      expectBoth('metadata', 'book', { authors: ['Gödel'], year: 1931 });
    });

    it('so a pinch keeps cuts and crops, and each sheet’s cut is its own', async () => {
      const { a, b, now, settle, expectBoth } = await sharedBook();
      const cropInsets = { top: 0.1, right: 0, bottom: 0.2, left: 0 };
      for (const device of [a, b])
        device.put({ type: 'readingPrefs', record: { ...newStamp('book', now()), bookId: 'book' } });
      a.edit('readingPrefs', 'book', { cropInsets, sheetOverrides: { 1: WHOLE, 2: WHOLE } });
      b.edit('readingPrefs', 'book', { zoom: 2 });
      await settle();
      a.edit('readingPrefs', 'book', { sheetOverrides: { 1: WHOLE } });
      b.edit('readingPrefs', 'book', { sheetOverrides: { 1: WHOLE, 2: WHOLE, 3: WHOLE } });
      await settle();
      expectBoth('readingPrefs', 'book', { cropInsets, zoom: 2 });
      expect(a.get('readingPrefs', 'book')?.sheetOverrides).toEqual({ 1: WHOLE, 3: WHOLE });
    });

    it('so a new colour keeps a new text, and nothing needs recovering', async () => {
      const { a, b, settle, expectBoth } = await sharedBook();
      a.edit('annotation', 'n', { text: 'better' });
      b.edit('annotation', 'n', { color: '#ff0000' });
      await settle();
      expectBoth('annotation', 'n', { text: 'better', color: '#ff0000' });
      expect(a.recovered()).toEqual([]);
    });
  });

  describe('a deletion', () => {
    it('of a note holds against a later edit, whose text is kept', async () => {
      const { a, b, now, settle, expectBoth } = await sharedBook();
      a.put(tombstoneOf('annotation', a.get('annotation', 'n')!, now()));
      b.edit('annotation', 'n', { text: 'second thoughts' });
      await settle();
      expectBoth('annotation', 'n', { deleted: true, text: null });
      expect(a.recovered()).toEqual(['second thoughts']);
    });

    it('of a book holds against later reading, and keeps only what was written meanwhile', async () => {
      const { a, b, now, settle, expectBoth } = await sharedBook();
      a.put(noteItem('known', 'agreed to lose', now()));
      await settle();
      a.deleteBook('book');
      b.turnTo('book', 3);
      b.put(noteItem('new', 'a new note', now()), summaryItem('book', 'a summary', now()));
      b.edit('annotation', 'n', { text: 'an edit' });
      await settle();
      expectBoth('book', 'book', { deleted: true });
      expect(a.recovered().sort()).toEqual(['a new note', 'a summary', 'an edit']);
      expect([a.live('annotation'), a.live('summary'), a.get('metadata', 'book')?.title]).toEqual([[], [], 'book']);
      expect(a.live('recoveredText').find(({ text }) => text === 'an edit')?.annotation).toMatchObject({ sheet: 9 });
    });
  });

  describe('an edit of the first release, which has no dates,', () => {
    const editUndated = (device: Device, type: 'book' | 'metadata', changes: object) => {
      const { changedAt: _, ...record } = revised(device.get(type, 'book')!, changes, device.now());
      device.put({ type, record } as Synced);
    };

    it('survives a later page turn elsewhere, even if it emptied a field', async () => {
      const { a, b, settle, expectBoth } = await sharedBook();
      editUndated(a, 'book', { folderId: 'maths' });
      await settle();
      editUndated(a, 'book', { folderId: null, ...ON_DRIVE });
      a.edit('book', 'book', { status: 'read' });
      b.turnTo('book', 7);
      await settle();
      expectBoth('book', 'book', { folderId: null, ...ON_DRIVE, status: 'read', currentPage: 8 });
    });

    it('loses no value to the blanks of another like it', async () => {
      const { a, b, settle, expectBoth } = await sharedBook();
      editUndated(a, 'book', ON_DRIVE);
      editUndated(a, 'metadata', { authors: ['Gödel'] });
      editUndated(b, 'book', { place: { sheet: 7, x: 0, y: 0 }, currentPage: 8 });
      editUndated(b, 'metadata', { year: 1931 });
      await settle();
      expectBoth('book', 'book', { ...ON_DRIVE, currentPage: 8 });
      expectBoth('metadata', 'book', { authors: ['Gödel'], year: 1931 });
    });
  });
});
