import { snapshotOf } from './files.web';
import type * as phone from './hash-file';
import type { HashAnswer, HashRequest } from './hash-worker.web';

export const hashFile: typeof phone.hashFile = async (path, algorithm, signal) => {
  const request: HashRequest = { blob: await snapshotOf(path), algorithm };
  signal?.throwIfAborted();
  const worker = new Worker(new URL('./hash-worker.web', window.location.href));
  return new Promise<string>((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(signal.reason));
    worker.onerror = () => reject(new Error('The file could not be checked'));
    worker.onmessage = ({ data }: MessageEvent<HashAnswer>) =>
      'hash' in data ? resolve(data.hash) : reject(data.error);
    worker.postMessage(request);
  }).finally(() => worker.terminate());
};
