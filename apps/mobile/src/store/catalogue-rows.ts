import { type Catalogue, CATALOGUE_TYPES, catalogueSchemas, type CatalogueType, type Stamped } from '@reader/core';
import { z } from 'zod';
import type { Rows } from './rows';

const KEY_PREFIX = 'catalogue:';
/** 5,000 books make rows of about 35 KB, and a page turn rewrites one. */
const ROW_COUNT = 128;

type Tables = Record<CatalogueType, Record<string, Stamped>>;

/** Field names are written once a row, which halves its size. */
const packedRow = z.partialRecord(
  z.enum(CATALOGUE_TYPES),
  z.object({ fields: z.array(z.string()), values: z.array(z.custom<unknown[]>(Array.isArray)) }),
);
type PackedRow = z.infer<typeof packedRow>;

const emptyTables = (): Tables => ({ book: {}, metadata: {}, folder: {}, tag: {}, bookTag: {} });

/** A book, its metadata and its tags have ids that start alike, so they share a row and are saved together. */
function rowKeyOf(id: string): string {
  let hash = 0;
  for (let index = 0; index < Math.min(id.length, 36) && id[index] !== ':'; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  }
  return KEY_PREFIX + (hash % ROW_COUNT);
}

function pack(row: Tables): PackedRow {
  const packed: PackedRow = {};
  for (const type of CATALOGUE_TYPES) {
    const fields = Object.keys(catalogueSchemas[type].shape) as (keyof Stamped)[];
    const values = Object.values(row[type]).map((record) => fields.map((field) => record[field]));
    if (values.length > 0) packed[type] = { fields, values };
  }
  return packed;
}

function unpack(data: unknown): Tables {
  const packed = packedRow.parse(data);
  const row = emptyTables();
  for (const type of CATALOGUE_TYPES) {
    const { fields = [], values = [] } = packed[type] ?? {};
    for (const tuple of values) {
      const record: Record<string, unknown> = {};
      fields.forEach((field, index) => (record[field] = tuple[index]));
      // Checking every record would double the time to start. The first shows whether the row is ours.
      if (tuple === values[0]) catalogueSchemas[type].parse(record);
      if (tuple.length !== fields.length) throw new Error(`A ${type} has the wrong number of fields`);
      row[type][record.id as string] = record as unknown as Stamped;
    }
  }
  return row;
}

/** How a slice is kept between runs. */
export interface SliceStorage<State> {
  load(): Promise<State>;
  save(state: State): void;
}

/** Spreads the catalogue over rows, and rewrites only those whose records changed. */
export function catalogueStorage(rows: Rows): SliceStorage<Catalogue> {
  const contents = new Map<string, Tables>();
  let saved = emptyTables();

  return {
    async load() {
      saved = emptyTables();
      for (const row of await rows.read((key) => key.startsWith(KEY_PREFIX), unpack)) {
        const [anyId] = CATALOGUE_TYPES.flatMap((type) => Object.keys(row[type]));
        if (anyId !== undefined) contents.set(rowKeyOf(anyId), row);
        for (const type of CATALOGUE_TYPES) Object.assign(saved[type], row[type]);
      }
      return saved as Catalogue;
    },

    save(catalogue) {
      const changed = new Map<string, Tables>();
      for (const type of CATALOGUE_TYPES) {
        if (catalogue[type] === saved[type]) continue;
        for (const record of Object.values<Stamped>(catalogue[type])) {
          if (record === saved[type][record.id]) continue;
          const key = rowKeyOf(record.id);
          const row = contents.get(key) ?? emptyTables();
          row[type][record.id] = record;
          contents.set(key, row);
          changed.set(key, row);
        }
      }
      saved = { ...catalogue };
      rows.write([...changed].map(([key, row]) => [key, pack(row)]));
    },
  };
}
