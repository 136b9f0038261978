import type { Place } from '@reader/pages';
import { useCallback, useState } from 'react';
import type { BookPages } from '@/services/pages/book-pages';
import { tellViewer } from '@/services/viewer/viewer';
import type { Observable } from '@/ui';
import { afterGoing, afterJump, type JumpHistory, type Way } from './jump-history';
import type { Position } from './progress';

/** A shorter jump within a page, in sheet heights, leaves its start in view. */
const LEAST_JUMP = 0.25;

export type Target = { place: Place } | { page: number };

export interface Jumps {
  jump(target: Target): void;
  /** Offers the way back to here, before going to another page by some other means. */
  leaveFor(page: number): void;
  /** It lasts until the book is closed. */
  history: JumpHistory;
  retrace(way: Way): void;
}

export function useJumps(pages: BookPages, position: Observable<Position>, cameFrom: Place | null): Jumps {
  const [history, setHistory] = useState<JumpHistory>({ back: cameFrom ? [cameFrom] : [], forward: [] });

  const leave = useCallback(
    (page: number, y?: number) => {
      const here = position.get();
      const isFar = page !== here.page || (y !== undefined && Math.abs(y - here.place.y) > LEAST_JUMP);
      if (isFar) setHistory((earlier) => afterJump(earlier, here.place));
    },
    [position],
  );

  const jump = useCallback(
    (target: Target) => {
      if ('page' in target) leave(target.page);
      else leave(pages.pageOf(target.place), target.place.y);
      tellViewer('goTo', target);
    },
    [leave, pages],
  );

  function retrace(way: Way): void {
    const place = history[way].at(-1);
    if (!place) return;
    const here = position.get();
    setHistory(afterGoing(history, way, here.place));
    // A second tap may come before the viewer has said where it is.
    position.set({ ...here, place, page: pages.pageOf(place) });
    tellViewer('goTo', { place });
  }

  return { jump, leaveFor: leave, history, retrace };
}
