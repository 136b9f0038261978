import { centreOf, type Point, type Rect, WHOLE } from '@reader/pages';
import { openPage, screenfulAt, type Spot, stepThroughPages } from './aim.ts';
import {
  anchoredOn,
  boxOf,
  type Camera,
  clearBox,
  constrain,
  fractionIn,
  layOutPages,
  safeBox,
  SCREENFUL_MARGIN,
  type Scene,
  shifted,
  zoomedAbout,
} from './camera.ts';
import {
  areaOnScreen,
  type Column,
  COLUMN_MARGIN,
  columnNear,
  columnsOf,
  fitColumn,
  openColumn,
  prominenceOf,
} from './columns.ts';
import type { Destination } from './position.ts';

/** Below this, fitting a column would hardly be noticed, and a double tap enlarges by `PLAIN_ZOOM` instead. */
const MIN_COLUMN_ZOOM = 1.08;
const PLAIN_ZOOM = 2;
/** A swipe may move the view this far, in CSS pixels, and it is still the view that the last step led to. */
const SAME_VIEW = 12;
const REMEMBERED_STEPS = 500;

export interface Step {
  camera: Camera;
  /** Holds the page, and finds its head or foot again if more becomes known about it. */
  destination: Destination | null;
  column: Column | null;
}

/** The view from which a step is taken, and the page being read in it. */
export interface Origin {
  camera: Camera;
  page: number;
  destination: Destination | null;
}

/** Decides where "next" and "previous" lead, so that no print is passed over. */
export class Stepper {
  /** Steps go through whole pages at 1, and above it through columns, which they enlarge this far at most. */
  private zoomLimit: number;
  private column: Column | null = null;
  /** The views that a run of steps one way has left, so that the other way retraces them. */
  private trail: { by: 1 | -1; left: Step[]; reached: Camera } | null = null;

  constructor(zoom: number) {
    this.zoomLimit = zoom;
  }

  get followsColumns(): boolean {
    return this.zoomLimit > 1;
  }

  /** A double tap has fitted a column, and no zoom has been chosen since. */
  get isFitted(): boolean {
    return this.zoomLimit === Infinity;
  }

  /** The reader chose this zoom. */
  zoomedTo(zoom: number): void {
    this.zoomLimit = zoom;
    this.forget();
  }

  /** From now on, wherever the reader is sent is shown with its column fitted. */
  fitColumns(): void {
    this.zoomedTo(Infinity);
  }

  /** The reader was sent elsewhere, or the layout changed. */
  forget(): void {
    this.column = this.trail = null;
  }

  /** Fits the column of the camera's page that is under a finger. The line under the finger stays there. */
  zoomIn(scene: Scene, camera: Camera, finger: Point): Camera {
    const columns = columnsOf(scene, camera.page, Infinity);
    const column = columns && columnNear(columns, fractionIn(boxOf(scene, camera), finger));
    const fits = column !== null && column.zoom >= MIN_COLUMN_ZOOM;
    this.zoomedTo(fits ? Infinity : PLAIN_ZOOM);
    this.column = column;
    return fits
      ? fitColumn(scene, camera, column, finger.y)
      : constrain(scene, zoomedAbout(camera, finger, PLAIN_ZOOM));
  }

  /** Keeps the fit for an area of a page that the reader is sent to. Null if there is no fit to keep. */
  fitAround(scene: Scene, camera: Camera, area: Rect, screenY: number): Camera | null {
    const columns = this.isFitted ? columnsOf(scene, camera.page, this.zoomLimit) : null;
    if (!columns) return null;
    this.column = columnNear(columns, centreOf(area));
    return fitColumn(scene, camera, this.column, screenY);
  }

  /** The view in which a page is entered. While its columns are unknown, that is provisional. */
  enter(scene: Scene, camera: Camera, page: number, end: 'head' | 'foot'): Step {
    const columns = this.followsColumns ? columnsOf(scene, page, this.zoomLimit) : null;
    const column = columns?.at(end === 'head' ? 0 : -1) ?? null;
    return {
      camera: column ? openColumn(scene, column, end) : openPage(scene, camera, page, end),
      destination: { page, end, byColumns: true },
      column,
    };
  }

  /** More became known about the page that a step or a jump entered. */
  correct({ camera, column }: Step): void {
    this.column = column;
    if (this.trail) this.trail.reached = camera;
  }

  /** False while a step could pass over print that has not been found yet. */
  isReady(scene: Scene, { page }: Origin): boolean {
    return !this.followsColumns || scene.blocksOf(page) !== null;
  }

  /** Where a step would lead, or null at the book's ends. A swipe keeps a zoom that the reader pans at. */
  peek(scene: Scene, from: Origin, by: 1 | -1, isSwipe = false): Step | null {
    const retraced = this.trail?.by === -by && this.isOnTrail(scene, from.camera) && this.trail.left.at(-1);
    if (retraced) return { ...retraced, camera: constrain(scene, retraced.camera) };
    const column = this.followsColumns ? this.columnInView(scene, from) : null;
    const step = column ? this.fromColumn(scene, from, column, by, isSwipe) : fromPage(scene, from, by);
    return step && (step.destination || !isSameView(scene, from.camera, step.camera, 0.5)) ? step : null;
  }

  take(scene: Scene, from: Origin, by: 1 | -1, step: Step): void {
    const trail = this.trail && this.isOnTrail(scene, from.camera) && this.trail.left[0] ? this.trail : null;
    const here = { camera: from.camera, destination: from.destination, column: this.column };
    const left = trail?.by === -by ? trail.left.slice(0, -1) : [...(trail?.left ?? []), here].slice(-REMEMBERED_STEPS);
    this.trail = { by: trail?.by ?? by, left, reached: step.camera };
    this.column = step.column;
  }

  /** The start of the first line that shows of the column in view, or of the first page in view. */
  firstSpotInView(scene: Scene, from: Origin): Spot {
    const top = clearBox(scene).y;
    const followed = this.followsColumns ? this.columnInView(scene, from) : null;
    const laid = layOutPages(scene, from.camera);
    const blocks = laid.flatMap(({ page }) => (scene.blocksOf(page) ?? [WHOLE]).map((area) => ({ page, area })));
    const shown = followed ?? blocks.find((block) => prominenceOf(scene, from.camera, block) > 0);
    const { page, area } = shown ?? { page: from.page, area: WHOLE };
    const { y } = fractionIn(boxOf(scene, anchoredOn(scene, from.camera, page)), { x: 0, y: top });
    const { size, screenful } = scene.wrappedShapeOf(page) ?? {};
    const first = size && screenful ? (screenful.top + SCREENFUL_MARGIN) / size.height : 0;
    return { page, x: area.x + (scene.direction === 'rtl' ? 0.98 : 0.02) * area.w, y: Math.max(y, area.y, first) };
  }

  private isOnTrail(scene: Scene, camera: Camera): boolean {
    return this.trail !== null && isSameView(scene, camera, constrain(scene, this.trail.reached), SAME_VIEW);
  }

  /** The column last stepped to or tapped, while the reader has not panned to another. */
  private columnInView(scene: Scene, { camera, page }: Origin): Column | null {
    const prominence = (column: Column): number => prominenceOf(scene, camera, column);
    const { column } = this;
    if (column && prominence(column) > 0 && (this.isFitted || !isCutOff(scene, camera, column))) return column;
    const pages = layOutPages(scene, camera).map((laid) => laid.page);
    const columns = pages.flatMap((each) => columnsOf(scene, each, this.zoomLimit) ?? []);
    // Of columns that show about as much, the reader is taken to be in the first, so that none is skipped.
    const most = Math.max(...columns.map(prominence));
    if (most > 0) return columns.find((each) => prominence(each) >= 0.6 * most)!;
    const own = columnsOf(scene, page, this.zoomLimit);
    const box = boxOf(scene, anchoredOn(scene, camera, page));
    return own && columnNear(own, fractionIn(box, centreOf(safeBox(scene))));
  }

  private fromColumn(scene: Scene, from: Origin, column: Column, by: 1 | -1, isSwipe: boolean): Step | null {
    const { camera } = from;
    const clear = clearBox(scene);
    const area = areaOnScreen(scene, camera, column);
    const within = (to: Camera): Step => ({ camera: to, destination: null, column });
    if (isCutOff(scene, camera, column)) {
      const acrossPage = (by > 0 === (scene.direction === 'ltr') ? 1 : -1) * camera.zoom * scene.viewport.width;
      if (isSwipe && camera.zoom > column.zoom && !this.isFitted)
        return fromPage(scene, { ...from, camera: constrain(scene, shifted(camera, { x: acrossPage, y: 0 })) }, by);
      const fitted = fitColumn(scene, camera, column, by > 0 ? clear.y : clear.y + clear.h);
      if (!isSameView(scene, camera, fitted, 0.5)) return within(fitted);
    }
    const unseen = by > 0 ? area.y + area.h - clear.y - clear.h : clear.y - area.y;
    const further = constrain(
      scene,
      shifted(camera, { x: 0, y: -by * Math.min(unseen + COLUMN_MARGIN, screenfulAt(scene, camera)) }),
    );
    if (unseen > 0.5 && !isSameView(scene, camera, further, 0.5)) return within(further);

    const end = by > 0 ? 'head' : 'foot';
    const columns = columnsOf(scene, column.page, this.zoomLimit)!;
    const at = column.index;
    for (const next of by > 0 ? columns.slice(at + 1) : columns.slice(0, at).reverse()) {
      const to = openColumn(scene, next, end);
      if (!isSameView(scene, camera, to, 0.5)) return { camera: to, destination: null, column: next };
    }
    const page = scene.beside(column.page, by);
    return page === null ? null : this.enter(scene, camera, page, end);
  }
}

function fromPage(scene: Scene, { camera, page }: Origin, by: 1 | -1): Step | null {
  const step = stepThroughPages(scene, camera, page, by);
  return step && { camera: step.camera, destination: step.entered ?? null, column: null };
}

function isCutOff(scene: Scene, camera: Camera, column: Column): boolean {
  const [area, safe] = [areaOnScreen(scene, camera, column), safeBox(scene)];
  return area.x < safe.x - 0.5 || area.x + area.w > safe.x + safe.w + 0.5;
}

function isSameView(scene: Scene, a: Camera, b: Camera, tolerance: number): boolean {
  if (a.zoom !== b.zoom || !layOutPages(scene, a).some(({ page }) => page === b.page || scene.continuous)) return false;
  const { x, y } = anchoredOn(scene, a, b.page);
  return Math.abs(x - b.x) <= tolerance && Math.abs(y - b.y) <= tolerance;
}
