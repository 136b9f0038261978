// For tests: PDFs written object by object, and read from memory.
import type { ByteSource } from '@reader/djvu';
import type { Picture, Rect } from '@reader/pages';
import { type BookDocument, wholeSheet } from '@reader/viewer/engine/documents/document.ts';
import { PDFDocument, type PDFContext, type PDFPage } from 'pdf-lib';
import { NEVER_CANCELLED } from './open.ts';
import { openPdf } from './pdf.ts';

type Entries = Parameters<PDFContext['stream']>[1];

export interface PageContent {
  /** The content stream, in Latin-1. */
  contents: string;
  /** Further entries of the page's dictionary, such as Resources and Annots. */
  entries?: Entries;
}

export const PAGE_SIDE = 300;

export function addPage(pdf: PDFDocument, { contents, entries }: PageContent): PDFPage {
  const { context } = pdf;
  const page = pdf.addPage([PAGE_SIDE, PAGE_SIDE]);
  const all = context.obj({ ...entries, Contents: context.register(context.stream(contents)) });
  for (const [key, value] of all.entries()) page.node.set(key, value);
  return page;
}

export async function generatePdf(write: (pdf: PDFDocument, context: PDFContext) => unknown): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  await write(pdf, pdf.context);
  return pdf.save({ useObjectStreams: false, updateFieldAppearances: false, objectsPerTick: Infinity });
}

/** `reads` gains the length of each read. */
export function sourceOf(bytes: Uint8Array): ByteSource & { reads: number[] } {
  const reads: number[] = [];
  async function read(offset: number, length: number): Promise<Uint8Array> {
    reads.push(length);
    return bytes.slice(offset, offset + length);
  }
  return { size: bytes.length, read, reads };
}

export const openGenerated = async (write: Parameters<typeof generatePdf>[0]): Promise<BookDocument> =>
  openPdf(sourceOf(await generatePdf(write)));

/** The first sheet, whole unless a region is given. */
export async function pictureOf(book: BookDocument, side: number, region?: Rect): Promise<Picture> {
  const whole = wholeSheet(0, { width: side, height: side });
  const { data, width, height } = await book.draw({ ...whole, region: region ?? whole.region }, NEVER_CANCELLED);
  return { data, width, height };
}

export const colourAt = ({ data, width }: Picture, x: number, y: number): number[] => [
  ...data.subarray(4 * (y * width + x)).subarray(0, 3),
];

/** The mean difference of a channel, out of 255, between a picture and that part of a larger one. */
export function differenceOf(part: Picture, whole: Picture, { x, y } = { x: 0, y: 0 }): number {
  let sum = 0;
  for (let row = 0; row < part.height; row++) {
    const [from, to] = [4 * row * part.width, 4 * ((y + row) * whole.width + x)];
    for (let at = 0; at < 4 * part.width; at++) sum += Math.abs(part.data[from + at]! - whole.data[to + at]!);
  }
  return sum / (3 * part.width * part.height);
}
