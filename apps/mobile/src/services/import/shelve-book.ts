import {
  type Book,
  type BookDetails,
  contentsChanges,
  live,
  newStamp,
  nextShelfOrder,
  rowsFromOutline,
} from '@reader/core';
import {
  attachBookFile,
  currentCatalogue,
  flushStore,
  keepBookPassword,
  removeBelongings,
  saveRecords,
  saveSheets,
  updateBook,
} from '@/data';
import { files } from '@/platform/files';
import { newId } from '@/platform/ids';
import { writeFile } from '@/platform/write-file';
import { LETTERED_COVER, sheetCoverPath, writeImage } from '@/services/covers/cover-files';
import type { Probe } from './probe-file';

/** Holds an empty file, named by the book's id, for as long as a book is being put together. */
const UNFINISHED_FOLDER = 'unfinished';

type FileFacts = Pick<Book, 'fileName' | 'format' | 'sizeBytes' | 'sha256' | 'isCopy'>;

function saveToCatalogue(id: string, facts: FileFacts, details: BookDetails, probe: Probe): void {
  const stamp = newStamp(id);
  const book: Book = {
    ...stamp,
    ...facts,
    storage: 'local',
    remotePath: null,
    hasTextLayer: probe.hasTextLayer,
    addedAt: stamp.updatedAt,
    lastOpenedAt: null,
    openCount: 0,
    place: { sheet: 0, x: 0, y: 0 },
    currentPage: 1,
    pageCount: probe.sheets.length,
    status: 'new',
    folderId: null,
    shelfOrder: nextShelfOrder(currentCatalogue()),
  };
  const coverPath = probe.cover ? sheetCoverPath(id, probe.cover.sheet) : LETTERED_COVER;
  saveRecords([
    { type: 'book', record: book },
    { type: 'metadata', record: { ...stamp, ...details, coverPath, source: 'extracted' } },
  ]);
}

/** Makes a book of a checked temporary file. Its record is written last, so a listed book is always whole. */
export async function shelveBook(
  temporaryPath: string,
  facts: FileFacts,
  details: BookDetails,
  probe: Probe,
): Promise<string> {
  const id = newId();
  const marker = `${UNFINISHED_FOLDER}/${id}`;
  try {
    await writeFile(marker, new Uint8Array());
    if (probe.cover) await writeImage(sheetCoverPath(id, probe.cover.sheet), probe.cover.image);
    if (probe.password !== undefined) await keepBookPassword(id, probe.password);
    await saveSheets(id, probe.sheets);
    await attachBookFile({ id, format: facts.format }, temporaryPath);
    const contents = contentsChanges(id, [], rowsFromOutline(probe.outline, 'file', newId));
    saveRecords(contents.map((record) => ({ type: 'tocEntry', record })));
    await flushStore();
    saveToCatalogue(id, facts, details, probe);
    await flushStore();
  } catch (error) {
    updateBook(id, { deleted: true });
    await settle(id).catch(console.warn);
    throw error;
  }
  await settle(id).catch(console.warn);
  return id;
}

async function settle(id: string): Promise<void> {
  if (!live(currentCatalogue().book[id])) {
    await removeBelongings(id);
    await flushStore();
  }
  await files.remove(`${UNFINISHED_FOLDER}/${id}`);
}

/** Undoes the imports that were cut off when the app last stopped. */
export async function settleUnfinishedBooks(): Promise<void> {
  for (const id of await files.list(UNFINISHED_FOLDER)) await settle(id);
}
