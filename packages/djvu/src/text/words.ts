import { ByteReader, textOf } from '../container/byte-reader.ts';
import { damaged, overLimit } from '../errors.ts';
import { fractionsFromTop, type SheetInfo, turnedRect } from '../image/info.ts';
import { LIMITS } from '../limits.ts';
import type { Rect, Word } from '../types.ts';

const Kind = { page: 1, column: 2, region: 3, paragraph: 4, line: 5, word: 6, character: 7 } as const;
const BIAS = 0x8000;
const SPACE = 0x20;
const WHOLE_SHEET = { width: 1, height: 1 };

const LINE_BREAKS = /[\n\r\v\f\x1d-\x1f]+/;
/** Anything but printed characters and single spaces. */
const UNTIDY = /[^ -~\u00A1-\u167F\u1681-\u1FFF\u2010-\u2027\u3001-\uFEFE]| {2}/;
const WORDS = /[^\s\p{Cc}]+/gu;

/** A box in pixels from the bottom left of the unrotated sheet, and the bytes of text in it. */
interface Zone extends Rect {
  kind: number;
  start: number;
  end: number;
  children: Zone[];
}

const ZONE_BYTES = 17;
const NO_ZONES: Zone[] = [];

/** A first search reads half a million of these, so their fields are taken straight from the bytes. */
function readZones(bytes: Uint8Array): Zone {
  let at = 0;
  const signed = (field: number): number => ((bytes[field]! << 8) | bytes[field + 1]!) - BIAS;
  const long = (field: number): number => (bytes[field]! << 16) | (bytes[field + 1]! << 8) | bytes[field + 2]!;

  function readZone(depth: number, parent?: Zone, before?: Zone): Zone {
    if (depth > LIMITS.nesting) throw overLimit('the text is nested too deeply');
    if (at + ZONE_BYTES > bytes.length) throw damaged('the text ends early');
    const kind = bytes[at]!;
    if (kind < Kind.page || kind > Kind.character) throw damaged('the text has an unknown kind of zone');
    let x = signed(at + 1);
    let y = signed(at + 3);
    const h = signed(at + 7);
    let start = signed(at + 9);
    if (before) {
      // These follow the zone before them down the page; the other kinds follow it to the right.
      const isStacked = kind === Kind.line || kind === Kind.paragraph || kind === Kind.page;
      x += isStacked ? before.x : before.x + before.w;
      y = isStacked ? before.y - y - h : before.y + y;
      start += before.end;
    } else if (parent) {
      x += parent.x;
      y = parent.y + parent.h - y - h;
      start += parent.start;
    }
    const count = long(at + 14);
    const children = count > 0 ? [] : NO_ZONES;
    const zone = { kind, x, y, w: signed(at + 5), h, start, end: start + long(at + 11), children };
    at += ZONE_BYTES;
    for (let read = 0, last: Zone | undefined; read < count; read++)
      children.push((last = readZone(depth + 1, zone, last)));
    return zone;
  }

  return readZone(0);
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

/** Gives the text of a range of bytes. Decoding them all at once costs less than a call for each of a few zones. */
function rangeDecoder(bytes: Uint8Array): (from: number, to: number) => string {
  const whole = textOf(bytes);
  if (whole.length === bytes.length) return (from, to) => whole.slice(from, to);
  const apart = (from: number, to: number): string => textOf(bytes.subarray(from, to));
  if (whole.includes('\uFFFD') || whole.includes('\uFEFF') || bytes[0] === 0xef) return apart;
  // For each byte, where its character starts in `whole`, or -1 in the middle of one.
  const offsets = new Int32Array(bytes.length + 1);
  let length = 0;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at]!;
    if (byte >> 6 === 2) offsets[at] = -1;
    else {
      offsets[at] = length;
      length += byte >= 0xf0 ? 2 : 1;
    }
  }
  offsets[bytes.length] = length;
  return (from, to) =>
    offsets[from]! >= 0 && offsets[to]! >= 0 ? whole.slice(offsets[from], offsets[to]) : apart(from, to);
}

/** One space lies between them in the text, and no more than a wide one on the sheet. */
function runsOn(last: Zone, word: Zone, tallest: number, text: Uint8Array): boolean {
  const near = 0.6 * Math.min(tallest, 1.7 * Math.max(word.h, last.h));
  const isSpaced = word.start >= last.end && word.start <= last.end + 1 && text[word.start - 1] === SPACE;
  return isSpaced && word.x > last.x && word.x - last.x - last.w < near && Math.abs(word.y - last.y) < near;
}

/** Joins the words of a line that lie close together, but leaves single letters, which may be a spaced-out word. */
function asPhrases(words: Zone[], text: Uint8Array): Zone[] {
  const phrases: Zone[] = [];
  let phrase: Zone | undefined;
  let letters = 0;
  let tallest = 0;
  for (const { h } of words) tallest = Math.max(tallest, h);
  for (let at = 0; at < words.length; at++) {
    const { kind, x, y, w, h, start, end } = words[at]!;
    letters = end - start <= (text[start]! < 0x80 ? 2 : 3) && w < 1.3 * h ? letters + 1 : 0;
    if (kind !== Kind.word || letters === 3) return words;
    if (phrase && runsOn(words[at - 1]!, words[at]!, tallest, text)) {
      const top = Math.max(phrase.y + phrase.h, y + h);
      phrase.y = Math.min(phrase.y, y);
      phrase.h = top - phrase.y;
      phrase.w = x + w - phrase.x;
      phrase.end = end;
    } else phrases.push((phrase = { kind, x, y, w, h, start, end, children: NO_ZONES }));
  }
  return phrases;
}

/** By `phrases` there are a tenth as many, which is enough for the text and its order. */
export function wordsOf(layer: Uint8Array, info: SheetInfo, by: 'words' | 'phrases' = 'words'): Word[] {
  const { text, zones } = splitLayer(layer);
  const words: Word[] = [];
  // Zones never share text. Holding them to that keeps the work in step with the layer's size.
  let readTo = 0;
  const decode = rangeDecoder(text);
  const takeText = ({ start, end }: Zone): string => {
    const from = Math.max(start, readTo);
    readTo = Math.max(end, readTo);
    return decode(from, readTo);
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
      const letters = UNTIDY.test(trimmed) ? raw.match(WORDS)?.join(' ') : trimmed;
      const last = words.at(-1);
      if (letters && last && isInWord && zone.kind === Kind.character) {
        last.text += letters;
        last.rect = union(last.rect, boxOf(zone));
      } else if (letters) add({ text: letters, rect: boxOf(zone), endsLine: false });
      isInWord = zone.kind === Kind.character && letters === raw;
      if (raw === letters || !LINE_BREAKS.test(raw)) return;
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
  visit(hasZones ? readZones(zones.bytes()) : { ...wholePage, children: [] });
  return words;
}
