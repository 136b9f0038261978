import { contentsChanges, type ContentsRow, contentsRows, insertRow, type TocEntry } from '@reader/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { saveRecords, useRecords } from '@/data';
import { newId } from '@/platform/ids';
import type { BookPages } from '@/services/pages/book-pages';
import { usePagination } from '@/services/pages/pagination';
import { BookScreen, type EditorProps } from '@/services/routes/book-screen';
import { Button, CONTENT_WIDTH, EmptyState, goBack, GUTTER, Screen, Text, themedStyles, useDiscardGuard } from '@/ui';
import * as strings from '@/ui/strings';
import { askPage } from './ask-page';
import { AutoBuildPanel } from './auto-build-panel';
import { ContentsList } from './contents-list';
import { askEntryTitle, EntryTools } from './entry-tools';

const words = strings.editors.contents;

export const ContentsScreen = (): ReactElement => <BookScreen title={words.title} Editor={LoadedContents} />;

function LoadedContents({ book }: EditorProps): ReactElement {
  const entries = useRecords('tocEntry', book.id);
  const pages = usePagination({ bookId: book.id }).value;
  if (entries && pages) return <ContentsEditor book={book} entries={entries} pages={pages} />;
  return (
    <Screen title={words.title} onBack={goBack}>
      {null}
    </Screen>
  );
}

interface Props extends Pick<EditorProps, 'book'> {
  entries: TocEntry[];
  pages: BookPages;
}

function ContentsEditor({ book, entries, pages }: Props): ReactElement {
  const styles = useStyles();
  const list = useRef<FlashListRef<ContentsRow>>(null);
  // Saving compares with the entries that the edit began from, so that any which sync adds meanwhile stay.
  const [draft, setDraft] = useState<{ base: TocEntry[]; rows: ContentsRow[] }>();
  const [selectedId, setSelectedId] = useState<string>();
  const [building, setBuilding] = useState(useLocalSearchParams()['autoBuild'] !== undefined);
  const rows = useMemo(() => draft?.rows ?? contentsRows(entries), [draft, entries]);
  const selected = rows.find(({ id }) => id === selectedId);
  const leave = useDiscardGuard(draft !== undefined);

  /** The selected entry may have moved out of sight. */
  function change(next: ContentsRow[], id = selectedId): void {
    setDraft({ base: draft?.base ?? entries, rows: next });
    setSelectedId(id);
    const index = next.findIndex((row) => row.id === id);
    if (index >= 0 && rows[index]?.id !== id)
      requestAnimationFrame(() => void list.current?.scrollToIndex({ index, viewPosition: 0.5 }));
  }

  async function add(): Promise<void> {
    const title = await askEntryTitle({ title: words.add, action: words.next });
    if (title === null) return;
    const page = await askPage(pages, pages.pageOf(selected?.place ?? book.place), { title, action: words.addAction });
    if (page === null) return;
    const id = newId();
    const next = insertRow(rows, { id, title, place: pages.placeOf(page), origin: 'manual' }, pages.pageOf);
    change(next, id);
  }

  function save(): void {
    const changes = draft ? contentsChanges(book.id, draft.base, draft.rows) : [];
    saveRecords(changes.map((record) => ({ type: 'tocEntry', record })));
    leave();
  }

  return (
    <Screen
      title={words.title}
      onBack={goBack}
      actions={<Button kind="plain" label={strings.common.save} onPress={save} />}
    >
      <View style={styles.column}>
        <View style={styles.buttons}>
          <Button icon="add" label={words.add} style={styles.button} onPress={() => void add()} />
          <Button
            icon="color-wand-outline"
            label={words.auto.action}
            style={styles.button}
            onPress={() => setBuilding(true)}
          />
        </View>
        {rows.length === 0 ? (
          <EmptyState icon="list-outline" title={words.empty.title} text={words.empty.text} />
        ) : (
          <>
            <ContentsList ref={list} rows={rows} pages={pages} selectedId={selectedId} onSelect={setSelectedId} />
            <View style={styles.footer}>
              {selected ? (
                <EntryTools rows={rows} row={selected} pages={pages} onChange={change} />
              ) : (
                <Text variant="caption" tone="muted" style={styles.hint}>
                  {words.hint}
                </Text>
              )}
            </View>
          </>
        )}
      </View>
      {building && (
        <AutoBuildPanel
          book={book}
          pages={pages}
          replaces={rows.length > 0}
          onAccept={(found) => {
            change(found);
            setBuilding(false);
          }}
          onClose={() => setBuilding(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  buttons: { paddingHorizontal: GUTTER, paddingBottom: 8, flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
  footer: { minHeight: 58, justifyContent: 'center', borderTopWidth: 1, borderColor: colours.border },
  hint: { textAlign: 'center' },
}));
