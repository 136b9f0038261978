import { TEXT_SIZES } from '@reader/viewer/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReading } from '@/reader/reading';
import { Icon, radii, Section, SwitchRow, Text, themedStyles, TIGHT_TEXT_SCALE, TOUCH_TARGET, Touchable } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.reflow;

/** Whoever has found the switch needs no offer. */
function useReflowSwitch(): [boolean, (reflow: boolean) => void] {
  const { choices, choose } = useReading();
  return [choices.reflow, (reflow) => choose({ reflow, reflowOffered: true })];
}

function SizeButton({ by }: { by: 1 | -1 }): ReactElement {
  const { choices, choose } = useReading();
  const textSize = choices.textSize + by;
  return (
    <Touchable
      aria-label={by > 0 ? words.larger : words.smaller}
      disabled={textSize < TEXT_SIZES.least || textSize > TEXT_SIZES.most}
      style={useStyles().sizeButton}
      onPress={() => choose({ textSize })}
    >
      <Text variant="strong" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {by > 0 ? words.largerSign : words.smallerSign}
      </Text>
    </Touchable>
  );
}

export function ReflowSection(): ReactElement {
  const styles = useStyles();
  const { textSize } = useReading().choices;
  const [isOn, setOn] = useReflowSwitch();
  return (
    <Section card title={words.section}>
      <SwitchRow icon="text-outline" label={words.title} detail={words.detail} value={isOn} onChange={setOn} />
      {isOn && (
        <View role="group" aria-label={words.size} style={styles.sizes}>
          <SizeButton by={-1} />
          <Text aria-live="polite" style={styles.size}>
            {words.pixels(textSize)}
          </Text>
          <SizeButton by={1} />
        </View>
      )}
    </Section>
  );
}

/** For the bottom bar. */
export function ReflowButton(): ReactElement {
  const styles = useStyles();
  const [isOn, setOn] = useReflowSwitch();
  return (
    <Touchable
      role="switch"
      aria-label={words.title}
      aria-checked={isOn}
      style={[styles.button, isOn && styles.on]}
      onPress={() => setOn(!isOn)}
    >
      <Icon name="text-outline" size={18} tone={isOn ? 'accentText' : 'text'} />
      <Text variant="small" tone={isOn ? 'accentText' : 'muted'} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {words.title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  sizes: { paddingHorizontal: 12, paddingBottom: 8, flexDirection: 'row', alignItems: 'center', gap: 8 },
  size: { flex: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
  sizeButton: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.button,
    backgroundColor: colours.background,
  },
  button: {
    minWidth: 48,
    minHeight: TOUCH_TARGET,
    marginTop: 2,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  on: { backgroundColor: colours.accentTint },
}));
