import type { PageFrame, ReflowedBlock } from '@reader/pages';
import { SMALLEST_READABLE_TYPE } from '../../protocol/constants.ts';
import { cover, element } from '../dom.ts';

/** The formulas, tables and figures of a reflowed page that had to be made too small to read. */
export const smallBlocksOf = (frame: PageFrame): ReflowedBlock[] =>
  frame.reflow?.blocks.filter(({ textSize }) => textSize < SMALLEST_READABLE_TYPE) ?? [];

/** Marks the block's corners. A finger goes through it, since a tap near the screen's side still turns the page. */
export function enlargeButton(block: ReflowedBlock, label: string, enlarge: () => void): HTMLElement {
  const button = cover(element('button', 'enlarge', { type: 'button', 'aria-label': label }), block.rect);
  button.addEventListener('click', enlarge);
  return button;
}
