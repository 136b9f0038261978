import {
  type BookDetails,
  type DetailsForm,
  formatSize,
  formOf,
  type FormReading,
  type FoundMetadata,
  live,
  type Metadata,
  metadataOf,
  readDetailsForm,
  revised,
} from '@reader/core';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { currentCatalogue, saveRecords } from '@/data';
import { files } from '@/platform/files';
import { causeText } from '@/services/cause-text';
import { LETTERED_COVER, localCoverPath, removeCover } from '@/services/covers/cover-files';
import { BookScreen, type EditorProps } from '@/services/routes/book-screen';
import { saveTags } from '@/services/tags/save-tags';
import { type TagDraft, tagDraftOf, TagEditor, tagsOf } from '@/services/tags/tag-editor';
import { Button, Field, goBack, Screen, Section, Text, toast, useDiscardGuard } from '@/ui';
import * as strings from '@/ui/strings';
import { CoverField, type NewCover } from './cover-field';
import { LookUpButton } from './look-up-button';

const words = strings.editors.metadata;

export const MetadataScreen = (): ReactElement => <BookScreen title={words.title} Editor={MetadataEditor} />;

/** Changes only what was edited, on the record as it is by now. */
async function saveMetadata(
  bookId: string,
  changes: Partial<Metadata>,
  cover: NewCover | null | undefined,
): Promise<void> {
  if (cover) await files.move(cover.waitingAt, cover.coverPath);
  const catalogue = currentCatalogue();
  const book = live(catalogue.book[bookId]);
  if (!book) return;
  const before = metadataOf(book, catalogue.metadata[bookId]);
  const coverPath = cover === undefined ? before.coverPath : (cover?.coverPath ?? LETTERED_COVER);
  saveRecords([{ type: 'metadata', record: revised(before, { ...changes, coverPath }) }]);
  if (localCoverPath(before) !== localCoverPath({ id: bookId, coverPath })) await removeCover(before);
}

function MetadataEditor({ book, metadata }: EditorProps): ReactElement {
  const [edited, setEdited] = useState<Partial<DetailsForm>>({});
  const [source, setSource] = useState<Metadata['source']>('manual');
  const [problems, setProblems] = useState<FormReading['problems']>({});
  const [cover, setCover] = useState<NewCover | null>();
  const [tags, setTags] = useState<TagDraft>();
  const [saving, setSaving] = useState(false);
  const [storedTags] = useState(() => tagDraftOf(book.id));
  const inputs = useRef(new Map<string, TextInput | null>());
  const form = { ...formOf(metadata), ...edited };
  const detailsChanged = Object.keys(edited).length > 0 || cover !== undefined;
  const leave = useDiscardGuard(detailsChanged || tags !== undefined);

  function edit(fields: Partial<DetailsForm>, by: Metadata['source']): void {
    setEdited((before) => ({ ...before, ...fields }));
    setSource(by);
    setProblems((before) => Object.fromEntries(Object.entries(before).filter(([name]) => !(name in fields))));
  }

  /** What the catalogue doesn't know stays as it is. */
  function fillIn(found: FoundMetadata): void {
    const fields = Object.entries(formOf(found));
    edit(Object.fromEntries(fields.filter(([, text]) => text !== '')), 'online');
  }

  async function save(): Promise<void> {
    const reading = readDetailsForm(edited);
    setProblems(reading.problems);
    // Focus scrolls the field into sight.
    const [wrong] = Object.keys(reading.problems);
    if (wrong) return inputs.current.get(wrong)?.focus();
    setSaving(true);
    try {
      if (detailsChanged) await saveMetadata(book.id, { ...reading.changes, source }, cover);
      if (tags) saveTags(book.id, tagsOf(tags));
      leave();
    } catch (error) {
      setSaving(false);
      toast(words.cover.failed(causeText(error)), { tone: 'error' });
    }
  }

  const field = (
    name: keyof BookDetails,
    input: TextInputProps & { containerStyle?: ViewStyle } = {},
  ): ReactElement => (
    <Field
      ref={(element) => void inputs.current.set(name, element)}
      label={words.fields[name]}
      value={form[name]}
      error={problems[name] && words.problems[problems[name]]}
      onChangeText={(text) => edit({ [name]: text }, 'manual')}
      {...input}
    />
  );

  return (
    <Screen
      scroll
      title={words.title}
      onBack={goBack}
      actions={<Button kind="plain" label={strings.common.save} disabled={saving} onPress={() => void save()} />}
    >
      <CoverField book={book} metadata={metadata} cover={cover} onChange={setCover} />
      <LookUpButton isbn={form.isbn} title={form.title} onFound={fillIn} />
      <View style={styles.fields}>
        {field('title')}
        {field('authors', { autoCapitalize: 'words', autoCorrect: false })}
        <Text variant="caption" tone="muted" style={styles.hint}>
          {words.listHint}
        </Text>
        {field('subjects', { placeholder: words.listHint })}
        <View style={styles.pair}>
          {field('sequence', { containerStyle: styles.wide })}
          {field('sequenceNo', { containerStyle: styles.narrow, inputMode: 'decimal' })}
        </View>
        <View style={styles.pair}>
          {field('publisher', { containerStyle: styles.wide })}
          {field('year', { containerStyle: styles.narrow, inputMode: 'numeric' })}
        </View>
        <View style={styles.pair}>
          {field('isbn', { containerStyle: styles.wide, autoCapitalize: 'characters', autoCorrect: false })}
          {field('language', { containerStyle: styles.narrow, autoCapitalize: 'none' })}
        </View>
      </View>
      <Section title={strings.library.tags.title}>
        <TagEditor draft={tags ?? storedTags} onChange={setTags} />
      </Section>
      <Text variant="caption" tone="muted" selectable>
        {book.fileName} · {formatSize(book.sizeBytes)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
  hint: { marginTop: -8 },
  pair: { flexDirection: 'row', gap: 10 },
  wide: { flex: 7 },
  narrow: { flex: 3 },
});
