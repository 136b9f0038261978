import type { SearchQuery } from '@reader/pages';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePlugIns } from '@/reader/plug-ins';
import { useReading } from '@/reader/reading';
import type { SearchState } from '@/reader/search';
import {
  Choices,
  Field,
  fonts,
  GUTTER,
  optionsOf,
  ProgressBar,
  radii,
  Panel,
  Text,
  themedStyles,
  TOUCH_TARGET,
  Touchable,
  typeScale,
} from '@/ui';
import * as strings from '@/ui/strings';
import { type SectionFinder, useSections } from '../contents/use-contents';
import { useHitSection } from './use-hit-section';
import { type Result, useResults } from './use-results';

export const LONGEST_QUERY = 500;

/** A narrower screen needs three lines to reach the match. */
const TWO_LINES_FROM = 380;
const ROWS_ON_SCREEN = 12;
/** A strip of the row before shows that the list goes on upward. */
const ROW_ABOVE_SHOWN = 24;

const text = strings.reader.search;
const modes = optionsOf<SearchQuery['mode']>(text.modes);

function Status({ query, outcome, hits }: SearchState): ReactElement {
  const { pages } = useReading();
  const sheets = pages.sheets.length;

  function words(): [status: string, hint?: string] {
    if (outcome.name === 'idle') return ['', text.hints[query.mode]];
    if (outcome.name === 'running') return [text.searching(hits.length)];
    if (outcome.name === 'failed') return [outcome.cause];
    if (outcome.stoppedAtLimit) return [text.stopped];
    const { sheetsUnreadable } = outcome;
    if (hits.length === 0 && sheetsUnreadable > outcome.sheetsWithText / 2)
      return [text.unreadable, text.unreadableHint];
    if (sheetsUnreadable > 0)
      return [hits.length > 0 ? text.found(hits.length) : text.none, text.partlyUnreadable(sheetsUnreadable)];
    if (outcome.sheetsWithText === 0) return [text.noText, text.noTextHint];
    const hint = outcome.sheetsWithText < sheets / 2 ? text.partlyText(outcome.sheetsWithText, sheets) : undefined;
    return [hits.length > 0 ? text.found(hits.length) : text.none, hint];
  }

  const [status, hint] = words();
  return (
    <View role="status" aria-live="polite">
      {status ? (
        <Text variant="button" tone={outcome.name === 'failed' ? 'error' : 'text'}>
          {status}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface RowProps {
  result: Result;
  current: boolean;
  sectionAt: SectionFinder;
}

function ResultRow({ result: { hit, page }, current, sectionAt }: RowProps): ReactElement {
  const styles = useStyles();
  const { pages, search, leaveFor, close } = useReading();
  const section = useHitSection(hit, sectionAt);
  // Rows of one height let the list open exactly at any of them.
  const { width, fontScale } = useWindowDimensions();
  const lines = width / fontScale < TWO_LINES_FROM ? 3 : 2;
  function show(): void {
    close();
    leaveFor(page);
    search.mark(hit);
  }
  return (
    <Touchable testID="search-result" style={[styles.result, current && styles.current]} onPress={show}>
      <View style={styles.where}>
        <Text variant="section" tone="muted">
          {strings.reader.page(pages.nameAt({ sheet: hit.sheet, x: hit.x, y: 0.5 }))}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1} style={styles.field}>
          {section}
        </Text>
      </View>
      <Text variant="quote" numberOfLines={lines} style={{ minHeight: lines * typeScale.quote.lineHeight * fontScale }}>
        {hit.before}
        <Text variant="quote" tone="accentText" style={styles.match}>
          {hit.match}
        </Text>
        {hit.after}
      </Text>
    </Touchable>
  );
}

/** It opens at the hit last shown on this page, or else at the first from this page on, once the search has got there. */
function ResultList({ results, current, outcome }: SearchState & { results: Result[] }): ReactElement {
  const { page } = useReading();
  const sectionAt = useSections();
  const list = useRef<FlashListRef<Result>>(null);
  const shown = results.findIndex((each) => each.hit === current && each.page === page);
  const ahead = shown >= 0 ? shown : results.findIndex((each) => each.page >= page);
  const start = ahead >= 0 ? ahead : outcome.name === 'running' ? null : results.length - 1;
  const [isLoaded, setLoaded] = useState(false);
  const isPlaced = useRef(false);
  useEffect(() => {
    if (!isLoaded || start === null || isPlaced.current) return;
    // The rows after it must be there too, or the list can't bring it to the top.
    isPlaced.current = outcome.name !== 'running' || results.length > start + ROWS_ON_SCREEN;
    if (start > 0) void list.current?.scrollToIndex({ index: start, viewOffset: -ROW_ABOVE_SHOWN });
  }, [isLoaded, start, outcome.name, results.length]);
  return (
    <FlashList
      ref={list}
      data={results}
      extraData={[current, sectionAt]}
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ hit }) => `${hit.sheet} ${hit.start}`}
      renderItem={({ item }) => <ResultRow result={item} current={item.hit === current} sectionAt={sectionAt} />}
      onLoad={() => setLoaded(true)}
      onScrollBeginDrag={() => (isPlaced.current = true)}
    />
  );
}

export function SearchPanel(): ReactElement {
  const styles = useStyles();
  const { search, pages, close } = useReading();
  const { results, ...state } = useResults();
  const { query, outcome } = state;
  // Pages may have been recognised since a search came up empty.
  useEffect(() => {
    if (search.state.get().hits.length === 0) search.run();
  }, [search]);
  const { MissingText } = usePlugIns();
  const lacksText =
    outcome.name === 'done' &&
    !outcome.stoppedAtLimit &&
    (outcome.sheetsWithText < pages.sheets.length / 2 || outcome.sheetsUnreadable > 0);
  return (
    <Panel tall title={text.title} onClose={close}>
      <View style={styles.form}>
        <View style={styles.row}>
          <Field
            hideLabel
            autoFocus={results.length === 0 && outcome.name !== 'running'}
            icon="search-outline"
            label={text.label}
            value={query.text}
            maxLength={LONGEST_QUERY}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            containerStyle={styles.field}
            onChangeText={(typed) => search.edit({ text: typed })}
            onSubmitEditing={search.run}
          />
          <Touchable
            role="switch"
            aria-label={text.matchCase}
            aria-checked={query.matchCase}
            style={[styles.toggle, query.matchCase && styles.toggled]}
            onPress={() => search.edit({ matchCase: !query.matchCase })}
          >
            <Text variant="strong" tone={query.matchCase ? 'accentText' : 'muted'}>
              {text.matchCaseSign}
            </Text>
          </Touchable>
        </View>
        <Choices label={text.mode} options={modes} value={query.mode} onChange={(mode) => search.edit({ mode })} />
        <Status {...state} />
        {lacksText && MissingText && <MissingText />}
      </View>
      <View style={styles.progress}>
        {outcome.name === 'running' && (
          <ProgressBar height={2} label={text.searching(0)} value={outcome.sheetsSearched / pages.sheets.length} />
        )}
      </View>
      {results.length > 0 && <ResultList results={results} {...state} />}
    </Panel>
  );
}

const useStyles = themedStyles((colours) => ({
  form: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8, gap: 10 },
  row: { flexDirection: 'row', gap: 8 },
  field: { flex: 1 },
  toggle: {
    minWidth: TOUCH_TARGET + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.field,
  },
  toggled: { borderColor: colours.accent, backgroundColor: colours.accentTint },
  where: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: 10 },
  progress: { height: 2 },
  result: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 2, borderTopWidth: 1, borderColor: colours.border },
  current: { backgroundColor: colours.accentTint },
  match: { fontFamily: fonts.serifBold },
}));
