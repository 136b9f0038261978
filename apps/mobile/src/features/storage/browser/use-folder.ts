import { compareNames, formatByName } from '@reader/core';
import type { RemoteEntry, RemoteSource } from '@reader/storage';
import { useEffect, useState } from 'react';

export interface Place {
  name: string;
  /** May ask for a password. */
  open(): Promise<RemoteSource>;
}

export type Listing =
  | { kind: 'loading' }
  | { kind: 'listed'; source: RemoteSource; entries: RemoteEntry[] }
  | { kind: 'failed'; error: unknown };

/** Macs leave a hidden `._name.pdf` beside each book on a share. */
const isShown = ({ name, kind }: RemoteEntry): boolean =>
  !name.startsWith('.') && (kind === 'folder' || 'format' in formatByName(name));

const foldersFirst = (a: RemoteEntry, b: RemoteEntry): number =>
  Number(b.kind === 'folder') - Number(a.kind === 'folder') || compareNames(a.name, b.name);

/** The folders and books in one folder, and a way to ask again. */
export function useFolder(place: Place, path: string): [Listing, reload: () => void] {
  const [listing, setListing] = useState<Listing>({ kind: 'loading' });
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    const control = new AbortController();
    async function list(): Promise<Listing> {
      const source = await place.open();
      const entries = await source.listFiles(path, control.signal);
      return { kind: 'listed', source, entries: entries.filter(isShown).sort(foldersFirst) };
    }
    setListing({ kind: 'loading' });
    void list()
      .catch((error: unknown): Listing => ({ kind: 'failed', error }))
      .then((result) => control.signal.aborted || setListing(result));
    return () => control.abort();
  }, [place, path, attempt]);
  return [listing, () => setAttempt(attempt + 1)];
}
