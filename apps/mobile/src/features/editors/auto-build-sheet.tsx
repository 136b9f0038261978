import { type Book, type ContentsRow, rowsFromOutline } from '@reader/core';
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { causeText } from '@/features/import/cause-text';
import type { BookPages } from '@/features/reader/book-pages';
import { createRecognition } from '@/features/recognition/recognition';
import { viewer } from '@/features/viewer/viewer';
import { newId } from '@/platform/ids';
import { bookFileOf, store } from '@/store';
import { Button, EmptyState, GUTTER, Sheet, Text, useColours } from '@/ui';
import * as strings from '@/ui/strings';
import { ContentsList } from './contents-list';

const words = strings.editors.contents.auto;

async function propose(book: Book, signal: AbortSignal): Promise<ContentsRow[]> {
  if (!(book.id in store.getState().device.bookFiles)) throw new Error(words.notDownloaded);
  const file = await bookFileOf(book);
  // From the shelf, no reader has given the viewer the recognised words.
  await createRecognition(book.id, file).supply(0, signal);
  const outline = await viewer.call('proposeContents', { file }, signal);
  return rowsFromOutline(outline, 'auto', newId);
}

interface Props {
  book: Book;
  pages: BookPages;
  /** Whether there are entries that the result would replace. */
  replaces: boolean;
  onAccept(rows: ContentsRow[]): void;
  onClose(): void;
}

/** Scans the book for as long as it is open, and shows what it found before anything changes. */
export function AutoBuildSheet({ book, pages, replaces, onAccept, onClose }: Props): ReactElement {
  const { accent } = useColours();
  const [scanned] = useState(book);
  const [result, setResult] = useState<{ rows: ContentsRow[] } | { failure: string }>();
  useEffect(() => {
    const stop = new AbortController();
    propose(scanned, stop.signal).then(
      (rows) => setResult({ rows }),
      (error: unknown) => stop.signal.aborted || setResult({ failure: causeText(error) }),
    );
    return () => stop.abort();
  }, [scanned]);

  function body(): ReactElement {
    if (!result) {
      return (
        <View style={styles.waiting}>
          <ActivityIndicator color={accent} aria-hidden />
          <Text tone="muted">{words.running}</Text>
        </View>
      );
    }
    if ('failure' in result)
      return <EmptyState icon="alert-circle-outline" title={words.failed} text={result.failure} />;
    if (result.rows.length === 0) {
      return (
        <EmptyState icon="list-outline" title={words.none} text={book.hasTextLayer ? words.noneText : words.noText} />
      );
    }
    return (
      <>
        <Text variant="caption" tone="muted" style={styles.count}>
          {words.found(result.rows.length)}
        </Text>
        <ContentsList rows={result.rows} pages={pages} />
        <Button
          kind="primary"
          label={replaces ? words.replace : words.use}
          style={styles.accept}
          onPress={() => onAccept(result.rows)}
        />
      </>
    );
  }

  return (
    <Sheet
      tall
      title={words.action}
      onClose={onClose}
      actions={<Button kind="plain" label={strings.common.cancel} onPress={onClose} />}
    >
      {body()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
  count: { paddingHorizontal: GUTTER },
  accept: { margin: GUTTER },
});
