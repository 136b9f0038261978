import { type ListedAnnotation, placeToShow } from '@reader/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMetadata } from '@/data';
import { captionOf } from '@/services/annotations';
import { BookCover } from '@/services/covers/book-cover';
import { openBookAt } from '@/services/routes/book-routes';
import { GUTTER, Icon, IconButton, radii, Text, themedStyles, TOUCH_TARGET, Touchable } from '@/ui';
import * as strings from '@/ui/strings';
import { typeIcons } from '../type-icons';
import { CardContent } from './card-content';
import type { AnnotationRow, BookRow } from './use-listing';

const words = strings.annotations.hub;

let dates: Intl.DateTimeFormat | undefined;
const dateOf = ({ createdAt }: ListedAnnotation): string =>
  (dates ??= new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' })).format(
    new Date(createdAt),
  );

export function BookHeading({ row, onFold }: { row: BookRow; onFold(bookId: string): void }): ReactElement {
  const styles = useStyles();
  const metadata = useMetadata(row.bookId);
  return (
    <Touchable aria-expanded={!row.isFolded} style={styles.heading} onPress={() => onFold(row.bookId)}>
      {metadata && <BookCover metadata={metadata} width={24} />}
      <Text variant="bookTitle" numberOfLines={2} style={styles.title}>
        {metadata?.title}
      </Text>
      <Text variant="caption" tone="muted">
        {row.count}
      </Text>
      <Icon name={row.isFolded ? 'chevron-forward' : 'chevron-down'} size={18} tone="muted" />
    </Touchable>
  );
}

interface Props {
  row: AnnotationRow;
  /** Undefined unless the reader is selecting. */
  isSelected: boolean | undefined;
  onSelect(id: string): void;
  onEdit(id: string): void;
}

export const AnnotationCard = memo(function AnnotationCard({ row, isSelected, onSelect, onEdit }: Props): ReactElement {
  const styles = useStyles();
  const { annotation, sheet } = row;
  const { id, bookId, type, color } = annotation;
  const isSelecting = isSelected !== undefined;
  return (
    <View testID="annotation" style={[styles.card, isSelected && styles.selected]}>
      <View style={[styles.stripe, { backgroundColor: color }]} />
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        style={styles.body}
        onPress={() => (isSelecting ? onSelect(id) : openBookAt(bookId, placeToShow(annotation)))}
        onLongPress={() => onSelect(id)}
      >
        <CardContent annotation={annotation} sheet={sheet} />
        <View style={styles.caption}>
          <Icon name={typeIcons[type]} size={14} tone="muted" />
          <Text variant="caption" tone="muted" style={styles.title}>
            {`${captionOf(row)} · ${dateOf(annotation)}`}
          </Text>
        </View>
      </Touchable>
      {isSelecting ? (
        <View style={[styles.corner, styles.tick]}>
          <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} tone={isSelected ? 'accentText' : 'muted'} />
        </View>
      ) : (
        <IconButton
          icon="create-outline"
          size={20}
          tone="muted"
          label={words.edit}
          style={styles.corner}
          onPress={() => onEdit(id)}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  heading: {
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  title: { flex: 1 },
  card: {
    marginHorizontal: GUTTER,
    marginBottom: 8,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.card,
    backgroundColor: colours.card,
    overflow: 'hidden',
  },
  selected: { borderColor: colours.accent, backgroundColor: colours.accentTint },
  stripe: { width: 4 },
  body: { flex: 1, minHeight: TOUCH_TARGET, padding: 12, paddingRight: TOUCH_TARGET, gap: 6 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  corner: { position: 'absolute', top: 0, right: 0 },
  tick: { padding: 11, pointerEvents: 'none' },
}));
