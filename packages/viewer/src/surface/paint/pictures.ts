import { type PageFrame, type Rect, rectOnPage, rectOnSheet } from '@reader/pages';
import { cover, element } from '../dom.ts';
import type { PictureTask } from './plan.ts';

interface Picture {
  canvas: HTMLCanvasElement;
  kind: PictureTask['kind'];
  frame: PageFrame;
  /** In fractions of `frame`. */
  area: Rect;
}

/** One page's pictures: the whole page, and the tiles over it. An old picture stays until its successor is there. */
export class Pictures {
  readonly layer = element('div', 'pictures', { 'aria-hidden': 'true' });
  private readonly held = new Map<string, Picture>();
  private frame: PageFrame | null = null;

  has(key: string): boolean {
    return this.held.has(key);
  }

  get whole(): Picture | undefined {
    return [...this.held.values()].find(({ kind }) => kind === 'whole');
  }

  add(key: string, { kind, size, tile }: PictureTask, frame: PageFrame, bitmap: ImageBitmap): void {
    const canvas = element('canvas', kind);
    canvas.width = bitmap.width;
    canvas.height = bitmap.height;
    canvas.getContext('bitmaprenderer', { alpha: false })?.transferFromImageBitmap(bitmap);
    const area = { x: tile.x / size.width, y: tile.y / size.height, w: tile.w / size.width, h: tile.h / size.height };
    if (kind === 'whole') this.drop((picture) => picture.kind === 'whole');
    this.held.set(key, { canvas, kind, frame, area });
    this.layer[kind === 'whole' ? 'prepend' : 'append'](cover(canvas, area));
  }

  /** Moves pictures that were made for another crop or split to where their print now lies. */
  alignTo(frame: PageFrame): void {
    if (frame === this.frame) return;
    this.frame = frame;
    for (const picture of this.held.values()) {
      cover(
        picture.canvas,
        picture.frame === frame ? picture.area : rectOnPage(frame, rectOnSheet(picture.frame, picture.area)),
      );
    }
  }

  /** Drops what is not wanted. Up to `spare` of the newest such pictures stay, and so then does the whole page's. */
  keep(wanted: ReadonlySet<string>, spare: number): void {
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
      picture.canvas.remove();
      // Frees the pixels now, not at the next garbage collection. Null brings a blank bitmap of the canvas's size.
      picture.canvas.width = picture.canvas.height = 1;
      picture.canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(null);
    }
  }
}
