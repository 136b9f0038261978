import { type Rect, unionOf } from '../geometry.ts';

/** Of the page: how far in a stamp lies at the sides, and at the head or foot, where running titles lie further in. */
const REACH = { side: 0.09, end: 0.035 };
/** Of the page: the least gap between a stamp and the rest, and a stamp's least length. A page's number is shorter. */
const GAP = 0.035;
const LEAST_LENGTH = 0.15;

/** For each margin: how far in from it a rectangle starts and ends. */
const MARGINS: { reach: number; along: 'w' | 'h'; span: (rect: Rect) => [number, number] }[] = [
  { reach: REACH.side, along: 'h', span: ({ x, w }) => [x, x + w] },
  { reach: REACH.side, along: 'h', span: ({ x, w }) => [1 - x - w, 1 - x] },
  { reach: REACH.end, along: 'w', span: ({ y, h }) => [y, y + h] },
  { reach: REACH.end, along: 'w', span: ({ y, h }) => [1 - y - h, 1 - y] },
];

/** Sets apart each long strip of print that lies alone far out in a margin. All are in fractions of the page. */
export function outliersAmong(rects: readonly Rect[]): { body: readonly Rect[]; outliers: Rect[] } {
  let body = rects;
  const outliers: Rect[] = [];
  for (const { reach, along, span } of MARGINS) {
    const strip = body.filter((rect) => span(rect)[1] <= reach);
    if (strip.length === 0 || strip.length === body.length) continue;
    const rest = body.filter((rect) => span(rect)[1] > reach);
    const box = unionOf(strip);
    if (box[along] < LEAST_LENGTH || span(unionOf(rest))[0] - span(box)[1] < GAP) continue;
    outliers.push(box);
    body = rest;
  }
  return { body, outliers };
}
