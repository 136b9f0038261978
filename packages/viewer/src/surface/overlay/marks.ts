import {
  inkColour,
  type InkStroke,
  isOnSide,
  type Cut,
  type PageFrame,
  pointOnPage,
  type Rect,
  rectOnPage,
  type Side,
  type Size,
  strokePath,
} from '@reader/pages';
import type { Mark, PageColours } from '../../protocol/index.ts';
import { cover, element } from '../dom.ts';
import { type Badge, badgeButtons } from './badges.ts';

const SVG = 'http://www.w3.org/2000/svg';

/** All that is needed to put things from a sheet on one of its pages. */
export interface Ground {
  frame: PageFrame;
  sheet: Size;
  side: Side;
  cut: Cut;
}

/** Those of a sheet's rectangles that belong to this page, in fractions of it. */
export const rectsOn = ({ frame, side, cut }: Ground, rects: readonly Rect[]): Rect[] =>
  rects.filter((rect) => isOnSide(rect, side, cut)).map((rect) => rectOnPage(frame, rect));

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

export function drawMarks(
  ground: Ground,
  marks: readonly Mark[],
  blocks: readonly Rect[] | null,
  colours: PageColours,
  onTap: (id: string) => void,
): Node[] {
  const washes = element('div', 'wash');
  const badges: (Badge & { mark: Mark })[] = [];
  function belongsTo<Part extends HTMLElement>(mark: Mark, node: Part): Part {
    node.style.setProperty('--colour', mark.colour);
    Object.assign(node.dataset, { mark: mark.id, tappable: '' });
    node.addEventListener('click', () => onTap(mark.id));
    return node;
  }
  for (const mark of marks) {
    if (mark.kind === 'ink') continue;
    const rects = rectsOn(ground, mark.rects);
    washes.append(...rects.map((rect) => belongsTo(mark, cover(element('div', rect.w > 0 ? 'box' : 'spot'), rect))));
    if (mark.kind !== 'highlight' && rects[0]) badges.push({ mark, kind: mark.kind, label: mark.label, at: rects[0] });
  }
  return [
    ...(washes.firstChild ? [washes] : []),
    ...inkLayer(ground, marks, 'highlighter', colours),
    ...inkLayer(ground, marks, 'pen', colours),
    ...badgeButtons(badges, blocks).map((button, at) => belongsTo(badges[at]!.mark, button)),
  ];
}
