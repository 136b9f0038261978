import { hitsOf, isInvalidPattern, MAX_HITS, type SearchQuery, type Span } from '@reader/pages';
import { ViewerFailure } from '../../protocol/failure.ts';
import type { SearchSummary } from '../../protocol/index.ts';
import type { Lane, Patience } from '../workers/lane.ts';
import type { MatchTasks } from '../workers/match.worker.ts';
import { REGEX_SECONDS } from './blocks.ts';
import type { BookText } from './book-text.ts';
import { matchTexts } from './match-texts.ts';
import type { Report } from './paced-report.ts';

export type MatchLane = Pick<Lane<MatchTasks>, 'load' | 'run' | 'stop'>;

const REGEX_PATIENCE: Patience = { seconds: REGEX_SECONDS, failure: new ViewerFailure('search-too-slow') };

export async function searchBook(
  { text, matching }: { text: BookText; matching: MatchLane },
  query: SearchQuery,
  report: Report,
  signal: AbortSignal,
): Promise<SearchSummary> {
  if (isInvalidPattern(query)) throw new ViewerFailure('invalid-pattern', 'Invalid pattern');
  // A pattern that is running away can't hear that it was cancelled.
  if (matching.load > 0) matching.stop();
  const summary = { stoppedAtLimit: false, sheetsWithText: 0, sheetsUnreadable: 0 };
  let room = MAX_HITS;

  /** Plain search takes less than a frame, and so less than asking a worker. */
  const match = async (texts: string[]): Promise<Span[][]> =>
    query.mode === 'plain'
      ? matchTexts({ texts, query, limit: room })
      : matching.run(
          'match',
          { texts, query, limit: room },
          signal,
          query.mode === 'regex' ? REGEX_PATIENCE : undefined,
        );

  for await (const { sheets, result } of text.read(signal)) {
    const spans = await match(result.map((sheet) => sheet.text));
    const near = spans.some(({ length }) => length > 0) ? await text.knownNear(sheets[sheets.length >> 1]!) : [];
    const hits = sheets.flatMap((sheet, at) => hitsOf(sheet, result[at]!, spans[at]!, near));
    for (const { legibility } of result) {
      if (legibility === 'sound' || legibility === 'flawed') summary.sheetsWithText++;
      if (legibility === 'garbled' || legibility === 'flawed') summary.sheetsUnreadable++;
    }
    signal.throwIfAborted();
    report(hits, sheets.at(-1)! + 1);
    if ((room -= hits.length) === 0) return { ...summary, stoppedAtLimit: true };
  }
  return summary;
}
