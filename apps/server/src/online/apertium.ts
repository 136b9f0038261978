import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Refusal } from '../http/refusal.ts';
import type { Translator } from './translator.ts';
import { UPSTREAM_TIMEOUT_MS } from './upstream.ts';

/** Each translation is a pipeline of about ten processes. */
const MAX_RUNNING = 4;

const run = async (...args: string[]): Promise<string> =>
  (await promisify(execFile)('apertium', args, { timeout: UPSTREAM_TIMEOUT_MS })).stdout;

/** Offers the installed pairs, which are none where Apertium is absent. */
export function apertium(): Translator {
  let running = 0;
  return {
    async pairs() {
      const listing = await run('-l').catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? '' : Promise.reject(error),
      );
      // Regional and debugging modes, such as spa-eng_US, are left out.
      return [...listing.matchAll(/^\s*([a-z]{2,3})-([a-z]{2,3})$/gm)].map(([, from = '', to = '']) => ({ from, to }));
    },

    async translate(text, from, to) {
      if (running >= MAX_RUNNING) throw new Refusal('busy', 'The server is busy. Try again in a moment.');
      running++;
      try {
        return await translateThroughFile(text, `${from}-${to}`);
      } finally {
        running--;
      }
    },
  };
}

/** Apertium opens /dev/stdin by name, which fails on the socket that Node gives a child. */
async function translateThroughFile(text: string, mode: string): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'apertium-'));
  try {
    await writeFile(join(folder, 'text'), text);
    const translation = (await run('-u', mode, join(folder, 'text')).catch(() => '')).trim();
    if (translation === '') throw new Refusal('upstream-failed', 'Apertium could not translate this text.');
    return translation;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
