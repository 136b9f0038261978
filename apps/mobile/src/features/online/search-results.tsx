import { type BookProvider, failedWith, type FoundBook, searchPageUrl } from '@reader/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { defineQuery } from '@/data';
import { Awaited } from '@/services/backend/awaited';
import { onlineHelpers } from '@/services/backend/calls';
import { OnlineButton } from '@/services/online/online-button';
import { openInBrowser } from '@/services/online/open-in-browser';
import { requireOnline } from '@/services/online/require-online';
import { CONTENT_WIDTH, EmptyState, IconButton, ListRow } from '@/ui';
import * as strings from '@/ui/strings';
import { importFromWeb } from './import-from-web';

const words = strings.online.discover;

export interface BookSearch {
  provider: BookProvider;
  query: string;
  /** False when the reader only changed tabs, which should not open a browser. */
  submitted: boolean;
  /** Makes the same words, asked again, a new search. */
  askedAt: number;
}

/** Null where only the provider's own site can be searched. */
async function find({ provider, query, submitted }: BookSearch, signal: AbortSignal): Promise<FoundBook[] | null> {
  try {
    if (provider !== 'web') return await onlineHelpers(signal).searchBooks(provider, query);
  } catch (error) {
    if (!failedWith(error, 'not-set-up') && !failedWith(error, 'no-address')) throw error;
  }
  if (submitted) await openInBrowser(searchPageUrl(provider, query));
  return null;
}

const useFoundBooks = defineQuery({ name: 'foundBooks', load: find });

export function SearchResults({ search }: { search: BookSearch }): ReactElement {
  const { provider, query } = search;
  const found = useFoundBooks(search);
  const openSite = (
    <OnlineButton label={words.openSite[provider]} onPress={() => void openInBrowser(searchPageUrl(provider, query))} />
  );
  return (
    <Awaited query={found}>
      {(books) =>
        books === null ? (
          <EmptyState
            icon="globe-outline"
            title={words.inBrowser}
            text={provider === 'web' ? words.about.web : words.notSetUp}
          >
            {openSite}
          </EmptyState>
        ) : books.length === 0 ? (
          <EmptyState icon="search-outline" title={words.none} text={words.tryAgain}>
            {openSite}
          </EmptyState>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
            {books.map((book, index) => (
              <Result key={index} book={book} />
            ))}
          </ScrollView>
        )
      }
    </Awaited>
  );
}

function Result({ book: { title, authors, year, url, fileUrl } }: { book: FoundBook }): ReactElement {
  async function download(): Promise<void> {
    if (fileUrl && (await requireOnline())) importFromWeb(fileUrl, title);
  }
  return (
    <ListRow
      label={title}
      detail={strings.online.byline(authors, year)}
      onPress={() => void openInBrowser(url)}
      trailing={
        fileUrl && (
          <IconButton
            icon="download-outline"
            tone="accentText"
            label={words.download(title)}
            onPress={() => void download()}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: 4, paddingBottom: 32 },
});
