import { clamp, type Point } from '../geometry.ts';
import { type Side, sideOf } from '../pagination.ts';
import type { Picture } from '../sheet.ts';
import { type Cut, MAX_TILT } from '../split-settings.ts';
import { AS_SCANNED, type PageShape } from './bend.ts';
import { fitBentSheet } from './bent-sheet.ts';
import { meshOf } from './mesh.ts';
import { findRidges, greysBetween } from './ridges.ts';
import { sharedTilt } from './slopes.ts';
import { asScanned, chordsOf, SPAN, traceLines } from './traces.ts';
import { findRules } from './uprights.ts';

/** In degrees. Less is not worth the blur and the time of resampling, which a whole sheet otherwise never needs. */
const LEAST_TILT = { half: 0.3, whole: 1 };

/** How one page lies on its sheet, from a picture of the whole sheet at `surveySize`. */
export function findShape(picture: Picture, side: Side, cut: Cut): PageShape {
  const { width, height } = picture;
  const column = (x: number): number => clamp(Math.round(x * width), 0, width);
  const left = side === 'right' ? column(Math.min(cut.top, cut.bottom)) : 0;
  const right = side === 'left' ? column(Math.max(cut.top, cut.bottom)) : width;
  const greys = greysBetween(picture, left, right);
  const ridges = findRidges(greys);
  if (side !== 'whole') {
    const isOwn = ({ x, y }: Point): boolean => sideOf({ x: (left + x) / width, y: y / height }, cut) === side;
    ridges.slices = ridges.slices.map((slice) => slice.filter(isOwn));
  }
  const traces = traceLines(greys, ridges, asScanned);

  const model = fitBentSheet(greys, ridges, traces);
  const bend = model && meshOf(model, { x: left, y: 0, w: greys.width, h: height }, picture);
  if (bend) return { tilt: 0, bend };

  const chords = chordsOf(traces, SPAN.long);
  const tilt = sharedTilt(chords) ?? sharedTilt(chords, findRules(greys)) ?? 0;
  const least = side === 'whole' ? LEAST_TILT.whole : LEAST_TILT.half;
  return Math.abs(tilt) >= least && Math.abs(tilt) <= MAX_TILT ? { tilt } : AS_SCANNED;
}
