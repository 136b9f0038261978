/** A file from anywhere, on its way into the library. */
export interface IncomingFile {
  name: string;
  /** Null where it isn't known beforehand. */
  size: number | null;
  /** Set where the sender gave no file name, so that only the contents can say what it is. */
  unnamed?: boolean;
  /** What the list that offered it called it. */
  title?: string;
  /** Writes the whole file to a path in the app's storage. The message of an error it throws is shown. */
  copyTo(path: string, transfer: { signal: AbortSignal; onProgress(bytes: number): void }): Promise<void>;
  /** Called once the file is no longer needed, whatever became of it. */
  release?(): void;
}
