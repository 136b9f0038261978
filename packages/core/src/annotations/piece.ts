import { clamp, type Rect, type Size } from '@reader/pages';
import type { ListedAnnotation } from './annotation.ts';

/** In heights of the sheet: the print shown around a drawing, and the room for a formula's tall brackets. */
const MARGIN = { drawing: 0.025, formula: 0.008 };
/** A small tick or circle is shown with about half a line beside it. */
const LEAST_DRAWING_WIDTH = 0.3;
/** This many marks in a row, with a sign among them, are a formula that plain text can't set. */
const FORMULA_TOKENS = 7;

const SIGN = /[\p{Sm}\p{Co}\uFFFD\u239b-\u23b3\u{1D400}-\u{1D7FF}]/u;
const isWord = (token: string): boolean => /\p{Lo}|\p{L}{3}/u.test(token) && !SIGN.test(token);

/** How much of a quote is displayed mathematics. */
function mathsIn({ quote }: ListedAnnotation): 'none' | 'some' | 'mostly' {
  const tokens = quote?.match(/\S+/g) ?? [];
  const words = tokens.filter(isWord);
  const isMatrix = words.length === 0 && tokens.length >= 4 && !tokens.some((token) => /\p{L}{2}/u.test(token));
  if (isMatrix || (words.length < tokens.length / 4 && SIGN.test(quote ?? ''))) return 'mostly';
  const runs = tokens
    .map((token) => (isWord(token) ? '\n' : token))
    .join(' ')
    .split('\n');
  return runs.some((run) => SIGN.test(run) && run.trim().split(' ').length >= FORMULA_TOKENS) ? 'some' : 'none';
}

/** The part of its sheet that an annotation is shown with. Null where its words say it all. */
export function pieceOf(annotation: ListedAnnotation, sheet: Size): Rect | null {
  const { type, quote, rect } = annotation;
  const isBox = type === 'scrap' && quote === null;
  if (isBox) return rect.w > 0 && rect.h > 0 ? rect : null;
  if (type !== 'drawing' && mathsIn(annotation) === 'none') return null;
  const aspect = sheet.height / sheet.width;
  const down = type === 'drawing' ? MARGIN.drawing : MARGIN.formula;
  const across = Math.max(2 * down * aspect, type === 'drawing' ? (LEAST_DRAWING_WIDTH * aspect - rect.w) / 2 : 0);
  const [x, y] = [clamp(rect.x - across, 0, 1), clamp(rect.y - down, 0, 1)];
  return { x, y, w: Math.min(1, rect.x + rect.w + across) - x, h: Math.min(1, rect.y + rect.h + down) - y };
}

/** The quote to show beside that piece: none for a formula, whose glyphs read as rubbish. */
export const quoteBesidePiece = (annotation: ListedAnnotation): string | null =>
  mathsIn(annotation) === 'mostly' ? null : annotation.quote;
