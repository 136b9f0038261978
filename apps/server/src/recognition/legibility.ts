import type { Word } from 'tesseract.js';

/** Out of 100: Tesseract's confidence in a word that is seldom wrong. */
const SURE = 80;
/** Print in the chosen language gives well over this share of sure letters, and another script far less. */
const LEAST_SURE_SHARE = 0.35;
/** With fewer letters than this a page is a picture or nearly blank, and says nothing about the language. */
const LEAST_LETTERS = 60;

type Reading = Pick<Word, 'text' | 'confidence'>;

/** Formulas are always read badly, so only runs of letters count. A Chinese or Japanese word may be a single one. */
const lettersIn = (words: readonly Reading[]): number =>
  words
    .flatMap(
      ({ text }) =>
        text.match(/[\p{L}\p{M}]{3,}|[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]+/gu) ?? [],
    )
    .join('').length;

export const isSure = ({ confidence }: Reading): boolean => confidence >= SURE;

/** A `sparse` page was read badly, but holds so little that its sure words are worth keeping. */
export function legibilityOf(words: readonly Reading[]): 'legible' | 'sparse' | 'illegible' {
  const letters = lettersIn(words);
  if (letters > 0 && lettersIn(words.filter(isSure)) >= LEAST_SURE_SHARE * letters) return 'legible';
  return letters < LEAST_LETTERS ? 'sparse' : 'illegible';
}
