import type { Place } from '@reader/pages';
import { newStamp, revised, type TocEntry } from '../records/index.ts';
import { flattenTree, subtreeEnd } from './tree.ts';

/** A table of contents as it is read and edited: in reading order, with `depth` 0 at the top level. */
export type ContentsRow = Pick<TocEntry, 'id' | 'title' | 'place' | 'origin'> & { depth: number };

export const contentsRows = (entries: readonly TocEntry[]): ContentsRow[] =>
  flattenTree(entries).map(({ item: { id, title, place, origin }, depth }) => ({ id, title, place, origin, depth }));

/** An entry is at most one level below the one before it, whatever the outline says. */
export function rowsFromOutline(
  outline: readonly Pick<ContentsRow, 'title' | 'place' | 'depth'>[],
  origin: TocEntry['origin'],
  newId: () => string,
): ContentsRow[] {
  const open: number[] = [];
  return outline.map(({ title, place, depth }) => {
    while (open.length > 0 && open.at(-1)! >= depth) open.pop();
    return { id: newId(), title, place, origin, depth: open.push(depth) - 1 };
  });
}

export const canIndent = (rows: readonly ContentsRow[], index: number): boolean =>
  index > 0 && rows[index]!.depth <= rows[index - 1]!.depth;

export const canOutdent = (rows: readonly ContentsRow[], index: number): boolean => rows[index]!.depth > 0;

function shifted(rows: readonly ContentsRow[], start: number, end: number, by: number): ContentsRow[] {
  return rows.map((row, index) => (index >= start && index < end ? { ...row, depth: row.depth + by } : row));
}

/** An entry takes its sub-entries with it. */
export const indentRow = (rows: readonly ContentsRow[], index: number): ContentsRow[] =>
  shifted(rows, index, subtreeEnd(rows, index), canIndent(rows, index) ? 1 : 0);

export const outdentRow = (rows: readonly ContentsRow[], index: number): ContentsRow[] =>
  shifted(rows, index, subtreeEnd(rows, index), canOutdent(rows, index) ? -1 : 0);

/** Its sub-entries stay, one level up. */
export const removeRow = (rows: readonly ContentsRow[], index: number): ContentsRow[] =>
  shifted(rows, index + 1, subtreeEnd(rows, index), -1).filter((_, other) => other !== index);

/** Puts a row after the last one that is not on a later page, at a depth that leaves the others' parents alone. */
export function insertRow(
  rows: readonly ContentsRow[],
  row: Omit<ContentsRow, 'depth'> & { place: Place },
  pageOf: (place: Place) => number,
): ContentsRow[] {
  const page = pageOf(row.place);
  let index = rows.length;
  while (index > 0 && (!rows[index - 1]!.place || pageOf(rows[index - 1]!.place!) > page)) index--;
  return [...rows.slice(0, index), { ...row, depth: rows[index]?.depth ?? 0 }, ...rows.slice(index)];
}

/** Where the entry before or after this one, under the same parent, starts. -1 if there is none. */
function siblingOf(rows: readonly ContentsRow[], index: number, by: -1 | 1): number {
  const { depth } = rows[index]!;
  let other = by > 0 ? subtreeEnd(rows, index) : index - 1;
  while ((rows[other]?.depth ?? 0) > depth) other--;
  return rows[other]?.depth === depth ? other : -1;
}

export const canMove = (rows: readonly ContentsRow[], index: number, by: -1 | 1): boolean =>
  by < 0 ? index > 0 : rows[index]!.depth > 0 || subtreeEnd(rows, index) < rows.length;

/** Past its neighbour, with its sub-entries. The first or last under a parent steps out to that parent's level. */
export function moveRow(rows: readonly ContentsRow[], index: number, by: -1 | 1): ContentsRow[] {
  if (!canMove(rows, index, by)) return [...rows];
  const [end, sibling] = [subtreeEnd(rows, index), siblingOf(rows, index, by)];
  const moved = rows.slice(index, end).map((row) => (sibling < 0 ? { ...row, depth: row.depth - 1 } : row));
  const others = [...rows.slice(0, index), ...rows.slice(end)];
  const at = sibling < 0 ? index + Math.min(0, by) : by < 0 ? sibling : subtreeEnd(others, index);
  return [...others.slice(0, at), ...moved, ...others.slice(at)];
}

/** Gives an entry another place. If that puts it out of order, it moves to its page, and its sub-entries stay at theirs. */
export function setRowPlace(
  rows: readonly ContentsRow[],
  index: number,
  place: Place,
  pageOf: (place: Place) => number,
): ContentsRow[] {
  const row = { ...rows[index]!, place, origin: 'manual' as const };
  const pageAt = (other: ContentsRow | undefined): number => pageOf(other?.place ?? place);
  const [before, after] = [
    rows
      .slice(0, index)
      .filter((other) => other.place)
      .at(-1),
    rows.slice(index + 1).find((other) => other.place),
  ];
  if (pageAt(before) <= pageOf(place) && pageOf(place) <= pageAt(after))
    return rows.map((other, at) => (at === index ? row : other));
  return insertRow(removeRow(rows, index), row, pageOf);
}

const samePlace = (a: Place | null, b: Place | null): boolean =>
  a?.sheet === b?.sheet && a?.x === b?.x && a?.y === b?.y;

/** The records that turn `entries` into `rows`: only those that differ, and tombstones for those that went. */
export function contentsChanges(
  bookId: string,
  entries: readonly TocEntry[],
  rows: readonly ContentsRow[],
): TocEntry[] {
  const left = new Map(entries.map((entry) => [entry.id, entry]));
  const changes: TocEntry[] = [];
  // Sync tells one build from another by this time.
  const now = Date.now();
  const ancestors: { id: string | null; children: number }[] = [{ id: null, children: 0 }];
  for (const { id, title, place, origin, depth } of rows) {
    ancestors.length = depth + 1;
    const parent = ancestors[depth]!;
    const fields = { title, place, origin, parentId: parent.id, order: parent.children++ };
    ancestors.push({ id, children: 0 });

    const entry = left.get(id);
    left.delete(id);
    if (!entry) changes.push({ ...newStamp(id, now), bookId, ...fields });
    else if (
      entry.title !== title ||
      entry.parentId !== fields.parentId ||
      entry.order !== fields.order ||
      !samePlace(entry.place, place)
    ) {
      changes.push(revised(entry, fields));
    }
  }
  return [...changes, ...[...left.values()].map((entry) => revised(entry, { deleted: true }))];
}
