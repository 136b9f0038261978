import type { Sheet } from '../sheet.ts';

/** "12", "12a", "A-3", "3.12", "xii" or "Cover"; not a title such as "pdf page 0004" or "scan_0004.tif". */
const NUMBER_LIKE = /^(?:(?:\p{L}{1,4}[-–.]?|\d+[-–.])?(?!0\d)\p{Nd}+\p{L}?|\p{L}{1,8})$/u;

/** The labels that the file gives its sheets, where they are page numbers. Null if they say nothing but the position. */
export function labelsOf(sheets: readonly Sheet[]): string[] | null {
  const labels = sheets.map(({ label = '' }) => (NUMBER_LIKE.test(label.trim()) ? label.trim() : ''));
  const isPosition = (label: string, sheet: number): boolean => /\d+$/.exec(label)?.[0] === String(sheet + 1);
  return labels.every((label, sheet) => label === '' || isPosition(label, sheet)) ? null : labels;
}
