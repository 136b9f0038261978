import { formatSize } from '@reader/core';
import type { RemoteEntry } from '@reader/storage';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, CONTENT_WIDTH, GUTTER, ListRow } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.storage.browser;

interface Props {
  entries: RemoteEntry[];
  onEnter(folder: RemoteEntry): void;
  onImport(books: RemoteEntry[]): void;
}

export function FolderList({ entries, onEnter, onImport }: Props): ReactElement {
  const [chosen, setChosen] = useState<ReadonlySet<RemoteEntry>>(new Set());
  const books = entries.filter(({ kind }) => kind === 'file');
  const allChosen = chosen.size === books.length;

  function toggle(book: RemoteEntry): void {
    const next = new Set(chosen);
    if (!next.delete(book)) next.add(book);
    setChosen(next);
  }

  const row = (entry: RemoteEntry): ReactElement =>
    entry.kind === 'folder' ? (
      <ListRow icon="folder-outline" label={entry.name} onPress={() => onEnter(entry)} />
    ) : (
      <ListRow
        role="checkbox"
        icon="document-outline"
        label={entry.name}
        detail={entry.size === null ? undefined : formatSize(entry.size)}
        selected={chosen.has(entry)}
        style={styles.book}
        onPress={() => toggle(entry)}
      />
    );

  return (
    <View style={styles.column}>
      <FlashList
        data={entries}
        extraData={chosen}
        keyExtractor={({ path }) => path}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => row(item)}
        contentContainerStyle={styles.list}
      />
      {books.length > 0 && (
        <View style={styles.actions}>
          <Button
            kind="plain"
            label={allChosen ? words.none : words.all}
            onPress={() => setChosen(new Set(allChosen ? [] : books))}
          />
          <Button
            kind="primary"
            label={chosen.size > 0 ? words.import(chosen.size) : words.choose}
            disabled={chosen.size === 0}
            style={styles.main}
            onPress={() => onImport(books.filter((book) => chosen.has(book)))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  list: { paddingHorizontal: 6 },
  book: { marginBottom: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: GUTTER, paddingTop: 8 },
  main: { flexGrow: 1 },
});
