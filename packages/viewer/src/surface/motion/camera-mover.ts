import { clamp, type Point } from '@reader/pages';
import {
  anchoredAt,
  anchoredOn,
  blend,
  type Camera,
  constrain,
  constrainCentred,
  MAX_ZOOM,
  type Scene,
  shifted,
  turnsLeaf,
  zoomedAbout,
} from '../layout/camera.ts';
import { Drag } from './drag.ts';
import { coast, easeInOut, easeOut, stretch } from './physics.ts';
import { moving, type DrawState, type Turn } from './draw-state.ts';

const GLIDE_MS = 280;
const CURL_MS = 480;
const BOUNCE_MS = 420;
/** A pinch may pass its limits this far, and then springs back. */
const ZOOM_GIVE = 1.25;
/** A fling slower than this has all but stopped, and a touch on it is still a tap. */
const CATCHING_SPEED = 0.08;

/** Gives the state at some milliseconds after its start, and null once it is over. */
type Animation = (elapsed: number) => DrawState | null;

export interface MoverContext {
  scene(): Scene;
  style(): 'curl' | 'slide' | 'instant';
  /** A pinch of reflowed text only previews another size of it, within these zooms. Null for printed pages. */
  previewRange(): { least: number; most: number } | null;
  /** Where a swipe this way leads, if anywhere. */
  swipeTarget(by: 1 | -1): Camera | null;
}

/** Moves the camera. `camera` is where the reader is; an animation only shows the way there. */
export class CameraMover {
  camera: Camera;
  travel: 1 | -1 = 1;
  pinchCentre: Point | null = null;
  private readonly context: MoverContext;
  private drag: Drag | null = null;
  private animation: { play: Animation; start: number | null; flingSpeed?: number } | null = null;
  private now = 0;
  private lastState: DrawState | null = null;

  constructor(camera: Camera, context: MoverContext) {
    this.camera = camera;
    this.context = context;
  }

  get isPinching(): boolean {
    return this.pinchCentre !== null;
  }

  get isHeld(): boolean {
    return this.drag !== null || this.isPinching;
  }

  get isAnimating(): boolean {
    return this.animation !== null;
  }

  /** Advances any animation to this time. */
  stateAt(time: number): DrawState {
    // An animation frame's time can be earlier than that of a render just before it.
    const now = (this.now = Math.max(this.now, time));
    const { animation } = this;
    // Starting a frame early makes the first frame already move.
    const played = animation?.play(now - (animation.start ??= now - 16));
    if (!played) this.animation = null;
    return (this.lastState = played ?? this.heldState());
  }

  /** Takes a new layout's camera, and leaves any gesture or animation running. */
  correct(camera: Camera): void {
    this.camera = this.isPinching ? camera : constrain(this.context.scene(), camera);
  }

  jump(camera: Camera): void {
    this.animation = this.drag = this.pinchCentre = null;
    this.camera = camera;
  }

  glide(camera: Camera): void {
    const from =
      this.animation && !this.lastState?.turn ? (this.lastState?.camera ?? this.camera) : this.heldState().camera;
    this.jump(camera);
    const motion = from.zoom === camera.zoom ? 'moving' : 'zooming';
    this.animate(GLIDE_MS, (share) => ({
      camera: blend(from, anchoredOn(this.context.scene(), this.camera, from.page), easeOut(share)),
      turn: null,
      motion,
    }));
  }

  /** One step onward or back: a turn of the leaf, or a glide on it. */
  step(by: 1 | -1, to: Camera): void {
    const scene = this.context.scene();
    const turn = { by, from: this.camera, to, progress: 0, gripY: 0.85 * scene.viewport.height, sway: 0 };
    this.travel = by;
    if (!turnsLeaf(scene, this.camera, to)) this.glide(to);
    else this.finishTurn(turn, true, this.context.style() === 'curl' ? easeInOut : easeOut);
  }

  /** Stops a fling under the finger. True if it was going fast enough for that to be the touch's purpose. */
  catchFling(): boolean {
    const speed = this.animation?.flingSpeed;
    if (speed !== undefined) this.animation = null;
    return (speed ?? 0) > CATCHING_SPEED;
  }

  /** Gives what was left over. */
  pan(by: Point): Point {
    const scene = this.context.scene();
    const wanted = shifted(this.camera, by);
    const allowed = constrain(scene, wanted);
    if (scene.continuous && by.y !== 0) this.travel = by.y < 0 ? 1 : -1;
    this.camera = anchoredAt(scene, allowed, 0);
    return { x: wanted.x - allowed.x, y: wanted.y - allowed.y };
  }

  startDrag(from: Point, travel: Point, keepsColumn = false): void {
    const state = this.animation && this.lastState;
    // A swipe in the middle of a step goes on from where that step ends.
    const isCaught = state && !state.turn && state.motion === 'moving' && Math.abs(travel.y) > Math.abs(travel.x);
    this.jump(isCaught ? state.camera : this.camera);
    this.drag = new Drag(this.context.scene(), from, travel, keepsColumn);
  }

  dragBy(by: Point): void {
    this.drag?.follow(this.context.scene(), by, (step) => this.pan(step));
  }

  pinch(centre: Point, factor: number, by: Point): void {
    const scene = this.context.scene();
    const { least, most } = this.context.previewRange() ?? { least: 1, most: MAX_ZOOM };
    const zoom = clamp(this.camera.zoom * factor, least / ZOOM_GIVE, most * ZOOM_GIVE);
    const moved = zoomedAbout(shifted(this.camera, by), centre, zoom);
    // The print stays under the fingers, though a column may not leave the screen altogether.
    this.jump(anchoredAt(scene, scene.continuous ? { ...moved, y: constrain(scene, moved).y } : moved, centre.y));
    this.pinchCentre = centre;
  }

  /** Gives the way in which the drag asked to step, if it did. */
  release(velocity: Point): 1 | 0 | -1 {
    const scene = this.context.scene();
    const { drag, pinchCentre, camera } = this;
    const { turn } = this.heldState();
    const by = drag?.completesTurn(scene, velocity) ? drag.wayIn(scene) : 0;
    const to = by === 0 ? null : this.context.swipeTarget(by);
    if (pinchCentre) {
      const zoom = camera.zoom < 1.04 || this.context.previewRange() ? 1 : Math.min(camera.zoom, MAX_ZOOM);
      this.glide(constrainCentred(scene, zoomedAbout(camera, pinchCentre, zoom)));
    } else if (turn) this.finishTurn(turn, to !== null, easeOut);
    else if (by !== 0 && to) this.step(by, to);
    else if (drag?.isStretching) this.glide(camera);
    else if (drag) this.fling({ x: drag.isRailed ? 0 : velocity.x, y: velocity.y });
    return by;
  }

  private heldState(): DrawState {
    const { camera, drag, context } = this;
    if (!drag) return { camera, turn: null, motion: this.isPinching ? 'zooming' : 'none' };
    const by = drag.wayIn(context.scene());
    const to = by === 0 ? null : context.swipeTarget(by);
    return drag.drawState(context.scene(), camera, to, context.style() === 'curl');
  }

  private finishTurn(turn: Turn, completes: boolean, ease: (share: number) => number): void {
    this.jump(completes ? turn.to : turn.from);
    if (completes) this.travel = turn.by;
    const distance = (completes ? 1 : 0) - turn.progress;
    const duration = (this.context.style() === 'curl' ? CURL_MS : GLIDE_MS) * (0.5 + 0.5 * Math.abs(distance));
    this.animate(duration, (share) =>
      moving(this.camera, {
        ...turn,
        to: completes ? this.camera : turn.to,
        progress: turn.progress + distance * ease(share),
      }),
    );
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
      if (this.animation) this.animation.flingSpeed = speed;
      if (Math.abs(left.y) > 0.01 && this.context.scene().continuous) this.bounce(y.speed);
      else if (speed === 0) return null;
      return moving(this.camera);
    };
    if (velocity.x !== 0 || velocity.y !== 0)
      this.animation = { play, start: null, flingSpeed: Math.hypot(velocity.x, velocity.y) };
  }

  private bounce(speed: number): void {
    const reach = stretch(speed * 60, this.context.scene().viewport.height / 4);
    this.animate(BOUNCE_MS, (share) =>
      moving(shifted(this.camera, { x: 0, y: reach * Math.sin(Math.PI * easeOut(share)) })),
    );
  }

  private animate(duration: number, stateAt: (share: number) => DrawState): void {
    const play: Animation = (elapsed) => (elapsed < duration ? stateAt(elapsed / duration) : null);
    this.animation = this.context.style() === 'instant' ? null : { play, start: null };
  }
}
