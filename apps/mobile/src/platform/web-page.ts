import { router } from 'expo-router';

/** Kept out of the route, so that no link from outside can make the app open a page. */
export const requestedPage = { url: '' };

export function showWebPage(url: string): void {
  requestedPage.url = url;
  router.push('/browser');
}
