import type { ReactElement } from 'react';
import { importSamples } from '@/features/import/device-import';
import { openAddSheet } from '@/features/import/import-host';
import { Button, EmptyState } from '@/ui';
import * as strings from '@/ui/strings';
import { ALL_BOOKS, shelfScope } from './shelf-scope';
import { UnreadableNotice } from './storage-notices';
import type { Shelf } from './use-shelf';

const { empty, emptyScope, search } = strings.library;

export function EmptyLibrary(): ReactElement {
  return (
    <>
      <UnreadableNotice />
      <EmptyState icon="book-outline" title={empty.title} text={empty.text}>
        <Button kind="primary" icon="add" label={strings.importing.title} onPress={openAddSheet} />
        <Button kind="plain" label={empty.samples} onPress={importSamples} />
      </EmptyState>
    </>
  );
}

/** The library has books, but none in this group or for this search. */
export function EmptyShelf({ shelf: { scope, searching } }: { shelf: Shelf }): ReactElement {
  if (searching) return <EmptyState icon="search-outline" title={search.none} text={search.noneText} />;
  return (
    <EmptyState icon="albums-outline" title={emptyScope.title} text={emptyScope.text[scope.kind]}>
      <Button label={emptyScope.action} onPress={() => shelfScope.set(ALL_BOOKS)} />
    </EmptyState>
  );
}
