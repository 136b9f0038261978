import { type Chunk, contentOf } from '../container/chunks.ts';
import { overLimit } from '../errors.ts';
import { fractionsFromTop } from '../image/info.ts';
import { LIMITS } from '../limits.ts';
import type { Comment, Link, Metadata, Rect, Size, Target } from '../types.ts';
import { type Expression, parseExpressions } from './expressions.ts';

const isText = (expression: Expression | undefined): expression is string => typeof expression === 'string';

/** The arguments of every annotation called `name`. */
function annotationsNamed(chunks: readonly Chunk[], name: string): Expression[][] {
  let bytes = 0;
  return chunks
    .filter(({ id }) => id === 'ANTa' || id === 'ANTz')
    .flatMap((chunk) => {
      const content = contentOf(chunk);
      if ((bytes += content.length) > LIMITS.annotationBytes) throw overLimit('the annotations');
      return parseExpressions(content);
    })
    .flatMap((expression) => (!isText(expression) && expression[0] === name ? [expression.slice(1)] : []));
}

/** Where chunks disagree, the first wins. */
export function metadataOf(chunks: readonly Chunk[]): Metadata {
  const fields = new Map<string, string>();
  for (const pair of annotationsNamed(chunks, 'metadata').flat()) {
    const [key, value] = isText(pair) ? [] : pair;
    if (isText(key) && isText(value) && !fields.has(key.toLowerCase())) fields.set(key.toLowerCase(), value);
  }
  return { fields, xmp: annotationsNamed(chunks, 'xmp').flat().find(isText) ?? null };
}

function boundsOf(area: Expression | undefined): Rect | null {
  if (area === undefined || isText(area)) return null;
  const [shape, ...rest] = area;
  const numbers = rest.map(Number);
  if (numbers.length < 4 || !numbers.every(Number.isFinite)) return null;
  const [x = 0, y = 0, w = 0, h = 0] = numbers;
  if (shape === 'rect' || shape === 'oval' || shape === 'text') return { x, y, w, h };
  if (shape !== 'poly') return null;
  const [xs = [], ys = []] = [0, 1].map((axis) => numbers.filter((_, i) => i % 2 === axis).sort((a, b) => a - b));
  return { x: xs[0]!, y: ys[0]!, w: xs.at(-1)! - xs[0]!, h: ys.at(-1)! - ys[0]! };
}

/** Unlike the text, links are measured on the sheet as displayed. */
export function linksOf(chunks: readonly Chunk[], displayed: Size, resolve: (href: string) => Target | null): Link[] {
  return annotationsNamed(chunks, 'maparea').flatMap(([url, , area]) => {
    const href = isText(url) ? url : url?.[1];
    const target = isText(href) ? resolve(href) : null;
    const bounds = boundsOf(area);
    return target && bounds ? [{ rect: fractionsFromTop(bounds, displayed), target }] : [];
  });
}

/** The areas that lead nowhere, but have words or a colour. */
export function commentsOf(chunks: readonly Chunk[], displayed: Size): Comment[] {
  return annotationsNamed(chunks, 'maparea').flatMap(([url, words, area, ...options]) => {
    const fill = options.find((option) => option[0] === 'hilite' || option[0] === 'backclr')?.[1];
    const colour = isText(fill) && /^#[\da-f]{6}$/i.test(fill) ? fill : null;
    const [text, bounds] = [isText(words) ? words.trim() : '', boundsOf(area)];
    const isComment = (isText(url) ? url : url?.[1]) === '' && (text || colour);
    return isComment && bounds ? [{ rect: fractionsFromTop(bounds, displayed), text, colour }] : [];
  });
}
