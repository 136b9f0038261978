import type { Word } from '../sheet.ts';
import { joinWords, lineRects } from '../text/join.ts';
import { BREAK, isUnspaced } from '../text/spelling.ts';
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
const shown = (text: string): string => text.replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, '').replaceAll(BREAK, '');

function snippet(text: string, { start, end }: Span): Pick<Hit, 'before' | 'match' | 'after'> {
  const stop = Math.min(end, start + LONGEST_MATCH_SHOWN);
  const before = text.slice(Math.max(0, start - CONTEXT), start);
  const after = text.slice(stop, stop + CONTEXT);
  return {
    before: shown(start > CONTEXT ? before.replace(/^\S{0,15} /, '') : before),
    match: shown(text.slice(start, stop)),
    after: shown(stop + CONTEXT < text.length ? after.replace(/ \S{0,15}$/, '') : after),
  };
}

/** Gives boxes and snippets to the spans that a matcher found in `joinWords(words).text`. */
export function hitsOf(sheet: number, words: readonly Word[], spans: readonly Span[]): Hit[] {
  const { text, starts, ends } = joinWords(words);
  let first = 0;
  return spans.map((span) => {
    while (first < words.length && ends[first]! <= span.start) first++;
    const touched: Word[] = [];
    for (let i = first; i < words.length && starts[i]! < span.end; i++) {
      const share = (offset: number): number => (offset - starts[i]!) / (ends[i]! - starts[i]!);
      if (ends[i]! > starts[i]!)
        touched.push(partOf(words[i]!, Math.max(0, share(span.start)), Math.min(1, share(span.end))));
    }
    return { sheet, rects: lineRects(touched), ...snippet(text, span) };
  });
}
