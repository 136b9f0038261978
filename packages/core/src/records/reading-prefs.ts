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
  splitSpreads: z.boolean(),
  splitOffered: z.boolean(),
  direction: z.enum(['ltr', 'rtl']),
  straighten: z.boolean(),
  cutForAll: cut.nullable(),
  sheetOverrides: z.record(
    z.string(),
    z.union([z.object({ kind: z.literal('whole') }), z.object({ kind: z.literal('split'), cut: cut.nullable() })]),
  ),
  /** The number printed on one page of a scan, from which the others follow. */
  printedPage: z.object({ place, number: z.int() }).nullable(),
  zoom: z.number().min(1).max(8),
});

/** Its id is its book's. It holds only what the reader changed, so that new defaults still arrive. */
export const readingPrefsSchema = stamped.extend({ bookId: id, ...choices.partial().shape });

export type ReadingChoices = z.infer<typeof choices>;
export type ReadingPrefs = z.infer<typeof readingPrefsSchema>;
