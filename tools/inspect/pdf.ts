import { readFile } from 'node:fs/promises';
import { createCanvas, GlobalFonts, loadImage } from '@napi-rs/canvas';
import type { ByteSource } from '@reader/djvu';
import type { BookDocument, Opening } from '@reader/viewer/engine/documents/document.ts';
import { openPdfDocument } from '@reader/viewer/engine/documents/pdf/document.ts';
import type { PdfPlatform } from '@reader/viewer/engine/documents/pdf/platform.ts';
import { pdfDataFiles } from '../build/pdf-data.ts';

const pdfData = pdfDataFiles();

export const nodePlatform: PdfPlatform = {
  readData: async (name) => new Uint8Array(await readFile(pdfData.get(name)!)),
  decodeJpeg: async (file) => (await loadImage(Buffer.from(await file.arrayBuffer()))) as unknown as ImageBitmap,
  addFont: async (family, file) => GlobalFonts.register(Buffer.from(file), family),
  createCanvas: (width, height) => createCanvas(width, height) as unknown as OffscreenCanvas,
  pause: (resume) => resume(),
};

export const openPdf = (source: ByteSource, opening: Opening = {}): Promise<BookDocument> =>
  openPdfDocument(source, opening, nodePlatform);
