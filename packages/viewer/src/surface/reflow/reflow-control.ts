import { centreOf, clamp, type Place, placeOnSheet, type Point, pointOnPage, type ReflowedBlock } from '@reader/pages';
import { TEXT_SIZES } from '../../protocol/constants.ts';
import { readingPoint } from '../layout/aim.ts';
import { anchoredOn, boxOf, clearBox, fittedSize, fractionIn, MAX_ZOOM, pointIn, rectIn } from '../layout/camera.ts';
import { COLUMN_MARGIN } from '../layout/columns.ts';
import { type PlaceDestination, placeWithin } from '../layout/position.ts';
import { arrangementFor, sceneOf } from '../layout/scene.ts';
import { type Anchor, ShownPages } from '../layout/shown-pages.ts';
import type { ShownBook } from '../shown-book.ts';

const DOUBLE_TAP_GROWTH = 1.35;
/** An opened block is enlarged until its type is nearly the text's size, within these factors. */
const BLOCK_GROWTH = { least: 1.5, most: 4 };

/** The printed page is on show for a while, in a book that is reflowed. */
interface PrintedView {
  /** Only the app ends it, as when the reader draws. */
  isHeld: boolean;
  page: number;
  /** The reflowed view that was left. */
  back: PlaceDestination;
  anchor: Anchor | undefined;
}

/** What the reader can do to a reflowed book: change the size of its text, and look at the printed page. */
export class ReflowControl {
  private readonly shown: ShownBook;
  private chosenSize: number | null;
  private printedView: PrintedView | null = null;
  private sizeBeforeDoubleTap: number | null = null;

  constructor(shown: ShownBook, textSize: number | null) {
    this.shown = shown;
    this.chosenSize = textSize;
  }

  /** Null while pages show as printed. */
  get textSize(): number | null {
    return this.printedView ? null : this.chosenSize;
  }

  /** The zooms at which a pinch shows the least and the most text size. */
  get previewRange(): { least: number; most: number } | null {
    const { textSize } = this;
    return textSize === null ? null : { least: TEXT_SIZES.least / textSize, most: TEXT_SIZES.most / textSize };
  }

  /** The book is reflowed, though a printed page may be on show. */
  get isOn(): boolean {
    return this.chosenSize !== null;
  }

  /** A tap in the middle would go back to the reflowed text. */
  get isLookingAtPrint(): boolean {
    return this.printedView?.isHeld === false;
  }

  /** The app's choice. The caller lays the pages out again. */
  choose(textSize: number | null): void {
    this.chosenSize = textSize;
    this.sizeBeforeDoubleTap = null;
    if (textSize === null) this.setPrintedView(null);
  }

  /** The text at `point` stays at that height. False if the size is as it was. */
  resize(wanted: number, point: Point = readingPoint(this.shown.scene)): boolean {
    const textSize = clamp(Math.round(wanted), TEXT_SIZES.least, TEXT_SIZES.most);
    if (textSize === this.chosenSize) return false;
    const destination = this.holding(point);
    this.choose(textSize);
    this.shown.layOut(destination);
    this.shown.emit('textSizeChanged', { textSize });
    return true;
  }

  /** False if the pinch changes nothing, and should spring back. */
  endPinch(centre: Point, zoom: number): boolean {
    if (this.shown.frames.at(this.shown.pageNear(centre).page).reflow)
      return this.resize(this.chosenSize! * zoom, centre);
    if (zoom > 1.1) this.lookAtPrint({ ...this.holding(centre), at: centre, zoom });
    return zoom > 1.1;
  }

  /** Opens a block or a page that was kept whole. On prose it enlarges the text, and a second returns. */
  doubleTap(at: Point): void {
    const { page } = this.shown.pageNear(at);
    const { reflow } = this.shown.frames.at(page);
    if (!reflow) return this.lookAtPrint({ ...this.holding(at), at, zoom: 2 });
    const block = this.blockAt(at, reflow.blocks);
    if (block) return void this.openBlock(page, block);
    const [size, before] = [this.chosenSize!, this.sizeBeforeDoubleTap];
    this.resize(before ?? (size < TEXT_SIZES.most ? size * DOUBLE_TAP_GROWTH : TEXT_SIZES.usual), at);
    if (before === null) this.sizeBeforeDoubleTap = size;
  }

  blockAt(at: Point, blocks: readonly ReflowedBlock[]): ReflowedBlock | undefined {
    const { x, y } = fractionIn(this.shown.pageNear(at).box, at);
    const { top, bottom } = this.shown.frames.rangeOf(this.shown.pageNear(at).page);
    const holds = ({ rect }: ReflowedBlock): boolean =>
      x >= rect.x && x <= rect.x + rect.w && y >= rect.y && y <= rect.y + rect.h;
    return y >= top && y <= bottom ? blocks.find(holds) : undefined;
  }

  /** Shows a block on its printed page, large enough to read, where it can be panned and zoomed. */
  async openBlock(page: number, { rect, printedRect, textSize }: ReflowedBlock): Promise<void> {
    const { shown } = this;
    const { frames, view, lifetime } = shown;
    const analysed = frames.at(page).reflow!.printed;
    const printed = new ShownPages(shown.sources, arrangementFor(view, shown.scene.viewport, null));
    const frame = await printed.settle(page, lifetime.signal).catch(() => null);
    const box = shown.stage.visible.find((laid) => laid.page === page)?.box;
    if (!frame || !box || frames !== shown.frames) return;

    const { scene } = shown;
    const [area, clear] = [rectIn(box, rect), clearBox(scene)];
    const growth = clamp((0.9 * this.chosenSize!) / textSize, BLOCK_GROWTH.least, BLOCK_GROWTH.most);
    const fitted = fittedSize(sceneOf(printed, view, scene.viewport, scene), Math.floor(page));
    const width = (printedRect.w * analysed.size.width * fitted.width) / frame.size.width;
    const zoom = clamp((growth * area.w) / width, 1, MAX_ZOOM);
    const [w, h] = [zoom * width, (zoom * width * area.h) / area.w];
    // A block too large for the screen is shown from where its first line begins.
    const overhang = Math.max(0, w / 2 + COLUMN_MARGIN - clear.w / 2) * (scene.direction === 'rtl' ? -1 : 1);
    const y = Math.max(clear.y + COLUMN_MARGIN + h / 2, Math.min(centreOf(area).y, clear.y + clear.h - h / 2));
    const place = placeOnSheet(analysed, centreOf(printedRect));
    this.lookAtPrint({ place, at: { x: centreOf(clear).x + overhang, y }, zoom });
  }

  /** Shows the printed page, with the column that holds a place fitted unless a zoom is given. */
  lookAtPrint(destination: PlaceDestination, isHeld = false): void {
    const { shown } = this;
    if (this.textSize === null) return;
    const back = this.holding(readingPoint(shown.scene));
    this.setPrintedView({
      isHeld,
      page: shown.frames.printed.pageOf(destination.place),
      back,
      anchor: shown.frames.anchor,
    });
    shown.layOut(destination, { fitsColumn: destination.zoom === undefined });
  }

  /** For the app's tools that need the printed page. */
  holdPrinted(): void {
    if (this.printedView) this.setPrintedView({ ...this.printedView, isHeld: true });
    else this.lookAtPrint({ place: this.shown.navigation.position.place }, true);
  }

  /** Back to the very view that was left, unless the reader has gone on to another page. */
  returnToText(): void {
    const { shown, printedView } = this;
    if (!printedView) return;
    const { place } = shown.navigation.position;
    const isNear = shown.stage.visible.some(({ page }) => page === printedView.page);
    this.setPrintedView(null);
    if (isNear) shown.layOut(printedView.back, { anchor: printedView.anchor ?? null });
    else shown.layOut({ place });
  }

  /** The print nearest to a point of the screen, and just where it is. */
  holding(point: Point): PlaceDestination {
    const { frames, scene, mover } = this.shown;
    const { page } = this.shown.pageNear(point);
    const box = boxOf(scene, anchoredOn(scene, mover.camera, page));
    const { x, y } = fractionIn(box, point);
    const { top, bottom } = frames.rangeOf(page);
    const frame = frames.at(page);
    const place: Place = placeWithin(frame, { x: clamp(x, 0, 1), y: clamp(clamp(y, 0, 1), top, bottom - 1 / box.h) });
    return { place, at: pointIn(box, pointOnPage(frame, place)) };
  }

  private setPrintedView(printedView: PrintedView | null): void {
    const wasLooking = this.isLookingAtPrint;
    this.printedView = printedView;
    if (wasLooking !== this.isLookingAtPrint) this.shown.emit('lookingAtPrint', this.isLookingAtPrint);
  }
}
