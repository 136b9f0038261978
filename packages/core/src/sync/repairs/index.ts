// Edits that are each fine can clash once they meet. These repairs mend that. They follow from the records and are
// dated just after what they replace, so devices that make them at once agree, and any real edit beats them.
import { catalogueSchemas } from '../../records/index.ts';
import type { Ledger } from '../ledger.ts';
import type { RecordVersion } from '../synced.ts';
import { settleBelongings } from './belongings.ts';
import { mergeTwinBooks } from './books.ts';
import { mergeDoubledContents } from './contents.ts';
import { Draft } from './draft.ts';
import { repairFolders } from './folders.ts';
import { mergeTagsOfOneName } from './tags.ts';

/** Contents entries that are held in memory at once. */
const ENTRIES_AT_ONCE = 5000;

/** An open book saves its place at any moment, and that spoils a draft. */
const ATTEMPTS = 4;

/** Run it only after a complete pull. False if edits kept coming between, which leaves some for the next sync. */
export async function repair(ledger: Ledger, repairedUpTo: string | null): Promise<boolean> {
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) if (await repairOnce(ledger, repairedUpTo)) return true;
  return false;
}

async function repairOnce(ledger: Ledger, repairedUpTo: string | null): Promise<boolean> {
  const draft = new Draft(ledger);
  await draft.load(ledger.versions().filter(({ type }) => type in catalogueSchemas));
  mergeTwinBooks(draft, await ledger.store.booksWithFiles());
  await settleBelongings(draft, ledger.versions());
  mergeTagsOfOneName(draft);
  repairFolders(draft);
  if (!(await draft.commit())) return false;

  const books = changedContents(ledger, repairedUpTo ?? '');
  while (books.length > 0) {
    let entries: RecordVersion[] = [];
    while (books.length > 0 && entries.length < ENTRIES_AT_ONCE) entries = entries.concat(books.pop()!);
    const contents = new Draft(ledger);
    await contents.load(entries);
    mergeDoubledContents(contents);
    if (!(await contents.commit())) return false;
  }
  return true;
}

/** The entries of each book whose contents were saved at more than one time, and have changed here or elsewhere. */
function changedContents(ledger: Ledger, since: string): RecordVersion[][] {
  const byBook = new Map<unknown, RecordVersion[]>();
  for (const entry of ledger.versions()) {
    if (entry.type !== 'tocEntry') continue;
    if (!byBook.get(entry.bookId)?.push(entry)) byBook.set(entry.bookId, [entry]);
  }
  const isChanged = (entry: RecordVersion): boolean =>
    ledger.isDirty(entry) || ledger.state(entry)!.lastSyncedAt > since;
  return [...byBook.values()].filter(
    (entries) => entries.some(isChanged) && entries.some(({ updatedAt }) => updatedAt !== entries[0]!.updatedAt),
  );
}
