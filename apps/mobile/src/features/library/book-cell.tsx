import { type Book, progressOf, type ShelfBook } from '@reader/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnDevice } from '@/data';
import { BookCover, COVER_SHAPE } from '@/services/covers/book-cover';
import {
  fonts,
  GUTTER,
  Icon,
  IconButton,
  ProgressBar,
  radii,
  Text,
  themedStyles,
  TIGHT_TEXT_SCALE,
  Touchable,
} from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.library.book;

export const GRID_GAP = 12;

export interface CellProps {
  entry: ShelfBook;
  coverWidth: number;
  /** The drag handle, under manual sort. */
  handle?: ReactNode;
  onOpen?(): void;
  onMenu?(): void;
  onHold?(): void;
}

const authorLine = (authors: string[]): string =>
  authors.join(authors.some((name) => name.includes(',')) ? '; ' : ', ');

function BookProgress({ book }: { book: Book }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View aria-hidden style={styles.fill}>
        <ProgressBar label={words.progress} value={progressOf(book)} height={3} />
      </View>
      <Text variant="small" tone="muted">
        {words.percent(progressOf(book))}
      </Text>
    </View>
  );
}

/** Says that the file is missing, or else that the book is new or finished. */
function StatusBadge({ book }: { book: Book }): ReactElement | null {
  const styles = useStyles();
  const onDevice = useIsOnDevice(book.id);
  if (onDevice && book.status === 'reading') return null;
  const tone = !onDevice ? 'warning' : book.status === 'read' ? 'success' : 'accentText';
  return (
    <View style={[styles.badge, tone === 'accentText' && styles.newBadge]}>
      {tone === 'success' && <Icon name="checkmark-circle" size={12} tone={tone} />}
      <Text variant="small" tone={tone} style={styles.badgeText}>
        {onDevice ? words.statuses[book.status] : words.notDownloaded}
      </Text>
    </View>
  );
}

export function BookRow({ entry, coverWidth, handle, onOpen, onMenu, onHold }: CellProps): ReactElement {
  const styles = useStyles();
  const { book, metadata } = entry;
  const isReading = book.status === 'reading';
  return (
    <View testID="shelf-book" style={styles.row}>
      <Touchable onPress={onOpen} onLongPress={onHold} style={styles.rowMain}>
        <BookCover metadata={metadata} width={coverWidth} />
        <View style={styles.rowWords}>
          <Text testID="shelf-title" numberOfLines={2} style={styles.rowTitle}>
            {metadata.title}
          </Text>
          {metadata.authors.length > 0 && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {authorLine(metadata.authors)}
            </Text>
          )}
          {isReading && <BookProgress book={book} />}
          <View style={[styles.line, styles.facts]}>
            <StatusBadge book={book} />
            <Text variant="small" tone="muted">
              {words.formats[book.format]} · {isReading ? words.page(book) : words.pages(book.pageCount)}
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton icon="ellipsis-vertical" size={18} tone="muted" label={words.menu(metadata.title)} onPress={onMenu} />
      {handle}
    </View>
  );
}

export function BookTile({ entry, coverWidth, handle, onOpen, onMenu, onHold }: CellProps): ReactElement {
  const styles = useStyles();
  const { book, metadata } = entry;
  return (
    <View testID="shelf-book" style={[styles.tile, { width: coverWidth }]}>
      <Touchable onPress={onOpen} onLongPress={onHold} style={styles.tileMain}>
        <BookCover metadata={metadata} width={coverWidth} />
        <View aria-hidden>
          <ProgressBar label={words.progress} value={progressOf(book)} height={3} />
        </View>
        <View style={styles.tileWords}>
          <Text
            testID="shelf-title"
            numberOfLines={2}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={styles.tileTitle}
          >
            {metadata.title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {authorLine(metadata.authors)}
          </Text>
        </View>
        {/* Last, so that a screen reader starts with the title. */}
        <View style={[styles.tileBadge, { height: coverWidth * COVER_SHAPE }]}>
          <StatusBadge book={book} />
        </View>
      </Touchable>
      <Touchable aria-label={words.menu(metadata.title)} onPress={onMenu} style={[styles.corner, styles.right]}>
        <CoverDot icon="ellipsis-horizontal" />
      </Touchable>
      {handle && <View style={[styles.corner, styles.left]}>{handle}</View>}
    </View>
  );
}

/** An icon that stands out on any cover. */
export function CoverDot({ icon }: { icon: 'ellipsis-horizontal' | 'move' }): ReactElement {
  return (
    <View style={useStyles().dot}>
      <Icon name={icon} size={14} tone="onToast" />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  facts: { flexWrap: 'wrap', marginTop: 3 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.button,
    backgroundColor: colours.card,
  },
  badgeText: { flexShrink: 1, textAlign: 'center' },
  newBadge: { borderColor: colours.accentTint, backgroundColor: colours.accentTint },
  row: {
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.background,
    userSelect: 'none',
  },
  rowMain: { flex: 1, paddingLeft: GUTTER, paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 14 },
  rowWords: { flex: 1, gap: 3 },
  rowTitle: { fontFamily: fonts.serifBold, fontSize: 15, lineHeight: 21 },
  tile: { alignSelf: 'center', marginBottom: GRID_GAP, userSelect: 'none' },
  tileMain: { gap: 6 },
  tileBadge: { position: 'absolute', top: -4, left: 3, right: 3, flexDirection: 'row', alignItems: 'flex-end' },
  tileWords: { minHeight: 54 },
  tileTitle: { fontFamily: fonts.serifBold, fontSize: 13, lineHeight: 18 },
  corner: { position: 'absolute', top: -5, width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  left: { left: -5 },
  right: { right: -5 },
  dot: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.toast,
    opacity: 0.72,
  },
}));
