import { router } from 'expo-router';

/** A screen opened by its address has nothing behind it, so that case leads to the library. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
