import { nameKey } from '../library/names.ts';
import type { BookTag, CatalogueType, Folder, RecordOf, Tag } from '../records/index.ts';
import { revised } from '../records/stamp.ts';
import type { Replacement } from './ports.ts';
import type { Synced } from './synced.ts';

/**
 * Edits that are each fine can clash once they meet. These repairs mend that. They follow from the records alone
 * and are stamped just after what they mend, so every device makes the same ones and any real edit beats them.
 */
export function catalogueRepairs(items: Synced[]): Replacement[] {
  const byId = <Type extends CatalogueType>(type: Type) =>
    new Map(items.flatMap((item) => (item.type === type ? [[item.record.id, item.record as RecordOf<Type>]] : [])));
  const folders = byId('folder');
  const repairs = [...mergeTagsOfOneName(byId('tag'), byId('bookTag')), ...rootStrayFolders(folders)];
  for (const book of byId('book').values()) {
    const stranded = !book.deleted && book.folderId !== null && folders.get(book.folderId)?.deleted;
    if (stranded) repairs.push(mend('book', book, { folderId: null }));
  }
  return repairs;
}

const mend = <Type extends CatalogueType>(
  type: Type,
  record: RecordOf<Type>,
  changes: Partial<RecordOf<Type>>,
): Replacement => ({ item: { type, record: revised(record, changes, 0) } as Synced, over: record.updatedAt });

/** The tag with the lowest id stays, and takes the books of the others. */
function mergeTagsOfOneName(tags: Map<string, Tag>, links: Map<string, BookTag>): Replacement[] {
  const repairs: Replacement[] = [];
  const keepers = new Map<string, Tag>();
  for (const tag of [...tags.values()].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    if (tag.deleted) continue;
    if (keepers.has(nameKey(tag.name))) repairs.push(mend('tag', tag, { deleted: true }));
    else keepers.set(nameKey(tag.name), tag);
  }
  const moved = new Set<string>();
  for (const link of links.values()) {
    const tag = tags.get(link.tagId);
    const keeper = tag && keepers.get(nameKey(tag.name));
    if (link.deleted || !keeper || keeper === tag) continue;
    repairs.push(mend('bookTag', link, { deleted: true }));
    const id = `${link.bookId}:${keeper.id}`;
    if (moved.has(id)) continue;
    moved.add(id);
    const existing = links.get(id);
    if (!existing) repairs.push({ item: { type: 'bookTag', record: { ...link, id, tagId: keeper.id } }, over: null });
    else if (existing.deleted) repairs.push(mend('bookTag', existing, { deleted: false }));
  }
  return repairs;
}

/** A folder moves to the root if its parent was deleted, or if its move is the oldest of those that form a ring. */
function rootStrayFolders(folders: Map<string, Folder>): Replacement[] {
  const strays: Folder[] = [];
  const visited = new Set<Folder>();
  for (const start of folders.values()) {
    const path: Folder[] = [];
    let next: Folder | undefined = start;
    while (next && !next.deleted && !visited.has(next)) {
      visited.add(next);
      path.push(next);
      next = next.parentId === null ? undefined : folders.get(next.parentId);
    }
    if (!next || path.length === 0) continue;
    if (next.deleted) strays.push(path[path.length - 1]!);
    else if (path.includes(next)) strays.push(path.slice(path.indexOf(next)).reduce(older));
  }
  return strays.map((folder) => mend('folder', folder, { parentId: null }));
}

const older = (a: Folder, b: Folder): Folder => (a.updatedAt + a.id < b.updatedAt + b.id ? a : b);
