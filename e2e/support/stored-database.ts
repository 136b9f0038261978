import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { Page } from '@playwright/test';
import { besideTheApp } from './stored-library.ts';

/** expo-sqlite's web side keeps each file behind a header of this size, which starts with the file's name. */
const HEADER_BYTES = 4096;

/** Changes the database of an app that has run once, and gives the database's size in bytes. */
export async function editDatabase(page: Page, edit: (database: DatabaseSync) => void): Promise<number> {
  await besideTheApp(page);
  const stored = await page.evaluateHandle(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const [, file] of folder as unknown as AsyncIterable<[string, FileSystemFileHandle]>) {
      if ((await (await file.getFile()).slice(0, 512).text()).includes('library.db\0')) return file;
    }
    throw new Error('The app has made no database');
  });
  const before = Buffer.from(await stored.evaluate(async (file) => [...(await (await file.getFile()).bytes())]));
  const folder = mkdtempSync(join(tmpdir(), 'database-'));
  try {
    const path = join(folder, 'library.db');
    writeFileSync(path, before.subarray(HEADER_BYTES));
    const database = new DatabaseSync(path);
    database.exec('BEGIN');
    edit(database);
    database.exec('COMMIT');
    database.close();
    const after = Buffer.concat([before.subarray(0, HEADER_BYTES), readFileSync(path)]);
    await page.route('**/database', (route) => route.fulfill({ body: after }));
    await stored.evaluate(async (file) => (await fetch('/database')).body!.pipeTo(await file.createWritable()));
    await page.unroute('**/database');
    return after.length;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
