import { centreOf, clamp, type Point, type Rect } from '@reader/pages';
import {
  anchoredAt,
  anchoredOn,
  boxOf,
  type Camera,
  clearBox,
  constrain,
  constrainCentred,
  extentOf,
  fitsScreen,
  fractionIn,
  isAtLimit,
  PAGE_GAP,
  pointIn,
  rectIn,
  safeBox,
  SCREENFUL_MARGIN,
  type Scene,
  shifted,
} from './camera.ts';

/** How far in from the top, and from the side where lines begin, the reader's place is taken. */
const READING_SHARE = 0.25;
/** A step through a long page repeats this share of the screen, or a line of a usual page at its width if that is more. */
const REPEATED_SHARE = 0.12;
const LINE_TO_WIDTH = 0.03;
/** Between a bar and what is brought clear of it: room for a selection's handle. */
const BAR_CLEARANCE = 24;

/** A page and a point on it, in fractions of the page as shown. */
export interface Spot extends Point {
  page: number;
}

/** It moves down with the pages when a bar covers the top of the screen. */
export function readingPoint(scene: Pick<Scene, 'viewport' | 'safeArea' | 'direction' | 'covered'>): Point {
  const safe = safeBox(scene);
  return pointIn(
    { ...safe, y: Math.max(safe.y, scene.covered.top) },
    { x: scene.direction === 'rtl' ? 1 - READING_SHARE : READING_SHARE, y: READING_SHARE },
  );
}

/** The point of this page that is nearest to the reading point. */
export function spotOn(scene: Scene, camera: Camera, page: number): Spot {
  const { x, y } = fractionIn(boxOf(scene, anchoredOn(scene, camera, page)), readingPoint(scene));
  const { size, screenful } = scene.wrappedShapeOf(page) ?? {};
  // A short screenful ends above the reading point, and what lies there belongs to the next.
  const lowest = size && screenful ? Math.max(screenful.top + 1, screenful.bottom - SCREENFUL_MARGIN) / size.height : 1;
  return { page, x: clamp(x, 0, 1), y: clamp(y, 0, lowest) };
}

/** Facing pages count as the first of them, but the last two must count as the book's end. */
const pageCountedAs = (scene: Scene, page: number): number =>
  scene.groupOf(page).at(-1) === scene.pageCount - 1 ? scene.pageCount - 1 : page;

/** The first and last pages may never reach the reading point, so the book's ends count as them. */
export function currentPage(scene: Scene, camera: Camera, travel: 1 | -1): number {
  if (!scene.continuous) return camera.page;
  const [atStart, atEnd] = [isAtLimit(scene, camera, -1), isAtLimit(scene, camera, 1)];
  if (atEnd && (travel > 0 || !atStart)) return scene.pageCount - 1;
  return atStart ? 0 : anchoredAt(scene, camera, readingPoint(scene).y).page;
}

/** Brings a spot to a point of the screen. A spot on a page's top edge means the page, which goes to the top. */
export function aimAt(scene: Scene, spot: Spot, zoom: number, { x, y } = readingPoint(scene)): Camera {
  const origin: Camera = { page: spot.page, x: 0, y: 0, zoom };
  const within = pointIn(boxOf(scene, origin), spot);
  return constrainCentred(scene, { ...origin, x: x - within.x, y: spot.y > 0 ? y - within.y : clearBox(scene).y });
}

/** A page's head or foot, at the same zoom and the same distance across. */
export function openPage(scene: Scene, camera: Camera, page: number, end: 'head' | 'foot' = 'head'): Camera {
  const clear = clearBox(scene);
  const origin = { ...(scene.continuous ? camera : anchoredOn(scene, camera, page)), page, y: 0 };
  const { y, h } = extentOf(scene, origin);
  return constrainCentred(scene, { ...origin, y: (end === 'head' ? clear.y : clear.y + clear.h - h) - y });
}

export function screenfulAt(scene: Scene, camera: Camera): number {
  const { h } = clearBox(scene);
  return h - clamp(LINE_TO_WIDTH * boxOf(scene, camera).w, REPEATED_SHARE * h, h / 2);
}

export interface PageStep {
  camera: Camera;
  entered?: { page: number; end: 'head' | 'foot' };
}

/** One step that takes no notice of columns: to the next page, or by one screenful where that would skip print. */
export function stepThroughPages(scene: Scene, camera: Camera, page: number, by: 1 | -1): PageStep | null {
  const clear = clearBox(scene);
  const beyond = scene.beside(scene.groupOf(page).at(by > 0 ? -1 : 0)!, by);
  const target = beyond === null ? null : pageCountedAs(scene, scene.groupOf(beyond)[0]!);
  const screenful = { camera: constrain(scene, shifted(camera, { x: 0, y: -by * screenfulAt(scene, camera) })) };
  const enter = (to: number, end: 'head' | 'foot'): PageStep => ({
    camera: openPage(scene, camera, to, end),
    entered: { page: to, end },
  });
  if (!scene.continuous) {
    if (!fitsScreen(scene, camera) && !isAtLimit(scene, camera, by)) return screenful;
    return target === null ? null : enter(target, by > 0 ? 'head' : 'foot');
  }
  if (target === null) return screenful;
  const head = anchoredOn(scene, camera, target);
  const { h } = boxOf(scene, head);
  const isNear =
    by > 0 ? head.y <= clear.y + clear.h : h <= clear.h && head.y + h >= clear.y - PAGE_GAP * camera.zoom - 1;
  return isNear || (by < 0 && head.y >= clear.y - clear.h) ? enter(target, 'head') : screenful;
}

/** Moves no more than it must: an area of the camera's page that is in plain view stays put. */
export function reveal(scene: Scene, camera: Camera, area: Rect): Camera {
  const [safe, clear] = [safeBox(scene), clearBox(scene)];
  const shown = rectIn(boxOf(scene, camera), area);
  const fitsAcross = shown.x >= safe.x && shown.x + shown.w <= safe.x + safe.w;
  const fitsDown = shown.y >= clear.y + BAR_CLEARANCE && shown.y + shown.h <= clear.y + clear.h - BAR_CLEARANCE;
  const x = fitsAcross ? 0 : shown.w > safe.w ? 0 : centreOf(safe).x - centreOf(shown).x;
  // Where pages turn, one that fits the screen moves only to get out from under a bar.
  const staysPut = fitsDown || fitsScreen(scene, camera);
  return bringClear(scene, shifted(camera, { x, y: staysPut ? 0 : readingPoint(scene).y - shown.y }), area);
}

/** The least move up or down that shows an area of the camera's page between the bars. Of a tall one, its top. */
export function bringClear(scene: Scene, camera: Camera, area: Rect): Camera {
  const clear = clearBox(scene);
  const shown = rectIn(boxOf(scene, camera), area);
  const up = Math.min(0, clear.y + clear.h - BAR_CLEARANCE - shown.y - shown.h);
  return constrain(scene, shifted(camera, { x: 0, y: Math.max(up, clear.y + BAR_CLEARANCE - shown.y) }));
}
