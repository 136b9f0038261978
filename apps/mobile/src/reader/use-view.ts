import type { ReadingChoices } from '@reader/core';
import type { Insets } from '@reader/pages';
import type { View } from '@reader/viewer/protocol';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cropSettingsOf, splitSettingsOf } from '@/services/pages/choices';
import { useReducedMotion } from '@/ui';
import { pageColoursOf } from '@/ui/theme/page-themes';

/** Hiding the status bar shrinks the top inset, so the largest at this width is kept and nothing shifts. */
export function useSteadyInsets(): Insets {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // The sides change with the insets of a rotation, which may arrive after its width.
  const shape = `${width} ${right} ${bottom} ${left}`;
  const [largest, setLargest] = useState({ shape, top });
  if (largest.shape !== shape || top > largest.top) setLargest({ shape, top });
  return useMemo(() => ({ top: largest.top, right, bottom, left }), [largest.top, right, bottom, left]);
}

export function useView(choices: ReadingChoices, originalColours: boolean): View {
  const safeArea = useSteadyInsets();
  const reducedMotion = useReducedMotion();
  const pixelRatio = useWindowDimensions().scale;
  return useMemo(
    () => ({
      colours: { ...pageColoursOf(choices), weight: choices.printWeight },
      originalColours,
      turnMode: choices.turnMode,
      split: splitSettingsOf(choices),
      crop: cropSettingsOf(choices),
      reflow: choices.reflow ? { textSize: choices.textSize } : null,
      facingPages: choices.facingPages,
      reducedMotion,
      safeArea,
      pixelRatio,
    }),
    [choices, originalColours, reducedMotion, safeArea, pixelRatio],
  );
}
