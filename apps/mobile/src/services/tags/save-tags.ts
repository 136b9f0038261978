import { tagBook } from '@reader/core';
import { currentCatalogue, saveRecords } from '@/data';
import { newId } from '@/platform/ids';

export const saveTags = (bookId: string, names: readonly string[]): void =>
  saveRecords(tagBook(currentCatalogue(), bookId, names, newId));
