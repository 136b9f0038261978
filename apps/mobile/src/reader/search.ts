import { type Hit, isInvalidPattern, MAX_HITS, type SearchQuery } from '@reader/pages';
import type { BookFile } from '@reader/viewer/protocol';
import { failureText } from '@/services/viewer/failure-text';
import { tellViewer, viewer } from '@/services/viewer/viewer';
import { type Observable, observable } from '@/ui';
import * as strings from '@/ui/strings';

const TYPING_PAUSE_MS = 350;

export type Outcome =
  | { name: 'idle' }
  | { name: 'running'; sheetsSearched: number }
  | { name: 'done'; stoppedAtLimit: boolean; sheetsWithText: number }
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
  /** No search starts before this has ended, since it would miss the words that are still on their way. */
  waitFor(supplying: Promise<void>): void;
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
  let supplied = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timer);
    running.abort();
  }

  async function stream(query: SearchQuery, signal: AbortSignal): Promise<void> {
    await supplied;
    if (signal.aborted) return;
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
    tellViewer('spotlight', current && { sheet: current.sheet, rects: current.rects });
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
    waitFor: (supplying) => void (supplied = supplying),
  };
}
