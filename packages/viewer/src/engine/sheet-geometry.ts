import {
  AS_SCANNED,
  findGutter,
  findShape,
  type Gutter,
  isSpreadShaped,
  type PageShape,
  type Picture,
  type Size,
} from '@reader/pages';
import { type BookDocument, wholeSheet } from './documents/document.ts';
import { createRecent } from './documents/recent.ts';
import type { ShapeRequest } from './open-book.ts';
import { createScratch } from './paint/scratch.ts';

/** Room for four sheets: auto-crop comes back to its samples for their other halves. */
const DRAWN_BYTES = 6 * 2 ** 20;

/** A sheet and the size in pixels at which to examine it. */
export interface SizedSheet {
  sheet: number;
  size: Size;
}

export interface SheetGeometry {
  findGutter(request: SizedSheet, signal: AbortSignal): Promise<Gutter & { isScan: boolean }>;
  findShape(request: SizedSheet & ShapeRequest, signal: AbortSignal): Promise<PageShape>;
}

/** Finds where pages lie on their sheets. One small picture serves for a sheet's gutter and for both its halves. */
export function createSheetGeometry(document: Pick<BookDocument, 'draw' | 'isScan'>): SheetGeometry {
  const drawn = createRecent<Picture>({ maxBytes: DRAWN_BYTES, bytesOf: ({ data }) => data.length });
  const forSingle = createScratch();

  /** Only a spread is examined more than once. */
  function examine<Found>({ sheet, size }: SizedSheet, signal: AbortSignal, find: (picture: Picture) => Found) {
    const draw = (into?: Uint8ClampedArray<ArrayBuffer>) => document.draw(wholeSheet(sheet, size), signal, into);
    return isSpreadShaped(size)
      ? drawn.use(sheet, draw, find)
      : forSingle(4 * size.width * size.height, async (into) => find(await draw(into)));
  }

  return {
    findGutter: async (request, signal) => ({
      ...(await examine(request, signal, findGutter)),
      isScan: await document.isScan(request.sheet, signal),
    }),
    async findShape(request, signal) {
      const { sheet, side, cut } = request;
      if (!(await document.isScan(sheet, signal))) return AS_SCANNED;
      return examine(request, signal, (picture) => {
        // The two pages of a spread that is left whole lie each in its own way.
        const holdsTwo = side === 'whole' && isSpreadShaped(picture) && findGutter(picture).partsPages;
        return holdsTwo ? AS_SCANNED : findShape(picture, side, cut);
      });
    },
  };
}
