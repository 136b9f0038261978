import {
  boundsOf,
  chain,
  clamp,
  cornersOf,
  invert,
  type Matrix,
  type PageFrame,
  type Picture,
  type Rect,
  type Size,
  transform,
} from '@reader/pages';
import { ViewerFailure } from '../../protocol/failure.ts';
import { type BookDocument, type Drawing, type DrawnPicture, MAX_PICTURE_PIXELS } from '../documents/document.ts';
import type { PaintRequest } from '../open-book.ts';
import { createThemes } from '../theme/themes.ts';
import { fillOutside, WHITE } from './pixels.ts';
import { createScratch } from './scratch.ts';
import { warp } from './warp.ts';

/** A page to be straightened is drawn this much finer, so that turning it costs no sharpness. */
const OVERSAMPLING = 1.5;
const MAX_OVERSAMPLED_PIXELS = 6e6;

export interface Painter {
  /** The picture is only lent to `take`. */
  paint<Result>(
    request: PaintRequest,
    signal: AbortSignal,
    take: (picture: DrawnPicture) => Result | Promise<Result>,
  ): Promise<Result>;
}

const scaling = ({ width, height }: Size): Matrix => [width, 0, 0, height, 0, 0];
const moving = (x: number, y: number): Matrix => [1, 0, 0, 1, x, y];

const sheetSizeOf = ({ size, toSheet }: PageFrame): Size => ({
  width: size.width / toSheet[0],
  height: size.height / toSheet[3],
});

/** What to draw of the sheet for a tile, and the map from the tile's pixels to that drawing's. */
function planOf({ frame, size, tile }: PaintRequest): { drawing: Drawing; toDrawing: Matrix | null } {
  const [a, b, c, d, e, f] = frame.toSheet;
  const isUpright = Math.abs(b) + Math.abs(c) < 1e-9;
  const fineness = isUpright ? 1 : clamp(Math.sqrt(MAX_OVERSAMPLED_PIXELS / (tile.w * tile.h)), 1, OVERSAMPLING);
  const whole = (pixels: number): number => Math.max(1, Math.round(pixels * fineness));
  const sheetSize = { width: whole(size.width / a), height: whole(size.height / d) };
  // An upright page starts on a whole pixel of the sheet, so it is drawn once and never resampled.
  const toSheet = isUpright
    ? moving(Math.round(e * sheetSize.width) + tile.x, Math.round(f * sheetSize.height) + tile.y)
    : chain(moving(tile.x, tile.y), invert(scaling(size)), frame.toSheet, scaling(sheetSize));
  const needed = boundsOf(cornersOf({ ...tile, x: 0, y: 0 }).map((corner) => transform(toSheet, corner)));
  const x = clamp(Math.floor(needed.x), 0, sheetSize.width - 1);
  const y = clamp(Math.floor(needed.y), 0, sheetSize.height - 1);
  const w = clamp(Math.ceil(needed.x + needed.w), x + 1, sheetSize.width) - x;
  const h = clamp(Math.ceil(needed.y + needed.h), y + 1, sheetSize.height) - y;
  const region: Rect = { x, y, w, h };
  const isExact = isUpright && w === tile.w && h === tile.h;
  return {
    drawing: { sheet: frame.sheet, size: sheetSize, region },
    toDrawing: isExact ? null : chain(toSheet, moving(-x, -y)),
  };
}

/** Turns sheets into pages: cut, straightened, cropped and in the reader's colours. */
export function createPainter(document: Pick<BookDocument, 'draw' | 'overview' | 'isClean'>): Painter {
  const [forDrawing, forWarping] = [createScratch(), createScratch()];
  const themeOf = createThemes(document);

  async function finish(picture: Picture, request: PaintRequest, signal: AbortSignal): Promise<Picture> {
    const { frame, size, tile, colours } = request;
    const tileToSheet = chain(moving(tile.x, tile.y), invert(scaling(size)), frame.toSheet);
    const theme = colours && (await themeOf(frame.sheet, sheetSizeOf(frame), colours, signal));
    theme?.apply(picture, tileToSheet);
    const sheetToTile = invert(tileToSheet);
    const outline = (frame.trimmed ?? frame.outline).map((corner) => transform(sheetToTile, corner));
    fillOutside(picture, outline, theme?.paper ?? WHITE);
    return picture;
  }

  return {
    async paint(request, signal, take) {
      const { w: width, h: height } = request.tile;
      if (width * height > MAX_PICTURE_PIXELS) throw new ViewerFailure('over-limit', 'The picture is too large');
      const { drawing, toDrawing } = planOf(request);
      return forDrawing(drawing.region.w * drawing.region.h * 4, async (into) => {
        const drawn = await document.draw(drawing, signal, into);
        if (!toDrawing) return take(await finish(drawn, request, signal));
        return forWarping(width * height * 4, async (data) => {
          const warped = { data, width, height };
          warp(drawn, warped, toDrawing);
          return take(await finish(warped, request, signal));
        });
      });
    },
  };
}
