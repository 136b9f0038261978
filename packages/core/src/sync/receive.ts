import type { Change } from '../api/sync.ts';
import { combine } from './combine.ts';
import type { Ledger } from './ledger.ts';
import type { Replacement, SyncState } from './ports.ts';
import { lostText } from './recovery.ts';
import { keyOfItem, refOf, type Synced, syncedSchema } from './synced.ts';

/** Puts the device's edits on top of the server's versions, and gives the number of records that this changed. */
export async function receive(ledger: Ledger, changes: Change[]): Promise<number> {
  const news = changes.filter(({ item, arrivedAt }) => {
    const [version, state] = [ledger.version(refOf(item)), ledger.state(refOf(item))];
    const isKnown = state?.lastSyncedAt === arrivedAt && state.syncedVersion !== '';
    return !(isKnown && version && version.updatedAt >= item.record.updatedAt);
  });
  const held = await ledger.read(news.map(({ item }) => refOf(item)).filter((ref) => ledger.version(ref)));
  const mineByKey = new Map(held.map((item) => [keyOfItem(item), item]));

  const replacements: Replacement[] = [];
  const recovered: Replacement[] = [];
  for (const change of news) {
    const mine = mineByKey.get(keyOfItem(change.item));
    const { kept, lost } = mine ? resolve(mine, change, ledger.state(refOf(mine))) : { kept: change.item, lost: [] };
    replacements.push({ item: kept, over: mine?.record.updatedAt ?? null });
    for (const item of lost) if (item) recovered.push({ item, over: null });
  }

  // In this order, a kill at any point loses nothing. A record that was edited meanwhile keeps its old state, so the
  // server hands its version back when the edit is offered.
  await ledger.replace(recovered);
  const written = await ledger.replace(replacements);
  await ledger.remember(news.filter(({ item }) => written.has(keyOfItem(item))));
  return written.size;
}

function resolve(
  mine: Synced,
  { item: theirs, arrivedAt, isOwn }: Change,
  state: SyncState | undefined,
): { kept: Synced; lost: (Synced | null)[] } {
  const isDirty = mine.record.updatedAt !== state?.syncedVersion;
  if (!isDirty && !mine.record.changedAt) return { kept: theirs, lost: [] };
  // Parsed as the server would, so that what it drops is not taken for an edit.
  const kept = combine(syncedSchema.safeParse(mine).data ?? mine, theirs, state?.syncedVersion);
  const wasSeen = isOwn || arrivedAt <= (state?.lastSyncedAt ?? '');
  const losers = [...(isDirty ? [mine] : []), ...(wasSeen ? [] : [theirs])];
  return { kept, lost: losers.map((version) => lostText(version, kept, state?.textChecksum)) };
}
