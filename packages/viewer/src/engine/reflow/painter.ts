import { luma, type Picture, type Rect } from '@reader/pages';
import { ViewerFailure } from '../../protocol/failure.ts';
import { MAX_PICTURE_PIXELS } from '../documents/document.ts';
import type { Painter } from '../paint/painter.ts';
import { pixelsOf, WHITE } from '../paint/pixels.ts';
import { createScratch } from '../paint/scratch.ts';
import { paletteOf } from '../theme/palette.ts';
import { type Copy, drawingsFor } from './drawings.ts';

/** Where the soft edges of two words meet, or a word lies on a tint, the pixel that is less like paper shows. */
function layRow(
  from: Int32Array,
  start: number,
  step: number,
  to: Int32Array,
  at: number,
  end: number,
  paper: number,
): void {
  const tone = luma(paper);
  for (let exact = 0; at < end; at++, exact += step) {
    const pixel = from[start + (exact >> 12)]!;
    if (pixel === paper) continue;
    const under = to[at]!;
    if (under === paper || Math.abs(luma(pixel) - tone) > Math.abs(luma(under) - tone)) to[at] = pixel;
  }
}

function lay(drawn: Picture, region: Rect, { from, to, holes }: Copy, tile: Picture, paper: number): void {
  const [source, target] = [pixelsOf(drawn), pixelsOf(tile)];
  const step = Math.floor((from.w << 12) / to.w);
  const fromTheLeft = [...holes].sort((a, b) => a.x - b.x);
  function layBetween(row: number, y: number, left: number, right: number): void {
    const first = Math.max(0, to.x + Math.round(((left - from.x) * to.w) / from.w));
    const last = Math.min(tile.width, to.x + Math.round(((right - from.x) * to.w) / from.w));
    const start = (row - region.y) * drawn.width + from.x - region.x + (((first - to.x) * step) >> 12);
    // Rectangles elsewhere hold fractions, so these arrive as floats, which would slow the loop.
    layRow(source, start | 0, step | 0, target, (y * tile.width + first) | 0, (y * tile.width + last) | 0, paper);
  }
  for (let y = Math.max(0, to.y); y < Math.min(tile.height, to.y + to.h); y++) {
    const row = from.y + Math.floor(((y - to.y + 0.5) * from.h) / to.h);
    let left = from.x;
    for (const hole of fromTheLeft) {
      if (row < hole.y || row >= hole.y + hole.h) continue;
      layBetween(row, y, left, Math.min(hole.x, from.x + from.w));
      left = Math.max(left, hole.x + hole.w);
    }
    layBetween(row, y, left, from.x + from.w);
  }
}

/** Paints reflowed pages too, from pieces of the printed page that are drawn at the very size at which they show. */
export function withReflow(painter: Painter): Painter {
  const forTile = createScratch();
  const paint: Painter['paint'] = async (request, signal, take) => {
    const { frame, tile, colours } = request;
    const { reflow } = frame;
    if (!reflow) return painter.paint(request, signal, take);
    if (tile.w * tile.h > MAX_PICTURE_PIXELS) throw new ViewerFailure('over-limit', 'The picture is too large');
    const paper = colours ? paletteOf(colours).paper : WHITE;
    return forTile(4 * tile.w * tile.h, async (data) => {
      const picture = { data, width: tile.w, height: tile.h };
      pixelsOf(picture).fill(paper);
      for (const { size, region, copies } of drawingsFor(reflow, request)) {
        await painter.paint({ ...request, frame: reflow.printed, size, tile: region }, signal, (drawn) => {
          for (const copy of copies) lay(drawn, region, copy, picture, paper);
        });
      }
      return take(picture);
    });
  };
  return { ...painter, paint };
}
