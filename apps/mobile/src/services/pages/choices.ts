import type { ReadingChoices, ReadingPrefs } from '@reader/core';
import { type CropSettings, NO_INSETS, type SplitSettings } from '@reader/pages';
import { TEXT_SIZES } from '@reader/viewer/protocol';
import type { Scheme } from '@/ui/theme/colours';
import { DEFAULT_CUSTOM_COLOURS } from '@/ui/theme/page-themes';

/** A book's saved preferences over the defaults. */
export function choicesOf(prefs: Partial<ReadingPrefs> | undefined, scheme: Scheme = 'light'): ReadingChoices {
  return {
    theme: scheme === 'dark' ? 'night' : 'day',
    customColours: DEFAULT_CUSTOM_COLOURS,
    turnMode: 'scroll',
    // Uncropped, a half still shows the scanner's border and lies off centre.
    cropMode: prefs?.splitSpreads ? 'auto' : 'off',
    cropScope: 'all',
    cropInsets: NO_INSETS,
    oddInsets: null,
    evenInsets: null,
    // Format 1 did not record it.
    cropMadeFor: prefs?.splitSpreads ? 'halves' : 'sheets',
    splitSpreads: false,
    splitOffered: false,
    direction: 'ltr',
    straighten: true,
    pageTilts: {},
    cutForAll: null,
    sheetOverrides: {},
    printedPage: null,
    setNumbers: {},
    foundNumbers: null,
    zoom: 1,
    printWeight: 0,
    facingPages: true,
    reflow: false,
    reflowOffered: false,
    textSize: TEXT_SIZES.usual,
    ...prefs?.startedWith,
    ...prefs,
  };
}

export const splitSettingsOf = (choices: ReadingChoices): SplitSettings => ({
  enabled: choices.splitSpreads,
  direction: choices.direction,
  straighten: choices.straighten,
  cutForAll: choices.cutForAll,
  overrides: choices.sheetOverrides,
  tilts: choices.pageTilts,
});

export const cropSettingsOf = (choices: ReadingChoices): CropSettings => ({
  mode: choices.cropMode,
  scope: choices.cropScope,
  insets: choices.cropInsets,
  oddInsets: choices.oddInsets,
  evenInsets: choices.evenInsets,
  madeFor: choices.cropMadeFor,
});
