import { ByteReader } from '../container/byte-reader.ts';
import { damaged } from '../errors.ts';
import { copyInStream, copyOut, runJob } from '../kernels.ts';
import type { Size } from '../types.ts';
import { type Layer, LayerCoding, reductionOf } from './layer.ts';

interface WaveletHeader extends Pick<Layer, 'width' | 'height' | 'planes' | 'coding'> {
  /** How many slices pass before the colour planes start. */
  chromaDelay: number;
  /** What follows the header. */
  stream: Uint8Array;
}

const GREY = 0x80;
const FULL_CHROMA = 0x80;

/** The header of a layer's first chunk. */
export function waveletHeader(chunk: Uint8Array): WaveletHeader {
  const reader = new ByteReader(chunk, 'a colour layer');
  const [serial, , major = 0, minor = 0] = reader.bytes(4);
  const [width, height] = [reader.number(2), reader.number(2)];
  if (serial !== 0 || (major & ~GREY) !== 1 || width === 0 || height === 0)
    throw damaged('a colour layer is not valid');
  const chroma = minor >= 2 ? reader.number(1) : FULL_CHROMA;
  return {
    width,
    height,
    planes: major & GREY ? 1 : 3,
    coding: chroma & FULL_CHROMA ? LayerCoding.wavelets : LayerCoding.waveletsWithHalfChroma,
    chromaDelay: chroma & ~FULL_CHROMA,
    stream: reader.bytes(),
  };
}

/** Each chunk refines those before it, so the ones after a gap in their numbering are of no use. */
export function decodeWavelets(chunks: readonly Uint8Array[], sheet: Size): Layer {
  const { chromaDelay, stream, ...shape } = waveletHeader(chunks[0]!);
  const reduction = reductionOf(shape, sheet);
  const gap = chunks.findIndex((chunk, serial) => chunk.length < 2 || chunk[0] !== serial);
  const data = runJob((kernels) => {
    const parts = (gap < 0 ? chunks : chunks.slice(0, gap)).map((chunk, serial) => {
      const coded = serial === 0 ? stream : chunk.subarray(2);
      return { input: copyInStream(kernels, coded), length: coded.length, slices: chunk[1]! };
    });
    const store = kernels.startWavelets(shape.width, shape.height, shape.planes, chromaDelay);
    for (const { input, length, slices } of parts) kernels.decodeSlices(input, length, slices);
    return copyOut(kernels, store);
  });
  return { ...shape, data, reduction };
}
