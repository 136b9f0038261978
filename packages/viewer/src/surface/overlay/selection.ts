import {
  centreOf,
  clamp,
  copyText,
  legibilityOf,
  lineRects,
  MAX_SELECTED_PAGES,
  type PageFrame,
  type Point,
  type Rect,
  rectsOnPage,
  typedText,
  type Word,
} from '@reader/pages';
import type { OpenBook } from '../../engine/open-book.ts';
import type { Emit, surfaceEvents } from '../../protocol/index.ts';
import { element } from '../dom.ts';
import { fractionIn, type PageBox, rectIn } from '../layout/camera.ts';
import { placeWithin } from '../layout/position.ts';
import type { ShownPages } from '../layout/shown-pages.ts';
import { isInRange } from './marks.ts';
import {
  compare,
  pagesNeeded,
  type PageWords,
  type SelectedWord,
  type WordPosition,
  wordsBetween,
} from './selected-words.ts';
import { wordAt, wordToward } from './word-picking.ts';

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
/** The app hears of a selection within this time, and again if the rest of the book spells a word in it otherwise. */
const LONGEST_WAIT_MS = 250;
const OUT_OF_REACH: Rect = { x: Infinity, y: Infinity, w: 0, h: 0 };

/** A page, or a screenful of one, as it lies on the screen, with all of that page's words. */
export interface Selectable extends PageBox {
  words: readonly Word[];
}

type End = 'start' | 'end';

interface Range {
  frames: ShownPages;
  pages: Map<number, PageWords>;
  /** The word that stays, and the word that follows the finger. Null on a spot with no text. */
  ends: { fixed: WordPosition; moving: WordPosition } | null;
  /** Where the finger was last, and where it was pressed, in fractions of the page. */
  page: number;
  spot: Point;
  /** Ends all work for it. */
  lifetime: AbortController;
}

/** A run of words in reading order, on one page or several, and the two handles that change it. */
export class Selection {
  readonly handles = (['start', 'end'] as const).map((end) =>
    element('div', 'handle', { 'data-handle': end, hidden: '' }),
  );
  /** As it was last reported. */
  text = '';
  private readonly book: OpenBook;
  private readonly emit: Emit<typeof surfaceEvents>;
  private range: Range | null = null;
  private chosen: SelectedWord[] = [];
  /** By page, one for each line, in fractions of the sheet. */
  private lines = new Map<number, Rect[]>();
  private reported: SelectedWord[] | null = null;
  private readonly reading = new WeakMap<Range, Map<number, Promise<void>>>();
  private isKept = false;
  /** Each handle's word on the screen. */
  private readonly held: Record<End, Rect | null> = { start: null, end: null };
  /** From the finger to the word that it moves, so that the finger need not cover the print. */
  private offset: Point = { x: 0, y: 0 };

  constructor(book: OpenBook, emit: Selection['emit']) {
    this.book = book;
    this.emit = emit;
  }

  /** Where it was last worked on. */
  get page(): number | null {
    return this.range?.page ?? null;
  }

  /** Its lines on that page. */
  get rects(): Rect[] {
    return (this.range && this.rectsOn(this.range.page)) ?? [];
  }

  /** Where a long press found no word, in fractions of the page. */
  get bareSpot(): Point | null {
    return this.range && !this.range.ends ? this.range.spot : null;
  }

  rectsOn(page: number): Rect[] | null {
    return this.lines.get(Math.floor(page)) ?? null;
  }

  static wordUnder(frames: ShownPages, on: Selectable, point: Point, reach: number): number | null {
    return wordAt(boxesOf(frames, on), point, reach);
  }

  begin(frames: ShownPages, on: Selectable, point: Point, index: number | null): void {
    const { x, y } = fractionIn(on.box, point);
    const page = Math.floor(on.page);
    this.range?.lifetime.abort();
    this.offset = { x: 0, y: 0 };
    this.range = {
      frames,
      pages: new Map([[page, { words: on.words }]]),
      ends: index === null ? null : { fixed: { page, index }, moving: { page, index } },
      page: on.page,
      spot: { x: clamp(x, 0, 1), y: clamp(y, 0, 1) },
      lifetime: new AbortController(),
    };
    this.chosen = [];
    this.update();
  }

  grab(end: End, finger: Point): void {
    const [first, last, box] = [this.chosen[0], this.chosen.at(-1), this.held[end]];
    if (!this.range || !first || !last || !box) return;
    const [fixed, moving] = end === 'start' ? [last, first] : [first, last];
    this.range.ends = { fixed, moving };
    const x = handleX(box, moving.word, end);
    this.offset = { x: x + Math.sign(centreOf(box).x - x) - finger.x, y: centreOf(box).y - finger.y };
  }

  /** The point on the print that a finger here means. */
  aimOf({ x, y }: Point): Point {
    return { x: x + this.offset.x, y: y + this.offset.y };
  }

  extendTo(on: Selectable, aim: Point): void {
    const { range } = this;
    const page = Math.floor(on.page);
    if (!range?.ends || Math.abs(page - range.ends.fixed.page) >= MAX_SELECTED_PAGES) return;
    const { words } = range.pages.get(page) ?? on;
    const index = wordToward(boxesOf(range.frames, { ...on, words }), aim);
    if (index === null || compare({ page, index }, range.ends.moving) === 0) return;
    if (!range.pages.has(page)) range.pages.set(page, { words });
    range.ends.moving = { page, index };
    range.page = on.page;
    this.update();
  }

  /** Reads what more the selection must know of its pages. True if there was anything. */
  async complete(): Promise<boolean> {
    const { range } = this;
    if (!range?.ends) return false;
    const unknown = pagesNeeded(range.pages, ...ordered(range.ends)).filter(
      (page) => page >= 0 && page < range.frames.count && !range.pages.get(page)?.running,
    );
    if (unknown.length === 0) return false;
    const reading = this.reading.get(range) ?? new Map<number, Promise<void>>();
    this.reading.set(range, reading);
    for (const page of unknown)
      if (!reading.has(page))
        reading.set(
          page,
          this.read(range, page).catch(() => {}),
        );
    await Promise.all(unknown.map((page) => reading.get(page)!));
    if (range === this.range) this.update();
    return true;
  }

  /** Tells the app of any change. It hears nothing while a finger is still choosing. */
  async report(): Promise<void> {
    const { range, chosen } = this;
    if (!range || chosen === this.reported) return;
    this.reported = chosen;
    const { frames, pages } = range;
    const words = chosen.map(({ word }) => word);
    const page = chosen[0]?.page ?? Math.floor(range.page);
    const frame = frames.at(page);
    const place = placeWithin(frame, words[0] ? centreOf(rectsOnPage(frame, words[0].rect)[0]!) : range.spot);
    const [rects = [], ...more] = this.lines.values();
    const continued = [...this.lines.keys()]
      .slice(1)
      .map((each, at) => ({ sheet: frames.pageAt(each).sheet, rects: more[at]! }));
    const isUnreadable = legibilityOf(typedText(pages.get(page)!.words)) === 'garbled';

    let told: string | null = null;
    const tell = (text: string): void => {
      if (this.chosen !== chosen || text === told) return;
      this.text = told = text;
      this.emit('selected', { text, place, rects, continued, isUnreadable });
    };
    if (isUnreadable || words.length === 0) return tell('');
    const guess = copyText(words);
    const timer = setTimeout(tell, LONGEST_WAIT_MS, guess);
    const settling = this.book.runningText.settleHyphens(typedText(words), frame.sheet, range.lifetime.signal);
    tell(await settling.catch(() => guess).finally(() => clearTimeout(timer)));
  }

  clear(): void {
    if (!this.range || this.isKept) return;
    this.range.lifetime.abort();
    [this.range, this.chosen, this.lines, this.text] = [null, [], new Map(), ''];
    this.emit('selected', null);
  }

  /** For a page turn that the selection itself asks for, and which must not clear it. */
  keepThrough(turn: () => void): void {
    this.isKept = true;
    turn();
    this.isKept = false;
  }

  /** Puts each handle on its word, or hides it where that is on none of `pages`. */
  follow(pages: readonly PageBox[]): void {
    (['start', 'end'] as const).forEach((end, at) => {
      const [handle, chosen] = [this.handles[at]!, this.chosen.at(-at)];
      const box = (this.held[end] = chosen ? this.onScreen(chosen, end, pages) : null);
      if (handle.hidden !== !box) handle.hidden = !box;
      if (!box) return;
      handle.style.height = `${box.h}px`;
      handle.style.transform = `translate(${handleX(box, chosen!.word, end)}px,${box.y}px)`;
    });
  }

  private onScreen({ page, word }: SelectedWord, end: End, pages: readonly PageBox[]): Rect | null {
    const { frames } = this.range!;
    for (const laid of pages.filter((each) => Math.floor(each.page) === page)) {
      const rect = rectsOnPage(frames.at(laid.page), word.rect).at(end === 'start' ? 0 : -1)!;
      if (isInRange({ range: frames.rangeOf(laid.page) }, rect)) return rectIn(laid.box, rect);
    }
    return null;
  }

  private async read({ frames, pages, lifetime: { signal } }: Range, page: number): Promise<void> {
    await frames.printed.settle(page, signal);
    const source = { ...frames.pageAt(page), cut: frames.cutOf(frames.pageAt(page).sheet) };
    const running = await this.book.runningText.runningWords(source, signal);
    const { words } = pages.get(page) ?? (await this.book.pageText(source, signal));
    pages.set(page, { words, running });
  }

  private update(): void {
    const { pages, ends } = this.range!;
    const chosen = ends ? wordsBetween(pages, ...ordered(ends)) : [];
    const isSame =
      chosen.length > 0 &&
      chosen.length === this.chosen.length &&
      chosen.every(({ word }, at) => word === this.chosen[at]!.word);
    if (isSame) return;
    this.chosen = chosen;
    this.lines = new Map(
      [...new Set(chosen.map(({ page }) => page))].map((page) => [
        page,
        lineRects(chosen.flatMap((each) => (each.page === page ? [each.word] : []))),
      ]),
    );
  }
}

const ordered = ({ fixed, moving }: NonNullable<Range['ends']>): [WordPosition, WordPosition] =>
  compare(fixed, moving) <= 0 ? [fixed, moving] : [moving, fixed];

const areas = new WeakMap<readonly Word[], { frame: PageFrame; rects: Rect[] }>();

/** Finding every word on a reflowed page is too slow for each move of a finger. A word broken there goes by its start. */
function boxesOf(frames: ShownPages, { page, box, words }: Selectable): Rect[] {
  const [frame, range] = [frames.at(page), frames.rangeOf(page)];
  if (areas.get(words)?.frame !== frame)
    areas.set(words, { frame, rects: words.map(({ rect }) => rectsOnPage(frame, rect)[0]!) });
  return areas.get(words)!.rects.map((rect) => (isInRange({ range }, rect) ? rectIn(box, rect) : OUT_OF_REACH));
}

const handleX = (box: Rect, { text }: Word, end: End): number =>
  (end === 'start') === RIGHT_TO_LEFT.test(text) ? box.x + box.w : box.x;
