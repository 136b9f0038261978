import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { newAnnotation } from '../annotations/index.ts';
import type { Annotation } from '../records/index.ts';
import { type ExportContent, summaryParser, toHtml, toRtf, withQuote } from './index.ts';
import { escapeRtf } from './rtf-text.ts';

const MARKUP = String.raw`<script>alert("x")</script> &amp; {\b bold} \par }`;

function exported(text: string, changes: Partial<Annotation> = {}): ExportContent {
  const annotation = newAnnotation(
    { id: 'a', bookId: 'b', type: 'note', color: '#FEF08A' },
    { text, place: { sheet: 0, x: 0, y: 0 }, rects: [] },
  );
  const entry = { caption: text, annotation: { ...annotation, text, ...changes }, sheet: { width: 400, height: 600 } };
  return { title: text, books: [{ title: text, authors: [text], annotations: [entry] }] };
}

const tagsOf = (html: string): string[] => html.match(/<\/?\w+/g) ?? [];
const commandsOf = (rtf: string): string[] => rtf.replace(/\\[\\{}]|\\u-?\d+\?/g, '').match(/[{}]|\\[a-z]+/g) ?? [];

test('markup in a title, an author, a quote or a note adds no tag and no RTF command', () => {
  expect(tagsOf(toHtml(exported(MARKUP)))).toEqual(tagsOf(toHtml(exported('plain'))));
  expect(commandsOf(toRtf(exported(MARKUP)))).toEqual(commandsOf(toRtf(exported('plain'))));
});

test('RTF is ASCII, with signed UTF-16 units for the rest', () => {
  expect(escapeRtf('Яα語∑𝔸\n\t\u0000{')).toBe(String.raw`\u1071?\u945?\u-30050?\u8721?\u-10187?\u-8904?\line \tab \{`);
});

test('a drawing is an SVG in HTML, and in RTF a metafile whose records add up', () => {
  const points: [number, number, number][] = [
    [0.1, 0.1, 0.5],
    [0.6, 0.3, 0.9],
  ];
  const content = exported('x', { type: 'drawing', color: '#DC2626', strokes: [{ tool: 'pen', width: 0.01, points }] });
  expect(toHtml(content)).toMatch(/<svg [^>]*fill="#DC2626"[^>]*><path d="M/);
  const metafile = Buffer.from(/\\pichgoal\d+([^}]+)/.exec(toRtf(content))![1]!.replace(/\s/g, ''), 'hex');
  const types: number[] = [];
  for (let at = 18; at < metafile.length; at += 2 * metafile.readUInt32LE(at))
    types.push(metafile.readUInt16LE(at + 4));
  expect(metafile.readUInt32LE(6) * 2).toBe(metafile.length);
  expect(types.slice(-2)).toEqual([0x0325, 0]);
});

test('a summary runs no script and fetches nothing', () => {
  const markdown = '<img src=x onerror=go()>\n\n![a](https://example.org/a.png) [b](javascript:go()) [c](file:///c)';
  const html = toHtml({ title: 't', markdown });
  expect(html).not.toContain('<img');
  expect(html.match(/href="[^"]*"/g)).toEqual(['href="https://example.org/a.png"']);
});

test('RTF numbers a list as Markdown does, through nesting and empty items', () => {
  const rtf = toRtf({ title: 't', markdown: '3. a\n   - b\n3.\n3. c' });
  expect(rtf.match(/(\d+\.|\\bullet)\\tab \w?/g)).toEqual(['3.\\tab a', '\\bullet\\tab b', '4.\\tab ', '5.\\tab c']);
});

const marks = fc.array(fc.constantFrom(...'*_`~[]()<>&#+-=|!\\{}.1aя \n'.split(''), '&amp;', 'https://a.b', '```'));
const markdownish = marks.map((pieces) => pieces.join(''));

test('any Markdown gives RTF in ASCII whose groups close', async () => {
  await fc.assert(
    fc.property(markdownish, (markdown) => {
      const rtf = toRtf({ title: markdown, markdown });
      const count = (brace: string): number => commandsOf(rtf).filter((each) => each === brace).length;
      expect(rtf).toMatch(/^[\n -~]+$/);
      expect(count('{')).toBe(count('}'));
    }),
  );
});

test('an inserted quote is one block that reads as it was printed', async () => {
  await fc.assert(
    fc.property(markdownish, (quote) => {
      const tokens = summaryParser()
        .parse(withQuote('# Before', quote, 'p. 3'), {})
        .slice(3);
      expect(tokens.map(({ tag }) => tag)).toEqual(['blockquote', 'p', '', 'p', 'blockquote']);
      const read = tokens[2]!.children!.map(({ content }) => content).join('');
      expect(read).toBe(`${quote} (p. 3)`.replace(/\s+/g, ' ').trim());
    }),
  );
  expect(withQuote('one\ntwo', 'q', 'p. 1', 3)).toBe('one\n\n> q (p. 1)\n\ntwo');
});

test.each([
  ['a table', '| a | b |\n|---|---|\n| 1 | 2 |'],
  ['a list', '- a\n\n  more\n- b'],
  ['a code block', '```\na\n\nb\n```'],
  ['indented code', '    a\n    b'],
])('a quote goes after %s that holds the caret, and before one that follows it', (_, block) => {
  for (let at = 0; at <= block.length; at++)
    expect(withQuote(`${block}\n\nEnd`, 'q', 'p. 1', at)).toBe(`${block}\n\n> q (p. 1)\n\nEnd`);
  expect(withQuote(`Start\n\n${block}`, 'q', 'p. 1', 2)).toBe(`Start\n\n> q (p. 1)\n\n${block}`);
});

test('a quote does not fall into a code block that was left open', () => {
  expect(withQuote('```js\na', 'q', 'p. 1')).toBe('```js\na\n```\n\n> q (p. 1)\n\n');
});

test('right-to-left paragraphs run from the right, each by its own first letter', () => {
  const summary = { title: 't', markdown: '# משפט\n\n1. مبرهنة Cauchy\n2. Proof\n\nPlain שלום' };
  expect(toHtml(summary).match(/<\w+ dir="(rtl|ltr)"/g)).toEqual(['<h1 dir="rtl"', '<ol dir="rtl"', '<li dir="ltr"']);
  const paragraphs = toRtf(summary).split('\\pard').slice(2);
  expect(paragraphs.map((each) => each.includes('\\rtlpar'))).toEqual([true, true, false, false]);
  expect(paragraphs[1]).toMatch(/\{\\rtlch (\\u\d+\?){6}\} Cauchy/);
  expect(toRtf(exported('2. משפט')).match(/\\rtlpar/g)).toHaveLength(6);
});

test('a piece of the page stands in for a formula’s glyphs, in HTML and in RTF', () => {
  const content = exported('∑ x = 1', { type: 'scrap', text: null });
  if (!('books' in content)) throw new Error('It holds books');
  content.books[0]!.annotations[0]!.piece = {
    base64: '/9j/',
    width: 30,
    height: 9,
    rect: { x: 0, y: 0, w: 0.5, h: 0.1 },
  };
  expect(toHtml(content)).toContain('style="width: 240.0pt" src="data:image/jpeg;base64,/9j/"');
  expect(toHtml(content)).not.toContain('<blockquote');
  expect(toRtf(content)).toContain('\\jpegblip\\picw30\\pich9\\picwgoal4800\\pichgoal1440\nffd8ff}');
});
