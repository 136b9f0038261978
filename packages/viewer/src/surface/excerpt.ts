import {
  boundsOf,
  clamp,
  cropFrame,
  excerptAt,
  type PageFrame,
  type Rect,
  rectOnPage,
  type ReferenceTarget,
} from '@reader/pages';
import type { ParamsOf, ResultOf, surfaceCalls } from '../protocol/index.ts';
import { scaled } from './paint/tiles.ts';
import type { ShownBook } from './shown-book.ts';

type ExcerptCall = typeof surfaceCalls.excerpt;

const inset = (share: number): number => clamp(share, 0, 0.98);

const partOf = (frame: PageFrame, { x, y, w, h }: Rect): PageFrame =>
  cropFrame(frame, { left: inset(x), top: inset(y), right: inset(1 - x - w), bottom: inset(1 - y - h) });

async function findExcerpt({ frames, findings }: ShownBook, target: ReferenceTarget, signal: AbortSignal) {
  async function on(page: number, wanted: ReferenceTarget) {
    const frame = await frames.printed.uncropped(page, signal);
    const source = frames.pageAt(page);
    const { words } = await findings.book.pageText({ ...source, cut: frames.cutOf(source.sheet) }, signal);
    const excerpt = excerptAt(words, boundsOf(frame.outline), wanted);
    return excerpt && { ...excerpt, frame, place: wanted.place };
  }
  const page = frames.printed.pageOf(target.place);
  const found = await on(page, target);
  if (found) return found;
  const next = Math.min(page + 1, frames.count - 1);
  const { sheet, side } = frames.pageAt(next);
  return (await on(next, { place: { sheet, x: { whole: 0.5, left: 0.25, right: 0.75 }[side], y: 0 } }))!;
}

/** A picture of what a link leads to, for a card `width` wide. */
export async function excerptImage(
  shown: ShownBook,
  { target, width, pixelRatio }: ParamsOf<ExcerptCall>,
  signal: AbortSignal,
): Promise<ResultOf<ExcerptCall>> {
  const { area, label, frame: page, place } = await findExcerpt(shown, target, signal);
  const frame = partOf(page, rectOnPage(page, area));
  const size = scaled(frame.size, (pixelRatio * width) / frame.size.width);
  const tile = { x: 0, y: 0, w: size.width, h: size.height };
  const image = await shown.findings.book.image({ frame, size, tile, colours: shown.view.colours }, signal);
  return { image, marks: label ? [rectOnPage(frame, label)] : [], place, label, area };
}
