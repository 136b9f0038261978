// DjVuLibre's programs, which make the fixtures and say how they ought to look.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findProgram } from '../../../e2e/support/browser.ts';
import type { Picture } from '../src/index.ts';

export const lacksDjvuLibre = !findProgram('ddjvu') && !process.env['CI'];
if (lacksDjvuLibre) console.warn('DjVuLibre is not installed, so the tests that need it are skipped.');

/** Runs a command line among the given files, and returns the file that it leaves as `out`. */
export function run(command: string, files: Record<string, Uint8Array | string>, out = 'out'): Buffer {
  const cwd = mkdtempSync(join(tmpdir(), 'djvu-test-'));
  try {
    for (const [name, content] of Object.entries(files)) writeFileSync(join(cwd, name), content);
    const [program, ...args] = command.split(' ');
    execFileSync(program!, args, { cwd, stdio: 'pipe' });
    return readFileSync(join(cwd, out));
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

export const bzz = (plain: Uint8Array | string, blockKilobytes = 50): Buffer =>
  run(`bzz -e${blockKilobytes} in out`, { in: plain });

export const djvused = (book: Uint8Array, script: string): Buffer =>
  run('djvused -s -f script out', { out: book, script });

export function drawnByDjvuLibre(book: Uint8Array): Picture {
  const ppm = run('ddjvu -format=ppm -page=1 -subsample=1 in out', { in: book });
  const [header, width, height] = /^P6\s+(\d+)\s+(\d+)\s+255\s/.exec(ppm.toString('latin1', 0, 40))!;
  const data = new Uint8ClampedArray(Number(width) * Number(height) * 4).fill(255);
  ppm.subarray(header.length).forEach((value, i) => (data[i + Math.floor(i / 3)] = value));
  return { width: Number(width), height: Number(height), data };
}
