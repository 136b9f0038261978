import type { Point } from '../geometry.ts';
import { LeastSquares } from './least-squares.ts';
import type { Upright } from './uprights.ts';

/** Leans that differ by about this much agree. */
const AGREEMENT = 0.015;
/** With nothing to go by, a page is taken to be turned and not tapered. This belief weighs as much as a short rule. */
const PRIOR_WEIGHT = 15;
const USUAL_REACH = 150;
const MOST_TRIED = 16;

/** Perspective: the page's upright lines lean by `lean` at `centre`, and by `taper` more for each pixel to its right. */
export interface Keystone {
  centre: Point;
  lean: number;
  taper: number;
}

/** The projective map that makes those lines upright and parallel. It evens out the spacing of the text's lines too. */
export function stoodUp({ centre, lean, taper }: Keystone, { x, y }: Point): Point {
  const down = y - centre.y;
  const scale = 1 + taper * down;
  return { x: centre.x + (x - centre.x - lean * down) / scale, y: centre.y + down / scale };
}

/** The inverse of `stoodUp`. */
export function laidBack({ centre, lean, taper }: Keystone, { x, y }: Point): Point {
  const down = (y - centre.y) / (1 - taper * (y - centre.y));
  return { x: centre.x + (x - centre.x) * (1 + taper * down) + lean * down, y: centre.y + down };
}

/** The keystone that most of `uprights` agree on. `turn` is the lean that the slope of the text's lines implies. */
export function fitKeystone(uprights: readonly Upright[], centre: Point, turn: number): Keystone & { support: number } {
  const lines = uprights
    .map(({ x, y, lean, weight }) => ({ across: x + lean * (centre.y - y) - centre.x, lean, weight }))
    .sort((a, b) => b.weight - a.weight);
  type Line = (typeof lines)[number];

  function fitted(some: readonly Line[]): Keystone {
    const problem = new LeastSquares(2);
    problem.add([0], [1], turn, PRIOR_WEIGHT);
    problem.add([1], [USUAL_REACH], 0, PRIOR_WEIGHT);
    for (const { across, lean, weight } of some) problem.add([0, 1], [1, across], lean, weight);
    const [lean = 0, taper = 0] = problem.solve();
    return { centre, lean, taper };
  }

  const agreeing = ({ lean, taper }: Keystone): Line[] =>
    lines.map((line) => {
      const miss = (line.lean - lean - taper * line.across) / AGREEMENT;
      return { ...line, weight: line.weight / (1 + miss * miss) ** 2 };
    });
  const weightOf = (some: Line[]): number => some.reduce((sum, { weight }) => sum + weight, 0);

  /** The weight that stands on the lighter side of the page: a taper needs lines on both. */
  const spreadOf = (some: Line[]): number =>
    Math.min(weightOf(some.filter(({ across }) => across < 0)), weightOf(some.filter(({ across }) => across >= 0)));

  const tried = lines.slice(0, MOST_TRIED);
  const votes = tried.flatMap((line, at) => tried.slice(at).map((other) => agreeing(fitted([line, other]))));
  const best = votes.reduce((most, vote) => (weightOf(vote) > weightOf(most) ? vote : most), []);
  const trusted = agreeing(fitted(best));
  return { ...fitted(trusted), support: spreadOf(trusted) };
}
