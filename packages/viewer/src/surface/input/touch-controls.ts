import { columnAt, type Point, rectOnPage, rectOnSheet, placeOnSheet, pointOnPage } from '@reader/pages';
import { setData } from '../dom.ts';
import { fitColumn } from '../layout/aim.ts';
import { anchoredOn, constrain, fractionIn, type Placed, zoomedAbout } from '../layout/camera.ts';
import { Selection } from '../overlay/selection.ts';
import { distanceTo } from '../overlay/word-picking.ts';
import type { PageView } from '../page-view.ts';
import type { Session } from '../session.ts';
import type { GestureListener } from './recogniser.ts';

/** Taps within this share of either side turn the page. */
const EDGE_SHARE = 0.25;
/** Nearer the side than this, or this soon after a turn, a tap does not wait to see if it is a double tap. */
const MARGIN_SHARE = 0.12;
const LEAFING_MS = 700;
/** How far from a word, in CSS pixels, a finger or a mouse still takes it. */
const FINGER_REACH = 14;
const MOUSE_REACH = 4;

/** What each gesture does to the book. */
export class TouchControls implements GestureListener {
  /** Set as each touch begins. */
  contact: { isMouse: boolean; tappable: HTMLElement | null } = { isMouse: false, tappable: null };
  private readonly session: Session;
  private lastTurn = -Infinity;
  /** Where a selecting finger is, and null when none is down. */
  private selecting: Point | null = null;

  constructor(session: Session) {
    this.session = session;
  }

  touch(): boolean {
    this.session.requestRender();
    return this.session.steering.catchFling();
  }

  earlyTap(at: Point): boolean {
    const { selection } = this.session.overlays;
    if (selection.page !== null) {
      selection.clear();
      this.session.requestRender();
      return true;
    }
    const { tappable } = this.contact;
    const isLeafing = performance.now() - this.lastTurn < LEAFING_MS;
    // A highlight may well be double-tapped for its column; a link or a badge answers at once.
    const isSure = tappable
      ? tappable.tagName === 'BUTTON'
      : this.turnAt(at, isLeafing ? EDGE_SHARE : MARGIN_SHARE) !== 0;
    if (isSure) this.tap(at);
    return isSure;
  }

  tap(at: Point): void {
    if (this.contact.tappable) return this.contact.tappable.click();
    const by = this.turnAt(at, EDGE_SHARE);
    if (by === 0) return this.session.emit('centreTapped', null);
    this.lastTurn = performance.now();
    this.session.turn(by);
  }

  async doubleTap(at: Point): Promise<void> {
    const { session } = this;
    const { steering, frames } = session;
    if (steering.camera.zoom > 1) {
      steering.glide(constrain(session.scene, zoomedAbout(steering.camera, at, 1)));
      return session.readerMoved();
    }
    const { page, box } = this.pageNear(at);
    const found = await frames.printed(page, session.lifetime.signal).catch(() => null);
    // The reader may have gone elsewhere while the columns were being found.
    if (frames !== session.frames || !session.stage.visible.some((placed) => placed.page === page)) return;
    if (!session.scene.continuous && steering.camera.page !== page) return;
    const frame = frames.at(page);
    const column =
      found && columnAt(found.print.columns, pointOnPage(found.frame, placeOnSheet(frame, fractionIn(box, at))));
    const shown = column && rectOnPage(frame, rectOnSheet(found.frame, column));
    steering.glide(fitColumn(session.scene, anchoredOn(session.scene, steering.camera, page), at, shown));
    session.readerMoved();
  }

  dragStart(from: Point, travel: Point): void {
    if (this.contact.isMouse && this.select(from, MOUSE_REACH, false)) this.selecting = from;
    else this.session.steering.startDrag(from, travel);
  }

  drag(by: Point, to: Point): void {
    if (this.selecting) return this.holdMove(to);
    this.session.steering.dragBy(by);
    this.session.readerMoved();
  }

  release(velocity: Point): void {
    if (this.selecting) return this.holdEnd();
    const { steering, overlays, scene } = this.session;
    steering.release(velocity);
    if (!scene.continuous && overlays.selection.page !== steering.camera.page) overlays.selection.clear();
    this.session.requestRender();
  }

  pinch(centre: Point, factor: number, by: Point): void {
    this.session.steering.pinch(centre, factor, by);
    this.session.readerMoved();
  }

  async hold(at: Point): Promise<void> {
    const { stage, overlays, lifetime } = this.session;
    const under = (): PageView => stage.viewOf(this.pageNear(at).page);
    this.selecting = at;
    // Another page may have come under the finger while the words of the first were being read.
    while (!under().words) {
      await overlays.readText(under(), this.session.frames, lifetime.signal).catch(() => null);
      if (lifetime.signal.aborted) return;
    }
    this.select(at, FINGER_REACH, true);
    if (this.selecting && this.selecting !== at) overlays.selection.extendTo(this.selecting);
    overlays.selection.report();
    setData(stage.node, 'selecting', this.selecting !== null);
  }

  holdMove(to: Point): void {
    this.selecting = to;
    this.session.overlays.selection.extendTo(to);
    this.session.requestRender();
  }

  holdEnd(): void {
    this.selecting = null;
    setData(this.session.stage.node, 'selecting', false);
    this.session.overlays.selection.report();
  }

  private select(at: Point, reach: number, takesBareSpot: boolean): boolean {
    const { stage, frames, overlays } = this.session;
    const { page, box } = this.pageNear(at);
    const on = { page, box, frame: frames.at(page), words: stage.viewOf(page).words ?? [] };
    const word = Selection.wordUnder(on, at, reach);
    if (word === null && !takesBareSpot) return false;
    overlays.selection.begin(on, at, word);
    this.session.requestRender();
    return true;
  }

  private pageNear(at: Point): Placed {
    const { stage, scene, steering } = this.session;
    const pages = stage.visible.filter(({ page }) => scene.continuous || page === steering.camera.page);
    return (pages.length > 0 ? pages : stage.visible).reduce((a, b) =>
      distanceTo(b.box, at) < distanceTo(a.box, at) ? b : a,
    );
  }

  private turnAt({ x }: Point, share: number): 1 | 0 | -1 {
    const { viewport, direction } = this.session.scene;
    if (x > share * viewport.width && x < (1 - share) * viewport.width) return 0;
    return x > viewport.width / 2 === (direction === 'ltr') ? 1 : -1;
  }
}
