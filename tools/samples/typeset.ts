import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import katex from 'katex';
import { PDFDocument, PDFHexString, PDFName } from 'pdf-lib';
import { chromiumLaunch } from '../../e2e/support/browser.ts';
import { figures } from './figures.ts';
import { type Line, printedLines } from './printed-lines.ts';

export const TITLE = 'Sums, Slopes and Areas';
export const AUTHOR = 'DjVu PDF Reader';
export const SUBJECT = 'Calculus';

export interface Heading {
  id: string;
  title: string;
  level: string;
  /** From 1. */
  page: number;
}

const beside = (name: string): string => readFileSync(join(import.meta.dirname, name), 'utf8');
const source = beside('book.html');

const face = (file: string, description: string): string =>
  `@font-face { font-family: Literata; ${description}; src: url(${import.meta.resolve(`@expo-google-fonts/literata/${file}/Literata_${file}.ttf`)}) }`;

function html(headings: Heading[]): string {
  const contents = headings
    .map(({ id, title, level, page }) => `<a class="entry ${level}" href="#${id}"><span>${title}</span>${page}</a>`)
    .join('');
  const body = source
    // Break points before common endings give the book some line-end hyphens.
    .replace(/(?<=<p>.*\b[a-z]{4,})(?=(?:tion|tive|ment|cient|ing|ly)s?\b)(?![^<]*>)/g, '&shy;')
    .replace(/(\$\$?)(.+?)\1/g, (_, fence: string, tex: string) =>
      katex.renderToString(tex, { displayMode: fence === '$$', output: 'html' }),
    )
    .replace(/\{\{(\w+)\}\}/g, (_, name: string) => figures[name] ?? contents);
  const faces = [
    face('400Regular', ''),
    face('400Regular_Italic', 'font-style: italic'),
    face('700Bold', 'font-weight: bold'),
  ];
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${TITLE}</title>
    <link rel="stylesheet" href="${import.meta.resolve('katex/dist/katex.css')}">
    <style>${faces.join('')}${beside('book.css')}</style>${body}`;
}

function headingsIn(pages: Line[][]): Heading[] {
  const squeezed = (text: string): string => text.replaceAll(' ', '');
  return [...source.matchAll(/<(h[12]) id="(\w+)">(.+?)</g)].map(([, level = '', id = '', title = '']) => {
    const holds = (lines: Line[]): boolean =>
      lines.some((line) => line.map((word) => word.text).join('') === squeezed(title));
    return { id, title, level, page: pages.findLastIndex(holds) + 1 };
  });
}

async function withMetadata(printed: Buffer, headings: Heading[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(printed, { updateMetadata: false });
  pdf.setTitle(TITLE);
  pdf.setAuthor(AUTHOR);
  pdf.setSubject(SUBJECT);
  pdf.setCreator(AUTHOR);
  const { context } = pdf;
  const root = context.nextRef();
  const refs = headings.map(() => context.nextRef());
  const parentOf = (i: number): number =>
    headings[i]!.level === 'h1' ? -1 : headings.findLastIndex((h, j) => j < i && h.level === 'h1');
  const childrenOf = (parent: number): typeof refs => refs.filter((_, i) => parentOf(i) === parent);
  const ends = (children: typeof refs): object =>
    children.length ? { First: children[0], Last: children.at(-1), Count: children.length } : {};
  headings.forEach(({ id, title }, i) => {
    const siblings = childrenOf(parentOf(i));
    const position = siblings.indexOf(refs[i]!);
    const links = { Parent: refs[parentOf(i)] ?? root, Prev: siblings[position - 1], Next: siblings[position + 1] };
    context.assign(
      refs[i]!,
      context.obj({ Title: PDFHexString.fromText(title), Dest: id, ...links, ...ends(childrenOf(i)) }),
    );
  });
  context.assign(root, context.obj({ Type: 'Outlines', ...ends(childrenOf(-1)) }));
  pdf.catalog.set(PDFName.of('Outlines'), root);
  return pdf.save();
}

/** Prints the book twice: the first pass finds the page numbers for its contents. */
export async function typeset(pdfPath: string, scratch: string): Promise<Heading[]> {
  const browser = await chromium.launch(chromiumLaunch());
  const page = await browser.newPage();
  async function print(headings: Heading[]): Promise<Buffer> {
    writeFileSync(join(scratch, 'book.html'), html(headings));
    await page.goto(pathToFileURL(join(scratch, 'book.html')).href);
    await page.evaluate(() => document.fonts.ready);
    return page.pdf({ path: pdfPath, preferCSSPageSize: true, printBackground: true });
  }
  await print(headingsIn([]));
  const headings = headingsIn(printedLines(pdfPath));
  writeFileSync(pdfPath, await withMetadata(await print(headings), headings));
  await browser.close();
  return headings;
}
