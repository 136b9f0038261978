import { clamp, type Direction, type Insets, type Point, type Rect, type Size } from '@reader/pages';
import type { Screenful } from '../reflow/screenfuls.ts';

export const MAX_ZOOM = 8;
export const PAGE_GAP = 8;
/** Above and below the text of a screenful. */
export const SCREENFUL_MARGIN = 10;
/** Between a facing page and the spine, since a cropped page has hardly any margin. */
const SPINE_MARGIN = 12;
/** In a wide window a scrolled page stops growing here. */
const MAX_COLUMN_WIDTH = 1000;
/** Lets the last page's foot scroll clear of the app's bottom bar. */
const END_ROOM = 104;
/** However odd a sheet's shape, a screen holds few pages and a page is no longer than a browser can lay out. */
const MIN_PAGE_HEIGHT = 48;
const MAX_PAGE_HEIGHT = 1_000_000;
/** A page that would fill less than this share of the screen's width if it were shown whole is scrolled instead. */
const NARROWEST_SHARE = 0.3;
/** On a screen lower than this, a page that would fill less than this share of its width is fitted to the width. */
const SIDEWAYS_HEIGHT = 500;
const SIDEWAYS_SHARE = 0.65;
/** Bars that leave less than this are taken no notice of. */
const MIN_CLEAR_HEIGHT = 60;

/** A reflowed page has a size of its own, and where pages turn only a screenful of it shows. */
export interface WrappedShape {
  size: Size;
  screenful: Screenful | null;
}

/** All that layout needs to know. Screen lengths are CSS pixels, and pages are numbered as in `ShownPages`. */
export interface Scene {
  viewport: Size;
  safeArea: Insets;
  /** How much of the screen's top and bottom the app's bars hide. */
  covered: Pick<Insets, 'top' | 'bottom'>;
  /** How much of the safe area's foot a bar hides while pages are turned. A page that is shown whole is fitted above it. */
  reserved: number;
  /** One column of pages, as opposed to one page at a time. */
  continuous: boolean;
  direction: Direction;
  pageCount: number;
  /** Only its proportions count. It may be an estimate that changes later. */
  shapeOf(page: number): Size;
  /** Null for a page that shows as printed. */
  wrappedShapeOf(page: number): WrappedShape | null;
  /** A page's print in reading order, in fractions of the page. Null until it has been found. */
  blocksOf(page: number): readonly Rect[] | null;
  /** The next page or the one before, and null at the book's ends. */
  beside(page: number, by: 1 | -1): number | null;
  /** The page and any that faces it, in reading order. */
  groupOf(page: number): readonly number[];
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

export function safeBox({ viewport, safeArea }: Pick<Scene, 'viewport' | 'safeArea'>): Rect {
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
  const wrapped = scene.wrappedShapeOf(page);
  if (wrapped) return wrapped.size;
  const shape = scene.shapeOf(page);
  const safe = safeBox(scene);
  const ratio = shape.height / shape.width;
  const isSideways = safe.h < SIDEWAYS_HEIGHT && safe.w > safe.h && safe.h / ratio < SIDEWAYS_SHARE * safe.w;
  const isTall = safe.h / ratio < NARROWEST_SHARE * Math.min(safe.w, safe.h);
  const widest = scene.continuous || isSideways || isTall ? MAX_COLUMN_WIDTH : (safe.h - scene.reserved) / ratio;
  const room = scene.groupOf(page).length > 1 ? safe.w / 2 - SPINE_MARGIN : safe.w;
  const width = Math.max(1, Math.floor(Math.min(room, widest, MAX_PAGE_HEIGHT / ratio)));
  return { width, height: clamp(Math.round(width * ratio), scene.continuous ? MIN_PAGE_HEIGHT : 1, MAX_PAGE_HEIGHT) };
}

export function boxOf(scene: Scene, { page, x, y, zoom }: Camera): Rect {
  const { width, height } = fittedSize(scene, page);
  return { x, y, w: width * zoom, h: height * zoom };
}

/** What is kept on the screen where pages turn: a page, its screenful, or two pages about their spine. */
export function extentOf(scene: Scene, camera: Camera): Rect {
  const { page, zoom } = camera;
  const box = boxOf(scene, camera);
  const screenful = scene.wrappedShapeOf(page)?.screenful;
  if (screenful) return { ...box, y: box.y + (screenful.top - SCREENFUL_MARGIN) * zoom, h: safeBox(scene).h * zoom };
  const group = scene.groupOf(page);
  if (group.length === 1) return box;
  const sizes = group.map((each) => fittedSize(scene, each));
  const [half, h] = [
    (Math.max(...sizes.map(({ width }) => width)) + SPINE_MARGIN) * zoom,
    Math.max(...sizes.map(({ height }) => height)) * zoom,
  ];
  const isLeft = (page === group[0]) === (scene.direction === 'ltr');
  return {
    x: box.x + (isLeft ? box.w + SPINE_MARGIN * zoom : -SPINE_MARGIN * zoom) - half,
    y: box.y + (box.h - h) / 2,
    w: 2 * half,
    h,
  };
}

const pitchOf = (scene: Scene, page: number, zoom: number): number =>
  (fittedSize(scene, page).height + PAGE_GAP) * zoom;

/** The same view, measured from another page of the column, or from the facing one. */
export function anchoredOn(scene: Scene, camera: Camera, target: number): Camera {
  if (target === camera.page) return camera;
  if (!scene.continuous) {
    const moved = { ...camera, page: target };
    const [from, to] = [extentOf(scene, camera), extentOf(scene, moved)];
    return shifted(moved, { x: from.x - to.x, y: from.y - to.y });
  }
  let { page, y } = camera;
  while (page < target) y += pitchOf(scene, page++, camera.zoom);
  while (page > target) y -= pitchOf(scene, --page, camera.zoom);
  // A page kept as printed may be wider than the reflowed ones around it.
  const widening = (fittedSize(scene, target).width - fittedSize(scene, camera.page).width) * camera.zoom;
  return { ...camera, page, x: camera.x - widening / 2, y };
}

/** The same view, measured from the page that crosses this height on the screen. A gap belongs to the page above. */
export function anchoredAt(scene: Scene, camera: Camera, screenY: number): Camera {
  if (!scene.continuous) return camera;
  let { page, y } = camera;
  while (page > 0 && y > screenY) y -= pitchOf(scene, --page, camera.zoom);
  while (page < scene.pageCount - 1 && y + pitchOf(scene, page, camera.zoom) <= screenY) {
    y += pitchOf(scene, page++, camera.zoom);
  }
  return anchoredOn(scene, camera, page);
}

/** The pages that lie between two heights on the screen, from the top. */
export function layOutPages(scene: Scene, camera: Camera, top = 0, bottom = scene.viewport.height): PageBox[] {
  if (!scene.continuous)
    return scene.groupOf(camera.page).map((page) => ({ page, box: boxOf(scene, anchoredOn(scene, camera, page)) }));
  const laid: PageBox[] = [];
  let next = anchoredAt(scene, camera, top);
  while (next.y < bottom || laid.length === 0) {
    laid.push({ page: next.page, box: boxOf(scene, next) });
    if (next.page === scene.pageCount - 1) break;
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
  const extent = extentOf(scene, camera);
  const x = camera.x - extent.x + confine(extent.x, extent.w, safe.x, safe.w);
  if (!scene.continuous) {
    const usual = confine(extent.y, extent.h, safe.y, safe.h);
    const y = clamp(extent.y, Math.min(usual, clear.y + clear.h - extent.h), Math.max(usual, clear.y));
    return { ...camera, x, y: camera.y - extent.y + y };
  }
  const floor = Math.min(safe.y + safe.h - END_ROOM, clear.y + clear.h);
  const last = anchoredAt(scene, camera, floor);
  const shortfall = last.page === scene.pageCount - 1 ? Math.max(0, floor - last.y - boxOf(scene, last).h) : 0;
  const first = anchoredAt(scene, { ...camera, y: camera.y + shortfall }, clear.y);
  const excess = first.page === 0 ? Math.max(0, first.y - clear.y) : 0;
  return { ...camera, x, y: camera.y + shortfall - excess };
}

/** Where pages turn, all of this one's height shows at once. */
export const fitsScreen = (scene: Scene, camera: Camera): boolean =>
  !scene.continuous && extentOf(scene, camera).h <= safeBox(scene).h + 1;

/** As `constrain`, but a page that fits the screen lies in the middle, or as near as lasting bars let it. */
export function constrainCentred(scene: Scene, camera: Camera): Camera {
  if (!fitsScreen(scene, camera)) return constrain(scene, camera);
  const centred = constrain({ ...scene, covered: { top: 0, bottom: 0 } }, camera);
  const [safe, { y, h }] = [safeBox(scene), extentOf(scene, centred)];
  const up = Math.max(0, y + h - (safe.y + safe.h - scene.reserved));
  return shifted(centred, { x: 0, y: Math.max(-up, clearBox(scene).y - y) });
}

export const shifted = (camera: Camera, by: Point): Camera => ({ ...camera, x: camera.x + by.x, y: camera.y + by.y });

/** Whether the way from one view to another is a slide or a curl, as opposed to a move across the same paper. */
export const turnsLeaf = (scene: Scene, from: Camera, to: Camera): boolean =>
  !scene.continuous && !scene.groupOf(from.page).includes(to.page);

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
