import { type Book, messageOf } from '@reader/core';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { bookFileOf, defineQuery, updateBook } from '@/data';
import { files } from '@/platform/files';
import { PlainPdf } from '@/platform/plain-pdf';
import { progressChanges } from '@/reader/progress';
import { pageNameOf } from '@/services/pages/book-pages';
import { usePagination } from '@/services/pages/pagination';
import { Button, Text } from '@/ui';
import * as strings from '@/ui/strings';
import { openOutsideLink } from './links';
import { StatusScreen, Failure } from './status-screens';

const usePlainFile = defineQuery({
  name: 'plainFile',
  async load(book: Book) {
    const { path, password } = await bookFileOf(book);
    return { uri: await files.uri(path), password };
  },
});

/** A PDF in the system's own view: the way out when the viewer can't show it. */
export function PlainView({ book, onLeave }: { book: Book; onLeave(): void }): ReactElement {
  const [opened, setOpened] = useState(book);
  const pages = usePagination({ bookId: book.id }).value;
  const [refusal, setRefusal] = useState<unknown>();
  const { value: file, error = refusal, retry } = usePlainFile(opened);

  // It follows a place that sync brings, which the next turn would otherwise write over.
  const shownSheet = useRef(book.place.sheet);
  useEffect(() => {
    if (book.place.sheet === shownSheet.current) return;
    shownSheet.current = book.place.sheet;
    setOpened(book);
  }, [book]);

  function tryAgain(): void {
    setRefusal(undefined);
    setOpened(book);
    retry();
  }

  function turned(pageFromOne: number, pageCount: number): void {
    const page = pageFromOne - 1;
    if (page === shownSheet.current) return;
    shownSheet.current = page;
    const place = { sheet: page, x: 0.5, y: 0 };
    const pageName = pages ? pageNameOf(pages, pages.pageOf(place)) : null;
    updateBook(book.id, (now) => ({ ...progressChanges(now, { place, page, pageCount }), pageName }));
  }

  const actions = (
    <>
      <Text variant="caption" tone="muted">
        {strings.reader.counter(
          book.pageName?.page ?? `${book.currentPage}`,
          book.pageName?.last ?? `${book.pageCount}`,
        )}
      </Text>
      <Button kind="plain" label={strings.reader.plain.leave} onPress={onLeave} />
    </>
  );
  return (
    <StatusScreen bookId={book.id} actions={actions}>
      {error !== undefined && <Failure cause={messageOf(error)} onRetry={tryAgain} />}
      {error === undefined && file && PlainPdf && (
        <PlainPdf
          source={{ uri: file.uri }}
          password={file.password}
          page={opened.place.sheet + 1}
          maxScale={8}
          fitPolicy={0}
          trustAllCerts={false}
          style={styles.pages}
          onPageChanged={turned}
          onPressLink={(url) => void openOutsideLink(url)}
          onError={setRefusal}
        />
      )}
    </StatusScreen>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
