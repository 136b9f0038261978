import { type Size, unionOf } from '../geometry.ts';
import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import type { Word } from '../sheet.ts';
import { median } from '../statistics.ts';
import { letterSpacedGaps } from './letter-spacing.ts';
import { isUnspaced } from './spelling.ts';

/**
 * Words that follow each other closely, on the page and in the file. Its box is turned and mirrored so that the
 * sheet's text runs to the right and its lines follow downwards.
 */
export interface Phrase extends Box {
  words: Word[];
  /** Where each word starts and ends, in pairs. */
  edges: number[];
  /** Its place in the file. */
  index: number;
}

export interface Phrases {
  level: Phrase[];
  /** Lines that run across the others: a stamp in the margin, the label of an axis. */
  crosswise: Word[];
}

/** In line heights. Wider spaces may be gutters. */
const WIDEST_SPACE = 0.6;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

const isRightToLeft = (text: string): boolean => text >= '\u0590' && RIGHT_TO_LEFT.test(text);

export const sharesRow = (a: Box, b: Box): boolean =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.35 * Math.min(heightOf(a), heightOf(b));

export const gapBetween = (a: Box, b: Box): number => Math.max(a.left - b.right, b.left - a.right);

/** The words before `x` and those after it. Null if all lie on one side. */
export function splitAt(phrase: Phrase, x: number): [Phrase, Phrase] | null {
  const { words, edges } = phrase;
  const shift = phrase.left - edges[0]!;
  const count = words.findIndex((_, at) => (edges[2 * at]! + edges[2 * at + 1]!) / 2 + shift > x);
  if (count < 1) return null;
  return [
    { ...phrase, right: edges[2 * count - 1]! + shift, words: words.slice(0, count), edges: edges.slice(0, 2 * count) },
    { ...phrase, left: edges[2 * count]! + shift, words: words.slice(count), edges: edges.slice(2 * count) },
  ];
}

function linesOf(words: readonly Word[]): Word[][] {
  const lines: Word[][] = [];
  let isOpen = false;
  for (const word of words) {
    if (word.text === '') isOpen = false;
    else if (isOpen) lines.at(-1)!.push(word);
    else lines.push([word]);
    isOpen = !word.endsLine;
  }
  return lines;
}

/** The way that the top of the type faces, in quarter turns clockwise. Null where a line is too short to tell. */
function turnsOf(line: readonly Word[], { width, height }: Size): number | null {
  const [first, last] = [line[0]!, line.at(-1)!];
  if (line.length === 1) {
    const isTall = first.rect.h * height > 2 * first.rect.w * width && first.text.length > 2;
    return isTall && isUnspaced(first.text) ? 1 : null;
  }
  const sign = isRightToLeft(first.text) || isRightToLeft(last.text) ? -1 : 1;
  const across = sign * (last.rect.x + last.rect.w / 2 - first.rect.x - first.rect.w / 2) * width;
  const down = sign * (last.rect.y + last.rect.h / 2 - first.rect.y - first.rect.h / 2) * height;
  // Some layers give several words one box.
  const runsBack = sign > 0 && last.rect.x + last.rect.w <= first.rect.x;
  if (Math.abs(down) <= 3 * Math.abs(across)) return runsBack ? 2 : 0;
  // A fraction runs down too, but only for a word or two.
  return Math.abs(down) > 3 * first.rect.w * width ? (down > 0 ? 1 : 3) : null;
}

function boxOf({ rect: { x, y, w, h } }: Word, { width, height }: Size, turns: number, isMirrored: boolean): Box {
  let box = { left: x * width, top: y * height, right: (x + w) * width, bottom: (y + h) * height };
  for (let turn = 0; turn < turns; turn++)
    box = { left: box.top, top: -box.right, right: box.bottom, bottom: -box.left };
  return isMirrored ? { left: -box.right, top: box.top, right: -box.left, bottom: box.bottom } : box;
}

/** Recognition makes a word of each letter in a heading that is spaced out. */
function withLettersJoined(line: Word[], boxFor: (word: Word) => Box): Word[] {
  if (line.length < 3) return line;
  const isLetter = (at: number): boolean => at < line.length && /^.[.,:;]?$/.test(line[at]!.text);
  if (!line.some(({ text }, at) => text.length === 1 && isLetter(at + 1) && isLetter(at + 2))) return line;
  const boxes = line.map(boxFor);
  const em = Math.max(...boxes.filter((_, at) => isLetter(at)).map(heightOf));
  const joins = new Set(
    letterSpacedGaps(
      line.map(({ text }, at) => ({
        text: text.length === 2 && isLetter(at) ? text[0]! : text,
        gap: at > 0 && isLetter(at) && isLetter(at - 1) ? gapBetween(boxes[at - 1]!, boxes[at]!) / em : Infinity,
      })),
    ),
  );
  const words: Word[] = [];
  line.forEach((word, at) => {
    const last = joins.has(at) ? words.pop() : undefined;
    words.push(last ? { ...word, text: last.text + word.text, rect: unionOf([last.rect, word.rect]) } : word);
  });
  return words;
}

/** A scan that is askew has leaning gutters. The left edges of its lines show by how much. */
function standUpright(phrases: Phrase[]): void {
  const long = phrases.filter((phrase) => widthOf(phrase) > 6 * heightOf(phrase));
  const leans: number[] = [];
  for (let at = 6; at < long.length; at += 2) {
    const [upper, lower] = [long[at - 6]!, long[at]!];
    const lean = lower.top > upper.bottom ? (lower.left - upper.left) / (lower.top - upper.top) : 1;
    if (Math.abs(lean) < 0.08) leans.push(lean);
  }
  const lean = leans.length < 5 ? 0 : median(leans);
  if (Math.abs(lean) < 0.001) return;
  for (const phrase of phrases) {
    const [across, down] = [lean * phrase.top, (lean * (phrase.left + phrase.right)) / 2];
    const excess = Math.min(Math.abs(lean) * widthOf(phrase), heightOf(phrase) / 2) / 2;
    phrase.left -= across;
    phrase.right -= across;
    phrase.top += down + excess;
    phrase.bottom += down - excess;
  }
}

export function phrasesOf(words: readonly Word[], sheet: Size): Phrases {
  const lines = linesOf(words);
  const lineTurns = lines.map((line) => turnsOf(line, sheet));
  const letters = [0, 0, 0, 0];
  let [all, rightToLeft] = [0, 0];
  lines.forEach((line, at) => {
    for (const { text } of line) {
      letters[lineTurns[at] ?? 0]! += lineTurns[at] === null && !text.includes(' ') ? 0 : text.length;
      all += text.length;
      if (isRightToLeft(text)) rightToLeft += text.length;
    }
  });
  const most = Math.max(...letters);
  const turns = most > all / 3 ? letters.indexOf(most) : 0;
  const boxFor = (word: Word): Box => boxOf(word, sheet, turns, 2 * rightToLeft > all);

  const phrases: Phrases = { level: [], crosswise: [] };
  lines.forEach((line, at) => {
    if ((lineTurns[at] ?? turns) % 2 !== turns % 2) return line.forEach((word) => phrases.crosswise.push(word));
    const isMixed = rightToLeft > 0 && line.some(({ text }) => isRightToLeft(text));
    let [phrase, last]: [Phrase?, Box?] = [];
    const joined = withLettersJoined(line, boxFor);
    const boxes = joined.map(boxFor);
    // A recognised word's box hugs its letters, so a line's tallest says more of the size of its type.
    const tallest = boxes.reduce((most, box) => Math.max(most, heightOf(box)), 0);
    for (let next = 0; next < joined.length; next++) {
      const word = joined[next]!;
      const box = boxes[next]!;
      const isNear =
        phrase &&
        gapBetween(phrase, box) < WIDEST_SPACE * Math.min(tallest, 1.7 * Math.max(heightOf(last!), heightOf(box)));
      // Words in the other direction run back, and must stay together however wide their spaces are.
      const follows = phrase && (box.right > last!.left ? isNear : isMixed);
      if (phrase && follows && sharesRow(last!, box)) {
        phrase.left = Math.min(phrase.left, box.left);
        phrase.top = Math.min(phrase.top, box.top);
        phrase.right = Math.max(phrase.right, box.right);
        phrase.bottom = Math.max(phrase.bottom, box.bottom);
        phrase.words.push(word);
        phrase.edges.push(box.left, box.right);
      } else {
        const { left, top, right, bottom } = box;
        phrases.level.push(
          (phrase = { left, top, right, bottom, words: [word], edges: [left, right], index: phrases.level.length }),
        );
      }
      last = box;
    }
  });
  standUpright(phrases.level);
  return phrases;
}
