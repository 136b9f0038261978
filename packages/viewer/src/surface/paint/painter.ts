import { frameKey } from '@reader/pages';
import type { OpenBook, PaintRequest } from '../../engine/open-book.ts';
import { ViewerFailure } from '../../protocol/failure.ts';
import type { FailureCode, PageColours } from '../../protocol/index.ts';
import type { ShownPages } from '../layout/shown-pages.ts';
import type { DrawState } from '../motion/draw-state.ts';
import type { PageView } from '../page-view.ts';
import type { Stage } from '../stage.ts';
import type { Picture } from './pictures.ts';
import { isPicture, type PictureTask, type Task, taskKey } from './plan.ts';
import { type Job, Runner } from './runner.ts';
import { stripsOf } from './tiles.ts';

/** The tiles of an earlier zoom that a page may keep showing while its new ones are made. */
const SPARE_TILES = 16;

export interface PainterListener {
  /** Some work has finished, so the layout and the plan may both have changed. */
  progress(): void;
  failed(view: PageView, code: FailureCode): void;
  /** Reads a page's words and links, and puts them on it. */
  readText(view: PageView, signal: AbortSignal): Promise<void>;
}

/** Carries out a plan: starts what is missing, and lets go of what is no longer in it. */
export class Painter {
  private readonly book: OpenBook;
  private readonly stage: Stage;
  private readonly listener: PainterListener;
  private readonly runner: Runner;
  private planned: ReadonlySet<number> = new Set();
  private nextToShow: { view: PageView; picture: Picture } | null = null;

  constructor(book: OpenBook, parallelism: number, stage: Stage, listener: PainterListener) {
    this.book = book;
    this.stage = stage;
    this.listener = listener;
    this.runner = new Runner(parallelism, listener.progress);
  }

  follow(plan: readonly Task[], frames: ShownPages, colours: PageColours | null, motion: DrawState['motion']): void {
    const jobs: Job[] = [];
    const wanted = new Map(plan.map(({ page }) => [page, new Map<string, PictureTask>()]));
    const unfinished = new Set<number>();
    const busySheets = new Set<number>();
    this.planned = new Set(wanted.keys());
    // In motion, a page that has dropped out is left for a frame with less to do.
    this.stage.keepOnly(this.planned, motion === 'none' ? 0 : 1);
    this.nextToShow = null;

    for (const task of plan) {
      const view = this.stage.viewOf(task.page);
      const { sheet } = frames.pageAt(task.page);
      if (isPicture(task)) {
        const frame = frames.at(task.page);
        const key = `${taskKey(task)} ${frameKey(frame)} ${colours?.paper} ${colours?.ink} ${colours?.weight}`;
        const picture = view.pictures.get(key);
        // A page that is waited for comes all at once: nothing is moving, so no frame can be dropped.
        const isAwaited = task.kind !== 'tile' && task.need === 'now' && motion === 'none';
        wanted.get(task.page)?.set(key, task);
        if (picture?.waiting[0] && isAwaited) view.pictures.showStrips(picture, Infinity);
        if (picture && picture.waiting.length === 0) continue;
        if (task.need === 'now' || task.kind === 'whole') unfinished.add(task.page);
        if (picture) {
          if (task.need !== 'later' || motion === 'none') this.nextToShow ??= { view, picture };
        } else if (!view.failed.has(key)) {
          const request = { frame, size: task.size, tile: task.tile, colours };
          jobs.push({ key, run: (signal) => this.paint(view, key, task, request, signal) });
          busySheets.add(sheet);
        }
      } else if (task.kind === 'frame') {
        unfinished.add(task.page);
        if (frames.isSettled(task.page)) continue;
        const run: Job['run'] = async (signal) => void (await frames.settle(task.page, signal));
        // A spread's halves share a worker, where examining the second would hold up painting the first.
        jobs.push({ key: taskKey(task), run, isPostponed: busySheets.has(sheet) });
        busySheets.add(sheet);
      } else if (task.kind === 'blocks') {
        // Before its frame is settled, this would examine the page a second time.
        if (frames.blocksOf(task.page) || !frames.isSettled(task.page)) continue;
        jobs.push({ key: taskKey(task), run: (signal) => frames.findBlocks(task.page, signal) });
      } else if (!view.words) {
        jobs.push({ key: taskKey(task), run: (signal) => this.listener.readText(view, signal) });
      }
    }

    for (const [page, keys] of wanted) {
      const view = this.stage.viewOf(page);
      const isWaiting = motion === 'zooming' || unfinished.has(page);
      view.pictures.keep(keys, isWaiting && !view.leaf.hidden ? SPARE_TILES : 0);
      view.setSharp(!isWaiting && view.pictures.hasAppeared);
    }
    this.stage.uncoverIfPainted();
    this.runner.want(jobs);
  }

  get hasStripsWaiting(): boolean {
    return this.nextToShow !== null;
  }

  /** To be called once a frame. A page to let go of takes the strip's turn. True if a picture is now complete. */
  showNextStrip(): boolean {
    if (this.stage.keepOnly(this.planned)) return false;
    this.nextToShow?.view.pictures.showStrips(this.nextToShow.picture, 1);
    return this.nextToShow?.picture.waiting.length === 0;
  }

  /** Cancels all work. */
  stop(): void {
    this.runner.want([]);
    this.nextToShow = null;
  }

  private async paint(
    view: PageView,
    key: string,
    task: PictureTask,
    request: PaintRequest,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      const parts = stripsOf(task.tile);
      const bitmaps = await this.book.paint({ ...request, parts }, signal);
      if (signal.aborted) return bitmaps.forEach((bitmap) => bitmap.close());
      view.pictures.add(
        key,
        task,
        request.frame,
        bitmaps.map((bitmap, at) => ({ bitmap, rect: parts[at]! })),
      );
      if (task.kind !== 'tile') view.showFailure(null);
    } catch (error) {
      if (signal.aborted) return;
      view.failed.add(key);
      if (task.kind !== 'tile') this.listener.failed(view, error instanceof ViewerFailure ? error.code : 'internal');
    }
  }
}
