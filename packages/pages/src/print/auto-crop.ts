import { isOddPage, MAX_CROP_INSET } from '../crop-settings.ts';
import { cropFrame, type PageFrame } from '../frame.ts';
import { clamp, type Insets, type Rect, unionOf, WHOLE } from '../geometry.ts';
import type { Page } from '../pagination.ts';
import { evenlySpaced, median } from '../statistics.ts';
import type { PrintLayout } from './layout.ts';

const SAMPLES = 5;
const MARGIN = 0.02;
/** Of the page: a stamp lies this exactly where it does on other pages, and no handwriting does. */
const SAME_PLACE = 0.01;

/** What a page tells of where the book's print usually lies. */
export interface CropSample {
  frame: Pick<PageFrame, 'size' | 'sheetSize'>;
  print: Pick<PrintLayout, 'box' | 'outliers'>;
}

/** An uncropped page and the print found on it. */
export interface MeasuredPage {
  frame: PageFrame;
  print: Pick<PrintLayout, 'box' | 'outliers' | 'extent'>;
}

/** The pages whose print steadies the crop of `page`: the same few for every page on its side of the book. */
export function sampledPages(pages: readonly Page[], page: number): number[] {
  const kindOf = (index: number): string => `${pages[index]?.side} ${isOddPage(index, pages[index]?.side ?? 'whole')}`;
  const kind = kindOf(page);
  return evenlySpaced(
    [...pages.keys()].filter((index) => kindOf(index) === kind),
    SAMPLES,
  );
}

interface Axis {
  start: 'x' | 'y';
  length: 'w' | 'h';
  side: 'width' | 'height';
}

const ACROSS: Axis = { start: 'x', length: 'w', side: 'width' };
const DOWN: Axis = { start: 'y', length: 'h', side: 'height' };

const isSame = (a: Rect, b: Rect): boolean =>
  Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y), Math.abs(a.w - b.w), Math.abs(a.h - b.h)) < SAME_PLACE;

/** All of a page's print, but for a stamp that most of the samples repeat. */
function keptBox({ print }: CropSample, samples: readonly CropSample[]): Rect | null {
  const isStamp = (strip: Rect): boolean =>
    samples.filter((sample) => sample.print.outliers.some((other) => isSame(strip, other))).length >
    Math.max(1, samples.length / 2);
  const kept = [...(print.box ? [print.box] : []), ...print.outliers.filter((strip) => !isStamp(strip))];
  return kept.length > 0 ? unionOf(kept) : null;
}

function insetsAlong(axis: Axis, own: MeasuredPage, samples: readonly CropSample[]): [number, number] {
  const ends = (rect: Rect): [number, number] => [rect[axis.start], rect[axis.start] + rect[axis.length]];
  const box = keptBox(own, samples);
  const shareOfSheet = ({ size, sheetSize }: CropSample['frame']): number => size[axis.side] / sheetSize[axis.side];
  // Halves differ in width with the gutter, so lengths are compared on the sheet.
  const votes = samples.flatMap((sample) => {
    const [vote, scale] = [keptBox(sample, samples), shareOfSheet(sample.frame) / shareOfSheet(own.frame)];
    return vote ? [{ start: vote[axis.start], length: vote[axis.length] * scale }] : [];
  });
  let [from, to] = ends(box ?? WHOLE);
  if (votes.length > 0) {
    const length = Math.max(box?.[axis.length] ?? 0, median(votes.map((vote) => vote.length)));
    const usualStart = median(votes.map((vote) => vote.start));
    // A scan's print wanders, so the usual box slides as far as it must to hold this page's.
    from = box ? clamp(usualStart, to - length, from) : usualStart;
    to = from + length;
  }
  return [clamp(from - MARGIN, 0, MAX_CROP_INSET), clamp(1 - to - MARGIN, 0, MAX_CROP_INSET)];
}

/**
 * The samples' usual print box, widened to hold this page's own print, plus a margin.
 * Blank samples have no vote.
 */
export function autoInsets(own: MeasuredPage, samples: readonly CropSample[]): Insets {
  const [left, right] = insetsAlong(ACROSS, own, samples);
  const [top, bottom] = insetsAlong(DOWN, own, samples);
  return { top, right, bottom, left };
}

/** The page as auto-crop shows it. An upright crop can't remove a clamp or a leaning edge, so those are painted over. */
export function autoFrame(own: MeasuredPage, samples: readonly CropSample[]): PageFrame {
  const cropped = cropFrame(own.frame, autoInsets(own, samples));
  return own.print.extent ? { ...cropped, trimmed: own.print.extent } : cropped;
}
