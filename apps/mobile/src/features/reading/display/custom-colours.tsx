import type { PageColours } from '@reader/viewer/protocol';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useReading } from '@/reader/reading';
import { Field, radii, Text, themedStyles, TIGHT_TEXT_SCALE, TOUCH_TARGET, Touchable } from '@/ui';
import * as strings from '@/ui/strings';
import { contrastOf, strongestInkOn, swatches } from '@/ui/theme/page-themes';

const text = strings.reader.theme;
const MIN_CONTRAST = 2;

type Part = 'paper' | 'ink';

/** A change of paper that would swallow the ink takes a readable ink with it, and the other way round. */
function withColour(colours: PageColours, part: Part, colour: string): PageColours {
  const other = part === 'paper' ? 'ink' : 'paper';
  const readable = contrastOf(colour, colours[other]) >= MIN_CONTRAST;
  return { ...colours, [part]: colour, [other]: readable ? colours[other] : strongestInkOn(colour) };
}

function PartPicker({ part }: { part: Part }): ReactElement {
  const styles = useStyles();
  const { choices, choose } = useReading();
  const [typed, setTyped] = useState<string | null>(null);
  const current = choices.customColours[part];
  const pick = (colour: string): void => choose({ customColours: withColour(choices.customColours, part, colour) });

  function type(code: string): void {
    setTyped(code);
    const digits = /^#?([0-9a-f]{6})$/i.exec(code.trim())?.[1];
    if (digits) pick(`#${digits.toUpperCase()}`);
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text style={styles.name}>{text.parts[part]}</Text>
        <Field
          hideLabel
          label={text.code(text.parts[part])}
          placeholder={current}
          value={typed ?? current}
          maxLength={7}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          autoCapitalize="characters"
          autoCorrect={false}
          containerStyle={styles.code}
          onChangeText={type}
          onBlur={() => setTyped(null)}
        />
      </View>
      <View role="radiogroup" aria-label={text.parts[part]} style={styles.swatches}>
        {Object.entries(swatches[part]).map(([name, colour]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={text.swatches[name as keyof typeof text.swatches]}
            aria-checked={colour === current}
            style={[styles.ring, colour === current && styles.chosen]}
            onPress={() => (setTyped(null), pick(colour))}
          >
            <View style={[styles.swatch, { backgroundColor: colour }]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function CustomColours(): ReactElement {
  return (
    <>
      <PartPicker part="paper" />
      <PartPicker part="ink" />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  heading: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  code: { width: 120 },
  swatches: { marginTop: 6, flexDirection: 'row', justifyContent: 'space-between' },
  ring: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 3,
    borderWidth: 2,
    borderColor: colours.background,
    borderRadius: radii.round,
  },
  chosen: { borderColor: colours.accent },
  swatch: { flex: 1, borderWidth: 1, borderColor: colours.outline, borderRadius: radii.round },
}));
