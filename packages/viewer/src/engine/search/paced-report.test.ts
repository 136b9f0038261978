import type { Hit } from '@reader/pages';
import { expect, it, onTestFinished, vi } from 'vitest';
import { pacedReport } from './paced-report.ts';

const hitOn = (sheet: number): Hit => ({ sheet, rects: [], before: '', match: 'x', after: '' });

it('reports the first hits at once, and later ones together', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const reports: [sheets: number[], sheetsSearched: number][] = [];
  const { add, flush } = pacedReport((hits, searched) => reports.push([hits.map(({ sheet }) => sheet), searched]));

  add([], 8);
  add([hitOn(9)], 16);
  add([hitOn(17)], 24);
  add([hitOn(25)], 32);
  expect(reports.splice(0)).toEqual([[[9], 16]]);
  vi.runAllTimers();
  expect(reports.splice(0)).toEqual([[[17, 25], 32]]);

  add([], 40);
  flush();
  vi.runAllTimers();
  expect(reports).toEqual([[[], 40]]);
});
