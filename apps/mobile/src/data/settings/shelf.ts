import type { ShelfSort } from '@reader/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ShelfSettings {
  layout: 'list' | 'grid';
  coverSize: 'small' | 'medium' | 'large';
  sort: ShelfSort;
  /** How many rows had been set aside when the reader closed the notice about them. */
  unreadableRowsSeen: number;
}

const initialState: ShelfSettings = { layout: 'list', coverSize: 'medium', sort: 'added', unreadableRowsSeen: 0 };

export const shelfSlice = createSlice({
  name: 'shelf',
  initialState,
  reducers: {
    shelfChanged: (state, { payload }: PayloadAction<Partial<ShelfSettings>>) => ({ ...state, ...payload }),
  },
});

export const { shelfChanged } = shelfSlice.actions;
