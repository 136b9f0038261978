import { blobsOf, type Box, heightOf, widthOf } from '../print/blobs.ts';
import type { Picture } from '../sheet.ts';
import { quantile } from '../statistics.ts';

/**
 * Connected ink: a letter, a dot, a rule, the lines of a figure. As plain objects, marks would share their hidden class
 * with boxes of fractions, and each side of thousands of them would be boxed.
 */
export class Mark implements Box {
  left = 0;
  top = 0;
  right = 0;
  bottom = 0;
  /** Its pixels are entries `first` to `end` of `spans`, in threes: a row, its first column, and one past its last. */
  readonly spans: Int32Array;
  first = 0;
  end = 0;

  constructor(spans: Int32Array, first = 0, end = spans.length) {
    let left = spans[first + 1]!;
    let right = 0;
    for (let at = first; at < end; at += 3) {
      if (spans[at + 1]! < left) left = spans[at + 1]!;
      if (spans[at + 2]! > right) right = spans[at + 2]!;
    }
    this.left = left;
    this.top = spans[first]!;
    this.right = right;
    this.bottom = spans[end - 3]! + 1;
    this.spans = spans;
    this.first = first;
    this.end = end;
  }
}

/** Shares of the paper's tone. Ink is darker than the first, and a tint darker than the second. */
const INK = 0.76;
const TINT = 0.975;
const TONE_SAMPLES = 997;
/** In pixels. */
const TINT_CELL = 4;
const WHITE = -1;

const toneOf = (pixel: number): number => (pixel & 255) + ((pixel >> 8) & 255) + ((pixel >> 16) & 255);

const pixelsOf = ({ data, width, height }: Picture): Int32Array =>
  new Int32Array(data.buffer, data.byteOffset, width * height);

/** The sum of the paper's three channels. */
export function paperToneOf(picture: Picture): number {
  const pixels = pixelsOf(picture);
  const step = pixels.length / TONE_SAMPLES;
  return quantile(
    Array.from({ length: TONE_SAMPLES }, (_, at) => toneOf(pixels[Math.floor(at * step)]!)),
    0.9,
  );
}

/** Appends one row's ink to `spans`, and gives their new length. */
function scanRow(pixels: Int32Array, y: number, width: number, limit: number, spans: Int32Array, end: number): number {
  const row = y * width;
  const last = row + width;
  for (let at = row; at < last; at++) {
    while (at + 4 < last && (pixels[at]! & pixels[at + 1]! & pixels[at + 2]! & pixels[at + 3]!) === WHITE) at += 4;
    if (toneOf(pixels[at]!) >= limit) continue;
    spans[end++] = y;
    spans[end++] = at - row;
    while (at < last && toneOf(pixels[at]!) < limit) at++;
    spans[end++] = at - row;
  }
  return end;
}

function spansOf(picture: Picture, limit: number): Int32Array {
  const { width, height } = picture;
  const pixels = pixelsOf(picture);
  let spans = new Int32Array(300_000 + 3 * width);
  let end = 0;
  for (let y = 0; y < height; y++) {
    if (end + 3 * width > spans.length) {
      const larger = new Int32Array(2 * spans.length);
      larger.set(spans);
      spans = larger;
    }
    end = scanRow(pixels, y, width, limit, spans, end);
  }
  return spans.subarray(0, end);
}

/** For each span, the first span of its mark. Spans that touch in neighbouring rows are united. */
function rootsOf(spans: Int32Array): Int32Array {
  const count = spans.length / 3;
  const roots = new Int32Array(count);
  for (let span = 0, above = 0; span < count; span++) {
    const y = spans[3 * span]!;
    const from = spans[3 * span + 1]!;
    const to = spans[3 * span + 2]!;
    let root = (roots[span] = span);
    while (spans[3 * above]! < y - 1 || (spans[3 * above] === y - 1 && spans[3 * above + 2]! < from)) above++;
    for (let other = above; spans[3 * other] === y - 1 && spans[3 * other + 1]! <= to; other++) {
      let its = other;
      while (roots[its] !== its) its = roots[its] = roots[roots[its]!]!;
      if (its < root) root = roots[root] = its;
      else roots[its] = root;
    }
  }
  for (let span = 0; span < count; span++) roots[span] = roots[roots[span]!]!;
  return roots;
}

/** Copies each mark's spans next to each other into `sorted`, and gives where each mark ends there. */
function gather(spans: Int32Array, roots: Int32Array, sorted: Int32Array): number[] {
  const next = new Int32Array(roots.length);
  for (let span = 0; span < roots.length; span++) next[roots[span]!]! += 3;
  const ends: number[] = [];
  for (let span = 0, end = 0; span < roots.length; span++) {
    const root = roots[span]!;
    if (root === span) {
      const size = next[span]!;
      next[span] = end;
      ends.push((end += size));
    }
    const at = next[root]!;
    sorted[at] = spans[3 * span]!;
    sorted[at + 1] = spans[3 * span + 1]!;
    sorted[at + 2] = spans[3 * span + 2]!;
    next[root] = at + 3;
  }
  return ends;
}

/** In order of their tops. */
export function findInkMarks(picture: Picture, paperTone: number): Mark[] {
  const spans = spansOf(picture, Math.round(INK * paperTone));
  const sorted = new Int32Array(spans.length);
  return gather(spans, rootsOf(spans), sorted).map((end, at, ends) => new Mark(sorted, at > 0 ? ends[at - 1] : 0, end));
}

export function eachSpan({ spans, first, end }: Mark, visit: (y: number, from: number, to: number) => void): void {
  for (let at = first; at < end; at += 3) visit(spans[at]!, spans[at + 1]!, spans[at + 2]!);
}

export function areaOf(mark: Mark): number {
  let area = 0;
  eachSpan(mark, (_, from, to) => (area += to - from));
  return area;
}

/** The part of a mark that lies in `box`, if any. */
export function partOf(mark: Mark, { left, top, right, bottom }: Box): Mark[] {
  const kept: number[] = [];
  eachSpan(mark, (y, from, to) => {
    if (y >= top && y < bottom && to > left && from < right) kept.push(y, Math.max(from, left), Math.min(to, right));
  });
  return kept.length > 0 ? [new Mark(new Int32Array(kept))] : [];
}

/** As seen in a mirror, on a page of `width`. */
export function mirrored(mark: Mark, width: number): Mark {
  const spans: number[] = [];
  eachSpan(mark, (y, from, to) => spans.push(y, width - to, width - from));
  return new Mark(new Int32Array(spans));
}

/** Sets those of a row's cells whose corners all have one pale tone, and counts them. */
function markTints(pixels: Int32Array, start: number, width: number, paperTone: number, cells: Uint8Array): number {
  const darkest = (INK * paperTone) | 0;
  const lightest = (TINT * paperTone) | 0;
  const far = TINT_CELL - 1;
  let count = 0;
  for (let cell = 0, at = start; cell < cells.length; cell++, at += TINT_CELL) {
    const tone = toneOf(pixels[at]!);
    if (tone > lightest || tone < darkest) continue;
    const unevenness = Math.max(
      Math.abs(toneOf(pixels[at + far]!) - tone),
      Math.abs(toneOf(pixels[at + far * width]!) - tone),
      Math.abs(toneOf(pixels[at + far * width + far]!) - tone),
    );
    if (unevenness < paperTone - lightest) count += cells[cell] = 1;
  }
  return count;
}

/** Shaded areas that are too pale to be ink, and at least `least` pixels each way. */
export function findTints(picture: Picture, paperTone: number, least: number): Box[] {
  const pixels = pixelsOf(picture);
  const { width, height } = picture;
  const grid = { width: Math.floor(width / TINT_CELL), height: Math.floor(height / TINT_CELL) };
  const cells = new Uint8Array(grid.width * grid.height);
  let count = 0;
  for (let row = 0; row < grid.height; row++)
    count += markTints(
      pixels,
      row * TINT_CELL * width,
      width,
      paperTone | 0,
      cells.subarray(row * grid.width, (row + 1) * grid.width),
    );
  if (count * TINT_CELL ** 2 < least ** 2) return [];
  return blobsOf(cells, grid)
    .filter((blob) => Math.min(widthOf(blob), heightOf(blob)) * TINT_CELL >= least)
    .map(({ left, top, right, bottom }) => ({
      left: left * TINT_CELL,
      top: top * TINT_CELL,
      right: right * TINT_CELL,
      bottom: bottom * TINT_CELL,
    }));
}
