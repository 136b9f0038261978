import { boundsOf, centreOf, type Point } from '../geometry.ts';
import { median } from '../statistics.ts';
import { fitKeystone, laidBack, stoodUp } from './keystone.ts';
import { fitLevels } from './levels.ts';
import type { BentSheet } from './mesh.ts';
import { type Greys, type Ridges } from './ridges.ts';
import { degreesOf, localSlopes, unevenness } from './slopes.ts';
import { asScanned, type Chord, chordsOf, endsOf, reliable, slopeOf, SPAN, type Trace, traceLines } from './traces.ts';
import { findMargins, findRules, type Upright } from './uprights.ts';

/** In degrees: less than this is not seen, and flat scans stay under it. */
const LEAST_BEND = 0.3;
const LEAST_TAPER = 1.5;
const FEWEST_PARTS = 4;
/** With less than this share of its lines as text, a page has only the labels of a figure. */
const LEAST_TEXT = 0.2;
/** In pixels: a chord that misses level by more than this is off its line altogether. */
const WORST_MISS = 2;
/** Flattening must take away this much of the chords' squared misses, in all and as a share. */
const LEAST_GAIN = 25;
const LEAST_SHARE_GAINED = 0.45;
/** What it leaves of them, for each chord, is no more than the shapes of letters explain. */
const MOST_LEFT = 1;

const moved = (chords: readonly Chord[], move: (point: Point) => Point): Chord[] =>
  chords.map(({ from, to, isText }) => ({ from: move(from), to: move(to), isText }));

/** A camera that looks along the page leaves its lines parallel, and shows only in margins that are not square to them. */
const isAskew = (margins: readonly Upright[], tilt: number, height: number): boolean =>
  margins.some(({ lean, weight }) => weight > height / 2 && Math.abs(degreesOf(lean) + tilt) > LEAST_TAPER / 2);

const judged = (traces: readonly Trace[]): Chord[] => [
  ...chordsOf(traces, SPAN.medium),
  ...chordsOf(traces, SPAN.long),
];

const missesOf = (chords: readonly Chord[], slope: number): number =>
  chords.reduce(
    (sum, { from, to }) => sum + Math.min(WORST_MISS, Math.abs(to.y - from.y - slope * (to.x - from.x))) ** 2,
    0,
  );

/** Fits the page's curl and perspective. Null for a flat page, and where the fit does not measurably level its lines. */
export function fitBentSheet(greys: Greys, ridges: Ridges, firstTraces: readonly Trace[]): BentSheet | null {
  const { pitch } = ridges;
  const firstChords = chordsOf(reliable(firstTraces), SPAN.medium);
  const text = firstChords.filter(({ isText }) => isText);
  const textSlopes = localSlopes(text);
  // A table or a plot goes by its rules. Those may be drawn curved, so its upright lines must show a camera too.
  const goesByText = textSlopes.length >= FEWEST_PARTS && text.length > LEAST_TEXT * firstChords.length;
  const counts = ({ isText }: { isText: boolean }): boolean => isText || !goesByText;
  const slopes = goesByText ? textSlopes : localSlopes(firstChords);
  if (slopes.length < FEWEST_PARTS) return null;
  const tilt = median(slopes.map(({ degrees }) => degrees));
  const isUneven = unevenness(slopes, tilt) > LEAST_BEND;
  if (!isUneven && !isAskew(findMargins(greys, pitch, firstTraces), tilt, greys.height)) return null;

  // Steep lines are followed wrongly at first, so they are followed again along a rough fit.
  const rough = fitLevels(chordsOf(firstTraces.filter(counts), SPAN.short + 1), [8, 2, 1], asScanned);
  const traces = traceLines(greys, ridges, rough);
  const lines = reliable(traces);
  const long = chordsOf(lines.filter(counts), SPAN.long);
  if (long.length === 0) return null;
  const box = boundsOf(endsOf(long));
  const slope = median(long.map(slopeOf));
  const keystone = fitKeystone([...findMargins(greys, pitch, traces), ...findRules(greys)], centreOf(box), -slope);
  const isTapered = keystone.support > greys.height && Math.abs(degreesOf(keystone.taper * box.w)) > LEAST_TAPER;
  if (!isTapered && !(isUneven && goesByText)) return null;

  // What lies beside the page's own long lines is on the table, the page edges or the facing page.
  const isOwn = ({ from, to }: Chord): boolean => from.x >= box.x && to.x <= box.x + box.w;
  const stoodUpAll = (chords: Chord[]): Chord[] => moved(chords, (point) => stoodUp(keystone, point));
  const upright = stoodUpAll([...chordsOf(lines, SPAN.short), ...chordsOf(lines, SPAN.medium)].filter(isOwn));
  const levelOf = fitLevels(upright, [2, 1, 1], (point) => rough(laidBack(keystone, point)));

  const chords = judged(lines.filter(counts)).filter(isOwn);
  const before = missesOf(chords, slope);
  const after = missesOf(
    moved(stoodUpAll(chords), (point) => ({ ...point, y: levelOf(point) })),
    0,
  );
  const helps = isTapered
    ? after <= before + LEAST_GAIN
    : before - after > Math.max(LEAST_GAIN, LEAST_SHARE_GAINED * before);
  return helps && after < MOST_LEFT * chords.length ? { keystone, levelOf, print: boundsOf(endsOf(upright)) } : null;
}
