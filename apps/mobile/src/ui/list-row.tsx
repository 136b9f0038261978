import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { RowLabel, rowLayout, type RowWording } from './row-label';
import { radii, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends RowWording, Omit<TouchableProps, 'children'> {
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
      <RowLabel label={label} detail={detail} icon={icon} tone={tone} />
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
  main: { ...rowLayout, flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
}));
