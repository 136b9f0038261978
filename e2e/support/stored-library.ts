import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';
import type { Page } from '@playwright/test';
import type { CatalogueType, Stamped } from '@reader/core';
import type { CatalogueRecord } from '../../packages/core/src/library/test/library.ts';

export * from '../../packages/core/src/library/test/library.ts';

/** Goes to a page of the app's origin where the app doesn't run, to reach its storage from outside. */
export async function besideTheApp(page: Page): Promise<void> {
  await page.route('**/beside', (route) => route.fulfill({ contentType: 'text/html', body: '<!doctype html>' }));
  await page.goto('/beside');
  await page.unroute('**/beside');
}

async function storeRows(page: Page, rows: (readonly [key: string, text: string])[]): Promise<void> {
  await besideTheApp(page);
  await page.evaluate((pairs) => pairs.forEach(([key, text]) => localStorage.setItem(key, text)), rows);
}

type PackedRow = Partial<Record<CatalogueType, { fields: string[]; values: unknown[][] }>>;

/** Format version 1, written out apart from the app's code, which has to go on reading it. */
function rowKeyInV1(id: string): string {
  const hash = [...id.split(':')[0]!].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 65_521, 0);
  return `catalogue:${hash % 128}`;
}

/** Stores a catalogue as format version 1 has it. The books have no files, so they show as not downloaded. */
export async function storeCatalogue(page: Page, records: readonly CatalogueRecord[]): Promise<void> {
  const rows: Record<string, PackedRow> = {};
  for (const { type, record } of records) {
    const { fields, values } = ((rows[rowKeyInV1(record.id)] ??= {})[type] ??= {
      fields: Object.keys(record),
      values: [],
    });
    values.push(fields.map((field) => record[field as keyof Stamped]));
  }
  await storeRows(
    page,
    Object.entries(rows).map(([key, data]) => [key, JSON.stringify({ version: 1, data })]),
  );
}

export const storedRows = (page: Page, prefix: string): Promise<[key: string, text: string][]> =>
  page.evaluate((start) => Object.entries<string>(localStorage).filter(([key]) => key.startsWith(start)), prefix);

export async function storedRecords(page: Page, type: CatalogueType): Promise<Stamped[]> {
  return (await storedRows(page, 'catalogue:')).flatMap(([, text]) => {
    const { fields = [], values = [] } = (JSON.parse(text) as { data: PackedRow }).data[type] ?? {};
    return values.map((tuple) => Object.fromEntries(fields.map((field, index) => [field, tuple[index]])) as Stamped);
  });
}

const allFiles = (page: Page): Promise<string[]> =>
  page.evaluate(async () => {
    async function walk(folder: FileSystemDirectoryHandle, path: string): Promise<string[]> {
      const found: string[] = [];
      for await (const [name, entry] of folder as unknown as AsyncIterable<[string, FileSystemHandle]>) {
        if (entry.kind === 'file') found.push(path + name);
        // The app may remove a folder while it is being listed.
        else found.push(...(await walk(entry as FileSystemDirectoryHandle, `${path}${name}/`).catch(() => [])));
      }
      return found;
    }
    return walk(await navigator.storage.getDirectory(), '');
  });

/** The paths of the app's own files, apart from its database. */
export const storedFiles = async (page: Page): Promise<string[]> =>
  (await allFiles(page)).filter((path) => !path.startsWith('expo-sqlite/')).sort();

/** Reads a file of the origin as base64, after writing it if `contents` is given. */
const exchangeFile = (page: Page, path: string, contents?: string): Promise<string> =>
  page.evaluate(
    async ({ names, base64 }) => {
      const create = { create: true };
      let folder = await navigator.storage.getDirectory();
      for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, create);
      const file = await folder.getFileHandle(names.at(-1)!, create);
      if (base64 !== undefined) {
        const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
        await new Blob([bytes]).stream().pipeTo(await file.createWritable());
      }
      const stored = new Uint8Array(await (await file.getFile()).arrayBuffer());
      return btoa(Array.from(stored, (byte) => String.fromCharCode(byte)).join(''));
    },
    { names: path.split('/'), base64: contents },
  );

/** Leaves the app, and copies all that it has stored into a folder: `rows.json` and `files/`. */
export async function copyLibraryOut(page: Page, folder: string): Promise<void> {
  await besideTheApp(page);
  for (const path of await allFiles(page)) {
    const copy = join(folder, 'files', path);
    mkdirSync(dirname(copy), { recursive: true });
    writeFileSync(copy, await exchangeFile(page, path), 'base64');
  }
  const rows = Object.fromEntries((await storedRows(page, '')).sort());
  writeFileSync(join(folder, 'rows.json'), `${JSON.stringify(rows, null, 2)}\n`);
}

export async function copyLibraryIn(page: Page, folder: string): Promise<void> {
  await storeRows(page, Object.entries(JSON.parse(readFileSync(join(folder, 'rows.json'), 'utf8'))));
  const root = join(folder, 'files');
  for (const entry of readdirSync(root, { recursive: true, withFileTypes: true })) {
    const copy = join(entry.parentPath, entry.name);
    if (entry.isFile())
      await exchangeFile(page, relative(root, copy).replaceAll(sep, '/'), readFileSync(copy, 'base64'));
  }
}
