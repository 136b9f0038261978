import { compareNames, live, metadataOf } from '@reader/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { countAnnotations, currentCatalogue, defineQuery } from '@/data';
import { Button, type Choice, Choices, Field, GUTTER, optionsOf, PickerField, Section, Panel, Text } from '@/ui';
import * as strings from '@/ui/strings';
import { highlightColours, penColours } from '@/ui/theme/mark-colours';
import { ColourDots } from '../colour-dots';
import { type Filters, NO_FILTERS } from './filters';

const words = strings.annotations.hub;
const COLOURS = { ...highlightColours, black: penColours.black, red: penColours.red };

interface Props {
  filters: Filters;
  onChange(filters: Filters): void;
}

/** Tapping the chosen colour again lets all colours through. */
export function FilterBar({ filters, onChange, total }: Props & { total: number }): ReactElement {
  return (
    <View>
      <Field
        hideLabel
        icon="search"
        label={words.search}
        value={filters.text}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        containerStyle={styles.search}
        onChangeText={(text) => onChange({ ...filters, text })}
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.types}>
        <Choices
          label={words.type}
          options={optionsOf(words.types)}
          value={filters.type}
          onChange={(type) => onChange({ ...filters, type })}
        />
      </ScrollView>
      <View style={styles.colours}>
        <ColourDots
          colours={COLOURS}
          value={filters.colour && COLOURS[filters.colour]}
          onChange={(_, name) => onChange({ ...filters, colour: name === filters.colour ? null : name })}
        />
        <Text variant="caption" tone="muted" aria-live="polite" style={styles.total}>
          {words.counted(total)}
        </Text>
      </View>
    </View>
  );
}

async function annotatedBooks(): Promise<Choice<string>[]> {
  const counts = await countAnnotations({});
  const { book: books, metadata } = currentCatalogue();
  return counts
    .flatMap(({ bookId }) => live(books[bookId]) ?? [])
    .map((book) => ({ value: book.id, label: metadataOf(book, metadata[book.id]).title }))
    .sort((a, b) => compareNames(a.label, b.label));
}

const useAnnotatedBooks = defineQuery({ name: 'annotatedBooks', load: annotatedBooks });

export function FilterPanel({ filters, onChange, onClose }: Props & { onClose(): void }): ReactElement {
  const books = useAnnotatedBooks({}).value ?? [];
  return (
    <Panel title={words.filters} onClose={onClose}>
      <View style={styles.book}>
        <PickerField
          label={words.book}
          options={[{ value: '', label: words.allBooks }, ...books]}
          value={filters.bookId}
          onChange={(bookId) => onChange({ ...filters, bookId })}
        />
      </View>
      <Section title={words.date}>
        <Choices
          label={words.date}
          options={optionsOf(words.dates)}
          value={filters.date}
          onChange={(date) => onChange({ ...filters, date })}
        />
      </Section>
      <Button label={words.clearFilters} onPress={() => onChange(NO_FILTERS)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginTop: 4, marginBottom: 10 },
  types: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  colours: {
    paddingLeft: GUTTER - 9,
    paddingRight: GUTTER,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  total: { marginLeft: 9 },
  book: { flexDirection: 'row' },
});
