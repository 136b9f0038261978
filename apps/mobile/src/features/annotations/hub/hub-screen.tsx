import { type Annotation, messageOf } from '@reader/core';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { findAnnotations } from '@/data';
import { deleteAnnotations, reportLoadFailure, withAnnotation } from '@/services/annotations';
import { ExportPanel } from '@/services/export-panel';
import { Button, CONTENT_WIDTH, EmptyState, IconButton, Screen, useColours } from '@/ui';
import * as strings from '@/ui/strings';
import { AnnotationEditor } from '../annotation-editor';
import { loadExport } from './exported';
import { FilterBar, FilterPanel } from './filter-controls';
import { type Filters, NO_FILTERS } from './filters';
import { AnnotationCard, BookHeading } from './rows';
import { useFilters } from './use-filters';
import { isInLibrary, useListing } from './use-listing';

const words = strings.annotations.hub;

function toggled(set: ReadonlySet<string> | null, id: string): ReadonlySet<string> {
  const next = new Set(set);
  if (!next.delete(id)) next.add(id);
  return next;
}

export function HubScreen(): ReactElement {
  const { accent } = useColours();
  const { filters, setFilters, query } = useFilters();
  const [folded, setFolded] = useState<ReadonlySet<string>>(new Set());
  const [selected, setSelected] = useState<ReadonlySet<string> | null>(null);
  const [edited, setEdited] = useState<Annotation | null>(null);
  const [panel, setPanel] = useState<'filters' | 'export' | null>(null);
  const { value, latest: listing, error, more, retry } = useListing(query, folded, edited !== null);
  const total = listing?.total ?? 0;
  const isFiltered = Object.values(query).some((value) => value !== undefined);
  const isPanelFiltering = filters.bookId !== '' || filters.date !== 'any';

  const select = useCallback((id: string) => setSelected((now) => toggled(now, id)), []);
  const edit = useCallback((id: string) => withAnnotation(id, setEdited), []);
  const matchingIds = async (): Promise<string[]> =>
    (await findAnnotations(query)).filter(isInLibrary).map(({ id }) => id);

  /** What a filter hides must not stay selected, or it could be deleted unseen. */
  function filterBy(next: Filters): void {
    setFilters(next);
    setSelected(selected && new Set());
  }

  const actions = (
    <>
      {selected ? (
        <>
          <Button
            kind="plain"
            label={selected.size < total ? words.selectAll : words.selectNone}
            onPress={() =>
              selected.size < total
                ? matchingIds().then((ids) => setSelected(new Set(ids)), reportLoadFailure)
                : setSelected(new Set())
            }
          />
          <IconButton
            icon="trash-outline"
            label={strings.common.delete}
            disabled={selected.size === 0}
            onPress={async () => (await deleteAnnotations([...selected])) && setSelected(null)}
          />
        </>
      ) : (
        <>
          <Button kind="plain" label={words.select} disabled={total === 0} onPress={() => setSelected(new Set())} />
          <IconButton
            icon={isPanelFiltering ? 'funnel' : 'funnel-outline'}
            tone={isPanelFiltering ? 'accentText' : undefined}
            label={words.filters}
            onPress={() => setPanel('filters')}
          />
        </>
      )}
      <IconButton
        icon="share-outline"
        label={strings.annotations.exports.title}
        disabled={(selected?.size ?? total) === 0}
        onPress={() => setPanel('export')}
      />
    </>
  );

  function body(): ReactElement {
    if (error !== undefined) {
      return (
        <EmptyState icon="alert-circle-outline" title={words.failed} text={messageOf(error)}>
          <Button kind="primary" label={strings.common.retry} onPress={retry} />
        </EmptyState>
      );
    }
    if (!listing) return <ActivityIndicator color={accent} aria-hidden style={styles.column} />;
    if (total === 0 && !isFiltered && value) {
      return (
        <EmptyState icon="bookmarks-outline" {...words.empty}>
          <Button kind="primary" label={words.toLibrary} onPress={() => router.navigate('/')} />
        </EmptyState>
      );
    }
    return (
      <FlashList
        testID="annotation-list"
        data={listing.rows}
        extraData={selected}
        keyExtractor={(row) => ('annotation' in row ? row.annotation.id : `book:${row.bookId}`)}
        getItemType={(row) => ('annotation' in row ? row.annotation.type : 'book')}
        renderItem={({ item: row }) =>
          'annotation' in row ? (
            <AnnotationCard row={row} isSelected={selected?.has(row.annotation.id)} onSelect={select} onEdit={edit} />
          ) : (
            <BookHeading row={row} onFold={(bookId) => setFolded(toggled(folded, bookId))} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onEndReached={more}
        onEndReachedThreshold={4}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<FilterBar filters={filters} onChange={filterBy} total={total} />}
        ListEmptyComponent={
          <EmptyState icon="funnel-outline" {...words.noMatches}>
            <Button label={words.clearFilters} onPress={() => filterBy(NO_FILTERS)} />
          </EmptyState>
        }
      />
    );
  }

  return (
    <Screen
      title={selected ? words.selected(selected.size) : strings.common.tabs.annotations}
      leading={selected && <IconButton icon="close" label={strings.common.cancel} onPress={() => setSelected(null)} />}
      actions={(total > 0 || isFiltered) && actions}
    >
      <View style={styles.column}>{body()}</View>
      {edited && <AnnotationEditor key={edited.id} opened={edited} onClose={() => setEdited(null)} />}
      {panel === 'filters' && <FilterPanel filters={filters} onChange={filterBy} onClose={() => setPanel(null)} />}
      {panel === 'export' && (
        <ExportPanel
          load={async () => loadExport(selected ? [...selected] : await matchingIds())}
          onClose={() => setPanel(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  list: { paddingBottom: 32 },
});
