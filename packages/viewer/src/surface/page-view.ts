import type { Page, PageFrame, Rect, Word } from '@reader/pages';
import { element, resize, setData } from './dom.ts';
import { Pictures } from './paint/pictures.ts';
import { scaled } from './paint/tiles.ts';

type LayerName = 'marks' | 'blocks' | 'spotlight' | 'selection' | 'text';

/** One page's elements. The leaf is the screen-sized paper that slides or curls, and the face is the page on it. */
export class PageView {
  readonly page: number;
  readonly source: Page;
  readonly leaf = element('div', 'leaf');
  readonly face: HTMLElement;
  readonly pictures: Pictures;
  /** Null until they have been read. */
  words: Word[] | null = null;
  /** All that shows of it has its final pictures. */
  isSharp = false;
  /** The keys of pictures that could not be made. */
  readonly failed = new Set<string>();
  private readonly layers = new Map<LayerName, { node: HTMLElement | null; inputs: unknown[] }>();
  private readonly folio = element('span', 'folio', { 'aria-hidden': 'true' });
  private readonly notice = element('p', 'notice');
  private transform = '';
  private clip = '';
  private offset = 0;
  private laid = { width: 0, height: 0 };

  constructor(page: number, source: Page, pictures = new Pictures()) {
    this.page = page;
    this.source = source;
    this.pictures = pictures;
    this.face = element('div', 'page', { role: 'group' });
    Object.assign(this.face.dataset, {
      page: Math.floor(page) + 1,
      sheet: source.sheet + 1,
      side: source.side,
      sharp: false,
    });
    this.face.append(this.folio, pictures.layer);
    this.leaf.append(this.face);
    this.leaf.hidden = true;
  }

  setName(number: string, name: string): void {
    setData(this.folio, 'number', number);
    this.face.setAttribute('aria-label', name);
  }

  setSharp(isSharp: boolean): void {
    setData(this.face, 'sharp', (this.isSharp = isSharp));
  }

  get isLaid(): boolean {
    return this.laid.width > 0;
  }

  /** While the zoom changes the page is only scaled, which needs no layout. */
  setBox(box: Rect, frame: PageFrame, isZooming: boolean): void {
    const size = scaled({ width: box.w, height: box.h }, 1);
    const differs = size.width !== this.laid.width || size.height !== this.laid.height;
    if (differs && (!isZooming || !this.isLaid)) resize(this.face, (this.laid = size));
    const snap = (length: number): number => Math.round(length * devicePixelRatio) / devicePixelRatio;
    const scale = isZooming ? ` scale(${box.w / this.laid.width},${box.h / this.laid.height})` : '';
    const transform = `translate(${snap(box.x)}px,${snap(box.y)}px)${scale}`;
    if (transform !== this.transform) this.face.style.transform = this.transform = transform;
    this.pictures.alignTo(frame);
  }

  /** Shows only this part of the face, in fractions of its height. */
  clipTo({ top, bottom }: { top: number; bottom: number }): void {
    const clip = Number.isFinite(top) ? `inset(${top * 100}% 0 ${(1 - bottom) * 100}%)` : '';
    if (clip !== this.clip) this.face.style.clipPath = this.clip = clip;
  }

  /** The pictures alone, just as they lie. They are no longer this page's, and the caller clears them. */
  detachPictures(): HTMLElement {
    const still = element('div', 'still');
    still.style.cssText = this.face.style.cssText;
    still.append(this.pictures.layer);
    return still;
  }

  /** Hiding restyles every element of the page, so its text is taken off first, and read again if it comes back. */
  setHidden(hidden: boolean): void {
    this.leaf.hidden = hidden;
    if (!hidden || !this.words) return;
    this.words = null;
    this.draw('text', [null], () => []);
  }

  slide(offset: number): void {
    if (offset !== this.offset) this.leaf.style.transform = offset === 0 ? '' : `translateX(${offset}px)`;
    this.offset = offset;
  }

  /** Draws a layer over the pictures, unless it was last drawn from the same inputs. */
  draw(name: LayerName, inputs: unknown[], content: () => Node[]): void {
    const old = this.layers.get(name);
    if (old?.inputs.every((input, at) => input === inputs[at])) return;
    const children = content();
    const node = old?.node ?? (children[0] ? this.face.appendChild(element('div', `layer ${name}`)) : null);
    node?.replaceChildren(...children);
    this.layers.set(name, { node, inputs });
  }

  /** Says why there is no picture. Null takes the notice away. */
  showFailure(sentence: string | null): void {
    setData(this.face, 'failed', sentence !== null);
    this.notice.textContent = sentence;
    if (sentence === null) return this.notice.remove();
    this.pictures.clear();
    this.face.append(this.notice);
  }

  remove(): void {
    this.leaf.remove();
    if (this.face.contains(this.pictures.layer)) this.pictures.clear();
  }
}
