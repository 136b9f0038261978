import { type Chunk, findChunk } from '../container/chunks.ts';
import { allChunks, type Form } from '../container/components.ts';
import { overLimit } from '../errors.ts';
import { LIMITS } from '../limits.ts';
import type { DecodedSheet, Size } from '../types.ts';
import { drawSheet } from './draw.ts';
import { displayedSize, sheetInfo } from './info.ts';
import { decodeJpeg } from './jpeg.ts';
import type { Layer } from './layer.ts';
import { decodePrint } from './print.ts';
import { decodeWavelets } from './wavelets.ts';

async function decodeLayer(
  chunks: readonly Chunk[],
  waveletIds: string[],
  jpegId: string,
  size: Size,
): Promise<Layer | null> {
  const wavelets = chunks.filter(({ id }) => waveletIds.includes(id)).map(({ data }) => data);
  if (wavelets.length > 0) return decodeWavelets(wavelets, size);
  const jpeg = findChunk(chunks, jpegId);
  return jpeg ? decodeJpeg(jpeg.data, size) : null;
}

export async function decodeSheet(form: Form): Promise<DecodedSheet> {
  const info = sheetInfo(form.chunks);
  if (info.width * info.height > LIMITS.sheetPixels) throw overLimit(`a page of ${info.width} × ${info.height} pixels`);
  const chunks = allChunks(form);
  const print = decodePrint(form, chunks, info);
  const background = await decodeLayer(chunks, ['BG44', 'PM44', 'BM44'], 'BGjp', info);
  const foreground = print && !print.palette ? await decodeLayer(chunks, ['FG44'], 'FGjp', info) : null;
  const layers = { info, print, background, foreground };
  const isColoured = background ?? foreground ?? print?.palette;
  return {
    ...displayedSize(info),
    kind: !isColoured ? 'bitonal' : print ? 'compound' : 'photo',
    bytes: [print, background, foreground].reduce((sum, layer) => sum + (layer?.data.length ?? 0), 0),
    draw: drawSheet.bind(null, layers),
  };
}
