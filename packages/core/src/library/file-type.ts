import type { Book } from '../records/index.ts';
import { extensionOf } from './file-names.ts';

/** Android reads a file by 32-bit offsets. */
export const MAX_BOOK_BYTES = 2 ** 31 - 1;
/** Some PDFs carry a few bytes before their header. */
export const SIGNATURE_WINDOW = 1024;

export const BOOK_MIME_TYPES = { pdf: 'application/pdf', djvu: 'image/vnd.djvu' } as const;

export type UnsupportedCause =
  'wrong-extension' | 'djv-extension' | 'empty' | 'web-page' | 'really-pdf' | 'really-djvu' | 'not-pdf' | 'not-djvu';

export type TypeCheck = { format: Book['format'] } | { unsupported: UnsupportedCause };

/** Needs only the name, so that a wrong file is refused before it is copied. */
export function formatByName(fileName: string): TypeCheck {
  const extension = extensionOf(fileName);
  if (extension === '.pdf') return { format: 'pdf' };
  if (extension === '.djvu') return { format: 'djvu' };
  return { unsupported: extension === '.djv' ? 'djv-extension' : 'wrong-extension' };
}

const asText = (head: Uint8Array): string => String.fromCharCode(...head.subarray(0, SIGNATURE_WINDOW));

/** What the first `SIGNATURE_WINDOW` bytes say, whatever the name. */
export function formatByContent(head: Uint8Array): Book['format'] | 'web-page' | null {
  const text = asText(head);
  if (text.startsWith('AT&TFORM')) return 'djvu';
  if (text.includes('%PDF')) return 'pdf';
  return /<(!doctype html|html|head|body)\b/i.test(text) ? 'web-page' : null;
}

/** Why a file is not what its name says, or null if it is. */
export function signatureMismatch(format: Book['format'], head: Uint8Array): UnsupportedCause | null {
  if (head.length === 0) return 'empty';
  const found = formatByContent(head);
  if (found === format) return null;
  if (found === null) return `not-${format}`;
  return found === 'web-page' ? found : `really-${found}`;
}

/** For the kinds of picture that every device can show as a cover, and null for anything else. */
export function pictureExtension(head: Uint8Array): string | null {
  const text = asText(head);
  if (text.startsWith('\xff\xd8\xff')) return '.jpg';
  if (text.startsWith('\x89PNG')) return '.png';
  return text.startsWith('RIFF') && text.startsWith('WEBP', 8) ? '.webp' : null;
}
