import {
  BackendFailure,
  backendTransport,
  type CallEndpoint,
  type FailedRecord,
  failedWith,
  synchronise,
} from '@reader/core';
import { router } from 'expo-router';
import { loadRecords, openSyncProgress, store } from '@/data';
import { syncSettingsChanged } from '@/data/settings/sync';
import { backendFailureText, callSignedIn } from '@/services/backend/calls';
import { loadMembership, storedMembership } from '@/services/backend/membership';
import { observable, toast } from '@/ui';
import * as strings from '@/ui/strings';
import { deviceRecords } from './device-records';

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

    const { device, progress } = await openSyncProgress(membership.libraryId);
    const known = new Set((await loadRecords('recoveredText')).map(({ id }) => id));
    const { failed } = await synchronise({ ...deviceRecords, ...progress }, backendTransport(call, device));
    store.dispatch(syncSettingsChanged({ lastSyncedAt: new Date().toISOString() }));
    if ((await loadRecords('recoveredText')).some(({ id }) => !known.has(id))) toast(strings.sync.textKept);
    return { kind: 'idle', refused: failed };
  } catch (error) {
    const cause = backendFailureText(error);
    if (wasSignedIn && failedWith(error, 'sign-in-needed')) toast(cause, { action: toSettings });
    return { kind: 'failed', cause };
  }
}
