import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TopWindow } from '@/platform/top-window';
import { useTransition } from './motion';
import { observable, useObservable } from './observable';
import { themedStyles } from './theme';
import { ToastHost } from './toast';

interface Props {
  label: string;
  onClose(): void;
  /** Leaves what is behind undimmed, so that a change to it can be judged. */
  clear?: boolean;
  /** Places the children in the window. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const stack = observable<string[]>([]);

/** Whether a later overlay lies over this one. */
function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    stack.set([...stack.get(), id]);
    return () => stack.set(stack.get().filter((other) => other !== id));
  }, [id]);
  return useObservable(stack).slice(0, -1).includes(id);
}

/** The base of sheets, dialogs and drawers: a scrim that Back, Escape or an outside tap closes. */
export function Overlay({ label, onClose, clear, style, children }: Props): ReactElement {
  const styles = useStyles();
  const covered = useIsCovered();
  const opacity = useTransition(!clear, 220);
  return (
    <TopWindow label={label} covered={covered} onBack={onClose}>
      <GestureHandlerRootView style={styles.window} onAccessibilityEscape={onClose}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]} />
        <Pressable
          testID="scrim"
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.window, styles.passesTouches, style]}>
          {children}
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </TopWindow>
  );
}

const useStyles = themedStyles((colours) => ({
  window: { flex: 1 },
  passesTouches: { pointerEvents: 'box-none' },
  scrim: { backgroundColor: colours.scrim },
}));
