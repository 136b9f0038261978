import { writeFileSync } from 'node:fs';
import { PDFDocument, StandardFonts } from 'pdf-lib';

/** A PDF with these lines on each page, under a running head and over the page's number. */
export async function writePrintedBook(path: string, pages: string[][]): Promise<string> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  pages.forEach((lines, at) => {
    const page = pdf.addPage([300, 300]);
    page.drawText('Of Kettles', { font, size: 10, x: 125, y: 280 });
    page.drawText(lines.join('\n'), { font, size: 14, lineHeight: 20, x: 20, y: 240 });
    page.drawText(String(at + 1), { font, size: 10, x: 147, y: 12 });
  });
  writeFileSync(path, await pdf.save());
  return path;
}

export const KETTLE_PAGES = [
  [
    'A kettle boils rarely—except on a stove. Its lid',
    'is fitted by Trace-',
    'Monkey, and is heat-',
    'proof. Then the tempe-',
  ],
  ['rature climbs until the lid', 'starts to rattle on its rim.'],
  ...Array.from({ length: 20 }, (_, at) => [`Nothing is said on leaf ${'abcdefghijklmnopqrst'[at]}.`]),
  ['The heat is proof enough for TraceMonkey.'],
];
