import { distance } from 'fastest-levenshtein';
import { withoutOptionalMarks } from '../text/optional-marks.ts';
import { BREAK, isUnspaced, searchSpelling, UNSPACED } from '../text/spelling.ts';
import type { Matcher, SearchQuery, Span } from './query.ts';

const SHORT_WORD = 5;

interface Term {
  text: string;
  maxEdits: number;
}

/** The least that a word can be: letters up to a line-end hyphen, or one character of an unspaced script. */
interface Piece extends Span {
  text: string;
  joinsNext: boolean;
}

/** Some of a word must be left to match, and a Chinese character weighs as much as several letters. */
function editsAllowed(word: string): number {
  const letters = [...word].length;
  return Math.min(letters <= SHORT_WORD ? 1 : 2, isUnspaced(word) ? (letters - 1) >> 1 : letters - 1);
}

/** The closest word to `term` among those that begin with piece `first`. */
function matchTerm(term: Term, pieces: Piece[], first: number): { last: number; edits: number } | null {
  let best = null;
  let word = '';
  for (let last = first; last < pieces.length; last++) {
    word += pieces[last]!.text;
    if (word.length > term.text.length + term.maxEdits) break;
    if (word.length >= term.text.length - term.maxEdits) {
      const edits = distance(term.text, word);
      if (edits <= (best?.edits ?? term.maxEdits)) best = { last, edits };
    }
    if (!pieces[last]!.joinsNext) break;
  }
  return best;
}

/** Matches the query word for word, each within its own edit distance. Null if the query has no words. */
export function fuzzyMatcher(query: SearchQuery): Matcher | null {
  const fold = (word: string): string => (query.matchCase ? word : withoutOptionalMarks(word));
  const words = searchSpelling(query.text).match(/[\p{L}\p{M}\p{N}]+/gu);
  if (!words) return null;
  const terms = words.map((word): Term => ({ text: fold(word), maxEdits: editsAllowed(fold(word)) }));
  const piecePattern = new RegExp(`(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])+|[\\p{L}\\p{M}\\p{N}]`, 'gu');

  function piecesOf(text: string): Piece[] {
    const pieces: Piece[] = [];
    for (let found; (found = piecePattern.exec(text));) {
      const start = found.index;
      const before = pieces.at(-1);
      if (before) before.joinsNext = start === before.end + Number(text[before.end] === BREAK);
      pieces.push({ text: fold(found[0]), start, end: piecePattern.lastIndex, joinsNext: false });
    }
    return pieces;
  }

  function matchFrom(pieces: Piece[], first: number): (Span & { edits: number }) | null {
    let next = first;
    let edits = 0;
    for (const term of terms) {
      const found = matchTerm(term, pieces, next);
      if (!found) return null;
      next = found.last + 1;
      edits += found.edits;
    }
    return { start: pieces[first]!.start, end: pieces[next - 1]!.end, edits };
  }

  return (text, limit = Infinity) => {
    const pieces = piecesOf(text);
    const matches: (Span & { edits: number })[] = [];
    for (let first = 0; first < pieces.length && matches.length <= limit; first++) {
      const found = matchFrom(pieces, first);
      if (!found) continue;
      const before = matches.at(-1);
      if (!before || before.end <= found.start) matches.push(found);
      else if (found.edits < before.edits) matches[matches.length - 1] = found;
    }
    return matches.slice(0, limit).map(({ start, end }) => ({ start, end }));
  };
}
