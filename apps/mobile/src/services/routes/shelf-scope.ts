import { type Catalogue, live, type Scope } from '@reader/core';
import { observable } from '@/ui';
import * as strings from '@/ui/strings';

export const ALL_BOOKS: Scope = { kind: 'all' };

/** The folder or group that the shelf shows. Every start shows all books. */
export const shelfScope = observable<Scope>(ALL_BOOKS);

/** What is typed in the library's search field. */
export const shelfSearchText = observable('');

/** A search covers the whole library, so it ends when a folder or group is chosen. */
export function showOnShelf(scope: Scope): void {
  shelfScope.set(scope);
  shelfSearchText.set('');
}

export const scopeKey = (scope: Scope): string => Object.values(scope).join('/');

export function scopeName(scope: Scope, folders: Catalogue['folder']): string {
  const { groups, folders: folderWords } = strings.library;
  if (scope.kind === 'folder') return live(folders[scope.id ?? ''])?.name ?? folderWords.root;
  return scope.kind === 'facet' ? `${groups.names[scope.facet]} › ${scope.name}` : groups.names[scope.kind];
}
