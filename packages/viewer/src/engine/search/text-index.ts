import type { SheetText } from '@reader/pages';
import { LRUCache } from 'lru-cache';
import type { BookFile, KeptText } from '../../protocol/index.ts';

export interface IndexEntry extends SheetText {
  /** That of the recognised words which it was made from, or null if it was made from the file. */
  stamp: string | null;
}

/** The text of each sheet that has been read, in this opening or an earlier one. */
export interface TextIndex {
  get(sheets: readonly number[]): Promise<(IndexEntry | undefined)[]>;
  set(sheet: number, entry: IndexEntry): Promise<void>;
  /** Hands the host what has changed. */
  save(): void;
}

type Part = Record<number, IndexEntry | undefined>;

/** About 400 kB of a dense book. */
const SHEETS_IN_PART = 128;
const PARTS_HELD = 40;

/** `version` names the code that makes the entries. What other code made is read again. */
export function createTextIndex(file: BookFile, kept: KeptText, version: string): TextIndex {
  const heading = `${version} ${file.size}\n`;
  // The text of a locked book is not left lying beside it.
  const isStored = file.password === undefined;
  const changed = new Map<number, Part>();

  async function load(number: number): Promise<Part> {
    const data = isStored ? await kept.loadIndex(file.path, number) : null;
    return data?.startsWith(heading) ? (JSON.parse(data.slice(heading.length)) as Part) : {};
  }

  // The index only saves time, so a store that fails or is full costs nothing else.
  const parts = new LRUCache<number, Promise<Part>>({
    max: PARTS_HELD,
    memoMethod: async (number) => changed.get(number) ?? load(number).catch(() => ({})),
  });
  const numberOf = (sheet: number): number => Math.floor(sheet / SHEETS_IN_PART);

  return {
    async get(sheets) {
      const numbers = [...new Set(sheets.map(numberOf))];
      const held = await Promise.all(numbers.map((number) => parts.memo(number)));
      return sheets.map((sheet) => held[numbers.indexOf(numberOf(sheet))]![sheet]);
    },
    async set(sheet, entry) {
      const part = await parts.memo(numberOf(sheet));
      part[sheet] = entry;
      if (isStored) changed.set(numberOf(sheet), part);
    },
    save() {
      for (const [number, part] of changed)
        kept.saveIndex(file.path, number, heading + JSON.stringify(part)).catch(() => {});
      changed.clear();
    },
  };
}
