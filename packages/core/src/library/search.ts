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

function fold(text: string): string {
  const lower = /^[ -~]*$/.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(SPECIAL, (special) => PLAIN[special] ?? '');
  return lower.replace(/\s\s+|[^\S ]/g, ' ').trim();
}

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
  const folded = new Map<string, string>();
  function foldOnce(text: string): string {
    const plain = folded.get(text) ?? fold(text);
    folded.set(text, plain);
    return plain;
  }

  return ({ text, field: chosen, mode }) => {
    if (text.trim() === '') return books;
    const fields = chosen === 'any' ? (Object.keys(valuesIn) as Field[]) : [chosen];
    const found = new Uint8Array(books.length);
    for (const field of fields) {
      const plain = field === 'isbn' ? bareIsbn : foldOnce;
      const wanted = plain(text);
      if (wanted === '') continue;
      (columns[field] ??= books.map((entry) => valuesIn[field](entry).map(plain))).forEach((values, index) => {
        if (values.some((value) => MATCHES[mode](value, wanted))) found[index] = 1;
      });
    }
    return books.filter((_, index) => found[index]);
  };
}
