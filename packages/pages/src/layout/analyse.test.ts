import { describe, expect, it } from 'vitest';
import { noise } from '../../test/pictures.ts';
import { type Kind, type PagePlan, typeset } from '../../test/typeset.ts';
import * as pages from '../index.ts';
import type { Box } from '../print/blobs.ts';

function analysed(plan: Partial<PagePlan>) {
  const { picture } = typeset(plan);
  return pages.analysePage(picture, { size: picture });
}

describe('prose', () => {
  it('keeps a hyphen that the text layer spells elsewhere', () => {
    const { picture, words, hyphens } = typeset({ columns: [['prose', 'prose', 'prose']] });
    const [{ left, top, bottom }] = words.find((parts) => parts.length === 2) as [Box];
    const rect = {
      x: left / picture.width,
      y: top / picture.height,
      w: (hyphens[0]!.right - left) / picture.width,
      h: (bottom - top) / picture.height,
    };
    const showsHyphen = (texts: string[]) =>
      pages
        .analysePage(picture, { size: picture, hints: texts.map((text) => ({ text, rect })) })
        .blocks.some(
          (block) =>
            block.kind === 'paragraph' &&
            block.pieces.some(
              (piece) => piece.top <= top && piece.bottom >= bottom && piece.right >= hyphens[0]!.right,
            ),
        );
    expect(showsHyphen(['well-', 'known'])).toBe(false);
    expect(showsHyphen(['well-', 'known', 'well-known'])).toBe(true);
    expect(showsHyphen(['primal–', 'dual'])).toBe(true);
  });

  it('stands on even baselines though its lines were bent', () => {
    const layout = analysed({ bend: 0.5 });
    const pieces = layout.blocks.flatMap((block) => (block.kind === 'paragraph' ? block.pieces : []));
    // A word ends either on the line or a descender below it, with a pixel of soft edge.
    const misses = pieces.map(({ bottom, baseline }) =>
      Math.min(Math.abs(bottom - 1 - baseline), Math.abs(bottom - 5 - baseline)),
    );
    expect(layout.blocks).toHaveLength(2);
    expect(Math.max(...misses)).toBeLessThan(2);
  });

  it('flows through the grain of a photocopy', () => {
    const { picture } = typeset({ columns: [['prose', 'formula', 'prose']] });
    const pixels = new Int32Array(picture.data.buffer);
    for (let grain = 0; grain < 1500; grain++) pixels[Math.floor(noise(grain, 1) * pixels.length)] = 255 << 24;
    const { blocks } = pages.analysePage(picture, { size: picture, isScan: true });
    expect(blocks.map((block) => block.kind)).toEqual(['paragraph', 'whole', 'paragraph']);
  });

  it('keeps the indents of paragraphs and the hanging bullets of lists', () => {
    const layout = analysed({ columns: [['prose', 'list', 'prose']] });
    const shapes = layout.blocks.map(
      (block) => block.kind === 'paragraph' && [block.indent, block.firstIndent].map(Math.sign),
    );
    expect(shapes).toEqual([
      [0, 1],
      [1, -1],
      [1, -1],
      [0, 1],
    ]);
  });

  it('does not centre a bulleted item whose lines happen to lie in the middle', () => {
    const { blocks } = analysed({ columns: [['prose', 'insetItem', 'prose']] });
    expect(blocks.map(({ align }) => align === 'centre')).toEqual([false, false, false]);
  });

  it('knows a running foot in small capitals, with its number a space away', () => {
    expect(analysed({ hasFoot: true }).blocks.at(-1)).toMatchObject({ isMarginal: true });
  });

  it('sets a running head apart, and small', () => {
    const layout = analysed({ hasHead: true });
    expect(layout.blocks.map((block) => block.kind === 'paragraph' && block.isMarginal)).toEqual([true, false, false]);
  });

  it.each<[Kind[], string]>([
    [['prose', 'prose', 'prose'], 'head text text text number'],
    [['fromLastPage', 'prose', 'prose'], 'text head text text number'],
    [['formula', 'prose', 'prose'], 'whole head text text number'],
    [['prose', 'prose', 'toNextPage'], 'head text text number text'],
    [['fromLastPage', 'heading', 'toNextPage'], 'text head number text text'],
    [['fromLastPage', 'formula', 'prose', 'toNextPage'], 'text whole head text number text'],
  ])('keeps a running head and a page number out of the sentences of %j', (kinds, order) => {
    const layout = analysed({ columns: [kinds], hasHead: true, hasPageNumber: true });
    const names = layout.blocks.map((block) => {
      if (block.kind !== 'paragraph') return block.kind;
      return block.isMarginal ? (block.pieces.length > 1 ? 'head' : 'number') : 'text';
    });
    expect(names.join(' ')).toBe(order);
  });

  it('starts no line with a stop or the end of a bracket, and puts no space after a closed dash', () => {
    const layout = analysed({ columns: [['punctuated', 'prose', 'prose']] });
    const { pieces } = layout.blocks[0] as pages.PageLayout['blocks'][number] & { kind: 'paragraph' };
    expect(pieces.slice(0, 6).map(({ isJoined }) => isJoined)).toEqual([false, false, true, false, true, false]);
    expect(pieces.find(({ top }) => top > pieces[0]!.baseline)!.space).toBeLessThan(1);
  });

  it('flows inside its frame', () => {
    const layout = analysed({ columns: [['prose', 'framed', 'prose']] });
    expect(layout.blocks[1]).toMatchObject({ kind: 'panel', blocks: [{ kind: 'paragraph' }] });
  });
});

describe('a face of fixed pitch in the text layer', () => {
  const { picture, words } = typeset({ columns: [['prose', 'prose', 'prose']] });
  const blocksWith = (isTyped: (word: Box) => boolean, isScan = false) =>
    pages.analysePage(picture, {
      size: picture,
      isScan,
      hints: words.flat().map((box) => ({
        text: 'word',
        isFixedPitch: isTyped(box),
        rect: {
          x: box.left / picture.width,
          y: box.top / picture.height,
          w: (box.right - box.left) / picture.width,
          h: (box.bottom - box.top) / picture.height,
        },
      })),
    }).blocks;
  const { pieces } = blocksWith(() => false)[1] as pages.Paragraph;
  const isIn = (from: number, to: number) => (word: Box) => word.bottom > from - 1 && word.top < to;
  const [first, last] = [pieces[0]!.baseline, pieces.at(-1)!.baseline];
  const kindsWith = (...hint: Parameters<typeof blocksWith>) => blocksWith(...hint).map(({ kind }) => kind);

  it('makes a listing of lines that look like prose', () => {
    expect(kindsWith(isIn(first, last))).toEqual(['paragraph', 'whole', 'paragraph']);
  });

  it('leaves an address that ends a paragraph in it', () => {
    expect(kindsWith(isIn(last, last))).toEqual(['paragraph', 'paragraph', 'paragraph']);
  });

  it('says nothing of a scan, or where a file gives every word that face', () => {
    expect(kindsWith(() => true)).toEqual(['paragraph', 'paragraph', 'paragraph']);
    expect(kindsWith(isIn(first, last), true)).toEqual(['paragraph', 'paragraph', 'paragraph']);
  });
});

describe('a block', () => {
  it.each<[string, Kind[], string[]]>([
    ['holds a display that fills its column', ['longFraction'], ['whole']],
    ['leaves out the rule over the footnotes', ['formula', 'footnoteRule'], ['whole', 'rule']],
  ])('%s', (_, kinds, expected) => {
    const layout = analysed({ columns: [['prose', 'prose', ...kinds, 'prose']] });
    expect(layout.blocks.slice(2, -1).map(({ kind }) => kind)).toEqual(expected);
  });
});
