import { alongFrom, type Glyph, riseFrom } from './glyphs.ts';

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
