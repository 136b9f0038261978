import type { InstanceEvents } from './single-instance';

const NAME = 'library';
/** After a reload, the page before this one may hold the lock for a moment longer. */
const GRACE_MS = 500;

/** Two tabs would overwrite each other's rows, so one holds a lock for life and the others wait for it. */
export function becomeOnlyInstance({ onBlocked, beforeYielding }: InstanceEvents): Promise<void> {
  return new Promise((resolve, reject) => {
    if (!isSecureContext) throw new Error('A browser can keep books only for an https or localhost address');
    const channel = new BroadcastChannel(NAME);
    const blocked = setTimeout(() => onBlocked(() => channel.postMessage('yield')), GRACE_MS);
    navigator.locks
      .request(NAME, () => {
        clearTimeout(blocked);
        // Only unloading the page makes SQLite's worker let go of its files.
        channel.onmessage = () => void beforeYielding().then(() => location.replace('/'), console.warn);
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
}
