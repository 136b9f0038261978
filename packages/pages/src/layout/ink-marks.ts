import { blobsOf, type Box, heightOf, widthOf } from '../print/blobs.ts';
import type { Picture } from '../sheet.ts';
import { quantile } from '../statistics.ts';

/** Connected ink: a letter, a dot, a rule, the lines of a figure. */
export interface Mark extends Box {
  /** Its pixels are entries `first` to `end` of `spans`, in threes: a row, its first column, and one past its last. */
  spans: Int32Array;
  first: number;
  end: number;
}

/** Shares of the paper's tone. Ink is darker than the first, and a tint darker than the second. */
const INK = 0.76;
const TINT = 0.975;
const TONE_SAMPLES = 4000;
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

function markOf(spans: Int32Array, first: number, end: number): Mark {
  let left = spans[first + 1]!;
  let right = 0;
  for (let at = first; at < end; at += 3) {
    if (spans[at + 1]! < left) left = spans[at + 1]!;
    if (spans[at + 2]! > right) right = spans[at + 2]!;
  }
  return { left, top: spans[first]!, right, bottom: spans[end - 3]! + 1, spans, first, end };
}

/** In order of their tops. */
export function findInkMarks(picture: Picture, paperTone: number): Mark[] {
  const spans = spansOf(picture, Math.round(INK * paperTone));
  const roots = rootsOf(spans);
  const next = new Int32Array(roots.length);
  for (let span = 0; span < roots.length; span++) next[roots[span]!]! += 3;
  const ends = [0];
  const sorted = new Int32Array(spans.length);
  for (let span = 0; span < roots.length; span++) {
    const root = roots[span]!;
    if (root === span) {
      const start = ends[ends.length - 1]!;
      ends.push(start + next[span]!);
      next[span] = start;
    }
    const at = next[root]!;
    sorted[at] = spans[3 * span]!;
    sorted[at + 1] = spans[3 * span + 1]!;
    sorted[at + 2] = spans[3 * span + 2]!;
    next[root] = at + 3;
  }
  return ends.slice(1).map((end, at) => markOf(sorted, ends[at]!, end));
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
  return kept.length > 0 ? [markOf(Int32Array.from(kept), 0, kept.length)] : [];
}

/** As seen in a mirror, on a page of `width`. */
export function mirrored(mark: Mark, width: number): Mark {
  const spans: number[] = [];
  eachSpan(mark, (y, from, to) => spans.push(y, width - to, width - from));
  return markOf(Int32Array.from(spans), 0, spans.length);
}

/** Shaded areas that are too pale to be ink, and at least `least` pixels each way. */
export function findTints(picture: Picture, paperTone: number, least: number): Box[] {
  const pixels = pixelsOf(picture);
  const { width, height } = picture;
  const grid = { width: Math.floor(width / TINT_CELL), height: Math.floor(height / TINT_CELL) };
  const cells = new Uint8Array(grid.width * grid.height);
  const [darkest, lightest, far] = [INK * paperTone, TINT * paperTone, TINT_CELL - 1];
  let count = 0;
  for (let row = 0; row < grid.height; row++) {
    for (let column = 0, at = row * TINT_CELL * width; column < grid.width; column++, at += TINT_CELL) {
      const pixel = pixels[at]!;
      if (pixel === WHITE || toneOf(pixel) < darkest || toneOf(pixel) > lightest) continue;
      const isEven = (other: number): boolean =>
        Math.abs(toneOf(pixels[other]!) - toneOf(pixel)) < paperTone - lightest;
      if (!isEven(at + far) || !isEven(at + far * width) || !isEven(at + far * width + far)) continue;
      cells[row * grid.width + column] = 1;
      count++;
    }
  }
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
