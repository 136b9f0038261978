import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** Where Debian keeps the server's programs. */
export const POSTGRES_PROGRAMS = globSync('/usr/lib/postgresql/*/bin/initdb').map((path) => join(path, '..'))[0];

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
}

/** A PostgreSQL server of the test's own, on loopback and in a temporary folder. */
export async function startPostgres() {
  const program = (name: string) => join(POSTGRES_PROGRAMS ?? '', name);
  const folder = mkdtempSync(join(tmpdir(), 'reader-postgres-'));
  const user = unprivileged();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { LC_ALL: 'C' } };
  execFileSync(program('initdb'), ['-D', folder, '-U', 'reader', '-A', 'trust', '-E', 'UTF8', '--no-sync'], options);

  const port = String(await freePort());
  const server = spawn(program('postgres'), ['-D', folder, '-h', '127.0.0.1', '-p', port, '-k', ''], options);
  const exited = once(server, 'exit');
  async function stop(): Promise<void> {
    server.kill('SIGINT');
    await exited;
    rmSync(folder, { recursive: true, force: true });
  }
  for await (const line of createInterface(server.stderr)) {
    if (!line.includes('ready to accept connections')) continue;
    server.stderr.resume();
    return { url: `postgres://reader@127.0.0.1:${port}/postgres`, stop };
  }
  throw new Error('PostgreSQL stopped before it was ready.');
}
