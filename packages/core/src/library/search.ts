import { bareIsbn } from './details-form.ts';
import { namesIn } from './groups.ts';
import type { ShelfBook } from './shelf.ts';

export interface LibraryQuery {
  text: string;
  field: 'any' | 'title' | 'author' | 'subject' | 'publisher' | 'tag' | 'isbn';
  mode: 'contains' | 'startsWith' | 'exact';
}

/** Letters whose mark is not a separate character, and the quotes that phone keyboards curl. */
// prettier-ignore
const PLAIN: Record<string, string> = {
  ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe', ς: 'σ', '‘': "'", '’': "'", '“': '"', '”': '"',
};

const SPECIAL = /[\u0300-\u036fßøłđıæœς‘’“”]/g;

/** Without case or accents. */
export function searchKey(text: string): string {
  const lower = /^[ -~]*$/.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(SPECIAL, (special) => PLAIN[special] ?? '');
  return lower.replace(/\s\s+|[^\S ]/g, ' ').trim();
}

type Field = Exclude<LibraryQuery['field'], 'any'> | 'sequence' | 'year' | 'fileName';

const valuesIn: Record<Field, (entry: ShelfBook) => readonly string[]> = {
  title: ({ metadata }) => [metadata.title],
  author: namesIn.authors,
  subject: namesIn.subjects,
  sequence: namesIn.sequences,
  publisher: namesIn.publishers,
  tag: namesIn.tags,
  year: ({ metadata }) => (metadata.year === null ? [] : [String(metadata.year)]),
  fileName: ({ book }) => [book.fileName],
  isbn: ({ metadata }) => (metadata.isbn ? [metadata.isbn] : []),
};

const MATCHES: Record<LibraryQuery['mode'], (value: string, wanted: string) => boolean> = {
  contains: (value, wanted) => value.includes(wanted),
  startsWith: (value, wanted) => value.startsWith(wanted),
  exact: (value, wanted) => value === wanted,
};

/** The sign in C# is part of its name. */
const PUNCTUATION = /(?!#)\p{P}/gu;

/** Makes a search of these books, which ignores case and accents and keeps their order. Each text is folded once. */
export function librarySearch(books: readonly ShelfBook[]): (query: LibraryQuery) => readonly ShelfBook[] {
  const columns: Partial<Record<Field, string[][]>> = {};
  const texts: Partial<Record<LibraryQuery['field'], string[]>> = {};
  const keys = new Map<string, string>();
  function keyOnce(text: string): string {
    const key = keys.get(text) ?? searchKey(text);
    keys.set(text, key);
    return key;
  }
  const keyIn = (field: Field): ((text: string) => string) => (field === 'isbn' ? bareIsbn : keyOnce);
  const columnOf = (field: Field): string[][] =>
    (columns[field] ??= books.map((entry) => valuesIn[field](entry).map(keyIn(field))));

  return ({ text, field: chosen, mode }) => {
    if (text.trim() === '') return books;
    const fields = chosen === 'any' ? (Object.keys(valuesIn) as Field[]) : [chosen];
    const found = new Uint8Array(books.length);
    for (const field of fields) {
      const wanted = keyIn(field)(text);
      if (wanted === '') continue;
      columnOf(field).forEach((values, index) => {
        if (values.some((value) => MATCHES[mode](value, wanted))) found[index] = 1;
      });
    }
    // People type a surname and a word of the title, in any order, and space initials their own way.
    const words =
      mode === 'contains' && chosen !== 'isbn' ? searchKey(text).replace(PUNCTUATION, ' ').match(/\S+/g) : null;
    if (words) {
      texts[chosen] ??= books.map((_, index) =>
        fields
          .map((field) => columnOf(field)[index]!.join(' '))
          .join(' ')
          .replace(PUNCTUATION, ''),
      );
      texts[chosen].forEach((all, index) => {
        if (words.every((word) => all.includes(word))) found[index] = 1;
      });
    }
    return books.filter((_, index) => found[index]);
  };
}
