import type { Point } from '@reader/pages';
import { type Camera, PAGE_GAP, type Scene, shifted, turnsLeaf } from '../layout/camera.ts';
import { stretch } from './physics.ts';
import { moving, type DrawState } from './draw-state.ts';

/** A let-go leaf turns if it was pulled this share of the screen (up to a limit), or flicked this fast. */
const TURN_SHARE = 0.35;
const MAX_TURN_PULL = 200;
const FLICK_SPEED = 0.25;
/** A drag this close to upright stays upright, so that a zoomed column does not wander as it is read. */
const RAIL_SLOPE = 0.4;
/** A drag that starts steeper than this turns no page. */
const TURN_SLOPE = 0.7;

/** One finger's drag. It pans while there is room. What is left over turns the page, or stretches a column's end. */
export class Drag {
  readonly isRailed: boolean;
  private readonly gripY: number;
  private readonly mayTurn: boolean;
  /** A fitted column keeps its place across the screen. */
  private readonly keepsColumn: boolean;
  private hasPanned = false;
  private pull: Point = { x: 0, y: 0 };

  constructor(scene: Scene, from: Point, travel: Point, keepsColumn: boolean) {
    const [across, down] = [Math.abs(travel.x), Math.abs(travel.y)];
    this.gripY = from.y;
    this.keepsColumn = keepsColumn;
    this.mayTurn = (keepsColumn || !scene.continuous) && across > TURN_SLOPE * down;
    this.isRailed = keepsColumn ? !this.mayTurn : across < RAIL_SLOPE * down;
  }

  get isStretching(): boolean {
    return this.pull.x !== 0 || Math.abs(this.pull.y) > 0.5;
  }

  /** The way in which the page is being pulled: 1 is onward. */
  wayIn({ direction }: Scene): 1 | 0 | -1 {
    return this.pull.x === 0 ? 0 : this.pull.x < 0 === (direction === 'ltr') ? 1 : -1;
  }

  /** `pan` moves the camera, and gives what it had no room for. */
  follow({ continuous }: Scene, by: Point, pan: (by: Point) => Point): void {
    if (this.keepsColumn && this.mayTurn) return void (this.pull = { x: this.pull.x + by.x, y: this.pull.y + by.y });
    const isTurning = this.pull.x !== 0;
    const x = this.isRailed ? 0 : by.x + this.pull.x;
    const left = pan({ x, y: isTurning ? 0 : by.y + this.pull.y });
    const pullX = this.mayTurn && Math.abs(left.x) > 0.01 ? left.x : 0;
    this.hasPanned ||= Math.abs(left.x - x) > 0.5;
    this.pull = { x: pullX, y: continuous ? left.y : pullX === 0 ? 0 : this.pull.y + by.y };
  }

  /** `to` is where the pull leads. If that is on another leaf it turns, and otherwise the page only gives. */
  drawState(scene: Scene, camera: Camera, to: Camera | null, curls: boolean): DrawState {
    const { width, height } = scene.viewport;
    const { x, y } = this.pull;
    const by = this.wayIn(scene);
    if (by === 0) return moving(shifted(camera, { x: 0, y: stretch(y, height) }));
    if (!to || !turnsLeaf(scene, camera, to)) return moving(shifted(camera, { x: stretch(x, width / 2), y: 0 }));
    // The edge of a curling leaf travels two widths: across its own page, and across the one opposite.
    const span = curls && by > 0 && scene.groupOf(camera.page).length === 1 ? 2 * width : width + PAGE_GAP;
    const progress = Math.min(1, Math.abs(x) / span);
    return moving(camera, { by, from: camera, to, progress, gripY: this.gripY, sway: y });
  }

  /** A drag that was panning must pull far, or a brisk pan would lose the page. */
  completesTurn({ viewport }: Scene, velocity: Point): boolean {
    const onward = velocity.x * Math.sign(this.pull.x);
    const isFar = Math.abs(this.pull.x) > Math.min(TURN_SHARE * viewport.width, MAX_TURN_PULL);
    return (onward > FLICK_SPEED && !this.hasPanned) || (isFar && onward > -FLICK_SPEED);
  }
}
