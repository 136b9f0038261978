import { appliedSplit, placeOnSheet } from '@reader/pages';
import type { Reading } from '@/reader/reading';
import { splitSettingsOf } from '@/services/pages/choices';
import { viewer } from '@/services/viewer/viewer';
import type { Script, Sentence } from './player';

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
    .map(({ text, rects }) => ({ text, spot: { sheet, rects } }));
}

/** Leaves out what has been scrolled past. */
async function fromTopOfScreen(page: number, sentences: Sentence[]): Promise<Sentence[]> {
  const shown = (await viewer.call('pagesOnScreen', null)).find((each) => each.page === page);
  const top = shown ? placeOnSheet(shown.frame, { x: 0.5, y: -shown.box.y / shown.box.h }).y : 0;
  const start = sentences.findIndex(({ spot }) => spot?.rects.some(({ y, h }) => y + h > top));
  return start < 0 ? [] : sentences.slice(start);
}

/** From the first sentence in view to the end of the book, passing over pages that have no text. */
export function bookScript(reading: Reading): Script {
  let [page, waiting] = [reading.page, [] as Sentence[]];
  return async () => {
    for (; waiting.length === 0 && page < reading.pages.count; page++) {
      waiting = await sentencesOn(page, reading);
      if (page === reading.page) waiting = await fromTopOfScreen(page, waiting);
    }
    return waiting.shift();
  };
}
