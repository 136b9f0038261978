import { randomBytes, randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { LocalFile } from '../src/index.ts';
import { nodeFile } from './node-platform.ts';

export const AWKWARD_NAME = "Том 1 #2 100% a+b & c's %20.pdf";
export const MB = 1_000_000;

/** Random bytes behind a PDF's signature. */
export function writeBook(path: string, size: number): LocalFile {
  mkdirSync(dirname(path), { recursive: true });
  const signature = '%PDF-';
  writeFileSync(path, signature);
  for (let left = size - signature.length; left > 0; left -= MB) appendFileSync(path, randomBytes(Math.min(left, MB)));
  return nodeFile(path);
}

export interface Workspace {
  folder: string;
  /** One that does not exist yet. */
  newFile(): LocalFile;
  newBook(size: number): LocalFile;
  remove(): void;
}

export function makeWorkspace(): Workspace {
  const folder = mkdtempSync(join(tmpdir(), 'reader-storage-'));
  return {
    folder,
    newFile: () => nodeFile(join(folder, randomUUID())),
    newBook: (size) => writeBook(join(folder, randomUUID()), size),
    remove: () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }),
  };
}
