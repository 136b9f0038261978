import type { ByteSource } from '@reader/djvu';
import { getDocument, PasswordResponses, PDFDataRangeTransport, type PDFDocumentProxy, VerbosityLevel } from '#pdfjs';
// With this loaded, pdf.js parses on the thread that calls it, which is already a worker.
import '#pdfjs-parser';
import { ViewerFailure } from '../../../protocol/failure.ts';
import { MAX_PICTURE_PIXELS } from '../document.ts';
import { createRecent } from '../recent.ts';
import { interpret, interpretedBytes, type InterpretedPage } from './interpret.ts';
import type { PdfPlatform } from './platform.ts';

/** pdf.js keeps every byte and font that it has read, so a document is retired after this much more than its opening. */
const BYTES_BEFORE_REOPENING = 12 * 2 ** 20;
const INTERPRETED_BYTES = 16 * 2 ** 20;
/** What a page takes besides its instructions and small images. */
const PAGE_BYTES = 2 ** 19;
const TRAILER_BYTES = 1024;

/** A small file costs less to read at once. A large one is mostly images, which sizes and text must step over. */
const chunkBytesFor = (size: number): number => 1024 * (size <= 2 ** 19 ? 512 : size <= 2 ** 22 ? 64 : 4);

export interface LoadedPdf {
  pdf: PDFDocumentProxy;
  /** For drawing: the last few pages keep their instructions. */
  withPage<Result>(
    sheet: number,
    signal: AbortSignal,
    work: (page: InterpretedPage) => Promise<Result>,
  ): Promise<Result>;
}

export interface ReopeningPdf {
  /** `sheet` names the one that is to be drawn. */
  use<Result>(work: (loaded: LoadedPdf) => Promise<Result>, sheet?: number): Promise<Result>;
  close(): void;
}

interface Running {
  ready: Promise<LoadedPdf>;
  /** The callers at work. pdf.js would wait for ever on a read that failed, so they are failed from here. */
  users: Set<(error: unknown) => void>;
  retired: boolean;
  /** Below 0 once it has read too much. */
  allowance: number;
  drawnSheet?: number;
  destroy(): void;
}

export interface LoadOptions {
  source: ByteSource;
  password: string | undefined;
  platform: PdfPlatform;
  /** From `factoriesFor`. */
  factories: object;
  /** Each sheet's object number, where an earlier opening found them. */
  pageObjects: readonly number[] | undefined;
}

function start({ source, password, platform, factories, pageObjects }: LoadOptions): Running {
  const range = new PDFDataRangeTransport(source.size, null);
  range.requestDataRange = (begin, end) => {
    running.allowance -= end - begin;
    source
      .read(begin, end - begin)
      .then((bytes) => {
        if (bytes.length < end - begin) throw new ViewerFailure('unreadable', 'The file is shorter than it was');
        range.onDataRange(begin, bytes);
      })
      .catch((error: unknown) => {
        running.retired = true;
        for (const fail of running.users) fail(error);
      });
  };
  const task = getDocument({
    ...factories,
    ...{ pageObjects },
    range,
    password,
    rangeChunkSize: chunkBytesFor(source.size),
    // Left to find this out, pdf.js makes canvases of up to a gigabyte.
    canvasMaxAreaInBytes: 4 * MAX_PICTURE_PIXELS,
    disableAutoFetch: true,
    disableStream: true,
    useWorkerFetch: false,
    useSystemFonts: false,
    disableFontFace: !platform.fonts,
    ownerDocument: { fonts: platform.fonts } as Document,
    verbosity: VerbosityLevel.ERRORS,
  });
  const ready = task.promise.then((pdf): LoadedPdf => {
    running.allowance = BYTES_BEFORE_REOPENING;
    const interpreted = createRecent<InterpretedPage>({
      maxBytes: INTERPRETED_BYTES,
      bytesOf: (page) => PAGE_BYTES + interpretedBytes(page),
      dispose: ({ page }) => page.cleanup(),
    });
    return {
      pdf,
      withPage: (sheet, signal, work) =>
        interpreted.use(sheet, async () => interpret(await pdf.getPage(sheet + 1), platform, signal), work),
    };
  });
  ready.catch(() => (running.retired = true));
  const running: Running = {
    ready,
    users: new Set(),
    retired: false,
    allowance: Infinity,
    destroy: () => void task.destroy(),
  };
  return running;
}

async function failureOf(error: unknown, source: ByteSource): Promise<unknown> {
  if (error instanceof ViewerFailure || !(error instanceof Error)) return error;
  if (error.name === 'PasswordException' && 'code' in error) {
    return new ViewerFailure(
      error.code === PasswordResponses.NEED_PASSWORD ? 'password-needed' : 'password-wrong',
      error.message,
    );
  }
  if (error.name === 'RenderingCancelledException') return new ViewerFailure('cancelled');
  const length = Math.min(TRAILER_BYTES, source.size);
  const trailer = new TextDecoder().decode(await source.read(source.size - length, length));
  return trailer.includes('%%EOF')
    ? new ViewerFailure('damaged', error.message)
    : new ViewerFailure('incomplete', `The PDF is cut short: ${error.message}`);
}

/** One open PDF, which is opened afresh whenever it has grown too large or a read has failed. */
export function createReopeningPdf(options: LoadOptions): ReopeningPdf {
  let current: Running | null = null;

  function retire(running: Running): void {
    running.retired = true;
    if (current === running) current = null;
    if (running.users.size === 0) running.destroy();
  }

  return {
    async use(work, sheet) {
      // A page that uses up the allowance by itself stays for its tiles and its words.
      const leeway = sheet === undefined ? BYTES_BEFORE_REOPENING : sheet === current?.drawnSheet ? Infinity : 0;
      if (current && (current.retired || current.allowance < -leeway)) retire(current);
      const running = (current ??= start(options));
      running.drawnSheet = sheet ?? running.drawnSheet;
      let user!: (error: unknown) => void;
      try {
        return await new Promise((resolve, reject) => {
          running.users.add((user = reject));
          running.ready.then(work).then(resolve, reject);
        });
      } catch (error) {
        throw await failureOf(error, options.source);
      } finally {
        running.users.delete(user);
        if (sheet !== undefined) running.allowance = Math.max(running.allowance, -1);
        if (running !== current) retire(running);
      }
    },
    close() {
      if (current) retire(current);
    },
  };
}
