import { alongFrom, type Glyph, riseFrom, sharesLine } from './glyphs.ts';

/** In ems. A second impression, for bold type or a shadow, lies no further than this from the first. */
const SHIFT = 0.12;
/** In points. Glyphs are filed by their baseline, in rows of this height. */
const ROW = 3;
/** More than a line of print, and a bound on the work for a page that piles glyphs up. */
const GLYPHS_COMPARED = 400;

interface Row {
  glyphs: Glyph[];
  /** How far along the row its last glyph starts. Only what is drawn short of that can be a repeat. */
  reach: number;
}

function repeats(glyph: Glyph, { glyphs }: Row): boolean {
  for (let at = glyphs.length - 1; at >= Math.max(0, glyphs.length - GLYPHS_COMPARED); at--) {
    const other = glyphs[at]!;
    if (other.text !== glyph.text || Math.abs(other.em - glyph.em) > 0.1 * glyph.em) continue;
    const shift = Math.min(SHIFT * glyph.em, 0.4 * glyph.width);
    if (Math.abs(alongFrom(other, glyph)) <= shift && Math.abs(riseFrom(other, glyph)) < SHIFT * glyph.em) return true;
  }
  return false;
}

/** Whether any glyph may lie on another, as an accent or a second impression does. Kerning steps back by less. */
export function mayOverlap(glyphs: readonly Glyph[]): boolean {
  const reaches = new Map<number, number>();
  const reachOf = (row: number): number => reaches.get(row) ?? -Infinity;
  // Those of the row in hand, and of the two beside it.
  const held = { row: Infinity, reach: -Infinity, beside: -Infinity };
  return glyphs.some((glyph, at) => {
    const { x, y, dx, dy, em, width } = glyph;
    const last = glyphs[at - 1];
    const slack = Math.min(0.15 * em, width / 2);
    if (last && sharesLine(last, glyph) && alongFrom(last, glyph) < last.width - slack) return true;
    const along = x * dx + y * dy;
    const row = Math.round((y * dx - x * dy) / ROW);
    if (row !== held.row) {
      reaches.set(held.row, held.reach);
      held.row = row;
      held.reach = reachOf(row);
      held.beside = Math.max(reachOf(row - 1), reachOf(row + 1));
    }
    if (along < Math.max(held.reach, held.beside) - slack) return true;
    held.reach = along + width;
    return false;
  });
}

/** Drops each glyph that is printed over a like one, whether a letter, a word or a whole line is printed twice. */
export function withoutOverprint(glyphs: readonly Glyph[]): Glyph[] {
  const rows = new Map<number, Row>();
  let key = NaN;
  let near: Row[] = [];
  return glyphs.filter((glyph) => {
    const { x, y, dx, dy, em } = glyph;
    const along = x * dx + y * dy;
    const row = Math.round((y * dx - x * dy) / ROW);
    if (row !== key) {
      key = row;
      if (!rows.has(key)) rows.set(key, { glyphs: [], reach: -Infinity });
      near = [key, key - 1, key + 1].flatMap((each) => rows.get(each) ?? []);
    }
    for (const other of near) if (along < other.reach + SHIFT * em && repeats(glyph, other)) return false;
    near[0]!.glyphs.push(glyph);
    near[0]!.reach = Math.max(near[0]!.reach, along);
    return true;
  });
}
