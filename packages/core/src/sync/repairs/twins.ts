import { survivorOf } from '../../library/survivor.ts';
import { absorb } from '../combine.ts';
import type { Draft } from './draft.ts';

/** Those that share a key, in the order given. Groups of one are left out. */
export function groupsOf<T>(records: T[], keyOf: (record: T) => string): T[][] {
  const groups = new Map<string, T[]>();
  for (const record of records) {
    const key = keyOf(record);
    if (!groups.get(key)?.push(record)) groups.set(key, [record]);
  }
  return [...groups.values()].filter((group) => group.length > 1);
}

export const byId = (a: { id: string }, b: { id: string }): number => (a.id < b.id ? -1 : 1);

/** In a tree, passes the edits and the children of merged nodes on to the nodes that stay. */
export function followMerges(draft: Draft, type: 'folder' | 'tocEntry'): void {
  const survivor = (id: string) => survivorOf(id, (other) => draft.get(type, other));
  for (const twin of draft.all(type)) {
    const keeper = twin.mergedInto ? survivor(twin.id) : undefined;
    if (keeper && !keeper.deleted) draft.put(type, absorb(keeper, twin, null));
  }
  for (const { id, parentId, deleted } of draft.all(type)) {
    const parent = deleted || parentId === null ? undefined : survivor(parentId);
    if (parent && parent.id !== parentId) draft.change(type, id, { parentId: parent.id === id ? null : parent.id });
  }
}
