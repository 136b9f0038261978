import { median } from '@reader/pages';
import { fittedSize } from '../layout/camera.ts';
import { arrangementFor, sceneOf } from '../layout/scene.ts';
import { ShownPages } from '../layout/shown-pages.ts';
import type { ShownBook } from '../shown-book.ts';

/** Where pages are sampled, as shares of the book. The first pages are seldom typical. */
const SAMPLES = [0.4, 0.6, 0.2, 0.8, 0];
const ENOUGH_SAMPLES = 2;

/** How large the book's body type is on this screen as printed, unzoomed, in CSS pixels. Null if no prose is found. */
export async function printedTypeSize(
  { sources, view, scene }: ShownBook,
  signal: AbortSignal,
): Promise<number | null> {
  const pages = new ShownPages(sources, arrangementFor(view, scene.viewport, null));
  const printedScene = sceneOf(pages, view, scene.viewport, scene);
  const sizes: number[] = [];
  for (const page of new Set(SAMPLES.map((share) => Math.floor(share * pages.count)))) {
    const { layout } = await sources.printed.analyse(page, signal);
    if (!layout?.hasProse) continue;
    const { size } = await pages.settle(page, signal);
    if (sizes.push((layout.typeSize * fittedSize(printedScene, page).width) / size.width) === ENOUGH_SAMPLES) break;
  }
  return sizes.length > 0 ? median(sizes) : null;
}
