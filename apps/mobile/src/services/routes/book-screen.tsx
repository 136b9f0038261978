import type { Book, Metadata } from '@reader/core';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useBook, useMetadata, useSurvivingId } from '@/data';
import { EmptyState, goBack, Screen } from '@/ui';
import * as strings from '@/ui/strings';

export interface EditorProps {
  book: Book;
  metadata: Metadata;
}

/** Finds the book that the address names, and says so if it has gone. */
export function BookScreen({ title, Editor }: { title: string; Editor: ComponentType<EditorProps> }): ReactElement {
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  const survivingId = useSurvivingId(bookId);
  const book = useBook(survivingId);
  const metadata = useMetadata(survivingId);
  if (book && metadata) return <Editor key={bookId} book={book} metadata={metadata} />;
  return (
    <Screen title={title} onBack={goBack}>
      <EmptyState icon="help-circle-outline" title={strings.library.book.gone} />
    </Screen>
  );
}
