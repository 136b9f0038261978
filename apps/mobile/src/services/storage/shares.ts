import {
  type NetworkShare,
  openSmb,
  openWebDav,
  type RemoteSource,
  shareAddress,
  StorageError,
  TOP_FOLDER,
} from '@reader/storage';
import { flushStore, store } from '@/data';
import { shareRemoved, shareSaved } from '@/data/settings/storage';
import { secrets } from '@/platform/secrets';
import { network } from '@/platform/sockets';
import { http } from '@/platform/transfers';
import { askText } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.storage.shares;

const passwordKey = (id: string): string => `share-password.${id}`;

export const shareDetail = (share: NetworkShare): string =>
  `${words.protocols[share.protocol]} · ${shareAddress(share)}`;

export const keptPassword = (id: string): Promise<string | null> => secrets.get(passwordKey(id));

export function openShare(share: NetworkShare, password: string): RemoteSource {
  if (share.protocol === 'webdav') return openWebDav(http, share, password);
  if (!network) throw new Error(words.smbPhoneOnly);
  return openSmb(network, share, password);
}

/** Asks where none is kept, as in a browser after a reload. */
export async function passwordFor(share: NetworkShare): Promise<string> {
  const kept = share.username === null ? '' : await keptPassword(share.id);
  if (kept !== null) return kept;
  const typed = await askText({ ...words.askPassword(share.name), input: { label: words.password, secret: true } });
  if (typed === null) throw new StorageError('cancelled');
  await checkAndSaveShare(share, typed);
  return typed;
}

/** Saves only a share that can be signed in to and listed. */
export async function checkAndSaveShare(share: NetworkShare, password: string, signal?: AbortSignal): Promise<void> {
  await openShare(share, password).listFiles(TOP_FOLDER, signal);
  await secrets.set(passwordKey(share.id), password);
  store.dispatch(shareSaved(share));
  await flushStore();
}

export async function removeShare(id: string): Promise<void> {
  await secrets.remove(passwordKey(id));
  store.dispatch(shareRemoved(id));
}
