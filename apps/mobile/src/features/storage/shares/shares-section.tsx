import { type NetworkShare, shareAddress } from '@reader/storage';
import type { ReactElement } from 'react';
import { useAppSelector } from '@/store';
import { IconButton, ListRow, Section } from '@/ui';
import * as strings from '@/ui/strings';
import { browse, editShare } from '../routes';

const words = strings.storage.shares;

export const shareDetail = (share: NetworkShare): string =>
  `${words.protocols[share.protocol]} · ${shareAddress(share)}`;

export function SharesSection(): ReactElement {
  const shares = useAppSelector((state) => state.storage.shares);
  return (
    <Section title={words.title} card>
      {shares.map((share) => (
        <ListRow
          key={share.id}
          icon="git-network-outline"
          label={share.name}
          detail={shareDetail(share)}
          onPress={() => browse(share.id)}
          trailing={
            <IconButton
              icon="create-outline"
              size={20}
              tone="muted"
              label={words.edit(share.name)}
              onPress={() => editShare(share.id)}
            />
          }
        />
      ))}
      <ListRow icon="add" label={words.add} onPress={() => editShare()} />
    </Section>
  );
}
