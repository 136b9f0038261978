// Runs in the browser: the engine with no surface and no app, reading the files that a test hands it.
import * as pages from '@reader/pages';
import { createEngine, createJobHandlers } from '@reader/viewer/engine/index.ts';
import type { PaintRequest } from '@reader/viewer/engine/open-book.ts';
import type { BookFile, PageColours } from '@reader/viewer/protocol';
import { keptInMemory } from './kept-text.ts';

const files = new Map<string, Blob>();
const kept = keptInMemory();
const signal = new AbortController().signal;
const reads = { bytes: 0, count: 0 };

const input = Object.assign(document.createElement('input'), { type: 'file' });
document.body.append(input);

function startEngine() {
  const engine = createEngine(async (path, offset, length) => {
    reads.count++;
    if (path !== ':pack') reads.bytes += length;
    return new Uint8Array(
      await files
        .get(path)!
        .slice(offset, offset + length)
        .arrayBuffer(),
    );
  }, kept);
  const jobs = createJobHandlers(engine, (_, event) => 'hits' in event && rig.onHits(event.hits));
  return { engine, jobs };
}

export interface PageView {
  file: BookFile;
  sheet: number;
  width: number;
  colours?: PageColours;
  side?: pages.Side;
  split?: Partial<pages.SheetSplit & pages.PageShape>;
  insets?: pages.Insets;
  tile?: pages.Rect;
}

function requestFor(sheets: readonly pages.Sheet[], view: Omit<PageView, 'file'>): PaintRequest {
  const { sheet, width, colours = null, side = 'whole', split, insets, tile } = view;
  const frame = pages.frameOf({ sheet, side }, sheets[sheet]!, split, insets);
  const height = Math.round((width * frame.size.height) / frame.size.width);
  return { frame, size: { width, height }, tile: tile ?? { x: 0, y: 0, w: width, h: height }, colours };
}

let started: ReturnType<typeof startEngine> | undefined;

const rig = {
  signal,
  reads,
  files,
  kept,
  /** As after a restart of the app: only what the host keeps is left. */
  restart: (): void => void (started = undefined),
  requestFor,
  onHits: (_hits: pages.Hit[]): void => {},
  get engine() {
    return (started ??= startEngine()).engine;
  },
  get jobs() {
    return (started ??= startEngine()).jobs;
  },
  keepChosenFile: (path: string): unknown => files.set(path, input.files![0]!),

  /** As a PNG data URL. */
  async paint(view: PageView): Promise<string> {
    const book = await rig.engine.open(view.file, null, signal);
    const request = requestFor(book.sheets, view);
    const parts = [{ ...request.tile, x: 0, y: 0 }];
    const bitmap = (await book.paint({ ...request, parts }, signal).finally(book.release))[0]!;
    const canvas = Object.assign(document.createElement('canvas'), { width: bitmap.width, height: bitmap.height });
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0);
    bitmap.close();
    return canvas.toDataURL();
  },

  async search(file: BookFile, query: pages.SearchQuery) {
    const hits: pages.Hit[] = [];
    rig.onHits = (found) => void hits.push(...found);
    return { hits, ...(await rig.jobs.search({ file, query, searchId: 0 }, signal)) };
  },
};

declare global {
  interface Window {
    rig: typeof rig;
  }
}

window.rig = rig;
