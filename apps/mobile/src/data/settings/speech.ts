import { createSlice } from '@reduxjs/toolkit';

const RATES = [0.75, 1, 1.25, 1.5, 2];

export const speechSlice = createSlice({
  name: 'speech',
  initialState: { rate: 1 },
  reducers: { rateStepped: ({ rate }) => ({ rate: RATES.find((next) => next > rate) ?? Math.min(...RATES) }) },
});

export const { rateStepped } = speechSlice.actions;
