const LARGEST_KEPT = 24 * 2 ** 20;
/** Crops differ a little from page to page, and a buffer's unused end takes no memory. */
const HEADROOM = 1.2;

export type Scratch = <Result>(
  bytes: number,
  work: (data: Uint8ClampedArray<ArrayBuffer>) => Promise<Result>,
) => Promise<Result>;

/** Lends one buffer again and again: clearing a fresh one for every page costs as much as drawing it. */
export function createScratch(): Scratch {
  let spare: ArrayBuffer | null = null;
  return async (bytes, work) => {
    const buffer = spare && spare.byteLength >= bytes ? spare : new ArrayBuffer(Math.ceil(HEADROOM * bytes));
    spare = null;
    try {
      return await work(new Uint8ClampedArray(buffer, 0, bytes));
    } finally {
      if (bytes <= LARGEST_KEPT) spare = buffer;
    }
  };
}
