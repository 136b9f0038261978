import { isWebAddress } from '@reader/core';
import { showWebPage } from '@/platform/web-page';
import { requireOnline } from './require-online';

/** Opens an http or https address: in the app's own browser on a phone, and in a new tab on the web. */
export async function openInBrowser(url: string): Promise<void> {
  if (isWebAddress(url) && (await requireOnline())) showWebPage(url);
}
