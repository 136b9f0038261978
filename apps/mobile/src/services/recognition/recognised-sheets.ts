import { bookCache } from '@/data';
import type { RecognisedSheet } from './recognised-sheet';

/** The viewer reads these by itself, whenever it needs a sheet's words. */
export const recognisedSheets = bookCache<RecognisedSheet>('recognised');
