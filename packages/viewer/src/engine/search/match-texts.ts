import { createMatcher, type Matcher, type SearchQuery, type Span } from '@reader/pages';
import { LRUCache } from 'lru-cache';
import { ViewerFailure } from '../../protocol/failure.ts';

export interface TextMatch {
  texts: string[];
  query: SearchQuery;
  /** For all of the texts together. */
  limit: number;
}

/** Making a matcher takes longer than running it over a block, so a search makes it once. */
const matchers = new LRUCache<string, Matcher>({
  max: 1,
  memoMethod(query) {
    const matcher = createMatcher(JSON.parse(query) as SearchQuery);
    if (!matcher) throw new ViewerFailure('invalid-pattern', 'Invalid pattern');
    return matcher;
  },
});

export function matchTexts({ texts, query, limit }: TextMatch): Span[][] {
  const matcher = matchers.memo(JSON.stringify(query));
  let room = limit;
  return texts.map((text) => {
    const spans = room > 0 ? matcher(text, room) : [];
    room -= spans.length;
    return spans;
  });
}
