import { expect, test } from 'vitest';
import { trackStrokes } from './stroke-tracker';

/** `p` is the stylus and other letters are fingers: `+p0` puts it down at 0, `p9` moves it, `-p` lifts it. */
function strokesFrom(script: string, stylusOnly: boolean): string[] {
  const kept: string[] = [];
  const tracker = trackStrokes(
    () => stylusOnly,
    (points) => ({ grown() {}, discard() {}, finish: () => kept.push(points.map(([x]) => x).join()) }),
  );
  for (const [, sign, name, x] of script.matchAll(/([+-]?)([a-z])(\d*)/g)) {
    const pointer = { id: name!.charCodeAt(0), x: Number(x), y: 0, isStylus: name === 'p' };
    if (sign === '-') tracker.up(pointer.id);
    else tracker[sign ? 'down' : 'move'](pointer);
  }
  return kept;
}

test.each([
  ['a palm that rests first', '+a500 +p0 p50 a510 p99 -p +p5 -p -a', ['0,50,99', '5']],
  ['a palm that lands and lifts in mid-stroke', '+p0 p9 +a500 +b520 p50 -a -b p99 -p', ['0,9,50,99']],
])('%s leaves the stylus’s strokes whole', (_, script, expected) => {
  for (const stylusOnly of [true, false]) expect(strokesFrom(script, stylusOnly)).toEqual(expected);
});

test('a pinch draws nothing, until all its fingers have lifted', () => {
  expect(strokesFrom('+a100 a104 +b200 a50 b300 -a +c90 c10 -c -b +a7 -a', false)).toEqual(['7']);
});

test('a stray finger does not end a stroke that is well under way', () => {
  expect(strokesFrom('+a0 a90 +b500 a200 -b a300 -a', false)).toEqual(['0,90,200,300']);
});
