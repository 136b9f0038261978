import { type Box, heightOf, lengthOf, widthOf } from '../print/blobs.ts';
import type { BodyType } from './body-type.ts';
import { byLeft, centreX } from './boxes.ts';
import { type Cluster, clusterOf, clustersOf, gapsBetween } from './clusters.ts';
import type { Cutter } from './cutouts.ts';
import { partOf } from './ink-marks.ts';
import { hyphenAt, startsWithLabel } from './line-ends.ts';
import { FIXED_PITCH, type Line } from './lines.ts';
import type { Piece } from './page-layout.ts';

/** These are in ems. */
const SPACE = 0.33;
const WIDEST_SPACE = 1.1;
/** A word that is longer may not fit on a line of a phone. */
const LONGEST_UNBROKEN = 7;

export interface Script extends BodyType {
  /** Latin, Greek and Cyrillic words are broken at line ends. */
  hyphenates: boolean;
  /** Whether the text layer says that the hyphen which ends a line, at this box, is part of the word's spelling. */
  keepsHyphen(box: Box): boolean;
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

  const isSquare = script.writing === 'square';
  let isBroken = false;
  lines.forEach((line, row) => {
    const stem = row < lines.length - 1 ? withoutHyphen(line, script) : null;
    const isTyped = line.evenness !== null && line.evenness > FIXED_PITCH;
    const space = (isTyped ? 2 * SPACE : SPACE) * em;
    line.words.forEach((printed, at) => {
      const word = stem && at === line.words.length - 1 ? stem : printed;
      const printedGap = at > 0 ? word.left - line.words[at - 1]!.right : 0;
      // Justification stretched all of a line's spaces alike. A gap that is wider still was meant.
      const isMeant = printedGap > 1.8 * line.space || (row === 0 && at === 1 && startsWithLabel(line));
      let gap = Math.min(printedGap, isMeant ? WIDEST_SPACE * em : isSquare ? em : 1.15 * space);
      if (at === 0)
        gap = isBroken ? 0.03 * em : isSquare ? (lengthOf(pieces.at(-1) ?? word) < 0.55 * em ? 0.6 : 0.1) * em : space;
      if (
        line.leader.length > 0 &&
        word.left >= line.leader.at(-1)!.right &&
        line.words[at - 1]!.right <= line.leader[0]!.left
      ) {
        add(clusterOf(line.leader), line, space, false);
        pieces.at(-1)!.isLeader = true;
        return add(word, line, space, true);
      }
      const groups = isSquare ? charactersOf(word, line.em) : [inParts(word, em)];
      for (const [order, group] of groups.entries()) {
        for (const [index, part] of group.entries()) {
          const isFirst = order === 0 && index === 0;
          add(part, line, isFirst ? gap : part.left - inkEnd, index > 0 || (isFirst && at === 0 && isBroken));
        }
      }
    });
    isBroken = stem !== null;
  });
  return pieces;
}
