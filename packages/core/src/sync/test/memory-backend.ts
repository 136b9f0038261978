import { syncLimits } from '../../api/sync.ts';
import { arrivalToIso, isoToArrival } from '../arrival.ts';
import { type Held, mergePush } from '../merge.ts';
import type { SyncTransport } from '../ports.ts';
import { keyOfItem } from '../synced.ts';

/** The local stand-in for the backend's sync routes. It gives each device its `push` and `pull`. */
export function memoryBackend(now = Date.now, pageSize: number = syncLimits.batchRecords) {
  const rows = new Map<string, Held>();
  let lastArrival = 0;
  const load = async (keys: string[]) => keys.flatMap((key) => rows.get(key) ?? []);

  return (device: string): SyncTransport => ({
    async push(records) {
      const merged = await mergePush(structuredClone(records), { device, now: now(), lastArrival, load });
      for (const row of merged.writes) rows.set(keyOfItem(row.item), row);
      lastArrival = merged.lastArrival;
      return merged.outcomes;
    },
    async pull(since) {
      const after = since === null ? 0 : isoToArrival(since);
      const later = [...rows.values()].filter((row) => row.arrival > after).sort((a, b) => a.arrival - b.arrival);
      return {
        changes: later.slice(0, pageSize).map(({ item, arrival }) => ({ item, arrivedAt: arrivalToIso(arrival) })),
        more: later.length > pageSize,
      };
    },
  });
}
