// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- no import can bring in an ambient module
/// <reference path="./jpeg-library.d.ts" />
import { damaged, overLimit } from '../errors.ts';
import { LIMITS } from '../limits.ts';
import type { Size } from '../types.ts';
import { type Layer, LayerCoding, reductionOf } from './layer.ts';

function valid<T>(read: () => T | null): T {
  try {
    const result = read();
    if (result) return result;
  } catch {
    // The library fails in many ways, which all mean the same here.
  }
  throw damaged('a JPEG layer is not valid');
}

export async function decodeJpeg(chunk: Uint8Array, sheet: Size): Promise<Layer> {
  // Few books have JPEG layers, so the library starts only when one does.
  const library = await import('pdfjs-dist/legacy/image_decoders/pdf.image_decoders.mjs');
  library.setVerbosityLevel(library.VerbosityLevel.ERRORS);
  const { width, height } = valid(() => library.JpegImage.canUseImageDecoder(chunk));
  const reduction = reductionOf({ width, height }, sheet);
  if (width * height > LIMITS.jpegPixels) throw overLimit(`a JPEG layer of ${width} × ${height} pixels`);
  const samples = valid(() => {
    const image = new library.JpegImage();
    image.parse(chunk);
    return image.getData({ width, height });
  });

  const planes = samples.length === width * height ? 1 : 3;
  const data = new Uint8Array(width * height * planes);
  for (let y = 0, to = 0; y < height; y++) {
    const row = (height - 1 - y) * width * planes;
    for (let plane = 0; plane < planes; plane++) {
      for (let x = 0; x < width; x++) data[to++] = samples[row + x * planes + plane]!;
    }
  }
  return { data, coding: LayerCoding.rows, width, height, planes, reduction };
}
