import { folderTree } from '@reader/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCatalogue } from '@/data';
import { Button, ListRow, Panel } from '@/ui';
import { indentOf } from '@/ui/indent';
import * as strings from '@/ui/strings';
import { createFolder } from './folder-actions';

const words = strings.library.folders;

interface Props {
  current: string | null;
  /** Folders that can't be chosen. */
  excluded?: ReadonlySet<string>;
  onPick(folderId: string | null): void;
  onClose(): void;
}

export function FolderPicker({ current, excluded, onPick, onClose }: Props): ReactElement {
  const tree = folderTree(useCatalogue(({ folder }) => folder));
  function pick(folderId: string | null): void {
    onClose();
    if (folderId !== current) onPick(folderId);
  }
  return (
    <Panel title={words.moveTo} onClose={onClose}>
      <View role="radiogroup" aria-label={words.title}>
        <ListRow icon="home-outline" label={words.root} selected={current === null} onPress={() => pick(null)} />
        {tree
          .filter(({ item }) => !excluded?.has(item.id))
          .map(({ item: { id, name }, depth }) => (
            <ListRow
              key={id}
              icon="folder-outline"
              label={name}
              selected={id === current}
              style={indentOf(depth)}
              onPress={() => pick(id)}
            />
          ))}
      </View>
      <Button icon="add" label={words.create} onPress={() => void createFolder(null).then((id) => id && pick(id))} />
    </Panel>
  );
}
