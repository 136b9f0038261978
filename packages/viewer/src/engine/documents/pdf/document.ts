import { type ByteSource, loadBitonal } from '@reader/djvu';
import { NO_TEXT, type SheetText, sheetTextOf, type Word } from '@reader/pages';
import pLimit from 'p-limit';
import { ViewerFailure } from '../../../protocol/failure.ts';
import type { FileMetadata } from '../../../protocol/index.ts';
import { type BookDocument, type Opening, POINTS_PER_INCH, type StoredSize } from '../document.ts';
import { fileMetadata } from '../metadata.ts';
import { createPdfDrawing } from './drawing.ts';
import { createImagePainters } from './images/paint.ts';
import { factoriesFor, type PdfPlatform } from './platform.ts';
import { createReopeningPdf, type LoadedPdf } from './reopening.ts';
import { linksOf, outlineOf } from './targets.ts';
import { wordsOf } from './words.ts';

/** Enough pages at once for their reads to share round trips. */
const PAGES_AT_ONCE = 32;

/** A damaged part leaves the rest of the book; a file that can't be read fails the whole job. */
const unlessDamaged = <Value>(work: Promise<Value>, otherwise: Value): Promise<Value> =>
  work.catch((error: unknown) => {
    if (error instanceof ViewerFailure && ['damaged', 'incomplete'].includes(error.code)) return otherwise;
    throw error;
  });

async function metadataOf({ pdf }: LoadedPdf): Promise<FileMetadata> {
  const { info, metadata } = await pdf.getMetadata();
  const { Custom, ...standard } = info as { Custom?: Map<string, unknown> | object };
  const custom = Custom instanceof Map ? [...Custom] : Object.entries(Custom ?? {});
  const fields = [...custom, ...Object.entries(standard)].flatMap(([key, value]) =>
    typeof value === 'string' ? [[key.toLowerCase(), value] as const] : [],
  );
  return fileMetadata(new Map(fields), (metadata?.getRaw() as string | undefined) ?? null);
}

export async function openPdfDocument(
  source: ByteSource,
  { password, pageObjects }: Opening,
  platform: PdfPlatform,
): Promise<BookDocument> {
  const drawBitonal = await loadBitonal();
  const factories = factoriesFor(platform, createImagePainters(drawBitonal, platform));
  const file = createReopeningPdf({ source, password, pageObjects, platform, factories });
  const { use, close } = file;
  const sheetCount = await use(async ({ pdf }) => pdf.numPages).catch((error: unknown) => {
    close();
    throw error;
  });

  const words = (sheet: number): Promise<Word[]> =>
    unlessDamaged(
      use(async ({ pdf }) => wordsOf(await pdf.getPage(sheet + 1))),
      [],
    );

  const text = (sheet: number): Promise<SheetText> =>
    unlessDamaged(
      use(async ({ pdf }) => {
        const page = await pdf.getPage(sheet + 1);
        return sheetTextOf(await wordsOf(page), page.getViewport({ scale: 1 }));
      }),
      NO_TEXT,
    );

  const mapSheets = <Value>(sheets: readonly number[], signal: AbortSignal, work: (sheet: number) => Promise<Value>) =>
    pLimit(PAGES_AT_ONCE).map(sheets, (sheet) => {
      signal.throwIfAborted();
      return work(sheet);
    });

  const sizeOf = (sheet: number): Promise<StoredSize> =>
    use(async ({ pdf }) => {
      const page = await pdf.getPage(sheet + 1);
      const { width, height } = page.getViewport({ scale: 1 });
      return { width, height, dpi: POINTS_PER_INCH, pageObject: page.ref?.gen === 0 ? page.ref.num : 0 };
    });

  return {
    sheetCount,
    async sizes(signal) {
      const sizes = await mapSheets([...Array(sheetCount).keys()], signal, (sheet) =>
        unlessDamaged(sizeOf(sheet), null),
      );
      // With nothing to show, the first page's own failure says why.
      if (!sizes.some(Boolean)) await use(({ pdf }) => pdf.getPage(1));
      return sizes;
    },
    labels: async () =>
      (await unlessDamaged(
        use(({ pdf }) => pdf.getPageLabels()),
        null,
      )) ?? [],
    outline: () =>
      unlessDamaged(
        use(({ pdf }) => outlineOf(pdf)),
        [],
      ),
    metadata: () => unlessDamaged(use(metadataOf), fileMetadata(new Map(), null)),
    links: (sheet) =>
      unlessDamaged(
        use(({ pdf }) => linksOf(pdf, sheet)),
        [],
      ),
    words,
    texts: (sheets, signal) => mapSheets(sheets, signal, text),
    ...createPdfDrawing(file, platform, drawBitonal),
  };
}
