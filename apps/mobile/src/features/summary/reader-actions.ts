import { messageOf, withQuote } from '@reader/core';
import { loadRecords } from '@/data';
import type { SelectionAction, Tool } from '@/reader/plug-ins';
import { editSummary } from '@/services/routes/book-routes';
import { toast } from '@/ui';
import * as strings from '@/ui/strings';
import { saveSummary } from './summary-record';

const words = strings.summary;

export const summaryTool: Tool = {
  label: words.title,
  icon: 'document-text-outline',
  onPress: ({ book }) => editSummary(book.id),
};

export const quoteAction: SelectionAction = {
  label: words.insertQuote,
  icon: 'document-text-outline',
  onPress({ text, place, rects: [firstLine] }, { book, pages, clearSelection }) {
    const page = firstLine ? pages.nameOfRect(place.sheet, firstLine) : pages.nameAt(place);
    loadRecords('summary', { bookId: book.id }).then(
      ([held]) => {
        saveSummary(book.id, held, withQuote(held?.markdown ?? '', text, words.source(page)));
        clearSelection();
        toast(words.inserted, { tone: 'success', action: { label: words.open, onPress: () => editSummary(book.id) } });
      },
      (error: unknown) => toast(words.notInserted(messageOf(error)), { tone: 'error' }),
    );
  },
};
