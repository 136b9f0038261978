import { type PageFrame, type Rect, rectOnPage, rectOnSheet, type Size, touches } from '@reader/pages';
import { cover, element } from '../dom.ts';
import { canvasShowing, releaseCanvas } from './canvases.ts';
import type { PictureTask } from './plan.ts';

export interface Strip {
  bitmap: ImageBitmap;
  /** In pixels of its picture. */
  rect: Rect;
}

export interface Picture {
  node: HTMLElement;
  kind: PictureTask['kind'];
  frame: PageFrame;
  /** In fractions of `frame`. */
  area: Rect;
  size: Size;
  shown: { canvas: HTMLCanvasElement; rect: Rect }[];
  waiting: Strip[];
}

const fractionsOf = ({ x, y, w, h }: Rect, { width, height }: Size): Rect => ({
  x: x / width,
  y: y / height,
  w: w / width,
  h: h / height,
});

/** One page's pictures: the whole page, and the tiles over it. An old picture stays until its successor is there. */
export class Pictures {
  readonly layer = element('div', 'pictures', { 'aria-hidden': 'true' });
  private readonly held = new Map<string, Picture>();
  private frame: PageFrame | null = null;

  get(key: string): Picture | undefined {
    return this.held.get(key);
  }

  /** The oldest picture of the whole page, which is the one most surely complete. */
  get whole(): Picture | undefined {
    for (const picture of this.held.values()) if (picture.kind === 'whole') return picture;
    return undefined;
  }

  get hasAppeared(): boolean {
    for (const { kind } of this.held.values()) if (kind !== 'tile') return true;
    return false;
  }

  /** Nothing of it shows until `showStrips`. */
  add(key: string, { kind, size, tile }: PictureTask, frame: PageFrame, strips: Strip[]): void {
    const area = fractionsOf(tile, size);
    const node = cover(element('div', `picture ${kind}`), area);
    this.held.set(key, {
      node,
      kind,
      frame,
      area,
      size: { width: tile.w, height: tile.h },
      shown: [],
      waiting: strips,
    });
    this.layer.insertBefore(node, kind === 'whole' ? this.layer.querySelector('.tile') : null);
  }

  showStrips(picture: Picture, count: number): void {
    for (const { bitmap, rect } of picture.waiting.splice(0, count)) {
      const canvas = canvasShowing(bitmap);
      picture.shown.push({ canvas, rect });
      picture.node.append(cover(canvas, fractionsOf(rect, picture.size)));
    }
    if (picture.kind === 'whole' && picture.waiting.length === 0)
      this.drop((old) => old.kind === 'whole' && old !== picture);
  }

  /** Moves pictures that were made for another crop or split to where their print now lies. */
  alignTo(frame: PageFrame): void {
    if (frame === this.frame || frame.reflow) return;
    this.frame = frame;
    for (const { node, area, frame: own } of this.held.values()) {
      cover(node, own === frame ? area : rectOnPage(frame, rectOnSheet(own, area)));
    }
  }

  /** Drops what is not wanted. Up to `spare` of the newest such tiles stay, and so then does the whole page. */
  keep(wanted: ReadonlyMap<string, PictureTask>, spare: number): void {
    // An old band or tile stays for its successor, but not one that has been scrolled away from.
    const rows = new Set([...wanted.values()].map(({ tile, size }) => tile.y / size.height));
    this.drop(({ kind, area }) => kind === 'band' && !rows.has(area.y));
    const areas = [...wanted.values()].flatMap(({ kind, tile, size }) =>
      kind === 'tile' ? fractionsOf(tile, size) : [],
    );
    if (areas.length > 0)
      this.drop(({ kind, area }) => kind === 'tile' && !areas.some((other) => touches(other, area)));
    const unwanted = [...this.held].filter(([key, { kind }]) => !wanted.has(key) && (spare === 0 || kind === 'tile'));
    const doomed = new Set(unwanted.slice(0, Math.max(0, unwanted.length - spare)).map(([, picture]) => picture));
    if (doomed.size > 0) this.drop((picture) => doomed.has(picture));
  }

  clear(): void {
    this.drop(() => true);
  }

  private drop(isDoomed: (picture: Picture) => boolean): void {
    for (const [key, picture] of this.held) {
      if (!isDoomed(picture)) continue;
      this.held.delete(key);
      picture.node.remove();
      for (const { bitmap } of picture.waiting) bitmap.close();
      for (const { canvas } of picture.shown) releaseCanvas(canvas);
    }
  }
}
