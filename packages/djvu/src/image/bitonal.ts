import { loadKernels, runJob } from '../kernels.ts';
import type { DrawRequest, Picture, Size } from '../types.ts';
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
function maskOf({ width, height, data }: PackedImage, spare: ArrayBufferLike | undefined): Uint8Array {
  const stride = runJob((kernels) => kernels.maskStride(width));
  const rowBytes = Math.ceil(width / 8);
  const fits = spare && spare.byteLength >= stride * height;
  const mask = fits ? new Uint8Array(spare, 0, stride * height).fill(0) : new Uint8Array(stride * height);
  for (let row = 0; row < height; row++) {
    const end = Math.min(data.length, (row + 1) * rowBytes);
    for (let from = row * rowBytes, to = (height - 1 - row) * stride; from < end; from++, to++)
      mask[to] = TO_MASK_BYTE[data[from]!]!;
  }
  return mask;
}

/** `turns` are quarter turns, anticlockwise. */
export type DrawBitonal = (
  image: PackedImage,
  request: DrawRequest & { turns?: number },
  into?: Uint8ClampedArray<ArrayBuffer>,
) => Picture;

/** Lends the drawing of DjVu's print to any black-and-white image. The last image stays converted. */
export async function loadBitonal(): Promise<DrawBitonal> {
  await loadKernels();
  let last: { image: PackedImage; mask: Uint8Array } | undefined;
  return (image, request, into) => {
    if (last?.image !== image) last = { image, mask: maskOf(image, last?.mask.buffer) };
    const print = { data: last.mask, palette: null };
    return drawSheet(
      { info: { ...plainInfo(image), turns: request.turns ?? 0 }, print, background: null, foreground: null },
      request,
      into,
    );
  };
}
