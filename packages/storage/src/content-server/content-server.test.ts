import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  AWKWARD_NAME,
  makeWorkspace,
  MB,
  nodeNetwork,
  startCuttingProxy,
  testShelf,
  withRoomFor,
} from '../../test/index.ts';
import { type ContentServer, type LocalFile, type Shelf, startContentServer } from '../index.ts';
import { MAX_WRONG_PINS } from './gate.ts';

const workspace = makeWorkspace();
afterAll(workspace.remove);
const book = workspace.newBook(5 * MB);
const DISK_ROOM = 6 * MB;

describe('the content server, with curl', () => {
  let server: ContentServer;
  let shelf: Shelf;
  let written: LocalFile[];
  const onLocked = vi.fn();
  const start = () => startContentServer({ network: nodeNetwork, shelf, port: 0, onLocked });
  beforeEach(async () => {
    written = [];
    shelf = testShelf(() => withRoomFor(DISK_ROOM, written[written.push(workspace.newFile()) - 1]!));
    server = await start();
  });
  afterEach(() => server.stop());

  async function curl(path: string, args: string[] = [], { pin = server.pin, port = server.port } = {}) {
    const options = ['-sS', '--noproxy', '*', '--path-as-is', '-w', '%{http_code}', '-H', `X-Pin:${pin}`];
    const { stdout } = await promisify(execFile)('curl', [...options, ...args, `http://127.0.0.1:${port}${path}`]);
    return { status: Number(stdout.slice(-3)), body: stdout.slice(0, -3) };
  }
  const upload = (name: string, file = book, to = {}) =>
    curl(`/upload/${encodeURIComponent(name)}`, ['-T', file.location], to);

  it('takes a book, lists it and gives it back under its name', async () => {
    expect(await upload(AWKWARD_NAME)).toEqual({ status: 201, body: 'Added to the library.\n' });
    expect(shelf.books()).toMatchObject([{ fileName: AWKWARD_NAME }]);
    expect((await curl('/')).body).toContain('Том 1 #2 100% a+b &#38; c&#39;s %20.pdf');
    const copy = workspace.newFile();
    const { body: headers } = await curl('/books/book-0', ['-D', '-', '-o', copy.location]);
    expect(decodeURIComponent(/filename\*=UTF-8''(\S+)/.exec(headers)![1]!)).toBe(AWKWARD_NAME);
    expect(await copy.hash('sha256')).toBe(await book.hash('sha256'));
  });

  it('shows and takes nothing without the PIN', async () => {
    await upload('private.pdf');
    const nobody = { pin: '' };
    expect((await curl('/', [], nobody)).body).not.toContain('private');
    expect((await curl('/books/book-0', ['-b', 'visit=guess'], nobody)).status).toBe(401);
    expect((await upload('b.pdf', book, nobody)).status).toBe(401);
    expect(written).toHaveLength(1);
  });

  it('locks after wrong PINs, even sent at once, until it starts again with a new PIN', async () => {
    const guesses = Array.from({ length: 12 }, (_, index) => curl('/', [], { pin: `x${index}` }));
    const statuses = (await Promise.all(guesses)).map(({ status }) => status);
    expect(statuses.filter((status) => status === 401)).toHaveLength(MAX_WRONG_PINS - 1);
    expect(onLocked).toHaveBeenCalledOnce();
    expect(await curl('/')).toMatchObject({ status: 429, body: expect.stringContaining('Too many wrong PINs') });
    const pins = new Set<string>();
    for (let run = 0; run < 3; run++) {
      server.stop();
      server = await start();
      expect(server.pin).toMatch(/^\d{6}$/);
      pins.add(server.pin);
    }
    expect(pins.size).toBeGreaterThan(1);
    expect((await curl('/')).status).toBe(200);
  });

  it('reaches nothing outside the library, and changes no book', async () => {
    await upload('../../<b>a.pdf');
    expect(shelf.books()).toMatchObject([{ fileName: '<b>a.pdf' }]);
    expect((await curl('/')).body).not.toContain('<b>');
    for (const path of [`/..${book.location}`, `/books/${encodeURIComponent(book.location)}`, '/books/x/../book-0']) {
      expect((await curl(path)).status).toBe(404);
    }
    for (const method of ['PUT', 'POST', 'DELETE', 'MOVE']) {
      expect((await curl('/books/book-0', ['-X', method, '-d', 'x'])).status).toBe(404);
    }
    expect(await shelf.books()[0]!.file.hash('sha256')).toBe(await book.hash('sha256'));
  });

  it('passes on Import’s refusal, and refuses what it can’t measure or hold', async () => {
    expect(await upload('notes.txt')).toEqual({ status: 422, body: 'Unsupported file\n' });
    const put = (header: string) => curl('/upload/a.pdf', ['-X', 'PUT', '-H', header]);
    expect((await put('Transfer-Encoding: chunked')).status).toBe(411);
    expect((await put('Content-Length: 3000000000')).status).toBe(413);
    expect((await put(`Cookie: ${'x'.repeat(20_000)}`)).status).toBe(431);
  });

  it('keeps no part of an upload that is cut or fills the disk', async () => {
    expect((await upload('large.pdf', workspace.newBook(2 * DISK_ROOM))).status).toBe(507);
    const proxy = await startCuttingProxy(server.port, MB);
    await expect(upload('cut.pdf', book, { port: proxy.port })).rejects.toThrow();
    proxy.stop();
    await expect
      .poll(() => written.map(({ location }) => existsSync(location)), { timeout: 20_000 })
      .toEqual([false, false]);
    expect(shelf.books()).toEqual([]);
  });
});
