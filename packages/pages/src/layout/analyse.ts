import { type Rect, type Size, withArea } from '../geometry.ts';
import { type Box, breadthOf, clearanceIn, lengthOf } from '../print/blobs.ts';
import type { Picture } from '../sheet.ts';
import { blocksOf, marginalBlocksOf, type PageContext, proseWidthIn } from './blocks.ts';
import { findBodyType } from './body-type.ts';
import { boxAround, holdsCentre } from './boxes.ts';
import { createCutter } from './cutouts.ts';
import { isRightToLeft } from './direction.ts';
import { SMALLEST_FIGURE } from './figures.ts';
import { findInkMarks, findTints, type Mark, mirrored, paperToneOf } from './ink-marks.ts';
import { findTextArea } from './margins.ts';
import type { Block, PageLayout } from './page-layout.ts';
import { middleOf } from './runs.ts';

/** A word of the text layer, in fractions of the page that was drawn. */
export interface Hint {
  text: string;
  rect: Rect;
}

const USUAL_PIXELS = 2_000_000;
const MOST_PIXELS = 9_000_000;
/** In pixels to the em. With fewer, the gaps between words close up. */
const COARSEST = 14;
const FINE_ENOUGH = 19;
/** A page with more marks is a map or a screened photograph. */
const MOST_MARKS = 60_000;
/** In ems: a page with less prose is a cover or a plate. */
const LEAST_PROSE = 25;

/** The size in pixels at which `analysePage` wants a page at first. */
export const analysisSize = (page: Size): Size => withArea(page, USUAL_PIXELS);

/** The size at which to analyse a page again, if its type turned out too small for the first. */
export function finerSize({ size, em }: PageLayout): Size | null {
  if (em === 0 || em >= COARSEST) return null;
  return withArea(size, Math.min(MOST_PIXELS, size.width * size.height * (FINE_ENOUGH / em) ** 2));
}

/** The edge of a scan runs off the picture and is long and thin, or runs round it. */
function isScanEdge(mark: Mark, page: Box): boolean {
  if (clearanceIn(page, mark) > 0.004 * lengthOf(page)) return false;
  return breadthOf(mark) < 0.06 * breadthOf(page) || (mark.end - mark.first) / 3 < 3 * lengthOf(mark);
}

/** A broken word goes on in small letters. One that the page spells with a hyphen elsewhere keeps it too. */
function hyphenKeeper(hints: readonly Hint[], { width, height }: Size): (box: Box) => boolean {
  const letters = (text: string): string => text.toLowerCase().replace(/^\P{L}+|\P{L}+$/gu, '');
  const spelled = new Set(hints.map(({ text }) => letters(text)));
  const kept = hints.flatMap(({ text, rect: { x, y, w, h } }, at) => {
    const next = hints[at + 1]?.text ?? '';
    if (!/.[-‐]$/u.test(text)) return [];
    const isCompound = /\p{Ll}.$/u.test(text) ? /^[\p{Lu}\d]/u.test(next) : /^\p{Ll}/u.test(next);
    if (!isCompound && !spelled.has(letters(text + next))) return [];
    return [{ left: x * width, top: y * height, right: (x + w) * width, bottom: (y + h) * height }];
  });
  return (box) => kept.some((word) => holdsCentre(word, box));
}

/**
 * Finds the paragraphs, formulas, tables, listings and figures of a flat, clean page, in reading order. `page` is its
 * size in points. A right-to-left page is analysed as seen in a mirror, and its layout is given so.
 */
export function analysePage(picture: Picture, page: Size, hints: readonly Hint[] = []): PageLayout {
  const size = { width: picture.width, height: picture.height };
  const whole = { left: 0, top: 0, right: size.width, bottom: size.height };
  const paperTone = paperToneOf(picture);
  const ink = findInkMarks(picture, paperTone);
  const print = ink.filter((mark) => !isScanEdge(mark, whole));
  const type = print.length > MOST_MARKS ? null : findBodyType(print);
  const em = type?.em ?? 0;
  const measured = { size, em, typeSize: (em * page.width) / size.width };
  const asPrinted = (): PageLayout => ({
    ...measured,
    hasProse: false,
    rightToLeft: false,
    blocks: [{ kind: 'whole', body: whole, numbers: [], rowGaps: [], spaceAbove: 0, indent: 0, align: 'centre' }],
  });
  if (!type) return asPrinted();

  const rightToLeft = isRightToLeft(hints.map(({ text }) => text).join(''), print, type);
  const flip = (box: Box): Box => ({ ...box, left: size.width - box.right, right: size.width - box.left });
  const marks = rightToLeft ? print.map((mark) => mirrored(mark, size.width)) : print;
  const tints = findTints(picture, paperTone, (SMALLEST_FIGURE / 2) * em)
    .filter((tint) => clearanceIn(whole, tint) > em / 2)
    .map((tint) => (rightToLeft ? flip(tint) : tint));
  const context: PageContext = {
    script: { ...type, hyphenates: !rightToLeft && type.writing === 'letters', keepsHyphen: hyphenKeeper(hints, size) },
    cut: createCutter(marks, size, em),
  };

  const { top, bottom } = findTextArea(marks, em);
  const between = (from: number, to: number): Mark[] =>
    marks.filter((mark) => middleOf(mark) >= from && middleOf(mark) < to);
  const body = blocksOf(between(top, bottom), tints, context);
  const apart = ([first, ...rest]: Block[]): Block[] => (first ? [{ ...first, spaceAbove: 1 }, ...rest] : []);
  const head = marginalBlocksOf(between(-Infinity, top), context);
  const blocks = [
    ...head,
    ...(head.length > 0 ? apart(body) : body),
    ...apart(marginalBlocksOf(between(bottom, Infinity), context)),
  ];
  const isCover =
    proseWidthIn(body) < LEAST_PROSE * em && body.length < 2 && lengthOf(boxAround(print)) > 0.9 * lengthOf(whole);
  return isCover || blocks.length === 0 ? asPrinted() : { ...measured, hasProse: true, rightToLeft, blocks };
}
