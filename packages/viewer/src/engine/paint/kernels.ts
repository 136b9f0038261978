import { toUint8Array } from 'js-base64';
import binary from '#kernels';

type Address = number;

/** The exports of ../../../assembly, where each is described. */
interface Kernels {
  memory: WebAssembly.Memory;
  FREE_MEMORY: WebAssembly.Global;
  useTables(tones: Address, wiped: Address, gains: Address, strengths: Address, reciprocals: Address): void;
  ignoreUpTo(levels: number, chroma: number): void;
  findGrounds(cells: Address, places: Address, count: number, grounds: Address, darkestBlanks: Address): void;
  recolourRow(
    source: Address,
    target: Address,
    starts: Address,
    count: number,
    grounds: Address,
    darkestBlanks: Address,
    skipped: Address,
  ): void;
  useSource(rows: Address, firstRow: number, width: number, height: number, beyond: number): void;
  warpRow(target: Address, width: number, above: Address, below: Address, depth: number, cellBits: number): void;
}

const PAGE_BYTES = 2 ** 16;
/** A vector may spill past an array's end. */
const SPARE_BYTES = 16;

const lengthOf = (values: ArrayLike<number> | number): number => (typeof values === 'number' ? values : values.length);

let instance: Kernels | undefined;

/** The kernels, with arrays in their memory: a copy of each list, or room for so many numbers. They are good until the next call. */
export function kernelsWith<Name extends string>(
  contents: Record<Name, ArrayLike<number> | number>,
): { kernels: Kernels; arrays: Record<Name, Int32Array> } {
  const kernels = (instance ??= new WebAssembly.Instance(
    new WebAssembly.Module(toUint8Array(binary) as Uint8Array<ArrayBuffer>),
  ).exports as unknown as Kernels);
  const { memory } = kernels;
  const named = Object.entries<ArrayLike<number> | number>(contents);
  let at: number = kernels.FREE_MEMORY.value;
  const end = named.reduce((sum, [, values]) => sum + 4 * lengthOf(values) + SPARE_BYTES, at);
  memory.grow(Math.max(0, Math.ceil((end - memory.buffer.byteLength) / PAGE_BYTES)));
  const copies = named.map(([name, values]) => {
    const copy = new Int32Array(memory.buffer, at, lengthOf(values));
    if (typeof values !== 'number') copy.set(values);
    at += copy.byteLength + SPARE_BYTES;
    return [name, copy];
  });
  return { kernels, arrays: Object.fromEntries(copies) as Record<Name, Int32Array> };
}
