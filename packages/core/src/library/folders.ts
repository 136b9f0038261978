import { type Folder, folderSchema, newStamp, revised, type TypedRecord } from '../records/index.ts';
import { type Catalogue, liveRecords } from './catalogue.ts';
import { nameKey, tidyName } from './names.ts';
import { flattenTree, type Nested, subtreeEnd } from './tree.ts';

type Folders = Catalogue['folder'];

export const folderTree = (folders: Folders): Nested<Folder>[] => flattenTree(liveRecords(folders));

/** The ids of a folder and of all the folders inside it. */
export function folderFamily(folders: Folders, id: string): Set<string> {
  const tree = folderTree(folders);
  const index = tree.findIndex(({ item }) => item.id === id);
  return new Set(index < 0 ? [] : tree.slice(index, subtreeEnd(tree, index)).map(({ item }) => item.id));
}

export type FolderNameProblem = 'length' | 'taken';

/** `folder` says where the name would go, and which folder would carry it if that exists already. */
export function folderNameProblem(
  folders: Folders,
  name: string,
  folder: { id?: string; parentId: string | null },
): FolderNameProblem | null {
  if (!folderSchema.shape.name.safeParse(tidyName(name)).success) return 'length';
  const siblings = liveRecords(folders).filter(({ id, parentId }) => parentId === folder.parentId && id !== folder.id);
  return siblings.some((other) => nameKey(other.name) === nameKey(name)) ? 'taken' : null;
}

const lastOrder = (folders: Folders): number =>
  liveRecords(folders).reduce((most, { order }) => Math.max(most, order), 0) + 1;

export const newFolder = (folders: Folders, id: string, name: string, parentId: string | null): Folder => ({
  ...newStamp(id),
  name: tidyName(name),
  parentId,
  order: lastOrder(folders),
});

/** Null where that would put the folder inside itself. */
export function nestFolder(folders: Folders, folder: Folder, parentId: string | null): Folder | null {
  if (parentId !== null && folderFamily(folders, folder.id).has(parentId)) return null;
  return revised(folder, { parentId, order: lastOrder(folders) });
}

/** Deletes a folder and the folders inside it, and moves their books to the root. */
export function deleteFolder(catalogue: Catalogue, id: string): TypedRecord[] {
  const family = folderFamily(catalogue.folder, id);
  const books = liveRecords(catalogue.book).filter(({ folderId }) => folderId !== null && family.has(folderId));
  const folders = liveRecords(catalogue.folder).filter((folder) => family.has(folder.id));
  return [
    ...books.map((book): TypedRecord => ({ type: 'book', record: revised(book, { folderId: null }) })),
    ...folders.map((folder): TypedRecord => ({ type: 'folder', record: revised(folder, { deleted: true }) })),
  ];
}
