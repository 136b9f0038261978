import type { Point } from '@reader/pages';

const SLOP = 8;
const HOLD_MS = 450;
const DOUBLE_TAP_MS = 260;
const DOUBLE_TAP_REACH = 36;
/** Speed is measured over this last stretch, so a finger that paused before lifting flings nothing. */
const VELOCITY_WINDOW_MS = 100;

export interface Contact extends Point {
  id: number;
  time: number;
}

export interface GestureListener {
  /** True if the touch caught something in motion, which makes it no tap. */
  touch(): boolean;
  /** True if the tap was dealt with. If not, it waits to see whether a second follows. */
  earlyTap(at: Point): boolean;
  tap(at: Point): void;
  doubleTap(at: Point): void;
  dragStart(from: Point, travel: Point): void;
  drag(by: Point, to: Point): void;
  /** In pixels a millisecond. Also ends a pinch, and a touch that caught something. */
  release(velocity: Point): void;
  pinch(centre: Point, factor: number, by: Point): void;
  hold(at: Point): void;
  holdMove(to: Point): void;
  holdEnd(): void;
}

type Phase = 'idle' | 'pressed' | 'dragging' | 'pinching' | 'holding';

const STILL: Point = { x: 0, y: 0 };
const between = (from: Point, to: Point): Point => ({ x: to.x - from.x, y: to.y - from.y });
const apart = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);
const midway = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

function velocityOf(trail: readonly Contact[], now: number): Point {
  const recent = trail.filter(({ time }) => now - time <= VELOCITY_WINDOW_MS);
  const [first, last] = [recent[0], recent.at(-1)];
  if (!first || !last || last.time === first.time) return STILL;
  const { x, y } = between(first, last);
  return { x: x / (last.time - first.time), y: y / (last.time - first.time) };
}

/** Turns the contacts of up to two fingers into gestures. */
export class Recogniser {
  private readonly listener: GestureListener;
  private readonly fingers = new Map<number, Contact>();
  private phase: Phase = 'idle';
  private caught = false;
  private start: Point = STILL;
  private trail: Contact[] = [];
  private waitingTap: Point | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(listener: GestureListener) {
    this.listener = listener;
  }

  down(contact: Contact): void {
    if (this.fingers.size === 2 || this.phase === 'holding') return;
    clearTimeout(this.timer);
    this.fingers.set(contact.id, contact);
    if (this.fingers.size === 2) return this.become('pinching');
    if (this.waitingTap && apart(this.waitingTap, contact) > DOUBLE_TAP_REACH) this.confirmTap();
    this.phase = 'pressed';
    this.start = contact;
    this.trail = [contact];
    this.caught = this.listener.touch();
    if (this.caught) return;
    this.timer = setTimeout(() => {
      this.become('holding');
      this.listener.hold(contact);
    }, HOLD_MS);
  }

  move(contact: Contact): void {
    const before = this.fingers.get(contact.id);
    if (!before) return;
    this.fingers.set(contact.id, contact);
    if (this.phase === 'pinching') return this.pinch(before, contact);
    this.trail = [...this.trail.filter(({ time }) => contact.time - time <= VELOCITY_WINDOW_MS), contact];
    const hasLeftStart = apart(this.start, contact) > SLOP;
    if (this.phase === 'dragging') this.listener.drag(between(before, contact), contact);
    else if (this.phase === 'holding' && hasLeftStart) this.listener.holdMove(contact);
    else if (this.phase === 'pressed' && hasLeftStart) {
      this.become('dragging');
      const travel = between(this.start, contact);
      this.listener.dragStart(this.start, travel);
      // The page starts from the edge of the slop, so that it does not leap.
      const beyond = 1 - SLOP / apart(this.start, contact);
      this.listener.drag({ x: travel.x * beyond, y: travel.y * beyond }, contact);
    }
  }

  up(contact: Contact): void {
    const isTap = this.phase === 'pressed' && !this.caught;
    const velocity = this.phase === 'dragging' ? velocityOf(this.trail, contact.time) : STILL;
    if (this.lift(contact.id, isTap ? null : velocity) && isTap) this.tapped(this.start);
  }

  /** The system took the touch away. */
  cancel(id: number): void {
    this.lift(id, STILL);
  }

  /** Ends any gesture whose fingers were never heard to lift, as when the app covered the viewer in mid-touch. */
  cancelAll(): void {
    for (const id of this.fingers.keys()) this.cancel(id);
  }

  /** Forgets a tap or a hold that is still to come. */
  stop(): void {
    this.become('idle');
  }

  /** True once the last finger has gone. */
  private lift(id: number, velocity: Point | null): boolean {
    if (!this.fingers.delete(id) || this.fingers.size > 0) return false;
    clearTimeout(this.timer);
    const ended = this.phase;
    this.phase = 'idle';
    if (velocity === null) return true;
    this.waitingTap = null;
    if (ended === 'holding') this.listener.holdEnd();
    else this.listener.release(velocity);
    return true;
  }

  private become(phase: Phase): void {
    clearTimeout(this.timer);
    this.phase = phase;
    this.waitingTap = null;
  }

  /** The finger that stays after a pinch still pans, and turns no page. */
  private pinch(before: Contact, now: Contact): void {
    const other = [...this.fingers.values()].find(({ id }) => id !== now.id);
    if (!other) return this.listener.pinch(now, 1, between(before, now));
    const centre = midway(now, other);
    const factor = Math.max(1, apart(now, other)) / Math.max(1, apart(before, other));
    this.listener.pinch(centre, factor, between(midway(before, other), centre));
  }

  private tapped(at: Point): void {
    if (this.waitingTap) {
      this.waitingTap = null;
      this.listener.doubleTap(at);
    } else if (!this.listener.earlyTap(at)) {
      this.waitingTap = at;
      this.timer = setTimeout(() => this.confirmTap(), DOUBLE_TAP_MS);
    }
  }

  private confirmTap(): void {
    const at = this.waitingTap;
    this.waitingTap = null;
    if (at) this.listener.tap(at);
  }
}
