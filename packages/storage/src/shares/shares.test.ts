import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  AWKWARD_NAME,
  freePort,
  lacksSamba,
  lacksWebDav,
  makeWorkspace,
  MB,
  nodeFile,
  nodeHttp,
  nodeNetwork,
  type RealServer,
  startCuttingProxy,
  startSamba,
  startWebDav,
  withRoomFor,
  writeBook,
} from '../../test/index.ts';
import { type LocalFile, type NetworkShare, openSmb, openWebDav, type RemoteSource } from '../index.ts';

const workspace = makeWorkspace();
afterAll(workspace.remove);

const FOLDER = 'Анализ #1 50%';
const BOOK_PATH = `/${FOLDER}/${AWKWARD_NAME}`;
const BOOK_BYTES = 5 * MB + 1;

type Login = Pick<RealServer, 'port' | 'username' | 'password'>;
const share = (protocol: NetworkShare['protocol'], host: string, path: string, username: string): NetworkShare => ({
  ...{ id: '1', name: 'Test', protocol, host, path },
  username: username || null,
});
const smb = ({ port, username, password }: Login, path = 'Books', network = nodeNetwork) =>
  openSmb(network, share('smb', `127.0.0.1:${port}`, path, username), password);
const webDav = ({ port, username, password }: Login, path = '') =>
  openWebDav(nodeHttp, share('webdav', `http://127.0.0.1:${port}`, path, username), password);

/** Declares what every share does, and returns the running server for more tests. */
function behavesAsAShare(start: () => Promise<RealServer>, open: (login: Login) => RemoteSource): () => RealServer {
  let server: RealServer;
  let book: LocalFile;
  beforeAll(async () => {
    server = await start();
    book = writeBook(join(server.root, BOOK_PATH), BOOK_BYTES);
  });
  afterAll(() => server.stop());

  async function expectFailure(reason: string, download: (to: LocalFile) => Promise<void>): Promise<void> {
    const copy = workspace.newFile();
    await expect(download(copy)).rejects.toMatchObject({ reason });
    expect(existsSync(copy.location)).toBe(false);
  }

  it('browses to a book with an awkward name and downloads it', async () => {
    const source = open(server);
    const [folder] = await source.listFiles('');
    expect(folder).toEqual({ name: FOLDER, path: `/${FOLDER}`, kind: 'folder', size: null });
    const entries = await source.listFiles(folder!.path);
    expect(entries).toEqual([{ name: AWKWARD_NAME, path: BOOK_PATH, kind: 'file', size: BOOK_BYTES }]);
    const copy = workspace.newFile();
    const progress: unknown[] = [];
    await source.download(BOOK_PATH, copy, { onProgress: (...step) => progress.push(step) });
    expect(await copy.hash('sha256')).toBe(await book.hash('sha256'));
    expect(progress.at(-1)).toEqual([BOOK_BYTES, BOOK_BYTES]);
  });

  it('lists an empty folder and a large one, and downloads an empty file', async () => {
    mkdirSync(join(server.root, 'many'));
    expect(await open(server).listFiles('/many')).toEqual([]);
    for (let index = 0; index < 1500; index++) writeFileSync(join(server.root, 'many', `volume ${index}.djvu`), '');
    expect(new Set((await open(server).listFiles('/many')).map(({ name }) => name)).size).toBe(1500);
    const copy = workspace.newFile();
    await open(server).download('/many/volume 7.djvu', copy);
    expect(await copy.size()).toBe(0);
  });

  it('names a wrong password, a missing file and a server that is not there', async () => {
    const stranger = open({ ...server, password: 'guess' });
    await expect(stranger.listFiles('')).rejects.toMatchObject({ reason: 'wrong-password' });
    await expectFailure('wrong-password', (to) => stranger.download(BOOK_PATH, to));
    await expectFailure('not-found', (to) => open(server).download('/gone.pdf', to));
    const absent = open({ ...server, port: await freePort() });
    await expect(absent.listFiles('')).rejects.toMatchObject({ reason: 'unreachable' });
  });

  it('leaves no file after a dropped connection, a full disk or a cancel', async () => {
    const proxy = await startCuttingProxy(server.port, 3 * MB);
    await expectFailure('dropped', (to) => open({ ...server, port: proxy.port }).download(BOOK_PATH, to));
    proxy.stop();
    await expectFailure('device-full', (to) => open(server).download(BOOK_PATH, withRoomFor(3 * MB, to)));
    const control = new AbortController();
    const transfer = { signal: control.signal, onProgress: () => control.abort() };
    await expectFailure('cancelled', (to) => open(server).download(BOOK_PATH, to, transfer));
  });

  return () => server;
}

describe.skipIf(lacksSamba())('SMB, against Samba', () => {
  const server = behavesAsAShare(startSamba, smb);

  it('starts in a folder of the share, and names a share that is not there', async () => {
    expect(await smb(server(), `Books/${FOLDER}`).listFiles('')).toMatchObject([{ name: AWKWARD_NAME }]);
    await expect(smb(server(), 'Films').listFiles('')).rejects.toMatchObject({ reason: 'not-found' });
  });

  it('signs in with a domain, or as a guest where guests are let in', async () => {
    const member = { ...server(), username: `WORKGROUP\\${server().username}` };
    const guest = { ...server(), username: '', password: '' };
    expect(await smb(member).listFiles(FOLDER)).toHaveLength(1);
    expect(await smb(guest, 'Public').listFiles(FOLDER)).toHaveLength(1);
    await expect(smb(guest).listFiles('')).rejects.toMatchObject({ reason: 'denied' });
  });

  it('refuses a download that was changed on the way', async () => {
    let seen = 0;
    const connect: typeof nodeNetwork.connect = (...address) => {
      const socket = nodeNetwork.connect(...address);
      socket.on('data', (data) => {
        if (seen <= MB / 2 && seen + data.length > MB / 2) data[MB / 2 - seen]! ^= 1;
        seen += data.length;
      });
      return socket;
    };
    const download = smb(server(), 'Books', { ...nodeNetwork, connect }).download(BOOK_PATH, workspace.newFile());
    await expect(download).rejects.toThrow('wrong signature');
  });

  it.each([
    ['server signing = mandatory', null, null],
    ['server max protocol = SMB2_02', null, null],
    ['server min protocol = SMB3', null, 'unsupported'],
    ['map to guest = bad user', 'nobody-here', 'wrong-password'],
  ])('meets a server with "%s"', async (setting, username, failure) => {
    const other = await startSamba([setting]);
    const book = writeBook(join(other.root, 'a.pdf'), MB);
    const copy = workspace.newFile();
    const outcome = await smb({ ...other, username: username ?? other.username })
      .download('a.pdf', copy)
      .then(
        () => copy.hash('sha256'),
        ({ reason }) => reason,
      );
    const expected = failure ?? (await book.hash('sha256'));
    await other.stop();
    expect(outcome).toBe(expected);
  });
});

describe.skipIf(lacksWebDav())('WebDAV, against lighttpd', () => {
  const server = behavesAsAShare(startWebDav, webDav);

  it('uploads beside a file of the same name', async () => {
    const book = workspace.newBook(MB);
    const name = await webDav(server(), FOLDER).upload(book, AWKWARD_NAME);
    expect(name).toBe(AWKWARD_NAME.replace('.pdf', ' (2).pdf'));
    expect(await nodeFile(join(server().root, FOLDER, name)).hash('sha256')).toBe(await book.hash('sha256'));
    expect(await nodeFile(join(server().root, BOOK_PATH)).size()).toBe(BOOK_BYTES);
  });

  it('leaves nothing on the server when an upload is cut', async () => {
    const before = readdirSync(server().root);
    const proxy = await startCuttingProxy(server().port, MB);
    const upload = webDav({ ...server(), port: proxy.port }).upload(workspace.newBook(3 * MB), 'cut.pdf');
    await expect(upload).rejects.toMatchObject({ reason: 'dropped' });
    proxy.stop();
    expect(readdirSync(server().root)).toEqual(before);
  });
});
