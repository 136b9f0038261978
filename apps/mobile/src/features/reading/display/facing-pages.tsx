import { hasRoomToFace } from '@reader/viewer/protocol';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReading } from '@/reader/reading';
import { SwitchRow } from '@/ui';
import * as strings from '@/ui/strings';

/** Shown only where it would change something. */
export function FacingPages(): ReactElement | null {
  const { choices, choose } = useReading();
  if (!hasRoomToFace(useWindowDimensions()) || choices.turnMode === 'scroll' || choices.reflow) return null;
  return (
    <SwitchRow
      icon="book-outline"
      label={strings.reflow.facing}
      value={choices.facingPages}
      onChange={(facingPages) => choose({ facingPages })}
    />
  );
}
