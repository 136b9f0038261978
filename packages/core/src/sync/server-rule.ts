import { type Change, type Offer, type Outcome, syncLimits } from '../api/sync.ts';
import { arrivalToIso, isoToArrival } from './arrival.ts';
import { keyOfItem, type Synced, syncedSchema } from './synced.ts';

/** A time further than this ahead of the server's comes from a wrong clock. */
export const CLOCK_TOLERANCE_MS = 5 * 60_000;

/** The version of a record that a server holds. */
export interface Held {
  item: Synced;
  arrival: number;
  /** The device that sent it. */
  device: string;
}

export interface MergeContext {
  device: string;
  now: number;
  /** The library's latest arrival. */
  lastArrival: number;
  /** Gives what the library holds of these keys. Nothing else may write to it until the writes are stored. */
  load: (keys: string[]) => Promise<Held[]>;
}

export const changeFor = (device: string, held: Held): Change => ({
  item: held.item,
  arrivedAt: arrivalToIso(held.arrival),
  isOwn: held.device === device,
});

/** Last write wins. Between equal times the content decides, so the order of arrival never does. */
function supersedes(challenger: Synced, holder: Synced): boolean {
  const [a, b] = [challenger.record, holder.record];
  return a.updatedAt === b.updatedAt ? JSON.stringify(a) > JSON.stringify(b) : a.updatedAt > b.updatedAt;
}

/**
 * The server's rule, for the backend and its stand-in alike: an outcome for each offer, and the rows to store.
 * It keeps the later record, whole. An offer that was made without knowing the version held goes back with it.
 */
export async function mergePush(
  offers: Offer[],
  { device, now, lastArrival, load }: MergeContext,
): Promise<{ outcomes: Outcome[]; writes: Held[]; lastArrival: number }> {
  const checked = offers.map(check);
  const keys = checked.flatMap((offer) => ('item' in offer ? [keyOfItem(offer.item)] : []));
  const held = new Map((await load(keys)).map((row) => [keyOfItem(row.item), row]));
  const writes = new Map<string, Held>();

  function settle(sent: Synced, base: Offer['base']): Outcome {
    const holder = held.get(keyOfItem(sent));
    const item = withSaneTimes(sent, holder?.item, now);
    if (holder) {
      const isStale = base !== undefined && (base === null || isoToArrival(base) !== holder.arrival);
      if (isStale || !supersedes(item, holder.item)) {
        return { status: 409, message: 'Another device changed it meanwhile', change: changeFor(device, holder) };
      }
    }
    lastArrival = Math.max(lastArrival, now * 1000) + 1;
    for (const rows of [held, writes]) rows.set(keyOfItem(item), { item, device, arrival: lastArrival });
    return { status: 200, arrivedAt: arrivalToIso(lastArrival), ...(item !== sent && { redated: item }) };
  }

  const outcomes = checked.map((offer) => ('item' in offer ? settle(offer.item, offer.base) : offer));
  return { outcomes, writes: [...writes.values()], lastArrival };
}

/** Parsing also puts the fields in the schema's order, which `supersedes` relies on. */
function check(offer: Offer): { item: Synced; base: Offer['base'] } | Outcome {
  const { data: item, error } = syncedSchema.safeParse(offer);
  if (!item) {
    const [issue] = error.issues;
    return { status: 422, message: `${issue?.path.join('.')}: ${issue?.message}` };
  }
  if (JSON.stringify(item.record).length > syncLimits.recordLength) {
    return { status: 422, message: 'The record is too large' };
  }
  return { item, base: offer.base };
}

/** An edit dated in the future counts as made on arrival, or it would beat every edit until that date. */
function withSaneTimes(item: Synced, holder: Synced | undefined, now: number): Synced {
  const { updatedAt, changedAt } = item.record;
  if (Date.parse(updatedAt) <= now + CLOCK_TOLERANCE_MS) return item;
  const time = Math.max(now, holder ? Date.parse(holder.record.updatedAt) + 1 : 0);
  const record = { ...item.record, updatedAt: new Date(time).toISOString() };
  if (changedAt) {
    record.changedAt = Object.fromEntries(Object.entries(changedAt).map(([part, at]) => [part, Math.min(at, time)]));
  }
  return { ...item, record } as Synced;
}
