import { BREAK } from '../text/spelling.ts';
import { fuzzyMatcher } from './fuzzy.ts';
import { plainPattern, regexPattern } from './patterns.ts';
import type { Matcher, SearchQuery, Span } from './query.ts';

function spansOf(pattern: RegExp, text: string, limit = Infinity): Span[] {
  const spans: Span[] = [];
  for (const { 0: match, index } of text.matchAll(pattern)) {
    if (spans.length >= limit) break;
    if (match) spans.push({ start: index, end: index + match.length });
  }
  return spans;
}

/** Moves spans that were found with the line-end hyphens taken out back onto the text that has them. */
function withBreaks(spans: Span[], parts: string[]): Span[] {
  let passed = 0;
  let reach = parts[0]!.length;
  const restore = (offset: number): number => {
    while (offset >= reach) reach += parts[++passed]!.length;
    return offset + passed;
  };
  return spans.map(({ start, end }) => ({ start: restore(start), end: restore(end - 1) + 1 }));
}

/** The reader's pattern can't be rewritten, so it is tried with broken words rejoined and again with their hyphens. */
function regexSpans(pattern: RegExp, text: string, limit = Infinity): Span[] {
  const parts = text.split(BREAK);
  if (parts.length === 1) return spansOf(pattern, text, limit);
  const both = [
    ...withBreaks(spansOf(pattern, parts.join(''), limit), parts),
    ...spansOf(pattern, parts.join('-'), limit),
  ];
  const spans: Span[] = [];
  for (const span of both.sort((a, b) => a.start - b.start || b.end - a.end)) {
    if (span.start >= (spans.at(-1)?.end ?? 0) && spans.length < limit) spans.push(span);
  }
  return spans;
}

/** Null for an invalid pattern. A regex can run away, so call its matcher where it can be stopped. */
export function createMatcher(query: SearchQuery): Matcher | null {
  if (query.mode === 'regex') {
    const pattern = regexPattern(query);
    return pattern && ((text, limit) => regexSpans(pattern, text, limit));
  }
  const pattern = plainPattern(query);
  return (query.mode === 'fuzzy' ? fuzzyMatcher(query) : null) ?? ((text, limit) => spansOf(pattern, text, limit));
}
