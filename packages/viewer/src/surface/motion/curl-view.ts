import { centreOf, chain, invert, type Matrix, outOf, type Point, type Rect, transform } from '@reader/pages';
import { cssMatrix, cssPolygon, element, resize } from '../dom.ts';
import { rectIn, safeBox, type Scene } from '../layout/camera.ts';
import type { PageView } from '../page-view.ts';
import type { Picture } from '../paint/pictures.ts';
import { scaled } from '../paint/tiles.ts';
import { curlLeaf } from './curl.ts';
import type { Turn } from './draw-state.ts';

/** How far a leaf that is held near a corner swings towards the middle, as a share of its distance from there. */
const SWING = 0.18;
/** The print that shows through the back is faint, so a small copy will do. */
const SHOW_THROUGH_SIDE = 512;
/** The shadings are small squares of this side in the style sheet, and are stretched into place. */
const SHADE_SIDE = 256;

export interface CurledPage {
  view: PageView;
  box: Rect;
}

/** Draws a turning leaf. The page's own elements are its front, so marks and zoom tiles turn with it. */
export class CurlView {
  readonly node = element('div', 'curl', { 'aria-hidden': 'true' });
  private readonly castShadow = element('div', 'shade cast');
  private readonly rim = element('div', 'rim');
  private readonly back = element('div', 'back');
  private readonly showThrough = element('canvas', 'show-through');
  private readonly roll = element('div', 'shade roll');
  /** The pages on the leaf's front, and the one on its back if it turns about a spine in mid-screen. */
  private lifted: { front: PageView[]; back: PageView | undefined } | null = null;
  private copied: Picture | null = null;

  constructor() {
    this.back.append(this.showThrough, this.roll);
    this.node.append(this.castShadow, this.rim, this.back);
    this.node.hidden = true;
  }

  /** `earlier` and `later` are the pages on either side of the turn, each in reading order. */
  show(earlier: CurledPage[], later: CurledPage[], turn: Turn, scene: Scene): void {
    const { viewport, direction } = scene;
    const isAboutSpine = earlier.length === 2 && later.length === 2 && turn.from.zoom === 1 && turn.to.zoom === 1;
    const { view, box } = earlier.at(-1)!;
    // Lifting a leaf and copying its print are each enough for one frame.
    if (view !== this.lifted?.front.at(-1))
      this.lift(isAboutSpine ? [view] : earlier.map((each) => each.view), isAboutSpine ? later[0]!.view : undefined);
    else if (!isAboutSpine) this.copyPrint(view);
    const spine = isAboutSpine ? centreOf(safeBox(scene)).x : direction === 'rtl' ? viewport.width : 0;
    const { height } = viewport;
    const width = direction === 'rtl' ? spine : viewport.width - spine;
    const turned = turn.by > 0 ? turn.progress : 1 - turn.progress;
    const raised = Math.sin(Math.PI * turned);
    const sway = turn.sway * Math.min(1, 3 * raised) + (height / 2 - turn.gripY) * SWING * raised;
    const curl = curlLeaf({ width, height }, turn.gripY, { x: width * (1 - 2 * turned), y: turn.gripY + sway });
    // A right-to-left book is bound on the right: the same curl, seen in a mirror.
    const flip: Matrix = direction === 'rtl' ? [-1, 0, 0, 1, spine, 0] : [1, 0, 0, 1, spine, 0];
    const polygon = (points: Point[]): string => cssPolygon(points.map((point) => transform(flip, point)));

    function band(start: number, breadth: number): string {
      const { edge, normal } = curl;
      const length = 4 * Math.hypot(width, height);
      const fromEdge: Matrix = [normal.x, normal.y, -normal.y, normal.x, edge.x, edge.y];
      return cssMatrix(
        chain(outOf({ x: start, y: -length / 2, w: breadth / SHADE_SIDE, h: length / SHADE_SIDE }), fromEdge, flip),
      );
    }

    const { front, back } = this.lifted!;
    for (const { leaf } of front) leaf.style.clipPath = polygon(curl.front);
    this.back.style.clipPath = this.rim.style.clipPath = polygon(curl.back);
    this.rim.style.transform = `translate(${(direction === 'rtl' ? 1.5 : -1.5) * Math.min(1, curl.radius / 8)}px,0)`;
    this.castShadow.style.transform = band(-curl.radius, 3 * curl.radius);
    this.roll.style.transform = band(0, -3 * curl.radius);
    if (back) {
      const turnedOver = chain(invert(flip), [-1, 0, 0, 1, 0, 0], curl.mirror, flip);
      back.leaf.style.transform = cssMatrix(turnedOver);
      back.leaf.style.clipPath = cssPolygon(
        curl.back.map((point) => transform(chain(flip, invert(turnedOver)), point)),
      );
      return;
    }
    const area = view.pictures.whole?.area;
    if (!area) return;
    const { x, y, w, h } = rectIn(box, area);
    const toScreen = outOf({ x, y, w: w / this.showThrough.width, h: h / this.showThrough.height });
    this.showThrough.style.transform = cssMatrix(chain(toScreen, invert(flip), curl.mirror, flip));
  }

  hide(): void {
    if (!this.lifted) return;
    const { front, back } = this.lifted;
    for (const { leaf } of back ? [...front, back] : front) {
      leaf.style.clipPath = '';
      leaf.classList.remove('turning', 'opaque', 'turned-over');
    }
    if (back) back.leaf.style.transform = '';
    this.lifted = null;
    this.node.hidden = true;
  }

  private lift(front: PageView[], back: PageView | undefined): void {
    this.hide();
    this.lifted = { front, back };
    this.node.hidden = false;
    for (const { leaf } of front) leaf.classList.add('turning');
    front[0]!.leaf.classList.add('opaque');
    back?.leaf.classList.add('turned-over');
    this.back.classList.toggle('clear', back !== undefined);
    this.showThrough.hidden = back !== undefined || !this.copied || this.copied !== front.at(-1)!.pictures.whole;
  }

  /** Makes the print that shows through the back. At rest there is time to have it ready. */
  copyPrint({ pictures }: PageView): void {
    const picture = pictures.whole;
    if (!picture || picture === this.copied || picture.waiting.length > 0) return;
    this.copied = picture;
    this.showThrough.hidden = false;
    const scale = Math.min(1, SHOW_THROUGH_SIDE / Math.max(picture.size.width, picture.size.height));
    const size = scaled(picture.size, scale);
    const copy = new OffscreenCanvas(size.width, size.height);
    const context = copy.getContext('2d', { willReadFrequently: true })!;
    context.scale(scale, scale);
    for (const { canvas, rect } of picture.shown) context.drawImage(canvas, rect.x, rect.y);
    // A 2D canvas under a changing clip is copied again and again, and a bitmap is not.
    resize(Object.assign(this.showThrough, size), size);
    this.showThrough.getContext('bitmaprenderer')?.transferFromImageBitmap(copy.transferToImageBitmap());
  }
}
