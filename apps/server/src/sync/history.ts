// A backup that is restored takes these rows back in time too, which is how a device finds out about it.
import { isoToArrival, type SyncCaller } from '@reader/core';
import type { Sql } from '../database/tables.ts';
import { Refusal } from '../http/refusal.ts';

/** Refuses a device that has heard of an arrival which this database never told it of. */
export async function checkHistory(db: Sql, libraryId: string, { device, seen }: SyncCaller): Promise<void> {
  if (seen === undefined) return;
  const { told, told_to_all } = await db
    .selectFrom('library')
    .leftJoin('device', (join) => join.onRef('device.library_id', '=', 'library.id').on('device.id', '=', device))
    .select(['told', 'told_to_all'])
    .where('library.id', '=', libraryId)
    .executeTakeFirstOrThrow();
  if (isoToArrival(seen) > Math.max(told ?? 0, told_to_all)) {
    throw new Refusal('restored', 'The server was restored from a backup.');
  }
}

export async function noteTold(db: Sql, libraryId: string, device: string, told: number): Promise<void> {
  await db
    .insertInto('device')
    .values({ library_id: libraryId, id: device, told })
    .onConflict((conflict) =>
      conflict.columns(['library_id', 'id']).doUpdateSet({ told }).where('device.told', '<', told),
    )
    .execute();
}
