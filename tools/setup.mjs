// Runs on the machine's own Node (20 or later), before the workspace's Node 24 is installed.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { PNPM } from './pnpm.mjs';

const root = new URL('..', import.meta.url);
const stamp = new URL('node_modules/.installed-lockfile', root);
const lockfile = createHash('sha256')
  .update(readFileSync(new URL('pnpm-lock.yaml', root)))
  .digest('hex');

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== lockfile) {
  // Standard output is kept for the command that asked for the set-up.
  execSync(`${PNPM} install --frozen-lockfile --config.confirm-modules-purge=false`, {
    cwd: root,
    stdio: ['ignore', 2, 2],
  });
  writeFileSync(stamp, lockfile);
}
