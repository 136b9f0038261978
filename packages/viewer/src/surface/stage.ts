import { isDarkPaper, type Rect, type Size } from '@reader/pages';
import type { SurfaceText, View } from '../protocol/index.ts';
import { element, setData } from './dom.ts';
import { boxOf, PAGE_GAP, type PageBox, layOutPages, type Scene } from './layout/camera.ts';
import type { ShownPages } from './layout/shown-pages.ts';
import { type CurledPage, CurlView } from './motion/curl-view.ts';
import type { DrawState, Turn } from './motion/draw-state.ts';
import { PageView } from './page-view.ts';
import type { Pictures } from './paint/pictures.ts';

const THUMB_LENGTH = 40;

/** Keeps the elements of the pages near the reader, and puts them where they are to be drawn. */
export class Stage {
  readonly node = element('div', 'stage', { role: 'document' });
  /** What is on the screen, as last drawn. */
  visible: PageBox[] = [];
  private readonly leaves = element('div', 'leaves');
  private readonly thumb = element('div', 'thumb');
  private readonly curl = new CurlView();
  private readonly text: SurfaceText;
  private views = new Map<number, PageView>();
  private frames: ShownPages;
  /** The last layout's pictures, which cover the pages until those have their own. */
  private outgoing: { node: HTMLElement; pictures: Pictures[] } | null = null;
  private curls = false;
  private pageNames = { names: [] as string[], last: '' };

  constructor(frames: ShownPages, text: SurfaceText) {
    this.frames = frames;
    this.text = text;
    this.thumb.style.height = `${THUMB_LENGTH}px`;
    this.node.append(this.leaves, this.curl.node, this.thumb);
  }

  applyView({ colours, originalColours, turnMode, reducedMotion, pixelRatio = 0 }: View): void {
    this.node.style.setProperty('--paper', colours.paper);
    this.node.style.setProperty('--ink', colours.ink);
    setData(this.node, 'mode', turnMode);
    setData(this.node, 'dark', isDarkPaper(colours.paper) && !originalColours);
    // A frame that reports too low a ratio would blend, and so show the print under a mark, at that ratio.
    setData(this.node, 'blends', devicePixelRatio >= Math.floor(pixelRatio));
    this.curls = turnMode === 'curl' && !reducedMotion;
  }

  /** The pages in view hand their pictures on, to show until those for the new split or crop are ready. */
  repaginate(frames: ShownPages, inView: number[]): void {
    const old = this.views;
    const previous = new Set(this.visible.flatMap(({ page }) => old.get(page) ?? []));
    if (frames.arrangement.wrapping || this.frames.arrangement.wrapping) {
      this.holdPictures([...previous]);
      previous.clear();
    }
    this.frames = frames;
    this.views = new Map();
    this.visible = [];
    for (const page of inView) {
      const { sheet, side } = frames.pageAt(page);
      const predecessor = [...previous].find(
        ({ source }) => source.sheet === sheet && [side, 'whole'].includes(source.side),
      );
      if (predecessor) previous.delete(predecessor);
      this.create(page, predecessor);
    }
    for (const view of old.values()) view.remove();
  }

  viewOf(page: number): PageView {
    return this.views.get(page) ?? this.create(page);
  }

  /** Up to `spare` other pages may stay for now. True if any went. */
  keepOnly(pages: ReadonlySet<number>, spare = 0): boolean {
    const others = [...this.views.values()].filter(({ page }) => !pages.has(page));
    if (others.length <= spare) return false;
    for (const view of others) {
      this.views.delete(view.page);
      view.remove();
    }
    return true;
  }

  show(scene: Scene, { camera, turn, motion }: DrawState): void {
    const [leaving, coming] = [layOutPages(scene, turn?.from ?? camera), turn ? layOutPages(scene, turn.to) : []];
    this.visible = [...leaving, ...coming];
    if (motion !== 'none') this.dropOutgoing();
    for (const { page, box } of this.visible) this.layOut(this.viewOf(page), box, motion === 'zooming');
    const curls = turn !== null && this.curls;
    for (const view of this.views.values()) {
      const hidden = !this.visible.some(({ page }) => page === view.page);
      if (view.leaf.hidden !== hidden) view.setHidden(hidden);
      if (hidden && (motion === 'none' || !view.isLaid)) {
        const { screenful } = scene.wrappedShapeOf(view.page) ?? {};
        this.layOut(view, boxOf(scene, { page: view.page, x: 0, y: -(screenful?.top ?? 0), zoom: camera.zoom }), false);
      }
      // Of two facing pages, the first has the paper behind both.
      setData(view.leaf, 'second', scene.groupOf(view.page)[1] === view.page);
      const isLeaving = leaving.some(({ page }) => page === view.page);
      view.slide(turn && !curls && !hidden ? slideOffset(scene, turn, isLeaving) : 0);
    }
    const withViews = (laid: PageBox[]): CurledPage[] =>
      laid.map(({ page, box }) => ({ view: this.viewOf(page), box }));
    if (!curls) this.curl.hide();
    else if (turn.by > 0) this.curl.show(withViews(leaving), withViews(coming), turn, scene);
    else this.curl.show(withViews(coming), withViews(leaving), turn, scene);
    setData(this.node, 'motion', motion);
    setData(this.node, 'covered', `${scene.covered.top} ${scene.covered.bottom}`);
    const isScrolling = scene.continuous && motion === 'moving';
    setData(this.thumb, 'shown', isScrolling);
    if (isScrolling) this.moveThumb(scene);
  }

  /** To be called once the pages in view may have got their pictures. */
  uncoverIfPainted(): void {
    const isPainted = ({ page }: PageBox): boolean => this.viewOf(page).isSharp || this.viewOf(page).failed.size > 0;
    if (this.outgoing && this.visible.every(isPainted)) this.dropOutgoing();
  }

  /** For a frame in which nothing moves. */
  prepareToTurn(): void {
    if (this.curls) this.curl.copyPrint(this.viewOf(this.visible.at(-1)!.page));
  }

  setPageNames(pageNames: Stage['pageNames']): void {
    this.pageNames = pageNames;
    for (const view of this.views.values()) this.name(view);
  }

  forgetWords(): void {
    for (const view of this.views.values()) view.words = null;
  }

  measure(): Size {
    return { width: this.node.clientWidth, height: this.node.clientHeight };
  }

  remove(): void {
    this.dropOutgoing();
    this.keepOnly(new Set());
    this.node.remove();
  }

  private layOut(view: PageView, box: Rect, isZooming: boolean): void {
    view.setBox(box, this.frames.at(view.page), isZooming);
    view.clipTo(this.frames.rangeOf(view.page));
  }

  /** If earlier pictures are still covering these pages, they stay. */
  private holdPictures(views: readonly PageView[]): void {
    if (this.outgoing || !views.some(({ pictures }) => pictures.hasAppeared)) return;
    const node = element('div', 'outgoing', { 'aria-hidden': 'true' });
    node.append(...views.map((view) => view.detachPictures()));
    this.leaves.after(node);
    this.outgoing = { node, pictures: views.map(({ pictures }) => pictures) };
  }

  private dropOutgoing(): void {
    this.outgoing?.node.remove();
    for (const pictures of this.outgoing?.pictures ?? []) pictures.clear();
    this.outgoing = null;
  }

  private moveThumb({ pageCount, viewport, safeArea }: Scene): void {
    const { page, box } = this.visible[0]!;
    const share = Math.min(1, Math.max(0, page - box.y / box.h) / Math.max(1, pageCount - viewport.height / box.h));
    const track = viewport.height - safeArea.top - safeArea.bottom - THUMB_LENGTH;
    this.thumb.style.transform = `translate(${-safeArea.right}px,${Math.round(safeArea.top + share * track)}px)`;
  }

  /** Until the names of this pagination have come, pages go by their positions. */
  private name(view: PageView): void {
    const { names, last } = this.pageNames;
    const { count } = this.frames;
    const page = Math.floor(view.page);
    const [number, of] = names.length === count ? [names[page]!, last] : [`${page + 1}`, `${count}`];
    view.setName(
      number,
      this.text.pageName.replace('{page}', () => number).replace('{count}', () => of),
    );
  }

  private create(page: number, predecessor?: PageView): PageView {
    const view = new PageView(page, this.frames.pageAt(page), predecessor?.pictures);
    this.name(view);
    // Screen readers follow the order of the elements.
    const next = Math.min(...[...this.views.keys()].filter((other) => other > page));
    this.leaves.insertBefore(view.leaf, this.views.get(next)?.leaf ?? null);
    this.views.set(page, view);
    return view;
  }
}

function slideOffset({ viewport, direction }: Scene, { by, progress }: Turn, isLeaving: boolean): number {
  const way = direction === 'rtl' ? -by : by;
  return way * (viewport.width + PAGE_GAP) * (isLeaving ? -progress : 1 - progress);
}
