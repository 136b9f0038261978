import type { ReactElement } from 'react';
import { browse } from '@/services/routes/storage-routes';
import { STORAGE_ICONS } from '@/services/storage/drives';
import { useDrives } from '@/services/storage/use-drives';
import { Button, ListRow, Section } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.storage.drives;

export function DrivesSection(): ReactElement {
  return (
    <Section title={words.title} card footer={words.footer}>
      {useDrives().map(({ id, name, status, toggle }) => {
        const action = status === 'connected' ? words.disconnect : words.connect;
        return (
          <ListRow
            key={id}
            icon={STORAGE_ICONS[id]}
            label={name}
            detail={words[status]}
            onPress={status === 'connected' ? () => browse(id) : undefined}
            trailing={
              status !== 'noClientId' && (
                <Button kind="plain" label={action} aria-label={`${action} ${name}`} onPress={toggle} />
              )
            }
          />
        );
      })}
    </Section>
  );
}
