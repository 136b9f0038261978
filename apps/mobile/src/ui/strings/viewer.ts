import type { FailureCode, SurfaceText } from '@reader/viewer/protocol';

export const viewer = {
  title: 'Book pages',
  surface: {
    pageName: 'Page {page} of {count}',
    nextPage: 'Next page',
    previousPage: 'Previous page',
    pageMissing: 'This page is missing: the file ends before it.',
    pageDamaged: 'This page is damaged and can’t be shown.',
    pageTooLarge: 'This page is too large or too detailed to be shown.',
    pageTooSlow: 'This page takes too long to draw, so it was left out.',
    pageFailed: 'This page could not be shown.',
    showDrawing: 'Show the drawing on the printed page',
    enlarge: 'Enlarge',
  } satisfies SurfaceText,
  comments: { one: 'Comment', several: 'Comments' },
  failures: {
    'password-needed': 'This PDF needs a password.',
    'password-wrong': 'Wrong password.',
    incomplete: 'The file is incomplete. Its download may have been cut short.',
    damaged: 'The file is damaged.',
    'pages-in-other-files': 'This is only the index of a DjVu book: its pages are in other files.',
    'secure-djvu': 'This is a Secure DjVu file, which only its publisher’s program can open.',
    'over-limit': 'The file is beyond what this reader can handle.',
    'too-slow': 'The file takes too long to read, so it was stopped.',
    unreadable: 'The file could not be read.',
    'invalid-pattern': 'Invalid pattern',
    'search-too-slow': 'That pattern takes too long, so the search was stopped. Try a simpler one.',
    cancelled: 'Cancelled.',
    'viewer-stopped': 'The page viewer stopped. The device may be short of memory.',
    'viewer-too-old':
      'This device’s web engine is too old to show books. Update Android System WebView, or iOS, and start the app again.',
    internal: 'Something went wrong in the page viewer.',
  } satisfies Record<FailureCode, string>,
} as const;
