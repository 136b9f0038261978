import { appliedSplit, type Place } from '@reader/pages';
import type { Reading } from '@/reader/reading';
import { splitSettingsOf } from '@/services/pages/choices';
import { viewer } from '@/services/viewer/viewer';
import { endsInBrokenWord, withWordJoined } from './page-end';
import type { Script, Sentence } from './player';
import { firstInView, nearestTo } from './start';

/** Up to 400 characters, ending with a sentence or else with a word. Android refuses a long text outright. */
const PIECE = /.{1,400}(?:[.!?]\s|$)|.{1,400}\s|.{1,400}/gsu;

/** A row of figures has none. */
const HAS_WORDS = /\p{L}/u;

export function textScript(text: string): Script {
  const pieces = (text.match(PIECE) ?? []).map((piece) => ({ text: piece, spot: null }));
  return async () => pieces.shift();
}

async function sentencesOn(page: number, { file, pages, choices }: Reading): Promise<Sentence[]> {
  const { sheet = 0, side = 'whole' } = pages.pages[page] ?? {};
  const found = side === 'whole' ? undefined : await viewer.call('findSplit', { sheet });
  const { cut } = appliedSplit(sheet, splitSettingsOf(choices), found);
  const sentences = await viewer.call('sentences', { file, page: { sheet, side }, cut });
  return sentences
    .filter(({ text }) => HAS_WORDS.test(text))
    .map(({ text, rects }) => ({ text, spot: { page, sheet, rects } }));
}

/** From the sentence at a place, or else the first in view, to the end of the book, passing over pages with no text. */
export function bookScript(reading: Reading, from?: Place): Script {
  const { pages, choices } = reading;
  let page: number | undefined;
  let waiting: Sentence[] = [];

  async function begin(): Promise<number> {
    const place = from ?? (await viewer.call('firstPlaceInView', null));
    const first = pages.pageOf(place);
    const sentences = await sentencesOn(first, reading);
    const lines = sentences.map(({ spot }) => spot?.rects ?? []);
    waiting = sentences.slice(from ? nearestTo(lines, place) : firstInView(lines, place, choices.direction));
    return first;
  }

  return async () => {
    page ??= await begin();
    while (waiting.length === 0 && ++page < pages.count) waiting = await sentencesOn(page, reading);
    let sentence = waiting.shift();
    if (sentence && waiting.length === 0 && endsInBrokenWord(sentence) && page + 1 < pages.count)
      [sentence, waiting] = withWordJoined(sentence, await sentencesOn(++page, reading));
    return sentence;
  };
}
