import { nameKey } from '../../library/names.ts';
import { newStamp, type Tag } from '../../records/index.ts';
import type { Draft } from './draft.ts';
import { byId } from './twins.ts';

/** The tag with the lowest id stays, and takes the books of the others. */
export function mergeTagsOfOneName(draft: Draft): void {
  const keepers = new Map<string, Tag>();
  for (const tag of draft.all('tag').sort(byId)) {
    if (tag.deleted) continue;
    if (keepers.has(nameKey(tag.name))) draft.change('tag', tag.id, { deleted: true });
    else keepers.set(nameKey(tag.name), tag);
  }
  for (const { id, bookId, tagId, updatedAt, deleted } of draft.all('bookTag')) {
    const tag = draft.get('tag', tagId);
    const keeper = tag?.deleted ? keepers.get(nameKey(tag.name)) : undefined;
    if (deleted || !keeper) continue;
    draft.change('bookTag', id, { deleted: true });
    const link = { ...newStamp(`${bookId}:${keeper.id}`, Date.parse(updatedAt)), bookId, tagId: keeper.id };
    const existing = draft.get('bookTag', link.id);
    if (!existing) draft.put('bookTag', link);
    else if (existing.deleted) draft.change('bookTag', link.id, { deleted: false });
  }
}
