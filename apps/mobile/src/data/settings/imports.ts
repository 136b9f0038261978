import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const importsSlice = createSlice({
  name: 'imports',
  /** The names of the files under way, so that the next start can tell which were cut off. */
  initialState: { unfinished: [] as string[] },
  reducers: { unfinishedImportsChanged: (_, { payload }: PayloadAction<string[]>) => ({ unfinished: payload }) },
});

export const { unfinishedImportsChanged } = importsSlice.actions;
