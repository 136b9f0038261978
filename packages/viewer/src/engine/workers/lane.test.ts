import { expose } from 'comlink';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ViewerFailure } from '../../protocol/index.ts';
import { Lane } from './lane.ts';
import type { WorkerSide } from './wire.ts';

type Work = Record<'echo' | 'hang', (params: unknown) => Promise<unknown>>;

const { signal } = new AbortController();
const PATIENCE = { seconds: 3, failure: new ViewerFailure('search-too-slow') };

/** Once it has been asked to hang, a worker answers nothing more. */
function laneOfPorts(lifetime?: number) {
  const workers: MessagePort[] = [];
  const asked: unknown[] = [];
  const cancel = vi.fn();
  const start = vi.fn(async () => {
    const { port1, port2 } = new MessageChannel();
    let isHung = false;
    const run: WorkerSide['run'] = (_, task, result) => {
      asked.push(result);
      return new Promise((resolve) => (isHung ||= task === 'hang') || resolve({ result }));
    };
    expose({ run, cancel }, port2);
    workers.push(port1);
    return Object.assign(port1, { terminate: () => port1.close() }) as unknown as Worker;
  });
  return {
    lane: new Lane<Work>(start, { read: vi.fn(), readPacked: vi.fn() }, lifetime),
    start,
    workers,
    asked,
    cancel,
  };
}

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());
vi.stubGlobal('ImageBitmap', Blob);

it('replaces a hung worker, failing the job that hung it and finishing the rest', async () => {
  const { lane, workers } = laneOfPorts();
  await lane.run('echo', '', signal);
  const jobs = Promise.allSettled([lane.run('hang', '', signal, PATIENCE), lane.run('echo', 'innocent', signal)]);
  vi.advanceTimersByTime(PATIENCE.seconds * 1000);
  expect(await jobs).toMatchObject([{ reason: { code: 'search-too-slow' } }, { value: 'innocent' }]);
  expect(workers).toHaveLength(2);
  lane.stop();
});

it('does not wait long for a cancelled job that holds up another', async () => {
  const { lane } = laneOfPorts();
  await lane.run('echo', '', signal);
  const controller = new AbortController();
  const jobs = Promise.allSettled([lane.run('hang', '', controller.signal), lane.run('echo', 'wanted', signal)]);
  controller.abort();
  vi.advanceTimersByTime(5000);
  expect(await jobs).toMatchObject([{ reason: { code: 'cancelled' } }, { value: 'wanted' }]);
  lane.stop();
});

it('replaces a worker that dies', async () => {
  const { lane, workers } = laneOfPorts();
  await lane.run('echo', '', signal);
  const job = lane.run('hang', '', signal);
  workers[0]!.dispatchEvent(new Event('error'));
  await expect(job).rejects.toMatchObject({ code: 'internal' });
  await expect(lane.run('echo', 'again', signal)).resolves.toBe('again');
  lane.stop();
});

it('answers a cancellation at once, and passes it on', async () => {
  const { lane, cancel } = laneOfPorts();
  const controller = new AbortController();
  const job = lane.run('hang', '', controller.signal);
  controller.abort();
  await expect(job).rejects.toMatchObject({ code: 'cancelled' });
  await expect.poll(() => cancel.mock.calls, { timeout: 20_000 }).toEqual([[0]]);
  lane.stop();
});

it('starts again after its code could not be read', async () => {
  const { lane, start } = laneOfPorts();
  start.mockRejectedValueOnce(new ViewerFailure('unreadable'));
  await expect(lane.run('echo', '', signal)).rejects.toMatchObject({ code: 'unreadable' });
  await expect(lane.run('echo', 'again', signal)).resolves.toBe('again');
  lane.stop();
});

const PAGE = { size: { width: 9, height: 9 }, tile: { x: 0, y: 0, w: 9, h: 9 } };
const TILE = { ...PAGE, size: { width: 90, height: 90 } };

it('starts a fresh worker after its lifetime, but never in the midst of a job or of a page', async () => {
  const { lane, start } = laneOfPorts(2);
  for (const params of ['shape', 'print', 'layout', TILE]) await lane.run('echo', params, signal);
  expect(start).toHaveBeenCalledTimes(1);
  const together = [PAGE, 'text'];
  expect(await Promise.all(together.map((params) => lane.run('echo', params, signal)))).toEqual(together);
  expect(start).toHaveBeenCalledTimes(2);
  await expect(lane.run('echo', PAGE, signal)).resolves.toEqual(PAGE);
  lane.prolong();
  await lane.run('echo', PAGE, signal);
  expect(start).toHaveBeenCalledTimes(2);
  lane.stop();
});

it('starts a fresh worker soon after its lifetime though it paints no page', async () => {
  const { lane, start } = laneOfPorts(2);
  for (let job = 0; job < 10; job++) await lane.run('echo', 'layout', signal);
  expect(start).toHaveBeenCalledTimes(2);
  lane.stop();
});

it.each([
  ['paints the last page again at rest', [], [PAGE, PAGE, 'last']],
  ['repeats nothing while jobs keep coming', ['next'], [PAGE, 'next', 'last']],
])('a fresh worker %s', async (_, following, expected) => {
  const { lane, asked } = laneOfPorts(1);
  for (const params of [PAGE, ...following]) await lane.run('echo', params, signal);
  vi.advanceTimersByTime(500);
  await lane.run('echo', 'last', signal);
  expect(asked).toEqual(expected);
  lane.stop();
});
