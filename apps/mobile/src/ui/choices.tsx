import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radii, themedStyles, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** Turns a table of labels into the options of a picker or a row of chips, in the table's order. */
export const optionsOf = <Value extends string>(labels: Readonly<Record<Value, string>>): Choice<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of chips, of which one is chosen. It wraps when the labels don't fit. */
export function Choices<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'accentText' : 'text';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={17} tone={tone} />}
            <Text variant="button" tone={tone}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexGrow: 1,
    minWidth: 48,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 9,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.button,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accentTint },
}));
