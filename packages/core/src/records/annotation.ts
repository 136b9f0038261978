import { z } from 'zod';
import { colour, id, rect, sheet, stamped, time } from './fields.ts';

export const MAX_STROKE_POINTS = 5000;

const strokeSchema = z.object({
  /** x and y in fractions of the sheet, and pressure from 0 to 1. */
  points: z.array(z.tuple([z.number(), z.number(), z.number()])).max(MAX_STROKE_POINTS),
  /** In fractions of the sheet's width. */
  width: z.number().positive(),
  tool: z.enum(['pen', 'highlighter']),
});

export const annotationSchema = stamped.extend({
  bookId: id,
  type: z.enum(['note', 'sticker', 'scrap', 'drawing']),
  sheet,
  /** The box around it all, in fractions of the sheet. */
  rect,
  /** One for each quoted line. */
  lineRects: z.array(rect),
  /** The quoted lines on each further page, where the quote runs on past its first. */
  continued: z.array(z.object({ sheet, rects: z.array(rect) })).optional(),
  quote: z.string().nullable(),
  text: z.string().nullable(),
  color: colour,
  strokes: z.array(strokeSchema),
  createdAt: time,
});

/** Its id is its book's. */
export const summarySchema = stamped.extend({ bookId: id, markdown: z.string() });

export type Annotation = z.infer<typeof annotationSchema>;
export type Summary = z.infer<typeof summarySchema>;
