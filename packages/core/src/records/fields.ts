import { MAX_CROP_INSET } from '@reader/pages';
import { z } from 'zod';

/** Ids name files, so one that arrives by sync must not hold a dot or a slash. */
export const id = z.string().regex(/^[\w:-]{1,100}$/);
/** Always UTC with milliseconds, so that two times compare as strings. */
export const time = z.iso.datetime({ precision: 3 });
export const colour = z.string().regex(/^#[0-9a-f]{6}$/i);
export const sheet = z.int().nonnegative();
export const place = z.object({ sheet, x: z.number(), y: z.number() });
export const rect = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });

const inset = z.number().min(0).max(MAX_CROP_INSET);
export const insets = z.object({ top: inset, right: inset, bottom: inset, left: inset });

/** What every record carries for sync. A deleted record stays as a tombstone. */
export const stamped = z.object({
  id,
  updatedAt: time,
  deleted: z.boolean(),
  /** When each part was last edited, in milliseconds; see `parts.ts`. Absent until the first edit. */
  changedAt: z.record(z.string(), z.int()).optional(),
  /** On a tombstone: it was a twin of this record, which takes its place. */
  mergedInto: id.optional(),
});
