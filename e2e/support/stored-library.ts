import type { Page } from '@playwright/test';
import type { CatalogueRow, Stamped } from '@reader/core';
import { CATALOGUE_ROW_PREFIX, emptyRow, packRow, rowKeyOf, unpackRow } from '@reader/core';
import type { CatalogueRecord } from '../../packages/core/src/library/test/library.ts';

export * from '../../packages/core/src/library/test/library.ts';

/** Goes to a page of the app's origin where the app doesn't run, to reach its storage from outside. */
export async function besideTheApp(page: Page): Promise<void> {
  await page.route('**/beside', (route) => route.fulfill({ contentType: 'text/html', body: '<!doctype html>' }));
  await page.goto('/beside');
  await page.unroute('**/beside');
}

/** Stores a catalogue as format version 1 has it. The books have no files, so they show as not downloaded. */
export async function storeCatalogue(page: Page, records: readonly CatalogueRecord[]): Promise<void> {
  const rows = new Map<string, CatalogueRow>();
  for (const { type, record } of records) {
    const key = rowKeyOf(record.id);
    const row = rows.get(key) ?? emptyRow();
    row[type][record.id] = record;
    rows.set(key, row);
  }
  const texts = [...rows].map(([key, row]) => [key, JSON.stringify({ version: 1, data: packRow(row) })] as const);
  await besideTheApp(page);
  await page.evaluate((pairs) => pairs.forEach(([key, text]) => localStorage.setItem(key, text)), texts);
}

export const storedRows = (page: Page, prefix: string): Promise<[key: string, text: string][]> =>
  page.evaluate((start) => Object.entries<string>(localStorage).filter(([key]) => key.startsWith(start)), prefix);

export async function storedRecords(page: Page, type: keyof CatalogueRow): Promise<Stamped[]> {
  const rows = await storedRows(page, CATALOGUE_ROW_PREFIX);
  return rows.flatMap(([, text]) => Object.values(unpackRow((JSON.parse(text) as { data: unknown }).data)[type]));
}

/** The paths of the app's own files, apart from its database. */
export const storedFiles = (page: Page): Promise<string[]> =>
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
    const paths = await walk(await navigator.storage.getDirectory(), '');
    return paths.filter((path) => !path.startsWith('expo-sqlite/')).sort();
  });
