/** Applied in order, each once. Append to the list; never edit an entry that has been released. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE book_records (
     type TEXT NOT NULL,
     id TEXT NOT NULL,
     book_id TEXT NOT NULL,
     updated_at TEXT NOT NULL,
     deleted INTEGER NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (type, id)
   );
   CREATE INDEX book_records_by_book ON book_records (book_id, type);
   CREATE TABLE book_cache (
     book_id TEXT NOT NULL,
     kind TEXT NOT NULL,
     sheet INTEGER NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (book_id, kind, sheet)
   );`,
  `CREATE TABLE sync_states (
     type TEXT NOT NULL,
     id TEXT NOT NULL,
     synced_version TEXT NOT NULL,
     last_synced_at TEXT NOT NULL,
     PRIMARY KEY (type, id)
   );
   CREATE TABLE sync_progress (library TEXT NOT NULL, device TEXT NOT NULL, cursor TEXT);
   CREATE TABLE recovered_texts (id TEXT PRIMARY KEY, json TEXT NOT NULL);`,
];
