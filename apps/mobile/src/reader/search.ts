import { type Hit, isInvalidPattern, MAX_HITS, type SearchQuery } from '@reader/pages';
import type { BookFile, SearchSummary } from '@reader/viewer/protocol';
import { failureText } from '@/services/viewer/failure-text';
import { tellViewer, viewer } from '@/services/viewer/viewer';
import { type Observable, observable } from '@/ui';
import * as strings from '@/ui/strings';

const TYPING_PAUSE_MS = 350;

export type Outcome =
  | { name: 'idle' }
  | { name: 'running'; sheetsSearched: number }
  | ({ name: 'done' } & SearchSummary)
  | { name: 'failed'; cause: string };

export interface SearchState {
  query: SearchQuery;
  outcome: Outcome;
  /** In the order of the file. */
  hits: Hit[];
  /** The hit that is marked on the page. */
  current: Hit | null;
}

/** One book's search. It outlives its panel, so the results are still there on reopening. */
export interface Search {
  state: Observable<SearchState>;
  /** Searches once typing pauses. */
  edit(changes: Partial<SearchQuery>): void;
  run(): void;
  /** Paints a hit on its page and goes there. */
  mark(hit: Hit | null): void;
  cancel(): void;
}

let lastSearchId = 0;

export function createSearch(file: BookFile): Search {
  const state = observable<SearchState>({
    query: { text: '', mode: 'plain', matchCase: false },
    outcome: { name: 'idle' },
    hits: [],
    current: null,
  });
  const update = (changes: Partial<SearchState>): void => state.set({ ...state.get(), ...changes });
  let running = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timer);
    running.abort();
  }

  async function stream(query: SearchQuery, signal: AbortSignal): Promise<void> {
    const searchId = ++lastSearchId;
    const stop = viewer.on('searchProgress', ({ searchId: id, hits, sheetsSearched }) => {
      if (id !== searchId || signal.aborted) return;
      const before = state.get().hits;
      const all = hits.length > 0 ? [...before, ...hits].slice(0, MAX_HITS) : before;
      update({ hits: all, outcome: { name: 'running', sheetsSearched } });
    });
    const outcome = await viewer.call('search', { file, query, searchId }, signal).then(
      (result): Outcome => ({ name: 'done', ...result }),
      (error: unknown): Outcome => ({ name: 'failed', cause: failureText(error) }),
    );
    stop();
    if (!signal.aborted) update({ outcome });
  }

  function mark(current: Hit | null): void {
    update({ current });
    if (!current) return tellViewer('spotlight', null);
    const { sheet, x } = current;
    const whileCurrent =
      <Value>(act: (value: Value) => void) =>
      (value: Value) =>
        void (state.get().current === current && act(value));
    viewer.call('locateHit', { file, hit: current }).then(
      whileCurrent((rects) => tellViewer('spotlight', { sheet, rects })),
      // Its page can still be shown.
      whileCurrent(() => tellViewer('goTo', { place: { sheet, x, y: 0 } })),
    );
  }

  function start(query: SearchQuery, delay: number): void {
    cancel();
    if (state.get().current) mark(null);
    const begin = (outcome: Outcome): void => update({ query, outcome, hits: [] });
    if (query.text.trim() === '') return begin({ name: 'idle' });
    if (isInvalidPattern(query)) return begin({ name: 'failed', cause: strings.viewer.failures['invalid-pattern'] });
    begin({ name: 'running', sheetsSearched: 0 });
    const { signal } = (running = new AbortController());
    timer = setTimeout(() => void stream(query, signal), delay);
  }

  return {
    state,
    edit: (changes) => start({ ...state.get().query, ...changes }, 'text' in changes ? TYPING_PAUSE_MS : 0),
    run: () => start(state.get().query, 0),
    mark,
    cancel,
  };
}
