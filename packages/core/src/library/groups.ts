import { compareNames, nameKey } from './names.ts';
import { type ShelfBook, sortShelf } from './shelf.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const RECENT_DAYS = 30;
const NEW_DAYS = 14;
const POPULAR_COUNT = 50;

/** The groups that open into a list of names. */
export const FACETS = ['authors', 'subjects', 'sequences', 'publishers', 'tags'] as const;
export type Facet = (typeof FACETS)[number];

/** The groups that a rule fills. */
export const RULE_GROUPS = ['reading', 'new', 'recent', 'popular', 'read'] as const;
export type RuleGroup = (typeof RULE_GROUPS)[number];

/** The part of the library that the shelf shows. */
export type Scope =
  { kind: 'all' | RuleGroup } | { kind: 'folder'; id: string | null } | { kind: 'facet'; facet: Facet; name: string };

const asList = (name: string | null): string[] => (name ? [name] : []);

export const namesIn: Record<Facet, (entry: ShelfBook) => readonly string[]> = {
  authors: ({ metadata }) => metadata.authors,
  subjects: ({ metadata }) => metadata.subjects,
  sequences: ({ metadata }) => asList(metadata.sequence),
  publishers: ({ metadata }) => asList(metadata.publisher),
  tags: ({ tags }) => tags,
};

/** Popular is a ranking, Recent a history and a sequence is numbered, so they ignore the shelf's sort. */
export const hasOwnOrder = (scope: Scope): boolean =>
  scope.kind === 'popular' || scope.kind === 'recent' || (scope.kind === 'facet' && scope.facet === 'sequences');

/** Keeps the order of `books`, unless the scope has its own. */
export function booksIn(books: readonly ShelfBook[], scope: Scope, now: number): readonly ShelfBook[] {
  const daysAgo = (days: number): string => new Date(now - days * DAY_MS).toISOString();
  switch (scope.kind) {
    case 'all':
      return books;
    case 'folder':
      return books.filter(({ folderId }) => folderId === scope.id);
    case 'popular':
      return books
        .filter(({ book }) => book.openCount > 0)
        .sort((a, b) => b.book.openCount - a.book.openCount)
        .slice(0, POPULAR_COUNT);
    case 'recent': {
      const since = daysAgo(RECENT_DAYS);
      return sortShelf(
        books.filter(({ book }) => book.lastOpenedAt !== null && book.lastOpenedAt >= since),
        'lastOpened',
      );
    }
    case 'new': {
      const since = daysAgo(NEW_DAYS);
      return books.filter(({ book }) => book.addedAt >= since);
    }
    case 'read':
    case 'reading':
      return books.filter(({ book }) => book.status === scope.kind);
    case 'facet': {
      const key = nameKey(scope.name);
      const found = books.filter((entry) => namesIn[scope.facet](entry).some((name) => nameKey(name) === key));
      const numberOf = ({ metadata }: ShelfBook): number => metadata.sequenceNo ?? Number.MAX_SAFE_INTEGER;
      return hasOwnOrder(scope) ? found.sort((a, b) => numberOf(a) - numberOf(b)) : found;
    }
  }
}

/** The names in a group, in order, each with its number of books. */
export function facetNames(books: readonly ShelfBook[], facet: Facet): { name: string; count: number }[] {
  const byKey = new Map<string, { name: string; count: number }>();
  for (const entry of books) {
    for (const name of namesIn[facet](entry)) {
      const key = nameKey(name);
      const known = byKey.get(key);
      if (known) known.count++;
      else byKey.set(key, { name, count: 1 });
    }
  }
  return [...byKey.values()].sort((a, b) => compareNames(a.name, b.name));
}
