const LARGEST_KEPT = 24 * 2 ** 20;

export type Scratch = <Result>(
  bytes: number,
  work: (data: Uint8ClampedArray<ArrayBuffer>) => Promise<Result>,
) => Promise<Result>;

/** Lends one buffer again and again: clearing a fresh one for every page costs as much as drawing it. */
export function createScratch(): Scratch {
  let spare: ArrayBuffer | null = null;
  return async (bytes, work) => {
    const buffer = spare && spare.byteLength >= bytes ? spare : new ArrayBuffer(bytes);
    spare = null;
    try {
      return await work(new Uint8ClampedArray(buffer, 0, bytes));
    } finally {
      if (buffer.byteLength <= LARGEST_KEPT) spare = buffer;
    }
  };
}
