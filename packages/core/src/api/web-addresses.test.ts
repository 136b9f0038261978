import { expect, it } from 'vitest';
import { fileNameInUrl, isWebAddress, mayBeBookFile, searchPageUrl } from './web-addresses.ts';

it('keeps a query as text in a search address', () => {
  expect(new URL(searchPageUrl('books', 'a&b=#c/é')).searchParams.get('q')).toBe('a&b=#c/é');
});

it('takes only http and https for the web', () => {
  const addresses = ['HTTPS://a.example', 'javascript:alert(1)', 'file:///a.pdf', 'intent://x', 'http://'];
  expect(addresses.filter(isWebAddress)).toEqual(['HTTPS://a.example']);
});

it.each([
  ['https://a.example/books/%D0%A2%D0%BE%D0%BC%201.DjVu?download=1#p', true, 'Том 1.DjVu'],
  ['https://a.example/pdf/2701.00001v1', true, '2701.00001v1'],
  ['https://a.example/100%.pdf', true, '100%.pdf'],
  ['https://a.example/search?q=optics.pdf', false, 'search'],
  ['https://files.pdf', false, ''],
])('reads %s', (url, book, name) => {
  expect([mayBeBookFile(url), fileNameInUrl(url)]).toEqual([book, name]);
});
