import type { SyncState, SyncStore } from '@reader/core';
import { newId } from '@/platform/ids';
import { inTransaction, putRows, withDatabase } from './database';

interface Progress {
  library: string;
  device: string;
  cursor: string | null;
}

/** What was synced with another library says nothing about this one, so joining starts afresh. */
const progressWith = (library: string): Promise<Progress> =>
  inTransaction(async (db) => {
    const known = await db.getFirstAsync<Progress>('SELECT library, device, cursor FROM sync_progress');
    if (known?.library === library) return known;
    const device = newId();
    await db.execAsync('DELETE FROM sync_states; DELETE FROM sync_progress');
    await putRows(db, 'sync_progress (library, device)', [[library, device]]);
    return { library, device, cursor: null };
  });

/** The next sync then offers every record again, which also refills a server restored from an old backup. */
export async function forgetSyncProgress(): Promise<void> {
  await withDatabase((db) => db.execAsync('DELETE FROM sync_progress'));
}

type SyncProgress = Omit<SyncStore, 'versions' | 'read' | 'replace'>;

/** How far sync has come, for one run of it, and the name that this device has in the library. */
export async function openSyncProgress(libraryId: string): Promise<{ device: string; progress: SyncProgress }> {
  const { device, cursor } = await progressWith(libraryId);
  const progress: SyncProgress = {
    states: () =>
      withDatabase((db) =>
        db.getAllAsync<SyncState>(
          'SELECT type, id, synced_version AS syncedVersion, last_synced_at AS lastSyncedAt FROM sync_states',
        ),
      ),
    saveStates(states) {
      const rows = states.map(({ type, id, syncedVersion, lastSyncedAt }) => [type, id, syncedVersion, lastSyncedAt]);
      return inTransaction((db) => putRows(db, 'sync_states (type, id, synced_version, last_synced_at)', rows));
    },
    cursor: async () => cursor,
    async saveCursor(next) {
      await withDatabase((db) => db.runAsync('UPDATE sync_progress SET cursor = ?', [next]));
    },
  };
  return { device, progress };
}
