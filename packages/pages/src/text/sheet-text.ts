import { clamp, type Size } from '../geometry.ts';
import type { Word } from '../sheet.ts';
import { joinWords } from './join.ts';
import { type Legibility, legibilityOf } from './legibility.ts';
import { readWords } from './reading.ts';

/** All that search needs of a sheet. */
export interface SheetText {
  text: string;
  legibility: Legibility;
  /** In pairs: an offset in the text, and how far across the sheet the print from there on lies, in hundredths. */
  anchors: number[];
}

export const NO_TEXT: SheetText = { text: '', legibility: 'empty', anchors: [] };

/** A spread is cut between these, so outside them only the side matters. */
const CUTS = { from: 35, to: 65 };
/** Words that lie further apart than this share of the sheet may be on different halves. */
const WIDE_GAP = 0.02;

function anchorsOf(words: readonly Word[], starts: readonly number[]): number[] {
  const anchors: number[] = [];
  let first = 0;
  words.forEach(({ rect, endsLine }, at) => {
    const next = words[at + 1]?.rect;
    if (next && !endsLine && Math.max(next.x - rect.x - rect.w, rect.x - next.x - next.w) < WIDE_GAP) return;
    const x = clamp(Math.round(50 * (words[first]!.rect.x + rect.x + rect.w)), CUTS.from, CUTS.to);
    if (x !== anchors.at(-1)) anchors.push(starts[first]!, x);
    first = at + 1;
  });
  return anchors;
}

/** From a sheet's words as `readWords` gives them. */
export function sheetTextOfRead(words: readonly Word[]): SheetText {
  const { text, starts } = joinWords(words);
  return { text, legibility: legibilityOf(text), anchors: anchorsOf(words, starts) };
}

/** From a sheet's words, or whole phrases, in the file's order. */
export const sheetTextOf = (stored: readonly Word[], sheet: Size): SheetText =>
  sheetTextOfRead(readWords(stored, sheet));
