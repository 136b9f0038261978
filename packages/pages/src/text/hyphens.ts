import { BREAK, searchSpelling } from './spelling.ts';

/** The letters on either side of a hyphen that ended a line. */
export type BrokenWord = readonly [first: string, second: string];

/** What some of a book's text says about a broken word. Evidence from several parts of the book adds up. */
export interface Spellings {
  /** How often it stands unbroken, without a hyphen and with one. */
  solid: number;
  hyphenated: number;
  /** It begins a longer word, as it does in another of its forms. */
  isStem: boolean;
  /** Each part is a word by itself. */
  hasFirst: boolean;
  hasSecond: boolean;
}

export const NO_SPELLINGS: Spellings = { solid: 0, hyphenated: 0, isStem: false, hasFirst: false, hasSecond: false };

const LONGEST_PART = 40;
const FIRST_PART = /[\p{L}\p{M}\p{N}]*$/u;
const SECOND_PART = /^[\p{L}\p{M}\p{N}]*/u;
/** The parts of other broken words are no words. */
const IN_WORD = /[\p{L}\p{M}\p{N}\u00AD]/u;
const HYPHEN = /[-\u2010\u2011]/;

const brokenAt = (text: string, at: number): BrokenWord => [
  FIRST_PART.exec(text.slice(Math.max(0, at - LONGEST_PART), at))![0],
  SECOND_PART.exec(text.slice(at + 1, at + 1 + LONGEST_PART))![0],
];

/** The words of joined text that a line end breaks. */
export const brokenWordsIn = (text: string): BrokenWord[] =>
  [...text.matchAll(new RegExp(BREAK, 'g'))].map(({ index }) => brokenAt(text, index));

/** A stretch of joined text, with each line-end hyphen printed or dropped. */
export const withHyphens = (text: string, keeps: (word: BrokenWord) => boolean, from = 0, to = text.length): string =>
  text.slice(from, to).replace(/\u00AD/g, (_, at: number) => (keeps(brokenAt(text, from + at)) ? '-' : ''));

/** Where `part` starts a word, in lower case, capitalised or as it was printed. It stops when `visit` says so. */
function eachStart(text: string, part: string, visit: (end: number) => boolean): void {
  const lower = part.toLowerCase();
  for (const form of new Set([lower, part, lower.slice(0, 1).toUpperCase() + lower.slice(1)])) {
    for (let at = text.indexOf(form); at >= 0; at = text.indexOf(form, at + form.length)) {
      if (!IN_WORD.test(text[at - 1] ?? '') && visit(at + form.length)) return;
    }
  }
}

/** Adds what one sheet's joined text says. */
export function withSpellingsIn(known: Spellings, word: BrokenWord, text: string): Spellings {
  const [first, second] = word.map(searchSpelling) as [string, string];
  if (!first || !second) return known;
  const found = { ...known };
  const endsWord = (at: number): boolean => !IN_WORD.test(text[at] ?? '');
  const secondIsAt = (at: number): boolean => text.slice(at, at + second.length).toLowerCase() === second.toLowerCase();
  eachStart(text, first, (end) => {
    if (secondIsAt(end) && endsWord(end + second.length)) found.solid++;
    else if (secondIsAt(end)) found.isStem = true;
    else if (HYPHEN.test(text[end] ?? '') && secondIsAt(end + 1)) found.hyphenated++;
    else found.hasFirst ||= endsWord(end);
    return false;
  });
  if (!found.hasSecond) eachStart(text, second, (end) => (found.hasSecond = endsWord(end)));
  return found;
}

/** Nothing further in the book need be read. */
export const isSettled = ([first, second]: BrokenWord, { solid, hyphenated }: Spellings): boolean =>
  solid !== hyphenated || /\p{N}$/u.test(first) || /^\p{N}/u.test(second);

/** By how the book spells the word elsewhere, and failing that by whether both parts are words. */
export function isHyphenated([first, second]: BrokenWord, found: Spellings): boolean {
  if (/\p{N}$/u.test(first) || /^\p{N}/u.test(second)) return true;
  if (found.solid !== found.hyphenated) return found.hyphenated > found.solid;
  if (found.isStem) return false;
  // No typesetter breaks a word after one letter, or where its case changes.
  const changesCase = /^\p{Lu}/u.test(second) ? /\p{Ll}$/u.test(first) : /^\p{Lu}{3,}$/u.test(first);
  if (/^[A-Za-z]$/.test(first) || changesCase) return true;
  return found.hasFirst && found.hasSecond;
}

/** Reads `book`, the joined text of some sheets, only as far as it must. */
export function keepsHyphen(word: BrokenWord, book: readonly string[]): boolean {
  let found = NO_SPELLINGS;
  for (let at = 0; at < book.length && !isSettled(word, found); at++) found = withSpellingsIn(found, word, book[at]!);
  return isHyphenated(word, found);
}

export const settleHyphens = (text: string, book: readonly string[]): string =>
  withHyphens(text, (word) => keepsHyphen(word, book));
