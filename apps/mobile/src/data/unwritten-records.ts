import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Synced } from '@reader/core';

const KEY = 'unwritten-records';
/** Android can't read back a much larger row, and in a browser the catalogue needs the room. */
const MAX_LENGTH = 500_000;

let isKept = false;

/**
 * Copies records that the database has refused into the other store, which may still have room, so that they outlive
 * the app. The latest come first, and the rest wait in memory alone.
 */
export async function keepUnwritten(records: readonly Synced[]): Promise<void> {
  let room = MAX_LENGTH;
  const texts = [...records]
    .sort((a, b) => Date.parse(b.record.updatedAt) - Date.parse(a.record.updatedAt))
    .map((record) => JSON.stringify(record))
    .filter(({ length }) => length <= room && (room -= length) >= 0);
  isKept = true;
  await AsyncStorage.multiSet([[KEY, `[${texts.join()}]`]]);
}

export async function dropUnwritten(): Promise<void> {
  if (isKept) await AsyncStorage.multiRemove([KEY]);
  isKept = false;
}

export async function loadUnwritten(): Promise<Synced[]> {
  const text = (await AsyncStorage.multiGet([KEY]))[0]?.[1];
  isKept = Boolean(text);
  return text ? (JSON.parse(text) as Synced[]) : [];
}
