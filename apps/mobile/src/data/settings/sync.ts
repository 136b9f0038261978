import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SyncSettings {
  enabled: boolean;
  /** The backend's address as the reader set it. Empty for the one that the app was built with. */
  address: string;
  lastSyncedAt: string | null;
}

const initialState: SyncSettings = { enabled: false, address: '', lastSyncedAt: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncSettingsChanged: (state, { payload }: PayloadAction<Partial<SyncSettings>>) => ({ ...state, ...payload }),
  },
});

export const { syncSettingsChanged } = syncSlice.actions;
