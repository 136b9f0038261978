import type { Place } from '@reader/pages';
import { useCallback, useRef, useState } from 'react';
import type { BookPages } from '@/services/pages/book-pages';
import { useViewerEvent } from '@/services/viewer/use-viewer-event';
import { tellViewer } from '@/services/viewer/viewer';
import type { Observable } from '@/ui';
import type { Position } from './progress';

const MAX_RETURNS = 20;
/** A reader who has gone on this far has settled, and no longer wants the way back. */
const PAGES_UNTIL_SETTLED = 2;

export type Target = { place: Place } | { page: number };

export interface Jumps {
  jump(target: Target): void;
  /** Offers the way back to here, before going to another page by some other means. */
  leaveFor(page: number): void;
  /** Where the last jump started. */
  returnTo: Place | undefined;
  jumpBack(): void;
  forgetReturns(): void;
}

export function useJumps(pages: BookPages, position: Observable<Position>, cameFrom: Place | null): Jumps {
  const [returns, setReturns] = useState(cameFrom ? [cameFrom] : []);
  const landedOn = useRef(position.get().page);
  const returnTo = returns.at(-1);

  useViewerEvent('moved', ({ page, cause }) => {
    if (cause !== 'reader') landedOn.current = page;
    else if (returnTo && Math.abs(page - landedOn.current) >= PAGES_UNTIL_SETTLED) setReturns([]);
  });

  const leaveFor = useCallback(
    (page: number) => {
      const here = position.get();
      if (page !== here.page) setReturns((earlier) => [...earlier, here.place].slice(-MAX_RETURNS));
    },
    [position],
  );

  const jump = useCallback(
    (target: Target) => {
      leaveFor('page' in target ? target.page : pages.pageOf(target.place));
      tellViewer('goTo', target);
    },
    [leaveFor, pages],
  );

  function jumpBack(): void {
    if (returnTo) tellViewer('goTo', { place: returnTo });
    setReturns(returns.slice(0, -1));
  }

  return { jump, leaveFor, returnTo, jumpBack, forgetReturns: () => setReturns([]) };
}
