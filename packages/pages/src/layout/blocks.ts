import { clamp } from '../geometry.ts';
import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import { evenlySpaced } from '../statistics.ts';
import { boxAround, byTop, centreX, grown, partition, sumOf } from './boxes.ts';
import { FLUSH, isCentred } from './column.ts';
import type { Cutter } from './cutouts.ts';
import { type Figure, findFigures, SMALLEST_FIGURE } from './figures.ts';
import type { Mark } from './ink-marks.ts';
import { startsWithBullet, startsWithLabel } from './line-ends.ts';
import { describeRow, type Line } from './lines.ts';
import { hasFixedPitch } from './listings.ts';
import type { Block, Paragraph, Piece, WholeBlock } from './page-layout.ts';
import { type Part, partsOf, type ProsePart } from './parts.ts';
import { piecesOf, type Script } from './pieces.ts';
import { readingOrder } from './reading-order.ts';
import { isSpeck } from './row.ts';
import { findRows } from './rows.ts';
import { emOf, inSentenceOrder } from './sentence-order.ts';
import type { WholePart } from './wholes.ts';

export interface PageContext {
  script: Script;
  cut: Cutter;
}

/** In ems: the space above what was printed somewhere else than under the block before it. */
const SPACE_APART = 0.7;
const DEEPEST_INDENT = 9;

/** Code and its comments look like two columns, but both sides keep a fixed pitch and share their lines. */
function isListing(sides: (Mark | Figure)[][], script: Script): boolean {
  if (sides.every((side) => widthOf(boxAround(side)) > 20 * script.em)) return false;
  return sides.every((side) => {
    const { rows } = findRows(
      side.filter((item) => 'spans' in item),
      script,
    );
    const lines = evenlySpaced(rows, 6).map((row) => describeRow(row, script));
    return 2 * lines.filter(hasFixedPitch).length > lines.filter((line) => line.evenness !== null).length;
  });
}

/** `others` are the column's other paragraphs. A line that starts where theirs do is centred only by chance. */
function isCentredText({ lines, column }: Part & ProsePart, others: readonly ProsePart[]): boolean {
  const { em, left, right } = column;
  const shortest = lines.reduce((a, b) => (widthOf(b) < widthOf(a) ? b : a));
  const startsAlike = (line: Line): boolean =>
    Math.abs(line.left - shortest.left) < 0.2 * em && Math.abs(line.right - shortest.right) > em;
  if (startsWithBullet(lines[0]!) && lines.length > 1) return false;
  if (!isCentred(shortest, column) || lines.some((line) => Math.abs(centreX(line) - centreX(shortest)) > em))
    return false;
  if (lines.length > 1) return lines.some((line) => widthOf(line) > widthOf(shortest) + em);
  return widthOf(shortest) < 0.6 * (right - left) || !others.some((other) => other.lines.some(startsAlike));
}

/** Where the second line of a paragraph starts, or would if it had one. */
function restOf({ lines: [first, second], column }: Part & ProsePart, others: readonly ProsePart[]): number {
  if (second) return second.left;
  const isAlike = ({ lines }: ProsePart): boolean =>
    lines.length > 1 && Math.abs(lines[0]!.left - first!.left) < 0.3 * column.em;
  return startsWithLabel(first!)
    ? first!.words[1]!.left
    : Math.min(first!.left, others.find(isAlike)?.lines[1]!.left ?? Infinity);
}

/** What some marks make, in reading order. */
export function partsInOrder(marks: Mark[], tints: readonly Box[], script: Script): Part[] {
  const { em } = script;
  const { figures, rest } = findFigures(marks, tints, em);
  const columns = readingOrder<Mark | Figure>([...rest, ...figures], {
    lineHeight: 0.95 * em,
    areColumns: (first, second, guess) => guess && !isListing([first, second], script),
  });
  const printed = columns.flatMap(({ items }) => {
    const [own, drawn] = partition(items, (item) => 'spans' in item) as [Mark[], Figure[]];
    const isSeparator = own.every((mark) => isSpeck(mark, em) || heightOf(mark) > 20 * widthOf(mark));
    return drawn.length === 0 && isSeparator ? [] : partsOf(own, drawn, script);
  });
  return inSentenceOrder(printed);
}

function spaceBetween(before: Part | undefined, part: Part): number {
  if (!before) return 0;
  const { column, top } = part.opening ?? part;
  const last = before.kind === 'prose' ? before.lines.at(-1)! : before;
  if (before.column !== column || top < last.top)
    return before.kind === 'prose' && part.kind === 'prose'
      ? Math.abs(emOf(before) / emOf(part) - 1) < 0.1
        ? 0.3
        : SPACE_APART
      : SPACE_APART;
  if (before.kind !== 'prose' || part.kind !== 'prose') return clamp((top - last.bottom) / column.em - 0.3, 0.3, 1);
  const [above, first] = [before.lines.at(-1)!, part.lines[0]!];
  const step = (first.baseline(first.left) - above.baseline(first.left)) / column.em;
  return clamp(Math.min(step - column.leading, (top - last.bottom) / column.em), 0, 1.2);
}

/** An initial stands on the first line, and is one word with what follows. */
function withInitial({ initial }: ProsePart, [first, ...rest]: Piece[], cut: Cutter): Piece[] {
  if (!initial) return [first!, ...rest];
  const letter = { ...cut(initial.marks), baseline: initial.bottom, space: 0, isJoined: false };
  return [letter, { ...first!, space: 0, isJoined: true }, ...rest];
}

function paragraphOf(
  part: Part & ProsePart,
  spaceAbove: number,
  all: readonly Part[],
  { script, cut }: PageContext,
): Paragraph {
  const opening = (part.opening ?? part) as Part & ProsePart;
  const { left, right, em } = opening.column;
  const others = all.filter(
    (other): other is Part & ProsePart => other.kind === 'prose' && other.column === opening.column,
  );
  const first = opening.lines[0]!;
  const size = emOf(part);
  const isAtEnd = first.right > right - FLUSH * em && first.left > (left + right) / 2 && opening.lines.length === 1;
  const align = isCentredText(opening, others) ? 'centre' : isAtEnd ? 'end' : 'start';
  const inEms = (x: number): number => (align === 'start' && x - left > FLUSH * em ? (x - left) / em : 0);
  // Text beside a figure is not indented by it.
  const [start, rest] = [inEms(first.left), inEms(restOf(opening, others))];
  const indent = rest > DEEPEST_INDENT ? 0 : rest;
  return {
    kind: 'paragraph',
    pieces: withInitial(part, piecesOf(part.lines, Math.min(size, Math.max(em, 0.72 * size)), script, cut), cut),
    size: size / em,
    isMarginal: false,
    spaceAbove,
    align,
    indent,
    firstIndent: start - rest < -indent ? -indent : start - rest,
  };
}

function wholeBlockOf(part: Part & WholePart, spaceAbove: number, { cut }: PageContext): WholeBlock {
  const { column } = part;
  const numbered = new Set(part.numbers.flatMap(({ marks }) => marks));
  const others = part.marks.filter((mark) => !numbered.has(mark));
  const box = boxAround(others);
  const areApart = part.kind === 'formula' && others.length > 0 && numbered.size > 0;
  const body = areApart ? cut(others) : cut(part.marks, part);
  const rowGaps: number[] = [];
  let reach = Infinity;
  for (const member of [...part.members].sort(byTop)) {
    if (member.top > reach) rowGaps.push((member.top + reach) / 2);
    reach = reach === Infinity ? member.bottom : Math.max(reach, member.bottom);
  }
  const isAtEnd = part.left > (column.left + column.right) / 2 && widthOf(part) < 5 * column.em;
  return {
    kind: 'whole',
    body,
    numbers: areApart ? part.numbers.map(({ marks }) => cut(marks)) : [],
    rowGaps,
    spaceAbove,
    align: part.kind === 'figure' || isCentred(areApart ? box : part, column) ? 'centre' : isAtEnd ? 'end' : 'start',
    indent: Math.max(0, (body.left - column.left) / column.em),
  };
}

export const proseWidthIn = (blocks: readonly Block[]): number =>
  sumOf(blocks, (block) =>
    block.kind === 'panel' ? proseWidthIn(block.blocks) : block.kind === 'paragraph' ? sumOf(block.pieces, widthOf) : 0,
  );

function blockOf(part: Part, spaceAbove: number, all: readonly Part[], context: PageContext): Block {
  if (part.kind === 'prose') return paragraphOf(part, spaceAbove, all, context);
  const { left, right, em } = part.column;
  const setting = { spaceAbove, indent: 0, align: isCentred(part, part.column) ? 'centre' : 'start' } as const;
  if (part.kind === 'rule' && part.members.length === 1)
    return {
      ...setting,
      kind: 'rule',
      body: context.cut(part.marks),
      share: Math.min(1, widthOf(part) / (right - left)),
    };
  if (part.frame) {
    const { contents, isTinted } = part.frame;
    const inner = boxAround([part.frame.inner, grown(boxAround(contents), 1)]);
    const blocks = blocksOf(partsInOrder(contents, [], context.script), context);
    const prose = proseWidthIn(blocks);
    const outer = context.cut(part.marks, part);
    const isOnlyType = blocks.length <= 3 && contents.every((mark) => heightOf(mark) < SMALLEST_FIGURE * em);
    if (isOnlyType || (prose > 12 * em && prose > 0.4 * sumOf(contents, widthOf)))
      return {
        ...setting,
        kind: 'panel',
        outer: { ...outer, ...boxAround([outer, grown(inner, 1)]) },
        inner,
        isTinted,
        blocks,
      };
  }
  return wholeBlockOf(part, spaceAbove, context);
}

export function blocksOf(parts: readonly Part[], context: PageContext): Block[] {
  return parts.map((part, at) => blockOf(part, spaceBetween(parts[at - 1], part), parts, context));
}
