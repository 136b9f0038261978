import { type Rect, unionOf } from '@reader/pages';
import type { Link, PageText } from '../../engine/open-book.ts';
import { cover, element } from '../dom.ts';
import { type Ground, isInRange, rectsOn } from './marks.ts';

/** A paragraph that is rewrapped over several screenfuls is read whole, on the first. */
function areaOfPassage(ground: Ground, rect: Rect): Rect[] {
  const lines = rectsOn({ ...ground, range: { top: -Infinity, bottom: Infinity } }, [rect]);
  return lines[0] && isInRange(ground, lines[0]) ? [unionOf(lines)] : [];
}

/** The page's words, unseen, where they are printed, and its links over them. */
export function drawText(
  ground: Ground,
  { passages, links }: PageText,
  onFollow: (target: Link['target']) => void,
): Node[] {
  const paragraphs = passages.flatMap(({ text, rect }) =>
    areaOfPassage(ground, rect).map((area) => {
      const paragraph = cover(element('p', 'passage', { dir: 'auto' }), area);
      paragraph.textContent = text;
      return paragraph;
    }),
  );
  const anchors = links.flatMap(({ rect, target, name, tint }) =>
    rectsOn(ground, [rect]).map((area) => {
      const role = 'comments' in target ? 'button' : 'link';
      // A highlight that says nothing leaves taps to the page.
      const anchor = name
        ? element('button', 'link', { role, 'aria-label': name, 'data-tappable': '' })
        : element('span', 'link');
      if (name) anchor.addEventListener('click', () => onFollow(target));
      if (tint) anchor.style.background = `color-mix(in srgb, ${tint} 30%, transparent)`;
      return cover(anchor, area);
    }),
  );
  const linkLayer = element('div', 'layer links');
  for (const anchor of anchors) linkLayer.append(anchor);
  return anchors.length > 0 ? [...paragraphs, linkLayer] : paragraphs;
}
