import { centreOf, clamp, type Rect, WHOLE } from '@reader/pages';
import { element } from '../dom.ts';
import { distanceTo } from './word-picking.ts';

/** In CSS pixels: from one badge to the next in a margin, and how wide one is where the margin has room. */
const PITCH = 26;
const WIDTH = 16;
const NARROWEST = 6;
/** A badge is pushed down by this many above it at most. */
const LONGEST_STACK = 12;

export interface Badge {
  kind: 'note' | 'sticker' | 'drawing';
  label: string;
  /** The first line that it belongs to, or a spot. In fractions of the page. */
  at: Rect;
}

const percent = (share: number): string => `${(clamp(share, 0, 1) * 100).toFixed(3)}%`;

/**
 * A button for each badge, in the margin beside its block of print, and below any other that it would cover. One on a
 * spot away from all print sits on that spot. Lengths are left to CSS, since the page's size follows the zoom.
 */
export function badgeButtons(badges: readonly Badge[], blocks: readonly Rect[] | null): HTMLElement[] {
  const margins = new Map<string, number[]>();
  const buttons = badges.map(({ kind, label }) =>
    element('button', `badge ${kind}`, { type: 'button', 'aria-label': label }),
  );
  for (const [index, { at }] of [...badges.entries()].sort(([, a], [, b]) => a.at.y - b.at.y)) {
    const { style } = buttons[index]!;
    const centre = centreOf(at);
    const block = blocks?.find((each) => distanceTo(each, centre) === 0) ?? (blocks && at.w === 0 ? null : WHOLE);
    if (!block) {
      style.left = `clamp(0px, ${percent(centre.x)} - ${WIDTH / 2}px, 100% - ${WIDTH}px)`;
      style.top = `clamp(0px, ${percent(centre.y)} - ${PITCH / 2}px, 100% - ${PITCH}px)`;
      continue;
    }
    const side = block.x + block.w < 0.6 ? 'left' : 'right';
    const room = side === 'left' ? block.x : 1 - block.x - block.w;
    const margin = `${side} ${Math.round(room * 10)}`;
    const stack = [centre.y, ...(margins.get(margin) ?? [])].slice(0, LONGEST_STACK);
    margins.set(margin, stack);
    const tops = stack.map((y, above) => `${percent(y)} + ${(above - 0.5) * PITCH}px`);
    style.width = `clamp(${NARROWEST}px, ${percent(room)} - 2px, ${WIDTH}px)`;
    style[side] = `max(0px, ${percent(room)} - ${WIDTH + 2}px)`;
    style.top = `clamp(0px, max(${tops.join()}), 100% - ${PITCH}px)`;
  }
  return buttons;
}
