import type { Word } from '../sheet.ts';
import { isBroken } from './join.ts';
import { UNSPACED } from './spelling.ts';

/** A selection, and so a note or a scrap, runs over at most this many pages. */
export const MAX_SELECTED_PAGES = 12;

/** A dash between words, or one character of a script that has no spaces. */
const PARTS = new RegExp(`(—+|―|(?<=\\p{L})(?:–|---?)(?=\\p{L})|[${UNSPACED}]\\p{M}*)`, 'u');
const RIGHT_TO_LEFT = /[\u0590-\u08FF]/;

/** Roughly, in ems. A word's box says nothing of where its letters lie. */
function widthOf(text: string): number {
  let width = 0;
  for (const letter of text) {
    if (/[fijlrtI.,:;'’!() ]/.test(letter)) width += 0.3;
    else width += /[—―\u2E80-\uFFEF]/.test(letter) ? 1 : /[mw\p{Lu}]/u.test(letter) ? 0.72 : 0.5;
  }
  return width;
}

function partsOf(word: Word, aspect: number): Word[] {
  const texts = word.text.split(PARTS).filter(Boolean);
  if (texts.length < 2) return [word];
  const { x, y, w, h } = word.rect;
  const total = widthOf(word.text);
  let passed = 0;
  return texts.map((text, at) => {
    const share = widthOf(text) / total;
    const from = RIGHT_TO_LEFT.test(word.text) ? 1 - passed - share : passed;
    passed += share;
    return {
      text,
      rect: h > w * aspect ? { x, y: y + h * from, w, h: h * share } : { x: x + w * from, y, w: w * share, h },
      endsLine: word.endsLine && at === texts.length - 1,
      ...((at === 0 ? word.isTight : !/\s/.test(texts[at - 1]!.slice(-1) + text[0]!)) ? { isTight: true } : {}),
    };
  });
}

/** Parts words at their dashes, so that a finger can take either. `aspect` is the sheet's width over its height. */
export const holdableWords = (words: readonly Word[], aspect: number): Word[] =>
  words.flatMap((word) => partsOf(word, aspect));

/** The first and last parts of the word that `index` is a part of: a line end may have broken it. */
export function wholeWordAt(words: readonly Word[], index: number): [first: number, last: number] {
  let [first, last] = [index, index];
  while (isBroken(words, first - 1)) first--;
  while (isBroken(words, last)) last++;
  return [first, last];
}
