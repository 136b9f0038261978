import type { Book } from '@reader/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector, useBook, useIsOnDevice } from '@/store';
import { ListRow, Sheet, Text } from '@/ui';
import * as strings from '@/ui/strings';
import { PLACE_ICONS } from '../drives/drives';
import { useDrives } from '../drives/use-drives';
import { useBookJob } from './book-jobs';
import { copyToShare, moveBookFile } from './book-moves';
import { JobProgress } from './job-progress';

const { places, book: words } = strings.storage;

export function BookStorageRow({ book, onPress }: { book: Book; onPress(): void }): ReactElement {
  const job = useBookJob(book.id);
  const isReachable = useIsOnDevice(book.id) || book.storage !== 'local';
  const place = isReachable ? places[book.storage] : strings.library.book.notDownloaded;
  return (
    <ListRow
      icon={PLACE_ICONS[book.storage]}
      label={words.title}
      detail={job?.kind === 'running' ? job.label : place}
      disabled={!isReachable}
      onPress={onPress}
    />
  );
}

function Places({ book }: { book: Book }): ReactElement {
  const drives = useDrives().filter(({ id, status }) => status !== 'noClientId' || id === book.storage);
  const shares = useAppSelector((state) => state.storage.shares).filter(({ protocol }) => protocol === 'webdav');
  const placeRow = (id: Book['storage'], usable: boolean): ReactElement => (
    <ListRow
      key={id}
      icon={PLACE_ICONS[id]}
      label={places[id]}
      detail={usable ? undefined : words.connectFirst}
      selected={id === book.storage}
      disabled={!usable}
      onPress={() => id !== book.storage && void moveBookFile(book, id)}
    />
  );
  return (
    <View>
      <View role="radiogroup" aria-label={words.title}>
        {placeRow('local', true)}
        {drives.map(({ id, status }) => placeRow(id, status === 'connected'))}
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

/** Shows where a book's file is kept, and moves it. A move goes on after the sheet has closed. */
export function BookStorageSheet({ bookId, onClose }: { bookId: string; onClose(): void }): ReactElement {
  const book = useBook(bookId);
  const job = useBookJob(bookId);
  return (
    <Sheet title={words.title} onClose={onClose}>
      {job?.kind === 'running' ? <JobProgress job={job} /> : book && <Places book={book} />}
      <Text variant="caption" tone={job?.kind === 'failed' ? 'error' : 'muted'}>
        {job?.kind === 'failed' ? job.cause : words.footer}
      </Text>
    </Sheet>
  );
}
