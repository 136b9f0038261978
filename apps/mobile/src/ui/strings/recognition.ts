const pages = (count: number): string => `${count} ${count === 1 ? 'page' : 'pages'}`;

export const recognition = {
  title: 'Recognise text',
  explanation: 'Your server reads the picture of each page, so that its text can be selected, searched and spoken.',
  language: 'Language',
  status: (page: string, status: string) => `Page ${page}: ${status}`,
  statuses: {
    layer: 'has its own text',
    none: 'not recognised',
    pending: 'pending',
    done: (words: number) => `done, ${words} ${words === 1 ? 'word' : 'words'}`,
    failed: (cause: string) => `failed. ${cause}`,
  },
  thisPage: 'Recognise this page',
  thisPageAgain: 'Recognise this page again',
  allPages: (count: number) => `Recognise all ${pages(count)} without text`,
  allAgain: (count: number) => `Redo all ${pages(count)} that were recognised`,
  againIn: (count: number, language: string) => `Redo ${pages(count)} in ${language}`,
  retry: (count: number) => `Retry ${pages(count)} that failed`,
  otherLanguage: (language: string) =>
    `It does not read as ${language}. The book is probably in another language: choose it and try again.`,
  poorPrint: 'Too little of it could be read. Its print may be blurred, handwritten or in another language.',
  addLanguage:
    'To add a language, install Tesseract’s data for it on the server and open this again. For Russian on Debian or Ubuntu: apt install tesseract-ocr-rus',
  nothingLeft: 'Every page has text.',
  progress: (finished: number, total: number) => `Recognising ${finished + 1} of ${total}`,
  finished: (done: number, failed: number) => `Recognised ${pages(done)}${failed > 0 ? `; ${failed} failed` : ''}`,
} as const;
