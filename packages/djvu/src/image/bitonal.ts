import { loadKernels, runJob } from '../kernels.ts';
import type { DecodedSheet, Size } from '../types.ts';
import { drawSheet } from './draw.ts';
import { plainInfo } from './info.ts';

/** Rows of whole bytes from the top, with the leftmost pixel in the highest bit and 0 for ink: as PDF and TIFF store them. */
export interface PackedImage extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

const TO_MASK_BYTE = Uint8Array.from({ length: 256 }, (_, byte) =>
  [0, 1, 2, 3, 4, 5, 6, 7].reduce((ink, bit) => ink | (((~byte >> (7 - bit)) & 1) << bit), 0),
);

/** A mask as assembly/print.ts describes it. Rows that the data stops short of are blank. */
function maskOf({ width, height, data }: PackedImage): Uint8Array {
  const stride = runJob((kernels) => kernels.maskStride(width));
  const rowBytes = Math.ceil(width / 8);
  const mask = new Uint8Array(stride * height);
  for (let row = 0; row < height; row++) {
    const end = Math.min(data.length, (row + 1) * rowBytes);
    for (let from = row * rowBytes, to = (height - 1 - row) * stride; from < end; from++, to++)
      mask[to] = TO_MASK_BYTE[data[from]!]!;
  }
  return mask;
}

export type OpenBitonal = (image: PackedImage) => DecodedSheet['draw'];

/** Lends the drawing of DjVu's print to any black-and-white image. */
export async function loadBitonal(): Promise<OpenBitonal> {
  await loadKernels();
  return (image) => {
    const print = { data: maskOf(image), palette: null };
    const layers = { info: plainInfo(image), print, background: null, foreground: null };
    return (request, into) => drawSheet(layers, request, into);
  };
}
