import { median } from '../statistics.ts';

/** A glyph, or a word that is a single letter. */
export interface SpacedLetter {
  text: string;
  /** From the end of the one before it, in ems. */
  gap: number;
  /** The file puts a space before it. */
  followsSpace?: boolean;
}

/** These are in ems. Closer letters are set solid, and those further apart are cells of a table. */
const SOLID = 0.03;
const WIDEST = 0.7;
/** Kerning varies the gaps within a word by less than this, and a space adds more. */
const SPACE = 0.16;

/** Scripts that have capitals are the ones that are spaced out for emphasis. */
const CASED = /^[\p{Lu}\p{Ll}]{1,2}\p{M}*$/u;
const WORD_SHAPED = /^\P{L}*(?:\p{Lu}[\p{Lu}\p{M}]*|\p{Lu}?[\p{Ll}\p{M}]+)(?:[-'’]\p{L}+)*\P{L}*$/u;
const VOWEL = /[aeiouyаеиоуыэюяіαεηιουω]/i;

/** Labels and variables stand in rows too: a b c d. */
function readsAsWord(letters: readonly SpacedLetter[]): boolean {
  const cased = letters.filter(({ text }) => CASED.test(text)).map(({ text }) => text);
  const steps = cased.slice(1).map((text, at) => text.charCodeAt(0) - cased[at]!.charCodeAt(0));
  const spelt = letters.map(({ text }) => text).join('');
  return (
    cased.length >= Math.max(/\p{Ll}/u.test(spelt) ? 4 : 3, letters.length - 2) &&
    steps.filter((step) => step === 0 || step === 1).length <= steps.length / 2 &&
    WORD_SHAPED.test(spelt) &&
    VOWEL.test(spelt.normalize('NFD'))
  );
}

function gapsWithinWords(letters: readonly SpacedLetter[], from: number, to: number): number[] {
  const inner = letters.slice(from + 1, to);
  const usual = median(inner.map(({ gap }) => gap));
  if (usual > WIDEST) return [];
  const spacesCount = 2 * inner.filter(({ followsSpace }) => followsSpace).length < inner.length;
  const words = [[from]];
  for (let at = from + 1; at < to; at++) {
    const { gap, followsSpace } = letters[at]!;
    if (gap > usual + Math.max(SPACE, 0.3 * usual) || (spacesCount && followsSpace)) words.push([at]);
    else words.at(-1)!.push(at);
  }
  // One sure word vouches for the short ones and the numbers that are set like it.
  const isSpacedOut = words.some((word) => readsAsWord(word.map((at) => letters[at]!)));
  return isSpacedOut ? words.flatMap((word) => word.slice(1)) : [];
}

/** Finds words that are s p a c e d out on a line. It gives the letters whose gap is no space between words. */
export function letterSpacedGaps(letters: readonly SpacedLetter[]): number[] {
  const isSolid = (at: number): boolean => at < letters.length && letters[at]!.gap <= SOLID;
  const endsSolidWord = (at: number): boolean => at > 0 && isSolid(at) && /\p{L}/u.test(letters[at - 1]!.text);
  const found: number[] = [];
  for (let from = 0, to = 1; to <= letters.length; to++) {
    if (to < letters.length && !isSolid(to) && letters[to]!.gap < 3 * WIDEST) continue;
    // The last letter of the word before, and the first of the word after, have a gap on one side only.
    const first = endsSolidWord(from) ? from + 1 : from;
    const end = isSolid(to) && /\p{L}/u.test(letters[to]!.text) ? to - 1 : to;
    if (end - first >= 3) for (const at of gapsWithinWords(letters, first, end)) found.push(at);
    from = to;
  }
  return found;
}
