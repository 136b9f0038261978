import { centreOf, createMatcher, joinWords, type Point, rectsOfSpan, type Word } from '@reader/pages';

const SECTION_NUMBER = /^\S*\d\S*\s+/;
const LONGEST_TITLE = 120;

/** Where a title is printed on a sheet: the middle of its top edge. Of several places, a running head is the smaller. */
export function findHeading(title: string, words: readonly Word[]): Point | null {
  const joined = joinWords(words);
  const whole = title.trim().slice(0, LONGEST_TITLE);
  for (const mode of ['plain', 'fuzzy'] as const) {
    for (const wording of new Set([whole, whole.replace(SECTION_NUMBER, '')].filter(Boolean))) {
      const spans = createMatcher({ text: wording, mode, matchCase: false })?.(joined.text) ?? [];
      const rects = spans.flatMap((span) => rectsOfSpan(words, joined, span).slice(0, 1));
      const [tallest] = rects.sort((a, b) => b.h - a.h);
      if (tallest) return { x: centreOf(tallest).x, y: tallest.y };
    }
  }
  return null;
}
