import { type CDPSession, expect, type FrameLocator, type Locator, type Page } from '@playwright/test';
import type { Picture, Point, Rect } from '@reader/pages';

const FRAME_MS = 16;

export const viewerFrame = (page: Page): FrameLocator => page.frameLocator('iframe[title="Book pages"]');

/** Has data-current-page (from 1), data-zoom (two decimals), data-mode and data-motion. */
export const stage = (page: Page): Locator => viewerFrame(page).locator('.stage');

/** Counted from 1. Has data-sheet, data-side, data-sharp, data-failed and, once its text is read, data-words. */
export const bookPage = (page: Page, number: number): Locator =>
  viewerFrame(page).locator(`.page[data-page="${number}"]`);

/** Waits until the surface is at rest, on this page if one is named, and all that it shows is sharp. */
export async function expectSharp(page: Page, number?: number): Promise<void> {
  const current = number === undefined ? '' : `[data-current-page="${number}"]`;
  const shown = '.leaf:not([hidden]) > .page';
  const state = `[data-motion="none"]:has(${shown}):not(:has(${shown}[data-sharp="false"]:not([data-failed="true"])))`;
  await expect(viewerFrame(page).locator(`.stage${current}${state}`)).toBeVisible({ timeout: 30_000 });
}

/** Marks are drawn anew when their page's shape is found, so the element may be replaced while it is measured. */
export async function boxOf(locator: Locator): Promise<Rect> {
  let box: Awaited<ReturnType<Locator['boundingBox']>> = null;
  const measure = async (): Promise<unknown> => (box = await locator.boundingBox());
  await expect.poll(measure, { message: `${locator} is on the screen`, intervals: [20] }).not.toBeNull();
  const { x, y, width, height } = box!;
  return { x, y, w: width, h: height };
}

/** What is on the screen, in device pixels. */
export async function screenPixels(page: Page, area?: Rect): Promise<Picture> {
  const { createCanvas, loadImage } = await import('@napi-rs/canvas');
  const image = await loadImage(await page.screenshot({ clip: area && { ...area, width: area.w, height: area.h } }));
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data, width, height } = context.getImageData(0, 0, image.width, image.height);
  return { data, width, height };
}

const sessions = new WeakMap<Page, Promise<CDPSession>>();

/**
 * Real touches, through the browser's input pipeline. Each carries its own time, and a gesture's events are sent
 * without waiting in between, so a busy machine changes neither its speed nor its meaning.
 */
export class Fingers {
  private readonly page: Page;
  private points: Point[] = [];
  private time = 0;

  constructor(page: Page) {
    this.page = page;
  }

  async down(...points: Point[]): Promise<void> {
    this.time = Date.now();
    await this.send('touchStart', points);
  }

  /** In a straight line, over so many milliseconds. `paced` sends each step at its time, for measuring frames. */
  async moveTo(targets: Point[], duration = 200, paced = false): Promise<void> {
    const [starts, steps] = [this.points, Math.ceil(duration / FRAME_MS)];
    const sent: Promise<void>[] = [];
    for (let step = 1; step <= steps; step++) {
      const share = step / steps;
      const points = starts.map(({ x, y }, at) => ({
        x: x + (targets[at]!.x - x) * share,
        y: y + (targets[at]!.y - y) * share,
      }));
      this.time += FRAME_MS;
      if (paced) await new Promise((resume) => setTimeout(resume, Math.max(0, this.time - Date.now())));
      sent.push(this.send('touchMove', points));
      // The browser merges moves that arrive within a frame, and a flick needs more than one.
      if (!paced && step > 1 && step < steps) await sent.at(-1);
    }
    await Promise.all(sent);
  }

  /** A finger that pauses before it lifts flings nothing. */
  async up(pause = 0): Promise<void> {
    this.time += pause;
    await this.send('touchEnd', []);
  }

  private async send(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]): Promise<void> {
    const timestamp = this.time / 1000;
    this.points = points;
    if (!sessions.has(this.page)) sessions.set(this.page, this.page.context().newCDPSession(this.page));
    const session = await sessions.get(this.page)!;
    await session.send('Input.dispatchTouchEvent', {
      type,
      timestamp,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  }
}

export async function tap(page: Page, at: Point, times = 1): Promise<void> {
  const fingers = new Fingers(page);
  await Promise.all(Array.from({ length: times }, () => [fingers.down(at), fingers.up()]).flat());
}

export const doubleTap = (page: Page, at: Point): Promise<void> => tap(page, at, 2);

async function stroke(page: Page, from: Point[], to: Point[], duration: number, pause: number): Promise<void> {
  const fingers = new Fingers(page);
  await Promise.all([fingers.down(...from), fingers.moveTo(to, duration)]);
  await fingers.up(pause);
}

/** Ends at a standstill. */
export const drag = (page: Page, from: Point, to: Point): Promise<void> => stroke(page, [from], [to], 96, 300);

/** Lets go at speed. */
export const flick = (page: Page, from: Point, to: Point): Promise<void> => stroke(page, [from], [to], 96, 0);

export function pinch(page: Page, { x, y }: Point, factor: number): Promise<void> {
  const pair = (reach: number): Point[] => [-reach, reach].map((offset) => ({ x: x + offset, y }));
  const start = factor > 1 ? 120 / factor : 120;
  return stroke(page, pair(start), pair(start * factor), 96, 300);
}

/** Holds until the surface has taken a word, or a bare spot. */
export async function longPress(page: Page, at: Point): Promise<void> {
  const fingers = new Fingers(page);
  await fingers.down(at);
  await expect(stage(page)).toHaveAttribute('data-selecting', 'true');
  await fingers.up();
}

/** Differs for any two views. */
export const viewOf = (page: Page): Promise<string> =>
  viewerFrame(page)
    .locator('.leaf:not([hidden]) > .page')
    .evaluateAll((faces: HTMLElement[]) => faces.map((face) => face.dataset['page'] + face.style.transform).join());

/** Acts, and waits for the view that follows. */
export async function step(page: Page, act: () => Promise<unknown>): Promise<string> {
  const before = await viewOf(page);
  await act();
  await expect.poll(() => viewOf(page), { intervals: [20] }).not.toBe(before);
  await expectSharp(page);
  return viewOf(page);
}

export const tapEdge = (page: Page, side: 'left' | 'right'): Promise<string> =>
  step(page, () => tap(page, { x: side === 'left' ? 4 : page.viewportSize()!.width - 4, y: 200 }));

/** Waits for sharp pages, reflowed at this size or as printed. */
export async function expectTextSize(page: Page, size: number | 'printed'): Promise<void> {
  await expect(stage(page)).toHaveAttribute('data-text-size', String(size));
  await expectSharp(page);
}
