import { createMatcher, type SearchQuery, type Span } from '@reader/pages';
import { ViewerFailure } from '../../protocol/failure.ts';

export interface TextMatch {
  texts: string[];
  query: SearchQuery;
  /** For all of the texts together. */
  limit: number;
}

export function matchTexts({ texts, query, limit }: TextMatch): Span[][] {
  const matcher = createMatcher(query);
  if (!matcher) throw new ViewerFailure('invalid-pattern', 'Invalid pattern');
  let room = limit;
  return texts.map((text) => {
    const spans = room > 0 ? matcher(text, room) : [];
    room -= spans.length;
    return spans;
  });
}
