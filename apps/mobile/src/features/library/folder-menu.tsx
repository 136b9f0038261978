import { type Folder, folderFamily } from '@reader/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCatalogue } from '@/data';
import { ListRow, Panel } from '@/ui';
import * as strings from '@/ui/strings';
import { createFolder, moveFolder, removeFolder, renameFolder } from './folder-actions';
import { FolderPicker } from './folder-picker';

const words = strings.library.folders;

export function FolderMenu({ folder, onClose }: { folder: Folder; onClose(): void }): ReactElement {
  const folders = useCatalogue(({ folder }) => folder);
  const [moving, setMoving] = useState(false);
  const closingFirst = (action: () => unknown) => () => {
    onClose();
    action();
  };
  if (moving) {
    return (
      <FolderPicker
        current={folder.parentId}
        excluded={folderFamily(folders, folder.id)}
        onPick={(parentId) => void moveFolder(folder, parentId)}
        onClose={onClose}
      />
    );
  }
  return (
    <Panel title={folder.name} onClose={onClose}>
      <View>
        <ListRow icon="add" label={words.createInside} onPress={closingFirst(() => createFolder(folder.id))} />
        <ListRow icon="create-outline" label={words.rename} onPress={closingFirst(() => renameFolder(folder))} />
        <ListRow icon="folder-open-outline" label={words.move} onPress={() => setMoving(true)} />
        <ListRow
          destructive
          icon="trash-outline"
          label={strings.common.delete}
          onPress={closingFirst(() => removeFolder(folder))}
        />
      </View>
    </Panel>
  );
}
