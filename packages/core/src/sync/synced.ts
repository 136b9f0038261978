import { z } from 'zod';
import { id, stamped, time } from '../records/fields.ts';
import { annotationSchema, recordSchemas, type TypedRecord } from '../records/index.ts';

/** The text of a note or summary that lost to another device's version, or to a deletion. */
export const recoveredTextSchema = stamped.extend({
  id: z.string().regex(/^[\w:-]{1,200}$/),
  bookId: id,
  from: z.enum(['annotation', 'summary']),
  text: z.string(),
  writtenAt: time,
  /** The whole annotation, so that it can be put back in its place. */
  annotation: annotationSchema.optional(),
});
export type RecoveredText = z.infer<typeof recoveredTextSchema>;

/** Whatever travels by sync. */
export type Synced = TypedRecord | { type: 'recoveredText'; record: RecoveredText };
export type SyncedType = Synced['type'];
export type SyncedRecord<Type extends SyncedType> = Extract<Synced, { type: Type }>['record'];

const variant = (type: string, record: z.ZodType) => z.object({ type: z.literal(type), record });

export const syncedSchema = z.discriminatedUnion('type', [
  variant('recoveredText', recoveredTextSchema),
  ...Object.entries(recordSchemas).map(([type, record]) => variant(type, record)),
]) as z.ZodType as z.ZodType<Synced, Synced>;

export interface RecordRef {
  type: SyncedType;
  id: string;
}

export const refOf = ({ type, record }: Synced): RecordRef => ({ type, id: record.id });

export const recordKey = (ref: RecordRef): string => `${ref.type}/${ref.id}`;

export const keyOfItem = (item: Synced): string => recordKey(refOf(item));

export interface RecordVersion extends RecordRef {
  updatedAt: string;
  deleted: boolean;
  /** Of a record that has this field. */
  bookId?: string;
}

export const versionOf = ({ type, record }: Synced): RecordVersion => ({
  type,
  id: record.id,
  updatedAt: record.updatedAt,
  deleted: record.deleted,
  bookId: 'bookId' in record ? record.bookId : undefined,
});
