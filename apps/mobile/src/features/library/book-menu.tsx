import type { ShelfBook } from '@reader/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { updateBook, useIsOnDevice } from '@/data';
import { editContents, editMetadata, editSummary } from '@/services/routes/book-routes';
import { saveTags } from '@/services/tags/save-tags';
import { type TagDraft, tagDraftOf, TagEditor, tagsOf } from '@/services/tags/tag-editor';
import { Choices, ListRow, optionsOf, Panel } from '@/ui';
import * as strings from '@/ui/strings';
import { deleteBook, exportBook, moveBook } from './book-actions';
import { BookStorageRow, BookStoragePanel } from './book-storage-panel';
import { FolderPicker } from './folder-picker';

const { menu, book: bookWords, tags } = strings.library;

interface Props {
  entry: ShelfBook;
  /** Moves the book one place along the shelf, for those who can't drag. Given under manual sort. */
  onStep?(by: -1 | 1): void;
  onClose(): void;
}

export function BookMenu({ entry: { book, metadata, folderId }, onStep, onClose }: Props): ReactElement {
  const [page, setPage] = useState<'menu' | 'tags' | 'move' | 'storage'>('menu');
  const onDevice = useIsOnDevice(book.id);
  function leaveFor(action: (bookId: string) => unknown): void {
    onClose();
    action(book.id);
  }

  if (page === 'tags') return <TagPanel bookId={book.id} onClose={onClose} />;
  if (page === 'storage') return <BookStoragePanel bookId={book.id} onClose={onClose} />;
  if (page === 'move')
    return <FolderPicker current={folderId} onPick={(to) => moveBook(book.id, to)} onClose={onClose} />;
  return (
    <Panel title={metadata.title} onClose={onClose}>
      <Choices
        label={menu.status}
        options={optionsOf(bookWords.statuses)}
        value={book.status}
        onChange={(status) => updateBook(book.id, { status })}
      />
      <View>
        <ListRow icon="create-outline" label={menu.metadata} onPress={() => leaveFor(editMetadata)} />
        <ListRow icon="list-outline" label={menu.contents} onPress={() => leaveFor(editContents)} />
        <ListRow icon="document-text-outline" label={strings.summary.title} onPress={() => leaveFor(editSummary)} />
        <ListRow icon="pricetags-outline" label={menu.tags} onPress={() => setPage('tags')} />
        <ListRow icon="folder-open-outline" label={menu.move} onPress={() => setPage('move')} />
        <BookStorageRow book={book} onPress={() => setPage('storage')} />
        {onStep && <ListRow icon="arrow-up" label={menu.earlier} onPress={() => leaveFor(() => onStep(-1))} />}
        {onStep && <ListRow icon="arrow-down" label={menu.later} onPress={() => leaveFor(() => onStep(1))} />}
        <ListRow
          icon="share-outline"
          label={menu.export}
          detail={onDevice ? undefined : bookWords.notDownloaded}
          disabled={!onDevice}
          onPress={() => leaveFor(() => exportBook(book))}
        />
        <ListRow
          destructive
          icon="trash-outline"
          label={strings.common.delete}
          onPress={() => leaveFor((id) => deleteBook(id, metadata.title))}
        />
      </View>
    </Panel>
  );
}

/** Saves each change at once, and on closing keeps a tag that was typed but not yet added. */
function TagPanel({ bookId, onClose }: { bookId: string; onClose(): void }): ReactElement {
  const [draft, setDraft] = useState(() => tagDraftOf(bookId));
  function change(next: TagDraft): void {
    setDraft(next);
    if (next.names !== draft.names) saveTags(bookId, next.names);
  }
  function close(): void {
    if (draft.typed) saveTags(bookId, tagsOf(draft));
    onClose();
  }
  return (
    <Panel title={tags.title} onClose={close}>
      <TagEditor draft={draft} onChange={change} />
    </Panel>
  );
}
