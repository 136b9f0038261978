import { expect, test } from 'vitest';
import {
  DEFAULT_SEARCHES,
  define,
  type DictionaryEntry,
  dictionaryFileOf,
  isSearchAddress,
  searchAddress,
  termOf,
  withoutOuterPunctuation,
} from './index.ts';

const entries = (part: DictionaryEntry[1], headwords: string): DictionaryEntry[] =>
  headwords.split(',').map((headword) => [headword, part, ['a meaning']]);

const ENTRIES = [
  ...entries('noun', 'matrix,axis,maximum,radius,half,identity,vector space,euler,sum,news'),
  ...entries('verb', 'derive,map,sum'),
  ...entries('adjective', 'naive,big,new'),
];

test.each([
  ['“Matrices,”', 'matrix noun'],
  ['axes', 'axis noun'],
  ['maxima', 'maximum noun'],
  ['radii', 'radius noun'],
  ['halves', 'half noun'],
  ['identities.', 'identity noun'],
  ['vector\nspaces', 'vector space noun'],
  ['Euler’s', 'euler noun'],
  ['sums', 'sum noun, sum verb'],
  ['derived', 'derive verb'],
  ['mapping', 'map verb'],
  ['naïve', 'naive adjective'],
  ['biggest', 'big adjective'],
  ['news', 'news noun'],
  ['constructor', ''],
  ['сумма', ''],
])('%s is defined as: %s', (selected, expected) => {
  const found = define(termOf(selected), (file) => ENTRIES.filter(([headword]) => dictionaryFileOf(headword) === file));
  expect(found.map(([headword, part]) => `${headword} ${part}`).join(', ')).toBe(expected);
});

test.each([
  ['“entropy,”', 'entropy'],
  ['(see entropy).', 'see entropy'],
  ['entropy);', 'entropy'],
  ['[Noether', 'Noether'],
  ['sin(x),', 'sin(x)'],
  ['(a+b)(a-b)', '(a+b)(a-b)'],
  ['[0, 1)', '[0, 1)'],
  ['n!', 'n!'],
  ['C#.', 'C#'],
  ['?', '?'],
])('%s is looked up as %s', (selected, expected) => expect(withoutOuterPunctuation(selected)).toBe(expected));

test('selected text stays one value of the address', () => {
  const address = new URL(searchAddress(DEFAULT_SEARCHES.knowledge, ' ∫ x&y=1 #$& %s\n\ud835 Я'));
  expect([...address.searchParams]).toEqual([['i', '∫ x&y=1 #$& %s Я']]);
  expect(new URL(searchAddress(DEFAULT_SEARCHES.web, '𝔸'.repeat(999))).searchParams.get('q')).toBe('𝔸'.repeat(300));
});

test('a search address is on the web, with the query after its host', () => {
  expect(Object.values(DEFAULT_SEARCHES).every(isSearchAddress)).toBe(true);
  const wrong = ['javascript:%s', 'https://example.org/', 'https://%s.example.org/', 'https://example.org%s/?q=%s'];
  expect(wrong.filter(isSearchAddress)).toEqual([]);
});
