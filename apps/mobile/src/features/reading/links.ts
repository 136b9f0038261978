import { isWebAddress } from '@reader/core';
import { openInBrowser } from '@/services/online/open-in-browser';
import { ask, toast } from '@/ui';
import * as strings from '@/ui/strings';

/** A book's links are anyone's, so only web addresses open, and only after the reader has seen where they lead. */
export async function openOutsideLink(url: string): Promise<void> {
  const { title, open, refused } = strings.reader.link;
  if (!isWebAddress(url)) return toast(refused);
  const answers = [
    { value: false, label: strings.common.cancel },
    { value: true, label: open, kind: 'primary' as const },
  ];
  if (await ask({ title, text: url.slice(0, 300), answers })) await openInBrowser(url);
}
