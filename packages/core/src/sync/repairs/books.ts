import { survivorOf } from '../../library/survivor.ts';
import type { Book } from '../../records/index.ts';
import { isDated, timeOf } from '../../records/parts.ts';
import { absorb } from '../combine.ts';
import type { Draft } from './draft.ts';
import { byId, groupsOf } from './twins.ts';

const byAdded = (a: Book, b: Book): number => Date.parse(a.addedAt) - Date.parse(b.addedAt) || byId(a, b);

/** One file imported on two devices becomes one book: the one that was added first. */
export function mergeTwinBooks(draft: Draft, withFiles: Set<string>): void {
  const hashed = draft.all('book').filter(({ deleted, sha256, isCopy }) => !deleted && sha256 !== null && !isCopy);
  for (const group of groupsOf(hashed, ({ sha256 }) => sha256!)) {
    // The first release did not mark Keep both. It shows as two files on one device, which only that device can tell.
    const [here, ...copies] = group.sort(byAdded).filter(({ id }) => withFiles.has(id));
    for (const { id } of copies) draft.change('book', id, { isCopy: true });
    if (!here && group.every(({ storage }) => storage === 'local')) continue;
    const [keeper, ...twins] = group.filter((book) => !copies.includes(book));
    for (const { id } of twins) draft.change('book', id, { deleted: true, mergedInto: keeper!.id });
  }

  // A device that has not yet heard of the merge goes on reading its twin, so this is done at every sync.
  for (const twin of draft.all('book')) {
    const keeper = twin.mergedInto ? survivorOf(twin.id, (id) => draft.get('book', id)) : undefined;
    if (!keeper || keeper.deleted) continue;
    draft.put('book', absorb(keeper, twin, (twin.lastOpenedAt ?? '') > (keeper.lastOpenedAt ?? '')));
    if (takesAddress(keeper, twin))
      draft.change('book', keeper.id, { storage: twin.storage, remotePath: twin.remotePath });
  }
}

/** An address is never given up for a twin's, since it may lead to the only copy. */
const takesAddress = (keeper: Book, twin: Book): boolean =>
  keeper.storage === 'local' &&
  twin.storage !== 'local' &&
  (!isDated(keeper, 'storage') || timeOf(twin, 'storage') > timeOf(keeper, 'storage'));
