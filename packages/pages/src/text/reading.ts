import type { Size } from '../geometry.ts';
import { readingOrder } from '../layout/reading-order.ts';
import { usualHeight } from '../layout/runs.ts';
import { heightOf, widthOf } from '../print/blobs.ts';
import type { Word } from '../sheet.ts';
import { orderInBlock } from './block-order.ts';
import { gapBetween, type Phrase, phrasesOf, sharesRow } from './phrases.ts';

/** In line heights. Parts that the file stores apart are one word if they lie closer than this. */
const TOUCHING = 0.1;
const COMMENT = /^(?:\/[/*]|#|;|%|--|\(\*)/;

const textOf = ({ words }: Phrase): string => words.map(({ text }) => text).join(' ');

const mayRunOn = (line: Phrase): boolean =>
  /[\p{L},-]$/u.test(line.words.at(-1)!.text.slice(-2)) && /\S \S+ \S/.test(textOf(line));

/** The share of lines that are several words long and go on in the next, as a table's cells don't. */
function shareRunningOn(phrases: readonly Phrase[]): number {
  const lines = [...phrases].sort((a, b) => a.top - b.top);
  const runsOn = (line: Phrase, at: number): boolean =>
    at + 1 < lines.length && mayRunOn(line) && /^\p{Ll}/u.test(lines[at + 1]!.words[0]!.text);
  return lines.filter(runsOn).length / Math.max(2, lines.length - 1);
}

function isSentences(side: readonly Phrase[]): boolean {
  const least = 0.6;
  // This bound needs no sorting, and it rules out the sides of a formula.
  if (side.filter(mayRunOn).length / Math.max(2, side.length - 1) < least) return false;
  return shareRunningOn(side) >= least && side.some((phrase) => /\p{L}[.?!]( |$)|\p{L}-$/u.test(textOf(phrase)));
}

/** Where shapes leave it open, the file's order and the words themselves decide. */
function areColumns(first: Phrase[], second: Phrase[], guess: boolean): boolean {
  const comments = second.filter(({ words }) => COMMENT.test(words[0]!.text));
  if (comments.length >= Math.max(2, second.length / 3)) return false;
  if (guess) return true;
  const isStoredInTurn = first.at(-1)!.index < second[0]!.index;
  if (!isStoredInTurn) return isSentences(first) && isSentences(second);
  const lineCount = (side: Phrase[]): number => side.filter(({ words }) => words.at(-1)!.endsLine).length;
  if (!first.at(-1)!.words.at(-1)!.endsLine || Math.min(lineCount(first), lineCount(second)) < 2) return false;
  // Recognition programs store a table by columns. Its rows give it away: each cell has one level with it.
  const paired = second.filter((cell) =>
    first.some((other) => Math.abs(other.bottom - cell.bottom) < 0.4 * heightOf(cell)),
  );
  const isTable = paired.length > 0.9 * Math.max(second.length, first.length / 2) && paired.length > 1;
  return !isTable || Math.min(shareRunningOn(first), shareRunningOn(second)) >= 0.4;
}

/** A line that sticks out into a gutter cuts its columns in two. The file then shows a paragraph that goes on. */
function cutsParagraph(blocks: readonly Phrase[][], phrases: readonly Phrase[], line: number): boolean {
  return blocks.some((block, at) => {
    const last = block.at(-1)!;
    const next = phrases[last.index + 1];
    if (!next || at + 1 === blocks.length || blocks[at + 1]!.includes(next) || sharesRow(last, next)) return false;
    const isBelow = next.top > last.top && next.top - last.bottom < 0.6 * line;
    return isBelow && gapBetween(last, next) < -0.7 * widthOf(last) && widthOf(last) > 8 * line;
  });
}

/** Each line lies under the last, and no two in a row have a gap that could be a gutter. Most pages are so. */
function isOneColumnInOrder(phrases: readonly Phrase[], line: number): boolean {
  let [row, lastWithGap] = [0, -2];
  for (let at = 1; at < phrases.length; at++) {
    const [last, phrase] = [phrases[at - 1]!, phrases[at]!];
    if (phrase.top > last.bottom - 0.3 * line) row++;
    else if (phrase.left < last.right || !sharesRow(last, phrase)) return false;
    else if (phrase.left - last.right > 0.7 * line) {
      if (lastWithGap === row - 1) return false;
      lastWithGap = row;
    }
  }
  return true;
}

function blocksOf(phrases: Phrase[], line: number): Phrase[][] {
  if (isOneColumnInOrder(phrases, line)) return [phrases];
  const columns = readingOrder(phrases, { lineHeight: line, areColumns }).map(({ items }) => items);
  const blocks = columns.length > 1 && cutsParagraph(columns, phrases, line) ? [phrases] : columns;
  return blocks.map((block) => orderInBlock(block, line));
}

/**
 * The one step from a sheet's stored words to those that a person reads, in the order of the layout. `sheet` gives
 * only the proportions. A word here may be a whole phrase, which is quicker where only the text is wanted.
 */
export function readWords(stored: readonly Word[], sheet: Size): Word[] {
  const { level: phrases, crosswise } = phrasesOf(stored, sheet);
  if (phrases.length === 0) return crosswise;
  const line = usualHeight(phrases);
  const words: Word[] = [];
  for (const block of blocksOf(phrases, line)) {
    let isTight = false;
    block.forEach((phrase, at, ordered) => {
      const next = ordered[at + 1];
      const [start, last] = [words.length, phrase.words.at(-1)!];
      const isAsStored = next?.index === phrase.index + 1 && last === phrases[phrase.index]!.words.at(-1);
      const runsOn = next && sharesRow(phrase, next) && next.right > phrase.left;
      // Some layers start a line at every change of font.
      const endsLine = isAsStored ? last.endsLine && !(runsOn && gapBetween(phrase, next) < line) : !runsOn;
      for (const word of phrase.words) words.push(word);
      if (endsLine !== last.endsLine) words[words.length - 1] = { ...last, endsLine };
      if (isTight) words[start] = { ...words[start]!, isTight };
      isTight = !endsLine && !isAsStored && Math.abs(next!.left - phrase.right) < TOUCHING * line;
    });
  }
  return words.concat(crosswise);
}
