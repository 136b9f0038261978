import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radii, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Makes the row one of a set of choices: the chosen one is tinted and ticked. */
  selected?: boolean;
  destructive?: boolean;
  /** Sits beside the row's own target, so it may be a control. */
  trailing?: ReactNode;
}

export function ListRow({ label, detail, icon, selected, destructive, trailing, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const tone = destructive ? 'error' : selected ? 'accentText' : undefined;
  const content = (
    <>
      {icon && <Icon name={icon} size={20} tone={tone ?? 'muted'} />}
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {selected && <Icon name="checkmark" size={20} tone="accentText" />}
    </>
  );
  const choice = selected === undefined ? {} : ({ role: 'radio', 'aria-checked': selected } as const);
  return (
    <View style={[styles.row, selected && styles.selected, style]}>
      {rest.onPress ? (
        <Touchable style={styles.main} {...choice} {...rest}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.field },
  selected: { backgroundColor: colours.accentTint },
  main: {
    flex: 1,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  words: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
}));
