import { type RecoveredText, revised } from '@reader/core';
import type { SQLiteDatabase } from 'expo-sqlite';
import { inTransaction, putRows, withDatabase } from '@/store';
import { observable } from '@/ui';

/** The live ones, newest first, as last loaded. */
export const recoveredTexts = observable<RecoveredText[]>([]);

async function readAll(db: SQLiteDatabase): Promise<RecoveredText[]> {
  const rows = await db.getAllAsync<{ json: string }>('SELECT json FROM recovered_texts');
  return rows.map(({ json }) => JSON.parse(json) as RecoveredText);
}

/** With tombstones. */
export async function loadRecoveredTexts(): Promise<RecoveredText[]> {
  const all = await withDatabase(readAll);
  recoveredTexts.set(all.filter((text) => !text.deleted).sort((a, b) => (a.writtenAt < b.writtenAt ? 1 : -1)));
  return all;
}

/** Saves what `change` makes of the stored ones, in one step, and gives it back. */
export async function changeRecoveredTexts(
  change: (stored: RecoveredText[]) => RecoveredText[],
): Promise<RecoveredText[]> {
  const saved = await inTransaction(async (db) => {
    const texts = change(await readAll(db));
    await putRows(
      db,
      'recovered_texts (id, json)',
      texts.map((text) => [text.id, JSON.stringify(text)]),
    );
    return texts;
  });
  await loadRecoveredTexts();
  return saved;
}

export async function discardRecoveredTexts(isUnwanted: (text: RecoveredText) => boolean): Promise<void> {
  await changeRecoveredTexts((stored) =>
    stored
      .filter((text) => !text.deleted && isUnwanted(text))
      .map((text) => revised(text, { deleted: true, text: '' })),
  );
}
