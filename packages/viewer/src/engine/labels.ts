import {
  type BookLabels,
  bookLabelsOf,
  centreOf,
  type FoundNumbers,
  type Place,
  type Rect,
  type Sheet,
  type SheetLabels,
} from '@reader/pages';
import type { PageText } from './open-book.ts';
import type { BookText, TextLane } from './search/book-text.ts';

/** Sheets in one task: few enough that a search never waits long for the worker. */
const SHEETS_AT_ONCE = 8;
const SHEETS_IN_REPORT = 64;

/** By sheet, as JSON, for the host to keep. */
export type StoredLabels = Record<string, string>;

export interface LabelIndex {
  /** Reads the sheets that `known` lacks, and reports those alone, some at a time. */
  read(
    known: StoredLabels,
    report: (added: StoredLabels) => void,
    signal: AbortSignal,
  ): Promise<{ pageNumbers: FoundNumbers | null }>;
  /** Makes a link of each reference that has none. Until the book has been read, it adds nothing. */
  withReferences(sheet: number, text: PageText): PageText;
}

function overlap(a: Rect, b: Rect): boolean {
  const { y } = centreOf(a);
  return y > b.y && y < b.y + b.h && a.x < b.x + b.w && b.x < a.x + a.w;
}

/** A link aims only roughly. Where its words lead to the same spot, they also give the line to mark. */
const isNear = (a: Place, b: Place): boolean => a.sheet === b.sheet && Math.abs(a.y - b.y) < 0.12;

/** The labels of a whole book: its page numbers, and where each theorem, figure and formula is. */
export function createLabelIndex(
  sheets: readonly Sheet[],
  lane: TextLane | undefined,
  { labelsOf, save }: Pick<BookText, 'labelsOf' | 'save'>,
): LabelIndex {
  let book: BookLabels | null = null;
  return {
    async read(known, report, signal) {
      const unread = [...sheets.keys()].filter((sheet) => !(sheet in known));
      const wasStarted = lane?.isStarted;
      const added: StoredLabels = {};
      try {
        while (unread.length > 0) {
          const run = unread.splice(0, SHEETS_IN_REPORT);
          const read: StoredLabels = {};
          while (run.length > 0) {
            const some = run.splice(0, SHEETS_AT_ONCE);
            (await labelsOf(lane!, some, signal)).forEach((labels, i) => (read[some[i]!] = JSON.stringify(labels)));
          }
          Object.assign(added, read);
          report(read);
        }
      } finally {
        setTimeout(save);
        // A worker holds tens of megabytes, and most visits need no other work on the whole text.
        if (lane?.load === 0 && !wasStarted) lane.stop();
      }
      const labels = sheets.map((_, sheet) => JSON.parse(added[sheet] ?? known[sheet]!) as SheetLabels | null);
      book = bookLabelsOf(sheets, labels);
      return { pageNumbers: book.pageNumbers };
    },
    withReferences(sheet, text) {
      const references = book?.referencesOn(sheet, text.words) ?? [];
      const own = text.links.map((link) => {
        const found = references.find(({ rect }) => overlap(rect, link.rect))?.target;
        return found?.label && 'place' in link.target && isNear(link.target.place, found.place)
          ? { ...link, target: found }
          : link;
      });
      const added = references
        .filter(({ rect }) => !own.some((link) => overlap(rect, link.rect)))
        .map(({ text: name, ...reference }) => ({ ...reference, name }));
      return { ...text, links: [...own, ...added] };
    },
  };
}
