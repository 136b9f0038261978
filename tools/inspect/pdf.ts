import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import type { ByteSource } from '@reader/djvu';
import type { BookDocument, Opening } from '@reader/viewer/engine/documents/document.ts';
import { openPdfDocument } from '@reader/viewer/engine/documents/pdf/document.ts';
import { fromRoot } from '../paths.ts';

const FOLDERS: Record<string, string> = { '.bcmap': 'cmaps', '.wasm': 'wasm' };

export const openPdf = (source: ByteSource, opening: Opening = {}): Promise<BookDocument> =>
  openPdfDocument(source, opening, {
    async readData(name) {
      const folder = FOLDERS[extname(name)] ?? 'standard_fonts';
      return new Uint8Array(await readFile(fromRoot('node_modules', 'pdfjs-dist', folder, name)));
    },
    createCanvas: (width, height) => createCanvas(width, height) as unknown as OffscreenCanvas,
    pause: (resume) => resume(),
  });
