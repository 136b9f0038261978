import { hash } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { driveApi } from '@reader/core';
import { noteItem } from '@reader/core/test-sync';
import { expect, it, onTestFinished } from 'vitest';
import { SYNCED_V1_SECRET, unpackServerV1 } from '../../../e2e/support/stored-server.ts';
import { startBackend } from './test/backend.ts';
import { signedInDevice } from './test/device.ts';

function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'reader-stored-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function withServer<T>(DATA_DIR: string, use: (address: string) => Promise<T>): Promise<T> {
  const backend = await startBackend({ DATA_DIR });
  return use(backend.address).finally(backend.close);
}

it('opens a folder of format 1 whole, and is refilled by a device after a restore', async () => {
  const [data, backup] = [scratchFolder(), scratchFolder()];
  unpackServerV1(data);
  const device = await withServer(data, async (address) => {
    const joined = await signedInDevice(address, SYNCED_V1_SECRET);
    await joined.sync();
    const { store, token } = joined;
    expect(
      store
        .live('annotation')
        .map(({ text }) => text)
        .sort(),
    ).toEqual(['On the first twin', 'On the second twin', 'Synced note']);
    const book = store.live('book').find(({ storage }) => storage === 'icloud')!;
    expect(store.get('metadata', book.id)).toMatchObject({ title: 'Sums, Slopes and Areas', publisher: 'Mir' });
    const file = await fetch(address + driveApi.filePath(book.remotePath!), {
      headers: { Authorization: `Bearer ${token}` },
    });
    expect(hash('sha256', await file.bytes())).toBe(book.sha256);
    return joined;
  });

  cpSync(data, backup, { recursive: true });
  device.store.put(noteItem('n', 'since the backup'));
  await withServer(data, device.sync);
  await withServer(backup, async (address) => {
    const other = await signedInDevice(address, SYNCED_V1_SECRET);
    other.store.put(noteItem('m', 'since the restore'));
    await other.sync();
    expect(await device.sync(address)).toMatchObject({ pushed: 1, failed: [] });
    await other.sync();
    expect(other.store.items).toEqual(device.store.items);
  });
});
