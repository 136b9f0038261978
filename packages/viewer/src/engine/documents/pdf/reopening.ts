import type { ByteSource } from '@reader/djvu';
import {
  getDocument,
  PasswordResponses,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
  type PDFPageProxy,
  VerbosityLevel,
} from '#pdfjs';
// With this loaded, pdf.js parses on the thread that calls it, which is already a worker.
import '#pdfjs-parser';
import { ViewerFailure } from '../../../protocol/failure.ts';
import { MAX_PICTURE_PIXELS } from '../document.ts';
import { createRecent } from '../recent.ts';
import type { PdfPlatform } from './platform.ts';

/** pdf.js keeps every byte and font that it has read, so a document is retired after this much more than its opening. */
const BYTES_BEFORE_REOPENING = 12 * 2 ** 20;
const INTERPRETED_BYTES = 16 * 2 ** 20;
const OPERATOR_LIST_BYTES = 4 * 2 ** 20;
const TRAILER_BYTES = 1024;

/** A small file costs less to read at once. A large one is mostly images, which sizes and text must step over. */
const chunkBytesFor = (size: number): number => 1024 * (size <= 2 ** 19 ? 512 : size <= 2 ** 22 ? 64 : 4);

export interface LoadedPdf {
  pdf: PDFDocumentProxy;
  /** For drawing: the last few pages keep their instructions and decoded images. */
  withPage<Result>(sheet: number, work: (page: PDFPageProxy) => Promise<Result>): Promise<Result>;
  trim(): void;
}

export interface ReopeningPdf {
  /** Lets go of a page whose images are over the limit by themselves. */
  trim(): void;
  use<Result>(work: (loaded: LoadedPdf) => Promise<Result>): Promise<Result>;
  close(): void;
}

interface Running {
  ready: Promise<LoadedPdf>;
  /** The callers at work. pdf.js would wait for ever on a read that failed, so they are failed from here. */
  users: Set<(error: unknown) => void>;
  retired: boolean;
  destroy(): void;
}

function interpretedBytes(page: PDFPageProxy): number {
  let bytes = OPERATOR_LIST_BYTES;
  for (const [, image] of page.objs as Iterable<[string, { dataLen?: number } | null]>) bytes += image?.dataLen ?? 0;
  return bytes;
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
  let allowance = Infinity;
  const range = new PDFDataRangeTransport(source.size, null);
  range.requestDataRange = (begin, end) => {
    allowance -= end - begin;
    running.retired ||= allowance < 0;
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
    allowance = BYTES_BEFORE_REOPENING;
    const interpreted = createRecent<PDFPageProxy>({
      maxBytes: INTERPRETED_BYTES,
      bytesOf: interpretedBytes,
      dispose: (page) => page.cleanup(),
    });
    return {
      pdf,
      withPage: (sheet, work) => interpreted.use(sheet, () => pdf.getPage(sheet + 1), work),
      trim: interpreted.trim,
    };
  });
  ready.catch(() => (running.retired = true));
  const running: Running = { ready, users: new Set(), retired: false, destroy: () => void task.destroy() };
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
    async use(work) {
      if (current?.retired) retire(current);
      const running = (current ??= start(options));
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
        if (running !== current) retire(running);
      }
    },
    trim: () => void current?.ready.then(({ trim }) => trim()).catch(() => {}),
    close() {
      if (current) retire(current);
    },
  };
}
