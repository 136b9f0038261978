import { overLimit } from '../errors.ts';
import { type Address, copyIn, type Kernels, runJob } from '../kernels.ts';
import { LIMITS } from '../limits.ts';
import type { DrawRequest, Picture, Rect, Size } from '../types.ts';
import { type SheetInfo, STANDARD_GAMMA, turnedRect, turnedSize } from './info.ts';
import type { Layer } from './layer.ts';
import type { Print } from './print.ts';

export interface SheetLayers {
  info: SheetInfo;
  print: Print | null;
  background: Layer | null;
  foreground: Layer | null;
}

const PIXEL_BYTES = 4;
/** A picture is drawn in bands of about this many pixels, so that the kernels' memory stays small. */
const BAND_PIXELS = 256 * 1024;
const FEWEST_BAND_ROWS = 64;
/** What `drawBand` may write past a band's end. */
const BAND_SPARE_BYTES = 64;
/** On a photograph the letters are in the wavelets, and one sample to a pixel would leave them soft. */
const PHOTO_DENSITY = 1.25;

function checkRequest({ width, height }: Size, { x, y, w, h }: Rect): void {
  const isWhole = [width, height, x, y, w, h].every((value) => value === (value | 0));
  if (!isWhole || x < 0 || y < 0 || w < 1 || h < 1 || x + w > width || y + h > height) {
    throw new RangeError('The region to draw must be whole pixels inside the given size');
  }
  if (w * h > LIMITS.drawnPixels) throw overLimit(`a picture of ${w} × ${h} pixels`);
}

function gammaTable(gamma: number): Uint8Array | null {
  if (gamma === STANDARD_GAMMA) return null;
  return Uint8Array.from({ length: 256 }, (_, value) => Math.round(255 * (value / 255) ** (gamma / STANDARD_GAMMA)));
}

function opaqueColours(palette: Uint8Array, gamma: Uint8Array | null): Uint8Array {
  const colours = new Uint8Array((palette.length / 3) * PIXEL_BYTES).fill(255);
  palette.forEach((value, i) => {
    colours[Math.floor(i / 3) * PIXEL_BYTES + 2 - (i % 3)] = gamma ? gamma[value]! : value;
  });
  return colours;
}

function loadLayers(kernels: Kernels, sheet: SheetLayers, view: Address): [Address, Address, Address] {
  const gamma = gammaTable(sheet.info.gamma);
  const load = (layer: Layer | null, smooth: boolean): Address => {
    if (!layer) return 0;
    const { data, coding, width, height, planes, reduction } = layer;
    const table = gamma ? copyIn(kernels, gamma) : 0;
    const loaded = kernels.createLayer(copyIn(kernels, data), coding, width, height, planes, table);
    kernels.fitLayer(loaded, view, reduction, smooth, sheet.print ? 1 : PHOTO_DENSITY);
    return loaded;
  };
  const { print } = sheet;
  const palette = print?.palette ? copyIn(kernels, opaqueColours(print.palette, gamma)) : 0;
  return [
    load(sheet.background, true),
    print ? kernels.createPrint(view, copyIn(kernels, print.data), palette) : 0,
    // Smoothing a foreground would bleed one word's colour into the next.
    load(sheet.foreground, false),
  ];
}

/** Where the kernel puts a band's bottom left pixel, the one to its right and the one above, as stored. */
function bandSteps(band: Size, turns: number): [origin: number, columnStep: number, rowStep: number] {
  const offsetOf = (x: number, up: number): number => {
    const pixel = turnedRect({ x, y: band.height - 1 - up, w: 1, h: 1 }, band, turns);
    return (pixel.y * turnedSize(band, turns).width + pixel.x) * PIXEL_BYTES;
  };
  const origin = offsetOf(0, 0);
  return [origin, offsetOf(1, 0) - origin, offsetOf(0, 1) - origin];
}

function paste(picture: Picture, pixels: Uint8ClampedArray, { x, y, w, h }: Rect): void {
  const rowBytes = w * PIXEL_BYTES;
  if (w === picture.width) return picture.data.set(pixels, y * rowBytes);
  for (let row = 0; row < h; row++) {
    picture.data.set(
      pixels.subarray(row * rowBytes, (row + 1) * rowBytes),
      ((y + row) * picture.width + x) * PIXEL_BYTES,
    );
  }
}

export function drawSheet(sheet: SheetLayers, request: DrawRequest, into?: Uint8ClampedArray<ArrayBuffer>): Picture {
  const { size, region = { x: 0, y: 0, w: size.width, h: size.height } } = request;
  checkRequest(size, region);
  const byteLength = region.w * region.h * PIXEL_BYTES;
  if (into && into.length < byteLength) throw new RangeError('The buffer is too small for the region');
  const data = into?.subarray(0, byteLength) ?? new Uint8ClampedArray(byteLength);
  const picture = { width: region.w, height: region.h, data };

  const { width, height, turns } = sheet.info;
  const stored = turnedSize(size, turns);
  const { x, y, w, h } = turnedRect(region, size, 4 - turns);
  const bandRows = Math.min(h, Math.max(FEWEST_BAND_ROWS, Math.floor(BAND_PIXELS / w)));
  runJob((kernels) => {
    const view = kernels.createView(width, height, width / stored.width, height / stored.height, x, w);
    const layers = loadLayers(kernels, sheet, view);
    const buffer = kernels.take(w * bandRows * PIXEL_BYTES + BAND_SPARE_BYTES);
    for (let top = 0; top < h; top += bandRows) {
      const rows = Math.min(bandRows, h - top);
      const [origin, ...steps] = bandSteps({ width: w, height: rows }, turns);
      kernels.drawBand(view, ...layers, stored.height - y - top - rows, rows, buffer + origin, ...steps);
      const pixels = new Uint8ClampedArray(kernels.memory.buffer, buffer, w * rows * PIXEL_BYTES);
      paste(picture, pixels, turnedRect({ x: 0, y: top, w, h: rows }, { width: w, height: h }, turns));
    }
  });
  return picture;
}
