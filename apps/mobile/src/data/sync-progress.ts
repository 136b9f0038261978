import type { SyncProgress, SyncState, SyncStore } from '@reader/core';
import { newId } from '@/platform/ids';
import { inTransaction, putRows, withDatabase } from './database';

interface Progress extends SyncProgress {
  library: string;
  device: string;
}

/** What was synced with another library says nothing about this one, so joining starts afresh. */
const progressWith = (library: string): Promise<Progress> =>
  inTransaction(async (db) => {
    const known = await db.getFirstAsync<Progress>(
      'SELECT library, device, cursor, repaired_up_to AS repairedUpTo FROM sync_progress',
    );
    if (known?.library === library) return known;
    const device = newId();
    await db.execAsync('DELETE FROM sync_states; DELETE FROM sync_progress');
    await putRows(db, 'sync_progress (library, device)', [[library, device]]);
    return { library, device, cursor: null, repairedUpTo: null };
  });

/** The next sync then offers every record again. */
export async function forgetSyncProgress(): Promise<void> {
  await withDatabase((db) => db.execAsync('DELETE FROM sync_progress'));
}

type SyncMemory = Pick<SyncStore, 'states' | 'saveStates' | 'progress' | 'saveProgress'>;

/** How far sync has come, for one run of it, and the name that this device has in the library. */
export async function openSyncProgress(libraryId: string): Promise<{ device: string; progress: SyncMemory }> {
  const { device } = await progressWith(libraryId);
  const progress: SyncMemory = {
    states: () =>
      withDatabase((db) =>
        db.getAllAsync<SyncState>(
          `SELECT type, id, synced_version AS syncedVersion, last_synced_at AS lastSyncedAt, text_checksum AS textChecksum
           FROM sync_states`,
        ),
      ),
    saveStates(states) {
      const rows = states.map((state) => [
        state.type,
        state.id,
        state.syncedVersion,
        state.lastSyncedAt,
        state.textChecksum,
      ]);
      return inTransaction((db) =>
        putRows(db, 'sync_states (type, id, synced_version, last_synced_at, text_checksum)', rows),
      );
    },
    progress: () => progressWith(libraryId),
    async saveProgress({ cursor, repairedUpTo }) {
      await withDatabase((db) =>
        db.runAsync('UPDATE sync_progress SET cursor = ?, repaired_up_to = ?', [cursor, repairedUpTo]),
      );
    },
  };
  return { device, progress };
}
