import { liveRecords } from '@reader/core';
import { useEffect } from 'react';
import { currentCatalogue, isOnDevice, store, useAppSelector } from '@/data';
import { platformDriveTurned } from '@/data/settings/storage';
import { selectBackendAddress } from '@/services/backend/address';
import { askServerAddress } from '@/services/backend/ask-address';
import { useSignIn } from '@/services/backend/use-sign-in';
import { requireOnline } from '@/services/online/require-online';
import { confirmLoss, toast, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { DRIVE_IDS, type DriveId } from './drives';
import { storageFailureText } from './failure-text';
import { granted, hasClientId, keepGrant, loadGrant, requestGrant } from './oauth';

const { storageNames, drives: words } = strings.storage;

export interface DriveState {
  id: DriveId;
  name: string;
  status: 'connected' | 'notConnected' | 'noClientId';
  /** Connects or disconnects, and shows any failure itself. */
  toggle(): void;
}

async function disconnect(id: DriveId): Promise<void> {
  const catalogue = currentCatalogue();
  const stranded = liveRecords(catalogue.book).filter((book) => book.storage === id && !isOnDevice(book.id));
  if (stranded.length > 0 && !(await confirmLoss(words.stranded(storageNames[id], stranded.length)))) return;
  if (id === 'icloud') store.dispatch(platformDriveTurned('off'));
  else await keepGrant(id, null);
}

export function useDrives(): DriveState[] {
  const { signedIn, signIn } = useSignIn();
  const platformDriveOff = useAppSelector((state) => state.storage.platformDriveOff);
  const connected = { ...useObservable(granted), icloud: signedIn && !platformDriveOff };
  useEffect(() => void Promise.all([loadGrant('gdrive'), loadGrant('yadisk')]).catch(console.warn), []);

  async function connect(id: DriveId): Promise<void> {
    if (id !== 'icloud') return (await requireOnline()) ? requestGrant(id) : undefined;
    if (selectBackendAddress(store.getState()) === '' && !(await askServerAddress())) return;
    if (!signedIn) {
      if (!(await signIn())) return;
      toast(words.keepSecret);
    }
    store.dispatch(platformDriveTurned('on'));
  }

  return DRIVE_IDS.map((id) => ({
    id,
    name: storageNames[id],
    status: id !== 'icloud' && !hasClientId(id) ? 'noClientId' : connected[id] ? 'connected' : 'notConnected',
    toggle: () =>
      void (connected[id] ? disconnect(id) : connect(id)).catch((error: unknown) =>
        toast(storageFailureText(error, storageNames[id]), { tone: 'error' }),
      ),
  }));
}
