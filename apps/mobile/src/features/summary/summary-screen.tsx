import { withQuote } from '@reader/core';
import { type ReactElement, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useRecords } from '@/data';
import { ExportPanel } from '@/services/export-panel';
import { BookScreen, type EditorProps } from '@/services/routes/book-screen';
import {
  Button,
  Choices,
  CONTENT_WIDTH,
  EmptyState,
  goBack,
  GUTTER,
  IconButton,
  optionsOf,
  Screen,
  Text,
  themedStyles,
  typeScale,
  useColours,
} from '@/ui';
import * as strings from '@/ui/strings';
import { QuotePanel } from './quote-panel';
import { SummaryPreview } from './summary-preview';
import { saveSummary } from './summary-record';

const words = strings.summary;

export const SummaryScreen = (): ReactElement => <BookScreen title={words.title} Editor={SummaryEditor} />;

/** It holds no draft: each keystroke is saved, and the field shows what was saved last, here or by a sync. */
function SummaryEditor({ book, metadata }: EditorProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const held = useRecords('summary', book.id);
  const markdown = held?.[0]?.markdown ?? '';
  const isBlank = markdown.trim() === '';
  const [view, setView] = useState<keyof typeof words.views>('write');
  const [panel, setPanel] = useState<'quote' | 'export' | null>(null);
  const caret = useRef<number>(undefined);
  const save = (text: string): void => saveSummary(book.id, held?.[0], text);
  const closePanel = (): void => setPanel(null);

  function insert(quote: string, page: string): void {
    save(withQuote(markdown, quote, words.source(page), caret.current));
    closePanel();
  }

  const actions = (
    <>
      <Button kind="plain" label={words.insertQuote} disabled={!held} onPress={() => setPanel('quote')} />
      <IconButton
        icon="share-outline"
        label={strings.annotations.exports.title}
        disabled={isBlank}
        onPress={() => setPanel('export')}
      />
    </>
  );
  return (
    <Screen title={words.title} onBack={goBack} actions={actions}>
      <View style={styles.column}>
        <View style={styles.head}>
          <Text variant="quote" tone="muted" numberOfLines={1}>
            {metadata.title}
          </Text>
          <Choices label={words.view} options={optionsOf(words.views)} value={view} onChange={setView} />
        </View>
        {held && view === 'write' && (
          <TextInput
            aria-label={words.title}
            multiline
            placeholder={words.hint}
            placeholderTextColor={colours.muted}
            cursorColor={colours.accent}
            value={markdown}
            onChangeText={save}
            onSelectionChange={({ nativeEvent }) => (caret.current = nativeEvent.selection.end)}
            style={styles.input}
          />
        )}
        {view === 'preview' &&
          (isBlank ? (
            <EmptyState icon="document-text-outline" {...words.empty} />
          ) : (
            <SummaryPreview markdown={markdown} />
          ))}
      </View>
      {panel === 'quote' && <QuotePanel bookId={book.id} onPick={insert} onClose={closePanel} />}
      {panel === 'export' && (
        <ExportPanel load={() => ({ title: words.fileTitle(metadata.title), markdown })} onClose={closePanel} />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  head: { paddingHorizontal: GUTTER, paddingBottom: 12, gap: 8 },
  input: {
    ...typeScale.body,
    flex: 1,
    padding: GUTTER,
    borderTopWidth: 1,
    borderColor: colours.border,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlignVertical: 'top',
  },
}));
