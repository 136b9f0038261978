import {
  bookLabelsOf,
  centreOf,
  type Place,
  readWords,
  type Rect,
  type Reference,
  sheetLabelsOf,
  type Word,
} from '@reader/pages';
import { sheetsOf } from '@reader/viewer/engine/documents/document.ts';
import { NEVER_CANCELLED } from '../inspect/open.ts';
import { open } from './books.ts';

export interface ReferenceScore {
  /** References that the text alone yields, linked or not. */
  found: number;
  /** The book's own links over a number, outside its contents and index. */
  numbered: number;
  right: number;
  wrong: string[];
  missed: string[];
}

/** A sheet with more links is a contents page or an index. */
const MOST_LINKS = 25;
/** A link may aim this far above the line that it means, or below its top. */
const ABOVE = 0.05;
const BELOW = 0.02;

const overlaps = (a: Rect, b: Rect): boolean => {
  const { y } = centreOf(a);
  return y > b.y && y < b.y + b.h && Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x) > 0.3 * Math.min(a.w, b.w);
};

/** The link's own target lies between the top of what was found and its label, or at the foot of the page before. */
function agrees({ place, label }: Reference['target'], own: Place, wordsBefore: readonly Word[]): boolean {
  const endsItsSheet = !wordsBefore.some(({ rect, text }) => rect.y > own.y && /\p{L}{3}/u.test(text));
  if (own.sheet === place.sheet - 1) return endsItsSheet && place.y < 0.15;
  return own.sheet === place.sheet && (!label || (own.y > place.y - ABOVE && own.y < label.y + BELOW));
}

/** Finds a book's references with its links ignored, and holds them against those links. */
export async function scoreReferences(path: string, list?: (line: string) => void): Promise<ReferenceScore> {
  const book = await open(path);
  const sheets = await sheetsOf(book, NEVER_CANCELLED);
  const words: Word[][] = [];
  for (const [sheet, size] of sheets.entries()) words.push(readWords(await book.words(sheet), size));
  const { referencesOn } = bookLabelsOf(sheets, words.map(sheetLabelsOf));
  const textIn = (sheet: number, area: Rect): string =>
    words[sheet]!.flatMap(({ rect, text }) => (overlaps(rect, area) ? [text] : [])).join(' ');
  const score: ReferenceScore = { found: 0, numbered: 0, right: 0, wrong: [], missed: [] };
  for (const sheet of sheets.keys()) {
    const references = referencesOn(sheet, words[sheet]!);
    score.found += references.length;
    for (const { text, target } of references) {
      const { place, label } = target;
      list?.(`${sheet + 1}: ${text} → ${place.sheet + 1}: ${label ? textIn(place.sheet, label) : 'the page'}`);
    }
    const links = await book.links(sheet);
    const highest = Math.min(...words[sheet]!.map(({ rect }) => rect.y));
    for (const { rect, target } of links.length > MOST_LINKS ? [] : links) {
      const text = textIn(sheet, rect);
      // A link that is broken over two pages covers the running head too.
      if (!('place' in target) || !/\d/.test(text) || rect.y < highest + 0.005) continue;
      score.numbered++;
      const reference = references.find((each) => overlaps(each.rect, rect));
      if (reference && agrees(reference.target, target.place, words[target.place.sheet]!)) score.right++;
      else score[reference ? 'wrong' : 'missed'].push(`${sheet + 1}: ${text}`);
    }
  }
  book.close();
  return score;
}
