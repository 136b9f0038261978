import type {
  Cut,
  Page,
  PageFrame,
  PageLayout,
  PageShape,
  PrintLayout,
  Rect,
  Sheet,
  SheetSplit,
  Side,
  Size,
  Word,
} from '@reader/pages';
import type { BookFile, EncodedImage, LinkTarget, PageColours } from '../protocol/index.ts';
import type { Comment } from '../protocol/shapes.ts';
import type { RunningText } from './running-text.ts';

/** The viewer's only way to any bytes: a book's, or those of its own pack of workers, fonts and character maps. */
export type ReadRange = (path: string, offset: number, length: number) => Promise<Uint8Array>;

export { PACK_PATH } from '../protocol/constants.ts';

export interface Link {
  /** In fractions of the sheet. */
  rect: Rect;
  target: LinkTarget | { comments: Comment[] };
  /** The colour in which to mark it, for a comment that is not drawn with its page. */
  tint?: string;
}

/** Rectangles are in fractions of the sheet. */
export interface PageText {
  /** In reading order. */
  words: Word[];
  passages: { text: string; rect: Rect }[];
  links: (Link & { name: string })[];
}

export interface PageTextRequest {
  sheet: number;
  side: Side;
  cut: Cut;
}

export interface ShapeRequest extends Page {
  cut: Cut;
}

export interface PaintRequest {
  frame: PageFrame;
  /** The whole page at this zoom, in device pixels. */
  size: Size;
  /** The part of `size` to paint, in whole pixels. */
  tile: Rect;
  /** Null leaves the file's own colours. */
  colours: PageColours | null;
}

/** A book of either format. Every call fails with a `ViewerFailure`; a bad sheet fails alone. */
export interface OpenBook {
  readonly sheets: readonly Sheet[];
  /** A bitmap for each of `parts`, which are runs of whole rows of the tile. The caller closes the bitmaps. */
  paint(request: PaintRequest & { parts: Rect[] }, signal: AbortSignal): Promise<ImageBitmap[]>;
  /** The same picture, encoded in the worker. */
  image(request: PaintRequest, signal: AbortSignal): Promise<EncodedImage>;
  /** The same sheet always gives the same answer. */
  findSplit(sheet: number, signal: AbortSignal): Promise<SheetSplit>;
  findShape(request: ShapeRequest, signal: AbortSignal): Promise<PageShape>;
  findPrint(frame: PageFrame, signal: AbortSignal): Promise<PrintLayout>;
  /** What `reflowPage` needs of a printed page, which need not be cropped. */
  analyse(frame: PageFrame, signal: AbortSignal): Promise<PageLayout>;
  pageText(request: PageTextRequest, signal: AbortSignal): Promise<PageText>;
  readonly runningText: RunningText;
  /** The book closes when its last user has released it. */
  release(): void;
}

export interface Engine {
  /** How many paints are worth having in flight at once. */
  readonly parallelism: number;
  /** Opening a file that is open already shares it. `knownSheets` saves reading every sheet's size again. */
  open(file: BookFile, knownSheets: readonly Sheet[] | null, signal: AbortSignal): Promise<OpenBook>;
}
