/** In joined text, stands for a hyphen that ended a line: a broken word or a true compound, and nobody can tell which. */
export const BREAK = '\u00AD';

/** The body of a character class: scripts that put no spaces between words, with their punctuation. */
export const UNSPACED = '\\u0E00-\\u0EFF\\u1780-\\u17FF\\u2E80-\\u30FF\\u3400-\\u9FFF\\uF900-\\uFAFF\\uFF01-\\uFF9F';

const unspaced = new RegExp(`[${UNSPACED}]`);
/** Most text has nothing but plain Latin or Cyrillic letters, ASCII signs, quotes, dashes and single spaces. */
const NEEDS_SPELLING = /[^ -~\u00C0-\u0131\u0400-\u0481\u2010\u2012-\u201F]| {2}/;
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const LIGATURES = /[\uFB00-\uFDFF\uFE70-\uFEFC]+/g;
const STYLED_LETTERS = /[\p{L}\p{Nd}\u2F00-\u2FD5]+/gu;

export const isUnspaced = (text: string): boolean => unspaced.test(text);

/** As a person would type it: ligatures spelt out, accents on their letters, nothing invisible. */
export function typedSpelling(text: string): string {
  if (!NEEDS_SPELLING.test(text)) return text;
  return text
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(LIGATURES, (ligature) => ligature.normalize('NFKC'))
    .normalize('NFC');
}

/** Also makes mathematical and full-width letters ordinary. Symbols stay, so it is safe on a pattern. */
export function searchSpelling(text: string): string {
  if (!NEEDS_SPELLING.test(text)) return text;
  return typedSpelling(text).replace(STYLED_LETTERS, (letters) => letters.normalize('NFKC'));
}
