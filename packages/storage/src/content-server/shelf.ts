import type { LocalFile, Transfer } from '../files.ts';

export interface ServedBook {
  id: string;
  title: string;
  fileName: string;
  size: number;
  file: LocalFile;
}

export interface Upload {
  /** As the client gave it. */
  name: string;
  size: number;
  /** Streams the request's body to the disk. A failure leaves no file. */
  saveTo(file: LocalFile, transfer?: Transfer): Promise<void>;
}

/** All that the content server can do to the library. */
export interface Shelf {
  books(): ServedBook[];
  /** Runs an upload through Import. Resolves with null once it is a book, or else with the reason, fit to show. */
  accept(upload: Upload): Promise<string | null>;
}
