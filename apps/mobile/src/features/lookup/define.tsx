import { define, type DictionaryEntry, type DictionaryFile, messageOf, termOf } from '@reader/core';
import { strFromU8, unzipSync } from 'fflate';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { readBundledDictionary } from '@/platform/bundled-dictionary';
import { showInDeviceDictionary } from '@/platform/device-dictionary';
import { isOnline } from '@/platform/online';
import type { SelectionAction } from '@/reader/plug-ins';
import { Panel, Text, toast } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.lookup.define;
const MAX_TERM_LENGTH = 80;

async function bundledEntries(term: string): Promise<DictionaryEntry[]> {
  const archive = await readBundledDictionary();
  return define(term, (wanted) => {
    const file = unzipSync(archive, { filter: ({ name }) => name === wanted })[wanted];
    return file ? (JSON.parse(strFromU8(file)) as DictionaryFile) : [];
  });
}

/** Null once the device's own dictionary has taken the term. */
async function lookUp(term: string): Promise<DictionaryEntry[] | null> {
  // Android hands the term to another app, which may need the network.
  const first = Platform.OS === 'android' && !(await isOnline()) ? await bundledEntries(term) : [];
  if (first.length > 0) return first;
  return (await showInDeviceDictionary(term)) ? null : bundledEntries(term);
}

export const defineAction: SelectionAction = {
  label: words.title,
  icon: 'book-outline',
  onPress({ text }, { open, close }) {
    const term = termOf(text);
    if (!term || term.length > MAX_TERM_LENGTH) return toast(words.tooLong);
    lookUp(term).then(
      (entries) => entries && open(<Definitions term={term} entries={entries} onClose={close} />),
      (error: unknown) => toast(words.failed(messageOf(error)), { tone: 'error' }),
    );
  },
};

interface Props {
  term: string;
  entries: DictionaryEntry[];
  onClose(): void;
}

function Definitions({ term, entries, onClose }: Props): ReactElement {
  return (
    <Panel title={term} onClose={onClose}>
      {entries.length === 0 && <Text>{words.missing(term)}</Text>}
      {entries.map(([headword, part, meanings]) => (
        <View key={`${headword} ${part}`} tabIndex={0} style={styles.entry}>
          <Text role="heading" variant="strong">
            {headword} <Text tone="accentText">{words.parts[part]}</Text>
          </Text>
          {meanings.map((meaning, at) => (
            <View key={at} style={styles.meaning}>
              <Text tone="muted" style={styles.number}>
                {at + 1}
              </Text>
              <Text selectable style={styles.words}>
                {meaning}
              </Text>
            </View>
          ))}
        </View>
      ))}
      <Text variant="caption" tone="muted">
        {words.credit}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 6 },
  meaning: { flexDirection: 'row', gap: 6 },
  number: { minWidth: 18 },
  words: { flex: 1 },
});
