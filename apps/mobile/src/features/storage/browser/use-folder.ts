import { compareNames, formatByName } from '@reader/core';
import type { RemoteEntry, RemoteSource } from '@reader/storage';
import { defineQuery, store } from '@/data';
import { DRIVE_IDS, openDrive } from '@/services/storage/drives';
import { openShare, passwordFor } from '@/services/storage/shares';
import * as strings from '@/ui/strings';

/** A drive or a share. */
export interface Remote {
  id: string;
  name: string;
  /** May ask for a password. */
  open(): Promise<RemoteSource>;
}

export function findRemote(id: string): Remote | undefined {
  const drive = DRIVE_IDS.find((driveId) => driveId === id);
  if (drive) return { id, name: strings.storage.storageNames[drive], open: async () => openDrive(drive) };
  const share = store.getState().storage.shares.find((candidate) => candidate.id === id);
  return share && { id, name: share.name, open: async () => openShare(share, await passwordFor(share)) };
}

/** Macs leave a hidden `._name.pdf` beside each book on a share. */
const isShown = ({ name, kind }: RemoteEntry): boolean =>
  !name.startsWith('.') && (kind === 'folder' || 'format' in formatByName(name));

const foldersFirst = (a: RemoteEntry, b: RemoteEntry): number =>
  Number(b.kind === 'folder') - Number(a.kind === 'folder') || compareNames(a.name, b.name);

/** The folders and books in one folder. */
export const useFolder = defineQuery({
  name: 'remoteFolder',
  async load({ remoteId, path }: { remoteId: string; path: string }, signal) {
    const source = await findRemote(remoteId)?.open();
    if (!source) throw new Error(strings.storage.browser.gone);
    const entries = await source.listFiles(path, signal);
    return { source, entries: entries.filter(isShown).sort(foldersFirst) };
  },
});
