import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fromRoot } from '../paths.ts';

export interface BuildStep {
  name: string;
  /** Globs from the project's root. The step runs again when a match, or the lockfile, changes. */
  inputs: string[];
  /** A path that exists once the step has run. */
  output: string;
  run(): Promise<void> | void;
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  const paths = globSync([...inputs, 'pnpm-lock.yaml'], { cwd: fromRoot(), exclude: ['**/*.test.{ts,tsx}'] });
  for (const path of paths.sort()) {
    if (statSync(fromRoot(path)).isFile()) hash.update(path).update(readFileSync(fromRoot(path)));
  }
  return hash.digest('hex');
}

export async function runIfStale(step: BuildStep): Promise<void> {
  const stamp = fromRoot('node_modules', '.cache', 'build', step.name);
  const wanted = fingerprint(step.inputs);
  if (existsSync(fromRoot(step.output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  console.error(`Building ${step.name}…`);
  rmSync(stamp, { force: true });
  await step.run();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, wanted);
}
