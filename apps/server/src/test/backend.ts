import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../config.ts';
import { startServer } from '../server.ts';

export { signIn } from './sign-in.ts';

/** The backend in this process, on a free loopback port with empty data. */
export async function startBackend(env: Record<string, string> = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'reader-backend-'));
  const server = await startServer(readConfig({ PORT: '0', DATA_DIR: dataDir, ...env }));
  return {
    address: server.address,
    dataDir,
    close: () => server.close().finally(() => rmSync(dataDir, { recursive: true, force: true })),
  };
}

export type TestBackend = Awaited<ReturnType<typeof startBackend>>;
