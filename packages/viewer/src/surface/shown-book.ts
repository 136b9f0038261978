import { clamp, type Place, type Point, rectOnPage, type Size, unionOf } from '@reader/pages';
import { Findings } from '../engine/findings.ts';
import type { OpenBook } from '../engine/open-book.ts';
import type { Emit, ParamsOf, surfaceCalls, surfaceEvents, View } from '../protocol/index.ts';
import { setData } from './dom.ts';
import { bringClear } from './layout/aim.ts';
import {
  anchoredOn,
  type Camera,
  clearBox,
  constrain,
  layOutPages,
  MAX_ZOOM,
  type Scene,
  shifted,
} from './layout/camera.ts';
import { cameraFor, type Destination, pageOfDestination, placeWithin, positionOf } from './layout/position.ts';
import { ShownPages } from './layout/shown-pages.ts';
import { type Origin, type Step, Stepper } from './layout/stepper.ts';
import type { DrawState } from './motion/draw-state.ts';
import { CameraMover } from './motion/camera-mover.ts';
import { Overlays } from './overlay/overlays.ts';
import { Painter } from './paint/painter.ts';
import { planWork } from './paint/plan.ts';
import { type Drawn, RenderScheduler } from './render-scheduler.ts';
import { Reporter } from './reporter.ts';
import { Stage } from './stage.ts';

/** Stands in for the size of a viewer that is not on show yet. */
const USUAL_VIEWPORT: Size = { width: 390, height: 844 };

const differs = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

/** One book on show. Anything may change its state; `render` alone turns that into elements, work and events. */
export class ShownBook {
  readonly emit: Emit<typeof surfaceEvents>;
  readonly findings: Findings;
  readonly stage: Stage;
  readonly mover: CameraMover;
  readonly stepper: Stepper;
  readonly overlays: Overlays;
  readonly lifetime = new AbortController();
  view: View;
  frames: ShownPages;
  scene: Scene;
  private readonly painter: Painter;
  private readonly reporter: Reporter;
  private readonly scheduler = new RenderScheduler({
    draw: (now) => this.draw(now),
    plan: () => this.plan(),
    showNextStrip: () => this.painter.showNextStrip(),
    hasStripsWaiting: () => this.painter.hasStripsWaiting,
    isAnimating: () => this.mover.isAnimating,
    idle: () => this.stage.prepareToTurn(),
  });
  private destination: Destination | null;
  private covered: Scene['covered'] = { top: 0, bottom: 0 };
  /** Steps that wait until the page's print has been found, so that they pass over none. */
  private waitingSteps = 0;
  private aimedWith = '';
  /** What was last drawn, and the page being read then. */
  private drawn!: DrawState & { focus: number };

  constructor(
    root: HTMLElement,
    book: OpenBook,
    parallelism: number,
    opening: ParamsOf<typeof surfaceCalls.show>,
    emit: ShownBook['emit'],
  ) {
    const { view, text, place } = opening;
    const zoom = clamp(opening.zoom, 1, MAX_ZOOM);
    this.emit = emit;
    this.view = view;
    this.destination = { place };
    this.findings = new Findings(book, opening.known.splits, (sheet, split) => emit('splitFound', { sheet, split }));
    this.frames = new ShownPages(this.findings, view);
    this.overlays = new Overlays(book, emit);
    this.reporter = new Reporter(emit, zoom);
    this.stage = new Stage(this.frames, text);
    this.stage.applyView(view);
    this.stage.node.append(...this.overlays.selection.handles);
    root.append(this.stage.node);
    this.scene = this.sceneFor(USUAL_VIEWPORT);
    this.stepper = new Stepper(zoom);
    this.mover = new CameraMover(
      { page: 0, x: 0, y: 0, zoom },
      {
        scene: () => this.scene,
        style: () => (this.view.reducedMotion ? 'instant' : this.view.turnMode === 'curl' ? 'curl' : 'slide'),
        swipeTarget: (by) => this.swipeStep(by)?.camera ?? null,
      },
    );
    this.painter = new Painter(book, parallelism, this.stage, {
      progress: () => this.progress(),
      readText: (page, signal) => this.overlays.readText(page, this.frames, signal),
      failed: (page, code) => {
        page.showFailure(code === 'incomplete' ? text.pageMissing : text.pageDamaged);
        emit('pageFailed', { page: page.page, code });
      },
    });
    this.goTo({ place });
  }

  get position(): { page: number; place: Place } {
    const { camera, travel } = this.mover;
    return positionOf(this.scene, this.frames, { camera, travel, destination: this.destination });
  }

  get firstPlaceInView(): Place {
    const { page, ...point } = this.stepper.firstSpotInView(this.scene, this.origin);
    return placeWithin(this.frames.at(page), point);
  }

  setView(view: View): void {
    const { place } = this.position;
    const old = this.view;
    const reframes = differs([old.split, old.crop], [view.split, view.crop]);
    this.view = view;
    this.scheduler.invalidatePlan();
    this.stage.applyView(view);
    this.reporter.repeat();
    if (reframes) {
      this.painter.stop();
      this.overlays.selection.clear();
      this.frames.close();
      this.frames = new ShownPages(this.findings, view);
    }
    if (reframes || differs([old.turnMode, old.safeArea], [view.turnMode, view.safeArea])) {
      this.scene = this.sceneFor(this.scene.viewport);
      this.jumpTo(reframes ? { place } : (this.destination ?? { place }));
    }
    if (reframes)
      this.stage.repaginate(
        this.frames,
        layOutPages(this.scene, this.mover.camera).map(({ page }) => page),
      );
  }

  /** The viewer may have changed size. */
  remeasure(): void {
    const scene = this.sceneFor(this.scene.viewport);
    if (!differs(scene.viewport, this.scene.viewport)) return;
    const destination = this.destination ?? { place: this.position.place };
    this.scene = scene;
    this.jumpTo(destination);
    this.render();
  }

  goTo(destination: Destination): void {
    this.overlays.selection.clear();
    this.reporter.cause = 'jump';
    this.mover.travel = 1;
    this.jumpTo(destination);
    this.render();
  }

  turn(by: 1 | -1): void {
    const { scene, stepper, origin } = this;
    this.overlays.selection.clear();
    if (!stepper.isReady(scene, origin)) return void (this.waitingSteps += by);
    const step = stepper.peek(scene, origin, by);
    if (!step) return;
    stepper.take(scene, origin, by, step);
    this.mover.step(by, step.camera);
    this.readerMoved(step.destination);
  }

  /** Ends a drag or a pinch. */
  release(velocity: Point): void {
    const { scene, mover, stepper, origin, overlays } = this;
    const wasPinching = mover.isPinching;
    const steps = { onward: this.swipeStep(1), back: this.swipeStep(-1) };
    const by = mover.release(velocity);
    if (wasPinching) stepper.zoomedTo(mover.camera.zoom);
    if (by !== 0) {
      const step = (by > 0 ? steps.onward : steps.back)!;
      stepper.take(scene, origin, by, step);
      overlays.selection.clear();
      this.readerMoved(step.destination);
    }
    this.requestRender();
  }

  /** The app's bars have changed. What the reader works on is brought clear of them. */
  setCovered({ movesPage, ...covered }: ParamsOf<typeof surfaceCalls.setCovered>): void {
    const { mover, destination } = this;
    const before = clearBox(this.scene).y;
    this.scene = { ...this.scene, covered: (this.covered = covered) };
    if (mover.isHeld) return;
    const { scene } = this;
    const wanted =
      this.selectionBroughtClear() ??
      (destination && 'area' in destination && this.overlays.spotlight
        ? this.cameraFor(destination)
        : constrain(scene, shifted(mover.camera, { x: 0, y: movesPage ? clearBox(scene).y - before : 0 })));
    const now = anchoredOn(scene, mover.camera, wanted.page);
    if (Math.hypot(wanted.x - now.x, wanted.y - now.y) >= 0.5) {
      if (mover.isAnimating) mover.correct(wanted);
      else mover.glide(wanted);
    }
  }

  spotlight(target: ParamsOf<typeof surfaceCalls.spotlight>): void {
    this.overlays.spotlight = target;
    if (!target?.rects[0] || target.follow === false) return;
    // A hit that runs on to the next column or half is shown from its start.
    const all = unionOf(target.rects);
    const area = all.w < 0.45 && all.h < 0.25 ? all : target.rects[0];
    const destination = { sheet: target.sheet, area };
    const page = pageOfDestination(this.frames, destination);
    if (!layOutPages(this.scene, this.mover.camera).some((laid) => laid.page === page)) return this.goTo(destination);
    this.mover.glide(this.cameraFor(destination));
    this.destination = destination;
    this.reporter.cause = 'jump';
  }

  /** The reader moved the camera, so wherever they were last sent no longer holds. */
  readerMoved(destination: Destination | null = null): void {
    this.destination = destination;
    this.aimedWith = destination ? this.knowledgeOf(destination) : '';
    this.reporter.cause = 'reader';
    this.requestRender();
  }

  /** Ends any motion at once, so that the pages stay where they are now said to be. */
  halt(): void {
    this.mover.release({ x: 0, y: 0 });
    this.mover.jump(this.mover.camera);
    this.render();
  }

  render(): void {
    this.scheduler.renderNow();
  }

  requestRender(): void {
    this.scheduler.requestRender();
  }

  close(): void {
    this.lifetime.abort();
    this.scheduler.stop();
    this.painter.stop();
    this.frames.close();
    this.stage.remove();
    this.findings.book.release();
  }

  private get origin(): Origin {
    return { camera: this.mover.camera, page: this.position.page, destination: this.destination };
  }

  private swipeStep(by: 1 | -1): Step | null {
    const { scene, stepper, origin } = this;
    return stepper.isReady(scene, origin) ? stepper.peek(scene, origin, by, true) : null;
  }

  private selectionBroughtClear(): Camera | null {
    const { page, rects, bareSpot } = this.overlays.selection;
    if (page === null || !this.stage.visible.some((laid) => laid.page === page)) return null;
    const frame = this.frames.at(page);
    const area = bareSpot ? { ...bareSpot, w: 0, h: 0 } : unionOf(rects.map((rect) => rectOnPage(frame, rect)));
    return bringClear(this.scene, anchoredOn(this.scene, this.mover.camera, page), area);
  }

  private cameraFor(destination: Destination, from = this.mover.camera): Camera {
    return cameraFor(this.scene, this.frames, this.stepper, destination, from);
  }

  private jumpTo(destination: Destination): void {
    const { camera } = this.mover;
    const page = Math.min(camera.page, this.scene.pageCount - 1);
    this.destination = destination;
    this.waitingSteps = 0;
    this.stepper.forget();
    this.mover.jump(this.cameraFor(destination, { ...camera, page, zoom: clamp(camera.zoom, 1, MAX_ZOOM) }));
    this.aimedWith = this.knowledgeOf(destination);
  }

  /** What the view of a destination depends on, of all that is found out over time. */
  private knowledgeOf(destination: Destination): string {
    const page = pageOfDestination(this.frames, destination);
    const { width, height } = this.frames.at(page).size;
    const hasBlocks = this.stepper.followsColumns && this.frames.blocksOf(page) !== null;
    return [page, width, height, this.frames.isSettled(page), hasBlocks].join();
  }

  /** Some work has ended, so a page may have settled. */
  private progress(): void {
    const { mover, destination } = this;
    const known = destination ? this.knowledgeOf(destination) : '';
    mover.correct(destination && known !== this.aimedWith ? this.cameraFor(destination) : mover.camera);
    this.aimedWith = known;
    while (this.waitingSteps !== 0 && this.stepper.isReady(this.scene, this.origin)) {
      const by = this.waitingSteps > 0 ? 1 : -1;
      this.waitingSteps -= by;
      this.turn(by);
    }
    this.scheduler.workFinished();
  }

  private sceneFor(fallback: Size): Scene {
    const { frames, view } = this;
    const measured = this.stage.measure();
    return {
      viewport: measured.width > 0 && measured.height > 0 ? measured : fallback,
      safeArea: view.safeArea,
      covered: this.covered,
      continuous: view.turnMode === 'scroll',
      direction: view.split.direction,
      pageCount: frames.count,
      shapeOf: (page) => frames.at(page).size,
      blocksOf: (page) => frames.blocksOf(page),
      beside: (page, by) => (page + by >= 0 && page + by < frames.count ? page + by : null),
    };
  }

  private draw(now: number): Drawn {
    const { scene, frames, stage, mover } = this;
    const state = mover.stateAt(now);
    const isAtRest = state.motion === 'none';
    stage.show(scene, state);
    this.overlays.draw(stage, frames, this.view.colours, state.turn !== null);
    const position = this.position;
    const focus = this.anchor(position.page);
    this.drawn = { ...state, focus };
    this.reporter.update({ ...position, pageCount: scene.pageCount }, mover.camera.zoom, isAtRest, now);
    setData(stage.node, 'currentPage', position.page + 1);
    if (state.motion !== 'zooming') setData(stage.node, 'zoom', mover.camera.zoom.toFixed(2));
    return { viewKey: [state.motion, mover.travel, focus, ...stage.visible.map(({ page }) => page)].join(), isAtRest };
  }

  private plan(): boolean {
    const { scene, frames, stage, mover, view, drawn } = this;
    const isSettled = (page: number): boolean => frames.isSettled(page);
    const { followsColumns } = this.stepper;
    const next = this.stepper.peek(scene, this.origin, mover.travel)?.camera ?? null;
    const input = { ...drawn, scene, visible: stage.visible, travel: mover.travel, isSettled, next, followsColumns };
    const tasks = planWork({ ...input, pixelRatio: Math.max(devicePixelRatio, view.pixelRatio ?? 0) });
    this.painter.follow(tasks, frames, view.originalColours ? null : view.colours, drawn.motion);
    return tasks.some(({ kind }) => kind === 'tile');
  }

  /** Measures the column from a page that has appeared, so that pages which settle later grow away from it. */
  private anchor(current: number): number {
    const { scene, stage, mover } = this;
    if (!scene.continuous || this.destination) return current;
    const appeared = stage.visible.filter(({ page }) => stage.viewOf(page).pictures.whole);
    const page = (appeared.find((laid) => laid.page === current) ?? appeared[0])?.page ?? current;
    mover.camera = anchoredOn(scene, mover.camera, page);
    return page;
  }
}
