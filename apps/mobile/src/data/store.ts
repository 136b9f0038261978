import AsyncStorage from '@react-native-async-storage/async-storage';
import { messageOf } from '@reader/core';
import { configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { deviceSlice, type Medium, writeFinished } from './device';
import { createPersistence } from './persistence';
import { queries } from './query';
import { createRows } from './rows';
import { displaySlice } from './settings/display';
import { importsSlice } from './settings/imports';
import { languagesSlice } from './settings/languages';
import { markingSlice } from './settings/marking';
import { searchesSlice } from './settings/searches';
import { shelfSlice } from './settings/shelf';
import { speechSlice } from './settings/speech';
import { storageSlice } from './settings/storage';
import { syncSlice } from './settings/sync';

export const reportWrite =
  (medium: Medium) =>
  (error: unknown): void => {
    const failure = error === null ? undefined : messageOf(error);
    if (store.getState().device.writeFailures[medium] !== failure) store.dispatch(writeFinished({ medium, failure }));
  };

export const rows = createRows(AsyncStorage, reportWrite('rows'));
export const persistence = createPersistence(rows);

export const store = configureStore({
  // Add `name: slice.reducer`, or `name: persistence.settings(slice)` to keep it between runs.
  // A slice's file must not import the store.
  reducer: {
    catalogue: persistence.catalogue,
    device: deviceSlice.reducer,
    queries: queries.reducer,
    storage: persistence.settings(storageSlice),
    imports: persistence.settings(importsSlice),
    marking: persistence.settings(markingSlice),
    searches: persistence.settings(searchesSlice),
    speech: persistence.settings(speechSlice),
    shelf: persistence.settings(shelfSlice),
    sync: persistence.settings(syncSlice),
    display: persistence.settings(displaySlice),
    languages: persistence.settings(languagesSlice),
  },
  // These development checks walk the whole catalogue on every action.
  middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }).concat(queries.middleware),
  // A text field that shows a saved record would lose its caret if the change came a frame late.
  enhancers: (defaults) => defaults({ autoBatch: false }),
});

export type AppState = ReturnType<typeof store.getState>;
export type AppDispatch = typeof store.dispatch;

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
