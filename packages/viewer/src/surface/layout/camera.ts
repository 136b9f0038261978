import { clamp, type Direction, type Insets, type Point, type Rect, type Size } from '@reader/pages';

export const MAX_ZOOM = 8;
export const PAGE_GAP = 8;
/** In a wide window a scrolled page stops growing here. */
const MAX_COLUMN_WIDTH = 1000;
/** Lets the last page's foot scroll clear of the app's bottom bar. */
const END_ROOM = 104;
/** However odd a sheet's shape, a screen holds few pages and a page is no longer than a browser can lay out. */
const MIN_PAGE_HEIGHT = 48;
const MAX_PAGE_HEIGHT = 50_000;
/** On a screen lower than this, a page that would fill less than this share of its width is fitted to the width. */
const SIDEWAYS_HEIGHT = 500;
const SIDEWAYS_SHARE = 0.65;
/** Bars that leave less than this are taken no notice of. */
const MIN_CLEAR_HEIGHT = 60;

/** All that layout needs to know. Screen lengths are CSS pixels. */
export interface Scene {
  viewport: Size;
  safeArea: Insets;
  /** How much of the screen's top and bottom the app's bars hide. It changes no page's size. */
  covered: Pick<Insets, 'top' | 'bottom'>;
  /** One column of pages, as opposed to one page at a time. */
  continuous: boolean;
  direction: Direction;
  pageCount: number;
  /** Only its proportions count. It may be an estimate that changes later. */
  shapeOf(page: number): Size;
  /** A page's print in reading order, in fractions of the page. Null until it has been found. */
  blocksOf(page: number): readonly Rect[] | null;
  /** The next page or the one before, and null at the book's ends. */
  beside(page: number, by: 1 | -1): number | null;
}

/**
 * Where one page's top left corner lies on the screen. The other pages are laid out from that one, so the cost does
 * not depend on the book's length, and nothing moves when a page out of sight changes size.
 */
export interface Camera extends Point {
  page: number;
  zoom: number;
}

export interface PageBox {
  page: number;
  box: Rect;
}

export function safeBox({ viewport, safeArea }: Scene): Rect {
  const { top, right, bottom, left } = safeArea;
  const [w, h] = [viewport.width - left - right, viewport.height - top - bottom];
  return { x: left, y: top, w: Math.max(1, w), h: Math.max(1, h) };
}

/** The part of the safe area that no bar hides. */
export function clearBox(scene: Scene): Rect {
  const safe = safeBox(scene);
  const top = Math.max(safe.y, scene.covered.top);
  const bottom = Math.min(safe.y + safe.h, scene.viewport.height - scene.covered.bottom);
  return bottom - top < MIN_CLEAR_HEIGHT ? safe : { ...safe, y: top, h: bottom - top };
}

/** In whole pixels, so that a picture's pixels meet the screen's. */
export function fittedSize(scene: Scene, page: number): Size {
  const shape = scene.shapeOf(page);
  const safe = safeBox(scene);
  const ratio = shape.height / shape.width;
  const isSideways = safe.h < SIDEWAYS_HEIGHT && safe.w > safe.h && safe.h / ratio < SIDEWAYS_SHARE * safe.w;
  const widest = scene.continuous || isSideways ? MAX_COLUMN_WIDTH : safe.h / ratio;
  const width = Math.max(1, Math.floor(Math.min(safe.w, widest)));
  return { width, height: clamp(Math.round(width * ratio), scene.continuous ? MIN_PAGE_HEIGHT : 1, MAX_PAGE_HEIGHT) };
}

export function boxOf(scene: Scene, { page, x, y, zoom }: Camera): Rect {
  const { width, height } = fittedSize(scene, page);
  return { x, y, w: width * zoom, h: height * zoom };
}

const pitchOf = (scene: Scene, page: number, zoom: number): number =>
  (fittedSize(scene, page).height + PAGE_GAP) * zoom;

/** The same view of a column, measured from another page. */
export function anchoredOn(scene: Scene, camera: Camera, target: number): Camera {
  let { page, y } = camera;
  while (page < target) y += pitchOf(scene, page++, camera.zoom);
  while (page > target) y -= pitchOf(scene, --page, camera.zoom);
  return { ...camera, page, y };
}

/** The same view, measured from the page that crosses this height on the screen. A gap belongs to the page above. */
export function anchoredAt(scene: Scene, camera: Camera, screenY: number): Camera {
  if (!scene.continuous) return camera;
  let { page, y } = camera;
  while (page > 0 && y > screenY) y -= pitchOf(scene, --page, camera.zoom);
  while (page < scene.pageCount - 1 && y + pitchOf(scene, page, camera.zoom) <= screenY) {
    y += pitchOf(scene, page++, camera.zoom);
  }
  return { ...camera, page, y };
}

/** The pages that lie between two heights on the screen, from the top. */
export function layOutPages(scene: Scene, camera: Camera, top = 0, bottom = scene.viewport.height): PageBox[] {
  if (!scene.continuous) return [{ page: camera.page, box: boxOf(scene, camera) }];
  const laid: PageBox[] = [];
  let next = anchoredAt(scene, camera, top);
  while (next.page < scene.pageCount && (next.y < bottom || laid.length === 0)) {
    laid.push({ page: next.page, box: boxOf(scene, next) });
    next = anchoredOn(scene, next, next.page + 1);
  }
  return laid;
}

/** Centres what fits in the room, and keeps what does not fit from leaving a gap. */
function confine(position: number, length: number, start: number, room: number): number {
  return length <= room ? start + (room - length) / 2 : clamp(position, start + room - length, start);
}

/** The nearest view that shows nothing beyond the page's edges or the book's ends, but what the bars hide. */
export function constrain(scene: Scene, camera: Camera): Camera {
  const [safe, clear] = [safeBox(scene), clearBox(scene)];
  const { w, h } = boxOf(scene, camera);
  const x = confine(camera.x, w, safe.x, safe.w);
  if (!scene.continuous) {
    const usual = confine(camera.y, h, safe.y, safe.h);
    return { ...camera, x, y: clamp(camera.y, Math.min(usual, clear.y + clear.h - h), Math.max(usual, clear.y)) };
  }
  const floor = Math.min(safe.y + safe.h - END_ROOM, clear.y + clear.h);
  const last = anchoredAt(scene, camera, floor);
  const shortfall = last.page === scene.pageCount - 1 ? Math.max(0, floor - last.y - boxOf(scene, last).h) : 0;
  const first = anchoredAt(scene, { ...camera, y: camera.y + shortfall }, clear.y);
  const excess = first.page === 0 ? Math.max(0, first.y - clear.y) : 0;
  return { ...camera, x, y: camera.y + shortfall - excess };
}

/** As `constrain`, but a single page that fits the screen lies in the middle, whatever the bars hide. */
export function constrainCentred(scene: Scene, camera: Camera): Camera {
  const fits = !scene.continuous && boxOf(scene, camera).h <= safeBox(scene).h;
  return constrain(fits ? { ...scene, covered: { top: 0, bottom: 0 } } : scene, camera);
}

export const shifted = (camera: Camera, by: Point): Camera => ({ ...camera, x: camera.x + by.x, y: camera.y + by.y });

/** Whether the way from one view to another is a slide or a curl, as opposed to a move across the same paper. */
export const turnsLeaf = (scene: Scene, from: Camera, to: Camera): boolean =>
  !scene.continuous && from.page !== to.page;

/** Whether the view has no room left to move this way: 1 is down the page or the book. */
export function isAtLimit(scene: Scene, camera: Camera, way: 1 | -1): boolean {
  return (camera.y - constrain(scene, shifted(camera, { x: 0, y: -way })).y) * way < 0.5;
}

/** Changes the zoom while the point under `centre` stays where it is. */
export function zoomedAbout(camera: Camera, centre: Point, zoom: number): Camera {
  const factor = zoom / camera.zoom;
  const [x, y] = [centre.x + (camera.x - centre.x) * factor, centre.y + (camera.y - centre.y) * factor];
  return { page: camera.page, x, y, zoom };
}

/** A view part of the way between two that are measured from the same page. */
export function blend(from: Camera, to: Camera, share: number): Camera {
  const mix = (key: 'x' | 'y' | 'zoom'): number => from[key] + (to[key] - from[key]) * share;
  return { page: to.page, x: mix('x'), y: mix('y'), zoom: mix('zoom') };
}

export const fractionIn = (box: Rect, { x, y }: Point): Point => ({ x: (x - box.x) / box.w, y: (y - box.y) / box.h });

export const pointIn = (box: Rect, { x, y }: Point): Point => ({ x: box.x + x * box.w, y: box.y + y * box.h });

export const rectIn = (box: Rect, rect: Rect): Rect => ({
  ...pointIn(box, rect),
  w: rect.w * box.w,
  h: rect.h * box.h,
});
