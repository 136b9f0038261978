import { clamp, type Place, type Size, unionOf } from '@reader/pages';
import type { OpenBook } from '../engine/open-book.ts';
import type { Emit, ParamsOf, SheetRects, surfaceCalls, surfaceEvents, View } from '../protocol/index.ts';
import { setData } from './dom.ts';
import { stepColumn } from './layout/aim.ts';
import { anchoredOn, MAX_ZOOM, layOutPages, type Scene } from './layout/camera.ts';
import { Findings, Frames } from './layout/frames.ts';
import { cameraFor, type Destination, pageOfDestination, positionOf } from './layout/position.ts';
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
  readonly overlays: Overlays;
  readonly lifetime = new AbortController();
  view: View;
  frames: Frames;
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
    this.frames = new Frames(this.findings, view);
    this.overlays = new Overlays(book, emit);
    this.reporter = new Reporter(emit, zoom);
    this.stage = new Stage(this.frames, text);
    this.stage.applyView(view);
    this.stage.node.append(...this.overlays.selection.handles);
    root.append(this.stage.node);
    this.scene = this.sceneFor(USUAL_VIEWPORT);
    this.mover = new CameraMover(
      { page: 0, x: 0, y: 0, zoom },
      {
        scene: () => this.scene,
        style: () => (this.view.reducedMotion ? 'instant' : this.view.turnMode === 'curl' ? 'curl' : 'slide'),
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
      this.frames = new Frames(this.findings, view);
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
    const { mover, scene } = this;
    this.overlays.selection.clear();
    if (scene.continuous) {
      const step = stepColumn(scene, mover.camera, this.position.page, by);
      mover.glide(step.camera);
      mover.travel = by;
      this.readerMoved(step.page === undefined ? null : { page: step.page });
    } else if (mover.turn(by)) this.readerMoved();
  }

  spotlight(target: SheetRects | null): void {
    this.overlays.spotlight = target;
    if (!target?.rects[0]) return;
    // A hit that runs on to the next column or half is shown from its start.
    const all = unionOf(target.rects);
    const area = all.w < 0.45 && all.h < 0.25 ? all : target.rects[0];
    const destination = { sheet: target.sheet, area };
    const page = pageOfDestination(this.frames, destination);
    if (!layOutPages(this.scene, this.mover.camera).some((laid) => laid.page === page)) return this.goTo(destination);
    this.mover.glide(cameraFor(this.scene, this.frames, destination, this.mover.camera));
    this.destination = destination;
    this.reporter.cause = 'jump';
  }

  /** The reader moved the camera, so wherever they were last sent no longer holds. */
  readerMoved(destination: Destination | null = null): void {
    this.destination = destination;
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

  private jumpTo(destination: Destination): void {
    this.destination = destination;
    const { camera } = this.mover;
    const page = Math.min(camera.page, this.scene.pageCount - 1);
    this.mover.jump(
      cameraFor(this.scene, this.frames, destination, { ...camera, page, zoom: clamp(camera.zoom, 1, MAX_ZOOM) }),
    );
  }

  /** A frame may have settled. */
  private progress(): void {
    const { mover, destination } = this;
    mover.correct(destination ? cameraFor(this.scene, this.frames, destination, mover.camera) : mover.camera);
    this.scheduler.workFinished();
  }

  private sceneFor(fallback: Size): Scene {
    const { frames, view } = this;
    const measured = this.stage.measure();
    return {
      viewport: measured.width > 0 && measured.height > 0 ? measured : fallback,
      safeArea: view.safeArea,
      continuous: view.turnMode === 'scroll',
      direction: view.split.direction,
      pageCount: frames.pagination.pages.length,
      shapeOf: (page) => frames.at(page).size,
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
    const input = { ...drawn, scene, visible: stage.visible, travel: mover.travel, isSettled };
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
