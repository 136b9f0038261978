import { type Offer, type Outcome, syncLimits } from '../api/sync.ts';
import { newStamp } from '../records/stamp.ts';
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

/** Last write wins. Between equal times the content decides, so the order of arrival never does. */
export function supersedes(challenger: Synced, holder: Synced): boolean {
  const [a, b] = [challenger.record, holder.record];
  return a.updatedAt === b.updatedAt ? JSON.stringify(a) > JSON.stringify(b) : a.updatedAt > b.updatedAt;
}

/** The merge rule, for the backend and its stand-in alike: an outcome for each offer, and the rows to store. */
export async function mergePush(
  offers: Offer[],
  { device, now, lastArrival, load }: MergeContext,
): Promise<{ outcomes: Outcome[]; writes: Held[]; lastArrival: number }> {
  const checked = offers.map(check);
  const keys = checked.flatMap((offer) => ('item' in offer ? [keyOfItem(offer.item)] : []));
  const held = new Map((await load(keys)).map((row) => [keyOfItem(row.item), row]));
  const writes = new Map<string, Held>();
  let arrival = Math.max(lastArrival, now * 1000);

  function write(item: Synced): Held {
    const row = { item, device, arrival: ++arrival };
    held.set(keyOfItem(item), row);
    writes.set(keyOfItem(item), row);
    return row;
  }

  function settle(sent: Synced, base: number | null): Outcome {
    const holder = held.get(keyOfItem(sent));
    if (holder && bookOf(holder.item) !== bookOf(sent)) {
      return { status: 409, message: 'A record with this id belongs to another book' };
    }
    const item = withSaneTime(sent, holder?.item, now);
    const winner = !holder || supersedes(item, holder.item) ? write(item) : holder;
    if (holder && holder.device !== device) {
      const lost = winner === holder;
      const unseen = holder.arrival !== base;
      const rescued = lost || unseen ? rescueText(lost ? item : holder.item, winner.item, now) : null;
      if (rescued) write(rescued);
    }
    const arrivedAt = arrivalToIso(winner.arrival);
    return winner.item === sent ? { status: 200, arrivedAt } : { status: 200, arrivedAt, current: winner.item };
  }

  const outcomes = checked.map((offer) => ('item' in offer ? settle(offer.item, offer.base) : offer));
  return { outcomes, writes: [...writes.values()], lastArrival: arrival };
}

/** Parsing also puts the fields in the schema's order, which `supersedes` relies on. */
function check(offer: Offer): { item: Synced; base: number | null } | Outcome {
  const { data: item, error } = syncedSchema.safeParse(offer);
  if (!item) {
    const [issue] = error.issues;
    return { status: 422, message: `${issue?.path.join('.')}: ${issue?.message}` };
  }
  if (JSON.stringify(item.record).length > syncLimits.recordLength) {
    return { status: 422, message: 'The record is too large' };
  }
  return { item, base: offer.base === null ? null : isoToArrival(offer.base) };
}

const bookOf = ({ record }: Synced): string | null => ('bookId' in record ? record.bookId : null);

/** An edit dated in the future counts as made on arrival, or it would beat every edit until that date. */
function withSaneTime<Item extends Synced>(item: Item, holder: Synced | undefined, now: number): Item {
  if (Date.parse(item.record.updatedAt) <= now + CLOCK_TOLERANCE_MS) return item;
  const time = Math.max(now, holder ? Date.parse(holder.record.updatedAt) + 1 : 0);
  return { ...item, record: { ...item.record, updatedAt: new Date(time).toISOString() } };
}

function writtenText({ type, record }: Synced): string {
  if (record.deleted) return '';
  return type === 'summary' ? record.markdown : type === 'annotation' ? (record.text ?? '') : '';
}

function rescueText(loser: Synced, winner: Synced, now: number): Synced | null {
  if (loser.type !== 'summary' && loser.type !== 'annotation') return null;
  const text = writtenText(loser);
  if (text.trim() === '' || text === writtenText(winner)) return null;
  const { id, bookId, updatedAt: writtenAt } = loser.record;
  // The id follows from the text, so a push that is sent twice keeps it once.
  const stamp = newStamp(`${loser.type}:${id}:${checksum(text)}`, now);
  return { type: 'recoveredText', record: { ...stamp, bookId, from: loser.type, text, writtenAt } };
}

/** FNV-1a. */
function checksum(text: string): string {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return (hash >>> 0).toString(36);
}
