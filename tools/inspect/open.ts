import type { BookDocument } from '@reader/viewer/engine/documents/document.ts';
import type { BookFile } from '@reader/viewer/protocol';
import { fileSource } from './file-source.ts';
import type { Command } from './verb.ts';

export const NEVER_CANCELLED = new AbortController().signal;

const HEADER_BYTES = 1024;

/** Each format's code is loaded only when it is needed: pdf.js alone takes longer to load than a DjVu page to draw. */
export async function openBook({ path, options }: Command): Promise<BookDocument & Pick<BookFile, 'format'>> {
  const source = fileSource(path);
  const header = Buffer.from(await source.read(0, Math.min(HEADER_BYTES, source.size))).toString('latin1');
  if (!header.startsWith('AT&T') && header.includes('%PDF')) {
    const { openPdf } = await import('./pdf.ts');
    return { ...(await openPdf(source, { password: options.password })), format: 'pdf' };
  }
  if (!/^(AT&T|FORM|SDJV)/.test(header)) throw new Error('Unsupported file: it is neither a PDF nor a DjVu');
  const { openDjvuDocument } = await import('@reader/viewer/engine/documents/djvu.ts');
  return { ...(await openDjvuDocument(source)), format: 'djvu' };
}
