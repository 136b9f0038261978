import { type Matrix, type Picture, type Size, withArea } from '@reader/pages';
import type { PageColours } from '../../protocol/index.ts';
import type { BookDocument } from '../documents/document.ts';
import { createRecent } from '../documents/recent.ts';
import { WHITE } from '../paint/pixels.ts';
import { blue, green, parseColour, red } from './colour.ts';
import { type Palette, recolourPicture, recolourPrint } from './recolour.ts';
import { type Survey, surveySheet } from './survey.ts';

export interface SheetTheme {
  paper: number;
  /** `toSheet` maps the picture's pixels to fractions of the sheet. */
  apply(picture: Picture, toSheet: Matrix): void;
}

export type ThemeOf = (sheet: number, size: Size, colours: PageColours, signal: AbortSignal) => Promise<SheetTheme>;

const OVERVIEW_PIXELS = 160_000;
const SURVEYED_BYTES = 2 * 2 ** 20;
const NEARLY_BLACK = 40;

export const overviewSize = (sheet: Size): Size => withArea(sheet, OVERVIEW_PIXELS);

/** Black on white is how a clean sheet looks already. */
const isDay = ({ paper, ink }: Palette): boolean =>
  paper === WHITE && Math.max(red(ink), green(ink), blue(ink)) <= NEARLY_BLACK;

export function createThemes(document: Pick<BookDocument, 'overview' | 'isClean'>): ThemeOf {
  const surveys = createRecent<Survey>({
    maxBytes: SURVEYED_BYTES,
    bytesOf: (survey) => ('ground' in survey ? survey.ground.map.byteLength : 1024),
  });

  return async (sheet, size, colours, signal) => {
    const palette = { paper: parseColour(colours.paper), ink: parseColour(colours.ink) };
    const unchanged = { paper: palette.paper, apply() {} };
    if (isDay(palette) && document.isClean(sheet)) return unchanged;
    signal.throwIfAborted();
    // A survey is shared between pages and tiles, so no one of them may cancel it.
    const load = async (): Promise<Survey> =>
      surveySheet(await document.overview(sheet, overviewSize(size), new AbortController().signal));
    const survey = await surveys.use(sheet, load, (found) => found);
    if (survey.kind === 'picture') return { ...unchanged, apply: (picture) => recolourPicture(picture, palette) };
    if (survey.kind === 'clean' && isDay(palette)) return unchanged;
    return { ...unchanged, apply: (picture, toSheet) => recolourPrint(picture, toSheet, survey.ground, palette) };
  };
}
