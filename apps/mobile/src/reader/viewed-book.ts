import type { Book } from '@reader/core';
import { clamp, type Place, type Sheet, type SheetSplit } from '@reader/pages';
import type { BookFile, KeptSamples, View } from '@reader/viewer/protocol';
import { AppState } from 'react-native';
import { bookCache, bookFileOf, keepBookPassword, loadSheets, saveSheets, updateBook } from '@/data';
import { gutterCache } from '@/services/pages/pagination';
import { failureCodeOf, failureText } from '@/services/viewer/failure-text';
import { tellViewer, viewer } from '@/services/viewer/viewer';
import { type Observable, observable } from '@/ui';
import * as strings from '@/ui/strings';
import type { Position } from './progress';
import { createSaver } from './saver';

const MAX_CRASHES = 2;

/** One entry, so that a book's first page need not wait for other pages to be examined. */
const cropSampleCache = bookCache<KeptSamples>('crop-samples');

const openingDeadlineMs = (bytes: number): number => Math.min(180_000, 30_000 + bytes / 1000);

export type Phase =
  | { name: 'opening' | 'reading' }
  | { name: 'password'; wrong: boolean }
  | { name: 'failed'; cause: string; hung?: boolean };

export interface Shown {
  file: BookFile;
  sheets: Sheet[];
  /** Grows as gutters are found. */
  splits: Map<number, SheetSplit>;
  /** Rises when a new viewer has shown the book after a crash. */
  showing: number;
}

export interface ViewedBook {
  phase: Observable<Phase>;
  /** Null until the book has first been shown. */
  shown: Observable<Shown | null>;
  position: Observable<Position>;
  newerPlace: Observable<Place | null>;
  setView(view: View): void;
  /** Saved with the place, for the shelf. */
  notePageName(pageName: Book['pageName']): void;
  retry(password?: string): void;
  close(): void;
}

interface Start {
  book: Book;
  place: Place;
  zoom: number;
  view: View;
  saveZoom(zoom: number): void;
}

/** Keeps one book on show in the viewer, through passwords and crashes, and saves where the reader is. */
export function viewBook({ book, place, zoom, view, saveZoom }: Start): ViewedBook {
  const phase = observable<Phase>({ name: 'opening' });
  const shown = observable<Shown | null>(null);
  const position = observable<Position>({ place, page: book.currentPage - 1, pageCount: book.pageCount });
  const saver = createSaver(book, saveZoom);
  let attempt = new AbortController();
  let crashes = 0;

  function listen(splits: Shown['splits'], signal: AbortSignal): void {
    // The viewer's first report is a jump to where it was told to open, which is a move only if that is a new place.
    let isOpening = place === book.place || shown.get() !== null;
    const stops = [
      viewer.on('moved', ({ cause, ...moved }) => {
        const hasMoved = cause === 'reader' || (cause === 'jump' && !isOpening);
        isOpening = false;
        position.set(moved);
        saver.note({ position: moved, ...(hasMoved && { hasMoved }) });
      }),
      viewer.on('zoomed', (zoomed) => {
        zoom = clamp(zoomed.zoom, 1, 8);
        saver.note({ zoom });
      }),
      viewer.on('splitFound', ({ sheet, split }) => {
        splits.set(sheet, split);
        saver.note({ splits: [[sheet, split]] });
      }),
      viewer.on('cropSamplesFound', (all) => void cropSampleCache.save(book.id, [[0, all]]).catch(console.warn)),
    ];
    signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
  }

  async function show(signal: AbortSignal, password?: string): Promise<void> {
    const before = shown.get();
    const [kept, knownSheets = null, splits, cropSamples] = await Promise.all([
      before?.file ?? bookFileOf(book),
      before?.sheets ?? loadSheets(book.id),
      before?.splits ?? gutterCache.load(book.id),
      cropSampleCache.load(book.id),
      // Once this is answered, nothing more can arrive about the last book.
      viewer.call('hide', null, signal),
    ]);
    if (signal.aborted) return;
    listen(splits, signal);
    const file = password === undefined ? kept : { ...kept, password };
    const start = position.get().place;
    const lastSheet = (knownSheets?.length ?? Infinity) - 1;
    const sentView = view;
    const { sheets } = await viewer.call(
      'show',
      {
        file,
        place: { ...start, sheet: Math.min(start.sheet, lastSheet) },
        zoom,
        view,
        text: strings.viewer.surface,
        known: { sheets: knownSheets, splits: Object.fromEntries(splits), cropSamples: cropSamples.get(0) ?? {} },
      },
      signal,
    );
    if (view !== sentView) tellViewer('setView', view);
    if (JSON.stringify(sheets) !== JSON.stringify(knownSheets)) saveSheets(book.id, sheets).catch(console.warn);
    if (password !== undefined) keepBookPassword(book.id, password).catch(console.warn);
    if (!before) {
      updateBook(book.id, ({ openCount }) => ({ openCount: openCount + 1, lastOpenedAt: new Date().toISOString() }));
    }
    shown.set({ file, sheets, splits, showing: (before?.showing ?? 0) + 1 });
    phase.set({ name: 'reading' });
  }

  function halt(next: Phase): void {
    attempt.abort();
    phase.set(next);
  }

  function open(password?: string): void {
    halt({ name: 'opening' });
    attempt = new AbortController();
    const { signal } = attempt;
    const giveUp = (): void => halt({ name: 'failed', cause: strings.reader.failed.tooSlow, hung: true });
    const deadline = setTimeout(() => signal.aborted || giveUp(), openingDeadlineMs(book.sizeBytes));
    show(signal, password)
      .catch((error: unknown) => {
        if (signal.aborted) return;
        const locked = failureCodeOf(error).startsWith('password');
        halt(
          locked ? { name: 'password', wrong: password !== undefined } : { name: 'failed', cause: failureText(error) },
        );
      })
      .finally(() => clearTimeout(deadline));
  }

  const stopWatching = viewer.on('stopped', () => {
    if (attempt.signal.aborted) return;
    // A system that reclaims a background app's viewer says nothing against the book.
    if (AppState.currentState === 'active') crashes++;
    if (crashes < MAX_CRASHES) open();
    else halt({ name: 'failed', cause: strings.viewer.failures['viewer-stopped'] });
  });

  open();

  return {
    phase,
    shown,
    position,
    newerPlace: saver.newerPlace,
    setView(next) {
      if (JSON.stringify(next) === JSON.stringify(view)) return;
      view = next;
      if (phase.get().name === 'reading') tellViewer('setView', view);
    },
    notePageName: (pageName) => saver.note({ pageName }),
    retry(password) {
      const last = phase.get();
      if (last.name === 'failed' && last.hung) viewer.discard();
      crashes = 0;
      open(password);
    },
    close() {
      stopWatching();
      attempt.abort();
      saver.finish();
      tellViewer('hide', null);
    },
  };
}
