import { type MarginNumber, marginNumbersOf } from '../numbering/margin-numbers.ts';
import type { Word } from '../sheet.ts';
import { type Definition, definitionsIn } from './definitions.ts';
import { textLinesOf } from './lines.ts';
import { mentionsIn } from './mentions.ts';

/** All that references and page numbers need of one sheet. It is small, and survives JSON. */
export interface SheetLabels {
  definitions: Definition[];
  /** Numbers and the words before them, from which a book's word for "section" is learnt. */
  uses: [name: string, number: string][];
  squareCitations: number;
  margins: MarginNumber[];
}

const rounded = (fraction: number): number => Math.round(fraction * 1e4) / 1e4;

/** Null for a sheet without text. */
export function sheetLabelsOf(words: readonly Word[]): SheetLabels | null {
  const text = textLinesOf(words);
  if (text.lines.length === 0) return null;
  const mentions = mentionsIn(words);
  const definitions = definitionsIn(text).map(({ rect: { x, y, w, h }, top, ...rest }) => ({
    ...rest,
    top: rounded(top),
    rect: { x: rounded(x), y: rounded(y), w: rounded(w), h: rounded(h) },
  }));
  const entries = definitions.filter(({ form }) => form === 'entry').length;
  return {
    definitions,
    uses: mentions
      .filter(({ name, number }) => name.length > 2 && !/^[IVX]/.test(number))
      .map(({ name, number }) => [name, number]),
    squareCitations: Math.max(0, mentions.filter(({ form }) => form === 'square').length - entries),
    margins: marginNumbersOf(words),
  };
}
