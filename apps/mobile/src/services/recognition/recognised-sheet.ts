import type { Side, Word } from '@reader/pages';

/** A word and its place on the sheet. A book holds some hundred thousand, so they are kept small. */
type PackedWord = [text: string, x: number, y: number, w: number, h: number, endsLine: 0 | 1];

export type PageResult =
  { status: 'done'; language: string; words: PackedWord[] } | { status: 'failed'; cause: string };

/** A sheet is read either whole or by halves, as it was shown at the time. */
export type RecognisedSheet = Partial<Record<Side, PageResult>>;

const rounded = (fraction: number): number => Math.round(fraction * 10_000) / 10_000;

export const doneResult = (language: string, words: Word[]): PageResult => ({
  status: 'done',
  language,
  words: words.map(({ text, rect: { x, y, w, h }, endsLine }) => {
    return [text, rounded(x), rounded(y), rounded(w), rounded(h), endsLine ? 1 : 0];
  }),
});

export const wordsOf = ({ whole, left, right }: RecognisedSheet): Word[] =>
  [whole, left, right]
    .flatMap((result) => (result?.status === 'done' ? result.words : []))
    .map(([text, x, y, w, h, endsLine]) => ({ text, rect: { x, y, w, h }, endsLine: endsLine === 1 }));

/** A page counts as done when its print was read the other way, before Split was turned on or off. */
export function resultOf(sheet: RecognisedSheet | undefined, side: Side): PageResult | undefined {
  const { whole, left, right } = sheet ?? {};
  if (side !== 'whole') return sheet?.[side] ?? (whole?.status === 'done' ? whole : undefined);
  const halves = left?.status === 'done' && right?.status === 'done';
  return halves ? { ...left, words: [...left.words, ...right.words] } : whole;
}

/** A failure never replaces words. New words replace those that were read the other way. */
export function withResult(sheet: RecognisedSheet | undefined, side: Side, result: PageResult): RecognisedSheet {
  if (result.status === 'failed') {
    return sheet && resultOf(sheet, side)?.status === 'done' ? sheet : { ...sheet, [side]: result };
  }
  const { whole, ...halves } = sheet ?? {};
  return side === 'whole' ? { whole: result } : { ...halves, [side]: result };
}
