import type { Point } from '../geometry.ts';
import { findEdges, type Greys, onItsSide, type Ridge, SLICE } from './ridges.ts';
import { asScanned, type Trace, traceLines } from './traces.ts';

/** In pixels sideways for each one down. */
const STEEPEST_LEAN = 0.3;
/** In pixels: how far a line's end may lie from its margin, and how far off other ends still speak against it. */
const ON_MARGIN = 1.5;
const NEAR_MARGIN = 20;
const FEWEST_LINES = 5;
/** Of the ends near a margin, this share lie on it. Ragged lines fall short of that. */
const FLUSH_SHARE = 0.55;
/** A rule may belong to a figure, and a margin can't. */
const MARGIN_WEIGHT = 4;
/** In slices and pixels. The stems of letters line up by chance, but not for so long or so straight. */
const SHORTEST_RULE = 18;
const STRAIGHT_RULE = 0.45;

/** A margin or a rule that is upright on the flat page. It passes `x`, `y` and moves `lean` right for each step down. */
export interface Upright extends Point {
  lean: number;
  /** Its length, times how far it is trusted. */
  weight: number;
}

const missOf = (line: Upright, { x, y }: Point): number => Math.abs(x - line.x - line.lean * (y - line.y));

function lineThrough(points: readonly Point[]): Upright {
  const mean = (valueOf: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + valueOf(point), 0) / points.length;
  const [x, y] = [mean((point) => point.x), mean((point) => point.y)];
  const spread = mean((point) => (point.y - y) ** 2);
  return { x, y, lean: mean((point) => (point.x - x) * (point.y - y)) / (spread || 1), weight: Math.sqrt(12 * spread) };
}

/** Where the print of a line really stops, beyond its `last` ridge. Null where more print follows closely. */
function endOf(greys: Greys, pitch: number, last: Ridge, inner: Ridge): Point | null {
  const { data, start, stepX, stepY, width, height } = greys;
  const outwards = Math.sign(last.x - inner.x);
  const slope = (last.y - inner.y) / (last.x - inner.x);
  const gap = Math.round(pitch / 2);
  for (let reach = 2 * SLICE; reach >= -2 * SLICE; reach--) {
    const x = last.x + outwards * reach;
    const y = Math.floor(last.y + slope * outwards * reach);
    if (x < 0 || x >= width || y < gap || y >= height - gap) continue;
    const at = start + y * stepY + x * stepX;
    const paper = Math.min(data[at - gap * stepY]!, data[at + gap * stepY]!);
    if (paper - Math.min(data[at - stepY]!, data[at]!, data[at + stepY]!) > inner.depth)
      return reach > 1.5 * SLICE || x === 0 || x === width - 1 ? null : { x, y };
  }
  return null;
}

/** The straight line on which most of `ends` lie, by a Hough transform. */
function fullestLine(ends: readonly Point[], { width, height }: Greys): Upright {
  const offset = Math.ceil(STEEPEST_LEAN * height) + 2;
  const votes = new Uint16Array(width + 2 * offset);
  const binOf = ({ x, y }: Point, lean: number): number => Math.round(x - lean * (y - height / 2)) + offset;
  let best = { votes: 0, bin: 0, lean: 0 };
  for (let lean = -STEEPEST_LEAN; lean <= STEEPEST_LEAN; lean += 3 / height) {
    for (const end of ends) {
      const bin = binOf(end, lean);
      votes[bin]!++;
      const around = votes[bin - 1]! + 1.5 * votes[bin]! + votes[bin + 1]!;
      if (around > best.votes) best = { votes: around, bin, lean };
    }
    votes.fill(0);
  }
  return { x: best.bin - offset, y: height / 2, lean: best.lean, weight: 0 };
}

/** One margin for each of up to two columns. */
function marginsOf(ends: readonly Point[], greys: Greys, pitch: number): Upright[] {
  const margins: Upright[] = [];
  for (let column = 0; column < 2 && ends.length >= FEWEST_LINES; column++) {
    const within = (line: Upright, reach: number): Point[] => ends.filter((end) => missOf(line, end) <= reach);
    const flush = within(lineThrough(within(fullestLine(ends, greys), 1.5 * ON_MARGIN)), ON_MARGIN);
    if (flush.length < FEWEST_LINES) break;
    const line = lineThrough(flush);
    const near = within(line, NEAR_MARGIN);
    if (flush.length >= FLUSH_SHARE * near.length)
      margins.push({ ...line, weight: MARGIN_WEIGHT * Math.min(line.weight, flush.length * pitch) });
    ends = ends.filter((end) => !near.includes(end));
  }
  return margins;
}

export function findMargins(greys: Greys, pitch: number, traces: readonly Trace[]): Upright[] {
  const lines = traces.filter(({ isText, ridges }) => isText && ridges.length > 5);
  const ends = (last: number, inner: number): Point[] =>
    lines.flatMap(({ ridges }) => endOf(greys, pitch, ridges.at(last)!, ridges.at(inner)!) ?? []);
  return [...marginsOf(ends(0, 4), greys, pitch), ...marginsOf(ends(-1, -5), greys, pitch)];
}

/** Long straight lines down the page: rules, frames, the fold and the page's edges. */
export function findRules(greys: Greys): Upright[] {
  const sideways = onItsSide(greys);
  return traceLines(sideways, findEdges(sideways), asScanned).flatMap(({ ridges }) => {
    if (ridges.length < SHORTEST_RULE) return [];
    const points = ridges.map(({ x, y }) => ({ x: y, y: x }));
    const line = lineThrough(points);
    const wobble = points.reduce((sum, point) => sum + missOf(line, point), 0) / points.length;
    return wobble < STRAIGHT_RULE ? [line] : [];
  });
}
