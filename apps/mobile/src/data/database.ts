import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import { MIGRATIONS } from './migrations';
import { NewerFormat } from './rows';

let database: Promise<SQLiteDatabase> | undefined;
const oneAtATime = pLimit(1);

async function transact<T>(db: SQLiteDatabase, task: (db: SQLiteDatabase) => Promise<T>): Promise<T> {
  await db.execAsync('BEGIN');
  try {
    const result = await task(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite rolls back by itself, and a second rollback would hide the cause.
    if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
    throw error;
  }
}

async function open(): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync('library.db');
  // Up to 32 MB. A browser reads pages slowly, and the default 2 MB is less than a large library's indexes.
  await db.execAsync('PRAGMA cache_size = -32768');
  const version = (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerFormat();
  if (version < MIGRATIONS.length) {
    const steps = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length}`];
    await transact(db, () => db.execAsync(steps.join(';\n')));
  }
  return db;
}

/** Runs tasks one at a time, since they share one connection. A task must not wait for another. */
export function withDatabase<T>(task: (db: SQLiteDatabase) => Promise<T>): Promise<T> {
  return oneAtATime(async () => task(await (database ??= open())));
}

export const inTransaction = <T>(task: (db: SQLiteDatabase) => Promise<T>): Promise<T> =>
  withDatabase((db) => transact(db, task));

const ROWS_PER_STATEMENT = 200;

/** Inserts or replaces rows, many to a statement. `into` names the table and its columns. */
export async function putRows(db: SQLiteDatabase, into: string, rows: (string | number | null)[][]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const slots = batch.map((row) => `(${row.map(() => '?').join()})`).join();
    await db.runAsync(`INSERT OR REPLACE INTO ${into} VALUES ${slots}`, batch.flat());
  }
}
