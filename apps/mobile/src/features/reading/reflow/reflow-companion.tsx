import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useBarStyles } from '@/reader/bar-styles';
import { useReading } from '@/reader/reading';
import { useViewerEvent } from '@/services/viewer/use-viewer-event';
import { tellViewer } from '@/services/viewer/viewer';
import { Button } from '@/ui';
import * as strings from '@/ui/strings';

const returnToText = (): void => tellViewer('showPrinted', false);

/** Saves a text size that was pinched, and leads back from a look at the printed page. */
export function ReflowCompanion(): ReactElement | null {
  const bar = useBarStyles();
  const { choose, selection } = useReading();
  const [isLooking, setLooking] = useState(false);
  useViewerEvent('textSizeChanged', ({ textSize }) => choose({ textSize }));
  useViewerEvent('lookingAtPrint', setLooking);
  useViewerEvent('stopped', () => setLooking(false));
  useEffect(() => {
    if (!isLooking || Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => (returnToText(), true)).remove;
  }, [isLooking]);

  if (!isLooking || selection) return null;
  return (
    <View style={[bar.floating, bar.pill]}>
      <Button kind="plain" icon="text-outline" label={strings.reflow.back} onPress={returnToText} />
    </View>
  );
}
