import {
  centreOf,
  settleHyphens,
  type Size,
  typedText,
  copyText,
  type Cut,
  isUsableText,
  type Rect,
  type Side,
  unionOf,
  type Word,
} from '@reader/pages';
import type { Link, PageText } from './open-book.ts';
import { wordsOfPage } from './running-text.ts';

const MAX_PASSAGE_WORDS = 120;
const ENDS_SENTENCE = /[.!?:。؟]["'”’)]?$/;

/** Runs of whole lines, ended where a sentence ends with its line: the steps in which a screen reader moves. */
function passagesOf(words: readonly Word[]): Word[][] {
  const passages: Word[][] = [[]];
  for (const word of words) {
    const passage = passages.at(-1)!;
    passage.push(word);
    const isLong = passage.length >= MAX_PASSAGE_WORDS && /\p{L}$|[,;]$/u.test(word.text);
    if (word.endsLine && (ENDS_SENTENCE.test(word.text) || isLong)) passages.push([]);
  }
  return passages.filter((passage) => passage.length > 0);
}

function holdsCentre(outer: Rect, inner: Rect): boolean {
  const { x, y } = centreOf(inner);
  return x >= outer.x && x <= outer.x + outer.w && y >= outer.y && y <= outer.y + outer.h;
}

function nameOf({ rect, target }: Link, words: readonly Word[]): string {
  if ('comments' in target) return target.comments[0]?.text ?? '';
  const under = words.filter((word) => holdsCentre(word.rect, rect) || holdsCentre(rect, word.rect));
  return copyText(under) || ('url' in target ? target.url : String(target.place.sheet + 1));
}

/** One side of a sheet, ready to be laid over its picture. */
export function pageTextOf(all: readonly Word[], links: readonly Link[], side: Side, cut: Cut, size: Size): PageText {
  const words = wordsOfPage(all, { side, cut }, size);
  const text = typedText(words);
  const passages = isUsableText(text) ? passagesOf(words) : [];
  return {
    words,
    passages: passages.map((passage) => ({
      text: settleHyphens(typedText(passage), [text]),
      rect: unionOf(passage.map(({ rect }) => rect)),
    })),
    links: links.map((link) => ({ ...link, name: nameOf(link, words) })),
  };
}
