import jpeg from 'jpeg-js';
import { damaged, overLimit } from '../errors.ts';
import { LIMITS } from '../limits.ts';
import type { Size } from '../types.ts';
import { type Layer, LayerCoding, reductionOf } from './layer.ts';

function decodeRgb(chunk: Uint8Array, sheet: Size): Size & { data: Uint8Array } {
  const sheetPixels = sheet.width * sheet.height;
  const maxResolutionInMP = (Math.min(sheetPixels, LIMITS.jpegPixels) + 1) / 1e6;
  try {
    return jpeg.decode(chunk, { useTArray: true, formatAsRGBA: false, maxResolutionInMP });
  } catch (error) {
    const isLarge = String(error).includes('limit exceeded') && sheetPixels > LIMITS.jpegPixels / 2;
    throw isLarge ? overLimit('a JPEG layer') : damaged('a JPEG layer is not valid');
  }
}

export function decodeJpeg(chunk: Uint8Array, sheet: Size): Layer {
  const { width, height, data: rgb } = decodeRgb(chunk, sheet);
  const reduction = reductionOf({ width, height }, sheet);
  const data = new Uint8Array(width * height * 3);
  for (let y = 0, from = 0; y < height; y++) {
    const row = (height - 1 - y) * width * 3;
    for (let to = row; to < row + width; to++) {
      data[to] = rgb[from++]!;
      data[to + width] = rgb[from++]!;
      data[to + 2 * width] = rgb[from++]!;
    }
  }
  return { data, coding: LayerCoding.rows, width, height, planes: 3, reduction };
}
