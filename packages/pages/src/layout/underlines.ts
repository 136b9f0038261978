import { widthOf } from '../print/blobs.ts';
import { byLeft, centreX } from './boxes.ts';
import { eachSpan, type Mark, partOf } from './ink-marks.ts';
import type { Row } from './row.ts';

/** In ems. */
const SHORTEST = 2.5;
const NARROWEST_SPACE = 0.22;

/** An underline would tie its words together, so it is parted at the spaces between them. */
export function withPartedUnderlines(row: Row): Mark[] {
  const { marks, baseline, em } = row;
  function isUnderline(mark: Mark): boolean {
    if (widthOf(mark) < SHORTEST * em) return false;
    const foot = baseline(centreX(mark));
    let isLong = false;
    eachSpan(mark, (y, from, to) => (isLong ||= y >= foot && y < foot + 0.35 * em && to - from > 0.8 * SHORTEST * em));
    return isLong;
  }
  const underlines = marks.filter(isUnderline);
  if (underlines.length === 0) return marks;

  const hasInk = new Uint8Array(widthOf(row) + 1);
  for (const mark of marks) {
    const foot = baseline(centreX(mark)) - 1;
    eachSpan(mark, (y, from, to) => y < foot && hasInk.fill(1, from - row.left, to - row.left));
  }
  function parted(mark: Mark): Mark[] {
    const parts: Mark[] = [];
    let left = mark.left;
    for (let x = mark.left + 1; x < mark.right; x++) {
      const next = hasInk.indexOf(1, x - row.left) + row.left;
      if (next <= x || next >= mark.right) continue;
      if (next - x >= NARROWEST_SPACE * em && next - x < em) {
        parts.push(...partOf(mark, { ...mark, left, right: x }));
        left = next;
      }
      x = next;
    }
    return [...parts, ...partOf(mark, { ...mark, left })];
  }
  return marks.flatMap((mark) => (underlines.includes(mark) ? parted(mark) : [mark])).sort(byLeft);
}
