import type { PageColours, ParamsOf, ResultOf, surfaceCalls } from '../protocol/index.ts';
import { scaled } from './paint/tiles.ts';
import type { ShownBook } from './shown-book.ts';

type PageImageCall = typeof surfaceCalls.pageImage;

const BLACK_ON_WHITE: PageColours = { paper: '#ffffff', ink: '#000000' };

/** A picture of a page for the app: a thumbnail, the crop editor's page, or the input of recognition. */
export async function pageImage(
  { frames, findings, view }: ShownBook,
  { page, width, style }: ParamsOf<PageImageCall>,
  signal: AbortSignal,
): Promise<ResultOf<PageImageCall>> {
  const frame = await (style === 'shown'
    ? frames.printed.settle(page, signal)
    : frames.printed.uncropped(page, signal));
  // Recognition would read the facing page and the book's edges too.
  const trimmed = style === 'plain' ? (await findings.print(frame, signal)).extent : undefined;
  const size = scaled(frame.size, width / frame.size.width);
  const tile = { x: 0, y: 0, w: size.width, h: size.height };
  const colours = style === 'plain' ? BLACK_ON_WHITE : view.colours;
  return {
    ...(await findings.book.image({ frame: trimmed ? { ...frame, trimmed } : frame, size, tile, colours }, signal)),
    frame,
  };
}
