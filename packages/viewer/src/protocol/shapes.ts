import type { Place } from '@reader/pages';
import { z } from 'zod';

export const index = z.int().nonnegative();
export const point = z.object({ x: z.number(), y: z.number() });
export const place = point.extend({ sheet: index });
export const rect = point.extend({ w: z.number(), h: z.number() });
export const sheet = z.object({
  width: z.number(),
  height: z.number(),
  label: z.string().optional(),
  pageObject: index.optional(),
});
export const word = z.object({ text: z.string(), rect, endsLine: z.boolean(), isTight: z.boolean().optional() });
export const hit = z.object({
  sheet: index,
  start: index,
  end: index,
  x: z.number(),
  before: z.string(),
  match: z.string(),
  after: z.string(),
});
export const sheetSplit = z.object({
  cut: z.object({ top: z.number(), bottom: z.number() }),
});

const matrix = z.tuple([z.number(), z.number(), z.number(), z.number(), z.number(), z.number()]).readonly();
const size = z.object({ width: z.number(), height: z.number() });
const bend = z.object({ area: rect, columns: index, shifts: z.array(z.number()).readonly() });
const printedFrame = z.object({
  sheet: index,
  sheetSize: size,
  size,
  toFlat: matrix,
  bend: bend.optional(),
  outline: z.array(point).readonly(),
});
const reflow = z.object({
  printed: printedFrame,
  key: z.string(),
  patches: z.array(
    z.object({ from: rect, to: rect, holes: z.array(rect).optional(), scale: z.number(), line: index.optional() }),
  ),
  breaks: z.array(z.number()),
  blocks: z.array(z.object({ rect, printedRect: rect, textSize: z.number() })),
});
export const frame = printedFrame.extend({ reflow: reflow.optional() });

const cropSample = z.object({
  frame: z.object({ size, sheetSize: size }),
  print: z.object({ box: rect.nullable(), outliers: z.array(rect) }),
});
/** Auto-crop's samples for each kind of page. `basis` says which pages they are, and how those were cut and turned. */
export const keptSamples = z.record(z.string(), z.object({ basis: z.string(), samples: z.array(cropSample) }));
export type KeptSamples = z.infer<typeof keptSamples>;

/** An encoded image, as base64. */
export const image = z.object({
  base64: z.string(),
  type: z.enum(['image/jpeg', 'image/png']),
  width: index,
  height: index,
});
export type EncodedImage = z.infer<typeof image>;

/** Entries are in reading order; `depth` is 0 at the top level. */
export const outlineEntry = z.object({ title: z.string(), depth: index, place: place.nullable() });
export type OutlineEntry = z.infer<typeof outlineEntry>;

/** As the file gives it, junk included. Sources are listed best first (XMP before Info). */
export const fileMetadata = z.object({
  titles: z.array(z.string()),
  authors: z.array(z.string()),
  subjects: z.array(z.string()),
  sequence: z.string().nullable(),
  publisher: z.string().nullable(),
  year: z.int().nullable(),
  isbn: z.string().nullable(),
  language: z.string().nullable(),
});
export type FileMetadata = z.infer<typeof fileMetadata>;

/** A file that the host can read by ranges. `path` is relative to the app's own storage. */
export interface BookFile {
  path: string;
  size: number;
  format: 'pdf' | 'djvu';
  password?: string;
}

/** Left in the file by another program. The author may be empty. */
export const comment = z.object({ author: z.string(), text: z.string() });
export type Comment = z.infer<typeof comment>;

export type LinkTarget = { place: Place } | { url: string };

export const failureCode = z.enum([
  'password-needed',
  'password-wrong',
  'incomplete',
  'damaged',
  'pages-in-other-files',
  'secure-djvu',
  'over-limit',
  'too-slow',
  'unreadable',
  'invalid-pattern',
  'search-too-slow',
  'cancelled',
  'viewer-stopped',
  'viewer-too-old',
  'internal',
]);
export type FailureCode = z.infer<typeof failureCode>;
