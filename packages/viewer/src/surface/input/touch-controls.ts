import { type Point, type Rect, unionOf } from '@reader/pages';
import { anchoredOn, constrainCentred, layOutPages, rectIn, zoomedAbout } from '../layout/camera.ts';
import { COLUMN_MARGIN } from '../layout/columns.ts';
import { distanceTo } from '../overlay/word-picking.ts';
import { smallBlocksOf } from '../reflow/small-blocks.ts';
import type { ShownBook } from '../shown-book.ts';
import type { GestureListener } from './recogniser.ts';
import { SelectingFinger } from './selecting-finger.ts';

/** Taps within this share of either side turn the page. */
const EDGE_SHARE = 0.25;
/** Where a page's print is taken to be until it has been found. */
const USUAL_PRINT: Rect = { x: 0.06, y: 0, w: 0.88, h: 1 };
const FILLING_SHARE = 0.7;
/** How far from a word, in CSS pixels, a finger or a mouse still takes it. */
const FINGER_REACH = 14;
const MOUSE_REACH = 4;

/** What each gesture does to the book. */
export class TouchControls implements GestureListener {
  /** Set as each touch begins. */
  contact: { isMouse: boolean; tappable: HTMLElement | null } = { isMouse: false, tappable: null };
  private readonly shown: ShownBook;
  private hastyTurn: { undo(): void } | null = null;
  private readonly selecting: SelectingFinger;

  constructor(shown: ShownBook) {
    this.shown = shown;
    this.selecting = new SelectingFinger(shown);
  }

  touch(): boolean {
    this.shown.requestRender();
    return this.shown.mover.catchFling();
  }

  earlyTap(at: Point): boolean {
    this.hastyTurn = null;
    const { selection } = this.shown.overlays;
    if (selection.page !== null) {
      selection.clear();
      this.shown.requestRender();
      return true;
    }
    if (this.turnAt(at) !== 0 && this.missesLink(at)) this.contact.tappable = null;
    const { tappable } = this.contact;
    // Print, links included, may be double-tapped for its column. Nobody aims at a page that is still turning.
    const isSure = tappable
      ? tappable.classList.contains('badge')
      : this.turnAt(at) !== 0 && (this.shown.mover.isAnimating || !this.isOnPrint(at));
    if (isSure) this.tap(at);
    // Reflowed text turns so often that it can't wait. If a second tap comes, the turn is taken back.
    else if (!tappable && this.shown.reflow.textSize !== null) {
      const by = this.turnAt(at);
      if (by !== 0) this.hastyTurn = { undo: this.shown.navigation.turnForNow(by) };
    }
    return isSure;
  }

  tap(at: Point): void {
    if (this.hastyTurn) return void (this.hastyTurn = null);
    if (this.contact.tappable) return this.contact.tappable.click();
    const by = this.turnAt(at);
    const { reflow, frames, scene } = this.shown;
    if (by !== 0) return this.shown.navigation.turn(by);
    if (reflow.isLookingAtPrint) return reflow.returnToText();
    const { page, box } = this.shown.pageNear(at);
    const block = reflow.blockAt(at, smallBlocksOf(frames.at(page)));
    // A block that fills the screen would leave no way to the bars, so it takes a double tap.
    if (block && block.rect.h * box.h < FILLING_SHARE * scene.viewport.height) void reflow.openBlock(page, block);
    else this.shown.emit('centreTapped', null);
  }

  async doubleTap(at: Point): Promise<void> {
    const { shown } = this;
    const { mover, frames, stepper } = shown;
    if (shown.reflow.textSize !== null) {
      this.hastyTurn?.undo();
      this.hastyTurn = null;
      return shown.reflow.doubleTap(at);
    }
    if (shown.reflow.isLookingAtPrint) return shown.reflow.returnToText();
    if (mover.camera.zoom > 1) {
      mover.glide(constrainCentred(shown.scene, zoomedAbout(mover.camera, at, 1)));
      stepper.zoomedTo(1);
      return shown.navigation.readerMoved();
    }
    const { page } = this.shown.pageNear(at);
    await frames.findBlocks(page, shown.lifetime.signal).catch(() => null);
    // The reader may have gone elsewhere while the columns were being found.
    if (frames !== shown.frames || !layOutPages(shown.scene, mover.camera).some((laid) => laid.page === page)) return;
    mover.glide(stepper.zoomIn(shown.scene, anchoredOn(shown.scene, mover.camera, page), at));
    shown.navigation.readerMoved();
  }

  dragStart(from: Point, travel: Point): void {
    if (this.contact.isMouse && this.selecting.begin(from, MOUSE_REACH, false)) this.selecting.moveTo(from);
    else this.shown.mover.startDrag(from, travel, this.shown.stepper.isFitted);
  }

  drag(by: Point, to: Point): void {
    if (this.selecting.isDown) return this.holdMove(to);
    this.shown.mover.dragBy(by);
    this.shown.navigation.readerMoved();
  }

  release(velocity: Point): void {
    if (this.selecting.isDown) return this.holdEnd();
    this.shown.navigation.release(velocity);
  }

  pinch(centre: Point, factor: number, by: Point): void {
    this.shown.mover.pinch(centre, factor, by);
    this.shown.navigation.readerMoved();
  }

  hold(at: Point): Promise<void> {
    return this.selecting.hold(at, FINGER_REACH);
  }

  holdMove(to: Point): void {
    this.selecting.moveTo(to);
  }

  holdEnd(): void {
    this.selecting.lift();
  }

  /** A link takes taps from some way around it, but not those that are meant to turn the page. */
  private missesLink(at: Point): boolean {
    const { tappable } = this.contact;
    if (!tappable?.classList.contains('link')) return false;
    const { x, y, width, height } = tappable.getBoundingClientRect();
    const isInMargin = Math.min(at.x, this.shown.scene.viewport.width - at.x) < COLUMN_MARGIN;
    return isInMargin || distanceTo({ x, y, w: width, h: height }, at) > MOUSE_REACH;
  }

  private isOnPrint(at: Point): boolean {
    const { page, box } = this.shown.pageNear(at);
    const blocks = this.shown.frames.blocksOf(page) ?? [USUAL_PRINT];
    return blocks.length > 0 && distanceTo(rectIn(box, unionOf(blocks)), at) === 0;
  }

  private turnAt({ x }: Point): 1 | 0 | -1 {
    const { viewport, direction } = this.shown.scene;
    if (x > EDGE_SHARE * viewport.width && x < (1 - EDGE_SHARE) * viewport.width) return 0;
    return x > viewport.width / 2 === (direction === 'ltr') ? 1 : -1;
  }
}
