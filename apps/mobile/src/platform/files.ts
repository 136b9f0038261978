import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import type { FileStore } from './file-store';

const PROGRESS_INTERVAL_MS = 200;

/** The library leaves these three characters unescaped, and Android refuses an address that holds one. */
const fileAt = (path: string): File =>
  new File(Paths.join(Paths.document, path).replace(/[[\]^]/g, encodeURIComponent));

function withFolder(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function sizeOf(path: string): number | null {
  const file = fileAt(path);
  return file.exists ? file.size : null;
}

export const files: FileStore = {
  size: async (path) => sizeOf(path),

  async readRange(path, offset, length) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      const available = Math.min(length, (handle.size ?? 0) - offset);
      if (available <= 0) return new Uint8Array();
      handle.offset = offset;
      return handle.readBytes(available);
    } finally {
      handle.close();
    }
  },

  async openWriter(path) {
    const file = withFolder(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (chunk) => handle.writeBytes(chunk), close: async () => handle.close() };
  },

  async copyIn(source, path, onProgress) {
    if (typeof source !== 'string') throw new TypeError('A phone copies files by URI');
    // The native copy reports nothing, so progress is read from the growing file.
    const watch = onProgress && setInterval(() => onProgress(sizeOf(path) ?? 0), PROGRESS_INTERVAL_MS);
    try {
      const copy = withFolder(path);
      await new File(source).copy(copy, { overwrite: true });
      // Some Android apps hand a file over through a pipe, which that call takes for an empty file.
      if (source.startsWith('content:') && copy.size === 0) await copyAsync({ from: source, to: copy.uri });
    } finally {
      clearInterval(watch);
    }
  },

  move: async (from, to) => fileAt(from).move(withFolder(to), { overwrite: true }),

  async remove(path) {
    const file = fileAt(path);
    const { exists, isDirectory } = Paths.info(file.uri);
    if (exists) (isDirectory ? new Directory(Paths.document, path) : file).delete();
  },

  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    // Records, since list() would make a native object for each of thousands of books.
    return directory.exists ? directory.listAsRecords().map(({ uri }) => Paths.basename(uri)) : [];
  },

  uri: async (path) => withFolder(path).uri,
};
