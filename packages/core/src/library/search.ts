import { bareIsbn } from './details-form.ts';
import { namesIn } from './groups.ts';
import { tidyName } from './names.ts';
import type { ShelfBook } from './shelf.ts';

export const SEARCH_FIELDS = ['any', 'title', 'author', 'subject', 'publisher', 'tag', 'isbn'] as const;
export const SEARCH_MODES = ['contains', 'startsWith', 'exact'] as const;

export interface LibraryQuery {
  text: string;
  field: (typeof SEARCH_FIELDS)[number];
  mode: (typeof SEARCH_MODES)[number];
}

/** Letters whose mark is not a separate character, and the quotes that phone keyboards curl. */
const PLAIN: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe', ς: 'σ' };

const fold = (text: string): string =>
  tidyName(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđıæœς]/g, (letter) => PLAIN[letter]!)
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');

type Field = Exclude<LibraryQuery['field'], 'any'> | 'sequence';

const valuesIn: Record<Field, (entry: ShelfBook) => readonly string[]> = {
  title: ({ metadata }) => [metadata.title],
  author: namesIn.authors,
  subject: namesIn.subjects,
  sequence: namesIn.sequences,
  publisher: namesIn.publishers,
  tag: namesIn.tags,
  isbn: ({ metadata }) => (metadata.isbn ? [metadata.isbn] : []),
};

const MATCHES: Record<LibraryQuery['mode'], (value: string, wanted: string) => boolean> = {
  contains: (value, wanted) => value.includes(wanted),
  startsWith: (value, wanted) => value.startsWith(wanted),
  exact: (value, wanted) => value === wanted,
};

/** Makes a search of these books, which ignores case and accents and keeps their order. Each text is folded once. */
export function librarySearch(books: readonly ShelfBook[]): (query: LibraryQuery) => readonly ShelfBook[] {
  const columns: Partial<Record<Field, string[][]>> = {};
  const plainFor = (field: Field): ((text: string) => string) => (field === 'isbn' ? bareIsbn : fold);

  return ({ text, field: chosen, mode }) => {
    if (text.trim() === '') return books;
    const fields = chosen === 'any' ? (Object.keys(valuesIn) as Field[]) : [chosen];
    const found = new Uint8Array(books.length);
    for (const field of fields) {
      const plain = plainFor(field);
      const wanted = plain(text);
      if (wanted === '') continue;
      (columns[field] ??= books.map((entry) => valuesIn[field](entry).map(plain))).forEach((values, index) => {
        if (values.some((value) => MATCHES[mode](value, wanted))) found[index] = 1;
      });
    }
    return books.filter((_, index) => found[index]);
  };
}
