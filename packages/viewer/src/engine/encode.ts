import { fromUint8Array } from 'js-base64';
import type { EncodedImage } from '../protocol/index.ts';

const JPEG_QUALITY = 0.86;

/** For workers only. On a page, Chromium encodes in idle time, and waits a second for it while nothing is drawn. */
export async function encodeCanvas(canvas: OffscreenCanvas): Promise<EncodedImage> {
  const { width, height } = canvas;
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { base64: fromUint8Array(new Uint8Array(await blob.arrayBuffer())), type: 'image/jpeg', width, height };
}
