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
import { createRecent } from '../recent.ts';
import type { PdfPlatform } from './platform.ts';

/** pdf.js keeps every byte and font that it has read, so a session is retired after this much more than its opening. */
const SESSION_BYTES = 12 * 2 ** 20;
const INTERPRETED_BYTES = 16 * 2 ** 20;
const OPERATOR_LIST_BYTES = 4 * 2 ** 20;
const TRAILER_BYTES = 1024;

export interface Session {
  pdf: PDFDocumentProxy;
  /** For drawing: the last few pages keep their instructions and decoded images. */
  withPage<Result>(sheet: number, work: (page: PDFPageProxy) => Promise<Result>): Promise<Result>;
  trim(): void;
}

export interface Sessions {
  /** Lets go of a page whose images are over the limit by themselves. */
  trim(): void;
  use<Result>(work: (session: Session) => Promise<Result>): Promise<Result>;
  close(): void;
}

interface Running {
  ready: Promise<Session>;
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

export interface SessionOptions {
  source: ByteSource;
  password: string | undefined;
  platform: PdfPlatform;
  /** From `factoriesFor`. */
  factories: object;
  chunkBytes: number;
}

function start({ source, password, platform, factories, chunkBytes }: SessionOptions): Running {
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
    range,
    password,
    rangeChunkSize: chunkBytes,
    disableAutoFetch: true,
    disableStream: true,
    useWorkerFetch: false,
    useSystemFonts: false,
    disableFontFace: !platform.fonts,
    ownerDocument: { fonts: platform.fonts } as Document,
    verbosity: VerbosityLevel.ERRORS,
  });
  const ready = task.promise.then((pdf): Session => {
    allowance = SESSION_BYTES;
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
export function createSessions(options: SessionOptions): Sessions {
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
