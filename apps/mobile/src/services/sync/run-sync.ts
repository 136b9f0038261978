import {
  BackendFailure,
  backendTransport,
  type CallEndpoint,
  type FailedRecord,
  failedWith,
  synchronise,
} from '@reader/core';
import { router } from 'expo-router';
import { flushStore, loadRecords, openSyncProgress, store } from '@/data';
import { syncSettingsChanged } from '@/data/settings/sync';
import { backendFailureText, callSignedIn } from '@/services/backend/calls';
import { loadMembership, storedMembership } from '@/services/backend/membership';
import { hashRemainingBooks } from '@/services/import/book-hashes';
import { libraryOpened } from '@/services/start-library';
import { storageFailureText } from '@/services/storage/failure-text';
import { observable, toast } from '@/ui';
import * as strings from '@/ui/strings';
import { deviceRecords } from './device-records';
import { refillDrive } from './refill-drive';

/** How long a sync goes on to hash new books, so that other devices know a twin by its hash as soon as it arrives. */
const HASHING_MS = 5000;

export type SyncStatus =
  { kind: 'syncing' } | { kind: 'idle'; refused: FailedRecord[] } | { kind: 'failed'; cause: string };

export const syncStatus = observable<SyncStatus>({ kind: 'idle', refused: [] });

const toSettings = { label: strings.common.tabs.settings, onPress: () => router.navigate('/settings') };
let wanted = false;

/** Syncs if sync is on. Asked during a run, it runs once more afterwards. It never rejects. */
export async function syncNow(): Promise<void> {
  wanted = true;
  if (syncStatus.get().kind === 'syncing') return;
  while (wanted && store.getState().sync.enabled) {
    wanted = false;
    syncStatus.set({ kind: 'syncing' });
    syncStatus.set(await attempt());
  }
}

function doubtDrive(): Promise<void> {
  store.dispatch(syncSettingsChanged({ driveInDoubt: true }));
  return flushStore();
}

async function checkDrive(): Promise<void> {
  if (store.getState().storage.platformDriveOff) return;
  const hasNewAddresses = await refillDrive().catch((error: unknown) => {
    throw new Error(storageFailureText(error, strings.storage.storageNames.icloud));
  });
  wanted ||= hasNewAddresses;
  store.dispatch(syncSettingsChanged({ driveInDoubt: false }));
}

async function attempt(): Promise<SyncStatus> {
  let wasSignedIn = false;
  try {
    const membership = await loadMembership();
    if (!membership) throw new BackendFailure('sign-in-needed');
    wasSignedIn = membership.refreshToken !== null;
    // A run must not carry on into a library that the reader has joined meanwhile.
    const call: CallEndpoint = (route, input) =>
      storedMembership.get()?.libraryId === membership.libraryId
        ? callSignedIn(route, input)
        : Promise.reject(new BackendFailure('sign-in-needed'));

    await libraryOpened;
    const deadline = Date.now() + HASHING_MS;
    await hashRemainingBooks(() => Date.now() < deadline);
    const { device, progress } = await openSyncProgress(membership.libraryId);
    const known = new Set((await loadRecords('recoveredText')).map(({ id }) => id));
    const { failed } = await synchronise({ ...deviceRecords, ...progress }, backendTransport(call, device), doubtDrive);
    if (store.getState().sync.driveInDoubt) await checkDrive();
    store.dispatch(syncSettingsChanged({ lastSyncedAt: new Date().toISOString() }));
    if ((await loadRecords('recoveredText')).some(({ id }) => !known.has(id))) toast(strings.sync.textKept);
    return { kind: 'idle', refused: failed };
  } catch (error) {
    const cause = backendFailureText(error);
    if (wasSignedIn && failedWith(error, 'sign-in-needed')) toast(cause, { action: toSettings });
    return { kind: 'failed', cause };
  }
}
