import { type Folder, folderTree } from '@reader/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { showOnShelf } from '@/services/routes/shelf-scope';
import { Icon, ListRow } from '@/ui';
import * as strings from '@/ui/strings';
import type { Shelf } from './use-shelf';

/** The folders directly inside the one that the shelf shows. */
export const subfoldersOf = ({ scope, folders, searching }: Shelf): Folder[] =>
  scope.kind === 'folder' && !searching
    ? folderTree(folders).flatMap(({ item, depth }) =>
        (depth === 0 ? null : item.parentId) === scope.id ? [item] : [],
      )
    : [];

export function Subfolders({ shelf }: { shelf: Shelf }): ReactElement | null {
  const subfolders = subfoldersOf(shelf);
  if (subfolders.length === 0) return null;
  return (
    <View role="group" aria-label={strings.library.folders.title} style={styles.list}>
      {subfolders.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="folder-outline"
          label={name}
          trailing={<Icon name="chevron-forward" size={16} tone="muted" />}
          onPress={() => showOnShelf({ kind: 'folder', id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: 4 } });
