import { searchKey } from '@reader/core';

/** Latin, Greek and Cyrillic, with their accented forms. */
const ALPHABETS = [
  [0x41, 0x52f],
  [0x1e00, 0x1fff],
] as const;

let spellings: Map<string, string> | undefined;

function spellingsOf(letter: string): string {
  if (!spellings) {
    spellings = new Map();
    for (const [first, last] of ALPHABETS) {
      for (let code = first; code <= last; code++) {
        const other = String.fromCharCode(code);
        if (/\p{L}/u.test(other)) spellings.set(searchKey(other), (spellings.get(searchKey(other)) ?? '') + other);
      }
    }
  }
  return letter + (spellings.get(searchKey(letter)) ?? '');
}

/** A GLOB pattern for a word in any case and with any accents. SQLite's LIKE knows the case of ASCII alone. */
export const wordPattern = (word: string): string =>
  `*${word.normalize('NFC').replace(/[\p{L}*?[]/gu, (letter) => `[${spellingsOf(letter)}]`)}*`;
