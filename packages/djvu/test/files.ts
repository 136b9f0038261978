// Puts DjVu files together chunk by chunk, so that a test can make what no encoder would.
import jpeg from 'jpeg-js';
import { chunksAtStart } from '../src/container/chunks.ts';
import { type ByteSource, type DjvuDocument, openDjvu, type Picture, type Size } from '../src/index.ts';
import { bzz, run } from './djvulibre.ts';
import { lettering, netpbm, type Paint, scenery } from './pictures.ts';

export const bigEndian = (value: number, length: number): Buffer =>
  Buffer.from(value.toString(16).padStart(length * 2, '0'), 'hex');

const even = (bytes: Buffer): Buffer => Buffer.concat([bytes], bytes.length + (bytes.length % 2));

export function chunk(id: string, ...parts: (Uint8Array | string)[]): Buffer {
  const data = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([Buffer.from(id), bigEndian(data.length, 4), data]);
}

export const form = (kind: string, chunks: Buffer[]): Buffer =>
  chunk('FORM', kind, ...chunks.slice(0, -1).map(even), ...chunks.slice(-1));

export const fileOf = (outer: Buffer): Buffer => Buffer.concat([Buffer.from('AT&T'), outer]);

export const singleSheet = (...chunks: Buffer[]): Buffer => fileOf(form('DJVU', chunks));

export function info({ width, height }: Size, { dpi = 300, gamma = 2.2, turns = 0, version = 26 } = {}): Buffer {
  const rest = Uint8Array.of(version, 0, dpi % 256, dpi >> 8, gamma * 10, [1, 6, 2, 5][turns]!);
  return chunk('INFO', bigEndian(width, 2), bigEndian(height, 2), rest);
}

export interface Part {
  id: string;
  title?: string;
  /** A sheet unless this says otherwise. */
  role?: 'shared' | 'annotations';
  chunks: Buffer[];
}

export function bundle(parts: Part[]): Buffer {
  const forms = parts.map(({ role, chunks }) => form(role ? 'DJVI' : 'DJVU', chunks));
  const flags = parts.map(({ role, title }) => (role ? { shared: 0, annotations: 3 }[role] : 1) | (title ? 0x40 : 0));
  const names = parts.map(({ id, title }) => `${id}\0${title ? `${title}\0` : ''}`).join('');
  const lengths = forms.map(({ length }) => bigEndian(length, 3));
  const packed = bzz(Buffer.concat([...lengths, Buffer.from(flags), Buffer.from(names)]));
  let next = 'AT&TFORM....DJVMDIRM....'.length + 3 + 4 * parts.length + packed.length;
  const offsets = forms.map(({ length }) => {
    const offset = next + (next % 2);
    next = offset + length;
    return bigEndian(offset, 4);
  });
  const directory = chunk('DIRM', Uint8Array.of(0x81), bigEndian(parts.length, 2), ...offsets, packed);
  return fileOf(form('DJVM', [directory, ...forms]));
}

/** The chunks of a one-page file other than its size, renamed if asked. */
export const layersIn = (file: Buffer, id?: string): Buffer[] =>
  chunksAtStart(file.subarray(4))
    .filter((found) => found.id !== 'INFO')
    .map((found) => chunk(id ?? found.id, found.data));

export const photoFile = (size: Size, options = '-slice 74+13+10', paint = scenery, channels: 1 | 3 = 3): Buffer =>
  run(`c44 ${options} in out`, { in: netpbm(size, channels, paint) });

export const mask = (size: Size, options = '-lossless', paint = lettering): Buffer =>
  layersIn(run(`cjb2 ${options} in out`, { in: netpbm(size, 1, paint) }))[0]!;

export const reduced = ({ width, height }: Size, by: number): Size => ({
  width: Math.ceil(width / by),
  height: Math.ceil(height / by),
});

export const waveletLayer = (id: string, size: Size, paint: Paint, channels: 1 | 3 = 3): Buffer[] =>
  layersIn(photoFile(size, id === 'FG44' ? '-slice 100' : '-slice 74+13+10', paint, channels), id);

export function jpegLayer(id: string, { width, height }: Size, paint: Paint): Buffer {
  const data = Uint8Array.from({ length: width * height * 4 }, (_, i) =>
    paint((i >> 2) % width, Math.floor(i / 4 / width), i % 4),
  );
  return chunk(id, jpeg.encode({ width, height, data }, 90).data);
}

/** Letters in several colours, some of which touch. */
export const paletteFile = (size: Size): Buffer =>
  run('cpaldjvu -bgwhite in out', {
    in: netpbm(size, 3, (x, y, channel) => lettering(x, y, 0) || (((x >> 5) + (y >> 4) * channel) % 3) * 100),
  });

/** The G4 data that `ddjvu` writes into a TIFF file. */
function faxStripe(size: Size, paint: Paint): Buffer {
  const tiff = run('ddjvu -format=tiff in out', { in: singleSheet(info(size), mask(size, '-lossless', paint)) });
  const field = (tag: number): number => {
    let entry = tiff.readUInt32LE(4) + 2;
    while (tiff.readUInt16LE(entry) !== tag) entry += 12;
    return tiff.readUInt32LE(entry + 8);
  };
  const [stripOffset, stripLength] = [field(273), field(279)];
  return tiff.subarray(stripOffset, stripOffset + stripLength);
}

export function faxMask({ width, height }: Size, paint: Paint, { inverted = false, stripeRows = 0 } = {}): Buffer {
  const body = [stripeRows ? bigEndian(stripeRows, 2) : faxStripe({ width, height }, paint)];
  for (let top = 0; stripeRows && top < height; top += stripeRows) {
    const stripe = faxStripe({ width, height: Math.min(stripeRows, height - top) }, (x, y) => paint(x, top + y, 0));
    body.push(bigEndian(stripe.length, 4), stripe);
  }
  const flags = Uint8Array.of(Number(inverted) + (stripeRows ? 2 : 0));
  return chunk('Smmr', 'MMR', flags, bigEndian(width, 2), bigEndian(height, 2), ...body);
}

/** Counts what is asked of it, and refuses a read outside the file. */
export function sourceOf(file: Uint8Array): ByteSource & { reads: number; bytesRead: number } {
  return {
    size: file.length,
    reads: 0,
    bytesRead: 0,
    async read(offset, length) {
      if (offset < 0 || length < 1 || offset + length > file.length) throw new Error('A read outside the file');
      this.reads++;
      this.bytesRead += length;
      return Uint8Array.from(file.subarray(offset, offset + length));
    },
  };
}

export const open = (file: Uint8Array): Promise<DjvuDocument> => openDjvu(sourceOf(file));

export async function drawn(file: Uint8Array, sheet = 0, size?: Size): Promise<Picture> {
  const decoded = await (await open(file)).decode(sheet);
  return decoded.draw({ size: size ?? decoded });
}
