import { centreOf, clamp, type Point, type Rect, unionOf } from '@reader/pages';
import { distanceTo } from '../overlay/word-picking.ts';
import {
  anchoredOn,
  boxOf,
  type Camera,
  clearBox,
  constrain,
  fittedSize,
  layOutPages,
  MAX_ZOOM,
  rectIn,
  safeBox,
  type Scene,
  shifted,
  zoomedAbout,
} from './camera.ts';

/** Around a fitted column, in CSS pixels. */
export const COLUMN_MARGIN = 10;
/** A block narrower than this share of its page, such as a short heading, is enlarged no further. */
const LEAST_FITTED_WIDTH = 0.3;
/** Blocks share a column, and columns a zoom, while that keeps this much of the size that each could have. */
const SIZE_KEPT_IN_COLUMN = 0.85;
const SIZE_KEPT_BETWEEN_COLUMNS = 0.94;
/** Stands in for the print of a page that has none. */
const PAGE_HEAD: Rect = { x: 0, y: 0, w: 1, h: 0.1 };

export interface PageArea {
  page: number;
  /** In fractions of the page. */
  area: Rect;
}

/** A run of blocks that is read from top to bottom at one zoom. */
export interface Column extends PageArea {
  /** Among its page's columns. */
  index: number;
  zoom: number;
}

/** A page's columns in reading order, each at the zoom that fits it, up to `zoomLimit`. Null while they are unknown. */
export function columnsOf(scene: Scene, page: number, zoomLimit: number): Column[] | null {
  const blocks = scene.blocksOf(page);
  if (!blocks) return null;
  const safe = safeBox(scene);
  const { width, height } = fittedSize(scene, page);
  const zoomFor = ({ w }: Rect): number =>
    clamp((safe.w - 2 * COLUMN_MARGIN) / (Math.max(w, LEAST_FITTED_WIDTH) * width), 1, Math.min(zoomLimit, MAX_ZOOM));

  const runs: { area: Rect; bestZoom: number }[] = [];
  for (const block of blocks.length > 0 ? blocks : [PAGE_HEAD]) {
    const last = runs.at(-1);
    const area = last ? unionOf([last.area, block]) : block;
    const bestZoom = Math.max(last?.bestZoom ?? 1, zoomFor(block));
    const isBelow = last && block.y >= last.area.y + last.area.h - 0.01;
    const isInOneView = area.h * height * zoomFor(area) <= safe.h - 2 * COLUMN_MARGIN;
    if (last && (isBelow || isInOneView) && zoomFor(area) >= SIZE_KEPT_IN_COLUMN * bestZoom)
      Object.assign(last, { area, bestZoom });
    else runs.push({ area: block, bestZoom: zoomFor(block) });
  }
  const zooms = runs.map(({ area }) => zoomFor(area));
  return runs.map(({ area }, at) => ({
    page,
    index: at,
    area,
    zoom: Math.min(...zooms.filter((zoom) => zoom >= SIZE_KEPT_BETWEEN_COLUMNS * zooms[at]!)),
  }));
}

/** The column under a point of its page, or else the nearest. */
export const columnNear = (columns: readonly Column[], point: Point): Column =>
  columns.reduce((a, b) =>
    (distanceTo(b.area, point) - distanceTo(a.area, point) || b.area.w - a.area.w) < 0 ? b : a,
  );

export const areaOnScreen = (scene: Scene, camera: Camera, { page, area }: PageArea): Rect =>
  rectIn(boxOf(scene, anchoredOn(scene, camera, page)), area);

/** Fits a column to the screen's width. What lies at the height `screenY` stays there. */
export function fitColumn(scene: Scene, camera: Camera, column: Column, screenY: number): Camera {
  const zoomed = zoomedAbout(anchoredOn(scene, camera, column.page), { x: 0, y: screenY }, column.zoom);
  const x = centreOf(safeBox(scene)).x - centreOf(areaOnScreen(scene, zoomed, column)).x;
  return constrain(scene, shifted(zoomed, { x, y: 0 }));
}

export function openColumn(scene: Scene, column: Column, end: 'head' | 'foot'): Camera {
  const clear = clearBox(scene);
  const origin = { page: column.page, x: 0, y: 0, zoom: column.zoom };
  const area = areaOnScreen(scene, origin, column);
  const y = end === 'head' ? clear.y + COLUMN_MARGIN - area.y : clear.y + clear.h - COLUMN_MARGIN - area.y - area.h;
  return fitColumn(scene, { ...origin, y }, column, 0);
}

/** How much of the screen a column takes, marked down by how much of its width is cut off. */
export function prominenceOf(scene: Scene, camera: Camera, column: PageArea): number {
  if (!layOutPages(scene, camera).some(({ page }) => page === column.page)) return 0;
  const [area, clear] = [areaOnScreen(scene, camera, column), clearBox(scene)];
  const across = Math.min(area.x + area.w, clear.x + clear.w) - Math.max(area.x, clear.x);
  const down = Math.min(area.y + area.h, clear.y + clear.h) - Math.max(area.y, clear.y);
  return across > 0 && down > 0 ? (across * across * down) / area.w : 0;
}
