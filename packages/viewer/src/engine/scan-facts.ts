import { evenlySpaced, isSpreadShaped, surveySize } from '@reader/pages';
import { ViewerFailure } from '../protocol/failure.ts';
import type { ScanFacts } from '../protocol/index.ts';
import type { Book } from './book.ts';

const SHEETS_TRIED_FOR_SCAN = 3;
const SHEETS_TRIED_FOR_SPREADS = 5;

/** Whether `holds` is true of at least `needed` of the sheets. It stops as soon as that is settled. */
async function holdsOf(sheets: number[], needed: number, holds: (sheet: number) => Promise<boolean>): Promise<boolean> {
  for (const [tried, sheet] of sheets.entries()) {
    if (needed <= 0 || needed > sheets.length - tried) break;
    if (await holds(sheet)) needed--;
  }
  return needed <= 0;
}

/** What kind of book this is, by a few of its sheets and not by its format. */
export async function scanFactsOf(book: Book, signal: AbortSignal): Promise<ScanFacts> {
  const examine = (sheet: number): Promise<{ isScan: boolean; partsPages: boolean }> =>
    book.run('findGutter', sheet, { sheet, size: surveySize(book.sheets[sheet]!) }, signal).catch((error: unknown) => {
      // A damaged sheet has no say, but a viewer that has stopped must not leave a wrong answer to be kept.
      if (error instanceof ViewerFailure && ['damaged', 'incomplete', 'over-limit'].includes(error.code))
        return { isScan: false, partsPages: false };
      throw error;
    });
  const isScan = async (sheet: number): Promise<boolean> => (await examine(sheet)).isScan;
  const isSpread = (sheet: number): Promise<boolean> =>
    examine(sheet).then((found) => found.isScan && found.partsPages);

  const all = [...book.sheets.keys()];
  const wide = evenlySpaced(
    all.filter((sheet) => isSpreadShaped(book.sheets[sheet]!)),
    SHEETS_TRIED_FOR_SPREADS,
  );
  const hasSpreads = wide.length > 0 && (await holdsOf(wide, Math.ceil(wide.length / 2), isSpread));
  return { isScanned: hasSpreads || (await holdsOf(evenlySpaced(all, SHEETS_TRIED_FOR_SCAN), 1, isScan)), hasSpreads };
}
