import { CATALOGUE_TYPES, catalogueSchemas, type CatalogueType, type Stamped } from '@reader/core';
import { z } from 'zod';

export const CATALOGUE_ROW_PREFIX = 'catalogue:';
/** 5,000 books make rows of about 35 KB, and a page turn rewrites one. */
const ROW_COUNT = 128;

/** The records that are stored together, by type and id. */
export type CatalogueRow = Record<CatalogueType, Record<string, Stamped>>;

/** Field names are written once a row, which halves its size. */
const packedRow = z.partialRecord(
  z.enum(CATALOGUE_TYPES),
  z.object({ fields: z.array(z.string()), values: z.array(z.custom<unknown[]>(Array.isArray)) }),
);
type PackedRow = z.infer<typeof packedRow>;

/** A row lists these only if one of its records has them, and null stands for their absence. */
const OPTIONAL_FIELDS = new Set(
  Object.values(catalogueSchemas).flatMap(({ shape }) =>
    Object.entries(shape).flatMap(([field, schema]) => (schema instanceof z.ZodOptional ? [field] : [])),
  ),
);

export const emptyRow = (): CatalogueRow => ({ book: {}, metadata: {}, folder: {}, tag: {}, bookTag: {} });

/** A book, its metadata and its tags have ids that start alike, so they share a row and are saved together. */
export function rowKeyOf(id: string): string {
  let hash = 0;
  for (let index = 0; index < id.length && id[index] !== ':'; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  }
  return CATALOGUE_ROW_PREFIX + (hash % ROW_COUNT);
}

export function packRow(row: CatalogueRow): PackedRow {
  const packed: PackedRow = {};
  for (const type of CATALOGUE_TYPES) {
    const records = Object.values(row[type]);
    const fields = (Object.keys(catalogueSchemas[type].shape) as (keyof Stamped)[]).filter(
      (field) => !OPTIONAL_FIELDS.has(field) || records.some((record) => record[field] !== undefined),
    );
    const values = records.map((record) => fields.map((field) => record[field] ?? null));
    if (values.length > 0) packed[type] = { fields, values };
  }
  return packed;
}

/** Throws where the data is not a row of ours. */
export function unpackRow(data: unknown): CatalogueRow {
  const packed = packedRow.parse(data);
  const row = emptyRow();
  for (const type of CATALOGUE_TYPES) {
    const { fields = [], values = [] } = packed[type] ?? {};
    for (const tuple of values) {
      if (tuple.length !== fields.length) throw new Error(`A ${type} has the wrong number of fields`);
      const record: Record<string, unknown> = {};
      fields.forEach((field, index) => {
        if (tuple[index] !== null || !OPTIONAL_FIELDS.has(field)) record[field] = tuple[index];
      });
      row[type][record['id'] as string] = record as unknown as Stamped;
    }
    // Values are not checked one by one: that would slow every start, and one odd value would cost a whole row.
    const missing = Object.keys(catalogueSchemas[type].shape).find(
      (field) => !fields.includes(field) && !OPTIONAL_FIELDS.has(field),
    );
    if (values.length > 0 && missing) throw new Error(`A ${type} has no ${missing}`);
  }
  return row;
}
