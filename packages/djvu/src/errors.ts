export type DjvuErrorCode =
  'not-djvu' | 'pages-in-other-files' | 'secure-djvu' | 'incomplete' | 'damaged' | 'over-limit';

export class DjvuError extends Error {
  readonly code: DjvuErrorCode;

  constructor(code: DjvuErrorCode, message: string) {
    super(message);
    this.name = 'DjvuError';
    this.code = code;
  }
}
