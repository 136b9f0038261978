import { BackendFailure, type Language, recognitionApi, recognitionLimits } from '@reader/core';
import { type Cut, type Page, rectOnSheet, type Sheet, type Word } from '@reader/pages';
import { ViewerFailure } from '@reader/viewer/protocol';
import { bookCache } from '@/data';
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
/** So many illegible pages, before any has read well, show that the language is wrong. */
const MOST_ILLEGIBLE = 3;
const WORDS_OF_PROSE = 50;

/** One entry for the whole book. */
const bookLanguage = bookCache<string>('recognition-language');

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
  /** The code of the language last chosen for this book. */
  language: Observable<string | null>;
  chooseLanguage(code: string): void;
  /** One page at a time. It shows its own failures. */
  start(pages: PageToRead[], language: Language): Promise<void>;
}

function imageWidth({ side, sheetSize }: PageToRead): number {
  const aspect = sheetSize.width / sheetSize.height / (side === 'whole' ? 1 : 2);
  return aspect > 1 ? LONG_SIDE.wide : Math.ceil(LONG_SIDE.tall * aspect);
}

/** The words are null where the page was read with little confidence. */
async function readPage(
  page: PageToRead,
  language: string,
  signal: AbortSignal,
): Promise<{ words: Word[] | null; cut: Cut }> {
  const request = { page: page.page, width: imageWidth(page), style: 'plain' } as const;
  const { base64, frame } = await viewer.call('pageImage', request, signal);
  const call = callBackend({ signal, timeoutMs: recognitionLimits.timeoutMs });
  const { words, isLegible } = await call(recognitionApi.recognise, { base64, language });
  const [topLeft = 0, topRight = 1, bottomRight = 1, bottomLeft = 0] = frame.outline.map(({ x }) => x);
  return {
    words: isLegible ? words.map((word) => ({ ...word, rect: rectOnSheet(frame, word.rect) })) : null,
    cut: page.side === 'left' ? { top: topRight, bottom: bottomRight } : { top: topLeft, bottom: bottomLeft },
  };
}

const causeOf = (error: unknown): string =>
  error instanceof ViewerFailure ? failureText(error) : backendFailureText(error);

export function createRecognition(bookId: string): Recognition {
  const results = observable<ReadonlyMap<number, RecognisedSheet>>(new Map());
  const run = observable<Run | null>(null);
  const language = observable<string | null>(null);
  const loaded = Promise.all([
    recognisedSheets.load(bookId).then(results.set),
    bookLanguage.load(bookId).then((saved) => language.set(language.get() ?? saved.get(0) ?? null)),
  ]);

  async function keep({ sheet, side }: Page, result: PageResult, cut?: Cut): Promise<void> {
    await loaded;
    const next = withResult(results.get().get(sheet), side, result, cut);
    await recognisedSheets.save(bookId, [[sheet, next]]);
    results.set(new Map(results.get()).set(sheet, next));
    if (result.status === 'done') tellViewer('rereadText', null);
  }

  async function chooseLanguage(code: string): Promise<void> {
    language.set(code);
    await bookLanguage.save(bookId, [[0, code]]);
  }

  async function readAll(pages: PageToRead[], { code, name }: Language, controller: AbortController): Promise<void> {
    const { signal } = controller;
    let [failed, illegible, readsWell] = [0, 0, false];
    for (const [finished, page] of pages.entries()) {
      if (signal.aborted) return;
      run.set({ pages, finished, cancel: () => controller.abort() });
      let [cause, endsRun]: [string, boolean] = ['', false];
      try {
        const { words, cut } = await readPage(page, code, signal);
        if (words) {
          readsWell ||= words.length >= WORDS_OF_PROSE;
          await keep(page, doneResult(code, words), cut);
          continue;
        }
        cause = readsWell ? strings.recognition.poorPrint : strings.recognition.otherLanguage(name);
        endsRun = !readsWell && ++illegible >= MOST_ILLEGIBLE;
      } catch (error) {
        if (signal.aborted) return;
        cause = causeOf(error);
        endsRun = error instanceof BackendFailure && !PAGE_FAULTS.includes(error.code);
      }
      await keep(page, { status: 'failed', cause });
      if (endsRun || pages.length === 1) return toast(cause, { tone: 'error' });
      failed++;
    }
    toast(strings.recognition.finished(pages.length - failed, failed), { tone: failed > 0 ? 'error' : 'success' });
  }

  const showFailure = (error: unknown): void => toast(causeOf(error), { tone: 'error' });

  return {
    results,
    run,
    language,
    chooseLanguage: (code) => void chooseLanguage(code).catch(showFailure),
    async start(pages, chosen) {
      if (run.get()) return;
      await Promise.all([
        readAll(pages, chosen, new AbortController()).catch(showFailure),
        chooseLanguage(chosen.code).catch(showFailure),
      ]);
      run.set(null);
    },
  };
}
