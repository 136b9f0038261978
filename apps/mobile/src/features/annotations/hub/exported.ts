import {
  type Annotation,
  type ExportContent,
  type ExportedAnnotation,
  type ExportedBook,
  live,
  metadataOf,
} from '@reader/core';
import { currentCatalogue, loadRecords } from '@/data';
import { captionOf, cited } from '@/services/annotations';
import { loadPagination } from '@/services/pages/pagination';
import * as strings from '@/ui/strings';
import { loadPiecePicture } from './piece-picture';

export async function loadExport(ids: readonly string[]): Promise<ExportContent> {
  const byBook = new Map<string, Annotation[]>();
  for (const annotation of await loadRecords('annotation', { ids })) {
    const group = byBook.get(annotation.bookId) ?? [];
    byBook.set(annotation.bookId, group);
    group.push(annotation);
  }
  const catalogue = currentCatalogue();
  const books: ExportedBook[] = [];
  for (const [bookId, group] of byBook) {
    const book = live(catalogue.book[bookId]);
    if (!book) continue;
    const { title, authors } = metadataOf(book, catalogue.metadata[bookId]);
    const pages = await loadPagination(bookId);
    const annotations: ExportedAnnotation[] = cited(group, pages).map((each) => ({
      annotation: each.annotation,
      caption: captionOf(each),
      sheet: pages.sheets[each.annotation.sheet] ?? { width: 1, height: 1 },
    }));
    await Promise.all(
      annotations.map(async (each) => (each.piece = await loadPiecePicture(each.annotation, each.sheet))),
    );
    books.push({ title, authors, annotations });
  }
  return { title: strings.common.tabs.annotations, books: books.sort((a, b) => a.title.localeCompare(b.title)) };
}
