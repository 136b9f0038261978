import { clamp, type Point } from '@reader/pages';
import { openPage } from '../layout/aim.ts';
import {
  anchoredAt,
  anchoredOn,
  blend,
  type Camera,
  constrain,
  MAX_ZOOM,
  PAGE_GAP,
  type Scene,
  shifted,
  zoomedAbout,
} from '../layout/camera.ts';
import { coast, easeInOut, easeOut, stretch } from './physics.ts';

const GLIDE_MS = 280;
const CURL_MS = 480;
const BOUNCE_MS = 420;
/** A let-go leaf turns if it was pulled this share of the screen, or flicked this fast (pixels a millisecond). */
const TURN_SHARE = 0.35;
const FLICK_SPEED = 0.25;
/** A pinch may pass its limits this far, and then springs back. */
const ZOOM_GIVE = 1.25;
/** A drag this close to upright stays upright, so that a zoomed column does not wander as it is read. */
const RAIL_SLOPE = 0.4;

/** A page on its way out, and the next on its way in. Past the book's end there is no next. */
export interface Turn {
  by: 1 | -1;
  from: Camera;
  to: Camera | null;
  progress: number;
  /** The height at which the leaf is held, and how far the finger has since moved up or down. */
  gripY: number;
  sway: number;
}

/** What to draw in one frame. */
export interface Shot {
  camera: Camera;
  turn: Turn | null;
  motion: 'none' | 'moving' | 'zooming';
}

interface Drag {
  from: Point;
  railed: boolean;
  mayTurn: boolean;
  hasPanned: boolean;
  /** The part of the finger's movement that the page had no room to follow. */
  pull: Point;
}

/** Gives the shot at some milliseconds after its start, and null once it is over. */
type Animation = (elapsed: number) => Shot | null;

export interface Surroundings {
  scene(): Scene;
  style(): 'curl' | 'slide' | 'instant';
}

/** Moves the camera. `camera` is where the reader is; an animation only shows the way there. */
export class Steering {
  camera: Camera;
  travel: 1 | -1 = 1;
  private readonly around: Surroundings;
  private drag: Drag | null = null;
  private pinchCentre: Point | null = null;
  private animation: { play: Animation; start: number | null; isFling: boolean } | null = null;
  private lastShot: Shot | null = null;

  constructor(camera: Camera, around: Surroundings) {
    this.camera = camera;
    this.around = around;
  }

  get isPinching(): boolean {
    return this.pinchCentre !== null;
  }

  get isAnimating(): boolean {
    return this.animation !== null;
  }

  /** Advances any animation to this time. */
  shoot(now: number): Shot {
    const { animation } = this;
    // Starting a frame early makes the first frame already move.
    const played = animation?.play(Math.max(0, now - (animation.start ??= now - 16)));
    if (!played) this.animation = null;
    return (this.lastShot = played ?? this.heldShot());
  }

  /** Takes a new layout's camera, and leaves any gesture or animation running. */
  correct(camera: Camera): void {
    this.camera = this.isPinching ? camera : constrain(this.around.scene(), camera);
  }

  jump(camera: Camera): void {
    this.animation = this.drag = this.pinchCentre = null;
    this.camera = camera;
  }

  glide(camera: Camera): void {
    const from =
      this.animation && !this.lastShot?.turn ? (this.lastShot?.camera ?? this.camera) : this.heldShot().camera;
    this.jump(camera);
    const motion = from.zoom === camera.zoom ? 'moving' : 'zooming';
    this.animate(GLIDE_MS, (share) => ({
      camera: blend(from, anchoredOn(this.around.scene(), this.camera, from.page), easeOut(share)),
      turn: null,
      motion,
    }));
  }

  /** Turns one page at a time. False at the book's ends. */
  turn(by: 1 | -1): boolean {
    const turn = this.turnBy(by, 0.85 * this.around.scene().viewport.height);
    if (turn.to) this.finishTurn(turn, true, this.around.style() === 'curl' ? easeInOut : easeOut);
    return turn.to !== null;
  }

  /** Stops a fling under the finger. True if it was going fast enough for that to be the touch's purpose. */
  catchFling(): boolean {
    const wasFlying = this.animation?.isFling ?? false;
    if (wasFlying) this.animation = null;
    return wasFlying;
  }

  /** Gives what was left over. */
  pan(by: Point): Point {
    const scene = this.around.scene();
    const wanted = shifted(this.camera, by);
    const allowed = constrain(scene, wanted);
    if (scene.continuous && by.y !== 0) this.travel = by.y < 0 ? 1 : -1;
    this.camera = anchoredAt(scene, allowed, 0);
    return { x: wanted.x - allowed.x, y: wanted.y - allowed.y };
  }

  startDrag(from: Point, travel: Point): void {
    const shot = this.animation && this.lastShot;
    this.jump(shot && !shot.turn && shot.motion === 'moving' ? shot.camera : this.camera);
    const [across, down] = [Math.abs(travel.x), Math.abs(travel.y)];
    const mayTurn = !this.around.scene().continuous && across > 0.7 * down;
    this.drag = { from, railed: across < RAIL_SLOPE * down, mayTurn, hasPanned: false, pull: { x: 0, y: 0 } };
  }

  dragBy(by: Point): void {
    const { drag } = this;
    if (!drag) return;
    const isTurning = drag.mayTurn && drag.pull.x !== 0;
    const x = drag.railed ? 0 : by.x + (drag.mayTurn ? drag.pull.x : 0);
    const { continuous } = this.around.scene();
    const left = this.pan({ x, y: isTurning ? 0 : by.y + (continuous ? drag.pull.y : 0) });
    drag.hasPanned ||= Math.abs(left.x - x) > 1;
    drag.pull = {
      x: drag.mayTurn && Math.abs(left.x) > 0.01 ? left.x : 0,
      y: continuous ? left.y : isTurning ? drag.pull.y + by.y : 0,
    };
  }

  pinch(centre: Point, factor: number, by: Point): void {
    const scene = this.around.scene();
    const zoom = clamp(this.camera.zoom * factor, 1 / ZOOM_GIVE, MAX_ZOOM * ZOOM_GIVE);
    const moved = zoomedAbout(shifted(this.camera, by), centre, zoom);
    // The print stays under the fingers, though a column may not leave the screen altogether.
    this.jump(anchoredAt(scene, scene.continuous ? { ...moved, y: constrain(scene, moved).y } : moved, centre.y));
    this.pinchCentre = centre;
  }

  release(velocity: Point): void {
    const scene = this.around.scene();
    const { drag, pinchCentre, camera } = this;
    const { turn } = this.heldShot();
    if (pinchCentre) {
      const zoom = camera.zoom < 1.04 ? 1 : Math.min(camera.zoom, MAX_ZOOM);
      this.glide(constrain(scene, zoomedAbout(camera, pinchCentre, zoom)));
    } else if (drag && turn) {
      const onward = velocity.x * Math.sign(drag.pull.x);
      const isFar = Math.abs(drag.pull.x) > TURN_SHARE * Math.min(scene.viewport.width, 600);
      // A drag that was panning must mean it, or a brisk pan would lose the page.
      const isFlick = onward > FLICK_SPEED && !drag.hasPanned;
      this.finishTurn(turn, turn.to !== null && (isFlick || (isFar && onward > -FLICK_SPEED)), easeOut);
    } else if (drag && Math.abs(drag.pull.y) > 0.5) this.glide(camera);
    else if (drag) this.fling({ x: drag.railed ? 0 : velocity.x, y: velocity.y });
  }

  private heldShot(): Shot {
    const { camera, drag } = this;
    if (!drag) return { camera, turn: null, motion: this.isPinching ? 'zooming' : 'none' };
    const { viewport, direction, continuous } = this.around.scene();
    if (continuous)
      return {
        camera: shifted(camera, { x: 0, y: stretch(drag.pull.y, viewport.height) }),
        turn: null,
        motion: 'moving',
      };
    if (drag.pull.x === 0) return { camera, turn: null, motion: 'moving' };
    const turn = this.turnBy(drag.pull.x < 0 === (direction === 'ltr') ? 1 : -1, drag.from.y);
    const pull = Math.abs(turn.to ? drag.pull.x : stretch(drag.pull.x, viewport.width / 2));
    // The edge of a curling leaf travels two widths: across its own page, and across the one opposite.
    const span =
      turn.to && turn.by > 0 && this.around.style() === 'curl' ? 2 * viewport.width : viewport.width + PAGE_GAP;
    return { camera, turn: { ...turn, progress: Math.min(1, pull / span), sway: drag.pull.y }, motion: 'moving' };
  }

  private turnBy(by: 1 | -1, gripY: number): Turn {
    const scene = this.around.scene();
    const from = this.camera;
    const page = from.page + by;
    // A drag turns from the page's far edge, and the next page is met at its near one.
    const start = this.drag ? { ...from, x: -Math.sign(this.drag.pull.x) * Infinity } : from;
    const to = page >= 0 && page < scene.pageCount ? openPage(scene, start, page, by > 0 ? 'head' : 'foot') : null;
    return { by, from, to, progress: 0, gripY, sway: 0 };
  }

  private finishTurn(turn: Turn, completes: boolean, ease: (share: number) => number): void {
    this.jump(completes && turn.to ? turn.to : turn.from);
    if (completes) this.travel = turn.by;
    const distance = (completes ? 1 : 0) - turn.progress;
    const duration = (this.around.style() === 'curl' ? CURL_MS : GLIDE_MS) * (0.5 + 0.5 * Math.abs(distance));
    this.animate(duration, (share) => ({
      camera: this.camera,
      turn: { ...turn, ...(completes && { to: this.camera }), progress: turn.progress + distance * ease(share) },
      motion: 'moving',
    }));
  }

  private fling(velocity: Point): void {
    this.jump(this.camera);
    let covered = { x: 0, y: 0 };
    const play: Animation = (elapsed) => {
      const [x, y] = [coast(velocity.x, elapsed), coast(velocity.y, elapsed)];
      const step = { x: x.distance - covered.x, y: y.distance - covered.y };
      const left = this.pan(step);
      covered = { x: x.distance, y: y.distance };
      const goesOn = (axis: 'x' | 'y', speed: number): number => (Math.abs(left[axis]) > 0.01 ? 0 : Math.abs(speed));
      const speed = Math.max(goesOn('x', x.speed), goesOn('y', y.speed));
      if (this.animation) this.animation.isFling = speed > 0;
      if (Math.abs(left.y) > 0.01 && this.around.scene().continuous) this.bounce(y.speed);
      else if (speed === 0) return null;
      return { camera: this.camera, turn: null, motion: 'moving' };
    };
    if (velocity.x !== 0 || velocity.y !== 0) this.animation = { play, start: null, isFling: true };
  }

  private bounce(speed: number): void {
    const reach = stretch(speed * 60, this.around.scene().viewport.height / 4);
    this.animate(BOUNCE_MS, (share) => ({
      camera: shifted(this.camera, { x: 0, y: reach * Math.sin(Math.PI * easeOut(share)) }),
      turn: null,
      motion: 'moving',
    }));
  }

  private animate(duration: number, shotAt: (share: number) => Shot): void {
    const play: Animation = (elapsed) => (elapsed < duration ? shotAt(elapsed / duration) : null);
    this.animation = this.around.style() === 'instant' ? null : { play, start: null, isFling: false };
  }
}
