import type { Book } from '@reader/core';
import { newId } from './ids';

export const BOOKS_FOLDER = 'books';
export const COVERS_FOLDER = 'covers';
/** Emptied at every start. */
export const TEMPORARY_FOLDER = 'tmp';

export const bookPath = ({ id, format }: Pick<Book, 'id' | 'format'>): string => `${BOOKS_FOLDER}/${id}.${format}`;

export const temporaryPath = (): string => `${TEMPORARY_FOLDER}/${newId()}`;
