import type { ReactElement } from 'react';
import { useAppSelector } from '@/data';
import { homeBackend } from '@/platform/home-backend';
import { selectBackendAddress } from '@/services/backend/address';
import { askServerAddress } from '@/services/backend/ask-address';
import { ListRow } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.sync.server;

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
