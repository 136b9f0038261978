import type { FileStore } from './file-store';

const COPY_CHUNK_BYTES = 8 * 2 ** 20;

/** What browsers have and TypeScript's DOM library lacks. */
type Folder = FileSystemDirectoryHandle & { keys(): AsyncIterable<string> };
type Movable = FileSystemFileHandle & { move(folder: Folder, name: string): Promise<void> };

/** Snapshots of files, since opening one costs more than a small read. Every change drops its own. */
const snapshots = new Map<string, Blob>();
const objectUrls = new Map<string, string>();
let keeping: Promise<boolean> | undefined;

function forget(path: string): void {
  for (const known of snapshots.keys()) {
    if (known !== path && !known.startsWith(`${path}/`)) continue;
    const url = objectUrls.get(known);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(known);
    snapshots.delete(known);
  }
}

async function folderAt(names: string[], create: boolean): Promise<Folder> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder as Folder;
}

async function locate(path: string, create = false): Promise<[folder: Folder, name: string]> {
  const names = path.split('/');
  const name = names.pop() ?? '';
  return [await folderAt(names, create), name];
}

async function handleAt(path: string, create = false): Promise<Movable> {
  const [folder, name] = await locate(path, create);
  return (await folder.getFileHandle(name, { create })) as Movable;
}

export async function snapshotOf(path: string): Promise<Blob> {
  const snapshot = snapshots.get(path) ?? (await (await handleAt(path)).getFile());
  snapshots.set(path, snapshot);
  return snapshot;
}

const unlessMissing = <T>(work: Promise<T>): Promise<T | null> =>
  work.catch((error: unknown) => {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  });

/** Kept in the browser's origin-private file system. */
export const files: FileStore = {
  size: async (path) => (await unlessMissing(snapshotOf(path)))?.size ?? null,

  readRange: async (path, offset, length) =>
    new Uint8Array(await (await snapshotOf(path)).slice(offset, offset + length).arrayBuffer()),

  async openWriter(path) {
    const stream = await (await handleAt(path, true)).createWritable();
    let [failed, size] = [false, 0];
    return {
      async write(chunk) {
        try {
          // Room is taken first. Chromium may report a disk that fills in mid-write as a fault of permissions.
          await stream.truncate((size += chunk.length));
          await stream.write(chunk as Uint8Array<ArrayBuffer>);
        } catch (error) {
          failed = true;
          throw error;
        }
      },
      async close() {
        // A failed stream has closed itself, and closing it again would hide the cause.
        if (!failed) await stream.close();
        forget(path);
      },
    };
  },

  async copyIn(source, path, onProgress) {
    const blob = typeof source === 'string' ? await download(source) : source;
    const writer = await files.openWriter(path);
    try {
      for (let offset = 0; offset < blob.size; offset += COPY_CHUNK_BYTES) {
        const chunk = blob.slice(offset, offset + COPY_CHUNK_BYTES);
        await writer.write(new Uint8Array(await chunk.arrayBuffer()));
        onProgress?.(offset + chunk.size);
      }
    } finally {
      await writer.close();
    }
  },

  async move(from, to) {
    // Only files worth keeping are moved. Unless it is asked, a browser may evict them when space runs short.
    keeping ??= navigator.storage.persist().catch(() => false);
    await (await handleAt(from)).move(...(await locate(to, true)));
    forget(from);
    forget(to);
  },

  async remove(path) {
    await unlessMissing(locate(path).then(([folder, name]) => folder.removeEntry(name, { recursive: true })));
    forget(path);
  },

  async list(folder) {
    const names: string[] = [];
    const handle = await unlessMissing(folderAt(folder.split('/'), false));
    for await (const name of handle?.keys() ?? []) names.push(name);
    return names;
  },

  async uri(path) {
    const snapshot = await snapshotOf(path);
    const url = objectUrls.get(path) ?? URL.createObjectURL(snapshot);
    objectUrls.set(path, url);
    return url;
  },
};

async function download(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  return response.blob();
}
