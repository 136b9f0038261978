import { expect, test } from 'vitest';
import { boundsOf } from './geometry.ts';
import { inkColour, type InkStroke, strokePath } from './ink.ts';

const SHEET = { width: 500, height: 800 };

function boundsOfStroke(points: InkStroke['points'], tool: InkStroke['tool'] = 'pen') {
  const numbers = strokePath({ points, width: 0.01, tool }, SHEET)
    .match(/-?[\d.]+|NaN/g)!
    .map(Number);
  return boundsOf(numbers.flatMap((x, at) => (at % 2 === 0 ? [{ x, y: numbers[at + 1]! }] : [])));
}

const line = (pressure: number) => Array.from({ length: 21 }, (_, step) => [0.2 + step * 0.03, 0.5, pressure] as const);

test('a stroke runs from its first point to its last, at its width', () => {
  const near = (value: number) => expect.closeTo(value, 0);
  expect(boundsOfStroke(line(0.5))).toEqual({ x: near(97.5), y: near(397.5), w: near(305), h: near(5) });
});

test('a pen widens with pressure, and a highlighter does not', () => {
  expect(boundsOfStroke(line(1)).h).toBeGreaterThan(2 * boundsOfStroke(line(0.1)).h);
  expect(boundsOfStroke(line(1), 'highlighter').h).toBeCloseTo(boundsOfStroke(line(0.1), 'highlighter').h);
});

test('one point is a dot, and none is nothing', () => {
  const { w, h } = boundsOfStroke([[0.5, 0.5, 0.5]]);
  expect([w, h]).toEqual([expect.closeTo(5, 0), expect.closeTo(5, 0)]);
  expect(strokePath({ points: [], width: 0.01, tool: 'pen' }, SHEET)).toBe('');
});

test('only a dark pen on dark paper changes colour', () => {
  expect(inkColour('#000000', { paper: '#1a1a1a' })).toBe('#e6e6e6');
  expect(inkColour('#000000', { paper: '#ffffff' })).toBe('#000000');
  expect(inkColour('#fef08a', { paper: '#1a1a1a' })).toBe('#fef08a');
});
