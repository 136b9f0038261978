import { compareNames, liveRecords, metadataOf } from '@reader/core';
import type { Shelf } from '@reader/storage';
import { currentCatalogue, isOnDevice } from '@/data';
import { localFile } from '@/platform/local-file';
import { bookPath } from '@/platform/paths';
import { importFiles, type ImportSource } from '@/services/import/import-files';
import { explainAs } from '@/services/storage/failure-text';
import { paced } from '@/services/storage/paced';
import { toast } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.storage.server;

export const libraryShelf: Shelf = {
  books() {
    const catalogue = currentCatalogue();
    return liveRecords(catalogue.book)
      .filter(({ id }) => isOnDevice(id))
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
