import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import type { Catalogue } from '@reader/core';
import { persistReducer } from 'redux-persist';
import { z } from 'zod';
import { catalogueReducer } from './catalogue';
import { catalogueStorage, type SliceStorage } from './catalogue-storage';
import type { Rows } from './rows';

interface SettingsSlice {
  name: string;
  reducer(state: object | undefined, action: UnknownAction): object;
  getInitialState(): object;
}

export interface Persistence {
  catalogue: Reducer<Catalogue>;
  /** Keeps a slice between runs. Only top-level fields that differ from its initial state are stored. */
  settings<Slice extends SettingsSlice>(slice: Slice): Slice['reducer'];
  /** Why slices could not be loaded. Those are never written. */
  loadFailures: unknown[];
}

const settingsRow = z.record(z.string(), z.unknown());

function settingsStorage<State extends object>(rows: Rows, name: string, defaults: State): SliceStorage<State> {
  const key = `settings:${name}`;
  const isDefault = ([field, value]: [string, unknown]): boolean =>
    JSON.stringify(value) === JSON.stringify(defaults[field as keyof State]);
  let saved: string | undefined;
  return {
    async load() {
      const [changes = {}] = await rows.read((other) => other === key, settingsRow.parse);
      saved = JSON.stringify(changes);
      return { ...defaults, ...changes };
    },
    save(state) {
      const changes = Object.fromEntries(Object.entries(state).filter((entry) => !isDefault(entry)));
      if (JSON.stringify(changes) !== saved) rows.write([[key, changes]]);
      saved = JSON.stringify(changes);
    },
  };
}

/** Joins redux-persist to our rows. */
export function createPersistence(rows: Rows): Persistence {
  const loadFailures: unknown[] = [];

  function persisted<State extends object>(key: string, reducer: Reducer<State>, kept: SliceStorage<State>) {
    let loaded = false;
    const storage = {
      async getItem() {
        try {
          const state = await kept.load();
          loaded = true;
          return state;
        } catch (failure) {
          loadFailures.push(failure);
          throw failure;
        }
      },
      // After a failed load, redux-persist would save the empty state over what is there.
      async setItem(_key: string, { _persist, ...state }: State & { _persist: unknown }) {
        if (loaded) kept.save(state as State);
      },
      removeItem: async () => {},
    };
    // The default timeout would give up on a slow load, and carry on with an empty state.
    const config = { key, storage, serialize: false, deserialize: false, timeout: 0 };
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  return {
    loadFailures,
    catalogue: persisted('catalogue', catalogueReducer, catalogueStorage(rows)),
    settings: ({ name, reducer, getInitialState }) =>
      persisted(name, reducer, settingsStorage(rows, name, getInitialState())),
  };
}
