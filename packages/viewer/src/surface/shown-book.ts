import { clamp, type Point, type Size } from '@reader/pages';
import { Findings } from '../engine/findings.ts';
import type { OpenBook } from '../engine/open-book.ts';
import type { Emit, FailureCode, ParamsOf, SurfaceText, surfaceCalls, surfaceEvents, View } from '../protocol/index.ts';
import { setData } from './dom.ts';
import { readingPoint } from './layout/aim.ts';
import { anchoredOn, layOutPages, MAX_ZOOM, type PageBox, safeBox, type Scene } from './layout/camera.ts';
import type { Destination } from './layout/position.ts';
import { PrintedPages } from './layout/printed-pages.ts';
import { arrangementFor, type Bars, sceneOf } from './layout/scene.ts';
import { type Anchor, type PageSources, ShownPages } from './layout/shown-pages.ts';
import { Stepper } from './layout/stepper.ts';
import type { DrawState } from './motion/draw-state.ts';
import { CameraMover } from './motion/camera-mover.ts';
import { Navigation } from './navigation.ts';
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
  readonly navigation = new Navigation(this);
  view: View;
  sources: PageSources;
  frames: ShownPages;
  scene: Scene;
  private readonly painter: Painter;
  readonly reporter: Reporter;
  private readonly scheduler = new RenderScheduler({
    draw: (now) => this.draw(now),
    plan: () => this.plan(),
    showNextStrip: () => this.painter.showNextStrip(),
    hasStripsWaiting: () => this.painter.hasStripsWaiting,
    isAnimating: () => this.mover.isAnimating,
    idle: () => this.stage.prepareToTurn(),
  });
  bars: Bars = { covered: { top: 0, bottom: 0 }, reserved: 0 };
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
    this.findings = new Findings(book, {
      ...opening.known,
      onSplit: (sheet, split) => emit('splitFound', { sheet, split }),
      onCropSamples: (all) => emit('cropSamplesFound', all),
    });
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
        previewRange: () => this.reflow.previewRange,
        swipeTarget: (by) => this.navigation.swipeStep(by)?.camera ?? null,
      },
    );
    this.painter = new Painter(book, parallelism, this.stage, {
      progress: () => {
        this.navigation.followProgress();
        this.scheduler.workFinished();
      },
      readText: (page, signal) => this.overlays.readText(page, this.frames, signal),
      failed: (page, code) => {
        page.showFailure(text[FAILURE_SENTENCES[code] ?? 'pageFailed']);
        emit('pageFailed', { page: Math.floor(page.page), code });
      },
    });
    this.layOut({ place });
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
    const { place } = this.navigation.position;
    const old = this.view;
    const reframes = differs([old.split, old.crop], [view.split, view.crop]);
    const [here, lasting] = [{ place }, this.navigation.lastingDestination];
    this.view = view;
    this.scheduler.invalidatePlan();
    this.stage.applyView(view);
    this.reporter.repeat();
    if (differs(old.reflow ?? null, view.reflow ?? null)) this.reflow.choose(view.reflow?.textSize ?? null);
    if (reframes) {
      this.frames.printed.close();
      this.sources = this.sourcesFor(view);
    }
    if (view.split.enabled && !old.split.enabled) this.navigation.splitAt = here;
    const arrangement = arrangementFor(view, this.scene.viewport, this.reflow.textSize, this.bars.reserved);
    const rewraps = differs(arrangement.wrapping, this.frames.arrangement.wrapping);
    if (reframes || differs([old.safeArea, this.frames.arrangement], [view.safeArea, arrangement]))
      this.layOut(rewraps || reframes ? here : lasting);
  }

  /** The viewer may have changed size. */
  remeasure(): void {
    if (differs(this.viewport, this.scene.viewport)) this.layOut(this.navigation.lastingDestination);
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
      const screen = { viewport, safeArea: view.safeArea, direction: view.split.direction, ...this.bars };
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
    this.navigation.jumpTo(destination, zoom);
    const inView = layOutPages(this.scene, this.mover.camera).map(({ page }) => page);
    if (isNew) this.stage.repaginate(this.frames, inView);
    this.scheduler.invalidatePlan();
    this.render();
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

  private sourcesFor(view: View): PageSources {
    const { findings, overlays } = this;
    const printed = new PrintedPages(findings, view);
    return { printed, sheets: findings.book.sheets, hasMarks: (page) => overlays.hasMarks(page) };
  }

  private draw(now: number): Drawn {
    const { scene, frames, stage, mover } = this;
    const state = mover.stateAt(now);
    const isAtRest = state.motion === 'none';
    stage.show(scene, state);
    this.overlays.draw(stage, frames, this.view.colours, state.turn !== null);
    const position = this.navigation.position;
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
    const next = this.stepper.peek(scene, this.navigation.origin, mover.travel)?.camera ?? null;
    const input = { ...drawn, scene, visible: stage.visible, travel: mover.travel, isSettled, next, followsColumns };
    const tasks = planWork({ ...input, pixelRatio: Math.max(devicePixelRatio, view.pixelRatio ?? 0) });
    this.painter.follow(tasks, frames, view.originalColours ? null : view.colours, drawn.motion);
    return tasks.some(({ kind }) => kind === 'tile');
  }

  /** Measures the column from a page that has appeared, so that pages which settle later grow away from it. */
  private anchor(current: number): number {
    const { scene, stage, mover } = this;
    if (!scene.continuous || this.navigation.destination) return current;
    const appeared = stage.visible.filter(({ page }) => stage.viewOf(page).pictures.hasAppeared);
    const page = (appeared.find((laid) => laid.page === current) ?? appeared[0])?.page ?? current;
    mover.camera = anchoredOn(scene, mover.camera, page);
    return page;
  }
}
