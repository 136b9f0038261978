import type { Size } from '../geometry.ts';
import type { MarginNumber } from './margin-numbers.ts';
import { type Numeral, parseNumeral, writeNumeral } from './numerals.ts';

/** By sheet: its printed number, or those of its left and right halves. An empty string is no number. */
export type FoundNumbers = string[][];

/** What starting a new count costs, in pages that agree with it. Two Roman numerals hardly agree by chance. */
const NEW_COUNT = { arabic: 2.5, roman: 1.5, ROMAN: 2.5 };
/** With fewer of the pages with text agreeing, the numbers are those of something else, such as exercises. */
const LEAST_SHARE = 0.35;

/** A page whose number agrees with a count, and the best way to have reached it. */
interface Step extends Numeral {
  page: number;
  count: string;
  score: number;
  before: Step | null;
}

/** The numbers that rise with the pages, in as few separate counts as explain them (Viterbi's method). */
function bestSteps(pages: readonly (readonly MarginNumber[])[]): Step[] {
  const latest = new Map<string, Step>();
  let best = null as Step | null;
  pages.forEach((numbers, page) => {
    const steps = numbers.map(([text]): Step => {
      const numeral = parseNumeral(text)!;
      const count = `${numeral.style} ${numeral.value - page}`;
      const [same, fresh] = [latest.get(count), (best?.score ?? 0) - NEW_COUNT[numeral.style]];
      const [score, before] = same && same.score >= fresh ? [same.score, same] : [fresh, best];
      return { ...numeral, page, count, score: score + 1, before };
    });
    for (const step of steps) {
      latest.set(step.count, step);
      if (step.score > (best?.score ?? 0)) best = step;
    }
  });
  const steps: Step[] = [];
  for (let step = best; step; step = step.before) steps.push(step);
  return steps.reverse();
}

/** A chapter's first page seldom shows its number, so the pages before a number are counted back from it. */
function numbersFrom(steps: readonly Step[]): string[] {
  const numbers: string[] = [];
  steps.forEach(({ page, value, style, before }) => {
    const floor = before?.style === style && before.value < value ? before.value : 0;
    for (let back = 0; page - back > (before?.page ?? -1) && value - back > floor; back++) {
      numbers[page - back] = writeNumeral({ value: value - back, style });
    }
  });
  return numbers;
}

/** `margins` is null for a sheet without text. The answer is null when the text shows no page numbers. */
export function findPageNumbers(
  sheets: readonly Size[],
  margins: readonly (readonly MarginNumber[] | null)[],
): FoundNumbers | null {
  const readings = (['whole', 'ltr', 'rtl'] as const).map((order) => {
    const inOrder = <T>(halves: T[]): T[] => (order === 'rtl' ? halves.reverse() : halves);
    const bySheet = sheets.map(({ width, height }, sheet) => {
      const numbers = margins[sheet] ?? [];
      if (order === 'whole' || width <= height) return [numbers];
      return inOrder([numbers.filter(([, x]) => x < 0.5), numbers.filter(([, x]) => x >= 0.5)]);
    });
    const withText = bySheet.filter((_, sheet) => margins[sheet]).flat().length;
    return { inOrder, bySheet, withText, steps: bestSteps(bySheet.flat()) };
  });
  const scoreOf = ({ steps }: { steps: Step[] }): number => steps.at(-1)?.score ?? 0;
  const { inOrder, bySheet, withText, steps } = readings.reduce((a, b) => (scoreOf(b) > scoreOf(a) ? b : a));
  if (steps.length === 0 || steps.length < LEAST_SHARE * withText) return null;
  const numbers = numbersFrom(steps);
  let page = 0;
  return bySheet.map((halves) => inOrder(halves.map(() => numbers[page++] ?? '')));
}
