import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { synchronise } from '@reader/core';
import { noteItem } from '@reader/core/test-sync';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startBackend as startProcess } from '../../../e2e/support/backend.ts';
import { readConfig } from './config.ts';
import { authCases } from './test/auth-cases.ts';
import { startBackend, type TestBackend } from './test/backend.ts';
import { describeOnEachDatabase } from './test/databases.ts';
import { signedInDevice } from './test/device.ts';
import { driveCases } from './test/drive-cases.ts';
import { syncCases } from './test/sync-cases.ts';

it('listens on loopback unless told otherwise, and names a bad setting', () => {
  expect(readConfig({ HOST: '' }).HOST).toBe('127.0.0.1');
  expect(() => readConfig({ PUBLIC_URL: 'reader.example' })).toThrow('PUBLIC_URL: must be an http or https address');
});

describeOnEachDatabase((env) => {
  const backend = {} as TestBackend;
  beforeAll(async () => void Object.assign(backend, await startBackend({ ...env, DRIVE_QUOTA_MB: '8' })));
  afterAll(() => backend.close());

  describe('sync', () => syncCases(backend));
  describe('the drive', () => driveCases(backend));

  it('serves one library from two instances', async ({ skip }) => {
    skip(!env['DATABASE_URL'], 'the embedded database belongs to one process');
    const second = await startBackend(env);
    onTestFinished(second.close);
    const a = await signedInDevice(backend.address);
    const b = await signedInDevice(second.address, a.secret);
    for (let i = 0; i < 1500; i++) (i % 2 ? a : b).store.put(noteItem(`n${i}`, 'text'));
    await Promise.all([a.sync(), b.sync()]);
    await Promise.all([a.sync(second.address), b.sync(backend.address)]);
    expect([a.store.items.size, b.store.items.size]).toEqual([1500, 1500]);
  });

  it('loses nothing that it acknowledged when it is killed during a push', async () => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'reader-killed-'));
    onTestFinished(() => rmSync(DATA_DIR, { recursive: true, force: true }));
    const doomed = await startProcess({ ...env, DATA_DIR });
    onTestFinished(() => doomed.stop());
    const writer = await signedInDevice(doomed.url);
    const reader = await signedInDevice(doomed.url, writer.secret);
    for (let i = 0; i < 3000; i++) writer.store.put(noteItem(`n${i}`, `text ${i}`));

    const link = writer.link();
    let pushes = 0;
    const push: typeof link.push = async (records) => {
      if (++pushes < 3) return link.push(records);
      return (await Promise.all([link.push(records), delay(15).then(() => doomed.stop('SIGKILL'))]))[0];
    };
    await expect(synchronise(writer.store, { ...link, push })).rejects.toMatchObject({ code: 'unreachable' });
    const acknowledged = await writer.store.states();
    expect(acknowledged.length).toBeGreaterThanOrEqual(1000);

    const restarted = await startProcess({ ...env, DATA_DIR });
    onTestFinished(() => restarted.stop());
    await reader.sync(restarted.url);
    expect(await reader.store.read(acknowledged)).toEqual(await writer.store.read(acknowledged));
    for (const device of [writer, reader]) await device.sync(restarted.url);
    expect(reader.store.items).toEqual(writer.store.items);
  });

  // Last, since these move the clock and use up the guesses.
  describe('sign-in', () => authCases(backend));
});
