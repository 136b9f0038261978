import { BackendFailure } from '../../api/client.ts';
import { syncLimits } from '../../api/sync.ts';
import { isoToArrival } from '../arrival.ts';
import type { SyncTransport } from '../ports.ts';
import { changeFor, type Held, mergePush } from '../server-rule.ts';
import { keyOfItem } from '../synced.ts';

/** The local stand-in for the backend's sync routes. `connect` gives each device its `push` and `pull`. */
export function memoryBackend(now = Date.now, pageSize: number = syncLimits.batchRecords) {
  let data = { rows: new Map<string, Held>(), lastArrival: 0, told: new Map<string, number>() };
  const load = async (keys: string[]) => keys.flatMap((key) => data.rows.get(key) ?? []);

  function connect(device: string): SyncTransport {
    function checkHistory(seen: string | undefined): void {
      if (seen && isoToArrival(seen) > (data.told.get(device) ?? 0)) throw new BackendFailure('restored');
    }
    return {
      async push(records, seen) {
        checkHistory(seen);
        const merged = await mergePush(structuredClone(records), { ...data, device, now: now(), load });
        for (const row of merged.writes) data.rows.set(keyOfItem(row.item), row);
        data.told.set(device, (data.lastArrival = merged.lastArrival));
        return merged.outcomes;
      },
      async pull(since, seen) {
        checkHistory(seen);
        const after = since === null ? 0 : isoToArrival(since);
        const later = [...data.rows.values()]
          .filter((row) => row.arrival > after)
          .sort((a, b) => a.arrival - b.arrival);
        data.told.set(device, data.lastArrival);
        return {
          changes: later.slice(0, pageSize).map((row) => changeFor(device, row)),
          more: later.length > pageSize,
        };
      },
    };
  }

  /** Gives the function that restores it. */
  function backUp(): () => void {
    const copy = structuredClone(data);
    return () => void (data = structuredClone(copy));
  }
  return { connect, backUp };
}
