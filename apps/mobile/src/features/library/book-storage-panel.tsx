import type { Book } from '@reader/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector, useBook, useIsOnDevice } from '@/data';
import { useBookJob } from '@/services/book-files/book-jobs';
import { copyToShare, moveBookFile } from '@/services/book-files/book-moves';
import { JobProgress } from '@/services/book-files/job-progress';
import { STORAGE_ICONS } from '@/services/storage/drives';
import { useDrives } from '@/services/storage/use-drives';
import { ListRow, Panel, Text } from '@/ui';
import * as strings from '@/ui/strings';

const { storageNames, book: words } = strings.storage;

export function BookStorageRow({ book, onPress }: { book: Book; onPress(): void }): ReactElement {
  const job = useBookJob(book.id);
  const isReachable = useIsOnDevice(book.id) || book.storage !== 'local';
  const storageName = isReachable ? storageNames[book.storage] : strings.library.book.notDownloaded;
  return (
    <ListRow
      icon={STORAGE_ICONS[book.storage]}
      label={words.title}
      detail={job?.kind === 'running' ? job.label : storageName}
      disabled={!isReachable}
      onPress={onPress}
    />
  );
}

function StorageChoices({ book }: { book: Book }): ReactElement {
  const drives = useDrives().filter(({ id, status }) => status !== 'noClientId' || id === book.storage);
  const shares = useAppSelector((state) => state.storage.shares).filter(({ protocol }) => protocol === 'webdav');
  const storageRow = (id: Book['storage'], usable: boolean): ReactElement => (
    <ListRow
      key={id}
      icon={STORAGE_ICONS[id]}
      label={storageNames[id]}
      detail={usable ? undefined : words.connectFirst}
      selected={id === book.storage}
      disabled={!usable}
      onPress={() => id !== book.storage && void moveBookFile(book, id)}
    />
  );
  return (
    <View>
      <View role="radiogroup" aria-label={words.title}>
        {storageRow('local', true)}
        {drives.map(({ id, status }) => storageRow(id, status === 'connected'))}
      </View>
      {shares.map((share) => (
        <ListRow
          key={share.id}
          icon="git-network-outline"
          label={words.copyTo(share.name)}
          onPress={() => void copyToShare(book, share)}
        />
      ))}
    </View>
  );
}

/** Shows where a book's file is kept, and moves it. A move goes on after the panel has closed. */
export function BookStoragePanel({ bookId, onClose }: { bookId: string; onClose(): void }): ReactElement {
  const book = useBook(bookId);
  const job = useBookJob(bookId);
  return (
    <Panel title={words.title} onClose={onClose}>
      {job?.kind === 'running' ? <JobProgress job={job} /> : book && <StorageChoices book={book} />}
      <Text variant="caption" tone={job?.kind === 'failed' ? 'error' : 'muted'}>
        {job?.kind === 'failed' ? job.cause : words.footer}
      </Text>
    </Panel>
  );
}
