import { isOddPage, MAX_CROP_INSET } from '../crop-settings.ts';
import { cropFrame, type PageFrame, placeOnSheet, pointOnPage } from '../frame.ts';
import { clamp, type Insets, type Rect } from '../geometry.ts';
import type { Page } from '../pagination.ts';
import { evenlySpaced, median } from '../statistics.ts';
import { insideFence } from './borders.ts';
import type { PrintLayout } from './layout.ts';

const SAMPLES = 5;
const MARGIN = 0.02;

/** An uncropped page and the print found on it. */
export interface MeasuredPage {
  frame: PageFrame;
  print: Pick<PrintLayout, 'box' | 'paper' | 'fences'>;
}

/** The pages whose print steadies the crop of `page`: the same few for every page on its side of the book. */
export function cropSamples(pages: readonly Page[], page: number): number[] {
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

function insetsAlong(axis: Axis, own: MeasuredPage, samples: readonly MeasuredPage[]): [number, number] {
  const ends = (rect: Rect): [number, number] => [rect[axis.start], rect[axis.start] + rect[axis.length]];
  const { box, paper } = own.print;
  const shareOfSheet = ({ size, sheetSize }: PageFrame): number => size[axis.side] / sheetSize[axis.side];
  // Halves differ in width with the gutter, so lengths are compared on the sheet.
  const votes = samples.flatMap(({ frame, print }) => {
    const scale = shareOfSheet(frame) / shareOfSheet(own.frame);
    return print.box ? [{ start: print.box[axis.start], length: print.box[axis.length] * scale }] : [];
  });
  let [from, to] = ends(box ?? paper);
  if (votes.length > 0) {
    const length = Math.max(box?.[axis.length] ?? 0, median(votes.map((vote) => vote.length)));
    const usualStart = median(votes.map((vote) => vote.start));
    // A scan's print wanders, so the usual box slides as far as it must to hold this page's.
    from = box ? clamp(usualStart, to - length, from) : usualStart;
    to = from + length;
  }
  const [paperFrom, paperTo] = ends(paper);
  const [printFrom, printTo] = box ? ends(box) : [1, 0];
  from = Math.max(from - MARGIN, Math.min(paperFrom, printFrom - MARGIN / 4));
  to = Math.min(to + MARGIN, Math.max(paperTo, printTo + MARGIN / 4));
  return [clamp(from, 0, MAX_CROP_INSET), clamp(1 - to, 0, MAX_CROP_INSET)];
}

/**
 * The samples' usual print box, widened to hold this page's own print, plus a margin that stops at dark borders.
 * Blank samples have no vote.
 */
export function autoInsets(own: MeasuredPage, samples: readonly MeasuredPage[]): Insets {
  const [left, right] = insetsAlong(ACROSS, own, samples);
  const [top, bottom] = insetsAlong(DOWN, own, samples);
  return { top, right, bottom, left };
}

/**
 * The page as auto-crop shows it. What the crop leaves of a half's borders is painted over with paper. A whole page is
 * spared that, since it may be no scan, and a dark area at its edge then is part of its design.
 */
export function autoFrame(own: MeasuredPage, samples: readonly MeasuredPage[]): PageFrame {
  const { frame, print } = own;
  const cropped = cropFrame(frame, autoInsets(own, samples));
  const isHalf = frame.outline.some(({ x }) => x > 0 && x < 1);
  if (!isHalf || print.fences.length === 0) return cropped;
  const onPage = frame.outline.map((corner) => pointOnPage(frame, corner));
  const trimmed = print.fences.reduce(insideFence, onPage).map((corner) => placeOnSheet(frame, corner));
  return { ...cropped, trimmed };
}
