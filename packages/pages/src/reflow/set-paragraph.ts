import { clamp } from '../geometry.ts';
import type { Paragraph, Piece } from '../layout/page-layout.ts';
import { widthOf } from '../print/blobs.ts';
import type { Galley, Measure } from './galley.ts';

/** The body type of the layout in its pixels, and the size that it is to have. */
export interface Sizes {
  em: number;
  textSize: number;
}

/** In ems: the room that a line has above and below its baseline. */
const [ABOVE, BELOW] = [1, 0.38];
/** Type within these shares of the body's keeps its proportion. Smaller print is made readable, and titles modest. */
const [SMALLEST, LARGEST] = [0.85, 1.5];
const MARGINAL = 0.8;
/** In ems. */
const DEEPEST_HANG = 1.7;

/** A phone has no room for a page's indents. Their order is kept, and deep ones are shortened most. */
export const shortened = (ems: number): number => 3 * (1 - Math.exp(-ems / 3.5));

function enlargement({ size, isMarginal }: Paragraph): number {
  if (isMarginal) return MARGINAL;
  const wanted = clamp(size, SMALLEST, LARGEST + 0.15 * Math.max(0, size - LARGEST));
  // In steps, since each scale costs a drawing of its own.
  return clamp(Math.round((10 * wanted) / size) / 10, 0.1, 1.5);
}

const lengthOf = (line: readonly Piece[]): number =>
  line.reduce((sum, piece, at) => sum + (at > 0 ? piece.space : 0) + widthOf(piece), 0);

/** As much of a leader as fills `room`, or all of it and a wider space. */
function leaderFor(leader: Piece, room: number): Piece {
  const left = Math.max(leader.left, Math.ceil(leader.right - room));
  return { ...leader, left, space: leader.space + room - (leader.right - left) };
}

/** Fills lines word by word. Lengths are in the layout's pixels. */
function linesOf(pieces: readonly Piece[], roomOn: (line: number) => number): Piece[][] {
  const lines: Piece[][] = [[]];
  let used = 0;
  pieces.forEach((piece, at) => {
    let word = widthOf(piece);
    if (!piece.isJoined) {
      for (let next = at + 1; pieces[next]?.isJoined; next++) word += pieces[next]!.space + widthOf(pieces[next]!);
      if (word > roomOn(lines.length)) word = widthOf(piece);
    }
    const line = lines.at(-1)!;
    if (line.length > 0 && used + piece.space + word > roomOn(lines.length - 1) + 1e-6) {
      lines.push([piece]);
      used = widthOf(piece);
    } else {
      used += (line.length > 0 ? piece.space : 0) + widthOf(piece);
      line.push(piece);
    }
  });
  return lines;
}

export function setParagraph(galley: Galley, paragraph: Paragraph, measure: Measure, { em, textSize }: Sizes): void {
  const enlarged = enlargement(paragraph);
  const usualScale = (enlarged * textSize) / em;
  const lineSize =
    textSize *
    enlarged *
    (Math.abs(paragraph.size - 1) < 0.12 ? 1 : Math.min(paragraph.size, Math.max(1, 0.8 * paragraph.size)));
  const width = measure.right - measure.left;
  const step = Math.min(textSize, width / 20);
  const first = shortened(paragraph.indent + paragraph.firstIndent);
  // Lines that hang stay under the first word after their label, if that is short.
  const rest =
    paragraph.firstIndent < 0 ? first + Math.min(-paragraph.firstIndent, DEEPEST_HANG) : shortened(paragraph.indent);
  const indentOn = (line: number): number => (line === 0 ? first : rest) * step;

  const shortest = paragraph.pieces.map((piece) =>
    piece.isLeader ? { ...piece, left: Math.max(piece.left, piece.right - em) } : piece,
  );
  linesOf(shortest, (line) => (width - indentOn(line)) / usualScale).forEach((wrapped, line) => {
    const room = width - indentOn(line);
    const pieces = wrapped.map((piece) =>
      piece.isLeader
        ? leaderFor(
            paragraph.pieces[shortest.indexOf(piece)]!,
            widthOf(piece) + Math.max(0, room / usualScale - lengthOf(wrapped)),
          )
        : piece,
    );
    const length = lengthOf(pieces);
    const scale = Math.min(usualScale, room / length);
    const most = (reach: (piece: Piece) => number): number => Math.max(...pieces.map(reach)) * scale;
    const baseline =
      galley.y +
      Math.max(
        ABOVE * lineSize,
        most((piece) => piece.baseline - piece.top),
      );
    const slack = { start: 0, centre: 0.5, end: 1 }[paragraph.align] * (room - length * scale);
    let x = measure.left + indentOn(line) + slack;
    pieces.forEach((piece, at) => {
      const left = x + (at > 0 ? piece.space * scale : 0);
      x = galley.place(piece, left, baseline - (piece.baseline - piece.top) * scale, scale).right;
    });
    galley.endLineAt(
      baseline +
        Math.max(
          BELOW * lineSize,
          most((piece) => piece.bottom - piece.baseline),
        ),
    );
  });
}
