import { compareNames, liveRecords, metadataOf } from '@reader/core';
import type { Shelf } from '@reader/storage';
import { importFiles, type ImportSource } from '@/features/import/import-files';
import { localFile } from '@/platform/local-file';
import { bookPath } from '@/platform/paths';
import { store } from '@/store';
import { toast } from '@/ui';
import * as strings from '@/ui/strings';
import { explainAs } from '../failure-text';
import { paced } from '../paced';

const words = strings.storage.server;

export const libraryShelf: Shelf = {
  books() {
    const { catalogue, device } = store.getState();
    return liveRecords(catalogue.book)
      .filter(({ id }) => id in device.bookFiles)
      .map((book) => ({
        id: book.id,
        title: metadataOf(book, catalogue.metadata[book.id]).title,
        fileName: book.fileName,
        size: book.sizeBytes,
        file: localFile(bookPath(book)),
      }))
      .sort((a, b) => compareNames(a.title, b.title));
  },

  async accept({ name, size, saveTo }) {
    const copyTo: ImportSource['copyTo'] = (path, { signal, onProgress }) =>
      saveTo(localFile(path), { signal, onProgress: paced(onProgress) }).catch(explainAs(words.sender));
    const [outcome] = await importFiles([{ name, size, copyTo }]);
    if (outcome?.status !== 'done') return outcome?.status === 'failed' ? outcome.cause : words.skipped;
    toast(words.received(name), { tone: 'success' });
    return null;
  },
};
