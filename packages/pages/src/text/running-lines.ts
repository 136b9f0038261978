import { distance } from 'fastest-levenshtein';
import { type Rect, unionOf } from '../geometry.ts';
import type { Word } from '../sheet.ts';
import { median } from '../statistics.ts';

/** A row of print at the top or bottom of a page. */
interface OuterRow {
  words: Word[];
  rect: Rect;
  /** Its letters alone, in lower case. */
  letters: string;
  /** The numbers that stand at its ends, clear of the other words. */
  numbers: number[];
  /** A blank line parts it from the rest of the page. */
  standsApart: boolean;
}

/** Running heads and feet have at most this many rows, and lie this near the top or bottom of the sheet. */
const MOST_ROWS = 2;
const MARGIN = 0.2;
/** Scanned pages wander by this share of the sheet's height. */
const SAME_HEIGHT = 0.025;
const NUMBER_ALONE =
  /^(?:[-–—·[(] ?)?(?:page |p\. ?|стр\. ?)?(?:\d{1,4}|[ivx]{1,6})(?: ?(?:of|\/|из) ?\d{1,4})?(?: ?[-–—·\])])?$/i;
/** An equation's number has brackets. */
const IN_PARENTHESES = /^\(.*\)$/;

const middleOf = ({ y, h }: Rect): number => y + h / 2;

function describe(row: Word[], line: number, space: number): OuterRow {
  const words = [...row].sort((a, b) => a.rect.x - b.rect.x);
  const isClear = (one?: Word, other?: Word): boolean =>
    !one || !other || other.rect.x - one.rect.x - one.rect.w > 0.9 * line;
  const ends = [isClear(words[0], words[1]) && words[0], isClear(words.at(-2), words.at(-1)) && words.at(-1)];
  return {
    words,
    rect: unionOf(words.map(({ rect }) => rect)),
    letters: words.map(({ text }) => text.toLowerCase().replace(/\P{L}+/gu, '')).join(''),
    numbers: ends.flatMap((word) => (word && /^\d{1,4}$/.test(word.text) ? [Number(word.text)] : [])),
    standsApart: space > 0.6 * line,
  };
}

/** From the edge inwards. `sign` is 1 for the top and -1 for the bottom. */
function outerRows(page: readonly Word[], sign: 1 | -1): OuterRow[] {
  const line = median(page.map(({ rect }) => rect.h));
  const depthOf = ({ rect }: Word): number => (sign > 0 ? middleOf(rect) : 1 - middleOf(rect));
  // A stamp that runs up the margin is in no row.
  const words = page.filter(({ rect }) => rect.h < 4 * line).sort((a, b) => depthOf(a) - depthOf(b));
  const rows: OuterRow[] = [];
  for (let from = 0, to = 0; rows.length < MOST_ROWS && from < words.length; from = to) {
    const depth = depthOf(words[from]!);
    if (depth > MARGIN) break;
    while (to < words.length && depthOf(words[to]!) - depth < 0.7 * line) to++;
    const space = to < words.length ? depthOf(words[to]!) - depthOf(words[to - 1]!) - line : 1;
    rows.push(describe(words.slice(from, to), line, space));
  }
  return rows;
}

function recurs(row: OuterRow, other: OuterRow, pagesOn: number): boolean {
  if (Math.abs(middleOf(row.rect) - middleOf(other.rect)) > SAME_HEIGHT) return false;
  const length = Math.max(row.letters.length, other.letters.length);
  if (length >= 4 && length < 200 && distance(row.letters, other.letters) <= length / 6) return true;
  // A head that names its section changes from page to page, but its number counts on. A sheet may hold two pages.
  const countsOn = (number: number): boolean =>
    other.numbers.some((next) => next - number === pagesOn || next - number === 2 * pagesOn);
  return row.standsApart && other.standsApart && row.numbers.some(countsOn);
}

/** A page's words without its running head, foot and number. `neighbours` are nearby pages, by their distance. */
export function withoutRunningLines(page: readonly Word[], neighbours: ReadonlyMap<number, readonly Word[]>): Word[] {
  const running = new Set<Word>();
  for (const sign of [1, -1] as const) {
    const theirs = [...neighbours].map(([pagesOn, words]) => ({ pagesOn, rows: outerRows(words, sign) }));
    const isRunning = (row: OuterRow): boolean => {
      const text = row.words.map((word) => word.text).join(' ');
      if (NUMBER_ALONE.test(text) && !IN_PARENTHESES.test(text) && row.standsApart) return true;
      return theirs.some(({ pagesOn, rows }) => rows.some((other) => recurs(row, other, pagesOn)));
    };
    const rows = outerRows(page, sign);
    const count = rows.findIndex((row) => !isRunning(row));
    // Lines of text repeat too, in a form or a listing, but no space sets them off.
    const found = rows.slice(0, count < 0 ? undefined : count);
    while (found.length > 0 && !found.at(-1)!.standsApart) found.pop();
    for (const row of found) for (const word of row.words) running.add(word);
  }
  return page.filter((word) => !running.has(word));
}
