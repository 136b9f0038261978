import { expect, it } from 'vitest';
import { legibilityOf } from './legibility.ts';

const misread = (text: string, encoding: string) => new TextDecoder(encoding).decode(new TextEncoder().encode(text));

it.each([
  ['Let f(x) = 2x + 1.', 'sound'],
  ['Sums . . . . . . . . . . . . . . . . . . 3', 'sound'],
  ['積分', 'sound'],
  ['Það er óþarft að éta; hőmérő, déjà vu à l’été, määräää', 'sound'],
  ['( a + b ) = ( − ) ∑ ∫ ≤ ≥', 'sound'],
  [' ', 'empty'],
  ['\uFFFD\uFFFD\uFFFD \uE001\uE002\uE003 a', 'garbled'],
  ['!"#$% &\'()*+ ,-', 'garbled'],
  ['Òåîðåìà 3. Ïóñòü f(x) = sin x íåïðåðûâíà', 'garbled'],
  ['Ôï èåþñçìá ôïõ Ðõèáãüñá', 'garbled'],
  [misread('Теорема о чайнике верна', 'windows-1252'), 'garbled'],
  [misread('Le théorème général est démontré plus loin', 'windows-1252'), 'flawed'],
  ['Le th\uFFFDor\uFFFDme est vrai', 'flawed'],
])('takes %j for %s', (text, legibility) => {
  expect(legibilityOf(text)).toBe(legibility);
});
