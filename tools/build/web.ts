import { execFileSync } from 'node:child_process';
import { fromRoot } from '../paths.ts';
import type { BuildStep } from './step.ts';

export const webStep: BuildStep = {
  name: 'web',
  inputs: [
    'apps/mobile/{app,src,assets,generated,modules,public}/**',
    'apps/mobile/*.{js,ts,json}',
    'packages/*/{src,generated}/**',
  ],
  output: 'apps/mobile/dist/index.html',
  run() {
    execFileSync('expo', ['export', '--platform', 'web'], {
      cwd: fromRoot('apps', 'mobile'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  },
};
