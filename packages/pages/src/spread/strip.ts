import type { Picture } from '../sheet.ts';

const BANDS = 16;
/** The share of the height left out at top and bottom, where clamps, rulers and the scanner's bed lie. */
const END_MARGIN = 0.06;
/** How much darker than the paper above and below it a pixel must be to count as print, in 256ths. */
const INK_CONTRAST = 30;

/** Reaches, in pixels of a sheet about 800 wide. */
const HALF_A_LETTER = 3;
const HALF_A_WORD = 9;
const NARROW_SHADOW = 4;
const BROAD_SHADOW = 7;

/** A thin line may be a printed rule, and a thin strip of marks a dithered fold, so each counts for little. */
const THIN_LINE_WEIGHT = 0.15;
const THIN_MARKS_WEIGHT = 0.1;

/** The middle of a sheet, cut into bands. Each array holds one value for each column of each band, from 0 to about 1. */
export interface Strip {
  /** The picture's column where the strip begins. */
  left: number;
  width: number;
  bandHeight: number;
  /** Print, which changes down a column as shadows and borders do not. */
  ink: Float32Array;
  /** Paper that is darker than the paper on both sides. */
  valley: Float32Array;
  /** Paper on the dark side of a change in tone, as where one page shades the other. */
  step: Float32Array;
}

/** The greatest (`sign` 1) or least (-1) value within `reach` of each. */
function extremes(values: Float32Array, reach: number, sign: 1 | -1): Float32Array {
  const result = new Float32Array(values.length);
  for (let x = 0; x < values.length; x++) {
    let most = -Infinity;
    for (let i = Math.max(0, x - reach), end = Math.min(values.length - 1, x + reach); i <= end; i++) {
      if (sign * values[i]! > most) most = sign * values[i]!;
    }
    result[x] = sign * most;
  }
  return result;
}

const withoutDips = (values: Float32Array, reach: number): Float32Array =>
  extremes(extremes(values, reach, 1), reach, -1);
const withoutPeaks = (values: Float32Array, reach: number): Float32Array =>
  extremes(extremes(values, reach, -1), reach, 1);

/** Rises from 0 towards 1, and is half way at `half`. */
const saturate = (value: number, half: number): number => (value > 0 ? value / (value + half) : 0);

/** `tone` is logarithmic, so that dim and bright scans give the same depths. */
function markBand(strip: Strip, band: number, tone: Float32Array, strokes: Float32Array): void {
  const paper = withoutDips(tone, HALF_A_LETTER);
  const words = withoutPeaks(withoutDips(strokes, 1), HALF_A_WORD);
  // A fold runs on through the top and bottom margins, where rules and figures stop.
  const weight = 0.75 * (1 + ((2 * band) / (BANDS - 1) - 1) ** 2);
  const last = strip.width - 1;
  for (let x = 0, at = band * strip.width; x <= last; x++, at++) {
    const own = paper[x]!;
    const before = paper[Math.max(0, x - NARROW_SHADOW)]! - own;
    const after = paper[Math.min(last, x + NARROW_SHADOW)]! - own;
    const broad = paper[Math.max(0, x - BROAD_SHADOW)]! + paper[Math.min(last, x + BROAD_SHADOW)]! - 2 * own;
    const line = THIN_LINE_WEIGHT * saturate(own - tone[x]!, 0.03);
    strip.valley[at] = weight * (saturate(Math.min(before, after), 0.1) / 3 + line);
    strip.step[at] = (weight * (saturate(before + after, 0.3) + saturate(broad, 0.2))) / 2;
    strip.ink[at] = words[x]! + THIN_MARKS_WEIGHT * (strokes[x]! - words[x]!);
  }
}

/** Reads only the green channel, which is close to brightness and a third of the work. */
export function readStrip({ data, width: pictureWidth, height }: Picture, from: number, to: number): Strip {
  const left = Math.floor(from * pictureWidth);
  const width = Math.ceil(to * pictureWidth) - left;
  const bandHeight = Math.floor((height - 2 * Math.max(HALF_A_LETTER, END_MARGIN * height)) / BANDS);
  const values = (): Float32Array => new Float32Array(BANDS * width);
  const strip = { left, width, bandHeight, ink: values(), valley: values(), step: values() };
  const tone = new Float32Array(width);
  const strokes = new Float32Array(width);
  const row = 4 * pictureWidth;
  const reach = HALF_A_LETTER * row;

  for (let band = 0; band < BANDS && bandHeight > 0; band++) {
    const start = (((height - BANDS * bandHeight) >> 1) + band * bandHeight) * row + 4 * left + 1;
    for (let x = 0; x < width; x++) {
      let paper = 0;
      let ink = 0;
      for (let at = start + 4 * x, end = at + bandHeight * row; at < end; at += row) {
        const grey = data[at]!;
        const around = Math.min(data[at - reach]!, data[at + reach]!);
        const excess = around - grey - 4 - ((around * INK_CONTRAST) >> 8);
        if (excess > 0) ink += excess / around;
        paper += excess > 0 ? around : grey;
      }
      strokes[x] = saturate(ink, 0.2);
      tone[x] = Math.log(paper / bandHeight + 16);
    }
    markBand(strip, band, tone, strokes);
  }
  return strip;
}

/** Means along the line through each column at mid-height, which moves `slope` pixels right for each row down. */
export function alongLines(strip: Strip, slope: number): Pick<Strip, 'ink' | 'valley' | 'step'> {
  const { width } = strip;
  const [ink, valley, step] = [new Float32Array(width), new Float32Array(width), new Float32Array(width)];
  for (let band = 0; band < BANDS; band++) {
    const shift = Math.round((band - (BANDS - 1) / 2) * strip.bandHeight * slope);
    const start = band * width + shift;
    for (let x = Math.max(0, -shift), end = Math.min(width, width - shift); x < end; x++) {
      ink[x]! += strip.ink[start + x]! / BANDS;
      valley[x]! += strip.valley[start + x]! / BANDS;
      step[x]! += strip.step[start + x]! / BANDS;
    }
  }
  return { ink, valley, step };
}

/** The step that most bands along one line reach. The side of a figure makes a step too, but only in some. */
export function lastingStep({ width, bandHeight, step }: Strip, x: number, slope: number): number {
  let roots = 0;
  for (let band = 0; band < BANDS; band++) {
    const column = x + Math.round((band - (BANDS - 1) / 2) * bandHeight * slope);
    if (column >= 0 && column < width) roots += Math.sqrt(Math.sqrt(step[band * width + column]!));
  }
  return (roots / BANDS) ** 4;
}
