import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Medium = 'rows' | 'database';

export interface DeviceState {
  /** The ids of the books whose file is on this device. Read from the disk just after every start. */
  bookFiles: Record<string, true>;
  filesListed: boolean;
  /** Why changes are waiting to be written. */
  writeFailures: Partial<Record<Medium, string>>;
  /** The keys of saved rows that could not be read, and were set aside. */
  unreadableRows: string[];
}

const initialState: DeviceState = { bookFiles: {}, filesListed: false, writeFailures: {}, unreadableRows: [] };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    bookFilesListed(state, { payload: ids }: PayloadAction<string[]>) {
      state.bookFiles = Object.fromEntries(ids.map((id) => [id, true]));
      state.filesListed = true;
    },
    unreadableRowsFound(state, { payload: keys }: PayloadAction<string[]>) {
      state.unreadableRows = keys;
    },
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

export const { bookFilesListed, unreadableRowsFound, bookFileAdded, bookFileRemoved, writeFinished } =
  deviceSlice.actions;
