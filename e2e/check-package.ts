// Installs the package outside the checkout, as a user would, and reads a book with the installed command.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium, expect } from '@playwright/test';
import { fromRoot, SAMPLES } from '../tools/paths.ts';
import { startBackend } from './support/backend.ts';
import { chromiumLaunch, PHONE } from './support/browser.ts';
import { goToPage, readBook } from './support/reader.ts';

// The machine's own Node, not the workspace's.
const PATH = (process.env['PATH'] ?? '')
  .split(delimiter)
  .filter((folder) => !folder.includes('node_modules'))
  .join(delimiter);

const npm = (cwd: string, ...args: string[]): string =>
  execFileSync('npm', args, { cwd, env: { ...process.env, PATH }, encoding: 'utf8' }).trim();

/** Each gives what to install. The git address installs the last commit. */
const sources: Record<string, (scratch: string) => string> = {
  tarball: (scratch) => join(scratch, npm(fromRoot(), 'pack', '--silent', '--pack-destination', scratch)),
  git: () => `git+${pathToFileURL(fromRoot()).href}`,
};

async function readWith(command: string): Promise<void> {
  const backend = await startBackend({ PATH }, [command]);
  const browser = await chromium.launch(chromiumLaunch());
  try {
    for (const book of [SAMPLES.djvu, SAMPLES.pdf]) {
      const page = await browser.newPage({ ...PHONE, baseURL: backend.url });
      await readBook(page, book);
      await goToPage(page, 9);
    }
    // These two need the libraries that stay outside the bundle: Tesseract's data, and the database.
    const languages = await fetch(`${backend.url}/ocr/languages`);
    expect(await languages.text()).toContain('eng');
    const pull = await fetch(`${backend.url}/sync/pull`, { headers: { authorization: 'Bearer unknown' } });
    expect(pull.status).toBe(401);
  } finally {
    await browser.close();
    await backend.stop();
  }
}

const asked = process.argv.slice(2);
for (const [name, source] of Object.entries(sources)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  const scratch = mkdtempSync(join(tmpdir(), 'installed-'));
  try {
    npm(scratch, 'install', '--global', '--install-links', '--prefix', scratch, source(scratch));
    await readWith(join(scratch, 'bin', 'djvu-pdf-reader'));
    console.log(`Installed from ${name}, it reads a DjVu and a PDF.`);
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}
