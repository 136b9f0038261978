import type { ContentsRow } from '@reader/core';
import { legibilityOf } from '@reader/pages';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useReading } from '@/reader/reading';
import { autoBuildContents, editContents } from '@/services/routes/book-routes';
import { Button, Choices, EmptyState, GUTTER, optionsOf, Panel, Text, themedStyles, Touchable } from '@/ui';
import * as strings from '@/ui/strings';
import { BookmarkList } from '../bookmarks/bookmark-list';
import { AnnotationList } from './annotation-list';
import { useContents } from './use-contents';

const INDENT = 16;
const MAX_INDENTS = 6;
const ROWS_ABOVE_CURRENT = 3;

function Entry({ entry: { title, place, depth }, current }: { entry: ContentsRow; current: boolean }): ReactElement {
  const styles = useStyles();
  const { pages, jump, close } = useReading();
  const name = title.trim() || strings.reader.contents.untitled;
  const page = place && pages.nameAt(place);
  return (
    <Touchable
      aria-current={current ? 'location' : undefined}
      accessibilityState={{ selected: current }}
      disabled={!place}
      style={[styles.entry, current && styles.current, { paddingLeft: GUTTER + INDENT * Math.min(depth, MAX_INDENTS) }]}
      onPress={() => {
        close();
        if (place) jump({ place });
      }}
    >
      <Text
        variant={depth === 0 ? 'strong' : 'body'}
        tone={current ? 'accentText' : 'text'}
        numberOfLines={3}
        style={styles.title}
      >
        {name}
      </Text>
      <Text
        aria-label={page ? strings.reader.page(page) : undefined}
        variant="caption"
        tone={current ? 'accentText' : 'muted'}
        numberOfLines={1}
        style={styles.page}
      >
        {page}
      </Text>
    </Touchable>
  );
}

const TITLES_JUDGED = 20;

function UnreadableNotice({ entries }: { entries: ContentsRow[] }): ReactElement | null {
  const styles = useStyles();
  const { book } = useReading();
  const { unreadable, autoBuild } = strings.reader.contents;
  const titles = entries.slice(0, TITLES_JUDGED).map(({ title }) => legibilityOf(title));
  if (titles.filter((each) => each === 'garbled' || each === 'flawed').length < titles.length / 4) return null;
  return (
    <View role="status" style={styles.notice}>
      <Text variant="caption" tone="muted">
        {unreadable}
      </Text>
      <Button icon="color-wand-outline" label={autoBuild} onPress={() => autoBuildContents(book.id)} />
    </View>
  );
}

function EntryList({ onEdit }: { onEdit(): void }): ReactElement | null {
  const { entries, current } = useContents();
  const { empty } = strings.reader.contents;
  if (!entries) return null;
  if (entries.length === 0) {
    return (
      <EmptyState icon="list-outline" title={empty.title} text={empty.text}>
        <Button kind="primary" label={empty.action} onPress={onEdit} />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={entries}
      extraData={current}
      ListHeaderComponent={<UnreadableNotice entries={entries} />}
      initialScrollIndex={current > ROWS_ABOVE_CURRENT ? current - ROWS_ABOVE_CURRENT : undefined}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <Entry entry={item} current={index === current} />}
    />
  );
}

const lists = optionsOf({
  contents: strings.reader.contents.title,
  bookmarks: strings.reader.bookmarks.title,
  annotations: strings.reader.annotations.title,
});

export function ContentsPanel(): ReactElement {
  const styles = useStyles();
  const { book, close } = useReading();
  const [list, setList] = useState<(typeof lists)[number]['value']>('contents');
  const { title, edit, show } = strings.reader.contents;
  const openEditor = (): void => editContents(book.id);
  const actions = (
    <>
      {list === 'contents' && <Button kind="plain" label={edit} onPress={openEditor} />}
      <Button kind="plain" label={strings.common.done} onPress={close} />
    </>
  );
  return (
    <Panel tall title={title} actions={actions} onClose={close}>
      <View style={styles.lists}>
        <Choices label={show} options={lists} value={list} onChange={setList} />
      </View>
      {list === 'contents' && <EntryList onEdit={openEditor} />}
      {list === 'bookmarks' && <BookmarkList />}
      {list === 'annotations' && <AnnotationList />}
    </Panel>
  );
}

const useStyles = themedStyles((colours) => ({
  lists: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  notice: { paddingHorizontal: GUTTER, paddingBottom: 8, gap: 8 },
  entry: {
    minHeight: 52,
    paddingVertical: 8,
    paddingRight: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  current: { backgroundColor: colours.accentTint },
  title: { flex: 1 },
  page: { maxWidth: 90 },
}));
