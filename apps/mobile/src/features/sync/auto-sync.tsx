import { useEffect } from 'react';
import { AppState } from 'react-native';
import { syncNow } from '@/services/sync/run-sync';

/** Syncs at the start, on coming to the foreground, and on leaving it, so that the next device finds the changes. */
export function AutoSync(): null {
  useEffect(() => {
    void syncNow();
    const listener = AppState.addEventListener('change', (state) => state !== 'inactive' && void syncNow());
    return () => listener.remove();
  }, []);
  return null;
}
