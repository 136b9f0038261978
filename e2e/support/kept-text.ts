import type { Word } from '@reader/pages';
import type { KeptText } from '@reader/viewer/protocol';

export interface KeptInMemory extends KeptText {
  /** By path and part. */
  index: Map<string, string>;
  recognise(path: string, sheet: number, words: Word[]): void;
}

/** A host's store of text, for as long as the test's page lives. */
export function keptInMemory(): KeptInMemory {
  const recognised: { path: string; sheet: number; words: Word[] }[] = [];
  const index = new Map<string, string>();
  const latest = (book: string) =>
    new Map(
      recognised.flatMap(({ path, sheet, words }, at) => (path === book ? [[sheet, { words, at }] as const] : [])),
    );
  return {
    index,
    recognise: (path, sheet, words) => void recognised.push({ path, sheet, words }),
    recognisedStamps: async (path) => [...latest(path)].map(([sheet, { at }]) => [sheet, String(at)]),
    recognisedWords: async (path, sheets) =>
      [...latest(path)].filter(([sheet]) => sheets.includes(sheet)).map(([sheet, { words }]) => [sheet, words]),
    loadIndex: async (path, part) => index.get(`${path} ${part}`) ?? null,
    saveIndex: async (path, part, data) => void index.set(`${path} ${part}`, data),
  };
}
