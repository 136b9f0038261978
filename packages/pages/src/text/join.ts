import { type Rect, unionOf } from '../geometry.ts';
import type { Word } from '../sheet.ts';
import { BREAK, isUnspaced, searchSpelling, typedSpelling } from './spelling.ts';

/** OCR engines write a line-end hyphen as ¬. */
const ENDS_IN_HYPHEN = /[\p{L}\p{M}\p{N}]\u00AD?[-\u2010\u00AD¬]\s*$/u;
const STARTS_WITH_LETTER = /^\s*[\p{L}\p{N}]/u;
/** A line's box may be this many times its tallest word. A slanted line that outgrows it gets several boxes. */
const LINE_SLACK = 1.5;
/** This many characters from the middle of a sheet tell whether its text is readable. */
const JUDGED_LENGTH = 400;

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

function join(words: readonly Word[], spell: (text: string) => string): JoinedText {
  const joined: JoinedText = { text: '', starts: [], ends: [] };
  let last = '';
  words.forEach((word, i) => {
    const broken = word.endsLine && ENDS_IN_HYPHEN.test(word.text) && STARTS_WITH_LETTER.test(textAfter(words, i));
    const spelt = broken ? spell(word.text.trimEnd().slice(0, -1)).trim() + BREAK : spell(word.text).trim();
    if (spelt && last && last !== BREAK && !(isUnspaced(last) && isUnspaced(spelt[0]!))) joined.text += ' ';
    joined.starts.push(joined.text.length);
    joined.text += spelt;
    joined.ends.push(joined.text.length);
    last = spelt.at(-1) ?? last;
  });
  return joined;
}

/** The text that search runs on. The same words always give the same text, so it can be cached without them. */
export const joinWords = (words: readonly Word[]): JoinedText => join(words, searchSpelling);

/** For the clipboard, speech and screen readers. A line-end hyphen stays before a capital or beside a digit. */
export const copyText = (words: readonly Word[]): string =>
  join(words, typedSpelling)
    .text.replace(/(?<=\p{Ll})\u00AD(?=\p{Lu})|\u00AD(?=\p{N})|(?<=\p{N})\u00AD/gu, '-')
    .replaceAll(BREAK, '');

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

/** False for no text, and for the replacement, private-use and punctuation marks that a font with no map yields. */
export function isUsableText(text: string): boolean {
  const from = Math.max(0, (text.length - JUDGED_LENGTH) >> 1);
  const marks = text.slice(from, from + JUDGED_LENGTH).replace(/\s|\.(?: ?\.)+/g, '');
  const unreadable = marks.replace(/[\p{L}\p{M}\p{N}]+/gu, '');
  return marks.length > 0 && unreadable.length <= (2 / 3) * marks.length;
}
