import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { type Persistor, persistStore } from 'redux-persist';
import { files } from '@/platform/files';
import { TEMPORARY_FOLDER } from '@/platform/paths';
import { bookRecordQueue } from './book-records';
import { withDatabase } from './database';
import { unreadableRowsFound } from './device';
import { loadRecords, saveRecords } from './records';
import { persistence, rows, store } from './store';
import { loadUnwritten } from './unwritten-records';

let persistor: Persistor | undefined;

/** Resolves once every change so far is on the disk, and rejects if one can't be written. */
export async function flushStore(): Promise<void> {
  await persistor?.flush();
  await Promise.all([rows.flush(), bookRecordQueue.flush()]);
}

/** The rows that were set aside, exactly as they were found. */
export async function unreadableRowsAsJson(): Promise<string> {
  return JSON.stringify(Object.fromEntries(await AsyncStorage.multiGet(await rows.setAside())), null, 2);
}

/** Takes up the writes that had failed when the app last stopped. */
async function resumeUnwritten(): Promise<void> {
  const newer = [];
  for (const saved of await loadUnwritten()) {
    const [stored] = await loadRecords(saved.type, { ids: [saved.record.id], withTombstones: true });
    if (!stored || stored.updatedAt < saved.record.updatedAt) newer.push(saved);
  }
  saveRecords(newer);
}

/** Loads everything that the first screen needs. If it rejects, nothing saved has been touched. */
export async function openStore(): Promise<void> {
  await Promise.all([
    new Promise<void>((resolve) => (persistor = persistStore(store, null, resolve))),
    withDatabase(async () => {}),
    // Leftovers only take up room, so failing to clear them must not keep the reader out.
    files.remove(TEMPORARY_FOLDER).catch(console.warn),
  ]);
  if (persistence.loadFailures.length > 0) throw persistence.loadFailures[0];
  await resumeUnwritten();
  store.dispatch(unreadableRowsFound(await rows.setAside()));
  // A failure here is already shown to the reader.
  AppState.addEventListener('change', () => void flushStore().catch(() => {}));
}
