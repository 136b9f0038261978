import type { SheetRects } from '@reader/viewer/protocol';
import { tellViewer, viewer } from '@/services/viewer/viewer';
import { observable } from '@/ui';

export type Spot = SheetRects & { page: number };

/** False while the reader is away from the page that is being spoken. */
export const isFollowing = observable(true);

let spoken: Spot | null = null;
let readerPage: number | null = null;

viewer.on('moved', ({ page, cause }) => {
  readerPage = page;
  if (spoken && cause !== 'layout') isFollowing.set(page === spoken.page);
});

/** Brings the spoken sentence into view, and keeps up with it from then on. */
export function follow(): void {
  isFollowing.set(true);
  tellViewer('spotlight', spoken && { sheet: spoken.sheet, rects: spoken.rects });
}

/** Null when nothing on a page is being spoken. */
export function showSpoken(spot: Spot | null): void {
  spoken = spot;
  if (!spot || isFollowing.get() || spot.page === readerPage) return follow();
  // Far away, the one spotlight is left to whatever the reader has gone to look at.
  if (Math.abs(spot.page - (readerPage ?? 0)) <= 1) {
    tellViewer('spotlight', { sheet: spot.sheet, rects: spot.rects, follow: false });
  }
}

export const spokenPage = (): number | undefined => spoken?.page;
