import { progressOf, type ShelfBook } from '@reader/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookCover } from '@/services/covers/book-cover';
import { openBook } from '@/services/routes/book-routes';
import { Icon, ProgressBar, radii, Text, themedStyles, Touchable } from '@/ui';
import * as strings from '@/ui/strings';

const { resume, book: words } = strings.library;

export function ResumeCard({ entry: { book, metadata } }: { entry: ShelfBook }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable accessibilityHint={resume.hint} onPress={() => openBook(book.id)} style={styles.card}>
      <BookCover metadata={metadata} width={72} />
      <View style={styles.words}>
        <Text variant="bookTitle" numberOfLines={2}>
          {metadata.title}
        </Text>
        <View aria-hidden>
          <ProgressBar label={words.progress} value={progressOf(book)} />
        </View>
        <View style={styles.footer}>
          <Text variant="caption" tone="muted">
            {words.page(book)}
          </Text>
          <View style={styles.pill}>
            <Icon name="play" size={12} tone="onAccentFill" />
            <Text variant="button" tone="onAccentFill">
              {resume.action}
            </Text>
          </View>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    padding: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.card + 2,
    backgroundColor: colours.card,
  },
  words: { flex: 1, gap: 10 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.round,
    backgroundColor: colours.accentFill,
  },
}));
