// The parts of pdf.js's PDFImage that the deferred-images patch lets us use.
import type { PackedImage } from '@reader/djvu';
import type { Size } from '@reader/pages';
import { type Jpeg, readJpeg, wordAt } from './jpeg-header.ts';

export interface ParsedImage extends Size {
  /** Its stream. Only a JPEG's has `jpegOptions`, and `bytes` are the undecoded ones. */
  image: { bytes: Uint8Array; jpegOptions?: { colorTransform?: number } };
  /** The larger of its own size and its mask's. */
  drawWidth: number;
  drawHeight: number;
  bpc: number;
  numComps: number;
  /** A stencil has none. */
  colorSpace?: { name: string; getRgb(samples: number[], at: number): Uint8ClampedArray };
  /** Whether /Decode changes the samples. At one bit a pixel it swaps them. */
  needsDecode: boolean;
  matte: unknown;
  smask?: ParsedImage | null;
  /** An array names the colours that are clear. */
  mask?: ParsedImage | number[] | null;
  jpxDecoderOptions?: { reducePower: number; isIndexedColormap: boolean };
  getImageBytes(length: number, options: object): Promise<Uint8Array>;
  createImageData(
    forceRgba: boolean,
    asBitmap: boolean,
  ): Promise<Size & { bitmap?: ImageBitmap; data: Uint8ClampedArray | null; kind: number }>;
}

/** The DjVu kernels' limit. */
const LONGEST_PACKED_SIDE = 65_535;
const CODING_STYLE = 0xff52;
const START_OF_TILE = 0xff90;

const canBePacked = ({ bpc, numComps, width, height }: ParsedImage): boolean =>
  bpc === 1 && numComps === 1 && Math.max(width, height) <= LONGEST_PACKED_SIDE;

async function packed(image: ParsedImage, inkSample: number): Promise<PackedImage> {
  const { width, height } = image;
  const data = await image.getImageBytes(Math.ceil(width / 8) * height, {});
  if (inkSample !== Number(image.needsDecode)) for (let at = 0; at < data.length; at++) data[at]! ^= 255;
  return { width, height, data };
}

/** Null unless the image is plain black and white, in whatever colour space. */
export function asBlackAndWhite(image: ParsedImage): Promise<PackedImage> | null {
  if (!canBePacked(image) || image.smask || image.mask) return null;
  const colours = [0, 1].map((sample) => image.colorSpace?.getRgb([sample], 0).join());
  return colours.includes('0,0,0') && colours.includes('255,255,255') ? packed(image, colours.indexOf('0,0,0')) : null;
}

/** Takes away a mask of one bit a pixel, as a layered scan has for its print, and leaves the image its colours. */
export function takeMask(image: ParsedImage): (() => Promise<PackedImage>) | null {
  const mask = image.smask ?? image.mask;
  if (!mask || Array.isArray(mask) || !canBePacked(mask) || mask.matte) return null;
  const inkSample = image.smask ? 1 : 0;
  image.smask = image.mask = null;
  return () => packed(mask, inkSample);
}

/** Null unless a browser would show the image's JPEG as the PDF means it. */
export function asPlainJpeg({ image, colorSpace, numComps, needsDecode, smask, mask }: ParsedImage): Jpeg | null {
  if (!image.jpegOptions || needsDecode || smask || mask) return null;
  const isPlain = numComps === 1 ? colorSpace?.name === 'DeviceGray' : colorSpace?.name === 'DeviceRGB';
  const jpeg = isPlain && (numComps === 1 || image.jpegOptions.colorTransform !== 0) ? readJpeg(image.bytes) : null;
  return jpeg?.channels === numComps ? jpeg : null;
}

/** How often a JPEG 2000 image was halved when it was coded (ITU-T T.800, A.6.1). */
function waveletLevels(bytes: Uint8Array): number {
  let at = bytes.findIndex((_, index) => wordAt(bytes, index) === 0xff4f && wordAt(bytes, index + 2) === 0xff51) + 2;
  for (; at < bytes.length && wordAt(bytes, at) !== START_OF_TILE; at += 2 + wordAt(bytes, at + 2)) {
    if (wordAt(bytes, at) === CODING_STYLE) return bytes[at + 9] ?? 0;
  }
  return 0;
}

/** Has a JPEG 2000 image decoded at a size halved up to so many times. Samples that name colours can't be averaged. */
export function halveJpeg2000(image: ParsedImage, times: number): void {
  const options = image.jpxDecoderOptions;
  if (!options || options.isIndexedColormap || Array.isArray(image.mask)) return;
  for (
    const most = Math.min(times, waveletLevels(image.image.bytes));
    options.reducePower < most;
    options.reducePower++
  ) {
    image.width = Math.ceil(image.width / 2);
    image.height = Math.ceil(image.height / 2);
  }
}
