import { centreOf } from '../geometry.ts';
import type { Word } from '../sheet.ts';
import { parseNumeral } from './numerals.ts';

/** A number in a sheet's first or last rows, which may be its page number, and how far across the sheet it stands. */
export type MarginNumber = [text: string, x: number];

/** A stamp or a printer's line often lies outside the page number. */
const ROWS_AT_EACH_END = 2;
/** As in "Page 31 of 71". In a longer line, only the first and last words count. */
const SHORT_LINE = 5;
const ORNAMENTS = /^[-–—[(·•~|]+|[-–—\])·•~|.]+$/g;

function outerRows(fromTheEdge: readonly Word[]): Word[] {
  let [rows, first] = [0, undefined as Word | undefined];
  const end = fromTheEdge.findIndex((word) => {
    if (first && Math.abs(centreOf(word.rect).y - centreOf(first.rect).y) < first.rect.h) return false;
    first = word;
    return ++rows > ROWS_AT_EACH_END;
  });
  return fromTheEdge.slice(0, end < 0 ? undefined : end);
}

function wordsThatStandOut(words: readonly Word[]): Set<Word> {
  const found = new Set<Word>();
  let line: Word[] = [];
  words.forEach((word, i) => {
    line.push(word);
    const next = words[i + 1];
    // A text layer may run one line through the heads of both halves of a spread.
    if (next && !word.endsLine && next.rect.x - word.rect.x - word.rect.w < 3 * word.rect.h) return;
    for (const each of line.length <= SHORT_LINE ? line : [line[0]!, word]) found.add(each);
    line = [];
  });
  return found;
}

export function marginNumbersOf(all: readonly Word[]): MarginNumber[] {
  const words = all.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  const standOut = wordsThatStandOut(words);
  const downward = words.sort((a, b) => centreOf(a.rect).y - centreOf(b.rect).y);
  // Each side has its own rows, since the halves of a spread are seldom level with each other.
  const outer = [true, false].flatMap((isLeft) => {
    const side = downward.filter(({ rect }) => centreOf(rect).x < 0.5 === isLeft);
    return [...outerRows(side), ...outerRows(side.reverse())];
  });
  return [...new Set(outer)].flatMap((word): MarginNumber[] => {
    const text = word.text.trim().replace(ORNAMENTS, '');
    return standOut.has(word) && parseNumeral(text) ? [[text, Number(centreOf(word.rect).x.toFixed(2))]] : [];
  });
}
