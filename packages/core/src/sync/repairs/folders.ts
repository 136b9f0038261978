import { nameKey } from '../../library/names.ts';
import { survivorOf } from '../../library/survivor.ts';
import type { Folder } from '../../records/index.ts';
import { timeOf } from '../../records/parts.ts';
import type { Draft } from './draft.ts';
import { byId, followMerges, groupsOf } from './twins.ts';

/** Leaves a tree with no two folders of one name and parent, and every book in a live folder or at the root. */
export function repairFolders(draft: Draft): void {
  // Merging two folders brings their subfolders together.
  do {
    followMerges(draft, 'folder');
    for (const { id } of strayFolders(draft)) draft.change('folder', id, { parentId: null });
  } while (mergeNamesakes(draft));

  for (const { id, deleted, folderId } of draft.all('book')) {
    const folder =
      deleted || folderId === null ? undefined : survivorOf(folderId, (other) => draft.get('folder', other));
    const home = folder?.deleted ? null : folder?.id;
    if (home !== undefined && home !== folderId) draft.change('book', id, { folderId: home });
  }
}

/** The one with the lowest id stays. False if there were none. */
function mergeNamesakes(draft: Draft): boolean {
  const folders = draft.all('folder').filter(({ deleted }) => !deleted);
  const groups = groupsOf(folders.sort(byId), ({ parentId, name }) => `${parentId} ${nameKey(name)}`);
  for (const [keeper, ...twins] of groups) {
    for (const { id } of twins) draft.change('folder', id, { deleted: true, mergedInto: keeper!.id });
  }
  return groups.length > 0;
}

/** A folder moves to the root if its parent was deleted, or if its move is the oldest of those that form a ring. */
function strayFolders(draft: Draft): Folder[] {
  const strays: Folder[] = [];
  const visited = new Set<Folder>();
  for (const start of draft.all('folder')) {
    const path: Folder[] = [];
    let next: Folder | undefined = start;
    while (next && !next.deleted && !visited.has(next)) {
      visited.add(next);
      path.push(next);
      next = next.parentId === null ? undefined : draft.get('folder', next.parentId);
    }
    if (!next || path.length === 0) continue;
    if (next.deleted) strays.push(path[path.length - 1]!);
    else if (path.includes(next)) strays.push(path.slice(path.indexOf(next)).reduce(movedEarlier));
  }
  return strays;
}

const movedEarlier = (a: Folder, b: Folder): Folder =>
  (timeOf(a, 'parentId') - timeOf(b, 'parentId') || byId(a, b)) < 0 ? a : b;
