import { transferError } from './errors.ts';

export type HashAlgorithm = 'md5' | 'sha256';

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** A file on this device, which need not exist yet. */
export interface LocalFile {
  /** What the platform's own transfers know the file by. */
  readonly location: string;
  size(): Promise<number>;
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Starts the file afresh. */
  create(): Promise<FileWriter>;
  /** In lower-case hexadecimal. */
  hash(algorithm: HashAlgorithm): Promise<string>;
  /** Does nothing if there is no such file. */
  remove(): Promise<void>;
}

export interface Transfer {
  signal?: AbortSignal;
  /** `total` is null while the size is unknown. */
  onProgress?: (done: number, total: number | null) => void;
}

/** Writes what `next` yields, until it yields null, one piece at a time. On any failure no file is left. */
export async function fillFile(
  file: LocalFile,
  next: () => Promise<Uint8Array | null>,
  total: number | null,
  { signal, onProgress }: Transfer,
): Promise<void> {
  try {
    const writer = await file.create();
    try {
      let done = 0;
      for (let piece = await next(); piece; piece = await next()) {
        if (signal?.aborted) throw new Error('Cancelled');
        await writer.write(piece);
        done += piece.length;
        onProgress?.(done, total);
      }
    } catch (error) {
      // A writer that has failed fails again on closing, which would hide the cause.
      await writer.close().catch(() => undefined);
      throw error;
    }
    await writer.close();
  } catch (error) {
    await file.remove();
    throw transferError(error, 'dropped', signal);
  }
}
