import { spawnSync } from 'node:child_process';
import { globSync } from 'node:fs';
import { dirname } from 'node:path';
import { fromRoot } from './paths.ts';

const asked = process.argv.slice(2);
const all = globSync(['{apps,packages}/*/tsconfig.json', '{tools,e2e}/tsconfig.json'], { cwd: fromRoot() });
for (const project of asked.length > 0 ? asked : all.map((config) => dirname(config))) {
  const { status } = spawnSync('tsc', ['-p', project], { cwd: fromRoot(), stdio: 'inherit' });
  if (status !== 0) process.exitCode = 1;
}
