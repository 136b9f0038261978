import { clamp, type Place, type Size, unionOf } from '@reader/pages';
import type { OpenBook } from '../engine/open-book.ts';
import type { Emit, ParamsOf, SheetRects, surfaceCalls, surfaceEvents, View } from '../protocol/index.ts';
import { setData } from './dom.ts';
import { stepColumn } from './layout/aim.ts';
import { anchoredOn, MAX_ZOOM, placePages, type Scene } from './layout/camera.ts';
import { Findings, Frames } from './layout/frames.ts';
import { cameraFor, type Destination, pageOfDestination, positionOf } from './layout/position.ts';
import type { Shot } from './motion/shot.ts';
import { Steering } from './motion/steering.ts';
import { Overlays } from './overlay/overlays.ts';
import { Cadence, type Chore } from './paint/cadence.ts';
import { Painter } from './paint/painter.ts';
import { planWork } from './paint/plan.ts';
import { Reporter } from './reporter.ts';
import { Stage } from './stage.ts';

/** Stands in for the size of a viewer that is not on show yet. */
const USUAL_VIEWPORT: Size = { width: 390, height: 844 };

const differs = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

/** One book on show. Anything may change its state; `render` alone turns that into elements, work and events. */
export class Session {
  readonly emit: Emit<typeof surfaceEvents>;
  readonly findings: Findings;
  readonly stage: Stage;
  readonly steering: Steering;
  readonly overlays: Overlays;
  readonly lifetime = new AbortController();
  view: View;
  frames: Frames;
  scene: Scene;
  private readonly painter: Painter;
  private readonly reporter: Reporter;
  private readonly cadence = new Cadence();
  private destination: Destination | null;
  private frameRequest = 0;
  private isAtRest = true;
  /** Tiles depend on just where the camera is, as whole pages do not. */
  private plansTiles = false;

  constructor(
    root: HTMLElement,
    book: OpenBook,
    parallelism: number,
    opening: ParamsOf<typeof surfaceCalls.show>,
    emit: Session['emit'],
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
    this.stage.dress(view);
    this.stage.node.append(...this.overlays.selection.handles);
    root.append(this.stage.node);
    this.scene = this.sceneFor(USUAL_VIEWPORT);
    this.steering = new Steering(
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
    this.arrive({ place });
  }

  get position(): { page: number; place: Place } {
    const { camera, travel } = this.steering;
    return positionOf(this.scene, this.frames, { camera, travel, destination: this.destination });
  }

  setView(view: View): void {
    const { place } = this.position;
    const old = this.view;
    const reframes = differs([old.split, old.crop], [view.split, view.crop]);
    this.view = view;
    this.cadence.invalidate();
    this.stage.dress(view);
    this.reporter.repeat();
    if (reframes) {
      this.painter.stop();
      this.overlays.selection.clear();
      this.frames.close();
      this.frames = new Frames(this.findings, view);
    }
    if (reframes || differs([old.turnMode, old.safeArea], [view.turnMode, view.safeArea])) {
      this.scene = this.sceneFor(this.scene.viewport);
      this.aim(reframes ? { place } : (this.destination ?? { place }));
    }
    if (reframes)
      this.stage.repaginate(
        this.frames,
        placePages(this.scene, this.steering.camera).map(({ page }) => page),
      );
  }

  /** The viewer may have changed size. */
  remeasure(): void {
    const scene = this.sceneFor(this.scene.viewport);
    if (!differs(scene.viewport, this.scene.viewport)) return;
    const destination = this.destination ?? { place: this.position.place };
    this.scene = scene;
    this.aim(destination);
    this.render();
  }

  arrive(destination: Destination): void {
    this.overlays.selection.clear();
    this.reporter.cause = 'jump';
    this.steering.travel = 1;
    this.aim(destination);
    this.render();
  }

  turn(by: 1 | -1): void {
    const { steering, scene } = this;
    this.overlays.selection.clear();
    if (scene.continuous) {
      const step = stepColumn(scene, steering.camera, this.position.page, by);
      steering.glide(step.camera);
      steering.travel = by;
      this.readerMoved(step.page === undefined ? null : { page: step.page });
    } else if (steering.turn(by)) this.readerMoved();
  }

  spotlight(target: SheetRects | null): void {
    this.overlays.spotlight = target;
    if (!target?.rects[0]) return;
    // A hit that runs on to the next column or half is shown from its start.
    const all = unionOf(target.rects);
    const area = all.w < 0.45 && all.h < 0.25 ? all : target.rects[0];
    const destination = { sheet: target.sheet, area };
    const page = pageOfDestination(this.frames, destination);
    if (!placePages(this.scene, this.steering.camera).some((placed) => placed.page === page))
      return this.arrive(destination);
    this.steering.glide(cameraFor(this.scene, this.frames, destination, this.steering.camera));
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
    this.steering.release({ x: 0, y: 0 });
    this.steering.jump(this.steering.camera);
    this.render();
  }

  requestRender(): void {
    if (this.lifetime.signal.aborted) return;
    this.frameRequest ||= requestAnimationFrame((now) => {
      this.frameRequest = 0;
      const chore = this.render(now);
      const hasTime = chore === 'strip' || (chore === 'plan' && this.isAtRest);
      if (hasTime && this.painter.showNextStrip()) this.cadence.invalidate();
    });
  }

  close(): void {
    this.lifetime.abort();
    cancelAnimationFrame(this.frameRequest);
    this.painter.stop();
    this.frames.close();
    this.stage.remove();
    this.findings.book.release();
  }

  private aim(destination: Destination): void {
    this.destination = destination;
    const { camera } = this.steering;
    const page = Math.min(camera.page, this.scene.pageCount - 1);
    this.steering.jump(
      cameraFor(this.scene, this.frames, destination, { ...camera, page, zoom: clamp(camera.zoom, 1, MAX_ZOOM) }),
    );
  }

  /** A frame may have settled. A viewer out of sight gets no animation frames, so at rest this does not wait for one. */
  private progress(): void {
    const { steering, destination } = this;
    this.cadence.invalidate();
    steering.correct(destination ? cameraFor(this.scene, this.frames, destination, steering.camera) : steering.camera);
    if (this.isAtRest && !steering.isAnimating) this.render();
    else this.requestRender();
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

  render(now = performance.now()): Chore {
    const { scene, frames, stage, steering } = this;
    const shot = steering.shoot(now);
    stage.show(scene, shot);
    this.overlays.draw(stage, frames, this.view.colours, shot.turn !== null);
    const position = this.position;
    const focus = this.anchor(position.page);
    const pages = stage.visible.map(({ page }) => page);
    const chore = this.cadence.next([shot.motion, steering.travel, focus, ...pages].join());
    if (chore === 'plan' || shot.motion === 'none' || this.plansTiles) this.plan(shot, focus);
    else if (chore === 'view') this.requestRender();
    this.reporter.update(
      { ...position, pageCount: scene.pageCount },
      steering.camera.zoom,
      shot.motion === 'none',
      now,
    );
    setData(stage.node, 'currentPage', position.page + 1);
    if (shot.motion !== 'zooming') setData(stage.node, 'zoom', steering.camera.zoom.toFixed(2));
    if (this.isAtRest && shot.motion === 'none' && !this.painter.hasStripsWaiting) stage.prepareToTurn();
    this.isAtRest = shot.motion === 'none';
    if (steering.isAnimating || this.painter.hasStripsWaiting) this.requestRender();
    return chore;
  }

  private plan(shot: Shot, focus: number): void {
    const { scene, frames, stage, steering, view } = this;
    const isSettled = (page: number): boolean => frames.isSettled(page);
    const outlook = { ...shot, scene, focus, visible: stage.visible, travel: steering.travel, isSettled };
    const tasks = planWork({ ...outlook, pixelRatio: Math.max(devicePixelRatio, view.pixelRatio ?? 0) });
    this.painter.follow(tasks, frames, view.originalColours ? null : view.colours, shot.motion);
    this.plansTiles = tasks.some(({ kind }) => kind === 'tile');
  }

  /** Measures the column from a page that has appeared, so that pages which settle later grow away from it. */
  private anchor(current: number): number {
    const { scene, stage, steering } = this;
    if (!scene.continuous || this.destination) return current;
    const appeared = stage.visible.filter(({ page }) => stage.viewOf(page).pictures.whole);
    const page = (appeared.find((placed) => placed.page === current) ?? appeared[0])?.page ?? current;
    steering.camera = anchoredOn(scene, steering.camera, page);
    return page;
  }
}
