import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';
import { Button } from './button';
import type { Choice } from './choices';
import { Panel } from './panel';
import { Text } from './text';
import { fonts, radii, themedStyles, TOUCH_TARGET, typeScale, useColours } from './theme';

interface Props<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** The system's own picker. On iOS that is a tall wheel, so there it waits in a panel. */
export function PickerField<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const [wheelOpen, setWheelOpen] = useState(false);
  const picker = (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={colours.muted}
      style={Platform.OS === 'ios' ? undefined : styles.picker}
      itemStyle={{ color: colours.text }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
  return (
    <View style={styles.field}>
      <Text variant="caption" tone="muted" aria-hidden>
        {label}
      </Text>
      {Platform.OS === 'ios' ? (
        <Button
          icon="chevron-expand"
          label={options.find((option) => option.value === value)?.label ?? label}
          accessibilityHint={label}
          onPress={() => setWheelOpen(true)}
        />
      ) : (
        <View style={styles.box}>{picker}</View>
      )}
      {wheelOpen && (
        <Panel title={label} onClose={() => setWheelOpen(false)}>
          {picker}
        </Panel>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  field: { flex: 1, gap: 4 },
  box: {
    paddingHorizontal: 8,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.field,
    backgroundColor: colours.card,
  },
  picker: {
    minHeight: TOUCH_TARGET,
    borderWidth: 0,
    backgroundColor: colours.card,
    color: colours.text,
    fontFamily: fonts.sans,
    fontSize: typeScale.body.fontSize,
  },
}));
