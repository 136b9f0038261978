import {
  analysePage,
  analysisSize,
  centreOf,
  findExtent,
  finerSize,
  type PageFrame,
  type PageLayout,
  rectOnPage,
  type Size,
  type Word,
} from '@reader/pages';
import { DAY_COLOURS } from '../../protocol/index.ts';
import { type BookDocument, wholeOf } from '../documents/document.ts';
import type { Painter } from '../paint/painter.ts';

const hintsOf = (words: readonly Word[], frame: PageFrame): Word[] =>
  words
    .map((word) => ({ ...word, rect: rectOnPage(frame, word.rect) }))
    .filter(({ rect }) => Object.values(centreOf(rect)).every((share) => share >= 0 && share <= 1));

/** Analyses a page as the Day theme shows it: flat, on white paper, and without what a scan has round the print. */
export async function analyse(
  document: Pick<BookDocument, 'words' | 'isScan'>,
  painter: Painter,
  frame: PageFrame,
  signal: AbortSignal,
): Promise<PageLayout> {
  const words = await document.words(frame.sheet).catch(() => []);
  const survey = (await document.isScan(frame.sheet, signal))
    ? await painter.surveyOf(frame.sheet, frame.sheetSize, signal)
    : null;
  const extent = survey ? findExtent(survey, frame, words) : undefined;
  const shown = extent ? { ...frame, trimmed: extent } : frame;
  const analyseAt = (size: Size): Promise<PageLayout> =>
    painter.paint({ frame: shown, size, tile: wholeOf(size), colours: DAY_COLOURS }, signal, (picture) =>
      analysePage(picture, { size: frame.size, hints: hintsOf(words, frame), isScan: extent !== undefined }),
    );
  const first = await analyseAt(analysisSize(frame.size));
  const finer = finerSize(first);
  const layout = finer ? await analyseAt(finer) : first;
  return extent && layout.hasProse ? { ...layout, trimmed: extent } : layout;
}
