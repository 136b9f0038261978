import { expect, it } from 'vitest';
import { settleHyphens } from './hyphens.ts';

const broken = (text: string) => text.replaceAll('|', '\u00AD');

it.each([
  ['type|unstable', 'a type-unstable loop', 'type-unstable'],
  ['Trace|Monkey', 'Trace it. Monkey see. TraceMonkey runs', 'TraceMonkey'],
  ['With|out', 'with or without, out', 'Without'],
  ['re|cover', 'recover, re-cover and re-cover', 're-cover'],
  ['type|unstable', 'the type is unstable', 'type-unstable'],
  ['compu|tation', 'a sum', 'computation'],
  ['compu|tation', 'compu|ter and no|tation', 'computation'],
  ['по|строен', 'по строен построение', 'построен'],
  ['Cauchy|Schwarz', 'a sum', 'Cauchy-Schwarz'],
  ['INTRO|DUCTION', 'a sum', 'INTRODUCTION'],
  ['x|axis 3|sphere', 'a sum', 'x-axis 3-sphere'],
])('spells %s, in a book that says “%s”, as %s', (text, book, wanted) => {
  expect(settleHyphens(broken(text), [broken(text), broken(book)])).toBe(wanted);
});
