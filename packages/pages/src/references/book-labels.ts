import { labelsOf } from '../numbering/file-labels.ts';
import { findPageNumbers, type FoundNumbers } from '../numbering/find-numbers.ts';
import type { Sheet } from '../sheet.ts';
import { createReferenceFinder, type PrintedPageFinder, type ReferenceFinder } from './find-references.ts';
import type { SheetLabels } from './sheet-labels.ts';

/** What a whole book's labels yield. */
export interface BookLabels {
  pageNumbers: FoundNumbers | null;
  referencesOn: ReferenceFinder;
}

export function bookLabelsOf(sheets: readonly Sheet[], labels: readonly (SheetLabels | null)[]): BookLabels {
  const pageNumbers = findPageNumbers(
    sheets,
    labels.map((each) => each?.margins ?? null),
  );
  // What the text shows is what it refers to, whatever the file calls its sheets.
  const printed = pageNumbers ?? labelsOf(sheets)?.map((label) => [label]) ?? [];
  const findPage: PrintedPageFinder = (number, near) => {
    const places = printed.flatMap((halves, sheet) =>
      halves.includes(number) ? [{ sheet, x: (halves.indexOf(number) + 0.5) / halves.length, y: 0 }] : [],
    );
    return places.sort((a, b) => Math.abs(a.sheet - near) - Math.abs(b.sheet - near))[0] ?? null;
  };
  return { pageNumbers, referencesOn: createReferenceFinder(labels, findPage) };
}
