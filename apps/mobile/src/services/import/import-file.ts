import {
  type Book,
  extractedDetails,
  formatByContent,
  formatByName,
  lacksTitle,
  MAX_BOOK_BYTES,
  metadataOf,
  SIGNATURE_WINDOW,
  signatureMismatch,
  type UnsupportedCause,
} from '@reader/core';
import { attachBookFile, currentCatalogue } from '@/data';
import { files } from '@/platform/files';
import type { IncomingFile } from '@/platform/incoming-file';
import { ask } from '@/ui';
import * as strings from '@/ui/strings';
import { findTwins } from './book-hashes';
import { probeFile, titleOnFirstPage } from './probe-file';
import { shelveBook } from './shelve-book';

const words = strings.importing;

export type ImportSource = IncomingFile;

export type ImportOutcome =
  | { status: 'done'; bookId: string; attached?: boolean }
  | { status: 'skipped' | 'cancelled' }
  | { status: 'failed'; cause: string };

export type ImportProgress = { status: 'queued' | 'extracting' } | { status: 'copying'; bytes: number };

const unsupported = (cause: UnsupportedCause): Error => new Error(words.unsupported(words.causes[cause]));

function namedFormat(name: string): Book['format'] {
  const check = formatByName(name);
  if ('unsupported' in check) throw unsupported(check.unsupported);
  return check.format;
}

async function wantsBoth(name: string, twin: Book): Promise<boolean> {
  const { title } = metadataOf(twin, currentCatalogue().metadata[twin.id]);
  const answer = await ask({
    title: words.duplicate.title,
    text: words.duplicate.text(name, title),
    answers: [
      { value: 'skip', label: words.duplicate.skip },
      { value: 'keep', label: words.duplicate.keep },
    ],
  });
  return answer === 'keep';
}

/** Takes one file through the temporary `path` into the library. It throws what the reader should be told. */
export async function importFile(
  source: ImportSource,
  path: string,
  signal: AbortSignal,
  report: (progress: ImportProgress) => void,
): Promise<ImportOutcome> {
  const named = source.unnamed ? null : namedFormat(source.name);
  if ((source.size ?? 0) > MAX_BOOK_BYTES) throw new Error(words.tooLarge);

  report({ status: 'copying', bytes: 0 });
  await source.copyTo(path, { signal, onProgress: (bytes) => report({ status: 'copying', bytes }) });
  const size = (await files.size(path)) ?? 0;
  if (size > MAX_BOOK_BYTES) throw new Error(words.tooLarge);
  if (size < (source.size ?? 0)) throw new Error(words.cutShort);

  report({ status: 'extracting' });
  const head = size > 0 ? await files.readRange(path, 0, SIGNATURE_WINDOW) : new Uint8Array();
  const format = named ?? formatByContent(head);
  if (format !== 'pdf' && format !== 'djvu') throw unsupported('wrong-extension');
  const mismatch = signatureMismatch(format, head);
  if (mismatch) throw unsupported(mismatch);

  const { sha256, notDownloaded, duplicate } = await findTwins({ path, size }, signal);
  if (notDownloaded) {
    await attachBookFile(notDownloaded, path);
    return { status: 'done', bookId: notDownloaded.id, attached: true };
  }
  if (duplicate && !(await wantsBoth(source.name, duplicate))) return { status: 'skipped' };

  const probe = await probeFile({ path, size, format }, source.name, signal);
  const fileName = named ? source.name : `${source.name}.${format}`;
  const facts = { fileName, format, sizeBytes: size, sha256, ...(duplicate && { isCopy: true }) };
  const file = { path, size, format, password: probe.password };
  const titles = lacksTitle(probe.metadata, fileName) ? [source.title ?? (await titleOnFirstPage(file, signal))] : [];
  const details = extractedDetails(probe.metadata, fileName, titles);
  return { status: 'done', bookId: await shelveBook(path, facts, details, probe) };
}
