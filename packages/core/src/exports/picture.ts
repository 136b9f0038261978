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
  const scale = Math.min(1, LARGEST.width / box.w, LARGEST.height / box.h);
  return { ground, box, size: { width: box.w * scale, height: box.h * scale } };
}
