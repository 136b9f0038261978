import { clamp, type Rect, unionOf } from '../geometry.ts';
import type { Word } from '../sheet.ts';
import type { ReferenceTarget } from './find-references.ts';
import { bottomOf, columnAround, rightOf, sharesColumn, type TextLine, textLinesOf } from './lines.ts';

/** What to show of a link's target, in fractions of its sheet. */
export interface Excerpt {
  area: Rect;
  /** The line to mark, where one is meant. */
  label: Rect | null;
}

/** An excerpt takes at least this many lines after its label, and stops at the next paragraph's end. */
const LEAST_LINES = 14;
/** In heights of the sheet. */
const LONGEST = 0.6;
const LINE = 0.025;
/** A link's target lies this near the line that it means, in lines. Further off, it is the top of a figure, whose caption is meant. */
const LINK_REACH = 3;
const STRAY_LINES = 8;

/** `page` is the part of the sheet that holds the target, and `words` are its words. Null if nothing follows on it. */
export function excerptAt(words: readonly Word[], page: Rect, target: ReferenceTarget): Excerpt | null {
  const { place } = target;
  const text = textLinesOf(words);
  const { lines, size, pitch } = text;
  if (lines.length === 0) {
    const y = clamp(place.y, 0, 1 - LONGEST / 2);
    const label = place.y > 0 ? { ...page, y: Math.min(place.y, 1 - LINE), h: LINE } : null;
    return { area: { ...page, y, h: Math.min(place.y > 0 ? LONGEST : 1, 1 - y) }, label };
  }
  const print = unionOf(lines.map(({ rect }) => rect));
  const isWholePage = place.y <= 0 && !target.label;
  const anchor = target.label ?? { x: clamp(place.x, print.x, rightOf(print)), y: place.y, w: 4 * pitch, h: 0 };
  const column = isWholePage || (place.x <= 0 && !target.label) ? print : (columnAround(text, anchor) ?? print);
  const inColumn = lines.filter(({ rect }) => sharesColumn(rect, column)).sort((a, b) => a.rect.y - b.rect.y);
  const following = inColumn.filter(({ rect }) => rect.y + rect.h / 2 > place.y);
  // Typesetters leave a target at the foot of the page before, when its paragraph moves to the next.
  if (!target.label && place.y > 0.8 && !following.some(({ text }) => /\p{L}{3}/u.test(text))) return null;

  // Chromium's links aim a page margin too high, into the paragraph before.
  const opening = following
    .slice(0, STRAY_LINES)
    .find((line, i) => line.rect.y - bottomOf((following[i - 1] ?? line).rect) > 0.7 * size);
  const isStray = !target.label && !isWholePage && following[0]?.isProse && /^\p{Ll}{2}/u.test(following[0].text);
  const first = (isStray && opening) || following[0];
  const isNear = first && (isStray || first.rect.y - place.y < LINK_REACH * size) && /\p{L}{3}|.{6}/u.test(first.text);
  const caption = following.find((line) => /^\p{L}{3,}\.? ?\d/u.test(line.text) || line.isProse);
  const label = target.label ?? (isWholePage ? null : ((isNear ? first : (caption ?? first))?.rect ?? null));
  const start = label ?? anchor;
  const top = Math.max(0, Math.min(isStray ? 1 : place.y > 0 ? place.y : print.y, label?.y ?? 1) - 0.3 * size);
  const bottom = isWholePage ? bottomOf(print) : endAfter(following, bottomOf(start) + LEAST_LINES * 1.3 * size, size);
  // A line across two columns, such as a wide figure's caption, is shown whole.
  const taken = following.filter(({ rect }) => rect.y < bottom).map(({ rect }) => rect);
  const across = unionOf([column, ...taken, ...(label ? [label] : [])]);
  const [left, right] = [
    Math.max(page.x, across.x - 1.5 * pitch),
    Math.min(rightOf(page), rightOf(across) + 1.5 * pitch),
  ];
  const h = Math.min(1, Math.max(bottom, bottomOf(start), top + 4 * size) + 0.4 * size) - top;
  return { area: { x: left, y: top, w: Math.max(pitch, right - left), h }, label };
}

/** The foot of the last line before the first space between paragraphs past `least`. */
function endAfter(lines: readonly TextLine[], least: number, size: number): number {
  let bottom = 0;
  for (const { rect } of lines) {
    const gap = rect.y - bottom;
    if (rect.y > least && (gap > 0.7 * size || (gap > 0 && rect.y > least + LONGEST / 3))) break;
    bottom = Math.max(bottom, bottomOf(rect));
  }
  return bottom;
}
