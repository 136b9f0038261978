import type { Stamped } from '../records/index.ts';

/** The record with this id, or the one that it has been merged into. That may since have been deleted. */
export function survivorOf<T extends Stamped>(id: string, find: (id: string) => T | undefined): T | undefined {
  const passed = new Set<T>();
  let record = find(id);
  while (record?.mergedInto !== undefined && !passed.has(record)) {
    passed.add(record);
    record = find(record.mergedInto);
  }
  return record;
}
