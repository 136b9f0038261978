import { expect, it } from 'vitest';
import { typeset } from '../../test/words.ts';
import { holdableWords, wholeWordAt } from './holdable.ts';
import { copyText } from './join.ts';

it('parts words at a dash, and copies them as they were', () => {
  const words = holdableWords(typeset('rarely—except well-known 3–5 微分'), 0.7);
  expect(words.map(({ text }) => text)).toEqual(['rarely', '—', 'except', 'well-known', '3–5', '微', '分']);
  expect(words[2]!.rect.x).toBeCloseTo(words[1]!.rect.x + words[1]!.rect.w);
  expect(copyText(words)).toBe('rarely—except well-known 3–5 微分');
});

it('takes the whole of a broken word from either part', () => {
  const words = typeset('a compu-', 'tation ends -', 'here');
  expect(words.map((_, at) => wholeWordAt(words, at).join('…'))).toEqual(['0…0', '1…2', '1…2', '3…3', '4…4', '5…5']);
});
