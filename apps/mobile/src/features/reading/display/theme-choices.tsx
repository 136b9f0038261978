import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReading } from '@/reader/reading';
import { optionsOf, radii, SwitchRow, Text, themedStyles, TIGHT_TEXT_SCALE, Touchable } from '@/ui';
import * as strings from '@/ui/strings';
import { pageColoursOf } from '@/ui/theme/page-themes';
import { CustomColours } from './custom-colours';

const text = strings.reader.theme;

export function ThemeChoices(): ReactElement {
  const styles = useStyles();
  const { choices, choose, setOriginalColours } = useReading();
  return (
    <>
      <View role="radiogroup" aria-label={text.title} style={styles.tiles}>
        {optionsOf(text.names).map(({ value: theme, label }) => {
          const { paper, ink } = pageColoursOf({ ...choices, theme });
          const chosen = theme === choices.theme;
          return (
            <Touchable
              key={theme}
              role="radio"
              aria-label={label}
              aria-checked={chosen}
              style={styles.choice}
              onPress={() => {
                choose({ theme });
                setOriginalColours(false);
              }}
            >
              <View aria-hidden style={[styles.tile, chosen && styles.chosen, { backgroundColor: paper }]}>
                <Text variant="bookTitle" style={{ color: ink }}>
                  {text.sample}
                </Text>
              </View>
              <Text
                variant="caption"
                tone={chosen ? 'accentText' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {choices.theme === 'custom' && <CustomColours />}
    </>
  );
}

export function OriginalColours(): ReactElement {
  const { originalColours, setOriginalColours } = useReading();
  return (
    <SwitchRow
      label={text.original}
      detail={text.originalDetail}
      value={originalColours}
      style={useStyles().flush}
      onChange={setOriginalColours}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  tiles: { flexDirection: 'row', gap: 8 },
  choice: { flex: 1, alignItems: 'center', gap: 4 },
  tile: {
    alignSelf: 'stretch',
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.border,
    borderRadius: radii.button,
  },
  chosen: { borderColor: colours.accent },
  flush: { paddingHorizontal: 0 },
}));
