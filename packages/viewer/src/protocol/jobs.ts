import type { Cut, Hit, InkStroke, Page, Rect, SearchQuery } from '@reader/pages';
import { z } from 'zod';
import { call } from './call.ts';
import { type BookFile, fileMetadata, hit, image, index, outlineEntry, rect, sheet, word } from './shapes.ts';

/** A sheet whose text is only partly readable counts as both. */
const searchSummary = z.object({ stoppedAtLimit: z.boolean(), sheetsWithText: index, sheetsUnreadable: index });
export type SearchSummary = z.infer<typeof searchSummary>;

/** `hasSpreads` is true where most wide sheets are scans that show two pages, which slides do not. */
const scanFacts = z.object({ isScanned: z.boolean(), hasSpreads: z.boolean() });
export type ScanFacts = z.infer<typeof scanFacts>;

/** Work on a file that needs nothing on screen. A job shares the open book when it names the same file. */
export const jobCalls = {
  /** All that Import needs. The cover is the first of the opening sheets that is not nearly blank, uncropped. */
  probe: call<{ file: BookFile; coverWidth: number }>()(
    z.object({
      sheets: z.array(sheet),
      outline: z.array(outlineEntry),
      metadata: fileMetadata,
      hasTextLayer: z.boolean(),
      cover: z.object({ sheet: index, image }).nullable(),
    }),
  ),
  /** Part of a sheet, with ink on it. */
  pieceImage: call<{
    file: BookFile;
    sheet: number;
    rect: Rect;
    width: number;
    ink: { strokes: InkStroke[]; colour: string };
  }>()(image),
  scanFacts: call<{ file: BookFile }>()(scanFacts),
  sheetImage: call<{ file: BookFile; sheet: number; width: number }>()(image),
  /** In reading order. Recognised words count as the sheet's own. */
  words: call<{ file: BookFile; sheet: number }>()(z.array(word)),
  /** What is spoken of a page: no running head, foot or page number. */
  sentences: call<{ file: BookFile; page: Page; cut: Cut }>()(
    z.array(z.object({ text: z.string(), rects: z.array(rect) })),
  ),
  /** Those with none, and those whose text is unreadable. */
  sheetsWithoutText: call<{ file: BookFile }>()(z.array(index)),
  /** Hits arrive in `searchProgress` events, in sheet order. */
  search: call<{ file: BookFile; query: SearchQuery; searchId: number }>()(searchSummary),
  /** One box for each line that the hit touches, in fractions of its sheet. */
  locateHit: call<{ file: BookFile; hit: Hit }>()(z.array(rect)),
  /**
   * Reads the labels of the sheets that `known` lacks, and hands them over in `labelsRead`. From then on, references in the
   * text are links. `pageNumbers` has, for each sheet, its printed number or those of its two halves.
   */
  readLabels: call<{ file: BookFile; known: Record<string, string> }>()(
    z.object({ pageNumbers: z.array(z.array(z.string())).nullable() }),
  ),
  proposeContents: call<{ file: BookFile }>()(z.array(outlineEntry)),
};

export const jobEvents = {
  searchProgress: z.object({ searchId: index, hits: z.array(hit), sheetsSearched: index }),
  /** For the host to keep as they come, since a visit to a long book may end before all are read. */
  labelsRead: z.object({ path: z.string(), labels: z.record(z.string(), z.string()) }),
};
