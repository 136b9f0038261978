import {
  boundsOf,
  clamp,
  cornersOf,
  type PageFrame,
  placeOnSheet,
  type Point,
  type Rect,
  regionOnSheet,
  type Size,
  unionOf,
} from '@reader/pages';
import { type Annotation, MAX_STROKE_POINTS, revised } from '../records/index.ts';

export type Stroke = Annotation['strokes'][number];

/** A drawing is saved whole after each stroke, so one that has this many points takes no more. */
const MAX_DRAWING_POINTS = 10_000;

/** A page and where it lies on the screen. */
export interface PageOnScreen {
  box: Rect;
  frame: PageFrame;
}

const rounded = (value: number, steps: number): number => Math.round(value * steps) / steps;

type StrokePoint = Stroke['points'][number];

/** The part of a line that lies in a box, as shares of its length: Liang and Barsky's clipping. */
function spanInside(from: StrokePoint, to: StrokePoint, { x, y, w, h }: Rect): [start: number, end: number] | null {
  let [start, end] = [0, 1];
  for (const [axis, low, high] of [
    [0, x, x + w],
    [1, y, y + h],
  ] as const) {
    const change = to[axis] - from[axis];
    if (change === 0 && (from[axis] < low || from[axis] > high)) return null;
    if (change === 0) continue;
    const [a, b] = [(low - from[axis]) / change, (high - from[axis]) / change];
    [start, end] = [Math.max(start, Math.min(a, b)), Math.min(end, Math.max(a, b))];
  }
  return start <= end ? [start, end] : null;
}

/** The parts of a stroke that lie on one page's box, each cut where it crosses the edge. */
export function partsInside(stroke: Stroke, box: Rect): Stroke[] {
  const parts: StrokePoint[][] = [];
  let isInside = false;
  for (const [at, to] of stroke.points.entries()) {
    const from = stroke.points[at - 1] ?? to;
    const along = (share: number): StrokePoint => [
      from[0] + (to[0] - from[0]) * share,
      from[1] + (to[1] - from[1]) * share,
      to[2],
    ];
    const span = spanInside(from, to, box);
    if (span && !isInside) parts.push(at === 0 ? [] : [along(span[0])]);
    if (span) parts.at(-1)!.push(along(span[1]));
    isInside = span?.[1] === 1;
  }
  return parts.map((points) => ({ ...stroke, points }));
}

/** The part of its sheet that a box dragged on the screen takes in, on the page that it covers most. */
export function boxOnSheet(dragged: Rect, pages: readonly PageOnScreen[]): { sheet: number; rect: Rect } | null {
  const overlaps = pages.map(({ box, frame }) => {
    const corners = cornersOf(dragged).map(({ x, y }) => ({
      x: clamp((x - box.x) / box.w, 0, 1),
      y: clamp((y - box.y) / box.h, 0, 1),
    }));
    const rect = boundsOf(corners);
    return { frame, rect, area: rect.w * box.w * rect.h * box.h };
  });
  const [most] = overlaps.sort((a, b) => b.area - a.area);
  if (!most?.area) return null;
  const corners = cornersOf(regionOnSheet(most.frame, most.rect));
  return {
    sheet: most.frame.sheet,
    rect: boundsOf(corners.map(({ x, y }) => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) }))),
  };
}

/** From screen pixels, inside the page's box, to fractions of the sheet. */
export function strokeOnSheet({ points, width, tool }: Stroke, { box, frame }: PageOnScreen, sheet: Size): Stroke {
  return {
    tool,
    width: (width / box.w) * (frame.size.width / sheet.width),
    points: points.map(([left, top, pressure]) => {
      const onPage = { x: clamp((left - box.x) / box.w, 0, 1), y: clamp((top - box.y) / box.h, 0, 1) };
      const { x, y } = placeOnSheet(frame, onPage);
      return [rounded(x, 1e5), rounded(y, 1e5), rounded(clamp(pressure, 0, 1), 100)];
    }),
  };
}

/** Each part starts where the one before it ended, so the line has no gap. */
export function splitStroke(stroke: Stroke): Stroke[] {
  const parts: Stroke[] = [];
  for (let start = 0; start === 0 || start < stroke.points.length - 1; start += MAX_STROKE_POINTS - 1) {
    parts.push({ ...stroke, points: stroke.points.slice(start, start + MAX_STROKE_POINTS) });
  }
  return parts;
}

export const boundsOfStrokes = (strokes: readonly Stroke[]): Rect =>
  unionOf(strokes.map(({ points }) => boundsOf(points.map(([x, y]) => ({ x, y })))));

/** A drawing with no strokes left is deleted, or becomes a sticker that holds its comment. Strokes restore it. */
export const withStrokes = (drawing: Annotation, strokes: Stroke[]): Annotation =>
  revised(drawing, {
    strokes,
    type: strokes.length === 0 && drawing.text ? 'sticker' : 'drawing',
    deleted: strokes.length === 0 && !drawing.text,
    rect: strokes.length > 0 ? boundsOfStrokes(strokes) : drawing.rect,
  });

export const hasRoom = ({ strokes }: Annotation): boolean =>
  strokes.reduce((sum, { points }) => sum + points.length, 0) < MAX_DRAWING_POINTS;

type Segment = [from: Point, to: Point];

function distanceTo({ x, y }: Point, [from, to]: Segment): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = clamp(((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(x - from.x - along * dx, y - from.y - along * dy);
}

const sideOfLine = ({ x, y }: Point, [from, to]: Segment): number =>
  (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);

const straddles = ([from, to]: Segment, line: Segment): boolean => sideOfLine(from, line) * sideOfLine(to, line) < 0;

const areWithin = (reach: number, a: Segment, b: Segment): boolean =>
  (straddles(a, b) && straddles(b, a)) ||
  a.some((end) => distanceTo(end, b) <= reach) ||
  b.some((end) => distanceTo(end, a) <= reach);

/** In sheet widths on both axes. A dot is one segment of no length. */
function segmentsOf({ points }: Stroke, sheet: Size): Segment[] {
  const even = points.map(([x, y]) => ({ x, y: (y * sheet.height) / sheet.width }));
  return even.map((point, at) => [even[at - 1] ?? point, point]);
}

const areApart = (reach: number, a: Rect, b: Rect): boolean =>
  a.x - reach > b.x + b.w || b.x - reach > a.x + a.w || a.y - reach > b.y + b.h || b.y - reach > a.y + a.h;

/** The strokes that an eraser's path leaves untouched. */
export function strokesLeft(strokes: readonly Stroke[], eraser: Stroke, sheet: Size): Stroke[] {
  const [swept, sweptBox] = [segmentsOf(eraser, sheet), boundsOfStrokes([eraser])];
  return strokes.filter((stroke) => {
    const reach = (stroke.width + eraser.width) / 2;
    if (areApart(reach * Math.max(1, sheet.width / sheet.height), sweptBox, boundsOfStrokes([stroke]))) return true;
    return !segmentsOf(stroke, sheet).some((segment) => swept.some((sweep) => areWithin(reach, segment, sweep)));
  });
}
