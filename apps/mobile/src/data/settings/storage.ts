import type { NetworkShare } from '@reader/storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface StorageSettings {
  shares: NetworkShare[];
  /** The platform drive comes with the sync sign-in, unless the reader has disconnected it. */
  platformDriveOff: boolean;
}

const initialState: StorageSettings = { shares: [], platformDriveOff: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    shareSaved({ shares }, { payload: share }: PayloadAction<NetworkShare>) {
      const index = shares.findIndex(({ id }) => id === share.id);
      shares[index < 0 ? shares.length : index] = share;
    },
    shareRemoved(state, { payload: id }: PayloadAction<string>) {
      state.shares = state.shares.filter((share) => share.id !== id);
    },
    platformDriveTurned(state, { payload: position }: PayloadAction<'on' | 'off'>) {
      state.platformDriveOff = position === 'off';
    },
  },
});

export const { shareSaved, shareRemoved, platformDriveTurned } = storageSlice.actions;
