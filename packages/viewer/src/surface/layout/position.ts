import {
  clamp,
  cutAt,
  type PageFrame,
  type Place,
  placeOnSheet,
  pointOnPage,
  type Rect,
  rectOnPage,
  rectsOnPage,
  type Point,
  centreOf,
} from '@reader/pages';
import { aimAt, bringClear, currentPage, openPage, readingPoint, reveal, spotOn } from './aim.ts';
import { anchoredOn, boxOf, type Camera, layOutPages, rectIn, type Scene } from './camera.ts';
import type { ShownPages } from './shown-pages.ts';
import type { Stepper } from './stepper.ts';

/** Keeps a place off the cut itself, where either half could claim it. */
const CLEARANCE = 0.001;

/**
 * Where the reader was sent. It holds until they move by themselves, so that a jump reports the page asked for, and
 * a new layout or a frame that settles late finds the same spot again.
 */
export type Destination =
  PlaceDestination | { page: number; end?: 'head' | 'foot'; byColumns?: boolean } | { sheet: number; area: Rect };

export interface PlaceDestination {
  place: Place;
  /** Where on the screen, if not at the reading point, and at what zoom, if not the present one. */
  at?: Point;
  zoom?: number;
}

/** On a reflowed page an area may be spread over lines, and its first stands for it. */
export function pageOfDestination(frames: ShownPages, destination: Destination): number {
  if ('place' in destination) return frames.pageOf(destination.place);
  if ('page' in destination) {
    const page = destination.page < frames.count ? Math.max(0, destination.page) : frames.count - 1;
    return frames.endOf(page, destination.end ?? 'head');
  }
  const page = frames.pageOf({ sheet: destination.sheet, ...centreOf(destination.area) });
  const frame = frames.at(page);
  return frame.reflow ? frames.pageOf(placeOnSheet(frame, centreOf(rectsOnPage(frame, destination.area)[0]!))) : page;
}

/** The view of a destination. It keeps the zoom, or the fit if the stepper has a column fitted. */
export function cameraFor(
  scene: Scene,
  frames: ShownPages,
  stepper: Stepper,
  destination: Destination,
  camera: Camera,
): Camera {
  const page = pageOfDestination(frames, destination);
  function enter(end: 'head' | 'foot'): Camera {
    const step = stepper.enter(scene, camera, page, end);
    stepper.correct(step);
    return step.camera;
  }
  if ('page' in destination) {
    const { end = 'head', byColumns = stepper.isFitted } = destination;
    return byColumns ? enter(end) : openPage(scene, camera, page, end);
  }
  const frame = frames.at(page);
  if ('area' in destination) {
    const area = rectOnPage(frame, destination.area);
    const isInView = layOutPages(scene, camera).some((laid) => laid.page === page);
    const from = isInView ? anchoredOn(scene, camera, page) : openPage(scene, camera, page);
    return reveal(scene, stepper.fitAround(scene, from, area, rectIn(boxOf(scene, from), area).y) ?? from, area);
  }
  const { x, y } = pointOnPage(frame, destination.place);
  const { at, zoom = camera.zoom } = destination;
  if (at) return aimAt(scene, { page, x, y: Math.max(y, Number.EPSILON) }, zoom, at);
  const isHead = destination.place.y <= 0 || y < 2 * CLEARANCE;
  if (isHead && stepper.isFitted) return enter('head');
  const spot = { page, x: clamp(x, 0, 1), y: isHead ? 0 : Math.min(y, 1) };
  const aimed = aimAt(scene, spot, zoom);
  const area = { ...spot, w: 0, h: 0 };
  const level = { ...aimed, y: readingPoint(scene).y - spot.y * boxOf(scene, aimed).h };
  const view = stepper.fitAround(scene, level, area, readingPoint(scene).y) ?? aimed;
  // A bar at the top pushes the foot of a page that fitted the screen out of sight.
  return scene.covered.top > 0 && !isHead ? bringClear(scene, view, area) : view;
}

/** A straightened or leaning half's frame overhangs the other half, and the sheet's edges. */
export function placeWithin(frame: PageFrame, point: { x: number; y: number }): Place {
  const place = placeOnSheet(frame, point);
  const y = clamp(place.y, 0, 1);
  const edge = (top: number, bottom: number): number =>
    cutAt({ top: frame.outline[top]!.x, bottom: frame.outline[bottom]!.x }, y);
  return { sheet: frame.sheet, x: clamp(place.x, edge(0, 3) + CLEARANCE, edge(1, 2) - CLEARANCE), y };
}

export function positionOf(
  scene: Scene,
  frames: ShownPages,
  { camera, travel, destination: sent }: { camera: Camera; travel: 1 | -1; destination: Destination | null },
): { page: number; place: Place } {
  // A place that is held elsewhere than at the reading point is not the reader's.
  const destination = sent && 'at' in sent ? null : sent;
  const page = destination ? pageOfDestination(frames, destination) : currentPage(scene, camera, travel);
  if (destination && 'place' in destination) return { page, place: destination.place };
  const spot = spotOn(scene, camera, page);
  // The reading point can lie beside a narrow page, or below a short one.
  const x = spot.x > 0 && spot.x < 1 ? spot.x : scene.direction === 'rtl' ? 0.75 : 0.25;
  return { page, place: placeWithin(frames.at(page), { x, y: spot.y }) };
}
