import { type Catalogue, CATALOGUE_TYPES, type Stamped } from '@reader/core';
import { CATALOGUE_ROW_PREFIX, type CatalogueRow, emptyRow, packRow, rowKeyOf, unpackRow } from './catalogue-rows';
import type { Rows } from './rows';

/** How a slice is kept between runs. */
export interface SliceStorage<State> {
  load(): Promise<State>;
  save(state: State): void;
}

/** Spreads the catalogue over rows, and rewrites only those whose records changed. */
export function catalogueStorage(rows: Rows): SliceStorage<Catalogue> {
  const contents = new Map<string, CatalogueRow>();
  let saved = emptyRow();

  return {
    async load() {
      saved = emptyRow();
      for (const row of await rows.read((key) => key.startsWith(CATALOGUE_ROW_PREFIX), unpackRow)) {
        const [anyId] = CATALOGUE_TYPES.flatMap((type) => Object.keys(row[type]));
        if (anyId !== undefined) contents.set(rowKeyOf(anyId), row);
        for (const type of CATALOGUE_TYPES) Object.assign(saved[type], row[type]);
      }
      return saved as Catalogue;
    },

    save(catalogue) {
      const changed = new Map<string, CatalogueRow>();
      for (const type of CATALOGUE_TYPES) {
        if (catalogue[type] === saved[type]) continue;
        for (const record of Object.values<Stamped>(catalogue[type])) {
          if (record === saved[type][record.id]) continue;
          const key = rowKeyOf(record.id);
          const row = contents.get(key) ?? emptyRow();
          row[type][record.id] = record;
          contents.set(key, row);
          changed.set(key, row);
        }
      }
      saved = { ...catalogue };
      rows.write([...changed].map(([key, row]) => [key, packRow(row)]));
    },
  };
}
