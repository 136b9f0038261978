import {
  backendCaller,
  BackendFailure,
  type CallEndpoint,
  type CallOptions,
  failedWith,
  messageOf,
  type OnlineHelpers,
  onlineHelpersOver,
} from '@reader/core';
import { isOnline } from '@/platform/online';
import { toast } from '@/ui';
import * as strings from '@/ui/strings';
import { backendAddress } from './address';
import { accessToken } from './membership';

export { accessToken, backendAddress };

/** For the routes that need no sign-in. */
export const callBackend =
  (options?: CallOptions): CallEndpoint =>
  async (route, input) => {
    if (!(await isOnline())) throw new BackendFailure('offline');
    return backendCaller(backendAddress(), options)(route, input);
  };

export const onlineHelpers = (signal?: AbortSignal): OnlineHelpers => onlineHelpersOver(callBackend({ signal }));

/** A refused token is refreshed once, before the reader is asked to sign in again. */
export const callSignedIn: CallEndpoint = async (route, input) => {
  const token = await accessToken();
  try {
    return await callBackend({ token })(route, input);
  } catch (error) {
    if (!failedWith(error, 'sign-in-needed')) throw error;
    return callBackend({ token: await accessToken({ fresh: true }) })(route, input);
  }
};

/** The backend words its own refusals. */
export function backendFailureText(error: unknown): string {
  const known: Partial<Record<string, string>> = strings.sync.failures;
  return (error instanceof BackendFailure && known[error.code]) || messageOf(error);
}

export const showBackendFailure = (error: unknown): void => toast(backendFailureText(error), { tone: 'error' });
