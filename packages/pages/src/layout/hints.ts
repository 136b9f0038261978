import type { Size } from '../geometry.ts';
import type { Box } from '../print/blobs.ts';
import type { Word } from '../sheet.ts';
import { holdsCentre } from './boxes.ts';

/** A word of the text layer, in fractions of the page that was drawn. */
export type Hint = Pick<Word, 'text' | 'rect' | 'isFixedPitch'>;

export const boxOfHint = ({ rect: { x, y, w, h } }: Hint, { width, height }: Size): Box => ({
  left: x * width,
  top: y * height,
  right: (x + w) * width,
  bottom: (y + h) * height,
});

/** Whether the word at a box starts with a lower-case letter. */
export const lowerCaseTest =
  (hints: readonly Hint[], size: Size) =>
  (box: Box): boolean =>
    hints.some((hint) => holdsCentre(boxOfHint(hint, size), box) && /^\p{Ll}/u.test(hint.text));

const spellingOf = (text: string): string => text.toLowerCase().replace(/^\P{L}+|\P{L}+$/gu, '');

/**
 * Whether the word at a box keeps the hyphen that ends its line. A broken word goes on in the case that it began in,
 * has no other hyphen, and is not spelled with one elsewhere on the page. A dash, which small type makes look alike, stays.
 */
export function hyphenKeeper(hints: readonly Hint[], size: Size): (box: Box) => boolean {
  const spelled = new Set(hints.flatMap(({ text }) => (text.includes('-') ? [spellingOf(text)] : [])));
  const kept = hints.filter(({ text }, at) => {
    if (!/.[-‐]$/u.test(text)) return /.[–—]$/u.test(text);
    const next = hints[at + 1]?.text ?? '';
    const changesCase = /\p{Ll}.$/u.test(text)
      ? /^[\p{Lu}\d]/u.test(next)
      : /[\p{Lu}\d]{2}.$/u.test(text) && /^[\p{Ll}\d]/u.test(next);
    const isCompound = /\p{L}-\p{L}{1,3}-$/u.test(text) || /^\p{L}{1,3}-\p{L}/u.test(next);
    return changesCase || isCompound || spelled.has(spellingOf(text + next));
  });
  return (box) => kept.some((word) => holdsCentre(boxOfHint(word, size), box));
}
