import {
  type Annotation,
  inReadingOrder,
  type ListedAnnotation,
  messageOf,
  type OnPage,
  tombstoneOf,
} from '@reader/core';
import { type AnnotationFilter, listAnnotations, loadRecords, saveRecords } from '@/data';
import type { BookPages } from '@/services/pages/book-pages';
import { loadPagination } from '@/services/pages/pagination';
import { confirmLoss, toast } from '@/ui';
import * as strings from '@/ui/strings';

export const saveAnnotations = (records: readonly Annotation[]): void =>
  saveRecords(records.map((record) => ({ type: 'annotation', record })));

export const reportLoadFailure = (error: unknown): void =>
  toast(strings.annotations.notLoaded(messageOf(error)), { tone: 'error' });

/** Gives the whole record to `use`, unless it has been deleted meanwhile. */
export function withAnnotation(id: string, use: (annotation: Annotation) => void): void {
  loadRecords('annotation', { ids: [id] }).then(([found]) => found && use(found), reportLoadFailure);
}

/** Asks first, and tells whether they were deleted. */
export async function deleteAnnotations(ids: readonly string[]): Promise<boolean> {
  if (!(await confirmLoss(strings.annotations.remove(ids.length)))) return false;
  try {
    saveRecords((await loadRecords('annotation', { ids })).map((record) => tombstoneOf('annotation', record)));
    return true;
  } catch (error) {
    reportLoadFailure(error);
    return false;
  }
}

/** With the name of its page, as it is cited. */
export type Cited<Kind> = OnPage<Kind> & { pageName: string };

export const cited = <Kind extends ListedAnnotation>(annotations: readonly Kind[], pages: BookPages): Cited<Kind>[] =>
  inReadingOrder(annotations, pages.pageOfRect).map((each) => ({
    ...each,
    pageName: pages.nameOfRect(each.annotation.sheet, each.annotation.rect),
  }));

/** A book's first matches in reading order, each with its logical page. */
export async function listOnPages(
  filter: AnnotationFilter & { bookId: string },
  limit = Number.MAX_SAFE_INTEGER,
): Promise<{ listed: Cited<ListedAnnotation>[]; pages: BookPages }> {
  const [found, pages] = await Promise.all([listAnnotations(filter, limit), loadPagination(filter.bookId)]);
  return { listed: cited(found, pages), pages };
}

export const captionOf = ({ annotation, pageName }: Cited<ListedAnnotation>): string =>
  `${strings.annotations.types[annotation.type]} · ${strings.reader.page(pageName)}`;
