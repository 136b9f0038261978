import { type ReactElement, useEffect, useId } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Icon } from './icon';
import { useTransition } from './motion';
import { observable, useObservable } from './observable';
import { Text } from './text';
import { ColoursOverride, GUTTER, palettes, radii, shadows, themedStyles } from './theme';

const icons = { accent: 'information-circle', success: 'checkmark-circle', error: 'alert-circle' } as const;
const CLEAR_OF_BARS = 88;

interface Toast {
  text: string;
  tone: keyof typeof icons;
  action?: { label: string; onPress(): void };
}

const current = observable<Toast | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

/** Shows one short message, in place of any before it. A longer one stays longer. */
export function toast(text: string, { tone = 'accent', action }: Partial<Omit<Toast, 'text'>> = {}): void {
  current.set({ text, tone, action });
  AccessibilityInfo.announceForAccessibility(text);
  clearTimeout(timer);
  timer = setTimeout(() => current.set(null), action ? 7000 : Math.max(2200, text.length * 70));
}

const hosts = observable<string[]>([]);

/** Every overlay holds a host, and only the topmost shows the toast, so that it is never under a panel. */
export function ToastHost(): ReactElement | null {
  const id = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);
  const topmost = useObservable(hosts).at(-1) === id;
  const shown = useObservable(current);
  return topmost && shown ? <ToastCard {...shown} /> : null;
}

function ToastCard({ text, tone, action }: Toast): ReactElement {
  const styles = useStyles();
  const opacity = useTransition(true, 260);
  const bottom = useSafeAreaInsets().bottom + CLEAR_OF_BARS;
  function act(): void {
    current.set(null);
    action?.onPress();
  }
  return (
    <View style={[styles.strip, { bottom }]}>
      <Animated.View
        role="alert"
        style={[styles.card, !action && styles.inert, { opacity, borderColor: palettes.dark[tone] }]}
      >
        <ColoursOverride value={palettes.dark}>
          <Icon name={icons[tone]} size={20} tone={tone} />
          <Text variant="button" tone="onToast" style={styles.text}>
            {text}
          </Text>
          {action && <Button kind="plain" label={action.label} onPress={act} />}
        </ColoursOverride>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'box-none' },
  card: {
    maxWidth: 480,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colours.toast,
    boxShadow: shadows.toast,
  },
  inert: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingVertical: 12 },
}));
