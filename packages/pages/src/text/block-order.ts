// Within a column, the file's order is kept as long as it reads on: it knows best how a formula or a table goes.
import { type Box, clearanceIn, heightOf, widthOf } from '../print/blobs.ts';
import { gapBetween, type Phrase, sharesRow, splitAt } from './phrases.ts';

/** Phrases that follow each other in the file and on the page: a paragraph, a formula, a cell. */
interface Passage extends Box {
  phrases: Phrase[];
}

/** These are in line heights. */
const WIDEST_LEADING = 2;
const WORD_SPACE = 1.2;
const NARROWEST_PROSE = 15;
const WIDEST_SYMBOLS = 9;
const FORMULA_HEIGHT = 4;
const PHRASES_LOOKED_BACK = 30;
/** A map has thousands of labels, and no order worth the time. */
const MOST_PHRASES_PLACED = 1500;

/** In a space between its words, and not over or under them as a limit is. */
function liesWithin(inner: Phrase, outer: Phrase): boolean {
  if (inner.left <= outer.left || inner.right >= outer.right || !sharesRow(inner, outer)) return false;
  const parts = splitAt(outer, (inner.left + inner.right) / 2);
  return parts !== null && parts.every((part) => gapBetween(part, inner) > -0.2 * heightOf(outer));
}

function readsOn(passage: Passage, next: Phrase, line: number): boolean {
  const last = passage.phrases.at(-1)!;
  // The lines of a photographed page bend, so the file knows best where they go.
  const isSameLine = next.index === last.index + 1 && !last.words.at(-1)!.endsLine && next.left > last.right;
  if (isSameLine) return true;
  if (sharesRow(last, next) && next.right > last.left) return !liesWithin(next, last);
  if (next.top > last.top && !sharesRow(last, next) && next.top - last.bottom < WIDEST_LEADING * line) {
    if (gapBetween(passage, next) < WORD_SPACE * line) return true;
  }
  // A formula goes up and down among its brackets, limits and fractions, but never back over a line of prose.
  const isProse = (phrase: Phrase): boolean => widthOf(phrase) > WIDEST_SYMBOLS * line;
  const goesBackOver = (phrase: Phrase): boolean =>
    isProse(phrase) && phrase.bottom > next.top + 0.5 * line && phrase.right > next.left + 0.5 * line;
  return (
    Math.max(next.top - last.bottom, last.top - next.bottom) < FORMULA_HEIGHT * line &&
    next.left > Math.max(passage.left + line, last.left - WIDEST_SYMBOLS * line) &&
    ((next.top < last.top && last.top - next.bottom < WIDEST_LEADING * line) ||
      gapBetween(last, next) < FORMULA_HEIGHT * line) &&
    !passage.phrases.slice(-PHRASES_LOOKED_BACK).some(goesBackOver)
  );
}

function passagesOf(phrases: readonly Phrase[], line: number): Passage[] {
  const passages: Passage[] = [];
  for (const phrase of phrases) {
    const { left, top, right, bottom } = phrase;
    const passage = passages.at(-1);
    if (passage && readsOn(passage, phrase, line)) {
      passage.left = Math.min(passage.left, left);
      passage.top = Math.min(passage.top, top);
      passage.right = Math.max(passage.right, right);
      passage.bottom = Math.max(passage.bottom, bottom);
      passage.phrases.push(phrase);
    } else passages.push({ left, top, right, bottom, phrases: [phrase] });
  }
  return passages;
}

/** From the top, the groups of passages that lie level with each other, each in the file's order. */
function bandsOf(passages: Passage[], line: number): Passage[][] {
  const bands: Passage[][] = [];
  let reach = -Infinity;
  for (const passage of passages.sort((a, b) => a.top - b.top)) {
    if (passage.top > reach - 0.35 * Math.min(line, heightOf(passage))) bands.push([]);
    bands.at(-1)!.push(passage);
    reach = Math.max(reach, passage.bottom);
  }
  return bands.map((band) => band.sort((a, b) => a.phrases[0]!.index - b.phrases[0]!.index));
}

const isAbove = (upper: Box, lower: Box): boolean =>
  upper.top < lower.top && !sharesRow(upper, lower) && gapBetween(upper, lower) < 0;

/** A paragraph is never shuffled into the lines beside it, however close they are. */
type Kind = 'cells' | 'paragraph' | 'pieces';

function kindOf(passage: Passage, line: number): Kind {
  if (heightOf(passage) < 2 * line) return 'cells';
  // The lines within one cell run on in lower case, and a table's column is more than a few.
  const runOn = passage.phrases.filter(({ words }) => /^\p{Ll}/u.test(words[0]!.text) && words.length > 1);
  const isColumn = passage.phrases.every((phrase, at, all) => at === 0 || isAbove(all[at - 1]!, phrase));
  if (isColumn && passage.phrases.length >= 4 && runOn.length === 0 && widthOf(passage) < NARROWEST_PROSE * line)
    return 'cells';
  return passage.phrases.filter((phrase) => widthOf(phrase) > WIDEST_SYMBOLS * line).length >= 3
    ? 'paragraph'
    : 'pieces';
}

/** Where in `placed` a phrase goes that the file draws later, as a browser does inline formulas. */
function placeFor(phrase: Phrase, placed: readonly Phrase[], next: number, kind: Kind, line: number): number {
  let [before, after, lastAbove, firstBelow] = [-1, -1, -1, placed.length];
  placed.forEach((other, at) => {
    if (isAbove(other, phrase)) lastAbove = at;
    else if (isAbove(phrase, other)) firstBelow = Math.min(firstBelow, at);
    else if (!sharesRow(other, phrase)) return;
    else if (other.left <= phrase.left)
      before = before < 0 || other.right >= placed[before]!.right - 0.1 * line ? at : before;
    else if (after < 0 || other.left < placed[after]!.left) after = at;
  });
  const isClose = (at: number): boolean =>
    kind !== 'paragraph' && at >= 0 && gapBetween(placed[at]!, phrase) < WORD_SPACE * line;
  // A cell or an equation's number joins its row, but a label does not break into the prose beside it.
  const joinsRow = (at: number): boolean =>
    kind === 'cells' && at >= 0 && widthOf(placed[at]!) < NARROWEST_PROSE * line;
  if (isClose(before) || joinsRow(before))
    return next > before && (after < 0 || next <= after) && isClose(next - 1) ? next : before + 1;
  if (isClose(after) || joinsRow(after)) return after;
  return Math.max(Math.min(next, firstBelow), Math.min(lastAbove + 1, firstBelow));
}

function merged(band: Passage[], line: number): Phrase[] {
  // What goes into the gaps of a paragraph may have been drawn before it.
  const isInGap = (piece: Passage): boolean =>
    kindOf(piece, line) !== 'paragraph' &&
    band.some((other) => clearanceIn(other, piece) > -0.5 * line && kindOf(other, line) === 'paragraph');
  const inGaps = band.length > 1 && band.length < MOST_PHRASES_PLACED ? band.filter(isInGap) : [];
  const [first, ...others] = [...band.filter((passage) => !inGaps.includes(passage)), ...inGaps];
  const placed = first!.phrases;
  let left = first!.left;
  for (const passage of others) {
    const kind = kindOf(passage, line);
    let next = passage.right <= left ? 0 : placed.length;
    for (const phrase of passage.phrases) {
      const isPlaceable = placed.length < MOST_PHRASES_PLACED;
      const host = isPlaceable && kind !== 'paragraph' ? placed.findIndex((other) => liesWithin(phrase, other)) : -1;
      if (host >= 0) placed.splice(host, 1, ...splitAt(placed[host]!, (phrase.left + phrase.right) / 2)!);
      if (host >= 0) next = host + 1;
      else next = isPlaceable ? placeFor(phrase, placed, next, kind, line) : placed.length;
      placed.splice(next++, 0, phrase);
    }
    left = Math.min(left, passage.left);
  }
  return placed;
}

/** Orders the phrases of one block, which come in the file's order. */
export const orderInBlock = (phrases: readonly Phrase[], line: number): Phrase[] =>
  bandsOf(passagesOf(phrases, line), line).flatMap((band) => merged(band, line));
