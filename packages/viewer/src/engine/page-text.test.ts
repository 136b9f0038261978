import { expect, test } from 'vitest';
import { pageTextOf } from './page-text.ts';

const CUT = { top: 0.5, bottom: 0.5 };
const SIZE = { width: 600, height: 400 };

/** A bar ends a line. The words run across the left half, and the last lies on the right. */
const WORDS = ['One.', 'Two|', 'three.|', 'Four|', 'Opposite|'].map((text, at) => ({
  text: text.replace('|', ''),
  rect: { x: at < 4 ? at / 10 : 0.7, y: 0.1, w: 0.08, h: 0.02 },
  endsLine: text.endsWith('|'),
}));

test('passages hold one side, and end where a sentence ends with its line', () => {
  expect(pageTextOf(WORDS, [], 'left', CUT, SIZE).passages.map(({ text }) => text)).toEqual([
    'One. Two three.',
    'Four',
  ]);
});

test('a link is named by the words under it, or else by where it leads', () => {
  const bare = { x: 0.1, y: 0.8, w: 0.1, h: 0.02 };
  const links = [
    { rect: { x: 0.1, y: 0.1, w: 0.18, h: 0.02 }, target: { url: 'https://example.org/a' } },
    { rect: bare, target: { url: 'https://example.org/b' } },
    { rect: bare, target: { place: { sheet: 6, x: 0, y: 0 } } },
  ];
  const names = pageTextOf(WORDS, links, 'whole', CUT, SIZE).links.map(({ name }) => name);
  expect(names).toEqual(['Two three.', 'https://example.org/b', '7']);
});
