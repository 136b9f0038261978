import { signInContract } from '@reader/core';
import Constants from 'expo-constants';

/** The backend that this build of the app comes with. */
export const homeBackend = {
  address: ((Constants.expoConfig?.extra?.['backendUrl'] as string | undefined) ?? '').replace(/\/+$/, ''),
  replaceable: true,
  signInRedirect: `${signInContract.scheme}://${signInContract.redirectPath}`,
};
