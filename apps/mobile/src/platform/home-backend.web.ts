import { signInContract } from '@reader/core';

/** The web build talks only to the backend that served it. */
export const homeBackend = {
  address: location.origin,
  replaceable: false,
  signInRedirect: `${location.origin}/${signInContract.redirectPath}`,
};
