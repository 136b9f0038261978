import { type Book, messageOf } from '@reader/core';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { files } from '@/platform/files';
import { PlainPdf } from '@/platform/plain-pdf';
import { bookFileOf, updateBook } from '@/store';
import { Button, Text } from '@/ui';
import * as strings from '@/ui/strings';
import { Cover, Failure } from './covers';
import { openOutsideLink } from './links';
import { progressChanges } from './session/progress';

type State = { uri: string; password?: string; page: number } | { cause: string } | null;

/** A PDF in the system's own view: the way out when the viewer can't show it. */
export function PlainView({ book, onLeave }: { book: Book; onLeave(): void }): ReactElement {
  const [state, setState] = useState<State>(null);
  const fail = (error: unknown): void => setState({ cause: messageOf(error) });

  useEffect(() => {
    if (state) return;
    bookFileOf(book)
      .then(async ({ path, password }) =>
        setState({ uri: await files.uri(path), password, page: book.place.sheet + 1 }),
      )
      .catch(fail);
  }, [book, state]);

  function turned(pageFromOne: number, pageCount: number): void {
    const page = pageFromOne - 1;
    if (page === book.place.sheet) return;
    updateBook(book.id, (now) => progressChanges(now, { place: { sheet: page, x: 0.5, y: 0 }, page, pageCount }));
  }

  const actions = (
    <>
      <Text variant="caption" tone="muted">
        {strings.reader.counter(book.currentPage, book.pageCount)}
      </Text>
      <Button kind="plain" label={strings.reader.plain.leave} onPress={onLeave} />
    </>
  );
  return (
    <Cover bookId={book.id} actions={actions}>
      {state && 'cause' in state && <Failure cause={state.cause} onRetry={() => setState(null)} />}
      {state && 'uri' in state && PlainPdf && (
        <PlainPdf
          source={{ uri: state.uri }}
          password={state.password}
          page={state.page}
          maxScale={8}
          fitPolicy={0}
          trustAllCerts={false}
          style={styles.pages}
          onPageChanged={turned}
          onPressLink={(url) => void openOutsideLink(url)}
          onError={fail}
        />
      )}
    </Cover>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
