import {
  boundsOf,
  centreOf,
  clamp,
  cropFrame,
  excerptAt,
  holdsPoint,
  type PageFrame,
  type Rect,
  rectOnPage,
  rectsOnPage,
  type ReferenceTarget,
  reflowPage,
  unionOf,
} from '@reader/pages';
import type { ParamsOf, ResultOf, surfaceCalls } from '../protocol/index.ts';
import { scaled } from './paint/tiles.ts';
import type { ShownBook } from './shown-book.ts';

type ExcerptCall = typeof surfaceCalls.excerpt;

/** In CSS pixels. */
const LEAST_TYPE = 13;
const REWRAPPED_TYPE = 16;
/** In widths of the card. */
const TALLEST = 4;

const inset = (share: number): number => clamp(share, 0, 0.98);

const partOf = (frame: PageFrame, { x, y, w, h }: Rect): PageFrame =>
  cropFrame(frame, { left: inset(x), top: inset(y), right: inset(1 - x - w), bottom: inset(1 - y - h) });

async function findExcerpt({ frames, findings }: ShownBook, target: ReferenceTarget, signal: AbortSignal) {
  async function on(page: number, wanted: ReferenceTarget) {
    const frame = await frames.printed.uncropped(page, signal);
    const source = frames.pageAt(page);
    const { words } = await findings.book.pageText({ ...source, cut: frames.cutOf(source.sheet) }, signal);
    const excerpt = excerptAt(words, boundsOf(frame.outline), wanted);
    return excerpt && { ...excerpt, frame, page, place: wanted.place };
  }
  const page = frames.printed.pageOf(target.place);
  const found = await on(page, target);
  if (found) return found;
  const next = Math.min(page + 1, frames.count - 1);
  const { sheet, side } = frames.pageAt(next);
  return (await on(next, { place: { sheet, x: { whole: 0.5, left: 0.25, right: 0.75 }[side], y: 0 } }))!;
}

/** The rewrapped page, and the run of it that holds an area of the printed one. Null where that would not help. */
async function rewrapped(shown: ShownBook, page: number, area: Rect, width: number, signal: AbortSignal) {
  const { frame: printed, layout } = await shown.sources.printed.analyse(page, signal);
  const wanted = rectOnPage(printed, area);
  if (!layout?.hasProse || (layout.typeSize * width) / (wanted.w * printed.size.width) >= LEAST_TYPE) return null;
  const frame = reflowPage(printed, layout, { width, textSize: REWRAPPED_TYPE, height: width });
  const parts = frame.reflow.patches.filter(({ from }) => holdsPoint(wanted, centreOf(from))).map(({ to }) => to);
  if (parts.length === 0) return null;
  const { y, h } = unionOf(parts);
  const [padding, { height }] = [REWRAPPED_TYPE / 4, frame.size];
  const top = Math.max(0, y - padding / height);
  return { frame, top, bottom: Math.min(1, y + h + padding / height, top + (TALLEST * width) / height) };
}

/** A picture of what a link leads to, for a card `width` wide. Type that would be too small to read is rewrapped. */
export async function excerptImage(
  shown: ShownBook,
  { target, width, pixelRatio }: ParamsOf<ExcerptCall>,
  signal: AbortSignal,
): Promise<ResultOf<ExcerptCall>> {
  const { area, label, frame: whole, place, page } = await findExcerpt(shown, target, signal);
  const { frame, top, bottom } = (await rewrapped(shown, page, area, width, signal)) ?? {
    frame: partOf(whole, rectOnPage(whole, area)),
    top: 0,
    bottom: 1,
  };
  const size = scaled(frame.size, (pixelRatio * width) / frame.size.width);
  const y = Math.floor(top * size.height);
  const tile = { x: 0, y, w: size.width, h: clamp(Math.ceil(bottom * size.height) - y, 1, TALLEST * size.width) };
  const image = await shown.findings.book.image({ frame, size, tile, colours: shown.view.colours }, signal);
  const marks = (label ? rectsOnPage(frame, label) : []).map((mark) => ({
    ...mark,
    y: (mark.y * size.height - y) / tile.h,
    h: (mark.h * size.height) / tile.h,
  }));
  return { image, marks, place, label };
}
