import {
  boundsOf,
  clamp,
  type PageFrame,
  placeOnSheet,
  type Point,
  type Rect,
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

/** The page that a stroke touches first. */
export function pageUnder<Page extends PageOnScreen>(pages: Page[], { points }: Stroke): Page | undefined {
  for (const [x, y] of points) {
    const page = pages.find(({ box }) => x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h);
    if (page) return page;
  }
  return undefined;
}

/** From screen pixels to fractions of the sheet. What runs off the page follows its edge. */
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

/** A drawing with no strokes left is deleted, and one that gets some back is restored. */
export const withStrokes = (drawing: Annotation, strokes: Stroke[]): Annotation =>
  revised(drawing, {
    strokes,
    deleted: strokes.length === 0,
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
