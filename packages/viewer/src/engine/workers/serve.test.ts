import { type Endpoint, wrap } from 'comlink';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { WorkerSide } from './wire.ts';

test('a timer keeps the worker awake for as long as a job waits, and no longer', async () => {
  const { port1, port2 } = new MessageChannel();
  vi.stubGlobal('self', port1);
  vi.stubGlobal('addEventListener', port1.addEventListener.bind(port1));
  vi.stubGlobal('postMessage', port1.postMessage.bind(port1));
  vi.stubGlobal('ImageBitmap', vi.fn());
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => {
    vi.unstubAllGlobals().useRealTimers();
    port1.close();
  });
  const { serve } = await import('./serve.ts');
  serve({ countTimers: async () => vi.getTimerCount(), fail: () => Promise.reject(new Error('No')) });
  const worker = wrap<WorkerSide>(port2 as Endpoint);

  expect(await worker.run(0, 'countTimers', null)).toEqual({ result: 1 });
  expect(await worker.run(1, 'fail', null)).toEqual({ code: 'internal', message: 'No' });
  expect(vi.getTimerCount()).toBe(0);
});
