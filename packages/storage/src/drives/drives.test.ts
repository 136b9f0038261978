import { existsSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { signIn, startBackend, type TestBackend } from '../../../../apps/server/src/test/backend.ts';
import {
  AWKWARD_NAME,
  folderDrive,
  makeWorkspace,
  MB,
  nodeHttp,
  startCuttingProxy,
  startGoogleStandIn,
  startYandexStandIn,
  withRoomFor,
} from '../../test/index.ts';
import type { StandIn } from '../../test/stand-in.ts';
import {
  downloadVerified,
  type Drive,
  googleDrive,
  platformDrive,
  type RemoteEntry,
  uploadVerified,
  yandexDisk,
} from '../index.ts';

const workspace = makeWorkspace();
afterAll(workspace.remove);
const book = workspace.newBook(2 * MB);

async function filesOn(drive: Drive, folder = ''): Promise<RemoteEntry[]> {
  const entries = await drive.listFiles(folder);
  return (await Promise.all(entries.map((e) => (e.kind === 'file' ? [e] : filesOn(drive, e.path))))).flat();
}

function behavesAsADrive(open: () => Drive): void {
  it('takes a book, lists it under its name, gives it back and removes it', async () => {
    const drive = open();
    const path = await uploadVerified(drive, book, AWKWARD_NAME);
    expect(await filesOn(drive)).toEqual([{ name: AWKWARD_NAME, path, kind: 'file', size: 2 * MB }]);
    const copy = workspace.newFile();
    await drive.download(path, copy);
    expect(await copy.hash('sha256')).toBe(await book.hash('sha256'));
    await drive.remove(path);
    await drive.remove(path);
    expect(await filesOn(drive)).toEqual([]);
  });

  it('keeps both of two books with one name', async () => {
    const drive = open();
    await uploadVerified(drive, book, 'a.pdf');
    await uploadVerified(drive, workspace.newBook(100), 'a.pdf');
    expect(new Set((await filesOn(drive)).map(({ size }) => size))).toEqual(new Set([100, 2 * MB]));
  });

  it('leaves no file after a download that is missing or is not the book', async () => {
    const drive = open();
    const copy = workspace.newFile();
    await expect(drive.download('gone', copy)).rejects.toMatchObject({ reason: 'not-found' });
    const other = { path: await uploadVerified(drive, book, 'a.pdf'), size: 2 * MB, sha256: '0'.repeat(64) };
    await expect(downloadVerified(drive, other, copy)).rejects.toMatchObject({ reason: 'mismatch' });
    expect(existsSync(copy.location)).toBe(false);
  });
}

describe('a local folder', () => behavesAsADrive(() => folderDrive(mkdtempSync(join(workspace.folder, 'drive-')))));

describe('the platform drive, against the backend', () => {
  let backend: TestBackend;
  let token: string;
  beforeAll(async () => void (backend = await startBackend({ DRIVE_QUOTA_MB: '5' })));
  beforeEach(async () => void ({ token } = await signIn(backend.address)));
  afterAll(() => backend.close());
  const open = (held = token) =>
    platformDrive({
      http: nodeHttp,
      origin: backend.address,
      tokens: { current: async () => held, renewed: async () => token },
    });

  behavesAsADrive(open);

  it('renews a refused token for an upload, and says when the drive is full', async () => {
    await uploadVerified(open('stale'), book, 'a.pdf');
    const large = workspace.newBook(20 * MB);
    await expect(open().upload(large, 'b.pdf')).rejects.toMatchObject({ reason: 'remote-full' });
    expect(await filesOn(open())).toMatchObject([{ name: 'a.pdf' }]);
  });
});

describe.each([
  ['Google Drive', startGoogleStandIn, googleDrive],
  ['Yandex Disk', startYandexStandIn, yandexDisk],
])('%s, against a stand-in', (_name, start, connect) => {
  let service: StandIn;
  beforeEach(async () => void (service = await start()));
  afterEach(() => service.stop());
  const open = ({ origin, tokens }: Pick<StandIn, 'origin' | 'tokens'> = service) =>
    connect({ http: nodeHttp, origin, tokens, backoffMs: 1 });

  behavesAsADrive(open);

  it('lists every page of a folder', async () => {
    const names = Array.from({ length: 10 }, (_, index) => `${index}.pdf`);
    for (const name of names) service.add(name, book);
    expect((await open().listFiles('')).map(({ name }) => name)).toEqual(names);
  });

  it('renews an expired token, and gives up when the new one is refused too', async () => {
    service.add('a.pdf', book);
    const [entry] = await open().listFiles('');
    service.token = 'second';
    const copy = workspace.newFile();
    await open().download(entry!.path, copy);
    expect(await copy.size()).toBe(2 * MB);
    const revoked = { current: async () => 'old', renewed: async () => 'older' };
    await expect(open({ ...service, tokens: revoked }).listFiles('')).rejects.toMatchObject({ reason: 'signed-out' });
  });

  it('waits for a busy drive, but not for ever', async () => {
    service.busyCalls = 3;
    expect(await open().listFiles('')).toEqual([]);
    service.busyCalls = 4;
    await expect(open().listFiles('')).rejects.toMatchObject({ reason: 'busy' });
  });

  it('tells a full drive from a full device', async () => {
    const path = await uploadVerified(open(), book, 'a.pdf');
    const copy = workspace.newFile();
    await expect(open().download(path, withRoomFor(MB, copy))).rejects.toMatchObject({ reason: 'device-full' });
    expect(existsSync(copy.location)).toBe(false);
    service.full = true;
    await expect(uploadVerified(open(), book, 'b.pdf')).rejects.toMatchObject({ reason: 'remote-full' });
  });

  it('refuses and removes an upload that arrived changed', async () => {
    service.spoils = true;
    await expect(uploadVerified(open(), book, 'a.pdf')).rejects.toMatchObject({ reason: 'mismatch' });
    expect(await filesOn(open())).toEqual([]);
  });

  it('reports a dropped connection in either direction', async () => {
    const path = await uploadVerified(open(), book, 'a.pdf');
    const proxy = await startCuttingProxy(Number(new URL(service.origin).port), MB);
    const flaky = open({ ...service, origin: `http://127.0.0.1:${proxy.port}` });
    const copy = workspace.newFile();
    await expect(flaky.download(path, copy)).rejects.toMatchObject({ reason: 'dropped' });
    expect(existsSync(copy.location)).toBe(false);
    await expect(flaky.upload(book, 'b.pdf')).rejects.toMatchObject({ reason: 'dropped' });
    proxy.stop();
  });
});
