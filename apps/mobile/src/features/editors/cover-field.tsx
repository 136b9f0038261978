import { type Book, type Metadata, pictureExtension, SIGNATURE_WINDOW } from '@reader/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnDevice } from '@/data';
import { files } from '@/platform/files';
import { newId } from '@/platform/ids';
import { pickFiles } from '@/platform/outside-files';
import { coverFolder, temporaryPath } from '@/platform/paths';
import { causeText } from '@/services/cause-text';
import { BookCover } from '@/services/covers/book-cover';
import { drawSheetCover, LETTERED_COVER, sheetCoverPath } from '@/services/covers/cover-files';
import { loadPagination } from '@/services/pages/pagination';
import { withUnlockedBook } from '@/services/viewer/with-password';
import { ListRow, toast } from '@/ui';
import * as strings from '@/ui/strings';
import { askPage } from './ask-page';

const words = strings.editors.metadata.cover;

const MAX_PICTURE_BYTES = 20_000_000;

/** A picture that waits in the temporary folder until the form is saved. */
export interface NewCover {
  waitingAt: string;
  uri: string;
  coverPath: string;
}

const waiting = async (waitingAt: string, coverPath: string): Promise<NewCover> => ({
  waitingAt,
  coverPath,
  uri: await files.uri(waitingAt),
});

async function coverFromPicture(book: Book): Promise<NewCover | undefined> {
  const [picked] = await pickFiles('image/*', false);
  if (!picked) return undefined;
  if ((picked.size ?? 0) > MAX_PICTURE_BYTES) throw new Error(words.notAPicture);
  const path = temporaryPath();
  await picked.copyTo(path, { signal: new AbortController().signal, onProgress() {} }).finally(picked.release);
  const extension = pictureExtension(await files.readRange(path, 0, SIGNATURE_WINDOW));
  if (!extension) throw new Error(words.notAPicture);
  return waiting(path, `${coverFolder(book.id)}/${newId()}${extension}`);
}

async function coverFromPage(book: Book): Promise<NewCover | undefined> {
  const pages = await loadPagination(book.id);
  const page = await askPage(pages, 0, { title: words.fromPageTitle, action: words.fromPageAction });
  if (page === null) return undefined;
  const { sheet } = pages.placeOf(page);
  const path = temporaryPath();
  await withUnlockedBook(book, (file) => drawSheetCover(file, sheet, path));
  return waiting(path, sheetCoverPath(book.id, sheet));
}

interface Props {
  book: Book;
  metadata: Metadata;
  /** Undefined while the stored cover stands, and null once it has been removed. */
  cover: NewCover | null | undefined;
  onChange(cover: NewCover | null): void;
}

export function CoverField({ book, metadata, cover, onChange }: Props): ReactElement {
  const onDevice = useIsOnDevice(book.id);
  const [drawing, setDrawing] = useState(false);
  const coverPath = cover === null ? LETTERED_COVER : metadata.coverPath;

  const take = (choice: Promise<NewCover | undefined>): Promise<void> =>
    choice.then(
      (chosen) => chosen && onChange(chosen),
      (error: unknown) => toast(words.failed(causeText(error)), { tone: 'error' }),
    );

  function takePage(): void {
    setDrawing(true);
    void take(coverFromPage(book)).finally(() => setDrawing(false));
  }

  return (
    <View style={styles.field}>
      <BookCover metadata={{ ...metadata, coverPath }} previewUri={cover?.uri} width={96} />
      <View style={styles.actions}>
        <ListRow icon="image-outline" label={words.fromImage} onPress={() => void take(coverFromPicture(book))} />
        <ListRow icon="document-outline" label={words.fromPage} disabled={!onDevice || drawing} onPress={takePage} />
        <ListRow
          icon="close"
          label={words.remove}
          disabled={!cover && coverPath === LETTERED_COVER}
          onPress={() => onChange(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  actions: { flex: 1 },
});
