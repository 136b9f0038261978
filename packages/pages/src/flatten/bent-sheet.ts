import { boundsOf, centreOf, type Point } from '../geometry.ts';
import { median } from '../statistics.ts';
import { fitKeystone, laidBack, stoodUp } from './keystone.ts';
import { fitLevels } from './levels.ts';
import type { BentSheet } from './mesh.ts';
import { type Greys, type Ridges, SLICE } from './ridges.ts';
import { degreesOf, localSlopes, unevenness } from './slopes.ts';
import {
  asScanned,
  type Chord,
  chordsOf,
  endsOf,
  longChords,
  slopeOf,
  SPAN,
  type Trace,
  traceLines,
} from './traces.ts';
import { findMargins, findRules, type Upright } from './uprights.ts';

/** In degrees: less than this is not seen, and flat scans stay under it. */
const LEAST_BEND = 0.35;
const LEAST_TAPER = 1.5;
/** With text in few parts of the page, a bend must be plain: this many degrees, shared between them. */
const LEAST_TOTAL_BEND = 4;
const FEWEST_PARTS = 4;
/** Flattening must leave at most this share of the unevenness, and this share of the text within a pixel of level. */
const MOST_LEFT = 0.5;
const LEAST_LEVELLED = 0.6;

const moved = (chords: readonly Chord[], move: (point: Point) => Point): Chord[] =>
  chords.map(({ from, to, isText }) => ({ from: move(from), to: move(to), isText }));

/** A camera that looks along the page leaves its lines parallel, and shows only in margins that are not square to them. */
const isAskew = (margins: readonly Upright[], tilt: number, height: number): boolean =>
  margins.some(({ lean, weight }) => weight > height / 2 && Math.abs(degreesOf(lean) + tilt) > LEAST_TAPER / 2);

function levels({ keystone, levelOf }: BentSheet, text: readonly Chord[], bend: number): boolean {
  const flat = moved(text, (point) => {
    const upright = stoodUp(keystone, point);
    return { x: upright.x, y: levelOf(upright) };
  });
  const levelled = flat.filter(({ from, to }) => Math.abs(to.y - from.y) < 1).length;
  const left = unevenness(localSlopes(flat), 0);
  return levelled >= LEAST_LEVELLED * flat.length && left <= MOST_LEFT * Math.max(bend, LEAST_BEND);
}

/** Fits the page's curl and perspective. Null for a flat page, and where the fit does not measurably level its text. */
export function fitBentSheet(greys: Greys, ridges: Ridges, firstTraces: readonly Trace[]): BentSheet | null {
  const { pitch } = ridges;
  const firstChords = longChords(firstTraces, pitch);
  const textSlopes = localSlopes(firstChords.filter(({ isText }) => isText));
  // A table or a plot goes by its rules. Those may be drawn curved, so its upright lines must show a camera too.
  const goesByText = textSlopes.length >= FEWEST_PARTS;
  const counts = ({ isText }: { isText: boolean }): boolean => isText || !goesByText;
  const slopes = goesByText ? textSlopes : localSlopes(firstChords);
  if (slopes.length < FEWEST_PARTS) return null;
  const tilt = median(slopes.map(({ degrees }) => degrees));
  const bend = unevenness(slopes, tilt);
  const isBent = bend > Math.max(LEAST_BEND, LEAST_TOTAL_BEND / slopes.length);
  if (!isBent && !isAskew(findMargins(greys, pitch, firstTraces), tilt, greys.height)) return null;

  // Steep lines are followed wrongly at first, so they are followed again along a rough fit.
  const rough = fitLevels(chordsOf(firstTraces.filter(counts), SPAN.short + 1), [8, 2, 1], asScanned);
  const traces = traceLines(greys, ridges, rough);
  const text = longChords(traces, pitch).filter(counts);
  if (text.length === 0) return null;
  const box = boundsOf(endsOf(text));
  const keystone = fitKeystone(
    [...findMargins(greys, pitch, traces), ...findRules(greys)],
    centreOf(box),
    -median(text.map(slopeOf)),
  );
  const isTapered = keystone.support > greys.height && Math.abs(degreesOf(keystone.taper * box.w)) > LEAST_TAPER;
  if (!isTapered && !(isBent && goesByText)) return null;

  // What lies beside the page's own long lines is on the table, the page edges or the facing page.
  // A line's first and last ridges lie partly past its ends, and so are out of place where it is steep.
  const inner = traces.map((trace) => ({ ...trace, ridges: trace.ridges.slice(1, -1) }));
  const chords = [...chordsOf(inner, SPAN.short), ...chordsOf(inner, SPAN.medium)].filter(
    ({ from, to }) => from.x >= box.x - SLICE && to.x <= box.x + box.w + SLICE,
  );
  const upright = moved(chords, (point) => stoodUp(keystone, point));
  const levelOf = fitLevels(upright, [2, 1, 1], (point) => rough(laidBack(keystone, point)));
  const model = { keystone, levelOf, print: boundsOf(endsOf(upright)) };
  return levels(model, text, bend) ? model : null;
}
