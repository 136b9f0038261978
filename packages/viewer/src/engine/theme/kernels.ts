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
}

const PAGE_BYTES = 2 ** 16;
/** A vector may spill past an array's end. */
const SPARE_BYTES = 16;

let instance: Kernels | undefined;

/** The kernels, with copies of `contents` in their memory. The copies are good until the next call. */
export function kernelsWith<Name extends string>(
  contents: Record<Name, ArrayLike<number>>,
): { kernels: Kernels; arrays: Record<Name, Int32Array> } {
  const kernels = (instance ??= new WebAssembly.Instance(
    new WebAssembly.Module(toUint8Array(binary) as Uint8Array<ArrayBuffer>),
  ).exports as unknown as Kernels);
  const { memory } = kernels;
  const named = Object.entries<ArrayLike<number>>(contents);
  let at: number = kernels.FREE_MEMORY.value;
  const end = named.reduce((sum, [, { length }]) => sum + 4 * length + SPARE_BYTES, at);
  memory.grow(Math.max(0, Math.ceil((end - memory.buffer.byteLength) / PAGE_BYTES)));
  const copies = named.map(([name, values]) => {
    const copy = new Int32Array(memory.buffer, at, values.length);
    copy.set(values);
    at += copy.byteLength + SPARE_BYTES;
    return [name, copy];
  });
  return { kernels, arrays: Object.fromEntries(copies) as Record<Name, Int32Array> };
}
