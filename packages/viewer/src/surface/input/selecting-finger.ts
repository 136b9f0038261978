import { clamp, type Point } from '@reader/pages';
import { setData } from '../dom.ts';
import { clearBox } from '../layout/camera.ts';
import { type Selectable, Selection } from '../overlay/selection.ts';
import type { ShownBook } from '../shown-book.ts';

/** These are in CSS pixels. A finger this near the top or bottom, which has come this far towards it, goes on. */
const EDGE = 48;
const LEAST_TRAVEL = 12;
const HALF_LINE = 10;
const FASTEST_SCROLL_PER_MS = 0.6;
/** How long it rests there before a page turns, and between one turn and the next. */
const TURN_AFTER_MS = { first: 600, later: 1400 };

/** A finger or the mouse that is choosing words. At the screen's edge it takes the selection on to the next page. */
export class SelectingFinger {
  private readonly shown: ShownBook;
  private finger: { from: Point; at: Point } | null = null;
  private frameRequest = 0;

  constructor(shown: ShownBook) {
    this.shown = shown;
  }

  get isDown(): boolean {
    return this.finger !== null;
  }

  /** False where there is no word within `reach` and `takesBareSpot` is not set. */
  begin(at: Point, reach: number, takesBareSpot: boolean): boolean {
    const { frames, overlays } = this.shown;
    const on = this.selectableAt(at);
    const word = Selection.wordUnder(frames, on, at, reach);
    if (word === null && !takesBareSpot) return false;
    // The paper below a short screenful is not where the next one's print is.
    const { top, bottom } = frames.rangeOf(on.page);
    const y = clamp(at.y, on.box.y + top * on.box.h + HALF_LINE, on.box.y + bottom * on.box.h - HALF_LINE);
    overlays.selection.begin(frames, on, { x: at.x, y }, word);
    this.shown.requestRender();
    return true;
  }

  /** A long press. The finger may move or lift while the page's words are being read. */
  async hold(at: Point, reach: number): Promise<void> {
    const { stage, overlays, lifetime } = this.shown;
    const under = () => stage.viewOf(this.shown.pageNear(at).page);
    this.finger = { from: at, at };
    // Another page may have come under the finger meanwhile.
    while (!under().words) {
      await overlays.readText(under(), this.shown.frames, lifetime.signal).catch(() => null);
      if (lifetime.signal.aborted) return;
    }
    this.begin(at, reach, true);
    if (this.finger && this.finger.at !== at) this.extend();
    setData(stage.node, 'selecting', this.isDown);
    await this.report();
  }

  moveTo(at: Point): void {
    this.finger = { from: this.finger?.from ?? at, at };
    this.extend();
    if (this.frameRequest === 0 && this.pastEdge() !== 0) this.goOn();
  }

  lift(): void {
    this.finger = null;
    setData(this.shown.stage.node, 'selecting', false);
    void this.report();
  }

  private async report(): Promise<void> {
    const { selection } = this.shown.overlays;
    if (await selection.complete()) this.shown.requestRender();
    await selection.report();
  }

  private extend(): void {
    const { selection } = this.shown.overlays;
    const aim = selection.aimOf(this.finger!.at);
    selection.extendTo(this.selectableAt(aim), aim);
    this.shown.requestRender();
    void selection.complete().then((hasChanged) => hasChanged && this.shown.requestRender());
  }

  private selectableAt(at: Point): Selectable {
    const laid = this.shown.pageNear(at);
    return { ...laid, words: this.shown.stage.viewOf(laid.page).words ?? [] };
  }

  /** How far into the bottom edge the finger is, as a share of it up to 1, or into the top one down to -1. */
  private pastEdge(): number {
    if (!this.finger || this.shown.overlays.selection.rects.length === 0) return 0;
    const { y, h } = clearBox(this.shown.scene);
    const { from, at } = this.finger;
    if (at.y - from.y > LEAST_TRAVEL) return clamp((at.y - (y + h - EDGE)) / EDGE, 0, 1);
    return from.y - at.y > LEAST_TRAVEL ? clamp((at.y - (y + EDGE)) / EDGE, -1, 0) : 0;
  }

  private goOn(): void {
    const { shown } = this;
    let last = performance.now();
    let turnAt = last + TURN_AFTER_MS.first;
    const step = (): void => {
      const [now, past] = [performance.now(), this.pastEdge()];
      if (past === 0 || shown.lifetime.signal.aborted) return void (this.frameRequest = 0);
      if (shown.scene.continuous) {
        shown.mover.pan({ x: 0, y: -past * FASTEST_SCROLL_PER_MS * Math.min(now - last, 50) });
        shown.navigation.readerMoved();
      } else if (now >= turnAt) {
        shown.overlays.selection.keepThrough(() => shown.navigation.turn(past > 0 ? 1 : -1));
        turnAt = now + TURN_AFTER_MS.later;
      }
      if (!shown.mover.isAnimating) this.extend();
      last = now;
      this.frameRequest = requestAnimationFrame(step);
    };
    this.frameRequest = requestAnimationFrame(step);
  }
}
