import {
  inkColour,
  type InkStroke,
  isOnSide,
  type Cut,
  type PageFrame,
  pointOnPage,
  type Rect,
  rectsOnPage,
  boundsOf,
  centreOf,
  type Point,
  type Side,
  type Size,
  strokePath,
} from '@reader/pages';
import type { Mark, PageColours } from '../../protocol/index.ts';
import { cover, element } from '../dom.ts';
import { type Badge, badgeButtons } from './badges.ts';

const SVG = 'http://www.w3.org/2000/svg';
/** From the lowest layer up. */
const INK_TOOLS = ['highlighter', 'pen'] as const;
/** Drawings this near each other on a reflowed page, in CSS pixels, share a badge. */
const INK_BADGE_REACH = 120;

/** All that is needed to put things from a sheet on one of its pages. */
export interface Ground {
  frame: PageFrame;
  sheet: Size;
  side: Side;
  cut: Cut;
  /** The part of the frame's height that shows, in fractions. */
  range: { top: number; bottom: number };
}

/** Those of a sheet's rectangles that belong to this page, in fractions of it. */
export const rectsOn = (ground: Ground, rects: readonly Rect[]): Rect[] =>
  rects
    .filter((rect) => isOnSide(rect, ground.side, ground.cut))
    .flatMap((rect) => rectsOnPage(ground.frame, rect))
    .filter((rect) => isInRange(ground, rect));

export const isInRange = ({ range }: Pick<Ground, 'range'>, { y, h }: Rect): boolean =>
  y + h / 2 >= range.top && y + h / 2 < range.bottom;

/** Boxes that tint the paper and leave the print readable. */
export function wash(className: string, rects: readonly Rect[]): HTMLElement[] {
  if (rects.length === 0) return [];
  const group = element('div', `wash ${className}`);
  group.append(...rects.map((rect) => cover(element('div', 'box'), rect)));
  return [group];
}

/** In fractions of the page. Each point is moved by itself, so that ink stays on its print where the page was bent. */
const strokeOnPage = (frame: PageFrame, { points, width, tool }: InkStroke): InkStroke => ({
  tool,
  width: (width * frame.sheetSize.width) / frame.size.width,
  points: points.map(([x, y, pressure]) => {
    const point = pointOnPage(frame, { x, y });
    return [point.x, point.y, pressure];
  }),
});

function inkLayer(
  { frame }: Ground,
  marks: readonly Mark[],
  tool: 'pen' | 'highlighter',
  colours: PageColours,
): Element[] {
  const group = document.createElementNS(SVG, 'g');
  for (const mark of marks) {
    for (const stroke of mark.kind === 'ink' ? mark.strokes.filter((each) => each.tool === tool) : []) {
      const path = group.appendChild(document.createElementNS(SVG, 'path'));
      path.setAttribute('d', strokePath(strokeOnPage(frame, stroke), frame.size));
      path.setAttribute('fill', tool === 'pen' ? inkColour(mark.colour, colours) : mark.colour);
      path.dataset.mark = mark.id;
    }
  }
  if (!group.firstChild) return [];
  const svg = document.createElementNS(SVG, 'svg');
  const attributes = {
    class: tool === 'pen' ? 'ink' : 'ink wash',
    viewBox: `0 0 ${frame.size.width} ${frame.size.height}`,
    preserveAspectRatio: 'none',
    'aria-hidden': 'true',
  };
  for (const [name, value] of Object.entries(attributes)) svg.setAttribute(name, value);
  svg.append(group);
  return [svg];
}

export interface MarkActions {
  onTap(id: string): void;
  /** Ink can't be rewrapped, so a reflowed page has a badge that leads to it. The point is in fractions of the sheet. */
  onShowInk(at: Point): void;
  inkLabel: string;
}

export function drawMarks(
  ground: Ground,
  marks: readonly Mark[],
  blocks: readonly Rect[] | null,
  colours: PageColours,
  { onTap, onShowInk, inkLabel }: MarkActions,
): Node[] {
  const washes = element('div', 'wash');
  const badges: (Badge & { mark: Mark; act(): void })[] = [];
  function belongsTo<Part extends HTMLElement>(mark: Mark, node: Part, act = () => onTap(mark.id)): Part {
    node.style.setProperty('--colour', mark.colour);
    Object.assign(node.dataset, { mark: mark.id, tappable: '' });
    node.addEventListener('click', act);
    return node;
  }
  for (const mark of marks) {
    if (mark.kind === 'ink') {
      if (!ground.frame.reflow) continue;
      const middle = centreOf(boundsOf(mark.strokes.flatMap(({ points }) => points.map(([x, y]) => ({ x, y })))));
      const [at] = rectsOn(ground, [{ ...middle, w: 0, h: 0 }]);
      const isMarked = ({ kind, at: { y } }: Badge): boolean =>
        kind === 'drawing' && Math.abs(y - at!.y) * ground.frame.size.height < INK_BADGE_REACH;
      const colour = inkColour(mark.colour, colours);
      if (at && !badges.some(isMarked))
        badges.push({
          mark: { ...mark, colour },
          kind: 'drawing',
          label: inkLabel,
          at: { ...at, w: Number.EPSILON },
          act: () => onShowInk(middle),
        });
      continue;
    }
    const rects = rectsOn(ground, mark.rects);
    washes.append(...rects.map((rect) => belongsTo(mark, cover(element('div', rect.w > 0 ? 'box' : 'spot'), rect))));
    if (mark.kind !== 'highlight' && rects[0])
      badges.push({ mark, kind: mark.kind, label: mark.label, at: rects[0], act: () => onTap(mark.id) });
  }
  return [
    ...(washes.firstChild ? [washes] : []),
    ...(ground.frame.reflow ? [] : INK_TOOLS.flatMap((tool) => inkLayer(ground, marks, tool, colours))),
    ...badgeButtons(badges, blocks).map((button, at) => belongsTo(badges[at]!.mark, button, badges[at]!.act)),
  ];
}
