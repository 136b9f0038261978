import type { Matrix, Point, Size } from '@reader/pages';

/** The roll's largest radius, as a share of the leaf's width. */
const ROLL_SHARE = 0.09;
const STEPS_PER_QUARTER_TURN = 6;

/** A leaf wound half way round a cylinder, and seen from above. Lengths are in the leaf's own pixels. */
export interface Curl {
  /** The outline of the printed side, as far as it still faces the reader. */
  front: Point[];
  /** The outline of the leaf's back. */
  back: Point[];
  /** From the printed side to where it shows through on the back. */
  mirror: Matrix;
  /** A point on the roll's outer edge, and the unit direction from there towards the uncovered page. */
  edge: Point;
  normal: Point;
  radius: number;
}

const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;

function within(point: Point, centre: Point, reach: number): Point {
  const share = Math.min(1, reach / Math.hypot(point.x - centre.x, point.y - centre.y));
  return { x: centre.x + (point.x - centre.x) * share, y: centre.y + (point.y - centre.y) * share };
}

/** Paper does not stretch: the held point gets no further from either end of the spine than it began. */
function tether({ height }: Size, grip: Point, tip: Point): Point {
  const ends = [0, height].map((y) => ({ x: 0, y }));
  return ends.reduce((held, end) => within(held, end, Math.hypot(grip.x - end.x, grip.y - end.y)), tip);
}

/** The outline with a corner added wherever it crosses one of the levels, which ascend. */
function subdivide(outline: Point[], depthOf: (point: Point) => number, levels: number[]): Point[] {
  return outline.flatMap((from, index) => {
    const to = outline[(index + 1) % outline.length]!;
    const [start, end] = [depthOf(from), depthOf(to)];
    const shares = levels.map((level) => (level - start) / (end - start)).filter((share) => share > 0 && share < 1);
    if (end < start) shares.reverse();
    return [
      from,
      ...shares.map((share) => ({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share })),
    ];
  });
}

/**
 * The shape of a leaf that is bound on the left, once the point of its free edge at height `gripY` has been carried
 * to `finger`. At x = width it lies flat, and at x = −width it has turned right over.
 */
export function curlLeaf(leaf: Size, gripY: number, finger: Point): Curl {
  const grip = { x: leaf.width, y: gripY };
  const tip = tether(leaf, grip, { x: Math.min(finger.x, leaf.width - 0.01), y: finger.y });
  const pull = Math.hypot(grip.x - tip.x, grip.y - tip.y);
  const normal = { x: (grip.x - tip.x) / pull, y: (grip.y - tip.y) / pull };
  const radius = Math.max(0.001, Math.min(leaf.width * ROLL_SHARE, pull / Math.PI, (tip.x + leaf.width) / Math.PI));
  const halfTurn = Math.PI * radius;
  // The paper leaves the page at this distance along the normal.
  const axis = dot(grip, normal) - (pull + halfTurn) / 2;
  const depthOf = (point: Point): number => dot(point, normal) - axis;

  function wind(point: Point): Point {
    const depth = depthOf(point);
    const seen = depth <= 0 ? depth : depth < halfTurn ? radius * Math.sin(depth / radius) : halfTurn - depth;
    return { x: point.x + normal.x * (seen - depth), y: point.y + normal.y * (seen - depth) };
  }

  const corners = [
    { x: 0, y: 0 },
    { x: leaf.width, y: 0 },
    { x: leaf.width, y: leaf.height },
    { x: 0, y: leaf.height },
  ];
  const steps = 2 * STEPS_PER_QUARTER_TURN;
  const levels = Array.from({ length: steps + 1 }, (_, step) => (halfTurn * step) / steps);
  const outline = subdivide(corners, depthOf, levels);
  const fromCrest = (point: Point): number => depthOf(point) - halfTurn / 2;
  const { x, y } = normal;
  const shift = 2 * axis + halfTurn;
  const toEdge = radius - depthOf(grip);
  return {
    front: outline.filter((point) => fromCrest(point) < 1e-6).map(wind),
    back: outline.filter((point) => fromCrest(point) > -1e-6).map(wind),
    mirror: [1 - 2 * x * x, -2 * x * y, -2 * x * y, 1 - 2 * y * y, shift * x, shift * y],
    edge: { x: grip.x + x * toEdge, y: grip.y + y * toEdge },
    normal,
    radius,
  };
}
