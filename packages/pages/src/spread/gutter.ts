import { clamp } from '../geometry.ts';
import type { Picture } from '../sheet.ts';
import type { Cut } from '../split-settings.ts';
import { alongLines, readStrip } from './strip.ts';

export const K = { ink: 2, clear: 0.1, lean: 0.01, centre: 0.3, fold: 0.12, free: 0.03, near: 0.3, maxInk: 0.3 };
const WINDOW = { from: 0.4, to: 0.6 };
const OVERLOOK = 0.08;
const MAX_LEAN = 5;

export interface Gutter {
  cut: Cut;
  evidence: 'fold' | 'gap' | 'none';
  clear: { from: number; to: number };
}

export function findGutter(picture: Picture): Gutter {
  const strip = readStrip(picture, WINDOW.from - OVERLOOK, WINDOW.to + OVERLOOK);
  const fraction = (x: number): number => (strip.left + x + 0.5) / picture.width;
  const first = Math.ceil(WINDOW.from * picture.width) - strip.left;
  const last = Math.floor(WINDOW.to * picture.width) - strip.left - 1;
  let best = { score: -Infinity, x: 0, slope: 0, fold: 0, ink: 0, from: 0, to: 0 };
  for (let lean = -MAX_LEAN; lean <= MAX_LEAN; lean += 0.25) {
    const slope = Math.tan((lean * Math.PI) / 180);
    const ink = alongLines(strip, strip.ink, slope);
    const fold = alongLines(strip, strip.fold, slope);
    for (let x = first; x <= last; x++) {
      let score = fold[x]! - K.ink * ink[x]! - K.lean * Math.abs(lean) - K.centre * Math.abs(fraction(x) - 0.5);
      if (score + K.clear <= best.score) continue;
      let [from, to] = [x, x];
      while (from > 0 && ink[from - 1]! < K.free) from--;
      while (to < strip.width - 1 && ink[to + 1]! < K.free) to++;
      score += K.clear * Math.min(1, Math.min(x - from, to - x) / (0.04 * picture.width));
      if (score > best.score) best = { score, x, slope, fold: fold[x]!, ink: ink[x]!, from, to };
    }
  }
  const bounded = best.from > 0 && best.to < strip.width - 1;
  const evidence = best.ink > K.maxInk ? 'none' : best.fold >= K.fold ? 'fold' : bounded ? 'gap' : 'none';
  const middle = clamp(fraction(evidence === 'gap' ? (best.from + best.to) / 2 : best.x), WINDOW.from, WINDOW.to);
  const lean = (best.slope * picture.height) / picture.width / 2;
  return {
    cut: { top: middle - lean, bottom: middle + lean },
    evidence,
    clear: best.ink > K.maxInk ? WINDOW : { from: fraction(best.from), to: fraction(best.to) },
  };
}
