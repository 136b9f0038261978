import {
  autoInsets,
  findPrint,
  frameOf,
  type Insets,
  MAX_CROP_INSET,
  type MeasuredPage,
  type Page,
  paperSurveySize,
  surveyPaper,
  type Rect,
  unionOf,
  sampledPages,
} from '@reader/pages';
import { sheetsOf } from '@reader/viewer/engine/documents/document.ts';
import { median } from '../bench/support/figures.ts';
import { NEVER_CANCELLED } from '../inspect/open.ts';
import { open } from './books.ts';

export interface CropScore {
  pages: number;
  /** Words of three or more letters that lie on the sheet and cross the crop, but for those of a margin's stamp. */
  clipped: string[];
  /** The same count when the crop goes by pixels alone, as on a scan without text. */
  clippedByPixels: number;
  /** On the median page, the most by which an edge lies further out than the words do. Figures add to it. */
  slack: number;
}

const marginsOf = ({ x, y, w, h }: Rect): Insets => ({ top: y, right: 1 - x - w, bottom: 1 - y - h, left: x });
const EDGES = ['top', 'right', 'bottom', 'left'] as const;
const overlap = (a: Rect, b: Rect): boolean => a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;
const crosses = (rect: Rect, insets: Insets): boolean => {
  const margins = marginsOf(rect);
  return EDGES.every((edge) => margins[edge] >= 0) && EDGES.some((edge) => margins[edge] < insets[edge]);
};

/** Auto-crops every `step`th sheet that has text, and holds the result against its words. */
export async function scoreCrop(path: string, step = 1): Promise<CropScore> {
  const book = await open(path);
  const sheets = await sheetsOf(book, NEVER_CANCELLED);
  const pages = sheets.map((_, sheet): Page => ({ sheet, side: 'whole' }));
  const measured: { byPixels: MeasuredPage; withText: MeasuredPage }[] = [];

  async function measure(sheet: number): Promise<(typeof measured)[number]> {
    if (measured[sheet]) return measured[sheet];
    const frame = frameOf(pages[sheet]!, sheets[sheet]!);
    const { picture, images } = await book.overview(sheet, paperSurveySize(frame.size), NEVER_CANCELLED);
    const survey = surveyPaper(picture, images);
    const print = findPrint(survey, frame);
    const withText = { frame, print: findPrint(survey, frame, await book.words(sheet)) };
    return (measured[sheet] = { byPixels: { frame, print }, withText });
  }

  const score: CropScore = { pages: 0, clipped: [], clippedByPixels: 0, slack: 0 };
  const slacks: number[] = [];
  for (let sheet = 0; sheet < sheets.length; sheet += step) {
    const words = (await book.words(sheet)).filter(({ text }) => text);
    if (words.length === 0) continue;
    const [own, samples] = [await measure(sheet), await Promise.all(sampledPages(pages, sheet).map(measure))];
    const insetsBy = (way: keyof typeof own): Insets =>
      autoInsets(
        own[way],
        samples.map((sample) => sample[way]),
      );
    const insets = insetsBy('withText');
    for (const { text, rect } of words.filter((word) => /(\p{L}.*){3}/u.test(word.text))) {
      if (own.withText.print.outliers.some((strip) => overlap(strip, rect))) continue;
      if (crosses(rect, insets)) score.clipped.push(`${text} on page ${sheet + 1}`);
      if (crosses(rect, insetsBy('byPixels'))) score.clippedByPixels++;
    }
    const margins = marginsOf(unionOf(words.map((word) => word.rect)));
    slacks.push(Math.max(...EDGES.map((edge) => Math.min(margins[edge], MAX_CROP_INSET) - insets[edge])));
  }
  book.close();
  return { ...score, pages: slacks.length, slack: median(slacks) ?? 0 };
}
