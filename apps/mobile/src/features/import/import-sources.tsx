import type { ReactElement } from 'react';
import { View } from 'react-native';
import { importFromDevice } from '@/services/import/device-import';
import { ListRow, Panel } from '@/ui';
import * as strings from '@/ui/strings';
import { RemoteSourceRows } from './remote-source-rows';

interface Props {
  /** Each row calls this before it acts, so that a panel around the rows can close. */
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

export function AddPanel({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Panel title={strings.importing.from} onClose={onClose}>
      <ImportSources onChosen={onClose} />
    </Panel>
  );
}
