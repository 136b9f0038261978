import type { ReactElement } from 'react';
import { openAddPanel } from '@/services/import/add-panel';
import { importSamples } from '@/services/import/device-import';
import { ALL_BOOKS, shelfScope } from '@/services/routes/shelf-scope';
import { Button, EmptyState } from '@/ui';
import * as strings from '@/ui/strings';
import { subfoldersOf } from './subfolders';
import { UnreadableNotice } from './unreadable-notice';
import type { Shelf } from './use-shelf';

const { empty, emptyScope, search } = strings.library;

export function EmptyLibrary(): ReactElement {
  return (
    <>
      <UnreadableNotice />
      <EmptyState icon="book-outline" title={empty.title} text={empty.text}>
        <Button kind="primary" icon="add" label={strings.importing.title} onPress={openAddPanel} />
        <Button kind="plain" label={empty.samples} onPress={importSamples} />
      </EmptyState>
    </>
  );
}

/** The library has books, but none in this group or for this search. */
export function EmptyShelf({ shelf }: { shelf: Shelf }): ReactElement | null {
  const { scope, searching } = shelf;
  if (subfoldersOf(shelf).length > 0) return null;
  if (searching) return <EmptyState icon="search-outline" title={search.none} text={search.noneText} />;
  return (
    <EmptyState icon="albums-outline" title={emptyScope.title} text={emptyScope.text[scope.kind]}>
      <Button label={emptyScope.action} onPress={() => shelfScope.set(ALL_BOOKS)} />
    </EmptyState>
  );
}
