import { LRUCache } from 'lru-cache';
import type { ReadRange } from '../open-book.ts';
import { readPacked } from '../pack.ts';
import type { BookTasks } from './book-tasks.ts';
import { Lane } from './lane.ts';
import type { MatchTasks } from './match.worker.ts';
import type { PageSide } from './wire.ts';

interface Scripts {
  pdf: BookTasks;
  djvu: BookTasks;
  match: MatchTasks;
}

export type BookLane = Lane<BookTasks>;
export type NewLane = <Script extends keyof Scripts>(script: Script, lifetime?: number) => Lane<Scripts[Script]>;

const PACKED_BYTES = 2 * 2 ** 20;

/** Workers start from Blob URLs, since the page can fetch nothing. */
export function createLanes(read: ReadRange): NewLane {
  const packed = new LRUCache<string, Uint8Array>({
    maxSize: PACKED_BYTES,
    sizeCalculation: ({ length }) => length,
    ignoreFetchAbort: true,
    fetchMethod: (name) => readPacked(read, name),
  });
  const addresses = new LRUCache<string, string>({
    max: 8,
    fetchMethod: async (script) => {
      const code = (await readPacked(read, `${script}.worker.js`)) as Uint8Array<ArrayBuffer>;
      return URL.createObjectURL(new Blob([code], { type: 'text/javascript' }));
    },
  });
  const page: PageSide = { read, readPacked: (name) => packed.forceFetch(name) };
  return (script, lifetime) =>
    new Lane(async () => new Worker(await addresses.forceFetch(script), { name: script }), page, lifetime);
}
