import { type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { goBack } from '@/ui';

const EDGE_WIDTH = 20;
/** A swipe counts if, with a fifth of a second of its speed, it goes this far. */
const LEAVING_DISTANCE = 100;

/**
 * The reader lies over the navigation stack, so iOS's own swipe back never gets its touches. Taps and scrolls at the
 * edge still reach the pages. Android's swipe comes as Back.
 */
export function EdgeSwipe({ testID, children }: { testID: string; children: ReactNode }): ReactNode {
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .hitSlop({ left: 0, width: EDGE_WIDTH })
        .maxPointers(1)
        .activeOffsetX(12)
        .failOffsetY([-20, 20])
        .runOnJS(true)
        .onEnd(({ translationX, velocityX }, isFinished) => {
          if (isFinished && translationX + velocityX / 5 > LEAVING_DISTANCE) goBack();
        }),
    [testID],
  );
  if (Platform.OS !== 'ios') return children;
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
