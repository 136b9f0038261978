import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RemoteSourceRows } from '@/features/storage/source-rows';
import { ListRow, Sheet } from '@/ui';
import * as strings from '@/ui/strings';
import { importFromDevice } from './device-import';

interface Props {
  /** Each row calls this before it acts, so that a sheet around the rows can close. */
  onChosen?(): void;
}

export function ImportSources({ onChosen }: Props): ReactElement {
  return (
    <View>
      <ListRow
        icon="document-outline"
        label={strings.importing.deviceFiles}
        detail={strings.importing.deviceFilesDetail}
        onPress={() => {
          onChosen?.();
          importFromDevice();
        }}
      />
      <RemoteSourceRows onChosen={onChosen} />
    </View>
  );
}

export function AddSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet title={strings.importing.from} onClose={onClose}>
      <ImportSources onChosen={onClose} />
    </Sheet>
  );
}
