import {
  blue,
  CELL,
  clamp,
  DIMMEST_GROUND,
  green,
  luma,
  type Matrix,
  NOISE,
  type PaperSurvey,
  type Picture,
  red,
  ZONE,
} from '@reader/pages';
import { kernelsWith } from '../paint/kernels.ts';
import { blend, pack, pixelsOf, WHITE } from '../paint/pixels.ts';
import { isDark, type Palette } from './palette.ts';

/** Out of 256: how much of a picture's light is left on a dark theme, where it would glare. */
const DIMMED = 205;
/** Light strokes on a dark ground look thinner than they are, so their soft edges are brightened by this power. */
const NIGHT_WEIGHT = 1.3;
/** The same power for a scan, whose blur and wiped grain thin its strokes, and for each step of print weight. */
const SCAN_WEIGHT = 1.9;
const WEIGHT_STEP = 1.6;
/** On a scan, less colour than this is a stain or a fringe. */
const FAINTEST_SCANNED_COLOUR = 36;
/** Show-through reaches this share of the nearby ink, but nothing deeper than `DEEPEST_WIPED`, out of 255, is wiped. */
const SHOW_THROUGH = 0.18;
const DEEPEST_WIPED = 34;
/** Seen at full size, a stroke's middle is this much deeper than the survey finds it. */
const FULL_INK = 1.35;

const RECIPROCALS = Int32Array.from({ length: 256 }, (_, value) =>
  Math.ceil((255 * 256) / Math.max(value, DIMMEST_GROUND)),
);
const limited = (value: number): number => (value < 0 ? 0 : value < 256 ? value : 255);

/** A picture keeps its colours, as if printed on the theme's paper or seen in its dimmer light. */
const lightOf = (palette: Palette): number => (isDark(palette) ? pack(DIMMED, DIMMED, DIMMED) : palette.paper);

const lit = (pixel: number, light: number): number =>
  pack(
    (red(pixel) * (red(light) + 1)) >> 8,
    (green(pixel) * (green(light) + 1)) >> 8,
    (blue(pixel) * (blue(light) + 1)) >> 8,
  );

/** A depth is how much of its paper's light a pixel lacks, out of 255. */
interface Tables {
  /** By the nearby ink's depth: the depth up to which a pixel is paper, and the gain beyond that, out of 256. */
  wiped: Uint8Array;
  gains: Int32Array;
  /** By depth after that: the colour between the theme's paper and ink. */
  tones: Int32Array;
  /** By chroma: how much of the pixel's own colour is added back, out of 256. */
  strengths: Uint8ClampedArray;
  /** Up to this chroma, nothing is. */
  faintest: number;
  noise: number;
}

function tablesFor(palette: Palette, { kind, grain }: PaperSurvey): Tables {
  const { paper, ink } = palette;
  const isToned = kind === 'toned';
  const weight = (isDark(palette) ? NIGHT_WEIGHT : 1) * (isToned ? SCAN_WEIGHT : 1) * WEIGHT_STEP ** palette.weight;
  const strength = Math.max(160, Math.abs(luma(paper) - luma(ink)));
  const faintest = isToned ? FAINTEST_SCANNED_COLOUR : 1;
  const bytes = { length: 256 };
  const wiped = Uint8Array.from(bytes, (_, near) =>
    isToned ? Math.min(DEEPEST_WIPED, Math.max(SHOW_THROUGH * near, 2 * grain + 6)) : 0,
  );
  return {
    wiped,
    gains: Int32Array.from(wiped, (from, near) =>
      isToned ? (255 * 256) / (clamp(FULL_INK * near, from + 32, 255) - from) : 256,
    ),
    tones: Int32Array.from(bytes, (_, depth) => blend(ink, paper, Math.round(256 * (1 - depth / 255) ** weight))),
    strengths: Uint8ClampedArray.from(bytes, (_, chroma) => strength * Math.min(1, chroma / faintest - 1)),
    faintest,
    noise: isToned ? NOISE : 0,
  };
}

const depthOf = (value: number, paper: number): number => limited(Math.imul(paper - value, RECIPROCALS[paper]!) >> 8);

/** A photograph in a scan loses the paper's cast, so that it meets the whitened paper without a seam. */
const balanced = (pixel: number, ground: number): number =>
  pack(
    255 - depthOf(red(pixel), red(ground)),
    255 - depthOf(green(pixel), green(ground)),
    255 - depthOf(blue(pixel), blue(ground)),
  );

export function recolourPicture(picture: Picture, palette: Palette): void {
  if (palette.paper === WHITE) return;
  const pixels = pixelsOf(picture);
  const light = lightOf(palette);
  for (let at = 0; at < pixels.length; at++) pixels[at] = lit(pixels[at]!, light);
}

/** A pixel's place among the cells' centres, in 256ths. */
const placeOf = (pixel: number, scale: number, offset: number, cells: number): number =>
  (256 * clamp((pixel + 0.5) * scale + offset - 0.5, 0, cells - 1)) | 0;

/** The ground changes little across half a cell, so columns are taken in runs of that width. */
function runsOf(
  count: number,
  scale: number,
  offset: number,
  cells: number,
): { starts: Int32Array; places: Int32Array } {
  const [starts, places]: [number[], number[]] = [[], []];
  for (let x = 0; x < count; x++) {
    const place = (placeOf(x, scale, offset, cells) & ~127) + 64;
    if (place === places.at(-1)) continue;
    starts.push(x);
    places.push(place);
  }
  return { starts: Int32Array.from([...starts, count]), places: Int32Array.from(places) };
}

/** At its edge, which the survey is too coarse to place exactly, whatever is nearly white is the paper beside it. */
function recolourPhoto(
  pixels: Int32Array,
  start: number,
  end: number,
  ground: number,
  isEdge: boolean,
  palette: Palette,
): void {
  const light = lightOf(palette);
  const lightest = !isEdge ? 256 : isDark(palette) ? DIMMED : 255 - DEEPEST_WIPED;
  for (let at = start; at < end; at++) {
    const own = balanced(pixels[at]!, ground);
    pixels[at] = luma(own) >= lightest ? palette.paper : lit(own, light);
  }
}

/** `toSheet` maps the picture's pixels, upright, to fractions of the sheet, so tiles agree along their seams. */
export function recolourPrint(picture: Picture, [a, , , d, e, f]: Matrix, survey: PaperSurvey, palette: Palette): void {
  const { grid, size, zones, paper, ink } = survey;
  const pixels = pixelsOf(picture);
  const { faintest, noise, ...tables } = tablesFor(palette, survey);
  const [across, down] = [size.width / CELL, size.height / CELL];
  const runs = runsOf(picture.width, a * across, e * across, grid.width);
  const count = runs.places.length;
  const { kernels, arrays } = kernelsWith({
    ...tables,
    ...runs,
    reciprocals: RECIPROCALS,
    cells: grid.width + 1,
    grounds: count,
    darkestBlanks: count,
    skipped: count,
    source: picture.width,
    target: picture.width,
  });
  const { tones, wiped, gains, strengths, reciprocals } = arrays;
  kernels.useTables(tones.byteOffset, wiped.byteOffset, gains.byteOffset, strengths.byteOffset, reciprocals.byteOffset);
  kernels.ignoreUpTo(noise, faintest);
  const { starts, places, cells, grounds, darkestBlanks, skipped, source, target } = arrays;
  const [first, last] = [places[0]! >> 8, Math.min(grid.width - 1, (places.at(-1)! >> 8) + 1)];

  function blendRows(place: number): void {
    const upper = (place >> 8) * grid.width;
    const lower = Math.min(upper + grid.width, zones.length - grid.width);
    for (let x = first; x <= last; x++) {
      const above = (paper[upper + x]! & 0xffffff) | (ink[upper + x]! << 24);
      cells[x] = blend(above, (paper[lower + x]! & 0xffffff) | (ink[lower + x]! << 24), place & 255);
    }
    cells[last + 1] = cells[last]!;
    kernels.findGrounds(cells.byteOffset, places.byteOffset, count, grounds.byteOffset, darkestBlanks.byteOffset);
  }

  /** Flags the runs that hold a photograph or the paper's edge with their zone, and lists them. */
  function skipRuns(zoneRow: number): number[] {
    const listed: number[] = [];
    for (let run = 0; run < count; run++) {
      const zone = zones[zoneRow + ((places[run]! + 128) >> 8)]!;
      skipped[run] = zone < ZONE.paperEdge ? 0 : zone;
      if (skipped[run]) listed.push(run);
    }
    return listed;
  }

  let others: number[] = [];
  for (let y = 0, lastPlace = -1, lastZoneRow = -1; y < picture.height; y++) {
    const place = Math.min((placeOf(y, d * down, f * down, grid.height) & ~63) + 32, 256 * (grid.height - 1));
    const [row, zoneRow] = [y * picture.width, ((place + 128) >> 8) * grid.width];
    if (place !== lastPlace) blendRows((lastPlace = place));
    if (zoneRow !== lastZoneRow) others = skipRuns((lastZoneRow = zoneRow));
    source.set(pixels.subarray(row, row + picture.width));
    kernels.recolourRow(
      source.byteOffset,
      target.byteOffset,
      starts.byteOffset,
      count,
      grounds.byteOffset,
      darkestBlanks.byteOffset,
      skipped.byteOffset,
    );
    pixels.set(target, row);
    for (const run of others) {
      const start = row + starts[run]!;
      const end = row + starts[run + 1]!;
      if (skipped[run] === ZONE.paperEdge) pixels.fill(palette.paper, start, end);
      else recolourPhoto(pixels, start, end, grounds[run]!, skipped[run] === ZONE.photoEdge, palette);
    }
  }
}
