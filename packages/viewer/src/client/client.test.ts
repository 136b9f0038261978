import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { type Bridge, createBridge } from '../bridge/bridge.ts';
import {
  type ByteRange,
  type Encoding,
  MAX_BATCH_BYTES,
  MAX_BATCHES_IN_FLIGHT,
  MAX_MESSAGE_LENGTH,
  NO_KEPT_TEXT,
  PACK_PATH,
  type ToViewer,
  viewerEvents,
  ViewerFailure,
} from '../protocol/index.ts';
import { createViewerClient, HEARTBEAT_MS, MAX_SILENT_BEATS } from './client.ts';

type AllHandlers = Parameters<Bridge['serve']>[0];

const BOOK = Uint8Array.from({ length: 5.5 * MAX_BATCH_BYTES }, (_, at) => (at * 7 + (at >> 11)) & 255);
const file = { path: 'books/a.pdf', size: BOOK.length };
const answerSheets = { sheetsWithoutText: () => [7] };
const never = () => new Promise<never>(() => undefined);

function setUp() {
  const served: ByteRange[] = [];
  const remount = vi.fn();
  const client = createViewerClient({
    remount,
    keptText: NO_KEPT_TEXT,
    async read(range, encoding) {
      served.push(range);
      if (range.path === 'books/gone.pdf') throw new Error('No such file');
      const bytes = BOOK.slice(range.offset, range.offset + range.length);
      return encoding === 'base64' ? Buffer.from(bytes).toString('base64') : bytes;
    },
  });

  function load(handlers: Partial<AllHandlers>, encoding: Encoding = 'base64') {
    let deliver: (message: string | ToViewer) => void = () => undefined;
    const posted: { kind: string }[] = [];
    const link = client.attach((message) => queueMicrotask(() => deliver(message)));
    const bridge = createBridge({
      encoding,
      listen: (listener) => void (deliver = listener),
      post(text) {
        posted.push(JSON.parse(text));
        queueMicrotask(() => link.receive(text));
      },
    });
    bridge.serve(handlers as AllHandlers);
    return { bridge, link, posted };
  }

  return { client, load, served, remount };
}

beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());

describe('calls', () => {
  test('a call made before the viewer is ready waits for it', async () => {
    const { client, load } = setUp();
    const answer = client.call('sheetsWithoutText', { file });
    load(answerSheets);
    expect(await answer).toEqual([7]);
  });

  test('a failure keeps its code, and a malformed answer is refused', async () => {
    const { client, load } = setUp();
    load({ sheetsWithoutText: () => Promise.reject(new ViewerFailure('damaged')), hide: () => 5 as never });
    await expect(client.call('sheetsWithoutText', { file })).rejects.toMatchObject({ code: 'damaged' });
    await expect(client.call('hide', null)).rejects.toMatchObject({ code: 'internal' });
  });

  test('an abort reaches the handler', async () => {
    const { client, load } = setUp();
    const signals: AbortSignal[] = [];
    load({ sheetsWithoutText: (_, signal) => (signals.push(signal), never()), hide: () => null });
    const controller = new AbortController();
    const answer = client.call('sheetsWithoutText', { file }, controller.signal);
    await client.call('hide', null);
    controller.abort();
    await expect(answer).rejects.toMatchObject({ code: 'cancelled' });
    expect(signals.map(({ aborted }) => aborted)).toEqual([true]);
  });
});

describe.each(['base64', 'binary'] as const)('reads as %s', (encoding) => {
  async function open() {
    const world = setUp();
    const page = world.load(answerSheets, encoding);
    await world.client.call('sheetsWithoutText', { file });
    return { ...world, ...page };
  }

  test('any range arrives whole, and short at the end of the file', async () => {
    const { bridge } = await open();
    await fc.assert(
      fc.asyncProperty(fc.nat(BOOK.length + 9), fc.nat(BOOK.length), async (offset, length) => {
        const bytes = await bridge.read(file.path, offset, length);
        expect(Buffer.compare(bytes, BOOK.subarray(offset, offset + length))).toBe(0);
      }),
      { numRuns: 15 },
    );
  });

  test('many small reads share few messages, and few are in flight', async () => {
    const { bridge, posted } = await open();
    const sent = () => posted.filter(({ kind }) => kind === 'read').length;
    const reads = Array.from({ length: 1000 }, (_, at) => bridge.read(file.path, at, 1));
    await Promise.resolve();
    expect(sent()).toBe(MAX_BATCHES_IN_FLIGHT);
    expect((await Promise.all(reads)).map(([byte]) => byte)).toEqual([...BOOK.subarray(0, 1000)]);
    expect(sent()).toBe(16);
  });

  test('only the pack and the files named in calls are served, and one bad read fails alone', async () => {
    const { client, bridge, served } = await open();
    await client.call('sheetsWithoutText', { file: { path: 'books/gone.pdf', size: 9, format: 'pdf' } });
    const paths = [PACK_PATH, '../records.db', 'books/gone.pdf', file.path];
    const results = await Promise.allSettled(paths.map((path) => bridge.read(path, 0, 4)));
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
    expect(served.map(({ path }) => path)).not.toContain('../records.db');
    await expect(bridge.read(file.path, -1, 4)).rejects.toMatchObject({ code: 'damaged' });
  });
});

describe('a viewer that stops', () => {
  test('fails its calls, is not heard again, and is replaced on the next call', async () => {
    const { client, load, remount } = setUp();
    const first = load({ sheetsWithoutText: never, hide: () => null });
    const [stopped, tapped] = [vi.fn(), vi.fn()];
    client.on('stopped', stopped);
    client.on('centreTapped', tapped);
    const lost = client.call('sheetsWithoutText', { file });
    await client.call('hide', null);
    first.link.lost();
    await expect(lost).rejects.toMatchObject({ code: 'viewer-stopped' });
    expect(remount).not.toHaveBeenCalled();

    const again = client.call('sheetsWithoutText', { file });
    expect(remount).toHaveBeenCalledOnce();
    load(answerSheets);
    first.bridge.emit('centreTapped', null);
    expect(await again).toEqual([7]);
    expect([stopped.mock.calls.length, tapped.mock.calls.length]).toEqual([1, 0]);
  });

  test('silence counts as death, and a slow call on a live viewer does not', async () => {
    const { client, load } = setUp();
    const stopped = vi.fn();
    client.on('stopped', stopped);
    load({ sheetsWithoutText: never });
    const slow = client.call('sheetsWithoutText', { file }).catch((error: ViewerFailure) => error.code);
    await vi.advanceTimersByTimeAsync(20 * HEARTBEAT_MS);
    expect(stopped).not.toHaveBeenCalled();

    client.attach(() => undefined);
    const unanswered = client.call('hide', null).catch((error: ViewerFailure) => error.code);
    await vi.advanceTimersByTimeAsync((MAX_SILENT_BEATS + 1) * HEARTBEAT_MS);
    expect([await slow, await unanswered]).toEqual(['viewer-stopped', 'viewer-stopped']);
  });

  test('a WebView that is too old fails every call with that reason', async () => {
    const { client } = setUp();
    const waiting = client.call('hide', null);
    client.attach(() => undefined).receive('{"kind":"too-old"}');
    await expect(waiting).rejects.toMatchObject({ code: 'viewer-too-old' });
    await expect(client.call('hide', null)).rejects.toMatchObject({ code: 'viewer-too-old' });
  });
});

describe('malformed messages', () => {
  test('an oversized one is dropped', () => {
    const { client } = setUp();
    const tapped = vi.fn();
    client.on('centreTapped', tapped);
    const link = client.attach(() => undefined);
    const event = '{"kind":"event","name":"centreTapped","payload":null}';
    link.receive(event.padEnd(MAX_MESSAGE_LENGTH + 1));
    link.receive(event);
    expect(tapped).toHaveBeenCalledOnce();
  });

  const number = fc.oneof(fc.nat(3), fc.integer(), fc.double(), fc.constant(MAX_BATCH_BYTES));
  const path = fc.oneof(fc.constantFrom(file.path, PACK_PATH, '../records.db', '__proto__'), fc.string());
  const place = fc.record({ sheet: number, x: number, y: number });
  const payload = fc.oneof(
    fc.jsonValue(),
    fc.record({ zoom: number, place, page: number, pageCount: number, cause: fc.constantFrom('jump', 'x') }),
    fc.array(fc.oneof(fc.string(), number), { maxLength: 1 }),
  );
  const shaped = fc.record({
    kind: fc.constantFrom('ready', 'too-old', 'pong', 'result', 'failure', 'event', 'read', 'other'),
    encoding: fc.constantFrom('base64', 'binary', 'x'),
    id: number,
    name: fc.constantFrom(...Object.keys(viewerEvents), 'stopped', 'constructor', '__proto__'),
    code: fc.constantFrom('damaged', 'x'),
    message: fc.string(),
    result: payload,
    payload,
    ranges: fc.array(fc.record({ path, offset: number, length: number }), { maxLength: 3 }),
  });
  const text = shaped.map((message) => JSON.stringify(message));
  const cutShort = fc.tuple(text, fc.nat(200)).map(([whole, length]) => whole.slice(0, length));
  const message = fc.oneof({ arbitrary: text, weight: 6 }, cutShort, fc.json(), fc.anything());
  const PER_RUN = 10;

  // FUZZ_MESSAGES=100000 runs it at length.
  test('none reads a stray file, reaches a listener unchecked, or keeps the next page from working', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(message, { minLength: PER_RUN, maxLength: PER_RUN }), async (messages) => {
        const { client, load, served } = setUp();
        for (const [name, schema] of Object.entries(viewerEvents)) {
          client.on(name as keyof typeof viewerEvents, (heard) => void schema.parse(heard));
        }
        const { link } = load({ sheetsWithoutText: never, hide: () => null });
        const outcome = client.call('sheetsWithoutText', { file }).catch((error: unknown) => error);
        await client.call('hide', null);
        for (const each of messages) link.receive(each);

        load(answerSheets);
        expect(await client.call('sheetsWithoutText', { file })).toEqual([7]);
        const ended = await outcome;
        if (!(ended instanceof ViewerFailure))
          expect(ended).toSatisfy((sheets: number[]) => sheets.every(Number.isInteger));
        for (const range of served) {
          expect([file.path, PACK_PATH]).toContain(range.path);
          expect(range.length).toBeLessThanOrEqual(MAX_BATCH_BYTES);
        }
        client.discard();
      }),
      { numRuns: Number(process.env['FUZZ_MESSAGES'] ?? 500) / PER_RUN },
    );
  });
});
