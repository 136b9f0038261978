import { z } from 'zod';
import { id, place, stamped } from './fields.ts';

export const tocEntrySchema = stamped.extend({
  bookId: id,
  parentId: id.nullable(),
  title: z.string(),
  /** Null where the file's target can't be resolved. */
  place: place.nullable(),
  order: z.number(),
  origin: z.enum(['file', 'auto', 'manual']),
});

export type TocEntry = z.infer<typeof tocEntrySchema>;
