import type { Rect, Size } from '@reader/pages';
import { boundsOfStrokes, type Stroke } from '../annotations/drawing.ts';

/** In points. A drawing is shown as it would be on a sheet of this height. */
const SHEET_HEIGHT = 720;
/** In points: what fits between the margins of A4 and of Letter. */
const LARGEST: Size = { width: 430, height: 430 };

export interface DrawingPicture {
  /** The sheet to lay the strokes out on. */
  ground: Size;
  /** The part of that sheet that holds ink. */
  box: Rect;
  /** How large to show the box, in points. */
  size: Size;
}

function fitted(width: number, height: number): Size {
  const scale = Math.min(1, LARGEST.width / width, LARGEST.height / height);
  return { width: width * scale, height: height * scale };
}

/** How large to show a piece of a sheet, in points. */
export const pieceSize = ({ w, h }: Rect, sheet: Size): Size =>
  fitted((w * SHEET_HEIGHT * sheet.width) / sheet.height, h * SHEET_HEIGHT);

export function drawingPicture(strokes: readonly Stroke[], sheet: Size): DrawingPicture {
  const ground = { width: (SHEET_HEIGHT * sheet.width) / sheet.height, height: SHEET_HEIGHT };
  const margin = strokes.reduce((widest, { width }) => Math.max(widest, width * ground.width), 1);
  const { x, y, w, h } = boundsOfStrokes(strokes);
  const box = {
    x: x * ground.width - margin,
    y: y * ground.height - margin,
    w: w * ground.width + 2 * margin,
    h: h * ground.height + 2 * margin,
  };
  return { ground, box, size: fitted(box.w, box.h) };
}
