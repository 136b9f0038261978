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
  // Finds, counts and orders live annotations without reading them. The last statement fills it from those held.
  `CREATE TABLE annotation_index (
     id TEXT PRIMARY KEY,
     book_id TEXT NOT NULL,
     sheet INTEGER NOT NULL,
     y REAL NOT NULL,
     kind TEXT NOT NULL,
     colour TEXT NOT NULL,
     created_at TEXT NOT NULL
   ) WITHOUT ROWID;
   CREATE INDEX annotation_index_by_place ON annotation_index (book_id, sheet, y, kind, colour, created_at);
   CREATE TRIGGER index_annotation AFTER INSERT ON book_records WHEN new.type = 'annotation' BEGIN
     DELETE FROM annotation_index WHERE id = new.id;
     INSERT INTO annotation_index
       SELECT new.id, new.book_id, new.json ->> '$.sheet', new.json ->> '$.rect.y', new.json ->> '$.type',
         upper(new.json ->> '$.color'), new.json ->> '$.createdAt'
       WHERE NOT new.deleted;
   END;
   INSERT OR REPLACE INTO book_records SELECT * FROM book_records WHERE type = 'annotation';`,
  `INSERT INTO book_records
     SELECT 'recoveredText', id, json ->> '$.bookId', json ->> '$.updatedAt', json ->> '$.deleted', json
     FROM recovered_texts;
   DROP TABLE recovered_texts;`,
  `ALTER TABLE sync_states ADD COLUMN text_checksum TEXT;
   ALTER TABLE sync_progress ADD COLUMN repaired_up_to TEXT;`,
];
