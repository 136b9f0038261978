import type { BookFile, ScanFacts } from '@reader/viewer/protocol';
import { bookCache, defineQuery } from '@/data';
import { viewer } from '@/services/viewer/viewer';

const cache = bookCache<ScanFacts>('scan');

/** Whether a book is a scan, and whether its wide sheets are spreads. It is found once on each device. */
export const useScanFacts = defineQuery({
  name: 'scanFacts',
  async load({ bookId, file }: { bookId: string; file: BookFile }, signal): Promise<ScanFacts> {
    const known = (await cache.load(bookId)).get(0);
    if (known) return known;
    const found = await viewer.call('scanFacts', { file }, signal);
    cache.save(bookId, [[0, found]]).catch(console.warn);
    return found;
  },
});
