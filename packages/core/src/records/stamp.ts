import { dated, isEdited, partsOf, type Stamped, timeOf } from './parts.ts';

export type { Stamped };

/** The fields that every new record starts with. */
export const newStamp = (id: string, now = Date.now()): Stamped => ({
  id,
  updatedAt: new Date(now).toISOString(),
  deleted: false,
});

function edited<T extends Stamped>(record: T, changes: Partial<T>, timeFor: (part: string) => number, now: number): T {
  const { updatedAt, changedAt } = record;
  const next = { ...record, ...changes, updatedAt, changedAt };
  const parts = partsOf(record, next).filter((part) => isEdited(record, next, part));
  return dated(next, Object.fromEntries(parts.map((part) => [part, timeFor(part)])), now);
}

/**
 * The one way to edit a record. It dates the parts that really change, so that sync carries those and no others.
 * An edit is always later than the version it replaces, even if the clock has gone back.
 */
export function revised<T extends Stamped>(record: T, changes: Partial<NoInfer<T>>, now = Date.now()): T {
  const time = Math.max(now, Date.parse(record.updatedAt) + 1);
  return edited(record, changes, () => time, time);
}

/** A change that no reader made. It is dated just after what it replaces, so any real edit elsewhere beats it. */
export const repaired = <T extends Stamped>(record: T, changes: Partial<NoInfer<T>>): T =>
  edited(record, changes, (part) => timeOf(record, part) + 1, 0);
