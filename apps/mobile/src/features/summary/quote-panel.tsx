import { messageOf } from '@reader/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { defineQuery } from '@/data';
import { listOnPages } from '@/services/annotations';
import { EmptyState, GUTTER, Panel, Text, Touchable } from '@/ui';
import * as strings from '@/ui/strings';

interface Props {
  bookId: string;
  onPick(quote: string, page: string): void;
  onClose(): void;
}

const useQuoted = defineQuery({
  name: 'quoted',
  load: async (filter: { bookId: string }) =>
    (await listOnPages(filter)).listed.filter(({ annotation }) => annotation.quote),
});

/** The passages that the reader has selected and kept in a book. */
export function QuotePanel({ bookId, onPick, onClose }: Props): ReactElement {
  const { value: quoted, error } = useQuoted({ bookId });
  return (
    <Panel title={strings.summary.insertQuote} tall onClose={onClose}>
      {error !== undefined ? (
        <EmptyState icon="alert-circle-outline" title={strings.annotations.notLoaded(messageOf(error))} />
      ) : quoted?.length === 0 ? (
        <EmptyState icon="chatbox-outline" {...strings.summary.noQuotes} />
      ) : (
        <FlashList
          data={quoted ?? []}
          keyExtractor={({ annotation }) => annotation.id}
          renderItem={({ item: { annotation, pageName } }) => (
            <Touchable
              style={[styles.row, { borderColor: annotation.color }]}
              onPress={() => onPick(annotation.quote ?? '', pageName)}
            >
              <Text variant="quote" numberOfLines={3}>
                {annotation.quote}
              </Text>
              <Text variant="caption" tone="muted">
                {strings.reader.page(pageName)}
              </Text>
            </Touchable>
          )}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: GUTTER, marginVertical: 6, paddingVertical: 4, paddingLeft: 12, borderLeftWidth: 4 },
});
