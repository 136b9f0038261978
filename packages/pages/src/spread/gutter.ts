import { clamp } from '../geometry.ts';
import type { Picture } from '../sheet.ts';
import type { Cut } from '../split-settings.ts';
import { besideFrame, clearRunNear, edgeNear, isAmidLetters, readTracks } from './clearance.ts';
import { alongLines, foldAlong, readStrip, type Strip } from './strip.ts';

/** Where the cut may cross mid-height, and how much further we look for the ends of a gap, in fractions of the width. */
const WINDOW = { from: 0.4, to: 0.6 };
const OVERLOOK = 0.08;
/** A cut this far from print on both sides is as clear as one need be. */
const CLEARANCE = 0.04;
/** In degrees. */
const MAX_LEAN = 5;
const LEAN_STEP = 0.5;

/** A line's score is its likeness to a fold, with these added or taken away. */
const WEIGHT = { ink: 2, clearance: 0.05, perDegree: 0.01, offCentre: 0.3 };
const VISIBLE_FOLD = 0.07;
/** Mean ink along a line: below the first it is clear of print, and above the second it is no gutter. */
const CLEAR_INK = 0.03;
const CROSSING_INK = 0.25;

/** How far a cut moves to pass print too pale, smooth or thin for the bands to show, in fractions of the width. */
const DETOUR = { fold: 0.01, gap: 0.05 };

export interface Gutter {
  cut: Cut;
  /** `none` when print runs right across, or when a side is blank and no fold shows. Then `cut` is only a guess. */
  evidence: 'fold' | 'gap' | 'none';
  /** Whether the line shows two pages, and not just a thin place in the print of one. */
  partsPages: boolean;
  /** Where else a cut could cross mid-height at no more cost. */
  clear: { from: number; to: number };
}

/** A possible cut, in columns of the strip. `from` and `to` bound the print-free gap around it. */
interface Line {
  score: number;
  x: number;
  lean: number;
  slope: number;
  fold: number;
  ink: number;
  from: number;
  to: number;
}

function bestLine(strip: Strip, sheetWidth: number): Line {
  const first = Math.ceil(WINDOW.from * sheetWidth) - strip.left;
  const end = Math.floor(WINDOW.to * sheetWidth) - strip.left;
  let best: Line = { score: -Infinity, x: 0, lean: 0, slope: 0, fold: 0, ink: 1, from: 0, to: 0 };
  const [ink, mostFold] = [new Float32Array(strip.width), new Float32Array(strip.width)];
  const shade = strip.valley.map((valley, at) => valley + strip.step[at]!);
  const attempt = (lean: number): void => {
    const slope = Math.tan((lean * Math.PI) / 180);
    alongLines(strip, slope, strip.ink, ink);
    alongLines(strip, slope, shade, mostFold);
    for (let x = first; x < end; x++) {
      const offCentre = Math.abs((strip.left + x + 0.5) / sheetWidth - 0.5);
      const cost = WEIGHT.ink * ink[x]! + WEIGHT.perDegree * Math.abs(lean) + WEIGHT.offCentre * offCentre;
      if (mostFold[x]! + WEIGHT.clearance - cost <= best.score) continue;
      let [from, to] = [x, x];
      while (from > 0 && ink[from - 1]! < CLEAR_INK) from--;
      while (to < strip.width - 1 && ink[to + 1]! < CLEAR_INK) to++;
      const fold = foldAlong(strip, x, slope);
      const score = fold + WEIGHT.clearance * Math.min(1, Math.min(x - from, to - x) / (CLEARANCE * sheetWidth)) - cost;
      if (score > best.score) best = { score, x, lean, slope, fold, ink: ink[x]!, from, to };
    }
  };
  // Upright lines come first, so that most later ones are ruled out cheaply.
  attempt(0);
  for (let lean = LEAN_STEP; lean <= MAX_LEAN; lean += LEAN_STEP) [-lean, lean].forEach(attempt);
  [best.lean - LEAN_STEP / 2, best.lean + LEAN_STEP / 2].forEach(attempt);
  return best;
}

/** The straight line through the middle fifth of a spread that crosses least print and looks most like a fold. */
export function findGutter(picture: Picture): Gutter {
  const strip = readStrip(picture, WINDOW.from - OVERLOOK, WINDOW.to + OVERLOOK);
  const line = bestLine(strip, picture.width);
  const inWindow = (x: number): number => clamp((strip.left + x + 0.5) / picture.width, WINDOW.from, WINDOW.to);
  const cutThrough = (x: number, slope = line.slope): Cut => {
    const shift = (slope * picture.height) / picture.width / 2;
    return { top: inWindow(x) - shift, bottom: inWindow(x) + shift };
  };
  if (line.ink > CROSSING_INK) return { cut: cutThrough(line.x), evidence: 'none', partsPages: false, clear: WINDOW };

  const tracks = readTracks(picture, strip.left, strip.width, line.slope);
  const detour = (kind: keyof typeof DETOUR): number => Math.round(DETOUR[kind] * picture.width);
  const isFalseFold = line.fold >= VISIBLE_FOLD && isAmidLetters(tracks, line.x, detour('gap'));
  if (line.fold >= VISIBLE_FOLD && !isFalseFold) {
    // A typeset spread does not lean, and a photograph that bleeds to its fold passes for the fold's shadow.
    const upright =
      line.lean === 0 ? tracks : Math.abs(line.lean) <= LEAN_STEP && readTracks(picture, strip.left, strip.width, 0);
    const edge = upright ? edgeNear(upright, line.x) : null;
    const x = edge ?? besideFrame(tracks, line.x, detour('fold'));
    return {
      cut: edge === null ? cutThrough(x) : cutThrough(x, 0),
      evidence: 'fold',
      partsPages: true,
      clear: { from: inWindow(x), to: inWindow(x) },
    };
  }

  const middle = Math.round(isFalseFold ? picture.width / 2 - strip.left : (line.from + line.to) / 2);
  const run = clearRunNear(tracks, middle, detour('gap'));
  const room = Math.min((run.to - run.from) / 2, (CLEARANCE / 2) * picture.width);
  // What lies in the middle may be a fold too faint to count, so the cut goes no further from it than it must.
  const spare = Math.min(room, 1);
  const hasTwoSides = Math.min(line.from, run.from) > 0 && Math.max(line.to, run.to) < strip.width - 1;
  return {
    cut: cutThrough(clamp(middle, run.from + spare, run.to - spare)),
    evidence: hasTwoSides ? 'gap' : 'none',
    partsPages: hasTwoSides && line.ink < CLEAR_INK,
    clear: { from: inWindow(run.from + room), to: inWindow(run.to - room) },
  };
}
