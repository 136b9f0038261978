// A PDF with one large black-and-white image, and where its ink should be.
import type { Matrix, Picture } from '@reader/pages';
import {
  concatTransformationMatrix,
  drawObject,
  PDFDocument,
  popGraphicsState,
  pushGraphicsState,
  rgb,
  setFillingRgbColor,
} from 'pdf-lib';

export const SIDE = 300;
/** Not a whole number of bytes wide, and large enough to stay packed. */
const IMAGE = { width: 603, height: 450 };
export const BLOCK = 37;

/** Blocks with no symmetry, so that any flip or turn shows. */
export const isInk = (x: number, y: number): boolean =>
  (Math.floor(x / BLOCK) ** 2 + 3 * Math.floor(y / BLOCK)) % 5 < 2;

function packed(rows: number, inkBit: 0 | 1): Uint8Array {
  const rowBytes = Math.ceil(IMAGE.width / 8);
  const data = new Uint8Array(rowBytes * rows);
  for (let y = 0; y < rows; y++)
    for (let x = 0; x < IMAGE.width; x++)
      if (isInk(x, y) === (inkBit === 1)) data[y * rowBytes + (x >> 3)]! |= 0x80 >> (x & 7);
  return data;
}

interface Choices {
  isStencil?: boolean;
  inkBit?: 0 | 1;
  /** Fewer than the image has cuts it short. */
  rows?: number;
}

/** The image lies on a green page, and a stencil is painted red. */
export async function pdfWith(
  matrix: Matrix,
  { isStencil = false, inkBit = 0, rows = IMAGE.height }: Choices = {},
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([SIDE, SIDE]);
  const image = pdf.context.flateStream(packed(rows, inkBit), {
    Subtype: 'Image',
    Width: IMAGE.width,
    Height: IMAGE.height,
    BitsPerComponent: 1,
    Decode: [inkBit, 1 - inkBit],
    ...(isStencil ? { ImageMask: true } : { ColorSpace: 'DeviceGray' }),
  });
  const name = page.node.newXObject('Scan', pdf.context.register(image));
  page.drawRectangle({ width: SIDE, height: SIDE, color: rgb(0, 1, 0) });
  page.pushOperators(
    pushGraphicsState(),
    setFillingRgbColor(1, 0, 0),
    concatTransformationMatrix(...matrix),
    drawObject(name),
    popGraphicsState(),
  );
  return pdf.save();
}

export function colourAt({ data, width }: Picture, [a, b, c, d, e, f]: Matrix, x: number, y: number): number[] {
  const [u, v] = [x / IMAGE.width, 1 - y / IMAGE.height];
  const [column, row] = [a * u + c * v + e, SIDE - (b * u + d * v + f)].map((at) => Math.floor((at * width) / SIDE));
  return [...data.subarray(4 * (row! * width + column!)).subarray(0, 3)];
}

/** Of each block, in pixels of the image. */
export const MIDDLES = Array.from({ length: 16 * 12 }, (_, at) => [(at % 16) + 0.5, Math.floor(at / 16) + 0.5]).map(
  ([x, y]) => [x! * BLOCK, y! * BLOCK] as const,
);
