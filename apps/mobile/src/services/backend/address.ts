import { BackendFailure } from '@reader/core';
import { type AppState, store } from '@/data';
import { homeBackend } from '@/platform/home-backend';

/** Empty when none is set. */
export const selectBackendAddress = (state: AppState): string => state.sync.address || homeBackend.address;

export function backendAddress(): string {
  const address = selectBackendAddress(store.getState());
  if (address === '') throw new BackendFailure('no-address');
  return address;
}
