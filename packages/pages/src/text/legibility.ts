/** A flawed text can be searched but has lost some letters. A garbled one is of no use. */
export type Legibility = 'empty' | 'garbled' | 'flawed' | 'sound';

/** This many characters from the middle of a sheet tell whether its text is readable. */
const JUDGED_LENGTH = 600;
/** Most sheets are known at once: they have words in a row, and none of the characters that garbage is made of. */
const PLAIN_WORDS = /[a-zа-я]{3} [a-zа-я]{2,12} [a-zа-я]{3}/;
const SUSPECT = /[\u00C0-\u00FF\uE000-\uFFFF]/;
/** Bytes that were not UTF-8, and private codes, which stand for no letter. */
const LOST = /[\uFFFD\uE000-\uF7FF]{3,}/g;
/** Another alphabet's code page read as Latin-1 gives whole words of accented letters, which no language has. */
const MISREAD = /[\u00A1-\u00FF\u0152\u0153\u0160\u0161\u0178\u017D\u017E\u0192\u02C6\u02DC\u2018-\u2022\u20AC]{4,}/g;
/** UTF-8 read as Latin-1 gives Ã© for é. */
const TWICE_ENCODED = /[\u00C3\u00C5\u00CE-\u00D1][\u00A1-\u00A9\u00AC\u00AF-\u00BA\u00BC-\u00BF]|\p{L}\uFFFD\p{L}/gu;

const lengthOf = (text: string, pattern: RegExp): number => text.length - text.replace(pattern, '').length;

/** It never guesses what the letters should have been. */
export function legibilityOf(text: string): Legibility {
  const from = Math.max(0, (text.length - JUDGED_LENGTH) >> 1);
  const middle = text.slice(from, from + JUDGED_LENGTH);
  if (PLAIN_WORDS.test(middle) && !SUSPECT.test(middle)) return 'sound';
  const judged = middle.replace(/([^\p{L}\uFFFD])(?: ?\1){2,}/gu, ' ');
  const marks = judged.length - lengthOf(judged, / +/g);
  if (!/\S/.test(text)) return 'empty';
  const letters = lengthOf(judged, /[\p{L}\p{M}\p{N}]+/gu);
  if (/[\u00A1-\uFFFF]/.test(judged)) {
    const misread = (judged.match(MISREAD) ?? []).filter((run) => /[\u00C0-\u00FF].*[\u00C0-\u00FF]/.test(run));
    if (misread.join('').length + lengthOf(judged, LOST) > 0.3 * marks) return 'garbled';
  }
  // A font with no map yields punctuation for most of its letters. A page of formulas has its signs between spaces.
  if (letters < marks / 3) return /[^\s\p{L}\p{M}\p{N}]{4}/u.test(judged) ? 'garbled' : letters > 0 ? 'sound' : 'empty';
  return lengthOf(judged, TWICE_ENCODED) > marks / 150 ? 'flawed' : 'sound';
}

export const isUsableText = (text: string): boolean => ['sound', 'flawed'].includes(legibilityOf(text));
