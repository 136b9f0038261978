import type { Picture, Rect, Sheet, SheetText, Size, Word } from '@reader/pages';
import type { FileMetadata, OutlineEntry } from '../../protocol/index.ts';
import type { Link } from '../open-book.ts';

export const POINTS_PER_INCH = 72;
/** An image that covers this share of a sheet is taken for a scan of it. */
export const SCAN_COVERAGE = 0.6;
/** Safari's largest canvas. */
export const MAX_PICTURE_PIXELS = 4096 * 4096;

/** In the file's own units, after rotation: a DjVu's pixels, or a PDF's points. */
export interface StoredSize extends Size, Pick<Sheet, 'pageObject'> {
  dpi: number;
}

/** What a document is opened with, besides its bytes. */
export interface Opening {
  password?: string;
  /** Each sheet's `pageObject`, or 0. */
  pageObjects?: readonly number[];
}

export interface Drawing {
  sheet: number;
  /** The whole sheet at the wanted scale, in whole pixels. */
  size: Size;
  /** The part of `size` to draw, in whole pixels and inside it. */
  region: Rect;
}

export interface DrawnPicture extends Picture {
  /** Hands runs of whole rows over without reading them. Null once `data` has been read, since that may have been changed. */
  takeBitmaps?(strips: Rect[]): Promise<ImageBitmap[]> | null;
}

/** A small picture of a whole sheet, and what the file says about how it was made. */
export interface Overview {
  picture: Picture;
  /** Where images were placed on a typeset sheet, in fractions of it. A scan is one image that covers it. */
  images: Rect[];
}

/** A book of either format, as a worker or `inspect` sees it. */
export interface BookDocument {
  readonly sheetCount: number;
  /** Null for a sheet that is lost. */
  sizes(signal: AbortSignal): Promise<(StoredSize | null)[]>;
  /** The printed page numbers, where the file gives them. */
  labels(): Promise<readonly (string | undefined)[]>;
  outline(): Promise<OutlineEntry[]>;
  metadata(): Promise<FileMetadata>;
  links(sheet: number): Promise<Link[]>;
  /** In the file's order. */
  words(sheet: number): Promise<Word[]>;
  /** The text that search runs on, for each of `sheets`. It is empty where a sheet is damaged. */
  texts(sheets: readonly number[], signal: AbortSignal): Promise<SheetText[]>;
  /** In the file's own colours. It may use `into`, which has room for the region, for the pixels. */
  draw(drawing: Drawing, signal: AbortSignal, into?: Uint8ClampedArray<ArrayBuffer>): Promise<DrawnPicture>;
  overview(sheet: number, size: Size, signal: AbortSignal): Promise<Overview>;
  /** Whether a sheet may be a picture of a page, rather than type and drawings. */
  isScan(sheet: number, signal: AbortSignal): Promise<boolean>;
  /** True once a sheet is known to hold no scanned paper, so that there is nothing to whiten. */
  isClean(sheet: number): boolean;
  /** No more of the last sheet is expected, so it need not stay decoded if it is large. */
  trim?(): void;
  close(): void;
}

const A4: StoredSize = { width: 595, height: 842, dpi: POINTS_PER_INCH };

/** A lost sheet keeps its place in the book, at the size of the one before it. */
export async function sheetsOf(document: BookDocument, signal: AbortSignal): Promise<Sheet[]> {
  const [sizes, labels] = [await document.sizes(signal), await document.labels()];
  let last = sizes.find((size) => size !== null) ?? A4;
  return sizes.map((size, sheet) => {
    const { width, height, dpi } = (last = size ?? last);
    const label = labels[sheet];
    return {
      width: (width * POINTS_PER_INCH) / dpi,
      height: (height * POINTS_PER_INCH) / dpi,
      ...(label ? { label } : {}),
      ...(size?.pageObject === undefined ? {} : { pageObject: size.pageObject }),
    };
  });
}

export const wholeOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, w: width, h: height });

export const wholeSheet = (sheet: number, size: Size): Drawing => ({ sheet, size, region: wholeOf(size) });
