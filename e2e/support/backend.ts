import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fromRoot } from '../../tools/paths.ts';

export interface Backend {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

const FROM_SOURCE: [string, ...string[]] = [process.execPath, fromRoot('apps/server/src/main.ts')];

/** The real backend and web build, on a free loopback port with empty data. */
export async function startBackend(
  env: Record<string, string> = {},
  [program, ...args] = FROM_SOURCE,
): Promise<Backend> {
  const data = mkdtempSync(join(tmpdir(), 'reader-backend-'));
  const server = spawn(program, args, {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', DATA_DIR: data, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  async function stop(signal?: NodeJS.Signals): Promise<void> {
    server.kill(signal);
    await exited;
    rmSync(data, { recursive: true, force: true });
  }
  for await (const line of createInterface(server.stdout)) {
    const url = /http:\/\/\S+/.exec(line)?.[0];
    if (url) return { url, stop };
  }
  throw new Error('The backend stopped before it printed its address.');
}
