import { centreOf, copyText, isUsableText, unionOf, type Word } from '@reader/pages';
import type { Link } from '../../engine/open-book.ts';
import type { LinkTarget } from '../../protocol/index.ts';
import { cover, element } from '../dom.ts';
import { type Ground, rectsOn } from './marks.ts';
import { distanceTo } from './word-picking.ts';

const MAX_PASSAGE_WORDS = 120;
const ENDS_SENTENCE = /[.!?:。؟]["'”’)]?$/;

/** Runs of whole lines, ended where a sentence ends with its line: the steps in which a screen reader moves. */
export function passagesOf(words: readonly Word[]): Word[][] {
  const passages: Word[][] = [[]];
  for (const word of words) {
    const passage = passages.at(-1)!;
    passage.push(word);
    const isLong = passage.length >= MAX_PASSAGE_WORDS && /\p{L}$|[,;]$/u.test(word.text);
    if (word.endsLine && (ENDS_SENTENCE.test(word.text) || isLong)) passages.push([]);
  }
  return passages.filter((passage) => passage.length > 0);
}

/** The page's words, unseen, where they are printed, and its links over them. */
export function drawText(
  ground: Ground,
  words: readonly Word[],
  links: readonly Link[],
  onFollow: (target: LinkTarget) => void,
): Node[] {
  const passages = (isUsableText(copyText(words)) ? passagesOf(words) : []).flatMap((passage) =>
    rectsOn(ground, [unionOf(passage.map(({ rect }) => rect))]).map((area) => {
      const paragraph = cover(element('p', 'passage', { dir: 'auto' }), area);
      paragraph.textContent = copyText(passage);
      return paragraph;
    }),
  );
  const anchors = links.flatMap(({ rect, target }) =>
    rectsOn(ground, [rect]).map((area) => {
      const under = words.filter(
        (word) => distanceTo(word.rect, centreOf(rect)) === 0 || distanceTo(rect, centreOf(word.rect)) === 0,
      );
      const name = copyText(under) || ('url' in target ? target.url : String(target.place.sheet + 1));
      const anchor = cover(element('button', 'link', { role: 'link', 'aria-label': name, 'data-tappable': '' }), area);
      anchor.addEventListener('click', () => onFollow(target));
      return anchor;
    }),
  );
  const linkLayer = element('div', 'layer links');
  for (const anchor of anchors) linkLayer.append(anchor);
  return [...passages, linkLayer];
}
