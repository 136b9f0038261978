import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Run } from '@/services/recognition/recognition';
import { Button, CONTENT_WIDTH, ProgressBar, radii, shadows, Text, themedStyles, useColours } from '@/ui';
import * as strings from '@/ui/strings';

export function RunProgress({ run, floating }: { run: Run; floating?: boolean }): ReactElement {
  const styles = useStyles();
  const label = strings.recognition.progress(run.finished, run.pages.length);
  return (
    <View style={[styles.row, floating && styles.floating]}>
      <ActivityIndicator aria-hidden color={useColours().accent} />
      <View style={styles.words}>
        <Text variant="caption">{label}</Text>
        <ProgressBar label={label} value={run.finished / run.pages.length} />
      </View>
      <Button kind="plain" label={strings.common.cancel} onPress={run.cancel} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 4 },
  floating: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingLeft: 14,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colours.border,
    backgroundColor: colours.background,
    boxShadow: shadows.toast,
  },
}));
