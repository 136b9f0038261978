import {
  booksIn,
  type Facet,
  facetNames,
  FACETS,
  type Folder,
  folderTree,
  RULE_GROUPS,
  type Scope,
} from '@reader/core';
import { scopeKey } from '@/services/routes/shelf-scope';
import type { IconName } from '@/ui';
import * as strings from '@/ui/strings';
import type { Shelf } from './use-shelf';

const { groups, folders: folderWords } = strings.library;

export const GROUP_ICONS: Record<keyof typeof groups.names, IconName> = {
  all: 'library-outline',
  reading: 'book-outline',
  new: 'sparkles-outline',
  recent: 'time-outline',
  popular: 'flame-outline',
  read: 'checkmark-done-outline',
  authors: 'people-outline',
  subjects: 'shapes-outline',
  sequences: 'layers-outline',
  publishers: 'business-outline',
  tags: 'pricetags-outline',
};

export interface ScopeRow {
  kind: 'scope';
  scope: Scope;
  label: string;
  count: number;
  depth: number;
  icon?: IconName;
  folder?: Folder;
}

export type SidebarRow = { key: string } & (
  ScopeRow | { kind: 'facet'; facet: Facet } | { kind: 'folders' | 'divider' | 'none' }
);

const scopeRow = (row: Omit<ScopeRow, 'kind'>): SidebarRow => ({ key: scopeKey(row.scope), kind: 'scope', ...row });

/** One flat list, since a group can open into thousands of names. */
export function sidebarRows({ books, folders }: Pick<Shelf, 'books' | 'folders'>, open: Facet | null): SidebarRow[] {
  const ruleRows = (['all', ...RULE_GROUPS] as const).map((kind) => {
    const count = booksIn(books, { kind }, Date.now()).length;
    return scopeRow({ scope: { kind }, label: groups.names[kind], icon: GROUP_ICONS[kind], count, depth: 0 });
  });

  const facetRows = FACETS.flatMap((facet): SidebarRow[] => {
    const heading: SidebarRow = { key: facet, kind: 'facet', facet };
    if (facet !== open) return [heading];
    const names = facetNames(books, facet).map(({ name, count }) =>
      scopeRow({ scope: { kind: 'facet', facet, name }, label: name, count, depth: 2 }),
    );
    return names.length > 0 ? [heading, ...names] : [heading, { key: 'none', kind: 'none' }];
  });

  const counts = new Map<string | null, number>();
  for (const { folderId } of books) counts.set(folderId, (counts.get(folderId) ?? 0) + 1);
  const folderRow = (folder: Folder | undefined, depth: number): SidebarRow =>
    scopeRow({
      scope: { kind: 'folder', id: folder?.id ?? null },
      label: folder?.name ?? folderWords.root,
      icon: folder ? 'folder-outline' : 'home-outline',
      count: counts.get(folder?.id ?? null) ?? 0,
      depth,
      folder,
    });

  return [
    ...ruleRows,
    { key: 'divider', kind: 'divider' },
    ...facetRows,
    { key: 'folders', kind: 'folders' },
    folderRow(undefined, 0),
    ...folderTree(folders).map(({ item, depth }) => folderRow(item, depth)),
  ];
}
