import type { DrawBitonal } from '@reader/djvu';
import type { Rect } from '@reader/pages';
import pLimit from 'p-limit';
import { ViewerFailure } from '../../../protocol/failure.ts';
import { type BookDocument, type Drawing, type DrawnPicture, wholeSheet } from '../document.ts';
import { drawPage } from './draw.ts';
import { createLargeImages, isDeferred } from './images/large-images.ts';
import type { InterpretedPage } from './interpret.ts';
import type { PdfPlatform } from './platform.ts';
import type { ReopeningPdf } from './reopening.ts';
import { hasLostEveryImage, isScan, mayShowScannedPaper } from './scanned.ts';
import { keepSpareCanvas } from './spare-canvas.ts';
import { substituteFont } from './substitute-fonts.ts';

type PdfDrawing = Required<Pick<BookDocument, 'draw' | 'overview' | 'isScan' | 'isClean' | 'trim' | 'close'>>;

/** In pixels. A hairline, or the soft edge of any line, lies this far outside its path. */
const SPILL = 2;
/** A plot or a map. A page of type has a few thousand. */
const HEAVY_INSTRUCTIONS = 50_000;

const partOf = ({ size: { width, height }, region: { x, y, w, h } }: Drawing): Rect => ({
  x: (x - SPILL) / width,
  y: (y - SPILL) / height,
  w: (w + 2 * SPILL) / width,
  h: (h + 2 * SPILL) / height,
});

/** The half of a PDF document that makes pictures. */
export function createPdfDrawing(pdf: ReopeningPdf, platform: PdfPlatform, drawBitonal: DrawBitonal): PdfDrawing {
  const images = createLargeImages(platform);
  const inTurn = pLimit(1);
  const clean = new Set<number>();
  const scans = new Map<number, boolean>();

  const withPage = <Result>(sheet: number, signal: AbortSignal, work: (page: InterpretedPage) => Promise<Result>) =>
    inTurn(() => pdf.use((loaded) => loaded.withPage(sheet, signal, work), sheet));

  async function draw(
    page: InterpretedPage,
    drawing: Drawing,
    signal: AbortSignal,
    into?: Uint8ClampedArray<ArrayBuffer>,
  ): Promise<DrawnPicture> {
    const { sheet, size, region } = drawing;
    const part = partOf(drawing);
    keepSpareCanvas(page.count < HEAVY_INSTRUCTIONS && !isScan(page));
    return images.withDecoded(page, size, part, async () => {
      if (!mayShowScannedPaper(page)) clean.add(sheet);
      const cover = page.objects.get(page.covering?.id ?? '');
      const { mask, colours } = (isDeferred(cover) && cover.decoded) || {};
      // A plain black-and-white scan needs no canvas, which would take longer than drawing it.
      if (mask && !colours) return drawBitonal(mask, { size, region, turns: page.covering?.turns }, into);
      await Promise.all([...page.objects.values()].map((object) => substituteFont(object, platform)));
      const picture = await drawPage(page.page, { ...drawing, into, reaches: page.reaching(part) }, platform, signal);
      const isWhole = region.w === size.width && region.h === size.height;
      if ((isWhole || isScan(page)) && hasLostEveryImage(page) && picture.data.every((value) => value === 255)) {
        throw new ViewerFailure('damaged', 'Its image could not be decoded');
      }
      return picture;
    });
  }

  return {
    draw: (drawing, signal, into) => withPage(drawing.sheet, signal, (page) => draw(page, drawing, signal, into)),
    overview: (sheet, size, signal) =>
      withPage(sheet, signal, async (page) => ({
        picture: await draw(page, wholeSheet(sheet, size), signal),
        images: page.images.filter(({ isStencil, rect }) => !isStencil && rect.w * rect.h > 0).map(({ rect }) => rect),
      })),
    async isScan(sheet, signal) {
      if (!scans.has(sheet)) scans.set(sheet, await withPage(sheet, signal, async (page) => isScan(page)));
      return scans.get(sheet)!;
    },
    isClean: (sheet) => clean.has(sheet),
    trim: () => void inTurn(images.trim),
    close() {
      void inTurn(images.clear);
      pdf.close();
    },
  };
}
