/** The body of a character class: accents, Hebrew points, and Arabic vowel signs and the stretching stroke. */
export const OPTIONAL_MARKS =
  '\\u0300-\\u0337\\u0339-\\u036F\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C4\\u05C5\\u05C7\\u0610-\\u061A\\u0640\\u064B-\\u065F\\u0670';

const MARKS = new RegExp(`[${OPTIONAL_MARKS}]`, 'g');
/** Latin, Greek, Cyrillic and Arabic. In Indian scripts and Japanese, a mark makes another letter. */
const MARKED_LETTERS = [
  [0xc0, 0x24f],
  [0x370, 0x4ff],
  [0x620, 0x6d3],
  [0x1e00, 0x1fff],
] as const;
/** Letters whose mark is not a separate character. */
const PLAIN = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', İ: 'i', æ: 'ae', œ: 'oe', ς: 'σ', ٱ: 'ا' };

let plainLetters: Map<string, string> | undefined;

function readPlainLetters(): Map<string, string> {
  const letters = new Map(Object.entries(PLAIN));
  for (const [first, last] of MARKED_LETTERS) {
    for (let code: number = first; code <= last; code++) {
      const letter = String.fromCharCode(code).toLowerCase();
      const plain = letter.normalize('NFD').replace(MARKS, '');
      if (plain !== letter && /^\p{L}$/u.test(plain) && letter.length === 1)
        letters.set(letter, letters.get(plain) ?? plain);
    }
  }
  return letters;
}

/** In lower case, and without the marks that people leave out when they type. */
export function withoutOptionalMarks(text: string): string {
  const lower = text.toLowerCase();
  if (/^[ -~]*$/.test(lower)) return lower;
  const letters = (plainLetters ??= readPlainLetters());
  return lower.replace(MARKS, '').replace(/[^ -~]/g, (letter) => letters.get(letter) ?? letter);
}

/** Every letter that `withoutOptionalMarks` turns into `plain`. */
export function spellingsOf(plain: string): string {
  let spellings = '';
  for (const [letter, its] of (plainLetters ??= readPlainLetters())) if (its === plain) spellings += letter;
  return spellings;
}
