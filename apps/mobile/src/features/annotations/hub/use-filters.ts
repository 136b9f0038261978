import { useEffect, useMemo, useState } from 'react';
import { type AnnotationFilter, useBook } from '@/data';
import { dayStart, type Filters, NO_FILTERS, queryOf } from './filters';

/** A timer stands still while a phone sleeps, so the date is looked at again and again. */
const DATE_CHECK_MS = 5000;

/** The hub's filters, which follow the calendar and let go of a book that is deleted. */
export function useFilters(): { filters: Filters; setFilters(filters: Filters): void; query: AnnotationFilter } {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [today, setToday] = useState(() => dayStart(0));
  if (!useBook(filters.bookId) && filters.bookId !== '') setFilters({ ...filters, bookId: '' });
  const isByDate = filters.date !== 'any';
  if (isByDate && today !== dayStart(0)) setToday(dayStart(0));
  useEffect(() => {
    const timer = isByDate ? setInterval(() => setToday(dayStart(0)), DATE_CHECK_MS) : undefined;
    return () => clearInterval(timer);
  }, [isByDate]);
  return { filters, setFilters, query: useMemo(() => queryOf(filters, new Date(today)), [filters, today]) };
}
