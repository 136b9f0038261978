import { clamp } from '../geometry.ts';
import { type Box, heightOf, lengthOf, widthOf } from '../print/blobs.ts';
import type { BodyType } from './body-type.ts';
import { byLeft, centreX } from './boxes.ts';
import { type Cluster, clusterOf, clustersOf, gapsBetween } from './clusters.ts';
import { WORDY } from './column.ts';
import type { Cutter } from './cutouts.ts';
import { partOf } from './ink-marks.ts';
import { endsInClosedDash, hyphenAt, startsWithLabel } from './line-ends.ts';
import { FIXED_PITCH, type Line } from './lines.ts';
import type { Piece } from './page-layout.ts';
import { isTied } from './ties.ts';

/** These are in ems. */
const LETTER_GAP = 0.03;
const SPACE = 0.33;
const WIDEST_SPACE = 1.1;
/** A word that is longer may not fit on a line of a phone. */
const LONGEST_UNBROKEN = 7;

export interface Script extends BodyType {
  /** Latin, Greek and Cyrillic words are broken at line ends. */
  hyphenates: boolean;
  /** Whether the text layer says that the hyphen which ends a line, at this box, is part of the word's spelling. */
  keepsHyphen(box: Box): boolean;
  /** Whether it says that the word at this box starts with a lower-case letter. */
  isLowerCase(box: Box): boolean;
}

/** Parts a long word at its widest gaps. */
function inParts(word: Cluster, em: number): Cluster[] {
  const letters = widthOf(word) > LONGEST_UNBROKEN * em ? clustersOf(word.marks, 0) : [];
  if (letters.length < 2) return [word];
  const scores = gapsBetween(letters).map((gap, at) => gap - 0.03 * Math.abs(letters[at]!.right - centreX(word)));
  const cut = scores.indexOf(Math.max(...scores)) + 1;
  return [letters.slice(0, cut), letters.slice(cut)].flatMap((half) =>
    inParts(clusterOf(half.flatMap(({ marks }) => marks)), em),
  );
}

/** Gathers strokes into square characters. Narrow Latin letters stay with their word, and punctuation with its character. */
function charactersOf(word: Cluster, em: number): Cluster[][] {
  const cells: Cluster[] = [];
  for (const stroke of clustersOf(word.marks, 0)) {
    const open = cells.at(-1);
    if (open && stroke.right - open.left < 1.02 * em)
      cells[cells.length - 1] = clusterOf([...open.marks, ...stroke.marks]);
    else cells.push(stroke);
  }
  const groups: Cluster[][] = [];
  const gaps = [Infinity, ...gapsBetween(cells), Infinity];
  // An opening bracket stands close to what follows it, and closing punctuation to what it ends.
  const isNarrow = (at: number): boolean => widthOf(cells[at]!) < 0.45 * em;
  const opens = (at: number): boolean => isNarrow(at) && gaps[at]! > 0.35 * em && gaps[at + 1]! < 0.3 * em;
  const isLatin = (at: number): boolean =>
    heightOf(cells[at]!) < 0.8 * em && clustersOf(cells[at]!.marks, 0).length > 1;
  cells.forEach((cell, at) => {
    const isInWord =
      at > 0 &&
      gaps[at]! < 0.11 * em &&
      Math.max(heightOf(cell), heightOf(cells[at - 1]!)) < 0.82 * em &&
      (isLatin(at) || isLatin(at - 1));
    if (at > 0 && (opens(at - 1) || isInWord || (isNarrow(at) && !opens(at)))) groups.at(-1)!.push(cell);
    else groups.push([cell]);
  });
  return groups;
}

/** The line's last word without the hyphen that breaks it, or null if it is not broken. */
function withoutHyphen(line: Line, script: Script): Cluster | null {
  const right = script.hyphenates ? hyphenAt(line) : null;
  if (right === null) return null;
  const word = line.words.at(-1)!;
  const marks = word.marks.flatMap((mark) => (mark.right <= right ? [mark] : partOf(mark, { ...mark, right })));
  if (marks.length === 0) return null;
  const stem = clusterOf(marks.sort(byLeft));
  // No word is broken after one letter, so that is a compound such as n-fold.
  const isOneLetter = clustersOf(marks, 0).length === 1 && widthOf(stem) < 0.7 * line.em;
  return isOneLetter || script.keepsHyphen(word) ? word : stem;
}

const usualSpace = ({ evenness }: Line, em: number): number => ((evenness ?? 0) > FIXED_PITCH ? 2 : 1) * SPACE * em;

/** Justification stretched or squeezed all of a line's spaces alike. A gap that stands out from them was meant. */
function spaceBefore(line: Line, at: number, em: number, { writing }: Script): number {
  const printed = line.words[at]!.left - line.words[at - 1]!.right;
  if (writing === 'square' || printed > 1.8 * line.space || (at === 1 && startsWithLabel(line)))
    return Math.min(printed, WIDEST_SPACE * em);
  const usual = usualSpace(line, em);
  const least = printed > 0.7 * line.space && line.wordShare > WORDY ? 0.85 * usual : Math.min(printed, usual);
  return clamp(printed - Math.max(0, line.space - 1.25 * usual), least, 2 * usual);
}

function spaceAfter(line: Line, last: Piece | undefined, em: number, { writing }: Script): number {
  // Between square characters there is none, but their punctuation leaves half of its square empty.
  if (writing === 'square') return (last && lengthOf(last) < 0.55 * em ? 0.6 : 0.1) * em;
  return endsInClosedDash(line) ? LETTER_GAP * em : usualSpace(line, em);
}

/** The pictures of a paragraph's words, in order. */
export function piecesOf(lines: readonly Line[], em: number, script: Script, cut: Cutter): Piece[] {
  const pieces: Piece[] = [];
  let inkEnd = 0;
  function add(cluster: Cluster, line: Line, gap: number, isJoined: boolean): void {
    const cutout = cut(cluster.marks);
    const edges = (pieces.at(-1)?.right ?? inkEnd) - inkEnd + cluster.left - cutout.left;
    pieces.push({ ...cutout, baseline: line.baseline(centreX(cluster)), space: gap - edges, isJoined });
    inkEnd = cluster.right;
  }

  let isBroken = false;
  lines.forEach((line, row) => {
    const stem = row < lines.length - 1 ? withoutHyphen(line, script) : null;
    line.words.forEach((printed, at) => {
      const word = stem && at === line.words.length - 1 ? stem : printed;
      const before = line.words[at - 1];
      if (before && line.leader[0] && before.right <= line.leader[0].left && word.left > line.leader[0].left) {
        add(clusterOf(line.leader), line, SPACE * em, false);
        pieces.at(-1)!.isLeader = true;
        return add(word, line, SPACE * em, true);
      }
      const gap = before
        ? spaceBefore(line, at, em, script)
        : isBroken
          ? LETTER_GAP * em
          : spaceAfter(lines[row - 1] ?? line, pieces.at(-1), em, script);
      const isJoined = before ? script.writing === 'letters' && isTied(line, at) : isBroken;
      const groups = script.writing === 'square' ? charactersOf(word, line.em) : [inParts(word, em)];
      for (const [order, group] of groups.entries()) {
        for (const [index, part] of group.entries()) {
          if (order === 0 && index === 0) add(part, line, gap, isJoined);
          else add(part, line, part.left - inkEnd, index > 0);
        }
      }
    });
    isBroken = stem !== null;
  });
  return pieces;
}
