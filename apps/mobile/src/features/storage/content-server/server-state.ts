import { messageOf } from '@reader/core';
import { type ContentServer, failedWith, type Network, startContentServer } from '@reader/storage';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { observable, toast } from '@/ui';
import * as strings from '@/ui/strings';
import { libraryShelf } from './library-shelf';

const words = strings.storage.server;
const USUAL_PORT = 8080;
const ANY_PORT = 0;
const AWAKE_TAG = 'content-server';

export type ServerState = { kind: 'off' | 'starting' } | { kind: 'on'; server: ContentServer; locked: boolean };

export const serverState = observable<ServerState>({ kind: 'off' });

export function stopServer(): void {
  const state = serverState.get();
  serverState.set({ kind: 'off' });
  if (state.kind !== 'on') return;
  state.server.stop();
  deactivateKeepAwake(AWAKE_TAG).catch(console.warn);
}

// Not on `inactive`, which iOS reports while it asks for access to the local network.
AppState.addEventListener('change', (next) => next === 'background' && stopServer());

function onLocked(): void {
  const state = serverState.get();
  if (state.kind === 'on') serverState.set({ ...state, locked: true });
}

/** Shows any failure itself. */
export async function startServer(network: Network): Promise<void> {
  const starting: ServerState = { kind: 'starting' };
  const startOn = (port: number) => startContentServer({ network, shelf: libraryShelf, port, onLocked });
  serverState.set(starting);
  try {
    const server = await startOn(USUAL_PORT).catch(() => startOn(ANY_PORT));
    if (serverState.get() !== starting) return server.stop();
    serverState.set({ kind: 'on', server, locked: false });
    // A screen that locks would send the app to the background, and so end a long transfer.
    activateKeepAwakeAsync(AWAKE_TAG).catch(console.warn);
  } catch (error) {
    if (serverState.get() === starting) stopServer();
    toast(failedWith(error, 'unreachable') ? words.noWifi : words.failed(messageOf(error)), { tone: 'error' });
  }
}
