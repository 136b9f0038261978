import {
  centreOf,
  clamp,
  copyText,
  lineRects,
  type PageFrame,
  type Point,
  type Rect,
  rectsOnPage,
  type Word,
} from '@reader/pages';
import type { Emit, surfaceEvents } from '../../protocol/index.ts';
import { element } from '../dom.ts';
import { fractionIn, rectIn } from '../layout/camera.ts';
import { placeWithin } from '../layout/position.ts';
import { wordAt, wordToward } from './word-picking.ts';

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/** A page as it lies on the screen. */
export interface Selectable {
  page: number;
  box: Rect;
  frame: PageFrame;
  words: readonly Word[];
}

interface Range extends Selectable {
  /** The word that stays, and the word that follows the finger. Both are null on a spot with no text. */
  ends: { fixed: number; moving: number } | null;
  spot: Point;
}

/** A run of one page's words, in the file's order, and the two handles that change it. */
export class Selection {
  readonly handles = (['start', 'end'] as const).map((end) =>
    element('div', 'handle', { 'data-handle': end, hidden: '' }),
  );
  /** One for each line, in fractions of the sheet. */
  rects: Rect[] = [];
  private readonly emit: Emit<typeof surfaceEvents>;
  private range: Range | null = null;
  private reported: Rect[] | null = null;
  /** From the finger to the word that it moves, so that the finger need not cover the print. */
  private offset: Point = { x: 0, y: 0 };

  constructor(emit: Selection['emit']) {
    this.emit = emit;
  }

  get page(): number | null {
    return this.range?.page ?? null;
  }

  get text(): string {
    return this.range ? copyText(chosen(this.range)) : '';
  }

  /** Where a long press found no word, in fractions of the page. */
  get bareSpot(): Point | null {
    return this.range && !this.range.ends ? this.range.spot : null;
  }

  static wordUnder(on: Selectable, point: Point, reach: number): number | null {
    return wordAt(boxesOf(on), point, reach);
  }

  begin(on: Selectable, point: Point, word: number | null): void {
    const { x, y } = fractionIn(on.box, point);
    this.offset = { x: 0, y: 0 };
    this.update({
      ...on,
      ends: word === null ? null : { fixed: word, moving: word },
      spot: { x: clamp(x, 0, 1), y: clamp(y, 0, 1) },
    });
  }

  grab(handle: 'start' | 'end', finger: Point): void {
    const { range } = this;
    if (!range?.ends) return;
    const [first, last] = ordered(range.ends);
    range.ends = handle === 'start' ? { fixed: last, moving: first } : { fixed: first, moving: last };
    const word = boxesOf(range)[range.ends.moving]!;
    const x = handleX(word, range.words[range.ends.moving]!, handle);
    this.offset = { x: x + Math.sign(centreOf(word).x - x) - finger.x, y: centreOf(word).y - finger.y };
  }

  extendTo(finger: Point): void {
    const { range, offset } = this;
    if (!range?.ends) return;
    const moving = wordToward(boxesOf(range), { x: finger.x + offset.x, y: finger.y + offset.y });
    if (moving !== null && moving !== range.ends.moving) this.update({ ...range, ends: { ...range.ends, moving } });
  }

  /** Tells the app of any change. It hears nothing while a finger is still choosing. */
  report(): void {
    const { range, rects } = this;
    if (!range || rects === this.reported) return;
    this.reported = rects;
    const words = chosen(range);
    const point = words[0] ? centreOf(rectsOnPage(range.frame, words[0].rect)[0]!) : range.spot;
    this.emit('selected', { text: this.text, place: placeWithin(range.frame, point), rects });
  }

  clear(): void {
    if (!this.range) return;
    this.update(null);
    this.emit('selected', null);
  }

  /** Puts the handles on the page's new box. Null hides them, while the page is turning or out of sight. */
  follow(box: Rect | null): void {
    const { range } = this;
    if (range && box) range.box = box;
    const words = range && box ? chosen(range) : [];
    this.handles.forEach((handle, at) => {
      const word = words.at(-at);
      if (handle.hidden !== !word) handle.hidden = !word;
      if (!word || !range) return;
      const shown = rectIn(range.box, rectsOnPage(range.frame, word.rect).at(-at)!);
      handle.style.height = `${shown.h}px`;
      handle.style.transform = `translate(${handleX(shown, word, at === 0 ? 'start' : 'end')}px,${shown.y}px)`;
    });
  }

  private update(range: Range | null): void {
    this.range = range;
    this.rects = range ? lineRects(chosen(range)) : [];
  }
}

const ordered = ({ fixed, moving }: NonNullable<Range['ends']>): [number, number] => [
  Math.min(fixed, moving),
  Math.max(fixed, moving),
];

function chosen({ words, ends }: Range): Word[] {
  if (!ends) return [];
  const [first, last] = ordered(ends);
  return words.slice(first, last + 1);
}

const areas = new WeakMap<readonly Word[], { frame: PageFrame; rects: Rect[] }>();

/** Finding every word on a reflowed page is too slow for each move of a finger. A word broken there goes by its start. */
function boxesOf({ box, frame, words }: Selectable): Rect[] {
  if (areas.get(words)?.frame !== frame)
    areas.set(words, { frame, rects: words.map(({ rect }) => rectsOnPage(frame, rect)[0]!) });
  return areas.get(words)!.rects.map((rect) => rectIn(box, rect));
}

const handleX = (box: Rect, { text }: Word, end: 'start' | 'end'): number =>
  (end === 'start') === RIGHT_TO_LEFT.test(text) ? box.x + box.w : box.x;
