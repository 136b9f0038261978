// Makes the sample books. It needs Chromium, Poppler, qpdf and DjVuLibre, so its output is committed.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadImage } from '@napi-rs/canvas';
import { LOCKED, SAMPLES } from '../paths.ts';
import { addMetadata, addTextAndOutline, type Bookmark, encodePictures } from './encode-djvu.ts';
import { printedLines } from './printed-lines.ts';
import { cleanSheet, DPI, type PrintedPage, scannedSpread } from './sheets.ts';
import { AUTHOR, SUBJECT, TITLE, typeset } from './typeset.ts';

const scratch = mkdtempSync(join(tmpdir(), 'samples-'));
const headings = await typeset(SAMPLES.pdf, scratch);
const encryption = ['--encrypt', LOCKED.password, 'ownerpassword', '256', '--'];
execFileSync('qpdf', [...encryption, '--empty', '--pages', SAMPLES.pdf, '1', '--', LOCKED.path]);

const pages: PrintedPage[] = [];
for (const [i, lines] of printedLines(SAMPLES.pdf).entries()) {
  const only = ['-f', `${i + 1}`, '-l', `${i + 1}`];
  const png = execFileSync('pdftoppm', ['-png', '-r', `${DPI}`, ...only, SAMPLES.pdf], { maxBuffer: 2 ** 28 });
  pages.push({ image: await loadImage(png), lines });
}
if (pages.length % 2 !== 0) throw new Error(`The book has ${pages.length} pages, and spreads need an even number.`);

function bookmarks(pagesPerSheet: number): Bookmark[] {
  const chapters: Bookmark[] = [];
  for (const { title, level, page } of headings) {
    const siblings = level === 'h1' ? chapters : chapters.at(-1)!.children;
    siblings.push({ title, sheet: Math.ceil(page / pagesPerSheet), children: [] });
  }
  return chapters;
}

const describe = (path: string, edition: string): void =>
  addMetadata(path, { Title: `${TITLE} (${edition})`, Author: AUTHOR, Subject: SUBJECT });

const clean = pages.map(cleanSheet);
encodePictures(clean, SAMPLES.djvu, scratch);
addTextAndOutline(SAMPLES.djvu, clean, bookmarks(1));
describe(SAMPLES.djvu, 'DjVu');

const spreads = pages.flatMap((page, i) => (i % 2 ? [] : [scannedSpread(page, pages[i + 1]!, i / 2)]));
encodePictures(spreads, SAMPLES.scan, scratch);
copyFileSync(SAMPLES.scan, SAMPLES.scanWithText);
describe(SAMPLES.scan, 'scan');
addTextAndOutline(SAMPLES.scanWithText, spreads, bookmarks(2));
describe(SAMPLES.scanWithText, 'scan with text');

rmSync(scratch, { recursive: true });
