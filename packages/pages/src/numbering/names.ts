import { type Numeral, parseNumeral, writeLetters, writeNumeral } from './numerals.ts';

/** These work on a book's printed pages in reading order. An empty string is a page with no number. */
type Numbers = readonly string[];

const moved = (numeral: Numeral, by: number): string =>
  numeral.value + by >= 1 ? writeNumeral({ ...numeral, value: numeral.value + by }) : '';

/** For each page, where its run of consecutive numbers starts. Pages without a number break no run. */
function runStarts(numbers: Numbers): number[] {
  let [start, last] = [0, -1];
  return numbers.map((text, page) => {
    if (text === '') return start;
    const before = parseNumeral(numbers[last] ?? '');
    if (last >= 0 && (!before || moved(before, page - last) !== text)) start = page;
    last = page;
    return start;
  });
}

/** A number that the reader set takes the place of the run that it lies in, and the first in a run counts back too. */
export function withSetNumbers(known: Numbers, set: ReadonlyMap<number, string>): string[] {
  const starts = runStarts(known);
  const firstSet = new Map<number, number>();
  for (const page of [...set.keys()].sort((a, b) => b - a)) firstSet.set(starts[page]!, page);
  return known.map((text, page) => {
    const first = firstSet.get(starts[page]!);
    if (first === undefined) return text;
    const numeral = page < first && parseNumeral(set.get(first)!);
    return numeral ? moved(numeral, page - first) : (set.get(page) ?? '');
  });
}

/** Counts on from each number until it meets the next. What is left over is a plate. */
export function countedOn(numbers: Numbers): string[] {
  const counted = [...numbers];
  for (let page = 0, next = 1; page < numbers.length; page = next++) {
    while (numbers[next] === '') next++;
    const [from, to] = [parseNumeral(numbers[page]!), parseNumeral(numbers[next] ?? '')];
    const room = from && to?.style === from.style && to.value > from.value ? to.value - from.value : Infinity;
    for (let by = 1; from && page + by < next && by < room; by++) counted[page + by] = moved(from, by);
  }
  return counted;
}

/** Opening pages get Roman numerals, or letters where those are taken. Plates follow their page: 17a, 17b. */
function withUnnumberedNamed(numbers: Numbers): string[] {
  const styles = new Set(numbers.map((text) => parseNumeral(text)?.style));
  // Labels on a cover alone leave the rest to be counted by position.
  if (!numbers.some((text) => /\d/.test(text))) return numbers.map((text, page) => text || String(page + 1));
  const hasRoman = styles.has('roman') || styles.has('ROMAN');
  let last = -1;
  return numbers.map((text, page) => {
    if (text !== '') last = page;
    if (last >= 0) return text || numbers[last] + writeLetters(page - last - 1);
    return hasRoman ? writeLetters(page).toUpperCase() : writeNumeral({ value: page + 1, style: 'roman' });
  });
}

/** A name for every page, and no two alike. Where numbers repeat, the longest run keeps them, and others add "(2)". */
export function uniqueNames(numbers: Numbers): string[] {
  const names = withUnnumberedNamed(numbers);
  const starts = runStarts(numbers);
  const lengths = new Map<number, number>();
  for (const start of starts) lengths.set(start, (lengths.get(start) ?? 0) + 1);
  const claim = (page: number): number => (numbers[page] ? lengths.get(starts[page]!)! : 0);
  const uses = new Map<string, number>();
  for (const page of [...names.keys()].sort((a, b) => claim(b) - claim(a) || a - b)) {
    const use = (uses.get(names[page]!) ?? 0) + 1;
    uses.set(names[page]!, use);
    if (use > 1) names[page] += ` (${use})`;
  }
  return names;
}
