import { type Book, type ContentsRow, rowsFromOutline } from '@reader/core';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { defineQuery, isOnDevice } from '@/data';
import { newId } from '@/platform/ids';
import { causeText } from '@/services/cause-text';
import type { BookPages } from '@/services/pages/book-pages';
import { viewer } from '@/services/viewer/viewer';
import { withUnlockedBook } from '@/services/viewer/with-password';
import { Button, EmptyState, GUTTER, Panel, Text, useColours } from '@/ui';
import * as strings from '@/ui/strings';
import { ContentsList } from './contents-list';

const words = strings.editors.contents.auto;

async function propose(book: Book, signal: AbortSignal): Promise<ContentsRow[]> {
  if (!isOnDevice(book.id)) throw new Error(words.notDownloaded);
  const outline = await withUnlockedBook(book, (file) => viewer.call('proposeContents', { file }, signal));
  return rowsFromOutline(outline, 'auto', newId);
}

const useProposal = defineQuery({ name: 'proposedContents', load: propose });

interface Props {
  book: Book;
  pages: BookPages;
  /** Whether there are entries that the result would replace. */
  replaces: boolean;
  onAccept(rows: ContentsRow[]): void;
  onClose(): void;
}

/** Scans the book for as long as it is open, and shows what it found before anything changes. */
export function AutoBuildPanel({ book, pages, replaces, onAccept, onClose }: Props): ReactElement {
  const { accent } = useColours();
  const [scanned] = useState(book);
  const { value: rows, error } = useProposal(scanned);

  function body(): ReactElement {
    if (error !== undefined)
      return <EmptyState icon="alert-circle-outline" title={words.failed} text={causeText(error)} />;
    if (!rows) {
      return (
        <View style={styles.waiting}>
          <ActivityIndicator color={accent} aria-hidden />
          <Text tone="muted">{words.running}</Text>
        </View>
      );
    }
    if (rows.length === 0) {
      return (
        <EmptyState icon="list-outline" title={words.none} text={book.hasTextLayer ? words.noneText : words.noText} />
      );
    }
    return (
      <>
        <Text variant="caption" tone="muted" style={styles.count}>
          {words.found(rows.length)}
        </Text>
        <ContentsList rows={rows} pages={pages} />
        <Button
          kind="primary"
          label={replaces ? words.replace : words.use}
          style={styles.accept}
          onPress={() => onAccept(rows)}
        />
      </>
    );
  }

  return (
    <Panel
      tall
      title={words.action}
      onClose={onClose}
      actions={<Button kind="plain" label={strings.common.cancel} onPress={onClose} />}
    >
      {body()}
    </Panel>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
  count: { paddingHorizontal: GUTTER },
  accept: { margin: GUTTER },
});
