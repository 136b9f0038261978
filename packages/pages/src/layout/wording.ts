import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import { type BodyType, X_HEIGHT } from './body-type.ts';
import { sumOf } from './boxes.ts';
import { type Cluster, clustersOf } from './clusters.ts';
import type { Mark } from './ink-marks.ts';
import { type Row, TALLEST_LETTER } from './row.ts';
import { FORMULA_WEIGHTS, type Shape, shapeOf } from './symbols.ts';

/** What tells a line of words from one of symbols. */
export interface Wording {
  /** How much of it is plain words, from 0 to 1. */
  wordShare: number;
  plainWords: number;
  /** About how many signs, indexes and pairs of brackets it has. */
  symbols: number;
  /** It has a sign such as = or an arrow, or a large operator. */
  hasSign: boolean;
}

/** Three letters or more, and little else. */
function isPlainWord(word: Cluster, shapes: readonly Shape[], em: number): boolean {
  const small = X_HEIGHT * em;
  let [letters, odd] = [0, 0];
  word.marks.forEach((mark, at) => {
    const isOuter = at === 0 || mark.right > word.right - small;
    if (shapes[at] === 'letter') letters += widthOf(mark);
    else if (shapes[at] === 'bracket') odd += (isOuter ? 0.4 : 2) * widthOf(mark);
    else if (shapes[at] !== 'punctuation') odd += 2 * widthOf(mark);
  });
  return letters > 2.1 * small && odd < 0.22 * letters;
}

function shareOf(plain: readonly Box[], words: readonly Box[], em: number): number {
  // Short words are as common in prose as single symbols are in formulas, so they count for less.
  const weight = (word: Box): number => widthOf(word) * (widthOf(word) < 1.1 * em ? 0.6 : 1);
  return Math.min(1, sumOf(plain, widthOf) / sumOf(words, weight));
}

function ofLetters(words: readonly Cluster[], row: Row): Wording {
  const shapes = words.map(({ marks }) => marks.map((mark) => shapeOf(mark, row)));
  const plain = words.filter((word, at) => isPlainWord(word, shapes[at]!, row.em));
  return {
    wordShare: shareOf(plain, words, row.em),
    plainWords: plain.length,
    symbols: sumOf(shapes, (own) => sumOf(own, (shape) => FORMULA_WEIGHTS[shape])),
    hasSign: shapes.some((own) => own.includes('sign') || own.includes('large')),
  };
}

/** Square characters have many strokes, and letters that join make wide marks. A formula's symbols have neither. */
function ofOtherWriting(marks: readonly Mark[], { em }: Row, type: BodyType): Wording {
  const runs = clustersOf(marks, (type.writing === 'square' ? 0.45 : 0.25) * em);
  const strokes = (run: Cluster): number => sumOf(run.marks, (mark) => (mark.end - mark.first) / 3) / widthOf(run);
  const isWord = (run: Cluster): boolean =>
    type.writing === 'square'
      ? widthOf(run) > 1.6 * em && heightOf(run) > 0.72 * em && heightOf(run) < 1.2 * em && strokes(run) > 1.5
      : run.marks.some(
          (mark) => widthOf(mark) > 0.75 * em && heightOf(mark) > 0.3 * em && heightOf(mark) < TALLEST_LETTER * em,
        );
  const plain = runs.filter(isWord);
  const plainWords = type.writing === 'square' ? Math.floor(sumOf(plain, widthOf) / (2 * em)) : plain.length;
  const wordShare = shareOf(plain, runs, em);
  return { wordShare, plainWords, symbols: runs.length - plain.length, hasSign: wordShare < 0.4 && runs.length > 3 };
}

export const wordingOf = (words: readonly Cluster[], row: Row, type: BodyType): Wording =>
  type.writing === 'letters'
    ? ofLetters(words, row)
    : ofOtherWriting(
        words.flatMap(({ marks }) => marks),
        row,
        type,
      );
