import { z } from 'zod';
import { colour, id, insets, place, stamped } from './fields.ts';

const cut = z.object({ top: z.number().min(0).max(1), bottom: z.number().min(0).max(1) });

const choices = z.object({
  theme: z.enum(['day', 'night', 'sepia', 'grey', 'custom']),
  customColours: z.object({ paper: colour, ink: colour }),
  turnMode: z.enum(['scroll', 'curl', 'slide']),
  cropMode: z.enum(['off', 'auto', 'manual']),
  cropScope: z.enum(['all', 'oddEven']),
  cropInsets: insets,
  oddInsets: insets.nullable(),
  evenInsets: insets.nullable(),
  cropMadeFor: z.enum(['halves', 'sheets']),
  splitSpreads: z.boolean(),
  splitOffered: z.boolean(),
  direction: z.enum(['ltr', 'rtl']),
  straighten: z.boolean(),
  /** The tilts that the reader set, in degrees, by sheet and side. */
  pageTilts: z.record(z.string(), z.number().min(-45).max(45)),
  cutForAll: cut.nullable(),
  sheetOverrides: z.record(
    z.string(),
    z.union([z.object({ kind: z.literal('whole') }), z.object({ kind: z.literal('split'), cut: cut.nullable() })]),
  ),
  /** The one printed number that format 1 could set. It counts as one of `setNumbers`. */
  printedPage: z.object({ place, number: z.int() }).nullable(),
  /** Printed numbers that the reader set, by sheet and side, from which the others follow. */
  setNumbers: z.record(z.string(), z.object({ place, number: z.string().max(20), countsHalves: z.boolean() })),
  /** By sheet, the numbers that its text shows. They sync, so that a device without the file cites the same pages. */
  foundNumbers: z.array(z.array(z.string().max(20)).max(2)).nullable(),
  zoom: z.number().min(1).max(8),
  printWeight: z.int().min(-1).max(2),
  facingPages: z.boolean(),
  reflow: z.boolean(),
  reflowOffered: z.boolean(),
  /** Of reflowed text, in CSS pixels. */
  textSize: z.int().min(12).max(28),
});

/** The choices that carry over to the next new book. */
export const carriedChoicesSchema = choices
  .pick({ theme: true, customColours: true, turnMode: true, textSize: true })
  .partial();

const startingChoices = carriedChoicesSchema.extend({ cropMode: choices.shape.cropMode.optional() });

/** Its id is its book's. It holds only what the reader changed, so that new defaults still arrive. */
export const readingPrefsSchema = stamped.extend({
  bookId: id,
  ...choices.partial().shape,
  /** The defaults at its first opening. They lie under the reader's choices, so they undo none made on another device. */
  startedWith: startingChoices.optional(),
});

export type ReadingChoices = z.infer<typeof choices>;
export type StartingChoices = z.infer<typeof startingChoices>;
export type ReadingPrefs = z.infer<typeof readingPrefsSchema>;
