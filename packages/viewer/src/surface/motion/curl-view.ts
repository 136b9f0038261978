import { chain, type Matrix, outOf, type Point, type Rect, transform } from '@reader/pages';
import { cssMatrix, cssPolygon, element, resize } from '../dom.ts';
import { rectIn, type Scene } from '../layout/camera.ts';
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

/** Draws a turning leaf. The page's own elements are its front, so marks and zoom tiles turn with it. */
export class CurlView {
  readonly node = element('div', 'curl', { 'aria-hidden': 'true' });
  private readonly castShadow = element('div', 'shade cast');
  private readonly rim = element('div', 'rim');
  private readonly back = element('div', 'back');
  private readonly showThrough = element('canvas', 'show-through');
  private readonly roll = element('div', 'shade roll');
  private view: PageView | null = null;
  private copied: Picture | null = null;

  constructor() {
    this.back.append(this.showThrough, this.roll);
    this.node.append(this.castShadow, this.rim, this.back);
    this.node.hidden = true;
  }

  show(view: PageView, box: Rect, turn: Turn, { viewport, direction }: Scene): void {
    // Lifting a leaf and copying its print are each enough for one frame.
    if (view !== this.view) this.lift(view);
    else this.copyPrint(view);
    const { width, height } = viewport;
    const turned = turn.by > 0 ? turn.progress : 1 - turn.progress;
    const raised = Math.sin(Math.PI * turned);
    const sway = turn.sway * Math.min(1, 3 * raised) + (height / 2 - turn.gripY) * SWING * raised;
    const curl = curlLeaf(viewport, turn.gripY, { x: width * (1 - 2 * turned), y: turn.gripY + sway });
    // A right-to-left book is bound on the right: the same curl, seen in a mirror.
    const flip: Matrix = direction === 'rtl' ? [-1, 0, 0, 1, width, 0] : [1, 0, 0, 1, 0, 0];
    const polygon = (points: Point[]): string => cssPolygon(points.map((point) => transform(flip, point)));

    function band(start: number, breadth: number): string {
      const { edge, normal } = curl;
      const length = 4 * Math.hypot(width, height);
      const fromEdge: Matrix = [normal.x, normal.y, -normal.y, normal.x, edge.x, edge.y];
      return cssMatrix(
        chain(outOf({ x: start, y: -length / 2, w: breadth / SHADE_SIDE, h: length / SHADE_SIDE }), fromEdge, flip),
      );
    }

    view.leaf.style.clipPath = polygon(curl.front);
    this.back.style.clipPath = this.rim.style.clipPath = polygon(curl.back);
    this.rim.style.transform = `translate(${(direction === 'rtl' ? 1.5 : -1.5) * Math.min(1, curl.radius / 8)}px,0)`;
    this.castShadow.style.transform = band(-curl.radius, 3 * curl.radius);
    this.roll.style.transform = band(0, -3 * curl.radius);
    const area = view.pictures.whole?.area;
    if (!area) return;
    const { x, y, w, h } = rectIn(box, area);
    const toScreen = outOf({ x, y, w: w / this.showThrough.width, h: h / this.showThrough.height });
    this.showThrough.style.transform = cssMatrix(chain(toScreen, flip, curl.mirror, flip));
  }

  hide(): void {
    if (!this.view) return;
    this.view.leaf.style.clipPath = '';
    this.view.leaf.classList.remove('turning');
    this.view = null;
    this.node.hidden = true;
  }

  private lift(view: PageView): void {
    this.hide();
    this.view = view;
    this.node.hidden = false;
    view.leaf.classList.add('turning');
    this.showThrough.hidden = !this.copied || this.copied !== view.pictures.whole;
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
