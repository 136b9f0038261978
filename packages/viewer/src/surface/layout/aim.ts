import { centreOf, clamp, type Point, type Rect } from '@reader/pages';
import {
  anchoredAt,
  anchoredOn,
  boxOf,
  type Camera,
  constrain,
  fractionIn,
  isAtLimit,
  MAX_ZOOM,
  pointIn,
  rectIn,
  safeBox,
  type Scene,
  shifted,
  zoomedAbout,
} from './camera.ts';

/** How far in from the top, and from the side where lines begin, the reader's place is taken. */
const READING_SHARE = 0.25;
/** A step through a page longer than the screen repeats a line or two. */
const SCREENFUL = 0.88;
const COLUMN_MARGIN = 8;
/** Below this, fitting a column would hardly be noticed, and a double tap enlarges by `PLAIN_ZOOM` instead. */
const MIN_COLUMN_ZOOM = 1.08;
const PLAIN_ZOOM = 2;

/** A page and a point on it, in fractions of the page as shown. */
export interface Spot extends Point {
  page: number;
}

export function readingPoint(scene: Scene): Point {
  return pointIn(safeBox(scene), {
    x: scene.direction === 'rtl' ? 1 - READING_SHARE : READING_SHARE,
    y: READING_SHARE,
  });
}

/** The point of this page that is nearest to the reading point. */
export function spotOn(scene: Scene, camera: Camera, page: number): Spot {
  const { x, y } = fractionIn(boxOf(scene, anchoredOn(scene, camera, page)), readingPoint(scene));
  return { page, x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

/** The first and last pages may never reach the reading point, so the book's ends count as them. */
export function currentPage(scene: Scene, camera: Camera, travel: 1 | -1): number {
  if (!scene.continuous) return camera.page;
  const [atStart, atEnd] = [isAtLimit(scene, camera, -1), isAtLimit(scene, camera, 1)];
  if (atEnd && (travel > 0 || !atStart)) return scene.pageCount - 1;
  return atStart ? 0 : anchoredAt(scene, camera, readingPoint(scene).y).page;
}

/** Brings a spot to the reading point. A spot on a page's top edge means the page, which goes to the top. */
export function aimAt(scene: Scene, spot: Spot, zoom: number): Camera {
  const origin: Camera = { page: spot.page, x: 0, y: 0, zoom };
  const within = pointIn(boxOf(scene, origin), spot);
  const { x, y } = readingPoint(scene);
  return constrain(scene, { ...origin, x: x - within.x, y: spot.y > 0 ? y - within.y : safeBox(scene).y });
}

/** A page's head or foot, at the same zoom and the same distance across. */
export function openPage(scene: Scene, camera: Camera, page: number, end: 'head' | 'foot' = 'head'): Camera {
  const safe = safeBox(scene);
  const box = boxOf(scene, { ...camera, page });
  return constrain(scene, { ...camera, page, y: end === 'head' ? safe.y : safe.y + safe.h - box.h });
}

/** One turn in a column: the head of the next page, or one screenful where that would skip print. */
export function stepColumn(scene: Scene, camera: Camera, page: number, by: 1 | -1): { camera: Camera; page?: number } {
  const safe = safeBox(scene);
  const target = clamp(page + by, 0, scene.pageCount - 1);
  const head = anchoredOn(scene, camera, target);
  const isNear = by > 0 ? head.y <= safe.y + safe.h : head.y + boxOf(scene, head).h >= 0 || head.y >= -safe.h;
  const fits = by > 0 || boxOf(scene, head).h <= safe.h;
  if (target !== page && isNear && fits) return { camera: openPage(scene, camera, target), page: target };
  return { camera: constrain(scene, shifted(camera, { x: 0, y: -by * safe.h * SCREENFUL })) };
}

/** Moves no more than it must: an area of the camera's page that is in plain view stays put. */
export function reveal(scene: Scene, camera: Camera, area: Rect): Camera {
  const safe = safeBox(scene);
  const shown = rectIn(boxOf(scene, camera), area);
  // The app's bars cover the top and the bottom.
  const clear = rectIn(safe, { x: 0, y: 0.12, w: 1, h: 0.7 });
  const fitsAcross = shown.x >= clear.x && shown.x + shown.w <= clear.x + clear.w;
  const fitsDown = shown.y >= clear.y && shown.y + shown.h <= clear.y + clear.h;
  const x = fitsAcross ? 0 : shown.w > safe.w ? 0 : centreOf(safe).x - centreOf(shown).x;
  return constrain(scene, shifted(camera, { x, y: fitsDown ? 0 : readingPoint(scene).y - shown.y }));
}

/** Fits a column of the camera's page to the screen's width. The line under the finger stays there. */
export function fitColumn(scene: Scene, camera: Camera, finger: Point, column: Rect | null): Camera {
  const safe = safeBox(scene);
  const width = column ? rectIn(boxOf(scene, camera), column).w / camera.zoom : Infinity;
  const zoom = Math.min(MAX_ZOOM, (safe.w - 2 * COLUMN_MARGIN) / width);
  if (!column || zoom < MIN_COLUMN_ZOOM) return constrain(scene, zoomedAbout(camera, finger, PLAIN_ZOOM));
  const zoomed = zoomedAbout(camera, finger, zoom);
  const x = centreOf(safe).x - centreOf(rectIn(boxOf(scene, zoomed), column)).x;
  return constrain(scene, shifted(zoomed, { x, y: 0 }));
}
