import { clamp, type Place, type Point, rectOnPage, type Size, unionOf } from '@reader/pages';
import { Findings } from '../engine/findings.ts';
import type { OpenBook } from '../engine/open-book.ts';
import {
  type Emit,
  type FailureCode,
  type ParamsOf,
  type SurfaceText,
  type surfaceCalls,
  type surfaceEvents,
  TEXT_SIZES,
  type View,
} from '../protocol/index.ts';
import { setData } from './dom.ts';
import { bringClear, readingPoint } from './layout/aim.ts';
import {
  anchoredOn,
  type Camera,
  clearBox,
  constrain,
  fitsScreen,
  layOutPages,
  MAX_ZOOM,
  type PageBox,
  safeBox,
  type Scene,
  shifted,
} from './layout/camera.ts';
import {
  cameraFor,
  type Destination,
  type PlaceDestination,
  pageOfDestination,
  placeWithin,
  positionOf,
} from './layout/position.ts';
import { PrintedPages } from './layout/printed-pages.ts';
import { arrangementFor, type Bars, sceneOf } from './layout/scene.ts';
import { type Anchor, type PageSources, ShownPages } from './layout/shown-pages.ts';
import { type Origin, type Step, Stepper } from './layout/stepper.ts';
import type { DrawState } from './motion/draw-state.ts';
import { CameraMover } from './motion/camera-mover.ts';
import { Overlays } from './overlay/overlays.ts';
import { distanceTo } from './overlay/word-picking.ts';
import { Painter } from './paint/painter.ts';
import { planWork } from './paint/plan.ts';
import { ReflowControl } from './reflow/reflow-control.ts';
import { type Drawn, RenderScheduler } from './render-scheduler.ts';
import { Reporter } from './reporter.ts';
import { Stage } from './stage.ts';

const FAILURE_SENTENCES: Partial<Record<FailureCode, keyof SurfaceText>> = {
  incomplete: 'pageMissing',
  damaged: 'pageDamaged',
  'over-limit': 'pageTooLarge',
  'too-slow': 'pageTooSlow',
};

/** Stands in for the size of a viewer that is not on show yet. */
const USUAL_VIEWPORT: Size = { width: 390, height: 844 };

/** In CSS pixels. */
const BAND_PLAN_STEP = 200;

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
  readonly reflow: ReflowControl;
  view: View;
  sources: PageSources;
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
  private bars: Bars = { covered: { top: 0, bottom: 0 }, reserved: 0 };
  /** Steps that wait until the page's print has been found, so that they pass over none. */
  private waitingSteps = 0;
  private aimedWith = '';
  /** Where the reader was when Split went on, until it is known whether that half is blank. */
  private splitAt: PlaceDestination | null = null;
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
    const zoom = view.reflow ? 1 : clamp(opening.zoom, 1, MAX_ZOOM);
    this.emit = emit;
    this.view = view;
    this.destination = { place };
    this.findings = new Findings(book, opening.known.splits, (sheet, split) => emit('splitFound', { sheet, split }));
    this.reflow = new ReflowControl(this, view.reflow?.textSize ?? null);
    this.overlays = new Overlays(book, emit, {
      text,
      showInk: (at) => this.reflow.lookAtPrint({ place: at }),
      enlarge: (page, block) => void this.reflow.openBlock(page, block),
    });
    this.sources = this.sourcesFor(view);
    this.frames = new ShownPages(this.sources, arrangementFor(view, USUAL_VIEWPORT, null));
    this.reporter = new Reporter(emit, opening.zoom);
    this.stage = new Stage(this.frames, text);
    this.stage.applyView(view);
    this.stage.node.append(...this.overlays.selection.handles);
    root.append(this.stage.node);
    this.scene = sceneOf(this.frames, view, USUAL_VIEWPORT, this.bars);
    this.stepper = new Stepper(zoom);
    this.mover = new CameraMover(
      { page: 0, x: 0, y: 0, zoom },
      {
        scene: () => this.scene,
        style: () => (this.view.reducedMotion ? 'instant' : this.view.turnMode === 'curl' ? 'curl' : 'slide'),
        previewRange: () => this.previewRange,
        swipeTarget: (by) => this.swipeStep(by)?.camera ?? null,
      },
    );
    this.painter = new Painter(book, parallelism, this.stage, {
      progress: () => this.progress(),
      readText: (page, signal) => this.overlays.readText(page, this.frames, signal),
      failed: (page, code) => {
        page.showFailure(text[FAILURE_SENTENCES[code] ?? 'pageFailed']);
        emit('pageFailed', { page: Math.floor(page.page), code });
      },
    });
    this.layOut({ place });
  }

  get position(): { page: number; place: Place } {
    const { camera, travel } = this.mover;
    return positionOf(this.scene, this.frames, { camera, travel, destination: this.destination });
  }

  get firstPlaceInView(): Place {
    const { page, ...point } = this.stepper.firstSpotInView(this.scene, this.origin);
    return placeWithin(this.frames.at(page), point);
  }

  /** Of the pages in view, the one nearest to a point of the screen. */
  pageNear(at: Point): PageBox {
    const laid = layOutPages(this.scene, this.mover.camera);
    const shown = this.stage.visible.filter(
      ({ page }) => this.scene.continuous || laid.some((each) => each.page === page),
    );
    return (shown.length > 0 ? shown : laid).reduce((a, b) => (distanceTo(b.box, at) < distanceTo(a.box, at) ? b : a));
  }

  setView(view: View): void {
    const { place } = this.position;
    const old = this.view;
    const reframes = differs([old.split, old.crop], [view.split, view.crop]);
    const destination = reframes ? { place } : this.lastingDestination;
    this.view = view;
    this.scheduler.invalidatePlan();
    this.stage.applyView(view);
    this.reporter.repeat();
    if (differs(old.reflow ?? null, view.reflow ?? null)) this.reflow.choose(view.reflow?.textSize ?? null);
    if (reframes) {
      this.frames.printed.close();
      this.sources = this.sourcesFor(view);
    }
    if (view.split.enabled && !old.split.enabled) this.splitAt = destination as PlaceDestination;
    const arrangement = arrangementFor(view, this.scene.viewport, this.reflow.textSize, this.bars.reserved);
    const rewraps = differs(arrangement.wrapping, this.frames.arrangement.wrapping);
    if (reframes || differs([old.safeArea, this.frames.arrangement], [view.safeArea, arrangement]))
      this.layOut(rewraps && !reframes ? { place } : destination);
  }

  /** The viewer may have changed size. */
  remeasure(): void {
    if (differs(this.viewport, this.scene.viewport)) this.layOut(this.lastingDestination);
  }

  /** Lays the pages out afresh, for the present view and screen. `anchor` says where screenfuls are cut from. */
  layOut(destination: Destination, options: { fitsColumn?: boolean; anchor?: Anchor | null } = {}): void {
    const { view, viewport, stepper, frames: old } = this;
    const arrangement = arrangementFor(view, viewport, this.reflow.textSize, this.bars.reserved);
    const isNew = old.printed !== this.sources.printed.frames || differs(arrangement, old.arrangement);
    const switches = !arrangement.wrapping !== !old.arrangement.wrapping;
    const asked = 'place' in destination ? destination.zoom : undefined;
    const zoom = arrangement.wrapping ? 1 : (asked ?? (switches ? 1 : this.mover.camera.zoom));
    if (options.fitsColumn) stepper.fitColumns();
    else if (switches || arrangement.wrapping) stepper.zoomedTo(zoom);
    if (isNew) {
      const screen = { viewport, safeArea: view.safeArea, direction: view.split.direction };
      const held = 'place' in destination && {
        place: destination.place,
        offset: (destination.at ?? readingPoint(screen)).y - safeBox(screen).y,
      };
      this.painter.stop();
      this.overlays.selection.clear();
      this.frames = new ShownPages(
        this.sources,
        arrangement,
        (options.anchor === undefined ? held : options.anchor) || undefined,
      );
    }
    this.scene = sceneOf(this.frames, view, viewport, this.bars);
    this.jumpTo(destination, zoom);
    const inView = layOutPages(this.scene, this.mover.camera).map(({ page }) => page);
    if (isNew) this.stage.repaginate(this.frames, inView);
    this.scheduler.invalidatePlan();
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
    if (!this.isReadyToStep) return void (this.waitingSteps += by);
    const step = stepper.peek(scene, origin, by);
    if (!step) return;
    stepper.take(scene, origin, by, step);
    this.mover.step(by, step.camera);
    this.readerMoved(step.destination);
  }

  /** Turns, and gives the way to take that back at once. */
  turnForNow(by: 1 | -1): () => void {
    const { frames, origin } = this;
    this.turn(by);
    return () => {
      if (frames !== this.frames) return;
      this.waitingSteps = 0;
      this.mover.jump(origin.camera);
      this.readerMoved(origin.destination);
      this.render();
    };
  }

  /** Ends a drag or a pinch. */
  release(velocity: Point): void {
    const { scene, mover, stepper, origin, overlays } = this;
    const { isPinching: wasPinching, pinchCentre } = mover;
    if (pinchCentre && this.previewRange && this.reflow.endPinch(pinchCentre, mover.camera.zoom)) return;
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
    const safe = safeBox(this.scene);
    // The bars of a selection or a drawing come and go without a page being turned.
    const isLasting = !movesPage && this.overlays.selection.page === null;
    const hidden = clamp(covered.bottom - this.view.safeArea.bottom, 0, safe.h / 3);
    const reserved = isLasting ? Math.ceil(hidden) : this.bars.reserved;
    const refits = reserved !== this.bars.reserved && fitsScreen(this.scene, mover.camera);
    const top = this.frames.at(mover.camera.page).reflow && this.reflow.holding({ x: safe.x + safe.w / 2, y: 0 });
    this.bars = { covered, reserved };
    this.scene = { ...this.scene, ...this.bars };
    if (mover.isHeld) return;
    if (refits) return this.layOut(top && !(destination && 'area' in destination) ? top : this.lastingDestination);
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
    this.frames.printed.close();
    this.stage.remove();
    this.findings.book.release();
  }

  private get viewport(): Size {
    const measured = this.stage.measure();
    return measured.width > 0 && measured.height > 0 ? measured : this.scene.viewport;
  }

  /** Where the reader is, in terms that hold in another layout. */
  private get lastingDestination(): Destination {
    const { destination, frames } = this;
    const holds =
      destination &&
      !('at' in destination) &&
      !('page' in destination && (frames.arrangement.wrapping || destination.end === 'foot'));
    return holds ? destination : { place: this.position.place };
  }

  private get origin(): Origin {
    return { camera: this.mover.camera, page: this.position.page, destination: this.destination };
  }

  /** A page that is still to be reflowed may turn out to have many screenfuls. */
  private get isReadyToStep(): boolean {
    const { scene, frames, origin } = this;
    return this.stepper.isReady(scene, origin) && (!frames.arrangement.wrapping || frames.isSettled(origin.page));
  }

  private get previewRange(): { least: number; most: number } | null {
    const { textSize } = this.reflow;
    return textSize === null ? null : { least: TEXT_SIZES.least / textSize, most: TEXT_SIZES.most / textSize };
  }

  private sourcesFor(view: View): PageSources {
    const { findings, overlays } = this;
    const printed = new PrintedPages(findings, view);
    return { printed, sheets: findings.book.sheets, hasMarks: (page) => overlays.hasMarks(page) };
  }

  private swipeStep(by: 1 | -1): Step | null {
    const { scene, stepper, origin } = this;
    return this.isReadyToStep ? stepper.peek(scene, origin, by, true) : null;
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

  private jumpTo(destination: Destination, zoom = this.mover.camera.zoom): void {
    const { camera } = this.mover;
    const page = Math.min(Math.floor(camera.page), this.scene.pageCount - 1);
    this.destination = destination;
    this.waitingSteps = 0;
    this.stepper.forget();
    this.mover.jump(this.cameraFor(destination, { ...camera, page, zoom: clamp(zoom, 1, MAX_ZOOM) }));
    this.aimedWith = this.knowledgeOf(destination);
  }

  /** What the view of a destination depends on, of all that is found out over time. */
  private knowledgeOf(destination: Destination): string {
    const page = pageOfDestination(this.frames, destination);
    const { width, height } = this.frames.at(page).size;
    const hasBlocks = this.stepper.followsColumns && this.frames.blocksOf(page) !== null;
    return [page, width, height, this.frames.isSettled(page), hasBlocks].join();
  }

  /** Just after a sheet has been split, the reader is shown the half that has the print. */
  private leaveBlankHalf(): void {
    const { frames, sources, splitAt } = this;
    if (!splitAt || splitAt !== this.destination) return;
    const page = frames.printed.pageOf(splitAt.place);
    if (!sources.printed.blocksOf(page)) return;
    this.splitAt = null;
    const other = frames.printed.pagination.pagesOf(splitAt.place.sheet).find((each) => each !== page);
    if (other !== undefined && sources.printed.isBlank(page)) this.jumpTo({ page: other });
  }

  /** Some work has ended, so a page may have settled. */
  private progress(): void {
    const { mover, frames, scene } = this;
    const { page } = mover.camera;
    // The reader may have touched a page before it was cut into screenfuls.
    if (!scene.continuous && frames.endOf(page, 'head') !== page) this.destination ??= { page };
    const { destination } = this;
    const known = destination ? this.knowledgeOf(destination) : '';
    mover.correct(destination && known !== this.aimedWith ? this.cameraFor(destination) : mover.camera);
    this.aimedWith = known;
    this.leaveBlankHalf();
    while (this.waitingSteps !== 0 && this.isReadyToStep) {
      const by = this.waitingSteps > 0 ? 1 : -1;
      this.waitingSteps -= by;
      this.turn(by);
    }
    this.scheduler.workFinished();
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
    const page = Math.floor(position.page);
    const zoom = this.reflow.isOn ? null : mover.camera.zoom;
    this.reporter.update({ ...position, page, pageCount: scene.pageCount }, zoom, isAtRest, now);
    setData(stage.node, 'currentPage', page + 1);
    setData(stage.node, 'textSize', this.reflow.textSize ?? 'printed');
    if (state.motion !== 'zooming') setData(stage.node, 'zoom', mover.camera.zoom.toFixed(2));
    // Which bands of a reflowed page are wanted depends on how far it has been scrolled.
    const scrolled = frames.arrangement.wrapping ? Math.round(stage.visible[0]!.box.y / BAND_PLAN_STEP) : 0;
    const pages = stage.visible.map((laid) => laid.page);
    return { viewKey: [state.motion, mover.travel, focus, scrolled, ...pages].join(), isAtRest };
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
    const appeared = stage.visible.filter(({ page }) => stage.viewOf(page).pictures.hasAppeared);
    const page = (appeared.find((laid) => laid.page === current) ?? appeared[0])?.page ?? current;
    mover.camera = anchoredOn(scene, mover.camera, page);
    return page;
  }
}
