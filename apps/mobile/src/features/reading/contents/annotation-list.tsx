import { messageOf, placeToShow } from '@reader/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { defineQuery, onRecordsSaved, recordsAmong } from '@/data';
import { useReading } from '@/reader/reading';
import { captionOf, listOnPages } from '@/services/annotations';
import { EmptyState, GUTTER, Text, TOUCH_TARGET, Touchable } from '@/ui';
import * as strings from '@/ui/strings';

const useAnnotations = defineQuery({
  name: 'bookAnnotations',
  load: async (filter: { bookId: string }) => (await listOnPages(filter)).listed,
  follow: ({ bookId }, { reload }) =>
    onRecordsSaved((saved) => recordsAmong(saved, 'annotation').some((each) => each.bookId === bookId) && reload()),
});

export function AnnotationList(): ReactElement | null {
  const { book, jump, close } = useReading();
  const { value: listed, error } = useAnnotations({ bookId: book.id });
  if (error !== undefined)
    return <EmptyState icon="alert-circle-outline" title={strings.annotations.notLoaded(messageOf(error))} />;
  if (!listed) return null;
  if (listed.length === 0) return <EmptyState icon="chatbox-ellipses-outline" {...strings.reader.annotations.empty} />;
  return (
    <FlashList
      data={listed}
      keyExtractor={({ annotation }) => annotation.id}
      renderItem={({ item }) => {
        const { color, quote, text } = item.annotation;
        const show = (): void => {
          close();
          jump({ place: placeToShow(item.annotation) });
        };
        return (
          <Touchable style={[styles.row, { borderColor: color }]} onPress={show}>
            {quote ? (
              <Text variant="quote" numberOfLines={2}>
                {quote}
              </Text>
            ) : null}
            {text ? <Text numberOfLines={2}>{text}</Text> : null}
            <Text variant="caption" tone="muted">
              {captionOf(item)}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    marginHorizontal: GUTTER,
    marginVertical: 6,
    paddingVertical: 2,
    paddingLeft: 12,
    justifyContent: 'center',
    borderLeftWidth: 4,
  },
});
