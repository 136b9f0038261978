import { chain, type Matrix, type Picture } from '@reader/pages';
import { blend, pack, pixelsOf, WHITE } from '../paint/pixels.ts';
import { walkRows } from '../paint/walk.ts';
import { blue, darker, green, lighter, luma, lumaOf, red } from './colour.ts';
import type { Ground } from './survey.ts';
import { KEPT, PRINT } from './zones.ts';

export interface Palette {
  paper: number;
  ink: number;
}

/** Out of 256: how much of a picture's light is left on a dark theme, where it would glare. */
const DIMMED = 205;
/** Light strokes on a dark ground look thinner than they are, so their soft edges are brightened by this power. */
const NIGHT_WEIGHT = 1.3;
/** On a scan, less colour than this is a stain or a fringe. */
const FAINTEST_SCANNED_COLOUR = 32;

const RECIPROCALS = Int32Array.from({ length: 256 }, (_, value) => Math.ceil((255 * 256) / Math.max(value, 16)));
const within = (value: number, count: number): number => (value < 0 ? 0 : value < count ? value : count - 1);
const limited = (value: number): number => within(value, 256);

const isDark = ({ paper, ink }: Palette): boolean => luma(paper) < luma(ink);

/** A picture keeps its colours, as if printed on the theme's paper or seen in its dimmer light. */
const lightOf = (palette: Palette): number => (isDark(palette) ? pack(DIMMED, DIMMED, DIMMED) : palette.paper);

const lit = (pixel: number, light: number): number =>
  pack(
    (red(pixel) * (red(light) + 1)) >> 8,
    (green(pixel) * (green(light) + 1)) >> 8,
    (blue(pixel) * (blue(light) + 1)) >> 8,
  );

interface Tables {
  /** By a channel's share of its own paper, out of 255: the share after wiping grain and deepening ink. */
  levels: Uint8ClampedArray;
  /** By lightness: the colour between the theme's ink and paper. */
  tones: Int32Array;
  /** By chroma: how much of the pixel's own colour is added back, out of 256. */
  strengths: Uint8ClampedArray;
}

function tablesFor(palette: Palette, { white, black }: Ground): Tables {
  const { paper, ink } = palette;
  const weight = isDark(palette) ? NIGHT_WEIGHT : 1;
  const strength = Math.max(160, Math.abs(luma(paper) - luma(ink)));
  const faintest = white < 1 ? FAINTEST_SCANNED_COLOUR : 1;
  const bytes = { length: 256 };
  return {
    levels: Uint8ClampedArray.from(bytes, (_, value) => (value - 255 * black) / (white - black)),
    tones: Int32Array.from(bytes, (_, value) => blend(ink, paper, Math.round(256 * (value / 255) ** weight))),
    strengths: Uint8ClampedArray.from(bytes, (_, chroma) => strength * Math.min(1, chroma / faintest - 1)),
  };
}

const against = (value: number, paper: number): number => Math.min(255, Math.imul(value, RECIPROCALS[paper]!) >> 8);

/** A pixel's lightness against its own paper picks a tone between the theme's ink and paper; its hue is added back. */
function printed(pixel: number, ownPaper: number, { levels, tones, strengths }: Tables): number {
  const r = levels[against(red(pixel), red(ownPaper))]!;
  const g = levels[against(green(pixel), green(ownPaper))]!;
  const b = levels[against(blue(pixel), blue(ownPaper))]!;
  if (r === g && g === b) return tones[r]!;
  const light = lumaOf(r, g, b);
  const tone = tones[light]!;
  const share = strengths[Math.max(r, g, b) - Math.min(r, g, b)]!;
  if (share === 0) return tone;
  return pack(
    limited(red(tone) + (((r - light) * share) >> 8)),
    limited(green(tone) + (((g - light) * share) >> 8)),
    limited(blue(tone) + (((b - light) * share) >> 8)),
  );
}

export function recolourPicture(picture: Picture, palette: Palette): void {
  if (palette.paper === WHITE) return;
  const pixels = pixelsOf(picture);
  const light = lightOf(palette);
  for (let at = 0; at < pixels.length; at++) pixels[at] = lit(pixels[at]!, light);
}

/** `toSheet` maps the picture's pixels to fractions of the sheet, so tiles of one page agree along their seams. */
export function recolourPrint(picture: Picture, toSheet: Matrix, ground: Ground, palette: Palette): void {
  const all = pixelsOf(picture);
  const [tables, light, dark] = [tablesFor(palette, ground), lightOf(palette), isDark(palette)];

  function offPrint(pixel: number, here: number): number {
    const kept = lit(pixel, light);
    if (here >> 24 === KEPT) return kept;
    return dark ? darker(kept, palette.paper) : lighter(kept, printed(pixel, here, tables));
  }

  walkRows(
    picture,
    chain(toSheet, [ground.width, 0, 0, ground.height, 0, 0]),
    (start, end, startX, startY, stepX, stepY) => {
      const pixels = all;
      const map = ground.map;
      const width = ground.width | 0;
      const height = ground.height | 0;
      let x = startX | 0;
      let y = startY | 0;
      let lastPixel = 0;
      let lastGround = 0;
      let result = 0;
      for (let at = start | 0; at < end; at++, x = (x + stepX) | 0, y = (y + stepY) | 0) {
        const pixel = pixels[at]!;
        const here = map[Math.imul(within(y >> 16, height), width) + within(x >> 16, width)]!;
        if (pixel !== lastPixel || here !== lastGround) {
          lastPixel = pixel;
          lastGround = here;
          result = here >> 24 === PRINT ? printed(pixel, here, tables) : offPrint(pixel, here);
        }
        pixels[at] = result;
      }
    },
  );
}
