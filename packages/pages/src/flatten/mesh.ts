import { alongEdges, boundsOf, clamp, cornersOf, type Point, type Rect, type Size } from '../geometry.ts';
import type { Bend } from './bend.ts';
import { type Keystone, laidBack, stoodUp } from './keystone.ts';
import { OVERRUN } from './levels.ts';
import { knotAt } from './spline.ts';
import type { LevelOf } from './traces.ts';

const MESH = { columns: 27, rows: 11 };
/** The camera's distance, in diagonals of the sheet. A guess that is too short leaves letters narrow, but never wide. */
const FOCAL_LENGTH = 0.85;
const STRETCH = { least: 0.7, most: 1.8 };
/** A cell of the mesh that changes its area more than this many times comes from a bad fit. */
const MOST_SCALING = 3;
/** In pixels. */
const WIDTH_STEP = 4;

/** A bent page, in pixels of the part of the sheet that was examined. `print` and `levelOf` come after the keystone. */
export interface BentSheet {
  keystone: Keystone;
  levelOf: LevelOf;
  print: Rect;
}

const rounded = (share: number): number => Math.round(1e5 * share) / 1e5;

/** The `x` at which a rising function reaches `value`, by Newton's method. */
function solve(rising: (x: number) => number, value: number): number {
  let x = value;
  for (let step = 0; step < 8; step++) {
    const miss = rising(x) - value;
    if (Math.abs(miss) < 0.005) break;
    x -= miss / Math.max(0.2, rising(x + 1) - value - miss);
  }
  return x;
}

/**
 * The distance along the paper to each upright line. Text is smaller where the paper is further from the camera, which
 * gives the page's profile, and letters are narrow where that profile is steep.
 */
function widthsOf({ levelOf, print }: BentSheet, axis: number, focalLength: number): (x: number) => number {
  const depthAt = (x: number): number => (levelOf({ x, y: print.y + print.h }) - levelOf({ x, y: print.y })) / print.h;
  const left = print.x - OVERRUN;
  const steps = Math.ceil((print.w + 2 * OVERRUN) / WIDTH_STEP);
  const lengths = [0];
  for (let step = 0; step < steps; step++) {
    const [from, to] = [left + step * WIDTH_STEP, left + (step + 1) * WIDTH_STEP];
    const [near, far] = [depthAt(from), depthAt(to)];
    const length = Math.hypot((to - axis) * far - (from - axis) * near, focalLength * (far - near));
    lengths.push(lengths[step]! + clamp(length, STRETCH.least * WIDTH_STEP, STRETCH.most * WIDTH_STEP));
  }
  const start = left + (steps * WIDTH_STEP - lengths[steps]!) / 2;
  return (x) => {
    const at = clamp((x - left) / WIDTH_STEP, 0, steps);
    const step = Math.min(Math.floor(at), steps - 1);
    // Margins keep their width.
    const beyond = x - left - at * WIDTH_STEP;
    return start + lengths[step]! + (lengths[step + 1]! - lengths[step]!) * (at - step) + beyond;
  };
}

function isSound(nodes: readonly Point[], area: Rect): boolean {
  const cell = (area.w / (MESH.columns - 3)) * (area.h / (MESH.rows - 3));
  return nodes.every(({ x, y }, at) => {
    const [right, below] = [nodes[at + 1], nodes[at + MESH.columns]];
    if (!right || !below || (at + 1) % MESH.columns === 0) return true;
    const scaling = ((right.x - x) * (below.y - y) - (right.y - y) * (below.x - x)) / cell;
    return scaling > 1 / MOST_SCALING && scaling < MOST_SCALING;
  });
}

/** Samples the model over `part` of a sheet of this size in pixels. Null if it would fold or crush any of the page. */
export function meshOf(model: BentSheet, part: Rect, sheet: Size): Bend | null {
  const { keystone, levelOf } = model;
  const widthTo = widthsOf(model, sheet.width / 2 - part.x, FOCAL_LENGTH * Math.hypot(sheet.width, sheet.height));
  const area = boundsOf(
    alongEdges(cornersOf({ ...part, x: 0 }))
      .map((point) => stoodUp(keystone, point))
      .map((point) => ({ x: widthTo(point.x), y: levelOf(point) })),
  );
  const flat = Array.from({ length: MESH.columns * MESH.rows }, (_, at) => ({
    x: area.x + area.w * knotAt(at % MESH.columns, MESH.columns),
    y: area.y + area.h * knotAt(Math.floor(at / MESH.columns), MESH.rows),
  }));
  const nodes = flat.map((point) => {
    const x = solve(widthTo, point.x);
    return laidBack(keystone, { x, y: solve((y) => levelOf({ x, y }), point.y) });
  });
  if (!isSound(nodes, area)) return null;
  const across = (x: number): number => rounded(x / sheet.width);
  const down = (y: number): number => rounded(y / sheet.height);
  return {
    area: { x: across(part.x + area.x), y: down(area.y), w: across(area.w), h: down(area.h) },
    columns: MESH.columns,
    shifts: nodes.flatMap(({ x, y }, at) => [across(x - flat[at]!.x), down(y - flat[at]!.y)]),
  };
}
