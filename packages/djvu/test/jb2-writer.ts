// Writes the JB2 records that DjVuLibre can read but none of its programs writes.
import type { Size } from '../src/index.ts';
import { noise } from './pictures.ts';
import { ZpEncoder } from './zp-encoder.ts';

/** Rows from the top. */
export type Bitmap = boolean[][];

const LARGEST = 262142;
export const RECORD = {
  new: 1,
  newForLibrary: 2,
  newForImage: 3,
  refined: 4,
  refinedForLibrary: 5,
  refinedForImage: 6,
};

/** A blob with `margin` blank columns on its left and blank rows below it. */
export const blob = (seed: number, width: number, height: number, margin = 0): Bitmap =>
  Array.from({ length: height }, (_, y) =>
    Array.from({ length: width }, (_, x) => x >= margin && y < height - margin && noise(seed, x >> 2, y >> 2) < 170),
  );

const widthOf = (bitmap: Bitmap): number => bitmap[0]?.length ?? 0;

function trimmed(bitmap: Bitmap): Bitmap {
  const rows = bitmap.slice(
    bitmap.findIndex((row) => row.includes(true)),
    bitmap.findLastIndex((row) => row.includes(true)) + 1,
  );
  const inked = rows.filter((row) => row.includes(true));
  const left = Math.min(...inked.map((row) => row.indexOf(true)));
  const right = Math.max(...inked.map((row) => row.lastIndexOf(true)));
  return rows.map((row) => row.slice(left, right + 1));
}

const around = (bitmap: Bitmap, x: number, y: number, ...columns: number[]): string =>
  columns.map((column) => Number(bitmap[y]?.[x + column] ?? false)).join('');

export class Jb2Writer {
  readonly library: Bitmap[];
  readonly #coder = new ZpEncoder();
  readonly #size: Size;
  #resets = 0;
  #placed = 0;

  /** A dictionary has no size. */
  constructor(size: Size = { width: 0, height: 0 }, inherited: Bitmap[] = []) {
    this.#size = size;
    this.library = [...inherited];
    if (inherited.length > 0) this.#type(9).#number('inherited', inherited.length, 0);
    this.#type(0).#number('size', size.width, 0).#number('size', size.height, 0);
    this.#coder.put('flag', false);
  }

  #number(field: string, value: number, low = -LARGEST - 1, high = LARGEST): this {
    let path = `${this.#resets} ${field} `;
    const reaches = (pivot: number): boolean => {
      if (low < pivot && high >= pivot) this.#coder.put(path, value >= pivot);
      path += Number(value >= pivot);
      return value >= pivot;
    };
    if (!reaches(0)) [value, low, high] = [~value, ~high, ~low];
    let span = 1;
    while (reaches(2 * span - 1)) span *= 2;
    for (let base = span - 1; (span >>= 1) > 0;) if (reaches(base + span)) base += span;
    return this;
  }

  #type(type: number): this {
    return this.#number('type', type, 0, 11);
  }

  #pixels(bitmap: Bitmap, contextAt: (x: number, y: number) => string): void {
    bitmap.forEach((row, y) => row.forEach((isInk, x) => this.#coder.put(contextAt(x, y), isInk)));
  }

  #direct(bitmap: Bitmap): void {
    this.#number('width', widthOf(bitmap), 0).#number('height', bitmap.length, 0);
    this.#pixels(
      bitmap,
      (x, y) =>
        around(bitmap, x, y - 2, -1, 0, 1) + around(bitmap, x, y - 1, -2, -1, 0, 1, 2) + around(bitmap, x, y, -2, -1),
    );
  }

  #match(index: number): Bitmap {
    this.#number('match', index, 0, this.library.length - 1);
    return this.library[index]!;
  }

  #refined(bitmap: Bitmap, model: Bitmap): void {
    this.#number('wider', widthOf(bitmap) - widthOf(model)).#number('taller', bitmap.length - model.length);
    const right = ((widthOf(model) - 1) >> 1) - ((widthOf(bitmap) - 1) >> 1);
    const down = (model.length >> 1) - (bitmap.length >> 1);
    this.#pixels(bitmap, (x, y) =>
      [
        around(bitmap, x, y - 1, -1, 0, 1) + around(bitmap, x, y, -1),
        around(model, x + right, y + down - 1, 0),
        around(model, x + right, y + down, -1, 0, 1) + around(model, x + right, y + down + 1, -1, 0, 1),
      ].join(''),
    );
  }

  /** Ragged lines of six, which run off the sheet at the top and the right. */
  #place(): void {
    const startsLine = this.#placed % 6 === 0;
    this.#coder.put('starts line', startsLine);
    const jitter = (noise(this.#placed++) % 9) - 4;
    const isFirst = this.#placed === 1;
    if (startsLine) this.#number('line column', isFirst ? 30 : jitter).#number('line row', isFirst ? 5 : jitter + 8);
    else this.#number('column', jitter).#number('row', -jitter);
  }

  shape(type: number, bitmap: Bitmap, model = 0): this {
    this.#type(type);
    if (type < RECORD.refined) this.#direct(bitmap);
    else this.#refined(bitmap, this.#match(model));
    if (type !== RECORD.newForLibrary && type !== RECORD.refinedForLibrary) this.#place();
    if (type !== RECORD.newForImage && type !== RECORD.refinedForImage) this.library.push(trimmed(bitmap));
    return this;
  }

  copy(index: number): this {
    this.#type(7).#match(index);
    this.#place();
    return this;
  }

  picture(bitmap: Bitmap, left: number, top: number): this {
    this.#type(8).#direct(bitmap);
    return this.#number('left', left, 1, this.#size.width).#number('top', top, 1, this.#size.height);
  }

  /** Claims a shape of any size, without its pixels. */
  emptyClaim(width: number, height: number): this {
    return this.#type(RECORD.newForLibrary).#number('width', width, 0).#number('height', height, 0);
  }

  resetNumbers(): this {
    this.#type(9).#resets++;
    return this;
  }

  comment(text: string): this {
    this.#type(10).#number('length', text.length, 0);
    for (const letter of text) this.#number('letter', letter.charCodeAt(0), 0, 255);
    return this;
  }

  finish(): Buffer {
    return this.#type(11).#coder.finish();
  }
}
