import { clamp } from '../geometry.ts';
import type { Picture } from '../sheet.ts';
import { quantile } from '../statistics.ts';

/** The share of the height left out at top and bottom. A printed frame may come this near to the edge. */
const END_MARGIN = 0.015;
/** The least change of tone down a line that counts, out of 255, and in multiples of the paper's grain. */
const LEAST_CHANGE = 6;
const GRAINS = 10;
/** Tones are summed over blocks of this many pixels each way, and compared with the block below. */
const BLOCK = 3;
/** A printed edge darkens the paper by at least the first share, and makes the second of that fall within two pixels. */
const EDGE_CONTRAST = 0.05;
const SHARP_EDGE = 0.85;
const EDGE_REACH = 8;
/** On darker paper, a sharp edge is one page's shade on the other, and blurred print may run right up to it. */
const TYPESET_PAPER = 240;
/** A printed line is this much darker than the paper beside it, over at least this share of the sheet's height. */
const RULE_CONTRAST = 0.15;
const SHORTEST_RULE = 0.1;
/** It leaves at least this share of the height bare above and below it, which a fold does not. */
const BARE_MARGIN = 0.012;

/** What lies along each of a set of parallel lines down the sheet, one pixel apart. */
export interface Tracks {
  /** The mean tone. */
  tones: Float32Array;
  /** How often the tone changes. Whatever is printed begins and ends, however pale or smooth it is. */
  changes: Uint16Array;
  /** The tone of each block down each track, row by row. */
  blocks: Int16Array;
}

/** Reads the lines that cross mid-height at `count` columns from `first`, and move `slope` right for each row down. */
export function readTracks({ data, width, height }: Picture, first: number, count: number, slope: number): Tracks {
  const top = Math.round(END_MARGIN * height);
  const rows = Math.max(0, Math.floor((height - 2 * top) / BLOCK));
  const blocks = new Int16Array(rows * count);
  const tones = new Float32Array(count);
  for (let y = top; y < top + rows * BLOCK; y++) {
    const left = first + Math.round((y - height / 2) * slope);
    const greyAt = (track: number): number => data[4 * (y * width + clamp(left + track, 0, width - 1)) + 1]!;
    const row = Math.floor((y - top) / BLOCK) * count;
    for (let track = 0, before = greyAt(-1), own = greyAt(0); track < count; track++) {
      const after = greyAt(track + 1);
      blocks[row + track]! += before + own + after;
      tones[track]! += own / (rows * BLOCK);
      before = own;
      own = after;
    }
  }
  const changeAt = (at: number): number => Math.abs(blocks[at + 2 * count]! - blocks[at]!);
  const samples = Math.max(0, (rows - 2) * count);
  const grain = quantile(
    Array.from({ length: Math.min(samples, 400) }, (_, sample) => changeAt((sample * 997) % samples)),
    0.2,
  );
  const least = Math.max(LEAST_CHANGE * BLOCK * BLOCK, GRAINS * grain);
  const changes = new Uint16Array(count);
  for (let at = 0; at < samples; at++) if (changeAt(at) > least) changes[at % count]!++;
  return { tones, changes, blocks };
}

/** Where a photograph ends near `track`, as sharply as no shadow does: the first track on the paper beside it. */
export function edgeNear({ tones }: Tracks, track: number): number | null {
  const toneAt = (at: number): number => tones[clamp(at, 0, tones.length - 1)]!;
  const riseAt = (at: number): number => toneAt(at + 1) - toneAt(at - 1);
  let edge = track;
  for (let at = track - EDGE_REACH; at <= track + EDGE_REACH; at++)
    if (Math.abs(riseAt(at)) > Math.abs(riseAt(edge))) edge = at;
  const [rise, toLight] = [Math.abs(riseAt(edge)), Math.sign(riseAt(edge))];
  const paper = toneAt(edge + 3 * toLight);
  const depthAt = (far: number): number => paper - toneAt(edge - far * toLight);
  const isEdge = rise > EDGE_CONTRAST * paper && rise > SHARP_EDGE * depthAt(3) && depthAt(EDGE_REACH) > rise / 2;
  if (!isEdge || paper < TYPESET_PAPER) return null;
  return depthAt(0) < rise / 4 ? edge : edge + toLight;
}

const fewestNear = ({ changes }: Tracks, track: number, reach: number): number =>
  Math.min(...changes.subarray(Math.max(0, track - reach), track + reach + 1));

/** The run of tracks nearest to `track`, within `reach`, that cross no more than the clearest does. */
export function clearRunNear(tracks: Tracks, track: number, reach: number): { from: number; to: number } {
  // Stains and specks lie everywhere on some paper, so a few changes more are no reason to move.
  const most = 2 * fewestNear(tracks, track, reach) + 1;
  const isClear = (at: number): boolean => (tracks.changes[at] ?? Infinity) <= most;
  let nearest = track;
  for (let step = 1; step <= reach && !isClear(nearest); step++)
    nearest = isClear(track - step) ? track - step : track + step;
  let [from, to] = [nearest, nearest];
  while (isClear(from - 1)) from--;
  while (isClear(to + 1)) to++;
  return { from, to };
}

/** Whether `track` runs along a printed line that `beside` is clear of. */
function followsRule({ blocks, tones }: Tracks, track: number, beside: number): boolean {
  const rows = blocks.length / tones.length;
  const shades = Array.from(
    { length: rows },
    (_, row) => 1 - blocks[row * tones.length + track]! / (blocks[row * tones.length + beside]! + 1),
  );
  const hasBareMargin = (end: number[]): boolean => {
    let bare = 0;
    return end.some((shade) => (bare = Math.abs(shade) < RULE_CONTRAST / 3 ? bare + 1 : 0) >= BARE_MARGIN * rows);
  };
  const quarter = Math.ceil(rows / 4);
  const isLong = shades.filter((shade) => shade > RULE_CONTRAST).length > SHORTEST_RULE * rows;
  return isLong && hasBareMargin(shades.slice(0, quarter)) && hasBareMargin(shades.slice(-quarter));
}

/** The side of a printed frame can pass for a narrow fold. The cut then goes just beside it. */
export function besideFrame(tracks: Tracks, fold: number, reach: number): number {
  const { from, to } = clearRunNear(tracks, fold, reach);
  const beside = clamp(fold, Math.min(from + 1, to), Math.max(to - 1, from));
  return followsRule(tracks, fold, beside) ? beside : fold;
}

/** The stems of letters that lie one under another, as in a table, can pass for a thin fold. Bare paper nearby tells. */
export function isAmidLetters(tracks: Tracks, fold: number, reach: number): boolean {
  const rows = tracks.blocks.length / tracks.tones.length;
  if (fewestNear(tracks, fold, EDGE_REACH / 2) < SHORTEST_RULE * rows || fewestNear(tracks, fold, reach) > 0)
    return false;
  const { from, to } = clearRunNear(tracks, fold, reach);
  return followsRule(tracks, fold, (from + to) >> 1) && edgeNear(tracks, fold) === null;
}
