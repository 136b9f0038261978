import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { observable, useObservable } from './observable';

const reducedMotion = observable(false);
void AccessibilityInfo.isReduceMotionEnabled().then(reducedMotion.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotion.set);

export const useReducedMotion = (): boolean => useObservable(reducedMotion);

/** Runs from 0 to 1 when `shown` turns true, at mounting too, and back when it turns false. */
export function useTransition(shown: boolean, milliseconds: number): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const duration = useReducedMotion() ? 0 : milliseconds;
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: shown ? 1 : 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return animation.stop;
  }, [progress, shown, duration]);
  return progress;
}
