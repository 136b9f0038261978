import { expect, test } from 'vitest';
import type { Word } from '../sheet.ts';
import { copyText } from './join.ts';
import { sentencesOf } from './sentences.ts';

/** An empty line leaves a gap. */
const page = (...lines: string[]): Word[] =>
  lines.flatMap((line, row) =>
    line.split(' ').map((text, at, all) => ({
      text,
      rect: { x: at * 0.05, y: row * 0.02, w: 0.04, h: 0.015 },
      endsLine: at === all.length - 1,
    })),
  );

const spoken = (...lines: string[]): string[] => sentencesOf(page(...lines)).map(copyText);

test('sentences run over line ends, and not past a heading', () => {
  expect(spoken('1 Sums', '', 'A sum is a compu-', 'tation. Is it', 'hard? «Нет.» It is', 'not.')).toEqual([
    '1 Sums',
    'A sum is a computation.',
    'Is it hard?',
    '«Нет.»',
    'It is not.',
  ]);
});

test('initials and abbreviations end no sentence', () => {
  expect(spoken('See Fig. 3 by L. Euler etc. and stop. Then go.')).toHaveLength(2);
});

test('a page with no full stop is spoken in short runs, with no word lost', () => {
  const lines = Array.from({ length: 40 }, () => 'alpha beta gamma delta epsilon');
  const runs = spoken(...lines);
  expect(Math.max(...runs.map(({ length }) => length))).toBeLessThan(420);
  expect(runs.join(' ')).toBe(lines.join(' '));
  expect(sentencesOf([])).toEqual([]);
});
