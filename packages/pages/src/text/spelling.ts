/** In joined text, stands for a hyphen that ended a line: a broken word or a true compound, and nobody can tell which. */
export const BREAK = '\u00AD';

/** The body of a character class: scripts that put no spaces between words, with their punctuation. */
export const UNSPACED = '\\u0E00-\\u0EFF\\u1780-\\u17FF\\u2E80-\\u30FF\\u3400-\\u9FFF\\uF900-\\uFAFF\\uFF01-\\uFF9F';

const unspaced = new RegExp(`[${UNSPACED}]`);
const PRINTABLE_ASCII = /^[!-_a-~]*$/;
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const LIGATURES = /[\uFB00-\uFDFF\uFE70-\uFEFC]+/g;
const STYLED_LETTERS = /[\p{L}\p{Nd}\u2F00-\u2FD5]+/gu;

/** TeX prints an accent as a glyph of its own, just before its letter. */
const LOOSE_ACCENT = /([´¨ˆ˜¸˘ˇ˚˝¯˙]|(?<=\p{L})`)(\p{L})/gu;
const LOOSE = '`´ˆ˜¯˘˙¨˚˝ˇ¸';
const COMBINING = '\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030A\u030B\u030C\u0327';

export const isUnspaced = (text: string): boolean => unspaced.test(text);

function attachAccent(both: string, accent: string, letter: string): string {
  const composed = ((letter === 'ı' ? 'i' : letter) + COMBINING[LOOSE.indexOf(accent)]).normalize('NFC');
  return composed.length === 1 ? composed : both;
}

/** As a person would type it: ligatures spelt out, accents on their letters, nothing invisible. */
export function typedSpelling(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text;
  return text
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(LIGATURES, (ligature) => ligature.normalize('NFKC'))
    .replace(LOOSE_ACCENT, attachAccent)
    .normalize('NFC');
}

/** Also makes mathematical and full-width letters ordinary. Symbols stay, so it is safe on a pattern. */
export function searchSpelling(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text;
  return typedSpelling(text).replace(STYLED_LETTERS, (letters) => letters.normalize('NFKC'));
}
