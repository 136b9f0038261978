import type { Picture } from '../sheet.ts';

export const BANDS = 16;
/** The share of the height left out at top and bottom, where clamps, rulers and the scanner's bed lie. */
const END_MARGIN = 0.08;
/** In pixels: about half the height of a small letter. */
const STROKE_REACH = 3;
/** How much darker than the paper above and below it a pixel must be to count as print. */
const INK_CONTRAST = 0.12;
/** In pixels: a crease, a narrow shadow and a broad one. */
const FOLD_REACHES = [2, 5, 12];

/** The middle of a sheet, cut into bands. Each array holds one value for each column of each band, from 0 to 1. */
export interface Strip {
  /** The picture's column where the strip begins. */
  left: number;
  width: number;
  bandHeight: number;
  /** Print, which changes down a column as shadows and borders do not. */
  ink: Float32Array;
  /** How much the column looks like a fold: darker than the paper on both sides, or at a step in its tone. */
  fold: Float32Array;
}

function markFolds(tone: Float32Array, fold: Float32Array): void {
  const last = tone.length - 1;
  for (let x = 0; x <= last; x++) {
    let sum = 0;
    for (const reach of FOLD_REACHES) {
      const before = tone[Math.max(0, x - reach)]! - tone[x]!;
      const after = tone[Math.min(last, x + reach)]! - tone[x]!;
      const depth = Math.max(0, Math.min(before, after), (before + after) / 2);
      sum += depth / (depth + 0.1);
    }
    fold[x] = sum / FOLD_REACHES.length;
  }
}

/** Reads only the green channel, which is close to brightness and a third of the work. */
export function readStrip({ data, width: pictureWidth, height }: Picture, from: number, to: number): Strip {
  const left = Math.floor(from * pictureWidth);
  const width = Math.ceil(to * pictureWidth) - left;
  const top = Math.max(STROKE_REACH, Math.round(END_MARGIN * height));
  const bandHeight = Math.floor((height - 2 * top) / BANDS);
  const ink = new Float32Array(BANDS * width);
  const fold = new Float32Array(BANDS * width);
  const tone = new Float32Array(width);
  const row = 4 * pictureWidth;
  const reach = STROKE_REACH * row;

  for (let band = 0; band < BANDS && bandHeight > 0; band++) {
    const start = (((height - BANDS * bandHeight) >> 1) + band * bandHeight) * row + 4 * left + 1;
    for (let x = 0; x < width; x++) {
      let paper = 0;
      let strokes = 0;
      for (let at = start + 4 * x, end = at + bandHeight * row; at < end; at += row) {
        const grey = data[at]!;
        const around = Math.min(data[at - reach]!, data[at + reach]!);
        const excess = around - grey - 4 - ((around * (INK_CONTRAST * 256)) >> 8);
        if (excess > 0) {
          strokes += excess / around;
          paper += around;
        } else paper += grey;
      }
      ink[band * width + x] = strokes / (strokes + 0.3);
      tone[x] = Math.log(paper / bandHeight + 16);
    }
    markFolds(tone, fold.subarray(band * width, (band + 1) * width));
  }
  return { left, width, bandHeight, ink, fold };
}

/** The mean of `values` along the line through each column at mid-height, which moves `slope` pixels right per row. */
export function alongLines({ width, bandHeight }: Strip, values: Float32Array, slope: number): Float32Array {
  const means = new Float32Array(width);
  for (let band = 0; band < BANDS; band++) {
    const shift = Math.round((band - (BANDS - 1) / 2) * bandHeight * slope);
    const start = band * width + shift;
    for (let x = Math.max(0, -shift), end = Math.min(width, width - shift); x < end; x++) {
      means[x]! += values[start + x]! / BANDS;
    }
  }
  return means;
}
