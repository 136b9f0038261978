import type { Book } from '@reader/core';
import type { ViewerLink } from '@reader/viewer/client';
import type { ToViewer, View } from '@reader/viewer/protocol';
import { AppState } from 'react-native';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { flushStore, onRecordsSaved, updateBook } from '@/data';
import { viewer, viewerLoads } from '@/services/viewer/viewer';
import { viewBook, type ViewedBook } from './viewed-book';

const appStateListeners = vi.hoisted(() => new Set<() => void>());
vi.mock('react-native', () => ({
  AppState: {
    addEventListener(_: string, listener: () => void) {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    },
  },
}));
vi.mock('@/ui', () => import('@/ui/observable'));
vi.mock('@/platform/viewer-bytes', () => ({ readForViewer: vi.fn() }));
vi.mock('@/services/viewer/kept-text', () => ({ keptText: {} }));
vi.mock('@/data', () => ({
  bookCache: () => ({ load: async () => new Map() }),
  bookFileOf: async () => ({ path: 'books/a.pdf', size: 1000, format: 'pdf' }),
  defineQuery: vi.fn(),
  loadSheets: async () => SHEETS,
  flushStore: vi.fn(async () => undefined),
  onRecordsSaved: vi.fn(() => () => {}),
  recordsAmong: (saved: { record: Book }[]) => saved.map(({ record }) => record),
  updateBook: vi.fn(),
}));

const START = { sheet: 0, x: 0, y: 0 };
const book = {
  id: 'a',
  place: START,
  sizeBytes: 1000,
  currentPage: 1,
  pageCount: 9,
  openCount: 0,
  status: 'new',
} as Book;
const SHEETS = Array(9).fill({ width: 1, height: 1 });
const FURTHER_ON = { sheet: 4, x: 0.5, y: 0.3 };

let link: ViewerLink;
let shownAt: unknown[];
let hangs: boolean;
let viewed: ViewedBook;

const post = (message: object): void => link.receive(JSON.stringify(message));
const pass = (milliseconds = 0) => vi.advanceTimersByTimeAsync(milliseconds);
const readOn = (): void =>
  post({ kind: 'event', name: 'moved', payload: { place: FURTHER_ON, page: 4, pageCount: 9, cause: 'reader' } });

function answer(message: ToViewer): void {
  if (message.kind === 'ping') post({ kind: 'pong' });
  if (message.kind !== 'call') return;
  if (message.name !== 'show') return post({ kind: 'result', id: message.id, result: null });
  shownAt.push((message.params as { place: unknown }).place);
  if (!hangs) post({ kind: 'result', id: message.id, result: { sheets: SHEETS } });
}

function loadPage(): void {
  link = viewer.attach((message) => queueMicrotask(() => answer(JSON.parse(message as string) as ToViewer)));
  post({ kind: 'ready', encoding: 'binary' });
}
viewerLoads.subscribe(loadPage);

async function open(): Promise<void> {
  viewed = viewBook({ book, place: START, zoom: 1, view: {} as View, saveZoom: vi.fn() });
  await pass();
}

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  vi.clearAllMocks();
  [shownAt, hangs, AppState.currentState] = [[], false, 'active'];
  loadPage();
});

afterEach(() => {
  viewed.close();
  viewer.discard();
  vi.useRealTimers();
});

test('a viewer reclaimed in the background comes back at the same place, however often', async () => {
  await open();
  readOn();
  AppState.currentState = 'background';
  for (let time = 0; time < 3; time++) {
    link.lost();
    await pass();
  }
  expect(viewed.phase.get().name).toBe('reading');
  expect(shownAt.slice(1)).toEqual(Array(3).fill(FURTHER_ON));
  const changes = vi.mocked(updateBook).mock.calls.map(([, change]) => (change as (book: Book) => object)(book));
  expect(changes.filter((change) => 'openCount' in change)).toHaveLength(1);
});

test('leaving the app saves the place at once', async () => {
  await open();
  readOn();
  appStateListeners.forEach((listener) => listener());
  const change = vi.mocked(updateBook).mock.lastCall![1] as (book: Book) => Partial<Book>;
  expect(change(book)).toMatchObject({ place: FURTHER_ON, currentPage: 5, status: 'reading' });
  expect(flushStore).toHaveBeenCalledOnce();
});

test('opening a book and laying it out anew leave its place alone, and a newer one is offered', async () => {
  const report = (cause: string, y: number): void =>
    post({ kind: 'event', name: 'moved', payload: { place: { sheet: 0, x: 0.5, y }, page: 0, pageCount: 18, cause } });
  async function changesTo(record: Book): Promise<Partial<Book>> {
    await pass(1000);
    return (vi.mocked(updateBook).mock.lastCall![1] as (book: Book) => Partial<Book>)(record);
  }
  await open();
  report('jump', 0.1);
  report('layout', 0.2);
  expect(await changesTo(book)).toMatchObject({ place: START, pageCount: 18 });

  const synced = { ...book, place: FURTHER_ON };
  vi.mocked(onRecordsSaved).mock.lastCall![0]([{ type: 'book', record: synced }]);
  report('layout', 0.3);
  expect([await changesTo(synced), viewed.newerPlace.get()]).toEqual([{}, FURTHER_ON]);
  report('jump', 0.4);
  expect(await changesTo(synced)).toMatchObject({ place: { y: 0.4 } });
});

test('a book that never opens fails at the deadline, and Retry takes a new viewer', async () => {
  hangs = true;
  await open();
  await pass(29_000);
  expect(viewed.phase.get().name).toBe('opening');
  await pass(2000);
  expect(viewed.phase.get()).toMatchObject({ name: 'failed', cause: 'It took too long to open.' });

  const loads = viewerLoads.get();
  hangs = false;
  viewed.retry();
  await pass();
  expect([viewed.phase.get().name, viewerLoads.get()]).toEqual(['reading', loads + 1]);
});
