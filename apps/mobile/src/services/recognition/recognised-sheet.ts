import { CENTRE_SPLIT, type Cut, isOnSide, type Side, type Word } from '@reader/pages';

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

/** What was read of one half of a sheet. */
function halfOf(result: PageResult | undefined, side: Side, cut: Cut): PageResult | undefined {
  if (result?.status !== 'done') return undefined;
  const isKept = result.words.map(([, x, y, w, h]) => isOnSide({ x, y, w, h }, side, cut));
  const words = result.words.flatMap(([text, x, y, w, h, endsLine], at): PackedWord[] =>
    isKept[at] ? [[text, x, y, w, h, isKept[at + 1] ? endsLine : 1]] : [],
  );
  return { ...result, words };
}

/** A failure never replaces words. New words replace only those of their own side of `cut`. */
export function withResult(
  sheet: RecognisedSheet | undefined,
  side: Side,
  result: PageResult,
  cut = CENTRE_SPLIT.cut,
): RecognisedSheet {
  if (result.status === 'failed') {
    return sheet && resultOf(sheet, side)?.status === 'done' ? sheet : { ...sheet, [side]: result };
  }
  if (side === 'whole') return { whole: result };
  const other = side === 'left' ? 'right' : 'left';
  const kept = halfOf(sheet?.[other], other, cut) ?? halfOf(sheet?.whole, other, cut) ?? sheet?.[other];
  return { ...(kept && { [other]: kept }), [side]: result };
}
