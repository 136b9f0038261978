import { join } from 'node:path';

/** An absolute path, from parts relative to the project's root. */
export const fromRoot = (...parts: string[]): string => join(import.meta.dirname, '..', ...parts);

/** Real books kept beside the checkout. Tests that need them skip when the folder is absent. */
export const CORPUS = fromRoot('..', 'shared', 'corpus');
