import { boundsOf, clamp, type Patch, type Rect, type Reflow, type Size } from '@reader/pages';
import type { PaintRequest } from '../open-book.ts';

/** Pixels of a drawing of the printed page, and where they go in the tile. The two differ in size only for a rule or frame. */
export interface Copy {
  from: Rect;
  to: Rect;
  holes: Rect[];
}

/** A piece of the printed page at one scale, and what a tile takes from it. All lengths are whole pixels. */
export interface PrintedDrawing {
  size: Size;
  region: Rect;
  copies: Copy[];
}

/** Starting a drawing costs about as much as this many pixels of one. */
const WORTH_A_DRAWING = 700_000;
const LARGEST_DRAWING = 3_000_000;

function inPixels({ x, y, w, h }: Rect, { width, height }: Size): Rect {
  const [left, top] = [clamp(Math.round(x * width), 0, width - 1), clamp(Math.round(y * height), 0, height - 1)];
  const [right, bottom] = [
    Math.min(width, Math.round((x + w) * width)),
    Math.min(height, Math.round((y + h) * height)),
  ];
  return { x: left, y: top, w: Math.max(1, right - left), h: Math.max(1, bottom - top) };
}

/** A patch moves by whole pixels, so its print is never resampled, and tiles agree along their seams. */
function copyOf(patch: Patch, printed: Size, { size, tile }: PaintRequest): Copy | null {
  const [from, wanted] = [inPixels(patch.from, printed), inPixels(patch.to, size)];
  const isStretched = Math.abs(wanted.w - from.w) > 2 || Math.abs(wanted.h - from.h) > 2 || patch.line === undefined;
  const holes = (patch.holes ?? []).map((hole) => inPixels(hole, printed));
  if (isStretched) return { from, to: { ...wanted, x: wanted.x - tile.x, y: wanted.y - tile.y }, holes };

  const x = from.x + Math.round(patch.to.x * size.width - patch.from.x * printed.width) - tile.x;
  const y = from.y + Math.round(patch.to.y * size.height - patch.from.y * printed.height) - tile.y;
  const [left, top] = [Math.max(0, x), Math.max(0, y)];
  const [w, h] = [Math.min(tile.w, x + from.w) - left, Math.min(tile.h, y + from.h) - top];
  if (w <= 0 || h <= 0) return null;
  return { from: { x: from.x + left - x, y: from.y + top - y, w, h }, to: { x: left, y: top, w, h }, holes };
}

const areaOf = ({ w, h }: Rect): number => w * h;

const joined = (a: Rect, b: Rect): Rect =>
  boundsOf([a, b, { x: a.x + a.w, y: a.y + a.h }, { x: b.x + b.w, y: b.y + b.h }]);

/** The patches that may show in a tile. */
function patchesIn(patches: readonly Patch[], { size, tile }: Pick<PaintRequest, 'size' | 'tile'>): Patch[] {
  return patches.filter(
    ({ to }) =>
      to.y * size.height < tile.y + tile.h + 2 &&
      (to.y + to.h) * size.height > tile.y - 2 &&
      to.x * size.width < tile.x + tile.w + 2 &&
      (to.x + to.w) * size.width > tile.x - 2,
  );
}

/** Leaves out the patches that the tile does not show, which would only be copied to the worker for nothing. */
export function forItsTile<Request extends PaintRequest>(request: Request): Request {
  const { frame } = request;
  if (!frame.reflow) return request;
  const reflow = { ...frame.reflow, patches: patchesIn(frame.reflow.patches, request), breaks: [], blocks: [] };
  return { ...request, frame: { ...frame, reflow } };
}

/** The few drawings of the printed page that hold all of a tile's print. */
export function drawingsFor({ printed, patches }: Reflow, request: PaintRequest): PrintedDrawing[] {
  const zoom = request.size.width / request.frame.size.width;
  const drawings: PrintedDrawing[] = [];
  for (const patch of patchesIn(patches, request)) {
    const side = (points: number): number => Math.max(1, Math.round(points * patch.scale * zoom));
    const size = { width: side(printed.size.width), height: side(printed.size.height) };
    const copy = copyOf(patch, size, request);
    if (!copy) continue;
    const near = drawings.findLast((drawing) => {
      if (drawing.size.width !== size.width || drawing.size.height !== size.height) return false;
      const area = areaOf(joined(drawing.region, copy.from));
      return area < LARGEST_DRAWING && area - areaOf(drawing.region) - areaOf(copy.from) < WORTH_A_DRAWING;
    });
    if (near) Object.assign(near, { region: joined(near.region, copy.from) }).copies.push(copy);
    else drawings.push({ size, region: copy.from, copies: [copy] });
  }
  return drawings;
}
