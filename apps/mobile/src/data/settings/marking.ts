import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { highlightColours, penColours } from '@/ui/theme/mark-colours';

/** The colours and widths last used. */
export interface Marking {
  noteColour: string;
  penColour: string;
  highlighterColour: string;
  width: 'thin' | 'medium' | 'thick';
  stylusOnly: boolean;
}

const initialState: Marking = {
  noteColour: highlightColours.yellow,
  penColour: penColours.red,
  highlighterColour: highlightColours.yellow,
  width: 'medium',
  stylusOnly: false,
};

export const markingSlice = createSlice({
  name: 'marking',
  initialState,
  reducers: { markingChosen: (state, { payload }: PayloadAction<Partial<Marking>>) => ({ ...state, ...payload }) },
});

export const { markingChosen } = markingSlice.actions;
