import { tombstoneOf } from '../../library/deletion.ts';
import { survivorOf } from '../../library/survivor.ts';
import { catalogueSchemas, type Metadata, type RecordType, type Stamped } from '../../records/index.ts';
import { absorb } from '../combine.ts';
import { recoveredFrom } from '../recovery.ts';
import { type RecordVersion, type Synced, versionOf } from '../synced.ts';
import type { Draft } from './draft.ts';

/** Deals with the live records of books that are gone: merged into a twin, or deleted. */
export async function settleBelongings(draft: Draft, versions: RecordVersion[]): Promise<void> {
  const links = draft.all('bookTag').map((record) => versionOf({ type: 'bookTag', record }));
  const strays = [...versions.filter(({ type }) => type !== 'bookTag'), ...links].flatMap((version) => {
    const { type, id, deleted } = version;
    const bookId = type === 'metadata' ? id : version.bookId;
    if (deleted || type === 'recoveredText' || !bookId || !draft.get('book', bookId)?.deleted) return [];
    const survivor = survivorOf(bookId, (other) => draft.get('book', other));
    if (!survivor) return [];
    // Some ids are their book's, or begin with it.
    const newId = id === bookId || id.startsWith(`${bookId}:`) ? survivor.id + id.slice(bookId.length) : id;
    return [{ type, id, newId, survivor, isSingle: id === bookId }];
  });
  const ofBooks = strays.filter(({ type }) => !(type in catalogueSchemas));
  await draft.load(ofBooks.flatMap(({ type, id, newId }) => [id, newId].map((each) => ({ type, id: each }))));

  for (const { type, id, newId, survivor, isSingle } of strays) {
    const record = draft.get(type, id);
    if (!record || record.deleted) continue;
    const item = { type, record } as Synced;
    if (survivor.deleted) recover(draft, item);
    else if (newId === id) draft.change(type, id, { bookId: survivor.id });
    else handOver(draft, item, newId, survivor.id, isSingle);
  }
}

/** Whoever deletes a book deletes all of it that they know. What is left was written meanwhile, and is kept. */
function recover(draft: Draft, item: Synced): void {
  const recovered = recoveredFrom(item);
  if (recovered) draft.add(recovered);
  draft.put(item.type, tombstoneOf(item.type as RecordType, item.record as never).record);
}

/** For a record whose id names its book, and which the book that stays may have as well. */
function handOver(draft: Draft, { type, record }: Synced, id: string, bookId: string, isSingle: boolean): void {
  const moved = { ...record, id, ...('bookId' in record && { bookId }) };
  const held = draft.get(type, id);
  if (!held) draft.put(type, moved);
  else if (held.deleted) draft.change(type, id, moved);
  else if ('markdown' in held && 'markdown' in moved) {
    const markdown = joined(held.markdown, moved.markdown);
    if (markdown !== held.markdown) draft.change('summary', id, { markdown });
  } else if (isSingle) draft.put(type, absorb(held, moved, leads(moved, held)));
  // Details and display choices stay, to pass on what a device that has not heard of the merge does to them.
  if (!isSingle || type === 'summary') draft.put(type, tombstoneOf(type as RecordType, record as never).record);
}

function joined(first: string, second: string): string {
  if (first.includes(second.trim())) return first;
  return second.includes(first.trim()) ? second : `${first.trimEnd()}\n\n${second}`;
}

/** Details that were only extracted give way to those that the reader chose, whenever that was. */
function leads(twin: Stamped & Partial<Metadata>, keeper: Stamped & Partial<Metadata>): boolean {
  if (twin.source === 'extracted' || keeper.source === 'extracted') return twin.source !== 'extracted';
  return twin.updatedAt > keeper.updatedAt;
}
