// Feeds changed copies of real conversations to the two parsers of our own. FUZZ_RUNS sets how many.
import { EventEmitter } from 'node:events';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { lacksSamba, nodeNetwork, startSamba, testShelf, writeBook } from '../test/index.ts';
import { serve } from './content-server/content-server.ts';
import { Gate } from './content-server/gate.ts';
import { respond } from './content-server/routes.ts';
import { type LocalFile, type Network, type RawSocket, StorageError } from './index.ts';
import { Connection } from './net/connection.ts';
import { smbShare } from './smb/smb-share.ts';

const RUNS = Number(process.env['FUZZ_RUNS'] ?? 400);
const TEST_TIMEOUT_MS = 120_000 + RUNS * 20;
const MAX_CPU_MS = 2000;
const MAX_MEMORY_BYTES = 512 * 1024 * 1024;

const edgeBytes = fc.constantFrom(0, 0xff, 0x7f, 0x80, ...Buffer.from('\r\n %/:-9'));
const edits = fc.array(
  fc.record({
    kind: fc.constantFrom('replace', 'replace', 'replace', 'replace', 'insert', 'delete', 'repeat'),
    at: fc.noBias(fc.nat()),
    bytes: fc.array(fc.oneof(edgeBytes, fc.nat(255)), { minLength: 1, maxLength: 4 }),
  }),
  { minLength: 1, maxLength: 4 },
);
type Edits = typeof edits extends fc.Arbitrary<infer T> ? T : never;

const mutate = (original: Buffer, changes: Edits): Buffer =>
  changes.reduce((input, { kind, at, bytes }) => {
    const start = at % input.length;
    const [before, rest, fresh] = [input.subarray(0, start), input.subarray(start), Buffer.from(bytes)];
    const after = rest.subarray(fresh.length);
    const middle = { replace: [fresh], insert: [fresh], delete: [], repeat: Array(bytes[0]! * 20).fill(fresh) }[kind];
    return Buffer.concat([before, ...middle, kind === 'insert' ? rest : after]);
  }, original);

/** Says all that it has to say, in pieces, and then closes. */
function scriptedSocket(script: Buffer, pieceBytes: number, heard: Uint8Array[] = [], connected = () => {}): RawSocket {
  const events = new EventEmitter();
  queueMicrotask(() => {
    connected();
    for (let at = 0; at < script.length; at += pieceBytes) events.emit('data', script.subarray(at, at + pieceBytes));
    setImmediate(() => events.emit('close'));
  });
  const write: RawSocket['write'] = (data, _encoding, written) => written(void heard.push(data));
  return Object.assign(events, { write, pause() {}, resume() {}, destroy() {} });
}

const nowhere: LocalFile = {
  location: '',
  size: async () => 0,
  read: async (_offset, length) => new Uint8Array(length),
  create: async () => ({ write: async () => {}, close: async () => {} }),
  hash: async () => '',
  remove: async () => {},
};
const sameEveryTime: Network['randomBytes'] = (length) => new Uint8Array(length).fill(7);

interface Fixture {
  script: Buffer;
  /** Resolves with a word for the result. */
  run(script: Buffer, pieceBytes: number): Promise<string>;
}

/** Returns every kind of outcome that was seen. */
async function fuzz(fixtures: Fixture[]): Promise<string[]> {
  const outcomes = new Set<string>();
  const pieces = fc.constantFrom(7, 100, 65_536);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fixtures), edits, pieces, async ({ script, run }, changes, pieceBytes) => {
      const started = process.cpuUsage();
      const outcome = await run(mutate(script, changes), pieceBytes).catch((error: unknown) => {
        if (error instanceof StorageError) return error.reason;
        throw error;
      });
      outcomes.add(outcome);
      expect(process.cpuUsage(started).user / 1000).toBeLessThan(MAX_CPU_MS);
      expect(process.memoryUsage.rss()).toBeLessThan(MAX_MEMORY_BYTES);
    }),
    { numRuns: RUNS },
  );
  return [...outcomes];
}

describe('changed input gives a result or a typed error', { timeout: TEST_TIMEOUT_MS }, () => {
  it('in HTTP requests', async () => {
    const newGate = () => new Gate(sameEveryTime, () => {});
    async function run(script: Buffer, pieceBytes: number): Promise<string> {
      const shelf = testShelf(() => nowhere);
      shelf.books().push({ id: 'one', title: 'One', fileName: 'one.pdf', size: 10, file: nowhere });
      const heard: Uint8Array[] = [];
      const connection = new Connection(scriptedSocket(script, pieceBytes, heard));
      await serve(connection, (request) => respond(request, newGate(), shelf)).catch((error: unknown) => {
        if (heard.length === 0 || !(error instanceof StorageError)) throw error;
      });
      return /HTTP\/1\.1 ([2-5]\d\d) /.exec(Buffer.concat(heard).toString())?.[1] ?? 'dropped';
    }
    const { pin, setCookie } = newGate();
    const browser = 'Host: phone:8080\r\nUser-Agent: Mozilla/5.0 (X11; Linux x86_64)\r\nAccept: text/html,*/*;q=0.8';
    const requests = [
      `GET /?from=bookmark HTTP/1.1\r\n${browser}\r\nCookie: a=b; ${setCookie.split(';')[0]}\r\n\r\n`,
      `POST /pin HTTP/1.1\r\n${browser}\r\nContent-Length: 10\r\n\r\npin=${pin}`,
      `GET /books/one HTTP/1.0\r\n${browser}\r\nX-Pin: ${pin}\r\n\r\n`,
      `PUT /upload/%D0%AF%20%231.pdf HTTP/1.1\r\n${browser}\r\nX-Pin: ${pin}\r\nExpect: 100-continue\r\nContent-Length: 8\r\n\r\n%PDF-1.7`,
    ];
    const outcomes = await fuzz(requests.map((request) => ({ script: Buffer.from(request), run })));
    expect(outcomes).toEqual(expect.arrayContaining(['200', '201', '303', '400', '401', 'dropped']));
  });

  it.skipIf(lacksSamba())('in SMB replies', async () => {
    const samba = await startSamba();
    for (const name of ['a.pdf', 'Том 2.djvu', 'more/b.pdf']) writeBook(join(samba.root, name), 100);
    const fixtures: Fixture[] = [];
    // A guest's replies are not signed, so changes to them reach the parsers behind the signature check.
    for (const account of [samba, { username: '', password: '' }]) {
      for (const listing of [true, false]) {
        async function visit(connect: Network['connect']): Promise<string> {
          const address = { host: '127.0.0.1', port: samba.port, share: 'Public', folder: [] };
          const source = smbShare({ ...nodeNetwork, randomBytes: sameEveryTime, connect }, address, account);
          await (listing ? source.listFiles('') : source.download('a.pdf', nowhere));
          return 'done';
        }
        const said: Uint8Array[] = [];
        await visit((...address) => {
          const socket = nodeNetwork.connect(...address);
          socket.on('data', (data) => said.push(Uint8Array.from(data)));
          return socket;
        });
        const run: Fixture['run'] = (script, pieceBytes) =>
          visit((_host, _port, connected) => scriptedSocket(script, pieceBytes, [], connected));
        fixtures.push({ script: Buffer.concat(said), run });
      }
    }
    await samba.stop();
    for (const { script, run } of fixtures) expect(await run(script, 100)).toBe('done');
    expect(await fuzz(fixtures)).toEqual(expect.arrayContaining(['done', 'bad-reply', 'unsupported']));
  });
});
