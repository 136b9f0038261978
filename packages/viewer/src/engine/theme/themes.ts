import { type Matrix, type PaperSurvey, paperSurveySize, type Picture, type Size, surveyPaper } from '@reader/pages';
import type { PageColours } from '../../protocol/index.ts';
import type { BookDocument } from '../documents/document.ts';
import { createRecent } from '../documents/recent.ts';
import { isAsPrinted, paletteOf } from './palette.ts';
import { recolourPicture, recolourPrint } from './recolour.ts';

export interface SheetTheme {
  paper: number;
  /** `toSheet` maps the picture's pixels, upright, to fractions of the sheet. */
  apply(picture: Picture, toSheet: Matrix): void;
}

export interface Themes {
  /** Null for a sheet with no paper, such as a cover. Auto-crop and every theme share it. */
  surveyOf(sheet: number, size: Size, signal: AbortSignal): Promise<PaperSurvey | null>;
  themeOf(sheet: number, size: Size, colours: PageColours, signal: AbortSignal): Promise<SheetTheme>;
}

const SURVEYED_BYTES = 4 * 2 ** 20;

export function createThemes(document: Pick<BookDocument, 'overview' | 'isClean'>): Themes {
  const surveys = createRecent<{ survey: PaperSurvey | null }>({
    maxBytes: SURVEYED_BYTES,
    bytesOf: ({ survey }) => (survey ? survey.marks.length + 6 * survey.zones.length : 1024),
  });

  const surveyOf: Themes['surveyOf'] = (sheet, size, signal) => {
    signal.throwIfAborted();
    // A survey is shared between pages and tiles, so no one of them may cancel it.
    const load = async (): Promise<{ survey: PaperSurvey | null }> => {
      const { picture, images } = await document.overview(sheet, paperSurveySize(size), new AbortController().signal);
      return { survey: surveyPaper(picture, images) };
    };
    return surveys.use(sheet, load, ({ survey }) => survey);
  };

  return {
    surveyOf,
    async themeOf(sheet, size, colours, signal) {
      const palette = paletteOf(colours);
      const unchanged = { paper: palette.paper, apply() {} };
      if (isAsPrinted(palette) && document.isClean(sheet)) return unchanged;
      const survey = await surveyOf(sheet, size, signal);
      if (!survey) return { ...unchanged, apply: (picture) => recolourPicture(picture, palette) };
      // A black-and-white scan looks grey only because the survey is small.
      const kind = survey.kind === 'toned' && document.isClean(sheet) ? 'clean' : survey.kind;
      if (kind !== 'toned' && isAsPrinted(palette)) return unchanged;
      return {
        ...unchanged,
        apply: (picture, toSheet) => recolourPrint(picture, toSheet, { ...survey, kind }, palette),
      };
    },
  };
}
