import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { type IncomingMessage, request } from 'node:http';
import { join } from 'node:path';
import { backendCaller, driveApi, MAX_DRIVE_FILE_BYTES, platformFileSchema } from '@reader/core';
import { expect, it } from 'vitest';
import { signIn, type TestBackend } from './backend.ts';

/** The backend has a quota of 8 MB. */
export function driveCases(backend: TestBackend): void {
  const MB = 1024 ** 2;

  async function drive() {
    const { token } = await signIn(backend.address);
    const headers = { Authorization: `Bearer ${token}` };
    const send = (method: string, path: string, body?: Uint8Array) =>
      fetch(backend.address + path, { method, headers, body });
    return {
      send,
      list: async () => (await backendCaller(backend.address, { token })(driveApi.list, {})).files,
      upload: (name: string, bytes: Uint8Array) => send('POST', driveApi.uploadPath(name), bytes),
      beginUpload: (size: number) =>
        request(backend.address + driveApi.uploadPath('a.pdf'), {
          method: 'POST',
          headers: { ...headers, 'Content-Length': size },
        }).on('error', () => undefined),
    };
  }

  it('stores, lists, gives back and removes a file', async () => {
    const { send, list, upload } = await drive();
    const [name, bytes] = ['../Том #1 100%.DjVu', randomBytes(3 * MB)];
    const file = platformFileSchema.parse(await (await upload(name, bytes)).json());
    expect(file).toMatchObject({ name, size: bytes.length, sha256: hash('sha256', bytes) });
    expect(await list()).toEqual([file]);
    expect(hash('sha256', await (await send('GET', driveApi.filePath(file.id))).bytes())).toBe(file.sha256);
    expect((await send('DELETE', driveApi.filePath(file.id))).status).toBe(204);
    expect(await list()).toEqual([]);
  });

  it("shows no library another's files", async () => {
    const [owner, other] = [await drive(), await drive()];
    const { id } = platformFileSchema.parse(await (await owner.upload('a.pdf', randomBytes(9))).json());
    expect(await other.list()).toEqual([]);
    for (const method of ['GET', 'DELETE']) expect((await other.send(method, driveApi.filePath(id))).status).toBe(404);
    expect((await owner.send('GET', driveApi.filePath('not an id'))).status).toBe(404);
    for (const path of [driveApi.list.path, driveApi.filePath(id)]) {
      expect((await fetch(backend.address + path)).status).toBe(401);
    }
  });

  it('refuses other kinds of file, too large a file, and what would pass the quota', async () => {
    const { upload, beginUpload } = await drive();
    expect((await upload('a.exe', randomBytes(9))).status).toBe(400);
    const huge = beginUpload(MAX_DRIVE_FILE_BYTES + 1);
    huge.flushHeaders();
    expect(((await once(huge, 'response')) as IncomingMessage[])[0]?.statusCode).toBe(413);
    huge.destroy();
    const together = await Promise.all([upload('a.pdf', randomBytes(5 * MB)), upload('b.pdf', randomBytes(5 * MB))]);
    expect(together.map(({ status }) => status).sort()).toEqual([201, 507]);
  });

  it('keeps nothing of an upload that is cut off', async () => {
    const { list, upload, beginUpload } = await drive();
    await upload('whole.pdf', randomBytes(9));
    const partials = () => readdirSync(join(backend.dataDir, 'drive', 'uploads')).length;
    const cut = beginUpload(MB);
    cut.write(randomBytes(1000));
    await expect.poll(partials, { timeout: 30_000 }).toBe(1);
    cut.destroy();
    await expect.poll(partials, { timeout: 30_000 }).toBe(0);
    expect(await list()).toMatchObject([{ name: 'whole.pdf' }]);
  });
}
