import type { PageFrame } from '../frame.ts';
import type { Rect, Size } from '../geometry.ts';
import { overlaps } from '../layout/boxes.ts';
import type { Block, Cutout, PageLayout, Panel, Rule } from '../layout/page-layout.ts';
import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import { Galley, type Measure } from './galley.ts';
import type { Patch, Reflow } from './patches.ts';
import { setParagraph, type Sizes } from './set-paragraph.ts';
import { setWhole } from './set-whole.ts';

/** In CSS pixels. */
export interface ReflowOptions {
  width: number;
  textSize: number;
  /** Of a screenful. No figure is made taller. */
  height?: number;
}

/** Its `size` is in CSS pixels. */
export type ReflowedFrame = PageFrame & { reflow: Reflow };

/** Shares of the width. A block that needs it takes some of the margin. */
const MARGIN = 0.04;
const BLOCK_MARGIN = 0.015;
/** In ems. */
const PANEL_PADDING = 0.45;
const PAGE_PADDING = 0.7;
const MARGINAL_HEIGHT = 10;

interface Setup extends Sizes {
  /** How much wider than its measure a whole block may be, on each side. */
  overhang: number;
  tallest: number;
}

function setRule(galley: Galley, { body, share, align }: Rule, measure: Measure, { em, textSize }: Sizes): void {
  const room = measure.right - measure.left;
  const left = measure.left + (align === 'centre' ? ((1 - share) * room) / 2 : 0);
  const to = { left, top: galley.y, right: left + share * room, bottom: galley.y + (heightOf(body) * textSize) / em };
  galley.placeRule(body, to, textSize / em);
  galley.endLineAt(to.bottom);
}

/** A part of a cutout, with the holes that lie in that part. */
function within(part: Box, { holes = [] }: Cutout): Cutout {
  const inside = holes
    .filter((hole) => overlaps(hole, part))
    .map(({ left, top, right, bottom }) => ({
      left: Math.max(left, part.left),
      top: Math.max(top, part.top),
      right: Math.min(right, part.right),
      bottom: Math.min(bottom, part.bottom),
    }));
  return inside.length > 0 ? { ...part, holes: inside } : part;
}

/** The frame keeps its corners and its thickness, and its sides are stretched round the rewrapped text. */
function setPanel(galley: Galley, { outer, inner, isTinted, blocks }: Panel, measure: Measure, setup: Setup): void {
  const scale = setup.textSize / setup.em;
  const padding = PANEL_PADDING * setup.textSize;
  const [left, right] = [measure.left - setup.overhang, measure.right + setup.overhang];
  const xs = [left, left + (inner.left - outer.left) * scale, right - (outer.right - inner.right) * scale, right];
  const ys = [galley.y, galley.y + (inner.top - outer.top) * scale];
  galley.y = ys[1]! + padding;
  setBlocks(galley, blocks, { left: xs[1]! + padding, right: xs[2]! - padding }, { ...setup, overhang: 0 });
  ys.push(galley.y + padding, galley.y + padding + (outer.bottom - inner.bottom) * scale);
  const cell = (across: number[], down: number[], column: number, row: number): Box => ({
    left: across[column]!,
    top: down[row]!,
    right: across[column + 1]!,
    bottom: down[row + 1]!,
  });
  const printedXs = [outer.left, inner.left, inner.right, outer.right];
  const printedYs = [outer.top, inner.top, inner.bottom, outer.bottom];
  const tint = { left: inner.right - 2, top: inner.top + 1, right: inner.right - 1, bottom: inner.top + 2 };
  for (const row of [0, 1, 2]) {
    for (const column of [0, 1, 2]) {
      const to = cell(xs, ys, column, row);
      if (row !== 1 || column !== 1) galley.stretch(within(cell(printedXs, printedYs, column, row), outer), to, scale);
      else if (isTinted) galley.stretch(tint, to, scale);
    }
  }
  galley.breaks.pop();
  galley.endLineAt(ys[3]!);
}

function setBlocks(galley: Galley, blocks: readonly Block[], measure: Measure, setup: Setup): void {
  for (const block of blocks) {
    galley.y += block.spaceAbove * setup.textSize;
    if (block.kind === 'paragraph') setParagraph(galley, block, measure, setup);
    else if (block.kind === 'rule') setRule(galley, block, measure, setup);
    else if (block.kind === 'panel') setPanel(galley, block, measure, setup);
    else {
      const isWide = (widthOf(block.body) * setup.textSize) / setup.em > measure.right - measure.left;
      const overhang = isWide ? setup.overhang : 0;
      setWhole(
        galley,
        block,
        { left: measure.left - overhang, right: measure.right + overhang },
        block.isMarginal ? Math.min(setup.tallest, MARGINAL_HEIGHT * setup.textSize) : setup.tallest,
        setup,
      );
    }
  }
}

/** Rewraps an analysed page to a width and a text size. It touches no pixel, so it is cheap. */
export function reflowPage(frame: PageFrame, layout: PageLayout, options: ReflowOptions): ReflowedFrame {
  const { width, textSize, height: screenful = Infinity } = options;
  const { em, blocks, hasProse, rightToLeft, trimmed } = layout;
  const printed = trimmed ? { ...frame, trimmed } : frame;
  const galley = new Galley();
  const padding = hasProse ? PAGE_PADDING * textSize : 0;
  galley.y = padding;
  const tallest = Math.max(screenful - 3 * padding, screenful / 2);
  if (hasProse) {
    const setup = { em, textSize, tallest, overhang: (MARGIN - BLOCK_MARGIN) * width };
    setBlocks(galley, blocks, { left: MARGIN * width, right: (1 - MARGIN) * width }, setup);
  } else setBlocks(galley, blocks, { left: 0, right: width }, { em: 1, textSize: width, tallest, overhang: 0 });

  const size = { width, height: Math.ceil(galley.y + padding) };
  const inFractions = (box: Box, page: Size): Rect => ({
    x: rightToLeft ? 1 - box.right / page.width : box.left / page.width,
    y: box.top / page.height,
    w: widthOf(box) / page.width,
    h: heightOf(box) / page.height,
  });
  const patches = galley.placings.map(({ cutout, to, scale, line }): Patch => {
    const patch: Patch = {
      from: inFractions(cutout, layout.size),
      to: inFractions(to, size),
      scale: (scale * layout.size.width) / printed.size.width,
    };
    if (line !== undefined) patch.line = line;
    if (cutout.holes) patch.holes = cutout.holes.map((hole) => inFractions(hole, layout.size));
    return patch;
  });
  const kept = galley.wholes.map(({ printed: box, to, scale }) => ({
    rect: inFractions(to, size),
    printedRect: inFractions(box, layout.size),
    textSize: scale * em,
  }));
  const key = [width, textSize, screenful, size.height, patches.length].join();
  const breaks = [...galley.breaks.slice(0, -1), size.height];
  return { ...printed, size, reflow: { printed, key, patches, breaks, blocks: kept } };
}
