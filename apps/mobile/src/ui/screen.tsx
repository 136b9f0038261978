import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarExtra } from './bar-extra';
import { IconButton } from './icon-button';
import * as strings from './strings';
import { Text } from './text';
import { CONTENT_WIDTH, GUTTER, themedStyles, TIGHT_TEXT_SCALE } from './theme';

interface Props {
  title: string;
  /** Given for a pushed screen, and absent for a tab. Usually `goBack`. */
  onBack?(): void;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Pads and scrolls the children. Leave it off when they hold a list of their own. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({ title, onBack, leading, actions, scroll, children }: Props): ReactElement {
  const styles = useStyles();
  // Not SafeAreaView, which finds no insets inside an overlay on iOS.
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingRight: right, paddingBottom: onBack ? bottom : 0, paddingLeft: left };
  const start = onBack ? <IconButton icon="chevron-back" label={strings.common.back} onPress={onBack} /> : leading;
  return (
    <View style={[styles.screen, insets]}>
      <View style={styles.bar}>
        {start}
        <Text
          role="heading"
          variant={onBack ? 'header' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={[styles.title, !start && styles.indented]}
        >
          {title}
        </Text>
        <BarExtra />
        {actions}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  bar: { minHeight: 56, paddingHorizontal: 6, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  indented: { paddingLeft: GUTTER - 6 },
  body: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    padding: GUTTER,
    paddingTop: 8,
    paddingBottom: 40,
    gap: 20,
  },
}));
