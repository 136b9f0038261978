import { store } from '@/data';
import { syncSettingsChanged } from '@/data/settings/sync';
import { askText } from '@/ui';
import * as strings from '@/ui/strings';
import { selectBackendAddress } from './address';

const words = strings.sync.server;
const WEB_ADDRESS = /^https?:\/\/[^\s/?#@]+\/*$/i;

/** False if the reader gave none. */
export async function askServerAddress(): Promise<boolean> {
  const current = selectBackendAddress(store.getState());
  const check = (text: string): string | null => (WEB_ADDRESS.test(text.trim()) ? null : words.invalid);
  const typed = await askText({
    title: words.title,
    text: words.explanation,
    action: strings.common.save,
    input: { label: words.title, initial: current || 'https://', check },
  });
  if (typed === null) return false;
  const address = typed.trim().toLowerCase().replace(/\/+$/, '');
  if (address !== current) store.dispatch(syncSettingsChanged({ address, enabled: false, lastSyncedAt: null }));
  return true;
}
