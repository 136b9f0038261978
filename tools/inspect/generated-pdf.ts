// For tests: PDFs written object by object, and read from memory.
import type { ByteSource } from '@reader/djvu';
import { PDFDocument, type PDFContext, type PDFPage } from 'pdf-lib';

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
