import type { DatabaseSync, SQLInputValue } from 'node:sqlite';

/** Node's SQLite, with the calls of Expo's that the app makes. */
export const asExpoDatabase = (db: DatabaseSync) => ({
  execAsync: async (sql: string) => db.exec(sql),
  runAsync: async (sql: string, values: SQLInputValue[] = []) => db.prepare(sql).run(...values),
  getAllAsync: async (sql: string, values: SQLInputValue[] = []) => db.prepare(sql).all(...values),
  getFirstAsync: async (sql: string, values: SQLInputValue[] = []) => db.prepare(sql).get(...values) ?? null,
  isInTransactionAsync: async () => db.isTransaction,
});
