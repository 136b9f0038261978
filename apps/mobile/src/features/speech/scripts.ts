import { appliedSplit, copyText, lineRects, sentencesOf, wordsOnSide } from '@reader/pages';
import { splitSettingsOf } from '@/features/reader/choices';
import type { Reading } from '@/features/reader/reading';
import { viewer } from '@/features/viewer/viewer';
import type { Script, Sentence } from './player';

/** Up to 400 characters, ending with a sentence or else with a word. Android refuses a long text outright. */
const PIECE = /.{1,400}(?:[.!?]\s|$)|.{1,400}\s|.{1,400}/gsu;

export function textScript(text: string): Script {
  const pieces = (text.match(PIECE) ?? []).map((piece) => ({ text: piece, spot: null }));
  return async () => pieces.shift();
}

async function sentencesOn(page: number, { file, pages, choices }: Reading): Promise<Sentence[]> {
  const { sheet = 0, side = 'whole' } = pages.pages[page] ?? {};
  const words = await viewer.call('words', { file, sheet });
  const found = side !== 'whole' && words.length > 0 ? await viewer.call('findSplit', { sheet }) : undefined;
  const { cut } = appliedSplit(sheet, splitSettingsOf(choices), found);
  return sentencesOf(wordsOnSide(words, side, cut))
    .map((sentence) => ({ text: copyText(sentence), spot: { sheet, rects: lineRects(sentence) } }))
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
}

/** From the first sentence in view to the end of the book, passing over pages that have no text. */
export function bookScript(reading: Reading): Script {
  const { page: first, place } = reading.position.get();
  const top = reading.pages.pageOf(place) === first ? place.y : 0;
  const isInView = ({ spot }: Sentence): boolean => spot?.rects.some(({ y, h }) => y + h > top) ?? true;
  let [page, waiting] = [first, [] as Sentence[]];
  return async () => {
    for (; waiting.length === 0 && page < reading.pages.count; page++) {
      waiting = await sentencesOn(page, reading);
      const start = page === first ? waiting.findIndex(isInView) : 0;
      waiting = start < 0 ? [] : waiting.slice(start);
    }
    return waiting.shift();
  };
}
