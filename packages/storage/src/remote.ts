import { extensionOf } from '@reader/core';
import { StorageError } from './errors.ts';
import type { HashAlgorithm, LocalFile, Transfer } from './files.ts';

export interface RemoteEntry {
  name: string;
  /** Means something only to the source that listed it. */
  path: string;
  kind: 'file' | 'folder';
  size: number | null;
}

/** The path of every source's top folder. */
export const TOP_FOLDER = '';

const MAX_FOLDER_ENTRIES = 100_000;
export const MAX_FOLDER_PAGES = 2_000;

/** Adds one page to a listing, up to a limit, since a faulty server could page for ever. */
export function addEntries(listing: RemoteEntry[], page: RemoteEntry[]): void {
  if (listing.length + page.length > MAX_FOLDER_ENTRIES) throw new StorageError('too-many-files');
  for (const entry of page) listing.push(entry);
}

/** A place that books can be fetched from. Every failure is a `StorageError`, and a failed download leaves no file. */
export interface RemoteSource {
  listFiles(folder: string, signal?: AbortSignal): Promise<RemoteEntry[]>;
  download(path: string, to: LocalFile, transfer?: Transfer): Promise<void>;
}

/** What a drive says that it holds after an upload. */
export interface Receipt {
  path: string;
  size: number;
  checksum: { algorithm: HashAlgorithm; value: string };
}

/** A place where books can be kept. */
export interface Drive extends RemoteSource {
  /** Never replaces a file that is already there. */
  upload(from: LocalFile, name: string, transfer?: Transfer): Promise<Receipt>;
  remove(path: string): Promise<void>;
}

/** `name`, or `name (2)` and so on, such that no entry of the folder has it in any letter case. */
export function freeName(name: string, folder: RemoteEntry[]): string {
  const folded = (text: string): string => text.normalize().toLowerCase();
  const taken = new Set(folder.map((entry) => folded(entry.name)));
  const plain = name.replace(/[/\\]/g, ' ');
  const stem = plain.slice(0, plain.length - extensionOf(plain).length);
  let candidate = plain;
  for (let copy = 2; taken.has(folded(candidate)); copy++) candidate = `${stem} (${copy})${extensionOf(plain)}`;
  return candidate;
}
