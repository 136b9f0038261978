import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { typeset } from '../../test/words.ts';
import type { Sheet, Word } from '../sheet.ts';
import type { SplitSettings } from '../split-settings.ts';
import { findPageNumbers } from './find-numbers.ts';
import { marginNumbersOf } from './margin-numbers.ts';
import { numberPages, type NumberSources, type SetNumber } from './numbering.ts';
import { paginate } from '../pagination.ts';

const PORTRAIT = { width: 400, height: 600 };
const SPREAD = { width: 800, height: 600 };
const WHOLE: SplitSettings = { enabled: false, direction: 'ltr', straighten: true, cutForAll: null, overrides: {} };
const SPLIT = { ...WHOLE, enabled: true };

const times = <T>(count: number, item: T) => Array<T>(count).fill(item);
const labelled = (...labels: string[]) => labels.map((label) => ({ ...PORTRAIT, label }));
const on = (sheet: number, number: string, x = 0.5): SetNumber => ({
  place: { sheet, x, y: 0 },
  number,
  countsHalves: x !== 0.5,
});

function namesOf(sheets: Sheet[], settings: SplitSettings, sources: Partial<NumberSources> = {}) {
  const { nameOf } = numberPages(sheets, settings, { set: [], found: null, ...sources });
  return paginate(sheets, settings)
    .pages.map((_, page) => nameOf(page))
    .join(' ');
}

describe('numbers that the reader sets', () => {
  const scan = [PORTRAIT, ...times(3, SPREAD)];
  const set = [on(2, '112', 0.25)];

  it('belong to halves, with Split on, off or overruled', () => {
    expect(namesOf(scan, SPLIT, { set })).toBe('109 110 111 112 113 114 115');
    expect(namesOf(scan, WHOLE, { set })).toBe('109 110–111 112–113 114–115');
    const keptWhole = { ...SPLIT, overrides: { 1: { kind: 'whole' as const } } };
    expect(namesOf(scan, keptWhole, { set })).toBe('109 110–111 112 113 114 115');
    const numbering = numberPages(scan, WHOLE, { set, found: null });
    expect(['112', '113', '112-113', '3'].map(numbering.find)).toEqual([2, 2, 2, null]);
    expect(numbering.nameAt({ sheet: 2, x: 0.8, y: 0.4 })).toBe('113');
  });

  it('count one to a landscape sheet in a book that was never split', () => {
    expect(namesOf(times(3, SPREAD), WHOLE, { set: [on(0, '7')] })).toBe('7 8 9');
  });

  it('allow for front matter, a plate and a missing leaf', () => {
    const set = [on(2, '1'), on(6, '3'), on(8, '7')];
    expect(namesOf(times(10, PORTRAIT), WHOLE, { set })).toBe('i ii 1 2 2a 2b 3 4 7 8');
  });

  it('mend only the run that they lie in', () => {
    expect(namesOf(labelled('i', 'ii', '1', '2', '3'), WHOLE, { set: [on(1, 'vi')] })).toBe('v vi 1 2 3');
    expect(namesOf(labelled('i', 'ii', '1', '2', '3'), WHOLE, { set: [on(3, '12')] })).toBe('i ii 11 12 13');
  });
});

describe('a file’s labels', () => {
  it('count when they are numbers', () => {
    expect(namesOf(labelled('Cover', 'ii', '1', 'A-1', ''), WHOLE)).toBe('Cover ii 1 A-1 A-1a');
    expect(namesOf(labelled('pdf page 0004', 'pdf page 0005'), WHOLE)).toBe('1 2');
    expect(namesOf(labelled('p0004.djvu', '0005', 'p3'), WHOLE)).toBe('1 2 3');
  });

  it('stay with the longest run where they repeat', () => {
    expect(namesOf(labelled('1', '2', '1', '2', '3'), WHOLE)).toBe('1 (2) 2 (2) 1 2 3');
  });
});

it('typing any page’s name goes to that page', async () => {
  const label = fc.constantFrom('', '', '1', '2', '3', '2a', 'i', 'I', 'A', '1-2', 'Cover');
  const sheet = fc.tuple(fc.constantFrom(PORTRAIT, SPREAD), label).map(([size, label]) => ({ ...size, label }));
  const set = fc.tuple(fc.nat(12), fc.constantFrom('1', '2', '5', 'ii'), fc.constantFrom(0.25, 0.5, 0.75));
  const settings = fc.record({ enabled: fc.boolean(), direction: fc.constantFrom('ltr', 'rtl') });
  await fc.assert(
    fc.property(fc.array(sheet, { minLength: 1 }), fc.array(set, { maxLength: 3 }), settings, (sheets, set, chosen) => {
      const split = { ...WHOLE, ...chosen };
      const { nameOf, find } = numberPages(sheets, split, { set: set.map((each) => on(...each)), found: null });
      for (const page of paginate(sheets, split).pages.keys()) expect(find(nameOf(page))).toBe(page);
    }),
    { numRuns: 500 },
  );
});

describe('numbers in the text', () => {
  const BODY = times(5, 'There were 12 of them in the year that followed');
  const page = (number: string) => typeset(number ? `${number} A Running Head` : 'Chapter', ...BODY);
  const half = (words: Word[], left: number) =>
    words.map((word) => ({ ...word, rect: { ...word.rect, x: left + word.rect.x / 2, w: word.rect.w / 2 } }));
  const found = (sheets: Sheet[], words: Word[][]) => findPageNumbers(sheets, words.map(marginNumbersOf));

  it('are found through chapter openings, a misreading, a plate and a missing leaf', () => {
    const printed = ['', 'ii', 'iii', '', '2', '3', '9', '5', '', '6', '7', '8', '11', '12', '13', ''];
    const sheets = times(printed.length, PORTRAIT);
    const names = namesOf(sheets, WHOLE, { found: found(sheets, printed.map(page)) });
    expect(names).toBe('i ii iii 1 2 3 4 5 5a 6 7 8 11 12 13 14');
  });

  it.each([
    ['ltr', 0, 0.5],
    ['rtl', 0.5, 0],
  ] as const)('are found on the halves of spreads read %s', (direction, first, second) => {
    const sheets = times(3, SPREAD);
    const words = [20, 22, 24].map((n) => [...half(page(`${n}`), first), ...half(page(`${n + 1}`), second)]);
    const sources = { found: found(sheets, words) };
    expect(namesOf(sheets, { ...SPLIT, direction }, sources)).toBe('20 21 22 23 24 25');
    expect(namesOf(sheets, { ...WHOLE, direction }, sources)).toBe('20–21 22–23 24–25');
  });

  it('are not taken from a few numbered exercises', () => {
    const printed = [...times(10, ''), '1', '2', '3', ...times(10, '')];
    expect(found(times(printed.length, PORTRAIT), printed.map(page))).toBeNull();
  });

  it('leave halves to be counted where the text only counts the sheets', () => {
    const sheets = times(3, SPREAD);
    expect(namesOf(sheets, SPLIT, { found: found(sheets, ['1', '2', '3'].map(page)) })).toBe('1 2 3 4 5 6');
  });
});
