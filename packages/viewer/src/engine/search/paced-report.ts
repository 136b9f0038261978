import type { Hit } from '@reader/pages';

export type Report = (hits: Hit[], sheetsSearched: number) => void;

const INTERVAL_MS = 100;

/** The app redraws at each report, which takes longer than searching a block. Only the first hits never wait. */
export function pacedReport(report: Report): { add: Report; flush(): void } {
  let waiting: { hits: Hit[]; sheetsSearched: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasHits = false;

  function flush(): void {
    clearTimeout(timer);
    if (waiting) report(waiting.hits, waiting.sheetsSearched);
    waiting = null;
  }

  function add(hits: Hit[], sheetsSearched: number): void {
    if (!waiting) timer = setTimeout(flush, INTERVAL_MS);
    waiting = { hits: [...(waiting?.hits ?? []), ...hits], sheetsSearched };
    if (hasHits || hits.length === 0) return;
    hasHits = true;
    flush();
  }

  return { add, flush };
}
