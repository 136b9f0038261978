import { type ByteSource, loadBitonal } from '@reader/djvu';
import { NO_TEXT, type SheetText, sheetTextOf, type Size, type Word } from '@reader/pages';
import pLimit from 'p-limit';
import { ViewerFailure } from '../../../protocol/failure.ts';
import type { FileMetadata } from '../../../protocol/index.ts';
import { type BookDocument, POINTS_PER_INCH, wholeSheet } from '../document.ts';
import { fileMetadata } from '../metadata.ts';
import { drawPage, imagesOf } from './draw.ts';
import { createPackedPainter } from './packed-images.ts';
import { factoriesFor, type PdfPlatform } from './platform.ts';
import { createSessions, type Session } from './session.ts';
import { linksOf, outlineOf } from './targets.ts';
import { wordsOf } from './words.ts';

/** Enough pages at once for their reads to share round trips. */
const PAGES_AT_ONCE = 32;
const CHUNK_BYTES = 64 * 1024;
/** A file this small costs less to read at once than by round trips. */
const SMALL_FILE_BYTES = 512 * 1024;
/** In a file this large, the pages' sizes lie far apart, and reading them in the usual chunks would read most of it. */
const LARGE_FILE_BYTES = 16 * 2 ** 20;
const SPARSE_CHUNK_BYTES = 4 * 1024;

const DRY_RUN_SIZE = { width: 1000, height: 1000 };

/** A damaged part leaves the rest of the book; a file that can't be read fails the whole job. */
const unlessDamaged = <Value>(work: Promise<Value>, otherwise: Value): Promise<Value> =>
  work.catch((error: unknown) => {
    if (error instanceof ViewerFailure && ['damaged', 'incomplete'].includes(error.code)) return otherwise;
    throw error;
  });

async function metadataOf({ pdf }: Session): Promise<FileMetadata> {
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
  password: string | undefined,
  platform: PdfPlatform,
): Promise<BookDocument> {
  const chunkBytes = source.size <= SMALL_FILE_BYTES ? SMALL_FILE_BYTES : CHUNK_BYTES;
  const factories = factoriesFor(platform, createPackedPainter(await loadBitonal(), platform));
  const opening = { source, password, platform, factories };
  const { use, trim, close } = createSessions({ ...opening, chunkBytes });
  const sheetCount = await use(async ({ pdf }) => pdf.numPages).catch((error: unknown) => {
    close();
    throw error;
  });
  const clean = new Set<number>();
  const scans = new Map<number, boolean>();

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

  async function sizesOf(signal: AbortSignal): Promise<(Size | null)[]> {
    const sparse = source.size > LARGE_FILE_BYTES && createSessions({ ...opening, chunkBytes: SPARSE_CHUNK_BYTES });
    const sizeOf = (sheet: number): Promise<Size | null> =>
      (sparse ? sparse.use : use)(async ({ pdf }) => (await pdf.getPage(sheet + 1)).getViewport({ scale: 1 }));
    try {
      return await mapSheets([...Array(sheetCount).keys()], signal, (sheet) => unlessDamaged(sizeOf(sheet), null));
    } finally {
      if (sparse) sparse.close();
    }
  }

  return {
    sheetCount,
    async sizes(signal) {
      const sizes = await sizesOf(signal);
      // With nothing to show, the first page's own failure says why.
      if (!sizes.some(Boolean)) await use(({ pdf }) => pdf.getPage(1));
      return sizes.map((size) => size && { width: size.width, height: size.height, dpi: POINTS_PER_INCH });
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
    draw: (drawing, signal, into) =>
      use(async ({ withPage }) => {
        const drawn = await withPage(drawing.sheet, (page) => drawPage(page, { ...drawing, into }, platform, signal));
        if (drawn.isClean) clean.add(drawing.sheet);
        return drawn.picture;
      }),
    overview: (sheet, size, signal) =>
      use(({ withPage }) =>
        withPage(sheet, async (page) => {
          const { picture } = await drawPage(
            page,
            { ...wholeSheet(sheet, size), recordImages: true },
            platform,
            signal,
          );
          return { picture, images: imagesOf(page) };
        }),
      ),
    async isScan(sheet, signal) {
      const drawing = { sheet, size: DRY_RUN_SIZE, region: { x: 0, y: 0, w: 1, h: 1 }, dryRun: true };
      const isScan =
        scans.get(sheet) ??
        (await use(({ withPage }) => withPage(sheet, (page) => drawPage(page, drawing, platform, signal)))).isScan();
      scans.set(sheet, isScan);
      return isScan;
    },
    isClean: (sheet) => clean.has(sheet),
    trim,
    close,
  };
}
