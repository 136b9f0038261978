import type { BookPages } from '@/services/pages/book-pages';
import { askText } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.editors.page;

/** The number printed on a page where that is known, and otherwise its position. */
export const pageName = (pages: BookPages, page: number): string => pages.labelOf(page) ?? String(page + 1);

/** Gives the page from 0, or null when the reader cancels. */
export async function askPage(
  pages: BookPages,
  current: number,
  wording: { title: string; action: string },
): Promise<number | null> {
  const typed = await askText({
    ...wording,
    input: {
      label: words.label,
      initial: pageName(pages, current),
      // Printed numbers can be Roman.
      numeric: !pages.sheets.some(({ label }) => /\D/.test(label ?? '')),
      check: (text) => (pages.find(text) === null ? words.outOfRange(pages.count) : null),
    },
  });
  return typed === null ? null : pages.find(typed);
}
