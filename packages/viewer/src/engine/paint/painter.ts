import {
  clamp,
  isUpright,
  type Matrix,
  type Picture,
  placeOnSheet,
  type Point,
  type Rect,
  regionOnSheet,
} from '@reader/pages';
import { ViewerFailure } from '../../protocol/failure.ts';
import { type BookDocument, type Drawing, type DrawnPicture, MAX_PICTURE_PIXELS } from '../documents/document.ts';
import type { PaintRequest } from '../open-book.ts';
import { createThemes, type Themes } from '../theme/themes.ts';
import { fillOutside, WHITE } from './pixels.ts';
import { createScratch } from './scratch.ts';
import { type PixelMap, warp } from './warp.ts';

/** A page to be straightened is drawn this much finer, so that turning it costs no sharpness. */
const OVERSAMPLING = 1.25;
const MAX_OVERSAMPLED_PIXELS = 6e6;
/** Pixels drawn beyond a tile's own, which resampling reads at its edges. */
const SPARE = 2;

export interface Painter extends Pick<Themes, 'surveyOf'> {
  /** The picture is only lent to `take`. */
  paint<Result>(
    request: PaintRequest,
    signal: AbortSignal,
    take: (picture: DrawnPicture) => Result | Promise<Result>,
  ): Promise<Result>;
}

/** What to draw of the sheet for a tile, and the map from the tile's pixels to that drawing's unless they are the same. */
function planOf({ frame, size, tile }: PaintRequest): { drawing: Drawing; toDrawing: PixelMap | null } {
  const upright = isUpright(frame);
  const fineness = upright ? 1 : clamp(Math.sqrt(MAX_OVERSAMPLED_PIXELS / (tile.w * tile.h)), 1, OVERSAMPLING);
  const whole = (side: 'width' | 'height'): number =>
    Math.max(1, Math.round((fineness * size[side] * frame.sheetSize[side]) / frame.size[side]));
  const [width, height] = [whole('width'), whole('height')];
  const origin = placeOnSheet(frame, { x: 0, y: 0 });

  // An upright page starts on a whole pixel of the sheet, so it is drawn once and never resampled.
  function onSheet(x: number, y: number): Point {
    if (upright) return { x: Math.round(origin.x * width) + tile.x + x, y: Math.round(origin.y * height) + tile.y + y };
    const place = placeOnSheet(frame, { x: (tile.x + x) / size.width, y: (tile.y + y) / size.height });
    return { x: place.x * width, y: place.y * height };
  }

  function needed(): Rect {
    if (upright) return { ...tile, ...onSheet(0, 0) };
    const area = { x: tile.x / size.width, y: tile.y / size.height, w: tile.w / size.width, h: tile.h / size.height };
    const { x, y, w, h } = regionOnSheet(frame, area);
    return { x: x * width - SPARE, y: y * height - SPARE, w: w * width + 2 * SPARE, h: h * height + 2 * SPARE };
  }

  const wanted = needed();
  const x = clamp(Math.floor(wanted.x), 0, width - 1);
  const y = clamp(Math.floor(wanted.y), 0, height - 1);
  const w = clamp(Math.ceil(wanted.x + wanted.w), x + 1, width) - x;
  const h = clamp(Math.ceil(wanted.y + wanted.h), y + 1, height) - y;
  const toDrawing: PixelMap = (column, row) => {
    const point = onSheet(column, row);
    return { x: point.x - x, y: point.y - y };
  };
  return {
    drawing: { sheet: frame.sheet, size: { width, height }, region: { x, y, w, h } },
    toDrawing: upright && w === tile.w && h === tile.h ? null : toDrawing,
  };
}

/** Turns sheets into pages: cut, flattened, cropped and in the reader's colours. */
export function createPainter(document: Pick<BookDocument, 'draw' | 'overview' | 'isClean'>): Painter {
  const [forDrawing, forWarping] = [createScratch(), createScratch()];
  const { surveyOf, themeOf } = createThemes(document);

  /** Works on the piece of the sheet before it is resampled, so that themes need know nothing of frames. */
  async function recolour(
    drawn: Picture,
    { size, region }: Drawing,
    { frame, colours }: PaintRequest,
    signal: AbortSignal,
  ): Promise<{ paper: number }> {
    const toSheet: Matrix = [1 / size.width, 0, 0, 1 / size.height, region.x / size.width, region.y / size.height];
    const theme = colours && (await themeOf(frame.sheet, frame.sheetSize, colours, signal));
    theme?.apply(drawn, toSheet);
    const paper = theme?.paper ?? WHITE;
    const inPixels = ({ x, y }: Point): Point => ({ x: x * size.width - region.x, y: y * size.height - region.y });
    fillOutside(drawn, (frame.trimmed ?? frame.outline).map(inPixels), paper);
    return { paper };
  }

  return {
    surveyOf,
    async paint(request, signal, take) {
      const { w: width, h: height } = request.tile;
      if (width * height > MAX_PICTURE_PIXELS) throw new ViewerFailure('over-limit', 'The picture is too large');
      const { drawing, toDrawing } = planOf(request);
      return forDrawing(drawing.region.w * drawing.region.h * 4, async (into) => {
        const drawn = await document.draw(drawing, signal, into);
        const { paper } = await recolour(drawn, drawing, request, signal);
        if (!toDrawing) return take(drawn);
        return forWarping(width * height * 4, async (data) => {
          const warped = { data, width, height };
          warp(drawn, warped, toDrawing, paper);
          return take(warped);
        });
      });
    },
  };
}
