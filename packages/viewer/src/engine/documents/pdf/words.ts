import { boundsOf, chain, clamp, cornersOf, type Matrix, transform, unionOf, type Word } from '@reader/pages';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem, TextStyle } from 'pdfjs-dist/types/src/display/api.js';
import { toFractions } from './geometry.ts';

/** `wordEdges` comes from our patch to pdf.js: the start and end of each word along the run, as drawn. */
type Run = TextItem & { wordEdges?: number[] };

/** In ems. Runs closer than this are one word: pdf.js ends a run at every change of font or baseline. */
const TOUCHING = 0.2;
/** An accent is drawn over the letter before or after it, so the pen steps back by about one letter. */
const OVERLAPPING = 1;
/** In ems. A smaller step off the line is a subscript or a superscript. */
const NEW_LINE = 0.7;
/** In ems. Where pieces have been reordered, only a gap tells one word from the next. */
const NARROWEST_SPACE = 0.12;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

interface Piece {
  text: string;
  /** From the run's own space, in which x runs along the line, to the page's. */
  toPage: Matrix;
  from: number;
  to: number;
  em: number;
  style: TextStyle | undefined;
  /** The file puts a space before it. */
  spaced: boolean;
}

function piecesOf(run: Run, style: TextStyle | undefined, followsSpace: boolean): Piece[] {
  const [a, b, c, d, e, f] = run.transform as unknown as Matrix;
  const [across, up] = [Math.hypot(a, b) || 1, Math.hypot(c, d) || 1];
  const toPage: Matrix = style?.vertical
    ? [-c / up, -d / up, a / across, b / across, e, f]
    : [a / across, b / across, c / up, d / up, e, f];
  const length = style?.vertical ? run.height : run.width;
  const texts = [...run.str.matchAll(/[^ ]+/g)];
  const backwards = run.dir === 'rtl';
  // A glyph can stand for a phrase with spaces of its own. The run's width is then shared out by letters.
  const edges = run.wordEdges?.length === 2 * texts.length ? run.wordEdges : null;
  return texts.map(({ 0: text, index }, i) => {
    const drawn = backwards ? texts.length - 1 - i : i;
    const letters = backwards ? run.str.length - index - text.length : index;
    const from = edges?.[2 * drawn] ?? (length * letters) / run.str.length;
    const to = edges?.[2 * drawn + 1] ?? (length * (letters + text.length)) / run.str.length;
    return { text, toPage, from, to, em: style?.vertical ? across : up, style, spaced: followsSpace || index > 0 };
  });
}

/** Fonts state wild ascents and descents, maths fonts above all. */
function boxOf({ toPage, from, to, em, style }: Piece, toSheet: Matrix): Word['rect'] {
  const above = style?.vertical ? 0.5 : clamp(style?.ascent || 0, 0.78, 0.95);
  const below = style?.vertical ? 0.5 : clamp(Math.abs(style?.descent || 0), 0.22, 0.3);
  const matrix = chain(toPage, toSheet);
  const corners = cornersOf({ x: from, y: -below * em, w: to - from, h: (above + below) * em });
  return boundsOf(corners.map((corner) => transform(matrix, corner)));
}

/** Where `next` starts, in ems from the end of `last`: along its line, and off it. */
function stepBetween(last: Piece, next: Piece, backwards: boolean): { along: number; off: number } {
  const end = transform(last.toPage, { x: backwards ? last.from : last.to, y: 0 });
  const start = transform(next.toPage, { x: backwards ? next.to : next.from, y: 0 });
  const [x, y] = [start.x - end.x, start.y - end.y];
  const [a, b] = last.toPage;
  const em = Math.max(last.em, next.em);
  return { along: ((backwards ? -1 : 1) * (x * a + y * b)) / em, off: Math.abs(y * a - x * b) / em };
}

function linesOf(runs: Run[], styles: Record<string, TextStyle>): Piece[][] {
  const lines: Piece[][] = [];
  let followsSpace = false;
  for (const run of runs) {
    for (const piece of piecesOf(run, styles[run.fontName], followsSpace)) {
      const line = lines.at(-1);
      if (line && stepBetween(line.at(-1)!, piece, false).off < NEW_LINE) line.push(piece);
      else lines.push([piece]);
    }
    if (run.str) followsSpace = run.str.endsWith(' ');
  }
  return lines;
}

const isRightToLeft = ({ text }: Piece): boolean => RIGHT_TO_LEFT.test(text);
const isLatin = (piece: Piece): boolean => !isRightToLeft(piece) && /[\p{L}\p{N}]/u.test(piece.text);
const gapBetween = (last: Piece, next: Piece, backwards: boolean): number =>
  stepBetween(last, next, backwards && !(isLatin(last) && isLatin(next))).along;
const lettersIn = (pieces: Piece[]): number => pieces.reduce((sum, { text }) => sum + text.length, 0);

/** Files draw a Hebrew or Arabic line in any order. It reads from the right, but for the Latin phrases within it. */
function fromTheRight(line: Piece[]): Piece[] {
  const [a, b] = line[0]!.toPage;
  function position({ toPage, from, to }: Piece): number {
    const { x, y } = transform(toPage, { x: (from + to) / 2, y: 0 });
    return x * a + y * b;
  }
  const ordered: Piece[] = [];
  let phraseStart = 0;
  for (const piece of line.toSorted((one, other) => position(other) - position(one))) {
    if (isLatin(piece)) ordered.splice(phraseStart, 0, piece);
    else phraseStart = ordered.push(piece);
  }
  return ordered.map((piece, at) => ({
    ...piece,
    spaced: at > 0 && gapBetween(ordered[at - 1]!, piece, true) > NARROWEST_SPACE,
  }));
}

function wordsIn(drawn: Piece[], toSheet: Matrix): Word[] {
  const backwards = 2 * lettersIn(drawn.filter(isRightToLeft)) > lettersIn(drawn);
  const line = backwards ? fromTheRight(drawn) : drawn;
  const words: Word[] = [];
  line.forEach((piece, at) => {
    const [word, rect] = [words.at(-1), boxOf(piece, toSheet)];
    const gap = word && !piece.spaced ? gapBetween(line[at - 1]!, piece, backwards) : Infinity;
    if (word && gap < TOUCHING && gap > -OVERLAPPING) {
      word.text += piece.text;
      word.rect = unionOf([word.rect, rect]);
    } else {
      words.push({ text: piece.text, rect, endsLine: false });
    }
  });
  words.at(-1)!.endsLine = true;
  return words;
}

/** Line by line in the file's order, each word in a box as wide as its own glyphs. */
export async function wordsOf(page: PDFPageProxy): Promise<Word[]> {
  const { items, styles } = await page.getTextContent();
  const toSheet = toFractions(page);
  return linesOf(items as Run[], styles).flatMap((line) => wordsIn(line, toSheet));
}
