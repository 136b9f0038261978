import { boundsOf, type Point, type Rect } from '../geometry.ts';
import { LeastSquares } from './least-squares.ts';
import { splineAt } from './spline.ts';
import { type Chord, endsOf, type LevelOf } from './traces.ts';

const COLUMNS = 13;
/** Down the page, the lift is a polynomial with this many terms. A cylinder seen in perspective needs only two. */
const TERMS = 4;
/** For each term, what it costs to change slope from column to column, and to have a slope at all. */
const STIFFNESS = [0.02, 0.02, 0.5, 1.5];
const SHYNESS = [1e-4, 0.01, 0.3, 0.6];
/** What it costs to change curvature. A page curls ever more tightly towards its fold, also past the last ridge. */
const STEADINESS = 0.2;
/** In pixels: lines run on for about this far beyond their chords. */
export const OVERRUN = 10;
/** A rule may belong to a figure, so it counts for less than a line of text. */
const RULE_WEIGHT = 0.5;

const weights = new Float64Array(4);

/** Legendre's polynomials. Past the print, only the straight ones go on. */
function termsAt(area: Rect, y: number, terms: Float64Array): void {
  const t = (2 * (y - area.y)) / area.h - 1;
  const held = Math.max(-1, Math.min(1, t));
  terms[0] = 1;
  terms[1] = t;
  terms[2] = 1.5 * held * held - 0.5;
  terms[3] = held * (2.5 * held * held - 1.5);
}

const terms = new Float64Array(TERMS);

/** Adds what each unknown lifts `point` by to `factors`. */
function addFactors(area: Rect, { x, y }: Point, sign: number, factors: Float64Array): void {
  const first = splineAt((x - area.x) / area.w, COLUMNS, weights);
  termsAt(area, y, terms);
  for (let i = 0, at = first * TERMS; i < 4; i++)
    for (let term = 0; term < TERMS; term++) factors[at++]! += sign * weights[i]! * terms[term]!;
}

function levelWith(area: Rect, lifts: Float64Array): LevelOf {
  function liftAt(share: number): number {
    let lift = 0;
    for (let i = 0, at = TERMS * splineAt(share, COLUMNS, weights); i < 4; i++)
      for (let term = 0; term < TERMS; term++) lift += lifts[at++]! * weights[i]! * terms[term]!;
    return lift;
  }
  return ({ x, y }) => {
    termsAt(area, y, terms);
    const share = (x - area.x) / area.w;
    if (share >= 0 && share <= 1) return y + liftAt(share);
    // Past the print, lines go on in the direction that they had.
    const [edge, inside] = share < 0 ? [0, 0.02] : [1, 0.98];
    return y + liftAt(edge) + ((liftAt(edge) - liftAt(inside)) * (share - edge)) / (edge - inside);
  };
}

/** What is believed of any page: it bends smoothly, and much as a cylinder does. */
function priorOf(): LeastSquares {
  const prior = new LeastSquares(COLUMNS * TERMS);
  for (let term = 0; term < TERMS; term++) {
    const at = (column: number): number => column * TERMS + term;
    for (let column = 1; column < COLUMNS; column++) {
      prior.add([at(column - 1), at(column)], [-1, 1], 0, SHYNESS[term]!);
      if (column > 1) prior.add([at(column - 2), at(column - 1), at(column)], [1, -2, 1], 0, STIFFNESS[term]!);
      if (column > 2) prior.add([column - 3, column - 2, column - 1, column].map(at), [1, -3, 3, -1], 0, STEADINESS);
    }
    prior.add([at(COLUMNS >> 1)], [1], 0, 1e4);
  }
  return prior;
}

const PRIOR = priorOf();

/**
 * Fits the smooth lift that levels the most chords. It is fitted once for each of `tolerances`, in pixels, and each
 * time chords that missed by more than that count for little. `guess` judges them the first time.
 */
export function fitLevels(chords: readonly Chord[], tolerances: readonly number[], guess: LevelOf): LevelOf {
  const { x, y, w, h } = boundsOf(endsOf(chords));
  const area = { x: x - OVERRUN, y, w: w + 2 * OVERRUN, h: h || 1 };
  const row = new Float64Array(COLUMNS * TERMS);
  const equations = chords.map(({ from, to }) => {
    addFactors(area, to, 1, row.fill(0));
    addFactors(area, from, -1, row);
    const [indices, factors]: [number[], number[]] = [[], []];
    for (let at = 0; at < row.length; at++) {
      if (row[at] === 0) continue;
      indices.push(at);
      factors.push(row[at]!);
    }
    return { indices, factors };
  });
  return tolerances.reduce((levelOf, tolerance) => {
    const problem = new LeastSquares(row.length, PRIOR);
    chords.forEach(({ from, to, isText }, at) => {
      const miss = (levelOf(to) - levelOf(from)) / tolerance;
      const { indices, factors } = equations[at]!;
      problem.add(indices, factors, from.y - to.y, (isText ? 1 : RULE_WEIGHT) / (1 + miss * miss) ** 2);
    });
    return levelWith(area, problem.solve());
  }, guess);
}
