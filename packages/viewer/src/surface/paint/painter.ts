import type { PageFrame } from '@reader/pages';
import type { OpenBook } from '../../engine/open-book.ts';
import { ViewerFailure } from '../../protocol/failure.ts';
import type { FailureCode, PageColours } from '../../protocol/index.ts';
import { frameKey, type Frames } from '../layout/frames.ts';
import type { PageView } from '../page-view.ts';
import type { Stage } from '../stage.ts';
import { setData } from '../dom.ts';
import { isPicture, type PictureTask, type Task, taskKey } from './plan.ts';
import { type Job, Runner } from './runner.ts';

/** The tiles of an earlier zoom that a page may keep showing while its new ones are made. */
const SPARE_TILES = 16;

export interface PainterListener {
  /** Some work has finished, so the layout and the plan may both have changed. */
  progress(): void;
  failed(view: PageView, code: FailureCode): void;
  /** Reads a page's words and links, and puts them on it. */
  readText(view: PageView, signal: AbortSignal): Promise<unknown>;
}

/** Carries out a plan: starts what is missing, and lets go of what is no longer in it. */
export class Painter {
  private readonly book: OpenBook;
  private readonly stage: Stage;
  private readonly listener: PainterListener;
  private readonly runner: Runner;

  constructor(book: OpenBook, parallelism: number, stage: Stage, listener: PainterListener) {
    this.book = book;
    this.stage = stage;
    this.listener = listener;
    this.runner = new Runner(parallelism, listener.progress);
  }

  follow(plan: readonly Task[], frames: Frames, colours: PageColours | null, isZooming: boolean): void {
    const jobs: Job[] = [];
    const wanted = new Map(plan.map(({ page }) => [page, new Set<string>()]));
    const unfinished = new Set<number>();
    this.stage.keepOnly(new Set(wanted.keys()));

    for (const task of plan) {
      const view = this.stage.viewOf(task.page);
      if (isPicture(task)) {
        const frame = frames.at(task.page);
        const key = `${taskKey(task)} ${frameKey(frame)} ${colours?.paper} ${colours?.ink}`;
        wanted.get(task.page)?.add(key);
        if (view.pictures.has(key)) continue;
        if (task.inView) unfinished.add(task.page);
        if (!view.failed.has(key))
          jobs.push({ key, run: (signal) => this.paint(view, key, task, frame, colours, signal) });
      } else if (task.kind === 'frame') {
        unfinished.add(task.page);
        if (frames.isSettled(task.page)) continue;
        jobs.push({ key: taskKey(task), run: async (signal) => void (await frames.settle(task.page, signal)) });
      } else if (!view.words) {
        jobs.push({ key: taskKey(task), run: async (signal) => void (await this.listener.readText(view, signal)) });
      }
    }

    for (const [page, keys] of wanted) {
      const view = this.stage.viewOf(page);
      const isWaiting = isZooming || unfinished.has(page);
      view.pictures.keep(keys, isWaiting && !view.leaf.hidden ? SPARE_TILES : 0);
      setData(view.face, 'sharp', !isWaiting && view.pictures.whole !== undefined);
    }
    this.runner.want(jobs);
  }

  /** Cancels all work. */
  stop(): void {
    this.runner.want([]);
  }

  private async paint(
    view: PageView,
    key: string,
    task: PictureTask,
    frame: PageFrame,
    colours: PageColours | null,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      const bitmap = await this.book.paint({ frame, size: task.size, tile: task.tile, colours }, signal);
      if (signal.aborted) return bitmap.close();
      view.pictures.add(key, task, frame, bitmap);
      if (task.kind === 'whole') view.showFailure(null);
    } catch (error) {
      if (signal.aborted) return;
      view.failed.add(key);
      if (task.kind === 'whole') this.listener.failed(view, error instanceof ViewerFailure ? error.code : 'internal');
    }
  }
}
