import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { radii, themedStyles } from './theme';

interface Props {
  title: string;
  /** Puts the children in a bordered card, for rows. */
  card?: boolean;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, card, footer, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section" tone="muted">
        {title}
      </Text>
      {card ? <View style={styles.card}>{children}</View> : children}
      {footer ? (
        <Text variant="caption" tone="muted">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  section: { gap: 8 },
  card: {
    padding: 4,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.card,
    backgroundColor: colours.card,
  },
}));
