export const summary = {
  title: 'Summary',
  view: 'View',
  views: { write: 'Write', preview: 'Preview' },
  hint: '# A heading\n\n- a point\n- **another**\n\nWrite in Markdown. It is saved as you type.',
  empty: { title: 'Nothing to preview', text: 'Choose Write to start this book’s summary.' },
  fileTitle: (book: string) => `Summary of ${book}`,
  insertQuote: 'Insert quote',
  source: (page: string) => `p. ${page}`,
  inserted: 'Added to the summary',
  notInserted: (cause: string) => `Could not add the quote: ${cause}`,
  open: 'Open',
  noQuotes: {
    title: 'No quotes yet',
    text: 'Select words in the book and choose Insert quote. Its scraps and notes are listed here too.',
  },
} as const;
