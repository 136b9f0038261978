import type { Annotation, AnnotationType, ListedAnnotation } from '@reader/core';
import { bookRecordQueue } from './book-records';
import { withDatabase } from './database';
import { loadRecords } from './records';
import { wordPattern } from './word-pattern';

export interface AnnotationFilter {
  /** Each must be in the quote or the text. */
  words?: readonly string[];
  bookId?: string;
  type?: AnnotationType;
  /** As #RRGGBB, in capitals. */
  colours?: readonly string[];
  sheets?: readonly number[];
  createdSince?: string;
  createdBefore?: string;
}

const HOLDS_WORDS = `NOT EXISTS (
  SELECT 1 FROM book_records AS record, json_each(?) AS pattern
  WHERE record.type = 'annotation' AND record.id = annotation_index.id
    AND coalesce(record.json ->> '$.quote', '') || ' ' || coalesce(record.json ->> '$.text', '') NOT GLOB pattern.value)`;

function select<Row>(filter: AnnotationFilter, query: (matches: string) => string): Promise<Row[]> {
  const conditions = Object.entries({
    'book_id = ?': filter.bookId,
    'kind = ?': filter.type,
    'colour IN (SELECT value FROM json_each(?))': filter.colours && JSON.stringify(filter.colours),
    'sheet IN (SELECT value FROM json_each(?))': filter.sheets && JSON.stringify(filter.sheets),
    'created_at >= ?': filter.createdSince,
    'created_at < ?': filter.createdBefore,
    [HOLDS_WORDS]: filter.words && JSON.stringify(filter.words.map(wordPattern)),
  }).filter((condition): condition is [string, string] => condition[1] !== undefined);
  const matches = `annotation_index WHERE ${conditions.map(([clause]) => clause).join(' AND ') || 'TRUE'}`;
  const values = conditions.map(([, value]) => value);
  return withDatabase((db) => db.getAllAsync<Row>(query(matches), values));
}

/** The index knows only what is on the disk. A write that fails has been shown to the reader already. */
const caughtUp = (): Promise<void> => bookRecordQueue.flush().catch(() => {});

/** The books that have matches, the one annotated last first. */
export async function countAnnotations(filter: AnnotationFilter): Promise<{ bookId: string; count: number }[]> {
  await caughtUp();
  return select(
    filter,
    (matches) =>
      `SELECT book_id AS bookId, count(*) AS count FROM ${matches} GROUP BY book_id ORDER BY max(created_at) DESC`,
  );
}

export const findAnnotations = (filter: AnnotationFilter): Promise<{ id: string; bookId: string }[]> =>
  select(filter, (matches) => `SELECT id, book_id AS bookId FROM ${matches}`);

/** A book's first matches by sheet, with their strokes left in the database. */
export async function listAnnotations(
  filter: AnnotationFilter & { bookId: string },
  limit: number,
): Promise<ListedAnnotation[]> {
  await caughtUp();
  const rows = await select<{ json: string }>(
    filter,
    (matches) =>
      `SELECT json_remove(json, '$.strokes', '$.lineRects') AS json FROM book_records
       WHERE type = 'annotation' AND id IN (SELECT id FROM ${matches} ORDER BY sheet, y LIMIT ${limit})`,
  );
  return rows.map(({ json }) => JSON.parse(json) as ListedAnnotation);
}

/** Whole records, oldest first, with any changes that are still waiting to be written. */
export async function annotationsOnSheets(bookId: string, sheets: readonly number[]): Promise<Annotation[]> {
  const waiting = [...bookRecordQueue.pending.values()].flatMap(({ type, record }) =>
    type === 'annotation' && record.bookId === bookId && sheets.includes(record.sheet) ? [record.id] : [],
  );
  const stored = await findAnnotations({ bookId, sheets });
  const found = await loadRecords('annotation', { ids: [...waiting, ...stored.map(({ id }) => id)] });
  return found.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}
