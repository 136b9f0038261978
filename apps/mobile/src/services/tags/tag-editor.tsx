import { compareNames, distinctNames, nameKey, tagNamesByBook, tagsInText } from '@reader/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { currentCatalogue } from '@/data';
import { Field, Icon, IconButton, radii, Text, themedStyles, TOUCH_TARGET, Touchable } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.library.tags;

/** More are found by typing. */
const MOST_OFFERED = 12;

/** The tags chosen, and the text of one that is still being typed. */
export interface TagDraft {
  names: readonly string[];
  typed: string;
}

export const tagsOf = ({ names, typed }: TagDraft): string[] => distinctNames([...names, ...tagsInText(typed)]);

export const tagDraftOf = (bookId: string): TagDraft => ({
  names: tagNamesByBook(currentCatalogue()).get(bookId) ?? [],
  typed: '',
});

const tagsInUse = (): string[] => distinctNames([...tagNamesByBook(currentCatalogue()).values()].flat());

export function TagEditor({ draft, onChange }: { draft: TagDraft; onChange(draft: TagDraft): void }): ReactElement {
  const styles = useStyles();
  const [known] = useState(() => tagsInUse().sort(compareNames));
  const { names, typed } = draft;
  const chosen = new Set(names.map(nameKey));
  const offered = known.filter((name) => !chosen.has(nameKey(name)) && nameKey(name).includes(nameKey(typed)));
  const addTyped = (): void => onChange({ names: tagsOf(draft), typed: '' });
  const toggle = (name: string, isOn: boolean): void =>
    onChange(isOn ? { typed, names: names.filter((other) => other !== name) } : { typed: '', names: [...names, name] });

  return (
    <View style={styles.editor}>
      <View style={styles.adding}>
        <Field
          hideLabel
          icon="pricetag-outline"
          label={words.new}
          value={typed}
          autoCapitalize="none"
          containerStyle={styles.field}
          submitBehavior="submit"
          onChangeText={(text) => onChange({ names, typed: text })}
          onSubmitEditing={addTyped}
        />
        <IconButton
          icon="add-circle"
          size={30}
          tone="accentText"
          label={words.add}
          disabled={!typed.trim()}
          onPress={addTyped}
        />
      </View>
      <View style={styles.chips}>
        {[...names, ...offered.slice(0, MOST_OFFERED)].map((name) => {
          const isOn = chosen.has(nameKey(name));
          const tone = isOn ? 'accentText' : 'muted';
          return (
            <Touchable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={isOn}
              onPress={() => toggle(name, isOn)}
              style={[styles.chip, isOn && styles.on]}
            >
              <Icon name={isOn ? 'checkmark' : 'add'} size={16} tone={tone} />
              <Text variant="button" tone={tone} style={styles.name}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  editor: { gap: 10 },
  adding: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  field: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingLeft: 10,
    paddingRight: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.round,
  },
  on: { borderColor: colours.accent, backgroundColor: colours.accentTint },
  name: { flexShrink: 1 },
}));
