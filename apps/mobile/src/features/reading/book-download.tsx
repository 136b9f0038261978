import type { Book } from '@reader/core';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBookJob } from '@/services/book-files/book-jobs';
import { downloadBook } from '@/services/book-files/book-moves';
import { JobProgress } from '@/services/book-files/job-progress';
import { Button, EmptyState } from '@/ui';
import * as strings from '@/ui/strings';

/** Stands in for the pages of a book that is not on the device, and fetches it each time that it is `wanted`. */
export function BookDownload({ book, wanted }: { book: Book; wanted: boolean }): ReactElement {
  const job = useBookJob(book.id);
  const onDrive = book.storage !== 'local';
  const download = useEffectEvent(() => void downloadBook(book));
  useEffect(() => {
    if (wanted && onDrive) download();
  }, [wanted, onDrive]);

  if (job?.kind === 'running') {
    return (
      <View style={styles.centre}>
        <JobProgress job={job} />
      </View>
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={strings.library.book.notDownloaded}
      text={onDrive ? job?.cause : strings.storage.book.elsewhere}
    >
      {onDrive && <Button kind="primary" label={strings.common.retry} onPress={() => void downloadBook(book)} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } });
