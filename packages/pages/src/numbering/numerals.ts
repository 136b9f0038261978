export type NumeralStyle = 'arabic' | 'roman' | 'ROMAN';

/** A page number that others can be counted from. */
export interface Numeral {
  value: number;
  style: NumeralStyle;
}

const ROMAN_DIGITS = Object.entries({ c: 100, xc: 90, l: 50, xl: 40, x: 10, ix: 9, v: 5, iv: 4, i: 1 });
/** Front matter is never longer, and "D" or "mix" is likelier a letter or a word. */
const ROMAN = /^(?=.)c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})$/;
const LARGEST_ROMAN = 399;
/** The zeros of the Arabic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const OTHER_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

export const withPlainDigits = (text: string): string =>
  text.replace(/[^\P{Nd}0-9]/gu, (digit) => {
    const value = OTHER_ZEROS.map((zero) => digit.charCodeAt(0) - zero).find((each) => each >= 0 && each <= 9);
    return String(value ?? digit);
  });

export function parseNumeral(written: string): Numeral | null {
  const text = withPlainDigits(written);
  if (/^[1-9]\d{0,5}$/.test(text)) return { value: Number(text), style: 'arabic' };
  let rest = text.toLowerCase();
  if (!ROMAN.test(rest) || (text !== rest && text !== text.toUpperCase())) return null;
  const style = text === rest ? 'roman' : 'ROMAN';
  let value = 0;
  for (const [digits, worth] of ROMAN_DIGITS) {
    for (; rest.startsWith(digits); rest = rest.slice(digits.length)) value += worth;
  }
  return { value, style };
}

export function writeNumeral({ value, style }: Numeral): string {
  if (style === 'arabic' || value > LARGEST_ROMAN) return String(value);
  let [text, rest] = ['', value];
  for (const [digits, worth] of ROMAN_DIGITS) for (; rest >= worth; rest -= worth) text += digits;
  return style === 'roman' ? text : text.toUpperCase();
}

/** From 0: a to z, then aa. */
export const writeLetters = (index: number): string =>
  (index >= 26 ? writeLetters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(97 + (index % 26));
