import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SyncSettings {
  enabled: boolean;
  /** The backend's address as the reader set it. Empty for the one that the app was built with. */
  address: string;
  lastSyncedAt: string | null;
  /** The platform drive may lack books that it should have, as after a restore from a backup. */
  driveInDoubt: boolean;
}

const initialState: SyncSettings = { enabled: false, address: '', lastSyncedAt: null, driveInDoubt: false };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncSettingsChanged: (state, { payload }: PayloadAction<Partial<SyncSettings>>) => ({ ...state, ...payload }),
  },
});

export const { syncSettingsChanged } = syncSlice.actions;

/** Whether other devices get this one's changes, now or when sync is turned on again. */
export const isShared = ({ enabled, lastSyncedAt }: SyncSettings): boolean => enabled || lastSyncedAt !== null;
