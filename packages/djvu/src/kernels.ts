import { toUint8Array } from 'js-base64';
import binary from '#kernels';
import { damaged, overLimit } from './errors.ts';
import { LIMITS } from './limits.ts';

/** A place in the kernels' memory, good until the job ends. 0 stands for nothing. */
export type Address = number;

/** The exports of ../assembly, where each is described. */
export interface Kernels {
  memory: WebAssembly.Memory;
  ARENA_START: WebAssembly.Global;
  take(bytes: number): Address;
  used(): Address;
  rewind(address: Address): void;
  startBzz(input: Address, length: number): void;
  expandBzzBlock(): number;
  startLibrary(): void;
  decodeJb2(input: Address, length: number, width: number, height: number, version: number): Address;
  stampMask(image: Address, width: number, height: number): Address;
  stampRuns(image: Address, width: number, height: number, colours: Address, count: number): Address;
  maskStride(width: number): number;
  startWavelets(width: number, height: number, planes: number, chromaDelay: number): Address;
  decodeSlices(input: Address, length: number, count: number): void;
  createView(
    sheetWidth: number,
    sheetHeight: number,
    ratioX: number,
    ratioY: number,
    x: number,
    width: number,
  ): Address;
  createPrint(view: Address, data: Address, palette: Address): Address;
  createLayer(data: Address, coding: number, width: number, height: number, planes: number, gamma: Address): Address;
  fitLayer(layer: Address, view: Address, reduction: number, smooth: boolean, density: number): void;
  drawBand(
    view: Address,
    background: Address,
    print: Address,
    foreground: Address,
    firstRow: number,
    count: number,
    origin: Address,
    columnStep: number,
    rowStep: number,
  ): void;
}

/** WebAssembly memory never shrinks, so an instance that an outsize sheet grew past this is dropped. */
const LARGEST_KEPT_MEMORY = 64 * 2 ** 20;

const fail = (error: () => Error) => (): never => {
  throw error();
};

const host = {
  ...LIMITS,
  overScratchLimit: fail(() => overLimit('the sheet needs too much memory')),
  overMaskLimit: fail(() => overLimit('the print has too many shapes')),
  dataRunsOut: fail(() => damaged('a compressed stream ends early')),
  badCompression: fail(() => damaged('a compressed block is not valid')),
  badMask: fail(() => damaged('the print is not valid')),
  missingShapes: fail(() => damaged('shared shapes are missing')),
};

let compiling: Promise<WebAssembly.Module> | undefined;
let compiled: WebAssembly.Module;
let idle: Kernels | undefined;

/** Must have finished before the first job. */
export async function loadKernels(): Promise<void> {
  compiling ??= WebAssembly.compile(toUint8Array(binary) as Uint8Array<ArrayBuffer>);
  compiled = await compiling;
}

/** Runs `job` on empty memory. Jobs do not nest, and whatever is to be kept must be copied out. */
export function runJob<T>(job: (kernels: Kernels) => T): T {
  const kernels = idle ?? (new WebAssembly.Instance(compiled, { host }).exports as unknown as Kernels);
  kernels.rewind(kernels.ARENA_START.value);
  try {
    return job(kernels);
  } finally {
    idle = kernels.memory.buffer.byteLength > LARGEST_KEPT_MEMORY ? undefined : kernels;
  }
}

/** `spare` bytes after the copy are left free. */
export function copyIn(kernels: Kernels, bytes: Uint8Array, spare = 0): Address {
  const address = kernels.take(bytes.length + spare);
  new Uint8Array(kernels.memory.buffer).set(bytes, address);
  return address;
}

/** A stream for the arithmetic decoder, which marks its end in the two bytes that follow. */
export const copyInStream = (kernels: Kernels, stream: Uint8Array): Address => copyIn(kernels, stream, 2);

/** Everything from `start` to the top of the memory in use. */
export const copyOut = (kernels: Kernels, start: Address): Uint8Array =>
  new Uint8Array(kernels.memory.buffer).slice(start, kernels.used());
