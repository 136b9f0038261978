import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Animated, PanResponder, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarExtra } from './bar-extra';
import { Button } from './button';
import { useTransition } from './motion';
import { Overlay } from './overlay';
import * as strings from './strings';
import { Text } from './text';
import { CONTENT_WIDTH, GUTTER, radii, shadows, themedStyles } from './theme';

const DRAG_TO_CLOSE = 80;

interface Props {
  title: string;
  onClose(): void;
  /** Replaces the Done button. */
  actions?: ReactNode;
  /** A fixed height with no padding or scrolling, for children that hold a list of their own. */
  tall?: boolean;
  /** As high as its children, with no padding or scrolling. */
  bare?: boolean;
  /** Lower, and with no scrim, so that the page behind shows each change. */
  clear?: boolean;
  children: ReactNode;
}

/** It rises from the bottom, and is open for as long as it is mounted. */
export function Panel({ title, onClose, actions, tall, bare, clear, children }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const rise = useTransition(true, 220).interpolate({ inputRange: [0, 1], outputRange: [240, 0] });
  const [dragged, setDragged] = useState(0);
  const drag = useMemo(
    () =>
      PanResponder.create({
        // Android's modal takes any touch that nothing claims at its start.
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => setDragged(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) => (dy > DRAG_TO_CLOSE ? onClose() : setDragged(0)),
        onPanResponderTerminate: () => setDragged(0),
      }),
    [onClose],
  );
  return (
    <Overlay label={title} onClose={onClose} clear={clear} style={styles.window}>
      <Animated.View
        style={[
          styles.panel,
          tall && styles.tall,
          clear && styles.low,
          { paddingBottom: bottom, transform: [{ translateY: rise }, { translateY: dragged }] },
        ]}
      >
        <View {...drag.panHandlers}>
          <View style={styles.grabber} />
          <View style={styles.bar}>
            <Text role="heading" variant="panelTitle" numberOfLines={2} selectable={false} style={styles.title}>
              {title}
            </Text>
            <BarExtra />
            {actions ?? <Button kind="plain" label={strings.common.done} onPress={onClose} />}
          </View>
        </View>
        {tall || bare ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  window: { justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    maxHeight: '85%',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colours.border,
    backgroundColor: colours.background,
    boxShadow: shadows.toast,
  },
  tall: { height: '85%' },
  low: { maxHeight: '62%' },
  grabber: {
    width: 36,
    height: 4,
    marginTop: 8,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.border,
  },
  bar: { minHeight: 48, paddingLeft: GUTTER, paddingRight: 6, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  content: { padding: GUTTER, paddingTop: 4, gap: 16 },
}));
