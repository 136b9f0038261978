import { existsSync, globSync } from 'node:fs';
import { basename, join } from 'node:path';
import { openBook } from '../inspect/open.ts';
import { CORPUS, SAMPLES } from '../paths.ts';

export const hasCorpus = existsSync(CORPUS);

/** The sample books, and the corpus's books that open without a password. */
export const allBooks = (): string[] => [
  SAMPLES.pdf,
  SAMPLES.djvu,
  ...globSync(join(CORPUS, '{djvu,pdf}', '*'))
    .filter((path) => basename(path) !== 'password.pdf')
    .sort(),
];

export const open = (path: string): ReturnType<typeof openBook> => openBook({ path, rest: [], options: {} });
