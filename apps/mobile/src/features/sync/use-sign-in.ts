import { useEffect } from 'react';
import { requireOnline } from '@/platform/online';
import { useAppSelector } from '@/store';
import { useObservable } from '@/ui';
import { selectBackendAddress } from './address';
import { showBackendFailure } from './backend';
import { loadSession, promptSignIn, type Session, storedSession } from './session';

/** Shows any failure itself. True once signed in. */
async function signIn(): Promise<boolean> {
  try {
    return (await requireOnline()) && (await promptSignIn());
  } catch (error) {
    showBackendFailure(error);
    return false;
  }
}

/** `session` is this device's membership of a library on the current backend, even if it has run out. */
export function useSignIn(): { session: Session | null; signedIn: boolean; signIn: typeof signIn } {
  const stored = useObservable(storedSession);
  const address = useAppSelector(selectBackendAddress);
  useEffect(() => void loadSession().catch(console.warn), []);
  const session = stored?.address === address ? stored : null;
  return { session, signedIn: Boolean(session?.refreshToken), signIn };
}
