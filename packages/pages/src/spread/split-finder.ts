import { clamp, type Size, withArea } from '../geometry.ts';
import { cutAt, isSpreadShaped } from '../pagination.ts';
import type { SheetSplit } from '../split-settings.ts';
import { evenlySpaced, median } from '../statistics.ts';
import type { Gutter } from './gutter.ts';

const SURVEY_PIXELS = 360_000;
const USUAL_GUTTER_SAMPLES = 5;

/** The size in pixels at which `findGutter` and `findShape` want a sheet: about 720 wide for a usual spread. */
export const surveySize = (sheet: Size): Size =>
  withArea(sheet, sheet.width > sheet.height ? SURVEY_PIXELS : 0.6 * SURVEY_PIXELS);

/**
 * Gives each sheet its split. One whose picture shows no gutter gets the book's usual one, moved clear of its print.
 * That comes from a fixed set of sheets, so no answer depends on the order of reading.
 */
export function createSplitFinder<Signal extends { readonly aborted: boolean }>(
  sheets: readonly Size[],
  survey: (sheet: number, signal: Signal) => Promise<Gutter>,
): (sheet: number, signal: Signal) => Promise<SheetSplit> {
  // Results are kept rather than promises, so that one caller's cancelling never fails another.
  const surveys = new Map<number, Gutter>();

  async function surveyOnce(sheet: number, signal: Signal): Promise<Gutter> {
    const found = surveys.get(sheet) ?? (await survey(sheet, signal));
    surveys.set(sheet, found);
    return found;
  }

  async function usualGutter(signal: Signal): Promise<number> {
    const spreads = sheets.flatMap((size, sheet) => (isSpreadShaped(size) ? [sheet] : []));
    const middles: number[] = [];
    for (const sheet of evenlySpaced(spreads, USUAL_GUTTER_SAMPLES)) {
      try {
        const gutter = await surveyOnce(sheet, signal);
        if (gutter.evidence !== 'none') middles.push(cutAt(gutter.cut, 0.5));
      } catch (error) {
        // A damaged sample has no vote.
        if (signal.aborted) throw error;
      }
    }
    return middles.length > 0 ? median(middles) : 0.5;
  }

  return async (sheet, signal) => {
    const gutter = await surveyOnce(sheet, signal);
    if (gutter.evidence !== 'none') return { cut: gutter.cut };
    const middle = clamp(await usualGutter(signal), gutter.clear.from, gutter.clear.to);
    return { cut: { top: middle, bottom: middle } };
  };
}
