// A record is edited and merged in parts. A part is a field, a few fields that only make sense together, or one key
// of a map. Nothing here names a record type, so a new field or type needs no code of its own.
import equal from 'fast-deep-equal';
import { z } from 'zod';
import type { stamped } from './fields.ts';
import { recordSchemas } from './schemas.ts';

export type Stamped = z.infer<typeof stamped>;

type Fields = Record<string, unknown>;

/** In `changedAt`: the record's time before its first dated edit, which stands for every part without a date. */
export const UNDATED = '*';

/** These follow from the place and the layout, so a change of them alone is no move by the reader. */
const DERIVED = ['currentPage', 'pageCount', 'pageName'];
/** A field, and the others that go wherever it goes. */
const COMPANIONS: Partial<Record<string, string[]>> = {
  storage: ['remotePath'],
  place: DERIVED,
  strokes: ['rect'],
};
const BOOKKEEPING = ['id', 'updatedAt', 'changedAt'];

function isMap(schema: unknown): boolean {
  const isWrapped = schema instanceof z.ZodOptional || schema instanceof z.ZodNullable;
  return isWrapped ? isMap(schema.unwrap()) : schema instanceof z.ZodRecord;
}

const MAPS = new Set(
  Object.values(recordSchemas).flatMap(({ shape }) =>
    Object.entries(shape).flatMap(([field, schema]) => (isMap(schema) ? [field] : [])),
  ),
);

/** The names of the parts that any of these versions has. A key of a map is named `field.key`. */
export function partsOf(...versions: Stamped[]): string[] {
  const fields: Fields = Object.assign({}, ...versions) as Fields;
  const parts = new Set(versions.flatMap(({ changedAt }) => Object.keys(changedAt ?? {})));
  for (const field of Object.keys(fields)) {
    if (BOOKKEEPING.includes(field)) continue;
    if (!MAPS.has(field)) parts.add(field);
    else for (const each of versions) for (const key in (each as Fields)[field] ?? {}) parts.add(`${field}.${key}`);
  }
  for (const field of Object.keys(fields)) COMPANIONS[field]?.forEach((companion) => parts.delete(companion));
  parts.delete(UNDATED);
  return [...parts];
}

const fieldsOf = (part: string): string[] => [part, ...(COMPANIONS[part] ?? [])];

function keyInMap(part: string): { field: string; key: string } | null {
  const dot = part.indexOf('.');
  return dot < 0 ? null : { field: part.slice(0, dot), key: part.slice(dot + 1) };
}

function valuesOf(record: Fields, part: string, without: string[] = []): unknown[] {
  const inMap = keyInMap(part);
  if (inMap) return [(record[inMap.field] as Fields | undefined)?.[inMap.key]];
  return fieldsOf(part).flatMap((field) => (without.includes(field) ? [] : [record[field]]));
}

export const samePart = (a: Stamped, b: Stamped, part: string): boolean => equal(valuesOf(a, part), valuesOf(b, part));

export const isEdited = (before: Stamped, after: Stamped, part: string): boolean =>
  !equal(valuesOf(before, part, DERIVED), valuesOf(after, part, DERIVED));

/** Whether it lacks something: a folder, a year, authors, a file's address. */
export const isBlank = (record: Stamped, part: string): boolean =>
  valuesOf(record, part, DERIVED).some((value) => (value ?? '') === '' || equal(value, []));

export const isDated = (record: Stamped, part: string): boolean => record.changedAt?.[part] !== undefined;

export const timeOf = ({ changedAt, updatedAt }: Stamped, part: string): number =>
  changedAt?.[part] ?? changedAt?.[UNDATED] ?? Date.parse(updatedAt);

/** The record with these parts dated, and with an `updatedAt` after its own and no earlier than any of theirs. */
export function dated<T extends Stamped>(record: T, times: Record<string, number>, notBefore = 0): T {
  const updatedAt = Math.max(Date.parse(record.updatedAt) + 1, notBefore, ...Object.values(times));
  const changedAt = { [UNDATED]: timeOf(record, UNDATED), ...record.changedAt, ...times };
  return { ...record, updatedAt: new Date(updatedAt).toISOString(), changedAt };
}

/** The record with these parts as `source` has them. */
export function withParts<T extends Stamped>(record: T, source: T, parts: string[]): T {
  const result: Fields = { ...record };
  const put = (target: Fields, key: string, value: unknown): unknown =>
    value === undefined ? Reflect.deleteProperty(target, key) : (target[key] = value);
  for (const part of parts) {
    const values = valuesOf(source, part);
    const inMap = keyInMap(part);
    if (inMap) put((result[inMap.field] = { ...(result[inMap.field] as Fields | undefined) }), inMap.key, values[0]);
    else fieldsOf(part).forEach((field, index) => put(result, field, values[index]));
  }
  return result as T;
}
