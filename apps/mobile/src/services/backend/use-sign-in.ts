import { failedWith } from '@reader/core';
import { useEffect } from 'react';
import { useAppSelector } from '@/data';
import { requireOnline } from '@/services/online/require-online';
import { confirmLoss, useObservable } from '@/ui';
import * as strings from '@/ui/strings';
import { backendAddress, selectBackendAddress } from './address';
import { showBackendFailure } from './calls';
import { loadMembership, promptSignIn, type Membership, signInAgain, storedMembership } from './membership';

/** The sign-in page replaces the secret that the device holds, so it opens only if that is of no use. */
async function enterLibrary(): Promise<boolean> {
  const held = await loadMembership();
  if (held?.address !== backendAddress()) return promptSignIn();
  try {
    await signInAgain(held);
    return true;
  } catch (error) {
    if (!failedWith(error, 'sign-in-needed')) throw error;
    return (await confirmLoss(strings.sync.unknownLibrary)) && promptSignIn();
  }
}

/** Shows any failure itself. True once signed in. */
async function signIn(): Promise<boolean> {
  try {
    return (await requireOnline()) && (await enterLibrary());
  } catch (error) {
    showBackendFailure(error);
    return false;
  }
}

/** `membership` is this device's membership of a library on the current backend, even if it has run out. */
export function useSignIn(): { membership: Membership | null; signedIn: boolean; signIn: typeof signIn } {
  const stored = useObservable(storedMembership);
  const address = useAppSelector(selectBackendAddress);
  useEffect(() => void loadMembership().catch(console.warn), []);
  const membership = stored?.address === address ? stored : null;
  return { membership, signedIn: Boolean(membership?.refreshToken), signIn };
}
