import { dated, isBlank, isDated, partsOf, samePart, type Stamped, timeOf, withParts } from '../records/parts.ts';
import type { Synced } from './synced.ts';

/** Two devices can each create one record, such as a book's summary. For these parts, creating counts as an edit. */
const SET_ON_CREATION = ['deleted', 'markdown', 'text'];

/** Whether the challenger's version of a part is the one to keep. `undated` decides where neither has a date. */
function prevails(challenger: Stamped, holder: Stamped, part: string, undated: (part: string) => boolean): boolean {
  if (part === 'openCount' && 'openCount' in challenger && 'openCount' in holder) {
    return Number(challenger.openCount) > Number(holder.openCount);
  }
  const [ours, theirs] = [isDated(challenger, part), isDated(holder, part)];
  if (!ours && !theirs) return !samePart(challenger, holder, part) && undated(part);
  if (ours !== theirs && !SET_ON_CREATION.includes(part)) return ours;
  return timeOf(challenger, part) > timeOf(holder, part);
}

/** With nothing else to go by, a value is worth more than a blank. */
const filledOr = (challenger: Stamped, holder: Stamped, part: string, otherwise: boolean): boolean =>
  isBlank(challenger, part) === isBlank(holder, part) ? otherwise : isBlank(holder, part);

const after = (record: Stamped): number => Date.parse(record.updatedAt) + 1;

/**
 * The server's version, with the parts that this device edited later. It gives `theirs` itself where there are none.
 * `syncedVersion` is the `updatedAt` that the two last had in common.
 */
export function combine(mine: Synced, theirs: Synced, syncedVersion = ''): Synced {
  const [ours, held]: [Stamped, Stamped] = [mine.record, theirs.record];
  const isNews = (record: Stamped, part: string): boolean => !(timeOf(record, part) <= Date.parse(syncedVersion));
  // Parts differ without a date where the first release edited them, or where both devices created the record.
  function undated(part: string): boolean {
    const isLater = timeOf(ours, part) > timeOf(held, part);
    return isNews(ours, part) && isNews(held, part) ? filledOr(ours, held, part, isLater) : isLater;
  }
  // Nothing brings a book back, since its notes and files go with it.
  const wins = (part: string): boolean =>
    part === 'deleted' && mine.type === 'book' && ours.deleted !== held.deleted
      ? ours.deleted
      : prevails(ours, held, part, undated);

  // A tombstone has been emptied, so it can't be mixed with a live version. Books and merged twins keep their fields.
  if (ours.deleted !== held.deleted && mine.type !== 'book' && !ours.mergedInto && !held.mergedInto) {
    if (!wins('deleted')) return theirs;
    return ours.updatedAt > held.updatedAt ? mine : ({ ...mine, record: dated(ours, {}, after(held)) } as Synced);
  }

  const parts = partsOf(ours, held).filter(wins);
  if (parts.length === 0) return theirs;
  const times = Object.fromEntries(parts.map((part) => [part, timeOf(ours, part)]));
  return { ...theirs, record: dated(withParts(held, ours, parts), times, after(ours)) } as Synced;
}

/** What makes a record itself, which it never takes from a twin. */
const OWN_PARTS = ['deleted', 'mergedInto', 'bookId', 'addedAt', 'fileName', 'isCopy', 'storage'];

/**
 * The record that stays, with the parts that were edited later on its twin. It gives `keeper` itself where there are
 * none. Where neither has a date, `twinLeads` says whose to keep, and null leaves the keeper's even if it is blank.
 */
export function absorb<T extends Stamped>(keeper: T, twin: T, twinLeads: boolean | null): T {
  const undated = (part: string): boolean => twinLeads !== null && filledOr(twin, keeper, part, twinLeads);
  const parts = partsOf(keeper, twin).filter(
    (part) => !OWN_PARTS.includes(part) && prevails(twin, keeper, part, undated),
  );
  if (parts.length === 0) return keeper;
  const timeFor = (part: string): number => (isDated(twin, part) ? timeOf(twin, part) : timeOf(keeper, part) + 1);
  return dated(withParts(keeper, twin, parts), Object.fromEntries(parts.map((part) => [part, timeFor(part)])));
}
