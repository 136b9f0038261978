import type { Book } from '@reader/core';
import { newId } from './ids';

export const BOOKS_FOLDER = 'books';
/** Emptied at every start. */
export const TEMPORARY_FOLDER = 'tmp';

export const bookPath = ({ id, format }: Pick<Book, 'id' | 'format'>): string => `${BOOKS_FOLDER}/${id}.${format}`;

export const bookIdOf = (path: string): string => path.slice(BOOKS_FOLDER.length + 1, path.lastIndexOf('.'));

export const coverFolder = (bookId: string): string => `covers/${bookId}`;

export const temporaryPath = (): string => `${TEMPORARY_FOLDER}/${newId()}`;
