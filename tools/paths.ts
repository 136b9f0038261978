import { join } from 'node:path';

/** An absolute path, from parts relative to the project's root. */
export const fromRoot = (...parts: string[]): string => join(import.meta.dirname, '..', ...parts);

/** Real books kept beside the checkout. Tests that need them skip when the folder is absent. */
export const CORPUS = fromRoot('..', 'shared', 'corpus');

/** Our own book in four forms, made by `npm run samples`. The app offers the first three. */
export const SAMPLES = {
  pdf: fromRoot('apps/mobile/assets/samples/sample-typeset.pdf'),
  djvu: fromRoot('apps/mobile/assets/samples/sample-pages.djvu'),
  scan: fromRoot('apps/mobile/assets/samples/sample-spreads.djvu'),
  scanWithText: fromRoot('e2e/fixtures/sample-spreads-with-text.djvu'),
};

/** The sample's first page, encrypted by the same command. */
export const LOCKED = { path: fromRoot('e2e/fixtures/locked.pdf'), password: 'openpassword' };
