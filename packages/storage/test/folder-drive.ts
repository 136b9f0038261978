import { copyFile, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { type Drive, StorageError } from '../src/index.ts';
import { freeName } from '../src/remote.ts';
import { nodeFile } from './node-platform.ts';

/** A drive that is a folder on this machine. */
export function folderDrive(root: string): Drive {
  const listFiles: Drive['listFiles'] = async (folder) =>
    Promise.all(
      (await readdir(join(root, folder))).map(async (name) => {
        const path = join(folder, name);
        const facts = await stat(join(root, path));
        return facts.isDirectory()
          ? { name, path, kind: 'folder', size: null }
          : { name, path, kind: 'file', size: facts.size };
      }),
    );
  return {
    listFiles,
    download: (path, to) =>
      copyFile(join(root, path), to.location).catch(() => Promise.reject(new StorageError('not-found'))),
    async upload(from, name) {
      const path = freeName(name, await listFiles(''));
      await copyFile(from.location, join(root, path));
      const copy = nodeFile(join(root, path));
      return { path, size: await copy.size(), checksum: { algorithm: 'sha256', value: await copy.hash('sha256') } };
    },
    remove: (path) => rm(join(root, path), { force: true }),
  };
}
