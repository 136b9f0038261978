import type { SearchKind } from '@reader/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The addresses that the reader has set. An empty one stands for the default. */
type Searches = Record<SearchKind, string>;

const initialState: Searches = { web: '', encyclopedia: '', knowledge: '' };

export const searchesSlice = createSlice({
  name: 'searches',
  initialState,
  reducers: { searchesSet: (state, { payload }: PayloadAction<Partial<Searches>>) => ({ ...state, ...payload }) },
});

export const { searchesSet } = searchesSlice.actions;
