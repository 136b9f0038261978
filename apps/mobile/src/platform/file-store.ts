/** A file outside the app's storage: a URI on a phone, a Blob in a browser. */
export type OutsideFile = string | Blob;

export interface FileWriter {
  write(chunk: Uint8Array): Promise<void>;
  /** Call it after a failure too. The caller removes what was written. */
  close(): Promise<void>;
}

/** The app's own storage. Paths are relative to it, since iOS moves its root at every update. */
export interface FileStore {
  /** Null where there is no such file. */
  size(path: string): Promise<number | null>;
  /** Shorter than `length` at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Starts an empty file, replacing any at that path. */
  openWriter(path: string): Promise<FileWriter>;
  copyIn(source: OutsideFile, path: string, onProgress?: (bytes: number) => void): Promise<void>;
  /** Replaces any file at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** The names in a folder. */
  list(folder: string): Promise<string[]>;
  /** For images and native transfers. On a phone the file need not exist yet; in a browser it must. */
  uri(path: string): Promise<string>;
}
