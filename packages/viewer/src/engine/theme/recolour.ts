import { chain, type Matrix, type Picture } from '@reader/pages';
import { blend, pack, pixelsOf, WHITE } from '../paint/pixels.ts';
import { blue, green, luma, lumaOf, red } from './colour.ts';
import type { Ground } from './survey.ts';
import { KEPT, PRINT } from './zones.ts';

export interface Palette {
  paper: number;
  ink: number;
}

const ONE = 0x10000;
/** Out of 256: how much of a picture's light is left on a dark theme, where it would glare. */
const DIMMED = 205;
/** Light strokes on a dark ground look thinner than they are, so their soft edges are brightened by this power. */
const NIGHT_WEIGHT = 1.3;
/** On a scan, less colour than this is a stain or a fringe. */
const FAINTEST_SCANNED_COLOUR = 24;

const RECIPROCALS = Int32Array.from({ length: 256 }, (_, value) => Math.ceil((255 * ONE) / Math.max(value, 16) / 256));
const limited = (value: number): number => (value < 0 ? 0 : value > 255 ? 255 : value);

const isDark = ({ paper, ink }: Palette): boolean => luma(paper) < luma(ink);

/** A picture keeps its colours, as if printed on the theme's paper or seen in its dimmer light. */
function keeper(palette: Palette): (pixel: number) => number {
  const light = isDark(palette) ? pack(DIMMED, DIMMED, DIMMED) : palette.paper;
  const [r, g, b] = [red(light) + 1, green(light) + 1, blue(light) + 1];
  return (pixel) => pack((red(pixel) * r) >> 8, (green(pixel) * g) >> 8, (blue(pixel) * b) >> 8);
}

/** A pixel's lightness against its own paper picks a tone between the theme's ink and paper; its hue is added back. */
function printer(palette: Palette, { white, black }: Ground): (pixel: number, ownPaper: number) => number {
  const { paper, ink } = palette;
  const weight = isDark(palette) ? NIGHT_WEIGHT : 1;
  const levels = Uint8ClampedArray.from({ length: 256 }, (_, value) => (value - 255 * black) / (white - black));
  const tones = Int32Array.from({ length: 256 }, (_, value) =>
    blend(ink, paper, Math.round(256 * (value / 255) ** weight)),
  );
  const strength = Math.max(160, Math.abs(luma(paper) - luma(ink)));
  const faintest = white < 1 ? FAINTEST_SCANNED_COLOUR : 0;
  return (pixel, ownPaper) => {
    const r = levels[Math.min(255, (red(pixel) * RECIPROCALS[red(ownPaper)]!) >> 8)]!;
    const g = levels[Math.min(255, (green(pixel) * RECIPROCALS[green(ownPaper)]!) >> 8)]!;
    const b = levels[Math.min(255, (blue(pixel) * RECIPROCALS[blue(ownPaper)]!) >> 8)]!;
    const light = lumaOf(r, g, b);
    const tone = tones[light]!;
    const chroma = Math.max(r, g, b) - Math.min(r, g, b);
    if (chroma <= faintest) return tone;
    const share = chroma >= 2 * faintest ? strength : ((strength * (chroma - faintest)) / faintest) | 0;
    return pack(
      limited(red(tone) + (((r - light) * share) >> 8)),
      limited(green(tone) + (((g - light) * share) >> 8)),
      limited(blue(tone) + (((b - light) * share) >> 8)),
    );
  };
}

export function recolourPicture(picture: Picture, palette: Palette): void {
  if (palette.paper === WHITE) return;
  const pixels = pixelsOf(picture);
  const keep = keeper(palette);
  for (let at = 0; at < pixels.length; at++) pixels[at] = keep(pixels[at]!);
}

/** `toSheet` maps the picture's pixels to fractions of the sheet, so tiles of one page agree along their seams. */
export function recolourPrint(picture: Picture, toSheet: Matrix, ground: Ground, palette: Palette): void {
  const pixels = pixelsOf(picture);
  const { map, width, height } = ground;
  const [keep, print, dark] = [keeper(palette), printer(palette, ground), isDark(palette)];
  const [a, b, c, d, e, f] = chain(toSheet, [width * ONE, 0, 0, height * ONE, 0, 0]);
  const [stepX, stepY] = [Math.round(a), Math.round(b)];
  let [lastPixel, lastGround, result] = [0, 0, 0];
  for (let row = 0, at = 0; row < picture.height; row++) {
    let x = Math.round(a * 0.5 + c * (row + 0.5) + e) | 0;
    let y = Math.round(b * 0.5 + d * (row + 0.5) + f) | 0;
    for (const end = at + picture.width; at < end; at++, x = (x + stepX) | 0, y = (y + stepY) | 0) {
      const pixel = pixels[at]!;
      const here = map[Math.max(0, Math.min(height - 1, y >> 16)) * width + Math.max(0, Math.min(width - 1, x >> 16))]!;
      if (pixel !== lastPixel || here !== lastGround) {
        lastPixel = pixel;
        lastGround = here;
        const zone = here >> 24;
        result = zone === KEPT ? keep(pixel) : print(pixel, here);
        if (zone !== PRINT && zone !== KEPT && luma(keep(pixel)) < luma(result) === dark) result = keep(pixel);
      }
      pixels[at] = result;
    }
  }
}
