import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onReconnect } from '@/platform/online';
import { syncNow } from '@/services/sync/run-sync';

/**
 * Syncs at the start, when the network returns, on coming to the foreground, and on leaving it, so that the next
 * device finds the changes.
 */
export function AutoSync(): null {
  useEffect(() => {
    void syncNow();
    const listeners = [
      AppState.addEventListener('change', (state) => state !== 'inactive' && void syncNow()),
      onReconnect(() => void syncNow()),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return null;
}
