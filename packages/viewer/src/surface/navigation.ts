import { clamp, type Place, type Point, unionOf } from '@reader/pages';
import type { ParamsOf, surfaceCalls } from '../protocol/index.ts';
import { type Camera, layOutPages, MAX_ZOOM } from './layout/camera.ts';
import {
  cameraFor,
  type Destination,
  pageOfDestination,
  type PlaceDestination,
  placeWithin,
  positionOf,
} from './layout/position.ts';
import type { Origin, Step } from './layout/stepper.ts';
import type { ShownBook } from './shown-book.ts';

/** Where the reader is, and every way of taking them elsewhere: jumps, steps and the spotlight. */
export class Navigation {
  destination: Destination | null = null;
  /** Where the reader was when Split went on, until it is known whether that half is blank. */
  splitAt: PlaceDestination | null = null;
  private readonly shown: ShownBook;
  /** Steps that wait until the page's print has been found, so that they pass over none. */
  private waiting = { steps: 0, isSwipe: false };
  private aimedWith = '';

  constructor(shown: ShownBook) {
    this.shown = shown;
  }

  get position(): { page: number; place: Place } {
    const { camera, travel } = this.shown.mover;
    return positionOf(this.shown.scene, this.shown.frames, { camera, travel, destination: this.destination });
  }

  get firstPlaceInView(): Place {
    const { page, ...point } = this.shown.stepper.firstSpotInView(this.shown.scene, this.origin);
    return placeWithin(this.shown.frames.at(page), point);
  }

  /** Where the reader is, in terms that hold in another layout. */
  get lastingDestination(): Destination {
    const { frames } = this.shown;
    const { destination } = this;
    const holds =
      destination &&
      !('at' in destination) &&
      !('page' in destination && (frames.arrangement.wrapping || destination.end === 'foot'));
    return holds ? destination : { place: this.position.place };
  }

  get origin(): Origin {
    return { camera: this.shown.mover.camera, page: this.position.page, destination: this.destination };
  }

  goTo(destination: Destination): void {
    this.shown.overlays.selection.clear();
    this.shown.reporter.cause = 'jump';
    this.shown.mover.travel = 1;
    this.jumpTo(destination);
    this.shown.render();
  }

  turn(by: 1 | -1, isSwipe = false): void {
    const { scene, stepper } = this.shown;
    const { origin } = this;
    this.shown.overlays.selection.clear();
    if (!this.isReadyToStep) return void (this.waiting = { steps: this.waiting.steps + by, isSwipe });
    const step = stepper.peek(scene, origin, by, isSwipe);
    if (!step) return;
    stepper.take(scene, origin, by, step);
    this.shown.mover.step(by, step.camera);
    this.readerMoved(step.destination);
  }

  /** Turns, and gives the way to take that back at once. */
  turnForNow(by: 1 | -1): () => void {
    const { frames } = this.shown;
    const { origin } = this;
    this.turn(by);
    return () => {
      if (frames !== this.shown.frames) return;
      this.waiting.steps = 0;
      this.shown.mover.jump(origin.camera);
      this.readerMoved(origin.destination);
      this.shown.render();
    };
  }

  /** Ends a drag or a pinch. */
  release(velocity: Point): void {
    const { scene, mover, stepper, overlays } = this.shown;
    const { origin } = this;
    const { isPinching: wasPinching, pinchCentre } = mover;
    if (pinchCentre && this.shown.reflow.previewRange && this.shown.reflow.endPinch(pinchCentre, mover.camera.zoom))
      return;
    const steps = { onward: this.swipeStep(1), back: this.swipeStep(-1) };
    const by = mover.release(velocity);
    if (wasPinching) stepper.zoomedTo(mover.camera.zoom);
    const step = by > 0 ? steps.onward : steps.back;
    if (by !== 0 && !this.isReadyToStep) this.turn(by, true);
    else if (by !== 0 && step) {
      stepper.take(scene, origin, by, step);
      overlays.selection.clear();
      this.readerMoved(step.destination);
    }
    this.shown.requestRender();
  }

  spotlight(target: ParamsOf<typeof surfaceCalls.spotlight>): void {
    this.shown.overlays.spotlight = target;
    if (!target?.rects[0] || target.follow === false) return;
    // A hit that runs on to the next column or half is shown from its start.
    const all = unionOf(target.rects);
    const area = all.w < 0.45 && all.h < 0.25 ? all : target.rects[0];
    const destination = { sheet: target.sheet, area };
    const page = pageOfDestination(this.shown.frames, destination);
    if (!layOutPages(this.shown.scene, this.shown.mover.camera).some((laid) => laid.page === page))
      return this.goTo(destination);
    this.shown.mover.glide(this.cameraFor(destination));
    this.destination = destination;
    this.shown.reporter.cause = 'jump';
  }

  /** The reader moved the camera, so wherever they were last sent no longer holds. */
  readerMoved(destination: Destination | null = null): void {
    this.destination = destination;
    this.aimedWith = destination ? this.knowledgeOf(destination) : '';
    this.shown.reporter.cause = 'reader';
    this.shown.requestRender();
  }

  swipeStep(by: 1 | -1): Step | null {
    const { scene, stepper } = this.shown;
    const { origin } = this;
    return this.isReadyToStep ? stepper.peek(scene, origin, by, true) : null;
  }

  cameraFor(destination: Destination, from = this.shown.mover.camera): Camera {
    return cameraFor(this.shown.scene, this.shown.frames, this.shown.stepper, destination, from);
  }

  jumpTo(destination: Destination, zoom = this.shown.mover.camera.zoom): void {
    const { camera } = this.shown.mover;
    const page = Math.min(Math.floor(camera.page), this.shown.scene.pageCount - 1);
    this.destination = destination;
    this.waiting.steps = 0;
    this.shown.stepper.forget();
    this.shown.mover.jump(this.cameraFor(destination, { ...camera, page, zoom: clamp(zoom, 1, MAX_ZOOM) }));
    this.aimedWith = this.knowledgeOf(destination);
  }

  /** Some work has ended, so a page may have settled. */
  followProgress(): void {
    const { mover, frames, scene } = this.shown;
    const { page } = mover.camera;
    // The reader may have touched a page before it was cut into screenfuls.
    if (!scene.continuous && frames.endOf(page, 'head') !== page) this.destination ??= { page };
    const { destination } = this;
    const known = destination ? this.knowledgeOf(destination) : '';
    mover.correct(destination && known !== this.aimedWith ? this.cameraFor(destination) : mover.camera);
    this.aimedWith = known;
    this.leaveBlankHalf();
    while (this.waiting.steps !== 0 && this.isReadyToStep) {
      const by = this.waiting.steps > 0 ? 1 : -1;
      this.waiting.steps -= by;
      this.turn(by, this.waiting.isSwipe);
    }
  }

  /** A page that is still to be reflowed may turn out to have many screenfuls. */
  private get isReadyToStep(): boolean {
    const { scene, frames } = this.shown;
    const { origin } = this;
    return this.shown.stepper.isReady(scene, origin) && (!frames.arrangement.wrapping || frames.isSettled(origin.page));
  }

  /** What the view of a destination depends on, of all that is found out over time. */
  private knowledgeOf(destination: Destination): string {
    const page = pageOfDestination(this.shown.frames, destination);
    const { width, height } = this.shown.frames.at(page).size;
    const hasBlocks = this.shown.stepper.followsColumns && this.shown.frames.blocksOf(page) !== null;
    return [page, width, height, this.shown.frames.isSettled(page), hasBlocks].join();
  }

  /** Just after a sheet has been split, the reader is shown the half that has the print. */
  private leaveBlankHalf(): void {
    const { frames, sources } = this.shown;
    const { splitAt } = this;
    if (!splitAt || splitAt !== this.destination) return;
    const page = frames.printed.pageOf(splitAt.place);
    if (!sources.printed.blocksOf(page)) return;
    this.splitAt = null;
    const other = frames.printed.pagination.pagesOf(splitAt.place.sheet).find((each) => each !== page);
    if (other !== undefined && sources.printed.isBlank(page)) this.jumpTo({ page: other });
  }
}
