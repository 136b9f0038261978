import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The backend's codes for the languages last chosen. */
export interface ChosenLanguages {
  translateFrom: string;
  translateTo: string;
  recognise: string;
}

const initialState: ChosenLanguages = { translateFrom: '', translateTo: '', recognise: 'eng' };

export const languagesSlice = createSlice({
  name: 'languages',
  initialState,
  reducers: {
    languagesChosen: (state, { payload }: PayloadAction<Partial<ChosenLanguages>>) => ({ ...state, ...payload }),
  },
});

export const { languagesChosen } = languagesSlice.actions;
