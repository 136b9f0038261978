import { ByteReader } from '../container/byte-reader.ts';
import { expandBzz } from '../container/bzz.ts';
import { type Chunk, findChunk } from '../container/chunks.ts';
import type { Form } from '../container/components.ts';
import { damaged } from '../errors.ts';
import { type Address, copyIn, copyInStream, copyOut, type Kernels, runJob } from '../kernels.ts';
import { decodeFax } from './fax.ts';
import type { SheetInfo } from './info.ts';

/** A mask, or runs with their palette, as assembly/print.ts describes them. */
export interface Print {
  data: Uint8Array;
  /** Blue, green and red for each colour. */
  palette: Uint8Array | null;
}

interface ShapeColours {
  palette: Uint8Array;
  /** Two bytes for each shape on the sheet. */
  indices: Uint8Array;
}

const HAS_INDICES = 0x80;
/** A dictionary places nothing. */
const NO_SHEET = { width: 0, height: 0, version: 0 };

/** Decoded dictionaries last as long as their component stays among those recently read. */
const dictionaries = new WeakMap<Chunk, Uint8Array>();

function decodeShapes(
  kernels: Kernels,
  chunk: Chunk,
  inherited: Uint8Array | undefined,
  sheet: typeof NO_SHEET,
): Address {
  if (inherited) copyIn(kernels, inherited);
  else kernels.startLibrary();
  const input = copyInStream(kernels, chunk.data);
  return kernels.decodeJb2(input, chunk.data.length, sheet.width, sheet.height, sheet.version);
}

function includedDictionary({ included }: Form): Uint8Array | undefined {
  for (const form of included) {
    const dictionary = dictionaryOf(form);
    if (dictionary) return dictionary;
  }
  return undefined;
}

function dictionaryOf(form: Form): Uint8Array | undefined {
  const chunk = findChunk(form.chunks, 'Djbz');
  if (!chunk) return includedDictionary(form);
  if (!dictionaries.has(chunk)) {
    const inherited = includedDictionary(form);
    const dictionary = runJob((kernels) => {
      decodeShapes(kernels, chunk, inherited, NO_SHEET);
      return copyOut(kernels, kernels.ARENA_START.value);
    });
    dictionaries.set(chunk, dictionary);
  }
  return dictionaries.get(chunk);
}

/** Null when the print is all black anyway. */
function shapeColours(chunk: Chunk): ShapeColours | null {
  const reader = new ByteReader(chunk.data, 'the palette');
  const hasIndices = reader.number(1) & HAS_INDICES;
  const palette = reader.bytes(reader.number(2) * 3).slice();
  if (!hasIndices || palette.every((value) => value === 0)) return null;
  const count = reader.number(3);
  const indices = new ByteReader(count > 0 ? expandBzz(reader.bytes()) : new Uint8Array(), 'the palette').bytes(
    count * 2,
  );
  for (let i = 0; i < indices.length; i += 2) {
    if ((indices[i]! * 256 + indices[i + 1]!) * 3 >= palette.length) throw damaged('a colour is not in the palette');
  }
  return { palette, indices };
}

export function decodePrint(form: Form, chunks: readonly Chunk[], size: SheetInfo): Print | null {
  const chunk = findChunk(chunks, 'Sjbz', 'Smmr');
  if (!chunk) return null;
  if (chunk.id === 'Smmr') return { data: decodeFax(chunk.data, size), palette: null };

  const paletteChunk = findChunk(chunks, 'FGbz');
  const colours = paletteChunk && shapeColours(paletteChunk);
  const dictionary = dictionaryOf(form);
  const data = runJob((kernels) => {
    const image = decodeShapes(kernels, chunk, dictionary, size);
    if (!colours) return copyOut(kernels, kernels.stampMask(image, size.width, size.height));
    const indices = copyIn(kernels, colours.indices);
    return copyOut(kernels, kernels.stampRuns(image, size.width, size.height, indices, colours.indices.length / 2));
  });
  return { data, palette: colours?.palette ?? null };
}
