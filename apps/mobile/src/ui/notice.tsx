import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { GUTTER, radii, shadows, themedStyles } from './theme';

/** A warning that stays, with its buttons. */
export function Notice({ title, text, children }: { title: string; text: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.notice}>
      <Icon name="warning" tone="warning" />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {text}
        </Text>
      </View>
      <View>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  notice: {
    marginHorizontal: GUTTER,
    marginBottom: 8,
    paddingVertical: 8,
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderWidth: 1,
    borderColor: colours.warning,
    borderRadius: radii.card,
    backgroundColor: colours.card,
    boxShadow: shadows.cover,
  },
  words: { flex: 1 },
}));
