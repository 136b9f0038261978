export type DjvuErrorCode =
  'not-djvu' | 'pages-in-other-files' | 'secure-djvu' | 'incomplete' | 'damaged' | 'over-limit';

export class DjvuError extends Error {
  readonly code: DjvuErrorCode;

  constructor(code: DjvuErrorCode, message: string) {
    super(message);
    this.name = 'DjvuError';
    this.code = code;
  }
}

export const damaged = (what: string): DjvuError => new DjvuError('damaged', `Damaged DjVu data: ${what}`);

export const overLimit = (what: string): DjvuError => new DjvuError('over-limit', `Too large to read: ${what}`);

export const incomplete = (what: string): DjvuError =>
  new DjvuError('incomplete', `The file is incomplete: ${what} is cut off`);

/** For the parts that a reader can do without. A failure of the byte source still gets through. */
export async function unlessDamaged<T>(read: () => Promise<T>, fallback: T): Promise<T> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof DjvuError) return fallback;
    throw error;
  }
}
