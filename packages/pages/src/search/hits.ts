import type { Rect } from '../geometry.ts';
import type { Word } from '../sheet.ts';
import { keepsHyphen, withHyphens } from '../text/hyphens.ts';
import { type JoinedText, joinWords, lineRects } from '../text/join.ts';
import type { SheetText } from '../text/sheet-text.ts';
import { isUnspaced } from '../text/spelling.ts';
import { plainPattern } from './patterns.ts';
import type { Hit, Span } from './query.ts';

const CONTEXT = 40;
const LONGEST_MATCH_SHOWN = 200;
const RIGHT_TO_LEFT = /[\u0590-\u08FF]/;

/** Some layers box a whole line or a run of Chinese at once. Narrow such a box to the share that matched. */
function partOf(word: Word, from: number, to: number): Word {
  if (!word.text.includes(' ') && !isUnspaced(word.text)) return word;
  const { x, y, w, h } = word.rect;
  if (h > w) return { ...word, rect: { x, y: y + h * from, w, h: h * (to - from) } };
  return { ...word, rect: { x: x + w * (RIGHT_TO_LEFT.test(word.text) ? 1 - to : from), y, w: w * (to - from), h } };
}

/** Drops the half of a surrogate pair that slicing may leave at either end. */
const whole = (text: string): string => text.replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, '');

/** Gives snippets to the spans that a matcher found in a sheet's text. `book` says which line-end hyphens stay. */
export function hitsOf(
  sheet: number,
  { text, anchors }: SheetText,
  spans: readonly Span[],
  book: readonly string[],
): Hit[] {
  const shown = (from: number, to: number): string =>
    whole(withHyphens(text, (broken) => keepsHyphen(broken, book), Math.max(0, from), to));
  let anchor = 0;
  return spans.map(({ start, end }) => {
    while (anchor + 2 < anchors.length && anchors[anchor + 2]! <= start) anchor += 2;
    const stop = Math.min(end, start + LONGEST_MATCH_SHOWN);
    const [before, after] = [shown(start - CONTEXT, start), shown(stop, stop + CONTEXT)];
    return {
      sheet,
      start,
      end,
      x: (anchors[anchor + 1] ?? 0) / 100,
      before: start > CONTEXT ? before.replace(/^\S{0,15} /, '') : before,
      match: shown(start, stop),
      after: stop + CONTEXT < text.length ? after.replace(/ \S{0,15}$/, '') : after,
    };
  });
}

/** One box for each line that a span of `joined` touches, in fractions of the sheet. */
export function rectsOfSpan(words: readonly Word[], { starts, ends }: JoinedText, span: Span): Rect[] {
  return lineRects(
    words.flatMap((word, i) => {
      const [start, end] = [starts[i]!, ends[i]!];
      if (end <= Math.max(start, span.start) || start >= span.end) return [];
      const share = (offset: number): number => (offset - start) / (end - start);
      return [partOf(word, Math.max(0, share(span.start)), Math.min(1, share(span.end)))];
    }),
  );
}

/** The text that was searched may have been read by whole phrases and differ a little, so the nearest match is taken. */
export function rectsOfHit(words: readonly Word[], hit: Hit): Rect[] {
  const joined = joinWords(words);
  const matches = [...joined.text.matchAll(plainPattern({ text: hit.match, mode: 'plain', matchCase: true }))];
  const [start = hit.start] = matches
    .map(({ index }) => index)
    .sort((a, b) => Math.abs(a - hit.start) - Math.abs(b - hit.start));
  const isThere = withHyphens(joined.text, () => false, hit.start, hit.end).startsWith(hit.match);
  return rectsOfSpan(words, joined, isThere ? hit : { start, end: start + hit.end - hit.start });
}
