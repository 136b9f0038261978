// pdf.js's legacy build uses these, which iOS 16.4 lacks.
import 'core-js/actual/array-buffer/transfer-to-fixed-length.js';
import 'core-js/actual/promise/with-resolvers.js';
import { openPdfDocument } from '../documents/pdf/document.ts';
import type { PdfPlatform } from '../documents/pdf/platform.ts';
import { createBookTasks } from './book-tasks.ts';
import { page, serve } from './serve.ts';

// A message to ourselves yields at once, where a timer would wait.
const paused: (() => void)[] = [];
const { port1, port2 } = new MessageChannel();
port1.onmessage = () => paused.shift()!();

// Chromium frees a buffer at once when it is sent to a closed port. WebKit would first copy it to another process.
const drain = new MessageChannel();
drain.port2.close();
const discard = (buffer: ArrayBuffer): void => drain.port1.postMessage(null, [buffer]);

// pdf.js shows an image's pixels as squares once it is enlarged past the screen's ratio, which a worker doesn't have.
Object.assign(self, { devicePixelRatio: 6 });

const { fonts } = self as unknown as { fonts: FontFaceSet };

const platform: PdfPlatform = {
  readData: page.readPacked,
  createCanvas: (width, height) => new OffscreenCanvas(width, height),
  decodeJpeg: (file) => createImageBitmap(file),
  addFont: async (family, file, descriptors) =>
    fonts.add(await new FontFace(family, file as Uint8Array<ArrayBuffer>, descriptors).load()),
  fonts,
  pause: (resume) => port2.postMessage(paused.push(resume)),
  discard: navigator.userAgent.includes('Chrome/') ? discard : undefined,
};

serve(createBookTasks(page.read, (source, opening) => openPdfDocument(source, opening, platform)));
