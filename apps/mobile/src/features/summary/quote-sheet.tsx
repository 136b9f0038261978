import type { ListedAnnotation, OnPage } from '@reader/core';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { listOnPages, reportLoadFailure } from '@/features/annotations/records';
import { EmptyState, GUTTER, Sheet, Text, Touchable } from '@/ui';
import * as strings from '@/ui/strings';

interface Props {
  bookId: string;
  onPick(quote: string, page: number): void;
  onClose(): void;
}

/** The passages that the reader has selected and kept in a book. */
export function QuoteSheet({ bookId, onPick, onClose }: Props): ReactElement {
  const [quoted, setQuoted] = useState<OnPage<ListedAnnotation>[]>();
  useEffect(() => {
    listOnPages({ bookId }).then(
      ({ listed }) => setQuoted(listed.filter(({ annotation }) => annotation.quote)),
      reportLoadFailure,
    );
  }, [bookId]);

  return (
    <Sheet title={strings.summary.insertQuote} tall onClose={onClose}>
      {quoted?.length === 0 ? (
        <EmptyState icon="chatbox-outline" {...strings.summary.noQuotes} />
      ) : (
        <FlashList
          data={quoted ?? []}
          keyExtractor={({ annotation }) => annotation.id}
          renderItem={({ item: { annotation, page } }) => (
            <Touchable
              style={[styles.row, { borderColor: annotation.color }]}
              onPress={() => onPick(annotation.quote ?? '', page)}
            >
              <Text variant="quote" numberOfLines={3}>
                {annotation.quote}
              </Text>
              <Text variant="caption" tone="muted">
                {strings.annotations.page(page + 1)}
              </Text>
            </Touchable>
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: GUTTER, marginVertical: 6, paddingVertical: 4, paddingLeft: 12, borderLeftWidth: 4 },
});
