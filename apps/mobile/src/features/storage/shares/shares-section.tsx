import type { ReactElement } from 'react';
import { useAppSelector } from '@/data';
import { browse, editShare } from '@/services/routes/storage-routes';
import { shareDetail } from '@/services/storage/shares';
import { IconButton, ListRow, Section } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.storage.shares;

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
