import type { BookPages } from '@/services/pages/book-pages';
import { askText } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.editors.page;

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
      initial: pages.nameOf(current),
      numeric: !pages.hasLetters,
      check: (text) => (pages.find(text) === null ? words.outOfRange(pages.first, pages.last) : null),
    },
  });
  return typed === null ? null : pages.find(typed);
}
