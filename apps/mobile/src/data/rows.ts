import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { createWriteQueue } from './write-queue';

/** Of every AsyncStorage row. docs/stored-data.md says how to raise it. */
export const FORMAT_VERSION = 1;

const SET_ASIDE_PREFIX = 'unreadable:';

export type KeyValueStore = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;

export class NewerFormat extends Error {
  constructor() {
    super('It was saved by a newer version of the app');
  }
}

export interface Rows {
  /** Reads the rows that `wanted` picks. One that `decode` can't read is set aside under another key. */
  read<T>(wanted: (key: string) => boolean, decode: (data: unknown) => T): Promise<T[]>;
  write(rows: [key: string, data: unknown][]): void;
  flush(): Promise<void>;
  /** The keys of the rows that were ever set aside. */
  setAside(): Promise<string[]>;
}

/** Versioned JSON rows in AsyncStorage. */
export function createRows(storage: KeyValueStore, report: (failure: unknown) => void): Rows {
  const queue = createWriteQueue<string>((batch) => storage.multiSet(batch), report);

  function open<T>(text: string, decode: (data: unknown) => T): T {
    const { version, data } = JSON.parse(text) as { version: number; data: unknown };
    if (version > FORMAT_VERSION) throw new NewerFormat();
    return decode(data);
  }

  return {
    async read(wanted, decode) {
      const keys = (await storage.getAllKeys()).filter(wanted);
      const decoded = [];
      const unreadable: [string, string][] = [];
      for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
        if (text === null) continue;
        try {
          decoded.push(open(text, decode));
        } catch (error) {
          if (error instanceof NewerFormat) throw error;
          unreadable.push([key, text]);
        }
      }
      if (unreadable.length > 0) {
        await storage.multiSet(unreadable.map(([key, text]) => [`${SET_ASIDE_PREFIX}${key}:${Date.now()}`, text]));
        await storage.multiRemove(unreadable.map(([key]) => key));
      }
      return decoded;
    },
    write: (rows) => queue.put(rows.map(([key, data]) => [key, JSON.stringify({ version: FORMAT_VERSION, data })])),
    flush: queue.flush,
    setAside: async () => (await storage.getAllKeys()).filter((key) => key.startsWith(SET_ASIDE_PREFIX)),
  };
}
