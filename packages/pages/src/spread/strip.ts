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

/** Replaces each value with the greatest within `reach` of it, negated. Each pass doubles the reach so far. */
function spreadAndNegate(values: Float32Array, reach: number): void {
  const last = values.length - 1;
  for (let done = 0, step = 1; done < reach; done += step, step = Math.min(done + 1, reach - done)) {
    for (let x = 0; x <= last - step; x++) if (values[x + step]! > values[x]!) values[x] = values[x + step]!;
    for (let x = last; x >= step; x--) if (values[x - step]! > values[x]!) values[x] = values[x - step]!;
  }
  for (let x = 0; x <= last; x++) values[x] = -values[x]!;
}

/** Spreads the greatest values by the first reach, the least by the second, and so on in turn. */
function smoothed(values: Float32Array, ...reaches: number[]): Float32Array {
  const result = values.slice();
  for (const reach of reaches) spreadAndNegate(result, reach);
  return result;
}

/** Rises from 0 towards 1, and is half way at `half`. */
const saturate = (value: number, half: number): number => (value > 0 ? value / (value + half) : 0);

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
  const row = 4 * pictureWidth;
  const reach = HALF_A_LETTER * row;

  for (let band = 0; band < BANDS && bandHeight > 0; band++) {
    const start = (((height - BANDS * bandHeight) >> 1) + band * bandHeight) * row + 4 * left + 1;
    for (let x = 0; x < width; x++) {
      let paper = 0;
      let ink = 0;
      for (let at = start + 4 * x, end = at + bandHeight * row; at < end; at += row) {
        const grey = data[at]!;
        const below = data[at + reach]!;
        const difference = data[at - reach]! - below;
        const around = below + (difference & (difference >> 31));
        const excess = around - grey - 4 - ((around * INK_CONTRAST) >> 8);
        // All ones for print and zero for paper: a branch here would be mispredicted half the time.
        const isPrint = -excess >> 31;
        ink += excess & isPrint;
        paper += grey + ((around - grey) & isPrint);
      }
      strokes[x] = saturate((ink * bandHeight) / paper, 0.2);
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
