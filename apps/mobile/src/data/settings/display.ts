import type { StartingChoices } from '@reader/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How this device shows things, whatever the book. */
export interface DisplaySettings {
  appearance: 'system' | 'light' | 'dark';
  /** How much of the reader's light is taken away, in per cent. */
  dimming: number;
  /** The way up that the reader keeps to. Null follows the device. */
  lockedTo: 'portrait' | 'landscape' | null;
  /** What a book takes when it is first opened. */
  lastChosen: StartingChoices;
}

const initialState: DisplaySettings = { appearance: 'system', dimming: 0, lockedTo: null, lastChosen: {} };

export const displaySlice = createSlice({
  name: 'display',
  initialState,
  reducers: {
    displayChanged: (state, { payload }: PayloadAction<Partial<DisplaySettings>>) => ({ ...state, ...payload }),
  },
});

export const { displayChanged } = displaySlice.actions;
