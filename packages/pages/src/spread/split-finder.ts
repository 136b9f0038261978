import { clamp, type Size, withArea } from '../geometry.ts';
import { cutAt, isSpreadShaped } from '../pagination.ts';
import type { Picture } from '../sheet.ts';
import type { SheetSplit } from '../split-settings.ts';
import { evenlySpaced, median } from '../statistics.ts';
import { findGutter, type Gutter } from './gutter.ts';
import { findTilt } from './tilt.ts';

const SURVEY_PIXELS = 360_000;
const USUAL_GUTTER_SAMPLES = 5;

/** What one sheet's own picture says. Plain data, so it can come from a worker. */
export interface SpreadSurvey {
  gutter: Gutter;
  tilt: SheetSplit['tilt'];
}

/** The size in pixels at which `surveySpread` wants a sheet: about 720 wide for a usual spread. */
export const surveySize = (sheet: Size): Size => withArea(sheet, SURVEY_PIXELS);

export function surveySpread(picture: Picture): SpreadSurvey {
  const gutter = findGutter(picture);
  const middle = cutAt(gutter.cut, 0.5);
  return { gutter, tilt: { left: findTilt(picture, 0, middle), right: findTilt(picture, middle, 1) } };
}

/**
 * Gives each sheet its split. One whose picture shows no gutter gets the book's usual one, moved clear of its print.
 * That comes from a fixed set of sheets, so no answer depends on the order of reading.
 */
export function createSplitFinder<Signal extends { readonly aborted: boolean }>(
  sheets: readonly Size[],
  survey: (sheet: number, signal: Signal) => Promise<SpreadSurvey>,
): (sheet: number, signal: Signal) => Promise<SheetSplit> {
  // Results are kept rather than promises, so that one caller's cancelling never fails another.
  const surveys = new Map<number, SpreadSurvey>();

  async function surveyOnce(sheet: number, signal: Signal): Promise<SpreadSurvey> {
    const found = surveys.get(sheet) ?? (await survey(sheet, signal));
    surveys.set(sheet, found);
    return found;
  }

  async function usualGutter(signal: Signal): Promise<number> {
    const spreads = sheets.flatMap((size, sheet) => (isSpreadShaped(size) ? [sheet] : []));
    const middles: number[] = [];
    for (const sheet of evenlySpaced(spreads, USUAL_GUTTER_SAMPLES)) {
      try {
        const { gutter } = await surveyOnce(sheet, signal);
        if (gutter.evidence !== 'none') middles.push(cutAt(gutter.cut, 0.5));
      } catch (error) {
        // A damaged sample has no vote.
        if (signal.aborted) throw error;
      }
    }
    return middles.length > 0 ? median(middles) : 0.5;
  }

  return async (sheet, signal) => {
    const { gutter, tilt } = await surveyOnce(sheet, signal);
    if (gutter.evidence !== 'none') return { cut: gutter.cut, tilt };
    const middle = clamp(await usualGutter(signal), gutter.clear.from, gutter.clear.to);
    return { cut: { top: middle, bottom: middle }, tilt };
  };
}
