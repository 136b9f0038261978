import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import type { TocEntry } from '../records/index.ts';
import {
  contentsChanges,
  type ContentsRow,
  contentsRows,
  indentRow,
  insertRow,
  moveRow,
  outdentRow,
  removeRow,
  rowsFromOutline,
  setRowPlace,
} from './contents.ts';

const at = (sheet: number) => ({ sheet, x: 0, y: 0 });
const pageOf = ({ sheet }: { sheet: number }) => sheet;
const shape = (rows: ContentsRow[]) => rows.map(({ title, depth }) => '>'.repeat(depth) + title).join(' ');

function outline(...depths: number[]): ContentsRow[] {
  let count = 0;
  const entries = depths.map((depth, index) => ({
    title: String.fromCharCode(97 + index),
    depth,
    place: at(index * 10),
  }));
  return rowsFromOutline(entries, 'file', () => `e${count++}`);
}

it.each<[number, -1 | 1, string]>([
  [0, 1, 'd >e a >b >c f'],
  [3, -1, 'd >e a >b >c f'],
  [2, -1, 'a >c >b d >e f'],
  [1, -1, 'b a >c d >e f'],
  [2, 1, 'a >b c d >e f'],
  [0, -1, 'a >b >c d >e f'],
  [5, 1, 'a >b >c d >e f'],
])('moves entry %i by %i, with its sub-entries', (index, by, expected) => {
  expect(shape(moveRow(outline(0, 1, 1, 0, 1, 0), index, by))).toBe(expected);
});

it.each([
  [1, 15, 'a >b >c d >e'],
  [1, 35, 'a >c d >b >e'],
  [3, 5, 'a >d >b >c e'],
  [0, 99, 'b c d >e a'],
])('keeps the order of pages when entry %i is set to page %i', (index, page, expected) => {
  expect(shape(setRowPlace(outline(0, 1, 1, 0, 1), index, at(page), pageOf))).toBe(expected);
});

it('closes gaps in the levels of an outline', () => {
  expect(shape(outline(1, 3, 3, 2, 0))).toBe('a >b >c >d e');
});

it('moves an entry with its sub-entries, as far as the tree allows', () => {
  const rows = outline(0, 0, 1, 0);
  expect(shape(indentRow(rows, 1))).toBe('a >b >>c d');
  expect(shape(outdentRow(indentRow(rows, 1), 1))).toBe(shape(rows));
  expect([indentRow(rows, 0), indentRow(rows, 2), outdentRow(rows, 3)]).toEqual([rows, rows, rows]);
});

it('keeps the sub-entries of a deleted entry', () => {
  expect(shape(removeRow(outline(0, 1, 2, 0), 0))).toBe('b >c d');
});

it('adds an entry in page order', () => {
  const add = (sheet: number) =>
    shape(insertRow(outline(0, 1, 0), { id: 'n', title: 'new', place: at(sheet), origin: 'manual' }, pageOf));
  expect([add(5), add(15), add(99)]).toEqual(['a >new >b c', 'a >b new c', 'a >b c new']);
});

it('reads back any edited tree as it was saved, and saves nothing twice', async () => {
  const edit = fc.tuple(fc.constantFrom(indentRow, outdentRow, removeRow), fc.nat());
  await fc.assert(
    fc.property(fc.array(fc.nat(4), { maxLength: 12 }), fc.array(edit), (depths, edits) => {
      let rows = outline(...depths);
      const stored = new Map<string, TocEntry>();
      const entries = () => [...stored.values()].filter(({ deleted }) => !deleted);
      for (const [change, index] of edits) {
        if (rows.length > 0) rows = change(rows, index % rows.length);
        for (const entry of contentsChanges('book', entries(), rows)) stored.set(entry.id, entry);
        expect(contentsRows(entries())).toEqual(rows);
        expect(contentsChanges('book', entries(), rows)).toEqual([]);
      }
    }),
  );
});
