import { ByteReader, textOf } from '../container/byte-reader.ts';
import { damaged, overLimit } from '../errors.ts';
import { fractionsFromTop, type SheetInfo, turnedRect } from '../image/info.ts';
import { LIMITS } from '../limits.ts';
import type { Rect, Word } from '../types.ts';

const Kind = { page: 1, column: 2, region: 3, paragraph: 4, line: 5, word: 6, character: 7 } as const;
/** These follow the zone before them down the page; the other kinds follow it to the right. */
const STACKED: number[] = [Kind.page, Kind.paragraph, Kind.line];
const BIAS = 0x8000;
const SPACE = 0x20;
const WHOLE_SHEET = { width: 1, height: 1 };

const LINE_BREAKS = /[\n\r\v\f\x1d-\x1f]+/;
const IS_TIDY = /^[^\s\p{Cc}]+(?: [^\s\p{Cc}]+)*$/u;
const WORDS = /[^\s\p{Cc}]+/gu;

/** A box in pixels from the bottom left of the unrotated sheet, and the bytes of text in it. */
interface Zone extends Rect {
  kind: number;
  start: number;
  end: number;
  children: Zone[];
}

function readZone(reader: ByteReader, depth: number, parent?: Zone, before?: Zone): Zone {
  if (depth > LIMITS.nesting) throw overLimit('the text is nested too deeply');
  const signed = (): number => reader.number(2) - BIAS;
  const kind = reader.number(1);
  if (kind < Kind.page || kind > Kind.character) throw damaged('the text has an unknown kind of zone');
  const zone: Zone = {
    kind,
    x: signed(),
    y: signed(),
    w: signed(),
    h: signed(),
    start: signed(),
    end: 0,
    children: [],
  };
  if (before) {
    const isStacked = STACKED.includes(kind);
    zone.x += isStacked ? before.x : before.x + before.w;
    zone.y = isStacked ? before.y - zone.y - zone.h : before.y + zone.y;
    zone.start += before.end;
  } else if (parent) {
    zone.x += parent.x;
    zone.y = parent.y + parent.h - zone.y - zone.h;
    zone.start += parent.start;
  }
  zone.end = zone.start + reader.number(3);
  for (let count = reader.number(3); count > 0; count--) {
    zone.children.push(readZone(reader, depth + 1, zone, zone.children.at(-1)));
  }
  return zone;
}

function union(a: Rect, b: Rect): Rect {
  const [x, y] = [Math.min(a.x, b.x), Math.min(a.y, b.y)];
  return { x, y, w: Math.max(a.x + a.w, b.x + b.w) - x, h: Math.max(a.y + a.h, b.y + b.h) - y };
}

/** Shares a box among the lines and words of its text, by their lengths. */
function* spreadOver(box: Rect, text: string): Generator<Word> {
  const lines = text.split(LINE_BREAKS).filter((line) => line.search(WORDS) >= 0);
  for (const [row, line] of lines.entries()) {
    const found = [...line.matchAll(WORDS)];
    const last = found.at(-1)!;
    const start = found[0]!.index;
    const letterWidth = box.w / (last.index + last[0].length - start);
    const h = box.h / lines.length;
    for (const word of found) {
      const x = box.x + (word.index - start) * letterWidth;
      const rect = { x, y: box.y + row * h, w: word[0].length * letterWidth, h };
      yield { text: word[0], rect, endsLine: word === last };
    }
  }
}

function splitLayer(layer: Uint8Array): { text: Uint8Array; zones: ByteReader } {
  const zones = new ByteReader(layer, 'the text');
  const text = zones.bytes(zones.number(3));
  if (text.length > LIMITS.textBytes) throw overLimit('a page has too much text');
  return { text, zones };
}

/** Joins the words of a line that lie close together, but leaves single letters, which may be a spaced-out word. */
function asPhrases(words: Zone[], text: Uint8Array): Zone[] {
  const phrases: Zone[] = [];
  let [last, letters]: [Zone | undefined, number] = [undefined, 0];
  for (const word of words) {
    letters = word.end - word.start <= 4 && word.w < 1.3 * word.h ? letters + 1 : 0;
    if (word.kind !== Kind.word || letters === 3) return words;
    const phrase = phrases.at(-1);
    const isSpaced = last && word.start >= last.end && word.start <= last.end + 1 && text[word.start - 1] === SPACE;
    const height = Math.max(word.h, last?.h ?? 0);
    if (
      phrase &&
      last &&
      isSpaced &&
      word.x > last.x &&
      word.x - last.x - last.w < 0.6 * height &&
      Math.abs(word.y - last.y) < 0.6 * height
    ) {
      const top = Math.max(phrase.y + phrase.h, word.y + word.h);
      phrase.y = Math.min(phrase.y, word.y);
      phrase.h = top - phrase.y;
      phrase.w = word.x + word.w - phrase.x;
      phrase.end = word.end;
    } else phrases.push({ ...word });
    last = word;
  }
  return phrases;
}

/** By `phrases` there are a tenth as many, which is enough for the text and its order. */
export function wordsOf(layer: Uint8Array, info: SheetInfo, by: 'words' | 'phrases' = 'words'): Word[] {
  const { text, zones } = splitLayer(layer);
  const words: Word[] = [];
  // Zones never share text. Holding them to that keeps the work in step with the layer's size.
  let readTo = 0;
  const takeText = ({ start, end }: Zone): string => {
    const from = Math.max(start, readTo);
    readTo = Math.max(end, readTo);
    return textOf(text.subarray(from, readTo));
  };
  const boxOf = (zone: Rect): Rect => turnedRect(fractionsFromTop(zone, info), WHOLE_SHEET, info.turns);
  const add = (word: Word): void => {
    if (words.push(word) > LIMITS.words) throw overLimit('a page has too many words');
  };
  const endLine = (): void => {
    if (words.length > 0) words.at(-1)!.endsLine = true;
  };

  let isInWord = false;
  const visit = (zone: Zone): void => {
    if (zone.kind >= Kind.word) {
      const raw = takeText(zone);
      const trimmed = raw.trim();
      const letters = IS_TIDY.test(trimmed) ? trimmed : raw.match(WORDS)?.join(' ');
      const last = words.at(-1);
      if (letters && last && isInWord && zone.kind === Kind.character) {
        last.text += letters;
        last.rect = union(last.rect, boxOf(zone));
      } else if (letters) add({ text: letters, rect: boxOf(zone), endsLine: false });
      isInWord = zone.kind === Kind.character && letters === raw;
      if (!LINE_BREAKS.test(raw)) return;
      endLine();
      if (!letters && zone.kind === Kind.word) add({ text: '', rect: boxOf(zone), endsLine: true });
      return;
    }
    if (zone.children.length === 0) for (const word of spreadOver(boxOf(zone), takeText(zone))) add(word);
    (by === 'phrases' && info.turns === 0 ? asPhrases(zone.children, text) : zone.children).forEach(visit);
    isInWord = false;
    endLine();
  };

  const wholePage = { kind: Kind.page, x: 0, y: 0, w: info.width, h: info.height, start: 0, end: text.length };
  const hasZones = zones.remaining > 1 && zones.number(1) === 1;
  visit(hasZones ? readZone(zones, 0) : { ...wholePage, children: [] });
  return words;
}
