import { BackendFailure, recognitionApi, recognitionLimits } from '@reader/core';
import { type Page, rectOnSheet, type Sheet } from '@reader/pages';
import { ViewerFailure } from '@reader/viewer/protocol';
import { backendFailureText, callBackend } from '@/services/backend/calls';
import { failureText } from '@/services/viewer/failure-text';
import { tellViewer, viewer } from '@/services/viewer/viewer';
import { observable, type Observable, toast } from '@/ui';
import * as strings from '@/ui/strings';
import { doneResult, type PageResult, type RecognisedSheet, withResult } from './recognised-sheet';
import { recognisedSheets } from './recognised-sheets';

/** About 300 dpi for a book. Pixels are counted, since scans often misstate their size. */
const LONG_SIDE = { tall: 3000, wide: 4000 };
/** After any other refusal, the next page would fail too. */
const PAGE_FAULTS = ['invalid', 'too-large'];

export interface PageToRead extends Page {
  /** Its place among the pages as they are shown. */
  page: number;
  sheetSize: Sheet;
}

export interface Run {
  pages: PageToRead[];
  finished: number;
  cancel(): void;
}

/** The recognition of one open book. */
export interface Recognition {
  results: Observable<ReadonlyMap<number, RecognisedSheet>>;
  run: Observable<Run | null>;
  /** One page at a time. It shows its own failures. */
  start(pages: PageToRead[], language: string): Promise<void>;
}

function imageWidth({ side, sheetSize }: PageToRead): number {
  const aspect = sheetSize.width / sheetSize.height / (side === 'whole' ? 1 : 2);
  return aspect > 1 ? LONG_SIDE.wide : Math.ceil(LONG_SIDE.tall * aspect);
}

async function readPage(page: PageToRead, language: string, signal: AbortSignal): Promise<PageResult> {
  const request = { page: page.page, width: imageWidth(page), style: 'plain' } as const;
  const { base64, frame } = await viewer.call('pageImage', request, signal);
  const call = callBackend({ signal, timeoutMs: recognitionLimits.timeoutMs });
  const { words } = await call(recognitionApi.recognise, { base64, language });
  return doneResult(
    language,
    words.map((word) => ({ ...word, rect: rectOnSheet(frame, word.rect) })),
  );
}

const causeOf = (error: unknown): string =>
  error instanceof ViewerFailure ? failureText(error) : backendFailureText(error);

export function createRecognition(bookId: string): Recognition {
  const results = observable<ReadonlyMap<number, RecognisedSheet>>(new Map());
  const run = observable<Run | null>(null);
  const loaded = recognisedSheets.load(bookId).then(results.set);

  async function keep({ sheet, side }: Page, result: PageResult): Promise<void> {
    await loaded;
    const next = withResult(results.get().get(sheet), side, result);
    await recognisedSheets.save(bookId, [[sheet, next]]);
    results.set(new Map(results.get()).set(sheet, next));
    if (result.status === 'done') tellViewer('rereadText', null);
  }

  async function readAll(pages: PageToRead[], language: string, controller: AbortController): Promise<void> {
    const { signal } = controller;
    let failed = 0;
    for (const [finished, page] of pages.entries()) {
      if (signal.aborted) return;
      run.set({ pages, finished, cancel: () => controller.abort() });
      try {
        await keep(page, await readPage(page, language, signal));
      } catch (error) {
        if (signal.aborted) return;
        await keep(page, { status: 'failed', cause: causeOf(error) });
        if (pages.length === 1 || (error instanceof BackendFailure && !PAGE_FAULTS.includes(error.code))) throw error;
        failed++;
      }
    }
    toast(strings.recognition.finished(pages.length - failed, failed), { tone: failed > 0 ? 'error' : 'success' });
  }

  return {
    results,
    run,
    async start(pages, language) {
      if (run.get()) return;
      await readAll(pages, language, new AbortController()).catch((error: unknown) =>
        toast(causeOf(error), { tone: 'error' }),
      );
      run.set(null);
    },
  };
}
