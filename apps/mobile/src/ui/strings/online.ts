const SHOWN_AUTHORS = 3;

export const online = {
  waiting: 'Waiting for the server',
  byline(authors: string[], ...facts: (string | number | null)[]) {
    const names = authors.slice(0, SHOWN_AUTHORS).join(', ') + (authors.length > SHOWN_AUTHORS ? ' and others' : '');
    return [names, ...facts].filter(Boolean).join(' · ');
  },
  translate: {
    title: 'Translate',
    from: 'From',
    to: 'To',
    copy: 'Copy translation',
    tooLong: (limit: number) => `Select at most ${limit.toLocaleString()} characters to translate.`,
  },
  lookUp: {
    title: 'Look up online',
    nothingToAsk: 'Type a title or an ISBN first.',
    choose: 'Choose a match to fill in the form.',
    none: 'Nothing was found. Check the title or the ISBN.',
  },
  discover: {
    title: 'Internet search',
    query: 'Title, author or topic',
    search: 'Search',
    provider: 'Where to search',
    providers: { preprints: 'Preprints', books: 'Book index', web: 'Web' },
    start: 'Find a textbook',
    about: {
      preprints: 'Search the preprint archive arXiv, and add a paper to your library with one tap.',
      books: 'Search the book index Open Library.',
      web: 'A general search engine looks through the whole web.',
    },
    inBrowser: 'Search in the browser',
    notSetUp:
      'This search is not set up on your server, so it uses the site’s own page. For results here, ask whoever runs the server to turn on the catalogues, as its README shows.',
    openSite: { preprints: 'Search on arXiv', books: 'Search on Open Library', web: 'Search the web' },
    none: 'Nothing found',
    tryAgain: 'Try fewer words, or another tab.',
    download: (title: string) => `Download ${title}`,
  },
  download: {
    noAddress: 'This file has no address to download from. Try it in your own browser.',
    refused: (site: string, status: number) => `${site} refused the download (${status}).`,
  },
  browser: {
    previous: 'Previous page',
    import: 'Import this file',
    outside: 'Open in your browser',
    importQuestion: 'Import this book?',
    importAnswer: 'Import',
    loading: 'Loading',
    failed: 'The page did not load',
  },
} as const;
