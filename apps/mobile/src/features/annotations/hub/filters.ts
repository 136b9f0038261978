import type { AnnotationType } from '@reader/core';
import type { AnnotationFilter } from '@/data';
import { highlightColours, type MarkColourName, penColours } from '@/ui/theme/mark-colours';

export interface Filters {
  text: string;
  /** Empty for all books. */
  bookId: string;
  type: AnnotationType | 'all';
  colour: MarkColourName | null;
  date: 'any' | 'today' | 'week' | 'month' | 'older';
}

export const NO_FILTERS: Filters = { text: '', bookId: '', type: 'all', colour: null, date: 'any' };

/** The start of the reader's own day, so many days back. */
export function dayStart(daysAgo: number, now = new Date()): string {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo).toISOString();
}

const DAYS: Partial<Record<Filters['date'], number>> = { today: 1, week: 7, month: 30 };

/** Blue means the highlight and the pen alike. */
const shadesOf = (name: MarkColourName): string[] =>
  [highlightColours, penColours].flatMap((shades: Partial<Record<MarkColourName, string>>) => shades[name] ?? []);

export function queryOf({ text, bookId, type, colour, date }: Filters, today: Date): AnnotationFilter {
  const days = DAYS[date];
  return {
    words: text.match(/\S+/g) ?? undefined,
    bookId: bookId || undefined,
    type: type === 'all' ? undefined : type,
    colours: colour ? shadesOf(colour) : undefined,
    createdSince: days ? dayStart(days - 1, today) : undefined,
    createdBefore: date === 'older' ? queryOf({ ...NO_FILTERS, date: 'month' }, today).createdSince : undefined,
  };
}
