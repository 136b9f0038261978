import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { type GestureListener, Recogniser } from './recogniser.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function setUp(answers: { touch?: boolean; earlyTap?: boolean } = {}) {
  const calls: [string, ...unknown[]][] = [];
  const listener = new Proxy({} as GestureListener, {
    get:
      (_, name: string) =>
      (...args: unknown[]) =>
        name === 'touch' || name === 'earlyTap' ? (answers[name] ?? false) : void calls.push([name, ...args]),
  });
  const recogniser = new Recogniser(listener);
  const finger = (action: 'down' | 'move' | 'up', x: number, after = 10, id = 0) => {
    vi.advanceTimersByTime(after);
    recogniser[action]({ id, x, y: 0, time: Date.now() });
  };
  const tap = (x: number, after = 10) => (finger('down', x, after), finger('up', x));
  const names = () => (vi.runAllTimers(), calls.map(([name]) => name));
  return { recogniser, calls, finger, tap, names };
}

test.each([
  ['close together are a double tap', 105, 100, ['doubleTap']],
  ['far apart in time are two taps', 105, 400, ['tap', 'tap']],
  ['far apart on the screen are two taps', 300, 100, ['tap', 'tap']],
])('two taps %s', (_, x, gap, expected) => {
  const { tap, names } = setUp();
  tap(100);
  tap(x, gap);
  expect(names()).toEqual(expected);
});

test('a tap that was dealt with at once is not heard again', () => {
  const { tap, names } = setUp({ earlyTap: true });
  tap(100);
  tap(100);
  expect(names()).toEqual([]);
});

test('a touch that stops a fling is neither a tap nor a hold', () => {
  const { finger, names } = setUp({ touch: true });
  finger('down', 100);
  finger('up', 100, 900);
  expect(names()).toEqual(['release']);
});

test('a long press survives a trembling finger, and then follows it', () => {
  const { finger, names } = setUp();
  finger('down', 100);
  finger('move', 104);
  finger('move', 160, 600);
  finger('up', 160);
  expect(names()).toEqual(['hold', 'holdMove', 'holdEnd']);
});

test.each([
  [10, 2],
  [300, 0],
])('a drag let go after %d ms has a speed of %d', (pause, speed) => {
  const { finger, calls } = setUp();
  finger('down', 0);
  for (const x of [20, 40, 60]) finger('move', x);
  finger('up', 60, pause);
  expect(calls.at(-1)).toEqual(['release', { x: speed, y: 0 }]);
});

test('two fingers pinch about their middle, until the last has gone', () => {
  const { finger, calls, recogniser } = setUp();
  finger('down', 100);
  finger('down', 200, 10, 1);
  finger('move', 300, 10, 1);
  finger('up', 300, 10, 1);
  recogniser.cancel(0);
  expect(calls).toEqual([
    ['pinch', { x: 200, y: 0 }, 2, { x: 50, y: 0 }],
    ['release', { x: 0, y: 0 }],
  ]);
});

test('a finger that never lifted does not turn the next tap into a pinch', () => {
  const { finger, tap, names, recogniser } = setUp();
  finger('down', 300, 10, 7);
  recogniser.cancelAll();
  tap(100);
  expect(names()).toEqual(['release', 'tap']);
});
