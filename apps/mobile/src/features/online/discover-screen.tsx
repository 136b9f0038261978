import { type BookProvider, MAX_ONLINE_QUERY_LENGTH } from '@reader/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OnlineButton } from '@/services/online/online-button';
import { requireOnline } from '@/services/online/require-online';
import { Choices, CONTENT_WIDTH, EmptyState, Field, GUTTER, Screen } from '@/ui';
import * as strings from '@/ui/strings';
import { type BookSearch, SearchResults } from './search-results';

const words = strings.online.discover;
const PROVIDERS = (['preprints', 'books', 'web'] as const).map((value) => ({ value, label: words.providers[value] }));

export function DiscoverScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const [provider, setProvider] = useState<BookProvider>('preprints');
  const [search, setSearch] = useState<BookSearch | null>(null);
  const query = typed.trim();

  async function run(where: BookProvider, submitted: boolean): Promise<void> {
    if (query !== '' && (await requireOnline())) setSearch({ provider: where, query, submitted, askedAt: Date.now() });
  }

  function changeProvider(next: BookProvider): void {
    setProvider(next);
    void run(next, false);
  }

  return (
    <Screen title={words.title}>
      <View style={styles.form}>
        <View style={styles.row}>
          <Field
            hideLabel
            icon="search"
            label={words.query}
            value={typed}
            maxLength={MAX_ONLINE_QUERY_LENGTH}
            enterKeyHint="search"
            autoCapitalize="none"
            containerStyle={styles.field}
            onChangeText={setTyped}
            onSubmitEditing={() => void run(provider, true)}
          />
          <OnlineButton
            kind="primary"
            label={words.search}
            disabled={query === ''}
            onPress={() => void run(provider, true)}
          />
        </View>
        <Choices label={words.provider} options={PROVIDERS} value={provider} onChange={changeProvider} />
      </View>
      {search?.provider === provider ? (
        <SearchResults search={search} />
      ) : (
        <EmptyState icon="compass-outline" title={words.start} text={words.about[provider]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', padding: GUTTER, paddingTop: 4, gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flex: 1 },
});
