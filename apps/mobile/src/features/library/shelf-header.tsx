import { bookToResume, type LibraryQuery } from '@reader/core';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ALL_BOOKS, scopeName, shelfScope } from '@/services/routes/shelf-scope';
import {
  Field,
  GUTTER,
  Icon,
  IconButton,
  optionsOf,
  PickerField,
  radii,
  Text,
  themedStyles,
  TOUCH_TARGET,
  Touchable,
} from '@/ui';
import * as strings from '@/ui/strings';
import { ResumeCard } from './resume-card';
import { Subfolders } from './subfolders';
import { renameTagAsked } from './tag-actions';
import { UnreadableNotice } from './unreadable-notice';
import type { Shelf } from './use-shelf';

const { search, groups, view } = strings.library;

const TABS = ['all', 'reading', 'new', 'read'] as const;

interface Props {
  shelf: Shelf;
  query: LibraryQuery;
  canDrag: boolean;
  onQuery(query: LibraryQuery): void;
}

/** What scrolls above the books: the resume card, the search and the choice of group. */
export function ShelfHeader({ shelf, query, canDrag, onQuery }: Props): ReactElement {
  const styles = useStyles();
  const [pickersOpen, setPickersOpen] = useState(false);
  const resume = useMemo(() => bookToResume(shelf.books), [shelf.books]);

  function endSearch(): void {
    setPickersOpen(false);
    onQuery({ ...query, text: '' });
  }

  return (
    <View>
      <UnreadableNotice />
      <View style={styles.header}>
        {resume && !shelf.searching && <ResumeCard entry={resume} />}
        <View>
          <Field
            hideLabel
            icon="search"
            label={search.label}
            value={query.text}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            style={styles.search}
            onFocus={() => setPickersOpen(true)}
            onChangeText={(text) => onQuery({ ...query, text })}
          />
          {(pickersOpen || shelf.searching) && (
            <IconButton
              icon="close-circle"
              size={18}
              tone="muted"
              label={search.clear}
              onPress={endSearch}
              style={styles.clear}
            />
          )}
        </View>
        {(pickersOpen || shelf.searching) && (
          <View style={styles.pickers}>
            <PickerField
              label={search.field}
              options={optionsOf(search.fields)}
              value={query.field}
              onChange={(field) => onQuery({ ...query, field })}
            />
            <PickerField
              label={search.mode}
              options={optionsOf(search.modes)}
              value={query.mode}
              onChange={(mode) => onQuery({ ...query, mode })}
            />
          </View>
        )}
        {!shelf.searching && <ScopeBar shelf={shelf} />}
        <Text variant="caption" tone="muted" aria-live="polite">
          {strings.library.books(shelf.shown.length)}
          {canDrag && ` · ${view.dragHint}`}
        </Text>
      </View>
      <Subfolders shelf={shelf} />
    </View>
  );
}

/** Tabs for the groups used every day. Any other group or folder shows as a chip that leads back to them. */
function ScopeBar({ shelf: { scope, folders } }: { shelf: Shelf }): ReactElement {
  const styles = useStyles();
  if (!TABS.some((kind) => kind === scope.kind)) {
    return (
      <View style={styles.chip}>
        <Icon name={scope.kind === 'folder' ? 'folder' : 'funnel'} size={16} tone="accentText" />
        <Text role="heading" variant="strong" tone="accentText" numberOfLines={1} style={styles.chipName}>
          {scopeName(scope, folders)}
        </Text>
        {scope.kind === 'facet' && scope.facet === 'tags' && (
          <IconButton
            icon="create-outline"
            size={18}
            tone="accentText"
            label={strings.library.tags.rename}
            onPress={() => void renameTagAsked(scope.name)}
          />
        )}
        <IconButton
          icon="close"
          size={18}
          tone="accentText"
          label={groups.showAll}
          onPress={() => shelfScope.set(ALL_BOOKS)}
        />
      </View>
    );
  }
  return (
    <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
      {TABS.map((kind) => (
        <Touchable
          key={kind}
          role="tab"
          aria-selected={kind === scope.kind}
          onPress={() => shelfScope.set({ kind })}
          style={[styles.tab, kind === scope.kind && styles.chosenTab]}
        >
          <Text variant="button" tone={kind === scope.kind ? 'accentText' : 'muted'}>
            {kind === 'all' ? groups.allTab : groups.names[kind]}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  header: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8, gap: 10 },
  search: { paddingRight: TOUCH_TARGET },
  clear: { position: 'absolute', right: 0 },
  pickers: { flexDirection: 'row', gap: 10 },
  tabs: { flexGrow: 1, borderBottomWidth: 1, borderColor: colours.border },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginBottom: -1,
    paddingHorizontal: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  chosenTab: { borderColor: colours.accent },
  chip: {
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radii.field,
    backgroundColor: colours.accentTint,
  },
  chipName: { flex: 1 },
}));
