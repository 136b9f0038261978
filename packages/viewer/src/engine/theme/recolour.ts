import {
  blue,
  CELL,
  clamp,
  DIMMEST_GROUND,
  green,
  luma,
  lumaOf,
  type Matrix,
  NOISE,
  type PaperSurvey,
  type Picture,
  red,
  ZONE,
} from '@reader/pages';
import { blend, pack, pixelsOf, WHITE } from '../paint/pixels.ts';
import { isDark, type Palette } from './palette.ts';

/** Out of 256: how much of a picture's light is left on a dark theme, where it would glare. */
const DIMMED = 205;
/** Light strokes on a dark ground look thinner than they are, so their soft edges are brightened by this power. */
const NIGHT_WEIGHT = 1.3;
/** The same power for a scan, whose blur and wiped grain thin its strokes, and for each step of print weight. */
const SCAN_WEIGHT = 1.35;
const WEIGHT_STEP = 1.6;
/** On a scan, less colour than this is a stain or a fringe. */
const FAINTEST_SCANNED_COLOUR = 36;
/** Show-through reaches this share of the nearby ink, but nothing deeper than `DEEPEST_WIPED`, out of 255, is wiped. */
const SHOW_THROUGH = 0.2;
const DEEPEST_WIPED = 34;
/** Seen at full size, a stroke's middle is this much deeper than the survey finds it. */
const FULL_INK = 1.12;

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
    isToned ? Math.min(DEEPEST_WIPED, Math.max(SHOW_THROUGH * near, 2 * grain + 10)) : 0,
  );
  return {
    wiped,
    gains: Int32Array.from(wiped, (from, near) =>
      isToned ? (255 * 256) / (clamp(FULL_INK * near, from + 32, 230) - from) : 256,
    ),
    tones: Int32Array.from(bytes, (_, depth) => blend(ink, paper, Math.round(256 * (1 - depth / 255) ** weight))),
    strengths: Uint8ClampedArray.from(bytes, (_, chroma) => strength * Math.min(1, chroma / faintest - 1)),
    noise: isToned ? NOISE : 0,
  };
}

const depthOf = (value: number, paper: number): number => limited(Math.imul(paper - value, RECIPROCALS[paper]!) >> 8);

/** A pixel's depth against its own paper and the nearby ink picks a tone of the theme's; its hue is added back. */
function printed(pixel: number, ground: number, { wiped, gains, tones, strengths, noise }: Tables): number {
  const r = depthOf(red(pixel) + noise, red(ground));
  const g = depthOf(green(pixel) + noise, green(ground));
  const b = depthOf(blue(pixel) + noise, blue(ground));
  const depth = lumaOf(r, g, b);
  const near = ground >>> 24;
  // Browned paper has little blue light, so a slight stain takes a large share of it.
  const paleness = Math.min(255, Math.imul(blue(ground), RECIPROCALS[red(ground)]!) >> 8);
  const share = strengths[Math.imul(Math.max(r, g, b) - Math.min(r, g, b), paleness + 1) >> 8]!;
  const tone = tones[limited(Math.imul(depth - wiped[near]!, gains[near]!) >> 8)]!;
  if (share === 0) return tone;
  return pack(
    limited(red(tone) + (((depth - r) * share) >> 8)),
    limited(green(tone) + (((depth - g) * share) >> 8)),
    limited(blue(tone) + (((depth - b) * share) >> 8)),
  );
}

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

/** For each of `count` pixels, its place among the cells' centres in 256ths. */
const placesOf = (count: number, scale: number, offset: number, cells: number): Int32Array =>
  Int32Array.from({ length: count }, (_, at) => 256 * clamp((at + 0.5) * scale + offset - 0.5, 0, cells - 1));

/** `toSheet` maps the picture's pixels, upright, to fractions of the sheet, so tiles agree along their seams. */
export function recolourPrint(picture: Picture, [a, , , d, e, f]: Matrix, survey: PaperSurvey, palette: Palette): void {
  const { grid, size, zones, paper, ink } = survey;
  const pixels = pixelsOf(picture);
  const [tables, light, dark] = [tablesFor(palette, survey), lightOf(palette), isDark(palette)];
  const [across, down] = [size.width / CELL, size.height / CELL];
  const columns = placesOf(picture.width, a * across, e * across, grid.width);
  const rows = placesOf(picture.height, d * down, f * down, grid.height);
  const [first, last] = [columns[0]! >> 8, Math.min(grid.width - 1, (columns.at(-1)! >> 8) + 1)];
  const groundAt = (cell: number): number => (paper[cell]! & 0xffffff) | (ink[cell]! << 24);
  /** Along one row: the paper's colour with the ink's depth in the top byte, and the green above which a pixel is blank. */
  const grounds = new Int32Array(grid.width + 1);
  const blanks = new Int32Array(grid.width + 1);
  const blank = tables.tones[0]!;

  function inPhoto(pixel: number, ground: number, zone: number): number {
    const own = balanced(pixel, ground);
    if (zone === ZONE.photo) return lit(own, light);
    // The survey is too coarse to say exactly where a photograph ends.
    const isPaper = dark ? luma(own) >= DIMMED : printed(pixel, ground, tables) === blank;
    return isPaper ? blank : lit(own, light);
  }

  function recolourRow(start: number, zoneRow: number): void {
    const count = columns.length;
    for (let x = 0; x < count; x++) {
      const place = columns[x]!;
      const pixel = pixels[start + x]!;
      const cell = place >> 8;
      const zone = zones[zoneRow + ((place + 128) >> 8)]!;
      if (zone === ZONE.paperEdge) {
        pixels[start + x] = blank;
        continue;
      }
      // Most of a page is blank.
      if (
        zone < ZONE.photo &&
        red(pixel) >= red(blanks[cell]!) &&
        green(pixel) >= green(blanks[cell]!) &&
        blue(pixel) >= blue(blanks[cell]!)
      ) {
        pixels[start + x] = blank;
        continue;
      }
      const ground = blend(grounds[cell]!, grounds[cell + 1]!, place & 255);
      pixels[start + x] = zone < ZONE.photo ? printed(pixel, ground, tables) : inPhoto(pixel, ground, zone);
    }
  }

  rows.forEach((place, y) => {
    const upper = (place >> 8) * grid.width;
    const lower = Math.min(upper + grid.width, zones.length - grid.width);
    for (let x = first; x <= last; x++) grounds[x] = blend(groundAt(upper + x), groundAt(lower + x), place & 255);
    grounds[last + 1] = grounds[last]!;
    for (let x = first; x <= last; x++) {
      const lighter = green(grounds[x]!) > green(grounds[x + 1]!) ? grounds[x]! : grounds[x + 1]!;
      blanks[x] = blend(lighter, 0, tables.wiped[lighter >>> 24]!);
    }
    recolourRow(y * picture.width, ((place + 128) >> 8) * grid.width);
  });
}
