import { type Rect, unionOf } from '../geometry.ts';
import type { Word } from '../sheet.ts';
import { joinWords } from '../text/join.ts';

/** "3", "3.12", "3-12" or "A.4". */
export const NUMBER = String.raw`(?:\p{Lu}\.?)?\d{1,3}(?:(?:\.\d{1,3}){1,3}|[-–]\d{1,3}(?![.\d]\d))?`;
/** A word, an abbreviation or a section sign. Only a spelt word needs a space after it: "UTF8" is no label. */
export const NAME = String.raw`§§?|[\p{L}\p{M}\u00AD]+(?:\.|(?= )|(?<=\p{Lo}))`;

/** Something in running text that may refer to another place in the book. */
export interface Mention {
  form: 'round' | 'square' | 'named';
  /** The word before a number that has no brackets, as printed. */
  name: string;
  number: string;
  /** The "b" of "27.b" or the "iv" of "1.9(iv)". */
  part: string;
  rect: Rect;
  /** The text on either side. */
  before: string;
  after: string;
}

const CONTEXT = 80;
const PART = String.raw`(?<part>\.?(?<joined>[ivx]{1,4}|\p{Ll})(?![\p{L}\d])| ?\(?(?<closed>[ivx]{1,4}|\p{Ll})\))`;
const ROUND = new RegExp(String.raw`(?<![\p{L}\p{N})\]'′])\((?<number>${NUMBER}[a-z'′*]?)\)`, 'gu');
const SQUARE = /(?<![\p{L}\p{N}])\[(?<list>[^[\]]{1,60})\]/gu;
const AFTER_SYMBOL = /[∈⊂⊆=×→∪∩+\\] ?$/;
const CITED = /(?<=^|[,;] ?|\d ?[-–] ?)(?:\d{1,3}(?![.\d])|\p{Lu}[\p{L}+]{1,7}\d{0,4}[a-z]?(?=$|[,;]))/gu;
const ENDING = String.raw`(?<number>${NUMBER}|[IVX]{1,5}(?!\p{L}))(?![\d%]|[.,]\d)${PART}?`;
const NAMED = new RegExp(
  String.raw`(?<![\p{L}\p{M}\u00AD])(?<name>${NAME})(?: (?:№|č\.|[Nn][or]\.))? ?${ENDING}`,
  'gu',
);
/** The rest of "Sections 3.2, 3.3 and 4.1". */
const LISTED = new RegExp(String.raw`(?<link>, |,? \p{Ll}{1,3} |,? & | ?[-–—] ?)${ENDING}`, 'uy');

export const plainNumber = (number: string): string => number.replace('–', '-').replace('′', "'");
export const depthOf = (number: string): number => number.split(/[.-]/).length;

export function mentionsIn(words: readonly Word[]): Mention[] {
  const { text, starts, ends } = joinWords(words);
  const mentions: Mention[] = [];

  /** A label that is broken over two lines is tapped on the second, where its number is. */
  function rectOf(from: number, to: number): Rect {
    let rects: Rect[] = [];
    for (let i = firstEndingAfter(ends, from); starts[i]! < to; i++) {
      const [{ rect, endsLine }, start, end] = [words[i]!, starts[i]!, ends[i]!];
      const share = (at: number): number => Math.min(1, Math.max(0, (at - start) / Math.max(1, end - start)));
      rects.push({ ...rect, x: rect.x + share(from) * rect.w, w: (share(to) - share(from)) * rect.w });
      if (endsLine && end < to) rects = [];
    }
    return unionOf(rects);
  }

  function add(form: Mention['form'], from: number, end: number, groups: Record<string, string | undefined>): void {
    const { name = '', number = '', part = '', joined, closed } = groups;
    // A "b)" at the start of the next line is an item of a list.
    const hasPart = !(part.startsWith(' ') && words[firstEndingAfter(ends, end - part.length - 1)]!.endsLine);
    const to = hasPart ? end : end - part.length;
    mentions.push({
      form,
      name: name.replaceAll('\u00AD', ''),
      number: form === 'round' ? plainNumber(number).replace('-', '.') : plainNumber(number),
      part: (hasPart && (joined ?? closed)) || '',
      rect: rectOf(from, to),
      before: text.slice(Math.max(0, from - CONTEXT), from),
      after: text.slice(to, to + CONTEXT),
    });
  }

  for (const { 0: all, index, groups } of text.matchAll(ROUND)) add('round', index, index + all.length, groups!);
  for (const { 0: all, index, groups } of text.matchAll(SQUARE)) {
    const keys = [...groups!['list']!.matchAll(CITED)];
    // An interval or a bracket, such as [0, 1], [a, 2] or [5, A].
    const isOperand =
      /[,;] ?\p{L}(?![\p{L}.])/u.test(groups!['list']!) || AFTER_SYMBOL.test(text.slice(Math.max(0, index - 2), index));
    if (isOperand || keys[0]?.index !== 0 || keys.some(([key]) => key === '0')) continue;
    for (const { 0: number, index: at } of keys) {
      const [from, to] = keys.length === 1 ? [0, all.length] : [1 + at, 1 + at + number.length];
      add('square', index + from, index + to, { number });
    }
  }
  let end = 0;
  for (const { 0: all, index, groups } of text.matchAll(NAMED)) {
    // The last word of a line, and then a heading or an entry of the contents.
    const [named, after] = [firstEndingAfter(ends, index + groups!['name']!.length - 1), index + all.length];
    const isHeading = words[named]!.endsLine && ends[named]! < after && /^ \p{Lu}/u.test(text.slice(after, after + 2));
    if (index < end || isHeading) continue;
    add('named', index, (end = after), groups!);
    for (LISTED.lastIndex = end; ; end = LISTED.lastIndex) {
      const next = LISTED.exec(text)?.groups;
      if (!next || depthOf(plainNumber(next['number']!)) !== depthOf(plainNumber(groups!['number']!))) break;
      // "Theorem 2 to 3 cases" is no list, and "Theorems 2 and 3" can't be told from it without a dot or a stop.
      if (!/[.-]/.test(next['number']!) && !/^[,.;)]/.test(text.slice(LISTED.lastIndex))) break;
      add('named', end + next['link']!.length, LISTED.lastIndex, { ...next, name: groups!['name'] });
    }
  }
  return mentions;
}

function firstEndingAfter(ends: readonly number[], at: number): number {
  let [low, high] = [0, ends.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (ends[middle]! > at) high = middle;
    else low = middle + 1;
  }
  return low;
}
