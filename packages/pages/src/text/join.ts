import { type Rect, unionOf } from '../geometry.ts';
import type { Word } from '../sheet.ts';
import { settleHyphens } from './hyphens.ts';
import { BREAK, isUnspaced, searchSpelling, typedSpelling } from './spelling.ts';

/** OCR engines write a line-end hyphen as ¬. */
const ENDS_IN_HYPHEN = /[\p{L}\p{M}\p{N}]\u00AD?[-\u2010\u00AD¬]\s*$/u;
const STARTS_WITH_LETTER = /^\s*[\p{L}\p{N}]/u;
const ENDS_IN_DASH = /[^\s—–―-](?:[—–―]|--)$/;
const STARTS_WITH_DASH = /^—\p{Ll}/u;
/** A line's box may be this many times its tallest word. A slanted line that outgrows it gets several boxes. */
const LINE_SLACK = 1.5;

export interface JoinedText {
  /** One line of plain text, with a soft hyphen wherever a printed line ended in a hyphen. */
  text: string;
  /** Word `i` is `text.slice(starts[i], ends[i])`. */
  starts: number[];
  ends: number[];
}

/** Some recognition programs store each line break as an empty word. */
function textAfter(words: readonly Word[], index: number): string {
  let next = index + 1;
  while (words[next]?.text === '') next++;
  return words[next]?.text ?? '';
}

/** Word `index` ends its line in a hyphen, and goes on in the next. */
export const isBroken = (words: readonly Word[], index: number): boolean =>
  words[index]?.endsLine === true &&
  ENDS_IN_HYPHEN.test(words[index].text.slice(-8)) &&
  STARTS_WITH_LETTER.test(textAfter(words, index));

/** A dash that is set close to one of its words is close to the other, though a line ends between them. */
const isClosedDash = (before: string, after: string): boolean =>
  ENDS_IN_DASH.test(before.slice(-3)) || (STARTS_WITH_DASH.test(after) && /[\p{L}\p{N}]$/u.test(before.slice(-2)));

function join(words: readonly Word[], spell: (text: string) => string): JoinedText {
  const joined: JoinedText = { text: '', starts: [], ends: [] };
  let last = '';
  words.forEach((word, i) => {
    const spelt = isBroken(words, i) ? spell(word.text.trimEnd().slice(0, -1)).trim() + BREAK : spell(word.text).trim();
    if (spelt && last && !word.isTight && !last.endsWith(BREAK)) {
      const isUnspacedScript = spelt >= '\u0E00' && isUnspaced(last.at(-1)!) && isUnspaced(spelt[0]!);
      if (!isUnspacedScript && !(words[i - 1]!.endsLine && isClosedDash(last, spelt))) joined.text += ' ';
    }
    joined.starts.push(joined.text.length);
    joined.text += spelt;
    joined.ends.push(joined.text.length);
    last = word.isTight ? last.slice(-1) + spelt : spelt || last;
  });
  return joined;
}

/** The text that search runs on. The same words always give the same text, so it can be stored without them. */
export const joinWords = (words: readonly Word[]): JoinedText => join(words, searchSpelling);

/** As printed, with `BREAK` for each hyphen at a line end. `settleHyphens` finishes it. */
export const typedText = (words: readonly Word[]): string => join(words, typedSpelling).text;

/** For a few words, where no more of the book is at hand to say which line-end hyphens stay. */
export function copyText(words: readonly Word[]): string {
  const text = typedText(words);
  return settleHyphens(text, [text]);
}

/** The boxes that mark a run of words: one for each printed line, or a few along a slanted one. */
export function lineRects(words: readonly Word[]): Rect[] {
  const rects: Rect[] = [];
  let largest: Rect | null = null;
  for (const { rect, endsLine } of words.filter((word) => word.text !== '')) {
    const line = largest && unionOf([rects.at(-1)!, rect]);
    largest = largest ? { ...rect, w: Math.max(largest.w, rect.w), h: Math.max(largest.h, rect.h) } : rect;
    if (line && (line.h <= LINE_SLACK * largest.h || line.w <= LINE_SLACK * largest.w)) {
      rects[rects.length - 1] = line;
    } else {
      rects.push(rect);
      largest = rect;
    }
    if (endsLine) largest = null;
  }
  return rects;
}
