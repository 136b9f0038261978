import { type Size, withArea } from '../geometry.ts';
import { type Box, clearanceIn, lengthOf } from '../print/blobs.ts';
import type { Picture } from '../sheet.ts';
import { blocksOf, type PageContext, partsInOrder, proseWidthIn } from './blocks.ts';
import { findBodyType } from './body-type.ts';
import { overlapAcross, overlapDown, sumOf } from './boxes.ts';
import { createCutter } from './cutouts.ts';
import { isRightToLeft } from './direction.ts';
import { SMALLEST_FIGURE } from './figures.ts';
import { boxOfHint, type Hint, hyphenKeeper, lowerCaseTest } from './hints.ts';
import { findInkMarks, findTints, type Mark, mirrored, paperToneOf } from './ink-marks.ts';
import { marginalBlocksOf, stampBlockOf } from './marginal-blocks.ts';
import { divideAtMargins, isScanEdge, withoutSlivers } from './margins.ts';
import type { Block, PageLayout } from './page-layout.ts';
import { placesOfMargins } from './run-on-sentences.ts';

/** What else is known of the page that a picture shows. */
export interface PageFacts {
  /** In points. */
  size: Size;
  hints?: readonly Hint[];
  /** A scan may show the book's edges and shadows. On any other page, every mark was meant. */
  isScan?: boolean;
}

const USUAL_PIXELS = 2_000_000;
const MOST_PIXELS = 9_000_000;
/** In pixels to the em. With fewer, the gaps between words close up. */
const COARSEST = 14;
const FINE_ENOUGH = 19;
/** A page with more marks is a map or a screened photograph. */
const MOST_MARKS = 60_000;
/** In ems: less than any dot. */
const GRAIN = 0.075;
/** In ems of prose. */
const LEAST_PROSE = 6;
const LONGEST_TITLE = 200;

/** The size in pixels at which `analysePage` wants a page at first. */
export const analysisSize = (page: Size): Size => withArea(page, USUAL_PIXELS);

/** The size at which to analyse a page again, if its type turned out too small for the first. */
export function finerSize({ size, em }: PageLayout): Size | null {
  if (em === 0 || em >= COARSEST) return null;
  return withArea(size, Math.min(MOST_PIXELS, size.width * size.height * (FINE_ENOUGH / em) ** 2));
}

/** A plate is one picture, and a title page a few centred lines in large type. */
function isPlateOrTitle(body: readonly Block[], size: Size, em: number): boolean {
  const prose = proseWidthIn(body);
  if (prose < LEAST_PROSE * em) return body.filter(({ kind }) => kind !== 'paragraph').length < 2;
  const centred = proseWidthIn(body.filter(({ align }) => align === 'centre'));
  const isLarge = size.width < 25 * em || body.some((block) => block.kind === 'paragraph' && block.size > 1.8);
  return prose < LONGEST_TITLE * em && isLarge && (centred > 0.6 * prose || size.width < 18 * em);
}

/** Blocks that lie over each other were not understood: handwriting, a stain, a collage. */
function isTangled(body: readonly Block[], { width, height }: Size): boolean {
  const boxes = body.flatMap((block) => (block.kind === 'whole' ? [block.body] : []));
  const sharedArea = (a: Box, b: Box): number => Math.max(0, overlapAcross(a, b)) * Math.max(0, overlapDown(a, b));
  return (
    sumOf(boxes, (box) => sumOf(boxes, (other) => (other === box ? 0 : sharedArea(box, other)))) > 0.1 * width * height
  );
}

const setApart = ([first, ...rest]: Block[]): Block[] => (first ? [{ ...first, spaceAbove: 1 }, ...rest] : []);

const withInserted = (blocks: Block[], at: number, inserted: Block[]): Block[] =>
  inserted.length === 0
    ? blocks
    : [...blocks.slice(0, at), ...(at > 0 ? setApart(inserted) : inserted), ...setApart(blocks.slice(at))];

/** Finds the paragraphs, formulas, tables, listings and figures of a flat, clean page, in reading order. */
export function analysePage(picture: Picture, { size: points, hints = [], isScan = false }: PageFacts): PageLayout {
  const size = { width: picture.width, height: picture.height };
  const whole = { left: 0, top: 0, right: size.width, bottom: size.height };
  const paperTone = paperToneOf(picture);
  const ink = findInkMarks(picture, paperTone);
  const print = ink.filter((mark) => !(isScan && isScanEdge(mark, whole)));
  const type = print.length > MOST_MARKS ? null : findBodyType(print);
  const em = type?.em ?? 0;
  const measured = { size, em, typeSize: (em * points.width) / size.width };
  const asPrinted: PageLayout = {
    ...measured,
    hasProse: false,
    rightToLeft: false,
    blocks: [{ kind: 'whole', body: whole, numbers: [], rowGaps: [], spaceAbove: 0, indent: 0, align: 'centre' }],
  };
  if (!type) return asPrinted;

  // In a mirror, a right-to-left page is like any other.
  const rightToLeft = isRightToLeft(hints.map(({ text }) => text).join(''), print, type);
  const flipped = (box: Box): Box => ({ ...box, left: size.width - box.right, right: size.width - box.left });
  // A photocopy's grain is not cut round: it would hold lines and blocks together.
  const withoutGrain = (some: Mark[]): Mark[] => (isScan ? some.filter((mark) => lengthOf(mark) > GRAIN * em) : some);
  const marks = withoutGrain(print).map((mark) => (rightToLeft ? mirrored(mark, size.width) : mark));
  const tints = findTints(picture, paperTone, (SMALLEST_FIGURE / 2) * em)
    .filter((tint) => !isScan || clearanceIn(whole, tint) > em / 2)
    .map((tint) => (rightToLeft ? flipped(tint) : tint));
  const hyphenates = !rightToLeft && type.writing === 'letters';
  // The unseen font of a scan's text layer says nothing of the print, and square characters are all equally wide.
  const typedWords = (hyphenates && !isScan ? hints : []).flatMap((hint) =>
    hint.isFixedPitch ? [boxOfHint(hint, size)] : [],
  );
  const isTypeset = typedWords.length > 0 && typedWords.length < 0.8 * hints.length;
  const [keepsHyphen, isLowerCase] = [hyphenKeeper(hints, size), lowerCaseTest(hints, size)];
  const context: PageContext = {
    script: { ...type, isScan, typedWords, isTypeset, hyphenates, keepsHyphen, isLowerCase },
    cut: createCutter(rightToLeft ? marks : withoutGrain(ink), size, em),
  };

  const { head, text, foot, stamps } = divideAtMargins(isScan ? withoutSlivers(marks, em) : marks, em);
  const parts = partsInOrder(text, tints, context.script);
  const body = blocksOf(parts, context);
  if (isPlateOrTitle(body, size, em) || isTangled(body, size)) return asPrinted;
  const above = marginalBlocksOf(head, context);
  const below = [...marginalBlocksOf(foot, context), ...stamps.map((stamp) => stampBlockOf(stamp, context))];
  const places = placesOfMargins(parts, context.script);
  const blocks = withInserted(withInserted(body, places.foot, below), places.head, above);
  return { ...measured, hasProse: true, rightToLeft, blocks };
}
