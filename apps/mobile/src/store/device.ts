import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Medium = 'rows' | 'database';

export interface DeviceState {
  /** The ids of the books whose file is on this device. Read from the disk at every start. */
  bookFiles: Record<string, true>;
  /** Why changes are waiting to be written. */
  writeFailures: Partial<Record<Medium, string>>;
  /** The keys of saved rows that could not be read, and were set aside. */
  unreadableRows: string[];
}

const initialState: DeviceState = { bookFiles: {}, writeFailures: {}, unreadableRows: [] };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceRead: (state, { payload }: PayloadAction<{ bookIds: string[]; unreadableRows: string[] }>) => ({
      ...state,
      bookFiles: Object.fromEntries(payload.bookIds.map((id) => [id, true as const])),
      unreadableRows: payload.unreadableRows,
    }),
    bookFileAdded(state, { payload: id }: PayloadAction<string>) {
      state.bookFiles[id] = true;
    },
    bookFileRemoved(state, { payload: id }: PayloadAction<string>) {
      Reflect.deleteProperty(state.bookFiles, id);
    },
    writeFinished(state, { payload }: PayloadAction<{ medium: Medium; failure: string | undefined }>) {
      state.writeFailures[payload.medium] = payload.failure;
    },
  },
});

export const { deviceRead, bookFileAdded, bookFileRemoved, writeFinished } = deviceSlice.actions;
