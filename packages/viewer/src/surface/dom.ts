import type { Matrix, Point, Rect, Size } from '@reader/pages';

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  attributes: Record<string, string> = {},
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  made.className = className;
  for (const [name, value] of Object.entries(attributes)) made.setAttribute(name, value);
  return made;
}

/** Lays an element over a part of its parent, given in fractions, so that it follows any zoom. */
export function cover<Covering extends HTMLElement>(node: Covering, { x, y, w, h }: Rect): Covering {
  Object.assign(node.style, { left: `${x * 100}%`, top: `${y * 100}%`, width: `${w * 100}%`, height: `${h * 100}%` });
  return node;
}

export function resize(node: HTMLElement, { width, height }: Size): void {
  node.style.width = `${width}px`;
  node.style.height = `${height}px`;
}

const written = new WeakMap<HTMLElement, Map<string, unknown>>();

/** Writing an attribute costs a style pass even when its value is the same, and reading one back is slow too. */
export function setData(node: HTMLElement, name: string, value: string | number | boolean): void {
  const values = written.get(node) ?? new Map<string, unknown>();
  if (values.get(name) === value) return;
  written.set(node, values.set(name, value));
  node.dataset[name] = String(value);
}

export const cssMatrix = (matrix: Matrix): string => `matrix(${matrix.join()})`;

export const cssPolygon = (points: readonly Point[]): string =>
  `polygon(${points.map(({ x, y }) => `${x.toFixed(2)}px ${y.toFixed(2)}px`).join() || '0 0'})`;
