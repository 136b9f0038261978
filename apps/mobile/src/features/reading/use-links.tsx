import { type ReactElement, useRef } from 'react';
import { useViewerEvent } from '@/services/viewer/use-viewer-event';
import { tellViewer } from '@/services/viewer/viewer';
import { openOutsideLink } from './links';
import { ReferenceCard } from './reference-card';

/** Shows what a tapped link leads to. Its target stays marked until the reader has left its page. */
export function useLinks(open: (panel: ReactElement) => void): void {
  const marked = useRef<{ page?: number }>(null);
  useViewerEvent('linkTapped', (link) => {
    if ('url' in link) void openOutsideLink(link.url);
    else open(<ReferenceCard target={link} onArrive={() => (marked.current = {})} />);
  });
  useViewerEvent('moved', ({ page, cause }) => {
    if (!marked.current) return;
    marked.current.page ??= page;
    if (page === marked.current.page) return;
    marked.current = null;
    // After a jump, the mark on show may already be a search hit's or a spoken sentence's.
    if (cause === 'reader') tellViewer('spotlight', null);
  });
}
