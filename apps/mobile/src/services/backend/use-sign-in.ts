import { useEffect } from 'react';
import { useAppSelector } from '@/data';
import { requireOnline } from '@/services/online/require-online';
import { useObservable } from '@/ui';
import { selectBackendAddress } from './address';
import { showBackendFailure } from './calls';
import { loadMembership, promptSignIn, type Membership, storedMembership } from './membership';

/** Shows any failure itself. True once signed in. */
async function signIn(): Promise<boolean> {
  try {
    return (await requireOnline()) && (await promptSignIn());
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
