import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { driveApi } from '@reader/core';
import { noteItem } from '@reader/core/test-sync';
import { expect, it, onTestFinished } from 'vitest';
import { startBackend } from '../../../e2e/support/backend.ts';
import { signedInDevice } from './test/device.ts';

const lacksStrace = spawnSync('strace', ['-V']).error !== undefined && !process.env['CI'];

it.skipIf(lacksStrace)('flushes a new database, and a push and an upload before it answers them', async () => {
  const folder = realpathSync(mkdtempSync(join(tmpdir(), 'reader-flush-')));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  const [DATA_DIR, log] = [join(folder, 'data'), join(folder, 'calls')];
  const trace = ['-Dfqy', '--seccomp-bpf', '-e', 'trace=fsync', '-o', log];
  const main = join(import.meta.dirname, 'main.ts');
  const backend = await startBackend({ DATA_DIR }, ['strace', ...trace, process.execPath, main]);
  onTestFinished(() => backend.stop());

  let counted = 0;
  /** What the kernel was asked to flush since the last call, relative to the data folder. */
  function flushed() {
    const paths = [...readFileSync(log, 'utf8').matchAll(/fsync\(\d+<([^>]+)>/g)].map(([, path]) => path!);
    const fresh = paths.slice(counted).map((path) => path.replace(DATA_DIR, '.'));
    counted = paths.length;
    return fresh.map((path) => path.replace(/[\da-f-]{36}/, 'ID').replace(/[\dA-F]{24}$/, 'LOG'));
  }

  const device = await signedInDevice(backend.url);
  expect(flushed()).toEqual(expect.arrayContaining(['./database.new/global/pg_control', './database', '.']));

  for (const id of ['one', 'two', 'three']) {
    await device.link().push([noteItem(id, 'text')].map((item) => ({ ...item, base: null })));
    expect(flushed()).toEqual(['./database/pg_wal/LOG']);
  }

  const headers = { Authorization: `Bearer ${device.token}` };
  await fetch(backend.url + driveApi.uploadPath('a.pdf'), { method: 'POST', headers, body: '%PDF' });
  expect(flushed()).toEqual(['./drive/uploads/ID', './drive/ID', './drive', '.', './database/pg_wal/LOG']);
});
