import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, themedStyles, TOUCH_TARGET, Touchable } from '@/ui';
import * as strings from '@/ui/strings';
import type { MarkColourName } from '@/ui/theme/mark-colours';

interface Props {
  colours: Partial<Record<MarkColourName, string>>;
  value: string | null;
  onChange(colour: string, name: MarkColourName): void;
}

export function Dot({ colour, size }: { colour: string; size: number }): ReactElement {
  return <View style={[useStyles().dot, { width: size, height: size, backgroundColor: colour }]} />;
}

export function ColourDots({ colours, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={strings.annotations.colour} style={styles.dots}>
      {(Object.entries(colours) as [MarkColourName, string][]).map(([name, colour]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={strings.annotations.colours[name]}
          aria-checked={colour === value}
          onPress={() => onChange(colour, name)}
          style={styles.target}
        >
          <View style={[styles.ring, colour === value && styles.chosen]}>
            <Dot colour={colour} size={26} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  dots: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.round },
  chosen: { borderColor: colours.accent },
  dot: { borderWidth: 1, borderColor: colours.outline, borderRadius: radii.round },
}));
