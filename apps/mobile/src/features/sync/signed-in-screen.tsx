import { useEffect } from 'react';
import { goBack } from '@/ui';

/** On Android the router is also given the link that ends a sign-in. There is nothing to show, so step back. */
export function SignedInScreen(): null {
  useEffect(() => goBack(), []);
  return null;
}
