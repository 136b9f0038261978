import type { Picture } from '../sheet.ts';

const BANDS = 16;
/** The share of the height left out at top and bottom, where clamps, rulers and the scanner's bed lie. */
const END_MARGIN = 0.06;
/** How much darker than the paper above and below it a pixel must be to count as print, in 256ths. */
const INK_CONTRAST = 22;

/** Reaches, in pixels of a sheet about 720 wide. */
const HALF_A_LETTER = 3;
const HALF_A_WORD = 9;
const NARROW_SHADOW = 4;
const BROAD_SHADOW = 7;
const WIDEST_FOLD = 64;

/** A thin line may be a printed rule, so it says little for a fold. */
const THIN_LINE_WEIGHT = 0.15;
/** How surely marks are print, by their width: a thin strip of them may be a dithered fold. */
const PRINT_WEIGHT = { thin: 0.03, letter: 0.25, word: 1 };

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

/** Replaces each value with the greatest within `reach` of it, inverted. Each pass doubles the reach so far. */
function spreadAndInvert(values: Int32Array, reach: number): void {
  const last = values.length - 1;
  for (let done = 0, step = 1; done < reach; done += step, step = Math.min(done + 1, reach - done)) {
    for (let x = 0; x <= last - step; x++) values[x] = Math.max(values[x]!, values[x + step]!);
    for (let x = last; x >= step; x--) values[x] = Math.max(values[x]!, values[x - step]!);
  }
  for (let x = 0; x <= last; x++) values[x] = ~values[x]!;
}

/** Spreads the greatest values by the first reach, the least by the second, and so on in turn. */
function smoothed(values: Float32Array, ...reaches: number[]): Float32Array {
  // Floats from zero up keep their order when read as integers, which compare without a branch.
  const result = values.slice();
  const bits = new Int32Array(result.buffer);
  for (const reach of reaches) spreadAndInvert(bits, reach);
  return result;
}

/** Rises from 0 towards 1, and is half way at `half`. */
const saturate = (value: number, half: number): number => (value > 0 ? value / (value + half) : 0);

/**
 * Text leaves clear rows between its lines, and the dots of a dithered shadow leave none. A dithered photograph leaves
 * none either, but it is wider than a fold. `markedRows` has a bit for each of a column's last 32 rows.
 */
function discountDither(strokes: Float32Array, markedRows: Int32Array, rowCount: number): void {
  const allRows = -1 >>> Math.max(0, 32 - rowCount);
  for (let x = HALF_A_WORD, start = x; x < strokes.length - HALF_A_WORD; x++) {
    let clear = allRows;
    for (let near = x - HALF_A_WORD; near <= x + HALF_A_WORD; near++) clear &= ~markedRows[near]!;
    if ((clear & (clear >>> 1)) === 0) continue;
    if (start > HALF_A_WORD && x - start <= WIDEST_FOLD)
      for (let at = start; at < x; at++) strokes[at]! *= PRINT_WEIGHT.thin;
    start = x + 1;
  }
}

/** `tone` is logarithmic, so that dim and bright scans give the same depths. */
function markBand(strip: Strip, band: number, tone: Float32Array, strokes: Float32Array): void {
  // The tone without dips narrower than a letter, and the strokes without runs narrower than a letter or a word.
  const paper = smoothed(tone, HALF_A_LETTER, HALF_A_LETTER);
  const letters = smoothed(strokes, 1, 1 + HALF_A_LETTER, HALF_A_LETTER, 0);
  const words = smoothed(strokes, 1, 1 + HALF_A_WORD, HALF_A_WORD, 0);
  // A fold runs on through the top and bottom margins, where rules and figures stop.
  const weight = 0.75 * (1 + ((2 * band) / (BANDS - 1) - 1) ** 2);
  const last = strip.width - 1;
  for (let x = 0, at = band * strip.width; x <= last; x++, at++) {
    const own = paper[x]!;
    const before = paper[Math.max(0, x - NARROW_SHADOW)]! - own;
    const after = paper[Math.min(last, x + NARROW_SHADOW)]! - own;
    const broad = paper[Math.max(0, x - BROAD_SHADOW)]! + paper[Math.min(last, x + BROAD_SHADOW)]! - 2 * own;
    const line = THIN_LINE_WEIGHT * saturate(own - tone[x]!, 0.03);
    // A rule printed in the shadow is no place to cut.
    const bare = 1 - saturate(own - tone[x]! - 0.15, 0.3);
    strip.valley[at] = weight * ((bare * saturate(Math.min(before, after), 0.1)) / 3 + line);
    strip.step[at] = (weight * bare * (saturate(before + after, 0.3) + saturate(broad, 0.2))) / 2;
    strip.ink[at] = Math.max(
      PRINT_WEIGHT.thin * strokes[x]!,
      PRINT_WEIGHT.letter * letters[x]!,
      PRINT_WEIGHT.word * words[x]!,
    );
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
  const markedRows = new Int32Array(width);
  const row = 4 * pictureWidth;
  const reach = HALF_A_LETTER * row;

  for (let band = 0; band < BANDS && bandHeight > 0; band++) {
    const start = (((height - BANDS * bandHeight) >> 1) + band * bandHeight) * row + 4 * left + 1;
    for (let x = 0; x < width; x++) {
      let paper = 0;
      let ink = 0;
      let rows = 0;
      for (let at = start + 4 * x, end = at + bandHeight * row; at < end; at += row) {
        const grey = data[at]!;
        const below = data[at + reach]!;
        const difference = data[at - reach]! - below;
        const around = below + (difference & (difference >> 31));
        const excess = around - grey - 4 - ((around * INK_CONTRAST) >> 8);
        // All ones for print and zero for paper: a branch here would be mispredicted half the time.
        const isPrint = -excess >> 31;
        ink += excess & isPrint;
        rows = (rows << 1) | (isPrint & 1);
        paper += grey + ((around - grey) & isPrint);
      }
      strokes[x] = saturate((ink * bandHeight) / paper, 0.2);
      tone[x] = Math.log(paper / bandHeight + 16);
      markedRows[x] = rows;
    }
    discountDither(strokes, markedRows, bandHeight);
    markBand(strip, band, tone, strokes);
  }
  return strip;
}

const shiftOf = (strip: Strip, band: number, slope: number): number =>
  Math.round((band - (BANDS - 1) / 2) * strip.bandHeight * slope);

/** Means along the line through each column at mid-height, which moves `slope` pixels right for each row down. */
export function alongLines(strip: Strip, slope: number, values: Float32Array, means: Float32Array): void {
  const { width } = strip;
  means.fill(0);
  for (let band = 0; band < BANDS; band++) {
    const shift = shiftOf(strip, band, slope);
    for (let x = Math.max(0, -shift), end = Math.min(width, width - shift), at = band * width + shift + x; x < end;) {
      means[x++]! += values[at++]! / BANDS;
    }
  }
}

function valueAt(strip: Strip, values: Float32Array, band: number, x: number, slope: number): number {
  const column = x + shiftOf(strip, band, slope);
  return column >= 0 && column < strip.width ? values[band * strip.width + column]! : 0;
}

/**
 * How much one line looks like a fold. The side of a figure makes a step too, but only in some bands, and it stops
 * short of the margins.
 */
export function foldAlong(strip: Strip, x: number, slope: number): number {
  const stepIn = (band: number): number => valueAt(strip, strip.step, band, x, slope);
  let [valley, roots] = [0, 0];
  for (let band = 0; band < BANDS; band++) {
    valley += valueAt(strip, strip.valley, band, x, slope) / BANDS;
    roots += Math.sqrt(Math.sqrt(stepIn(band))) / BANDS;
  }
  return valley + Math.min(roots ** 4, 1.5 * Math.max(stepIn(0), stepIn(BANDS - 1)));
}
