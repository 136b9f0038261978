import type {
  CropSettings,
  Insets,
  Place,
  Rect,
  ReferenceTarget,
  Sheet,
  SheetSplit,
  SplitSettings,
} from '@reader/pages';
import { z } from 'zod';
import { call } from './call.ts';
import {
  comment,
  type BookFile,
  failureCode,
  frame,
  image,
  index,
  type KeptSamples,
  keptSamples,
  place,
  rect,
  sheet,
  sheetSplit,
} from './shapes.ts';

export interface PageColours {
  paper: string;
  ink: string;
  /** Steps by which strokes are made bolder, or lighter if negative. */
  weight?: number;
}

export interface View {
  colours: PageColours;
  /** Paints pages as the file has them. The surroundings keep `colours`. */
  originalColours?: boolean;
  turnMode: 'scroll' | 'curl' | 'slide';
  split: SplitSettings;
  crop: CropSettings;
  /** Rewraps the pages with body type of this size, in CSS pixels. */
  reflow?: { textSize: number } | null;
  /** Two pages at a time in slide and curl, where the screen has room. */
  facingPages?: boolean;
  reducedMotion: boolean;
  /** The notch and the home bar, in CSS pixels. */
  safeArea: Insets;
  /** The host's, where the viewer's own may be wrong: a sandboxed frame reports 1 while a browser emulates a phone. */
  pixelRatio?: number;
}

/** The surface's few sentences, from the app's string catalogue. */
export interface SurfaceText {
  /** A page's accessible name. `{page}` and `{count}` are filled in. */
  pageName: string;
  /** The names of the buttons that only screen readers meet. */
  nextPage: string;
  previousPage: string;
  pageMissing: string;
  pageDamaged: string;
  pageTooLarge: string;
  pageTooSlow: string;
  /** For a failure that says nothing about the page itself. */
  pageFailed: string;
  /** On a reflowed page: the names of the mark for ink, and of a block that is too small to read. */
  showDrawing: string;
  enlarge: string;
}

/** Something saved that is painted on a sheet. Rectangles and paths are in fractions of the sheet. */
export type Mark = { id: string; sheet: number; colour: string } & (
  | { kind: 'highlight'; rects: Rect[] }
  | { kind: 'note' | 'sticker'; rects: Rect[]; label: string }
  | { kind: 'ink'; strokes: { points: [number, number, number][]; width: number; tool: 'pen' | 'highlighter' }[] }
);

export interface SheetRects {
  sheet: number;
  rects: Rect[];
}

/** Pages are numbered from 0. */
export const surfaceCalls = {
  /** Answers once the book is open and laid out at `place`. `known` is what earlier openings found. */
  show: call<{
    file: BookFile;
    place: Place;
    zoom: number;
    view: View;
    text: SurfaceText;
    known: { sheets: Sheet[] | null; splits: Record<string, SheetSplit>; cropSamples: KeptSamples };
  }>()(z.object({ sheets: z.array(sheet) })),
  hide: call<null>()(z.null()),
  /** Keeps the reader on the same spot. */
  setView: call<View>()(z.null()),
  goTo: call<{ place: Place } | { page: number }>()(z.null()),
  /** Forward or back in reading order. */
  turn: call<{ by: 1 | -1 }>()(z.null()),
  /**
   * How much of the screen's top and bottom the app's bars hide, in CSS pixels. A selection or the spotlight is brought
   * clear of them, and so can any part of a page be. `movesPage` also shifts the page out from under the top bar.
   */
  setCovered: call<{ top: number; bottom: number; movesPage?: boolean }>()(z.null()),
  /** True shows a reflowed book as printed at the same spot, for drawing. False ends that, or the reader's own look. */
  showPrinted: call<boolean>()(z.null()),
  /** How large the book's body type is on this screen as printed, in CSS pixels. Null if no prose is found. */
  printedTypeSize: call<null>()(z.number().nullable()),
  /** Replaces the marks of the sheets named. */
  setMarks: call<{ sheets: number[]; marks: Mark[] }>()(z.null()),
  /** Paints a search hit or a spoken sentence, and brings it into view unless `follow` is false. Null clears it. */
  spotlight: call<(SheetRects & { follow?: boolean }) | null>()(z.null()),
  clearSelection: call<null>()(z.null()),
  /** Reads the words of the pages on show again, since some have been recognised. */
  rereadText: call<null>()(z.null()),
  /** A page as shown. `plain` is black on white, for recognition; `uncropped` is for setting the crop. */
  pageImage: call<{ page: number; width: number; style: 'shown' | 'uncropped' | 'plain' }>()(image.extend({ frame })),
  /**
   * A picture of what an inside link leads to, `width` CSS pixels wide. `marks` are its label, in fractions of the picture.
   * `label` is in fractions of the sheet of `place`.
   */
  excerpt: call<{ target: ReferenceTarget; width: number; pixelRatio: number }>()(
    z.object({ image, marks: z.array(rect), place, label: rect.nullable() }),
  ),
  /** What each page is called, and the number that they count up to. */
  setPageNames: call<{ names: string[]; last: string }>()(z.null()),
  /** The gutter that is found on a sheet, whether or not it is split. */
  findSplit: call<{ sheet: number }>()(sheetSplit),
  /** Where reading would start: the top of what shows of the column in view. */
  firstPlaceInView: call<null>()(place),
  /** Ends any motion, and says where the visible pages lie, in CSS pixels, and what part of each shows. */
  pagesOnScreen: call<null>()(z.array(z.object({ page: index, box: rect, shown: rect, frame }))),
};

export const surfaceEvents = {
  /** The reader's place changed. `cause` tells the reader's own movement from a jump or a new layout. */
  moved: z.object({ place, page: index, pageCount: index, cause: z.enum(['reader', 'jump', 'layout']) }),
  zoomed: z.object({ zoom: z.number() }),
  /** A gesture changed the size of reflowed text. */
  textSizeChanged: z.object({ textSize: z.number() }),
  /** The reader opened a block or a drawing of a reflowed book on its printed page, or went back. */
  lookingAtPrint: z.boolean(),
  centreTapped: z.null(),
  splitFound: z.object({ sheet: index, split: sheetSplit }),
  /** All of them, to replace what was kept. */
  cropSamplesFound: keptSamples,
  /** Null when the selection is cleared. A long press where there is no text selects a place with no rects. */
  selected: z
    .object({
      text: z.string(),
      place,
      /** On its first page, and then on each page that it runs on to. */
      rects: z.array(rect),
      continued: z.array(z.object({ sheet: index, rects: z.array(rect) })),
      /** The words are garbage in the file, so it has no text. */
      isUnreadable: z.boolean(),
    })
    .nullable(),
  /** A comment in the file, and the replies to it. */
  commentTapped: z.object({ comments: z.array(comment) }),
  /** The surface follows no link by itself. */
  linkTapped: z.union([z.object({ place, label: rect.optional() }), z.object({ url: z.string() })]),
  markTapped: z.object({ id: z.string() }),
  pageFailed: z.object({ page: index, code: failureCode }),
};
