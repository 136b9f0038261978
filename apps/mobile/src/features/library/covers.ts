import { type Book, type Metadata, safeFileName } from '@reader/core';
import { toByteArray } from 'base64-js';
import { useEffect, useState } from 'react';
import { viewer } from '@/features/viewer/viewer';
import { files } from '@/platform/files';
import { coverFolder } from '@/platform/paths';
import { writeFile } from '@/platform/write-file';
import { bookFileOf, store, useAppSelector } from '@/store';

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
  writeFile(path, toByteArray(image.base64));

export async function drawSheetCover(book: Book, sheet: number, path: string): Promise<void> {
  await writeImage(path, await viewer.call('sheetImage', { file: await bookFileOf(book), sheet, width: COVER_WIDTH }));
}

const knownUris = new Map<string, string>();
const redrawn = new Map<string, Promise<void>>();
let lastDrawing = Promise.resolve();

/** Covers don't sync, so one that is missing is drawn from the book: one at a time, and once a run. */
function redraw(bookId: string, path: string): Promise<void> {
  async function draw(): Promise<void> {
    const book = store.getState().catalogue.book[bookId];
    if (book && !book.deleted) await drawSheetCover(book, Number(/sheet-(\d+)\.jpg$/.exec(path)?.[1] ?? 0), path);
  }
  if (!redrawn.has(path)) redrawn.set(path, (lastDrawing = lastDrawing.then(draw).catch(console.warn)));
  return redrawn.get(path) ?? lastDrawing;
}

async function findCover(bookId: string, path: string, onDevice: boolean): Promise<void> {
  if (onDevice && !(await files.size(path))) await redraw(bookId, path);
  if (await files.size(path)) knownUris.set(path, await files.uri(path));
}

/** Undefined while it is being looked for, and null where the book has no picture. */
export function useCoverUri(metadata: Covered): string | null | undefined {
  const bookId = metadata.id;
  const onDevice = useAppSelector(({ device }) => bookId in device.bookFiles);
  const path = localCoverPath(metadata);
  const [searched, setSearched] = useState<{ path: string }>();
  const uri = path && knownUris.get(path);
  useEffect(() => {
    if (!path || uri) return;
    let active = true;
    void findCover(bookId, path, onDevice)
      .catch(console.warn)
      .then(() => active && setSearched({ path }));
    return () => void (active = false);
  }, [bookId, path, uri, onDevice]);
  return uri ?? (path === null || searched?.path === path ? null : undefined);
}

export async function removeCover(metadata: Covered): Promise<void> {
  const path = localCoverPath(metadata);
  if (!path) return;
  knownUris.delete(path);
  redrawn.delete(path);
  await files.remove(path);
}
