import type { ReactElement } from 'react';
import { homeBackend } from '@/platform/home-backend';
import { store, useAppSelector } from '@/store';
import { askText, ListRow } from '@/ui';
import * as strings from '@/ui/strings';
import { selectBackendAddress } from './address';
import { syncSettingsChanged } from './sync-slice';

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

export function ServerRow(): ReactElement {
  const address = useAppSelector(selectBackendAddress);
  return (
    <ListRow
      icon="server-outline"
      label={words.title}
      detail={address || words.unset}
      onPress={homeBackend.replaceable ? () => void askServerAddress() : undefined}
    />
  );
}
