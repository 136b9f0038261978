import { randomUUID } from 'node:crypto';
import { backendCaller, backendTransport, synchronise } from '@reader/core';
import { MemoryStore } from '@reader/core/test-sync';
import { signIn } from './sign-in.ts';

/** A signed-in device that runs the app's sync engine against a real backend. */
export async function signedInDevice(address: string, librarySecret?: string) {
  const { token, secret } = await signIn(address, librarySecret);
  const store = new MemoryStore();
  const id = randomUUID();
  const link = (at = address) => backendTransport(backendCaller(at, { token, timeoutMs: 100_000 }), id);
  return { store, secret, token, link, sync: (at = address) => synchronise(store, link(at)) };
}
