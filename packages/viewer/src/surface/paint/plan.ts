import type { Rect, Size } from '@reader/pages';
import { type Camera, fittedSize, type PageBox, layOutPages, type Scene, shifted } from '../layout/camera.ts';
import { bandsBetween, cappedSize, scaled, tilesInView } from './tiles.ts';

/** Pictures out of sight are planned only while all the pictures together stay under this. */
export const PICTURE_BUDGET_BYTES = 96 * 2 ** 20;
/** How many pages are made ahead of those in view, unzoomed. A column has part of its next page in view already. */
const PAGES_AHEAD = { inColumn: 2, oneAtATime: 3 };
/** In a zoomed column, tiles are made this many screens ahead. */
const SCREENS_AHEAD = 0.4;
/** Bands are made this many screens from the view. */
const BAND_REACH = { next: 1, ahead: 1.5, behind: 0.5 };

/** In view, the next to come into view, or further off. */
type Need = 'now' | 'next' | 'later';

export interface PictureTask {
  /** A whole page at its fitted size, or a screenful; a tile of it at the zoom; or a band of a reflowed page in a column. */
  kind: 'whole' | 'tile' | 'band';
  page: number;
  size: Size;
  tile: Rect;
  need: Need;
}

export type Task = PictureTask | { kind: 'frame' | 'text' | 'blocks'; page: number };

export interface PlanInput {
  scene: Scene;
  camera: Camera;
  /** The page being read. */
  focus: number;
  /** What is on the screen now. During a turn that is two pages. */
  visible: readonly PageBox[];
  travel: 1 | -1;
  /** While zooming, tiles would be out of date before they were made. Text waits for rest. */
  motion: 'none' | 'moving' | 'zooming';
  pixelRatio: number;
  /** Where a step in the direction of travel leads. */
  next: Camera | null;
  /** Steps go from column to column, so they can't be taken before a page's blocks are found. */
  followsColumns: boolean;
  isSettled(page: number): boolean;
}

export const bytesOf = ({ tile }: PictureTask): number => 4 * tile.w * tile.h;

/** Everything that should exist for this view, most urgent first. Whatever is not listed can be cancelled or dropped. */
export function planWork(input: PlanInput): Task[] {
  const { scene, camera, focus, visible, travel, motion, pixelRatio, isSettled, next, followsColumns } = input;
  const screen = { x: 0, y: 0, w: scene.viewport.width, h: scene.viewport.height };
  const wholeSize = (page: number): Size => cappedSize(scaled(fittedSize(scene, page), pixelRatio));

  /** A page in a column may appear only when no page between it and the reader can still change size and push it. */
  function isFixed(page: number): boolean {
    for (let at = page; scene.continuous && at !== focus; at += Math.sign(focus - page))
      if (!isSettled(at)) return false;
    return isSettled(scene.continuous ? focus : page);
  }

  function whole(page: number, need: Need): Task[] {
    if (!isFixed(page)) return [{ kind: 'frame', page }];
    const wrapped = scene.wrappedShapeOf(page);
    if (wrapped) {
      const size = scaled(wrapped.size, pixelRatio);
      if (!wrapped.screenful) return [];
      const [y, bottom] = [wrapped.screenful.top, wrapped.screenful.bottom].map((at) =>
        Math.min(size.height, Math.round(at * pixelRatio)),
      ) as [number, number];
      return [{ kind: 'whole', page, size, tile: { x: 0, y, w: size.width, h: Math.max(1, bottom - y) }, need }];
    }
    const size = wholeSize(page);
    return [{ kind: 'whole', page, size, tile: { x: 0, y: 0, w: size.width, h: size.height }, need }];
  }

  function tiles({ page, box }: PageBox, need: Need): Task[] {
    if (motion === 'zooming' || !isFixed(page) || scene.wrappedShapeOf(page)) return [];
    const size = scaled(scaled({ width: box.w, height: box.h }, 1), pixelRatio);
    if (size.width <= wholeSize(page).width) return [];
    return tilesInView(size, box, screen).map((tile) => ({ kind: 'tile', page, size, tile, need }));
  }

  /** The bands that lie within so many screens of the view, in the direction of travel or against it. */
  function bands(screens: number, need: Need): Task[] {
    if (!scene.continuous) return [];
    const reach = travel * screens * screen.h;
    const [top, bottom] = [Math.min(0, reach), screen.h + Math.max(0, reach)];
    const found = layOutPages(scene, camera, top, bottom).flatMap(({ page, box }): Task[] => {
      const wrapped = scene.wrappedShapeOf(page);
      if (!wrapped || !isFixed(page)) return [];
      const size = scaled(wrapped.size, pixelRatio);
      const rows = bandsBetween(size, (top - box.y) / box.h, (bottom - box.y) / box.h);
      return rows.map((tile) => ({ kind: 'band', page, size, tile, need }));
    });
    return reach < 0 ? found.reverse() : found;
  }

  const pages = visible.map(({ page }) => page);
  const [first, last] = [Math.min(...pages), Math.max(...pages)];
  /** The pages of each of the next views. */
  function beyond(way: 1 | -1, count: number, from = way > 0 ? last : first): (readonly number[])[] {
    const page = count > 0 ? scene.beside(from, way) : null;
    if (page === null) return [];
    const group = scene.groupOf(page);
    return [group, ...beyond(way, count - group.length, group.at(way > 0 ? -1 : 0))];
  }
  const [ahead = [], second = [], ...further] = beyond(
    travel,
    Math.ceil((scene.continuous ? PAGES_AHEAD.inColumn : PAGES_AHEAD.oneAtATime) / Math.max(1, camera.zoom)),
  );
  const behind = beyond(travel > 0 ? -1 : 1, 1).flat();
  const inView = [...visible].sort((a, b) => Math.abs(a.page - focus) - Math.abs(b.page - focus));

  /** Tiles for another zoom are not made ahead on a page in view, where they would cover the right ones. */
  function nextView(): PageBox[] {
    if (scene.continuous && (!followsColumns || motion !== 'none'))
      return layOutPages(scene, shifted(camera, { x: 0, y: -travel * SCREENS_AHEAD * screen.h }));
    return next
      ? layOutPages(scene, next).filter(({ page }) => next.zoom === camera.zoom || !pages.includes(page))
      : [];
  }

  const blocks = (wanted: boolean, ...of: number[]): Task[] =>
    of.flatMap((page) => (wanted ? [{ kind: 'blocks' as const, page }] : []));

  const candidates: Task[] = [
    ...inView.flatMap(({ page }) => whole(page, 'now')),
    ...inView.flatMap((laid) => tiles(laid, 'now')),
    ...bands(0, 'now'),
    ...blocks(followsColumns, ...pages, ...ahead),
    ...bands(BAND_REACH.next, 'next'),
    ...ahead.flatMap((page) => whole(page, 'next')),
    ...inView.flatMap(({ page }) => (motion === 'none' && isFixed(page) ? [{ kind: 'text' as const, page }] : [])),
    ...nextView().flatMap((laid) => tiles(laid, 'next')),
    ...bands(BAND_REACH.ahead, 'next'),
    ...bands(-BAND_REACH.behind, 'later'),
    ...[...second, ...behind, ...further.flat()].flatMap((page) => whole(page, 'later')),
    ...blocks(followsColumns, ...behind),
    ...blocks(motion === 'none', ...pages),
  ];
  return withinBudget(candidates);
}

export const isPicture = (task: Task): task is PictureTask => 'tile' in task;

export const taskKey = (task: Task): string =>
  isPicture(task)
    ? `${task.kind} ${task.page} ${task.size.width}x${task.size.height} ${task.tile.x},${task.tile.y}`
    : `${task.kind} ${task.page}`;

function withinBudget(candidates: Task[]): Task[] {
  const seen = new Set<string>();
  let bytes = 0;
  return candidates.filter((task) => {
    const key = taskKey(task);
    if (seen.has(key)) return false;
    seen.add(key);
    if (!isPicture(task)) return true;
    bytes += bytesOf(task);
    return task.need === 'now' || bytes <= PICTURE_BUDGET_BYTES;
  });
}
