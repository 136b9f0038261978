import {
  BackendFailure,
  backendTransport,
  type CallEndpoint,
  type FailedRecord,
  failedWith,
  synchronise,
} from '@reader/core';
import { router } from 'expo-router';
import { store } from '@/store';
import { observable, toast } from '@/ui';
import * as strings from '@/ui/strings';
import { backendFailureText, callSignedIn } from './backend';
import { loadRecoveredTexts, recoveredTexts } from './recovered-texts';
import { loadSession, storedSession } from './session';
import { syncSettingsChanged } from './sync-slice';
import { openSyncStore } from './sync-store';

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
    const session = await loadSession();
    if (!session) throw new BackendFailure('sign-in-needed');
    wasSignedIn = session.refreshToken !== null;
    // A run must not carry on into a library that the reader has joined meanwhile.
    const call: CallEndpoint = (route, input) =>
      storedSession.get()?.libraryId === session.libraryId
        ? callSignedIn(route, input)
        : Promise.reject(new BackendFailure('sign-in-needed'));

    const { device, syncStore } = await openSyncStore(session.libraryId);
    await loadRecoveredTexts();
    const known = new Set(recoveredTexts.get().map(({ id }) => id));
    const { failed } = await synchronise(syncStore, backendTransport(call, device));
    store.dispatch(syncSettingsChanged({ lastSyncedAt: new Date().toISOString() }));
    if (recoveredTexts.get().some(({ id }) => !known.has(id))) toast(strings.sync.textKept);
    return { kind: 'idle', refused: failed };
  } catch (error) {
    const cause = backendFailureText(error);
    if (wasSignedIn && failedWith(error, 'sign-in-needed')) toast(cause, { action: toSettings });
    return { kind: 'failed', cause };
  }
}
