import { type Metadata, safeFileName } from '@reader/core';
import type { BookFile } from '@reader/viewer/protocol';
import { toUint8Array } from 'js-base64';
import pLimit from 'p-limit';
import { bookFileOf, currentCatalogue, defineQuery, useAppSelector } from '@/data';
import { files } from '@/platform/files';
import { coverFolder } from '@/platform/paths';
import { writeFile } from '@/platform/write-file';
import { viewer } from '@/services/viewer/viewer';

/** In pixels: enough for the largest cover on a dense screen. */
export const COVER_WIDTH = 480;

/** The `coverPath` of a book with no picture for a cover: it shows its title instead. */
export const LETTERED_COVER = 'none';

type Covered = Pick<Metadata, 'id' | 'coverPath'>;

/** The name says which sheet it shows, so that it can be drawn again. */
export const sheetCoverPath = (bookId: string, sheet: number): string => `${coverFolder(bookId)}/sheet-${sheet}.jpg`;

/** Without a path, a book shows its first sheet. A cover never lies outside its book's folder. */
export function localCoverPath({ id, coverPath }: Covered): string | null {
  if (coverPath === LETTERED_COVER) return null;
  if (coverPath === null) return sheetCoverPath(id, 0);
  return `${coverFolder(id)}/${safeFileName(coverPath.slice(coverPath.lastIndexOf('/') + 1))}`;
}

export const writeImage = (path: string, image: { base64: string }): Promise<void> =>
  writeFile(path, toUint8Array(image.base64));

export async function drawSheetCover(file: BookFile, sheet: number, path: string): Promise<void> {
  await writeImage(path, await viewer.call('sheetImage', { file, sheet, width: COVER_WIDTH }));
}

const knownUris = new Map<string, string>();
const redrawn = new Map<string, Promise<void>>();
const oneAtATime = pLimit(1);

/** Covers don't sync, so one that is missing is drawn from the book: one at a time, and once a run. */
function redraw(bookId: string, path: string): Promise<void> {
  async function draw(): Promise<void> {
    const book = currentCatalogue().book[bookId];
    if (book && !book.deleted)
      await drawSheetCover(await bookFileOf(book), Number(/sheet-(\d+)\.jpg$/.exec(path)?.[1] ?? 0), path);
  }
  const drawing = redrawn.get(path) ?? oneAtATime(draw).catch(console.warn);
  redrawn.set(path, drawing);
  return drawing;
}

const useCoverSearch = defineQuery({
  name: 'cover',
  async load({ bookId, path, onDevice }: { bookId: string; path: string; onDevice: boolean }) {
    if (onDevice && !(await files.size(path))) await redraw(bookId, path);
    if (await files.size(path)) knownUris.set(path, await files.uri(path));
    return knownUris.get(path) ?? null;
  },
});

/** Undefined while it is being looked for, and null where the book has no picture. */
export function useCoverUri(metadata: Covered): string | null | undefined {
  const bookId = metadata.id;
  const onDevice = useAppSelector(({ device }) => bookId in device.bookFiles);
  const path = localCoverPath(metadata);
  // A shelf that scrolls meets the same covers again and again.
  const known = path && knownUris.get(path);
  const { value, error } = useCoverSearch(path && !known ? { bookId, path, onDevice } : null);
  return known ?? (path === null || error !== undefined ? null : value);
}

export async function removeCover(metadata: Covered): Promise<void> {
  const path = localCoverPath(metadata);
  if (!path) return;
  knownUris.delete(path);
  redrawn.delete(path);
  await files.remove(path);
}
