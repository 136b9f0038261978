export interface Stamped {
  id: string;
  updatedAt: string;
  deleted: boolean;
}

/** The fields that every new record starts with. */
export const newStamp = (id: string, now = Date.now()): Stamped => ({
  id,
  updatedAt: new Date(now).toISOString(),
  deleted: false,
});

/** An edit is always later than the version it replaces, even if the clock has gone back. */
export function revised<T extends Stamped>(record: T, changes: Partial<NoInfer<T>>, now = Date.now()): T {
  const updatedAt = new Date(Math.max(now, Date.parse(record.updatedAt) + 1)).toISOString();
  return { ...record, ...changes, updatedAt };
}
