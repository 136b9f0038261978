import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** Puts a file's bytes, or a folder's list of names, on the disk. */
export async function flush(path: string): Promise<void> {
  const handle = await open(path);
  try {
    await handle.sync();
  } catch (error) {
    // Windows flushes only what is open for writing, which a folder never is.
    if ((error as NodeJS.ErrnoException).code !== 'EPERM') throw error;
  } finally {
    await handle.close();
  }
}

export async function flushTree(folder: string): Promise<void> {
  for (const name of await readdir(folder, { recursive: true })) await flush(join(folder, name));
  await flush(folder);
}
