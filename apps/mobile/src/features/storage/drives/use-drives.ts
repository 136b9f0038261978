import { liveRecords } from '@reader/core';
import { useEffect } from 'react';
import { selectBackendAddress } from '@/features/sync/address';
import { askServerAddress } from '@/features/sync/server-row';
import { useSignIn } from '@/features/sync/use-sign-in';
import { requireOnline } from '@/platform/online';
import { store, useAppSelector } from '@/store';
import { confirmLoss, toast, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { storageFailureText } from '../failure-text';
import { platformDriveTurned } from '../storage-slice';
import { DRIVE_IDS, type DriveId } from './drives';
import { granted, hasClientId, keepGrant, loadGrant, requestGrant } from './oauth';

const { places, drives: words } = strings.storage;

export interface DriveState {
  id: DriveId;
  name: string;
  status: 'connected' | 'notConnected' | 'noClientId';
  /** Connects or disconnects, and shows any failure itself. */
  toggle(): void;
}

async function disconnect(id: DriveId): Promise<void> {
  const { catalogue, device } = store.getState();
  const stranded = liveRecords(catalogue.book).filter((book) => book.storage === id && !(book.id in device.bookFiles));
  if (stranded.length > 0 && !(await confirmLoss(words.stranded(places[id], stranded.length)))) return;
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
    name: places[id],
    status: id !== 'icloud' && !hasClientId(id) ? 'noClientId' : connected[id] ? 'connected' : 'notConnected',
    toggle: () =>
      void (connected[id] ? disconnect(id) : connect(id)).catch((error: unknown) =>
        toast(storageFailureText(error, places[id]), { tone: 'error' }),
      ),
  }));
}
