import { describe, expect, it } from 'vitest';
import { fill, type Layer, pictureOf, shadow, text } from '../../test/pictures.ts';
import { typeset } from '../../test/words.ts';
import { columnAt, findPrint, frameOf, type Rect, surveyPaper, unionOf, WHOLE } from '../index.ts';

const PAGE = { width: 600, height: 840 };
const BODY = { x: 100, y: 120, w: 400, h: 572 };
const FRAME = frameOf({ sheet: 0, side: 'whole' }, PAGE);
const layoutOf = (...layers: Layer[]) => findPrint(surveyPaper(pictureOf(PAGE, ...layers), [WHOLE]), FRAME);

function expectAt(found: Rect | null, pixels: Rect): void {
  const { x, y, w, h } = found!;
  const errors = [
    x * 600 - pixels.x,
    y * 840 - pixels.y,
    (x + w) * 600 - pixels.x - pixels.w,
    (y + h) * 840 - pixels.y - pixels.h,
  ];
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(8);
}

describe('the print box', () => {
  it.each<[string, Layer[]]>([
    ['specks', [fill({ x: 30, y: 40, w: 2, h: 2 }, 0), fill({ x: 560, y: 790, w: 3, h: 2 }, 0)]],
    ['a smudge at the side', [fill({ x: 8, y: 590, w: 9, h: 8 }, 0.2)]],
    ['a black border', [fill({ x: 0, y: 0, w: 600, h: 30 }, 0.05), fill({ x: 0, y: 0, w: 40, h: 840 }, 0.05)]],
    ['the binding shadow on tan paper', [shadow(600, 30, 0.8), () => 0.75]],
    [
      'the lines of page edges',
      [fill({ x: 30, y: 20, w: 2, h: 800 }, 0.2), fill({ x: 30, y: 818, w: 570, h: 2 }, 0.2)],
    ],
    [
      'a ruler on the bed',
      [
        fill({ x: 0, y: 0, w: 600, h: 50 }, 0.6),
        fill({ x: 0, y: 760, w: 600, h: 80 }, 0.6),
        text({ x: 20, y: 800, w: 560, h: 24 }),
      ],
    ],
  ])('ignores %s', (_, layers) => {
    expectAt(layoutOf(text(BODY), ...layers).box, BODY);
  });

  it.each<[string, Rect, (rect: Rect) => Layer]>([
    ['a page number', { x: 295, y: 780, w: 10, h: 8 }, text],
    ['a page number at the very edge', { x: 295, y: 828, w: 10, h: 8 }, text],
    ['an equation number', { x: 540, y: 400, w: 15, h: 8 }, text],
    ['a margin note', { x: 15, y: 300, w: 60, h: 44 }, text],
    ['a photograph', { x: 150, y: 705, w: 300, h: 95 }, (rect) => fill(rect, 0.3)],
  ])('keeps %s', (_, rect, draw) => {
    expectAt(layoutOf(text(BODY), draw(rect)).box, unionOf([BODY, rect]));
  });

  it('keeps a ruled running head above a printed box', () => {
    const head = { x: 440, y: 20, w: 60, h: 8 };
    const frame = [fill({ x: 100, y: 60, w: 400, h: 1 }, 0), fill({ x: 100, y: 60, w: 1, h: 55 }, 0)];
    expectAt(
      layoutOf(text(BODY), text(head), fill({ x: 100, y: 32, w: 400, h: 1 }, 0), ...frame).box,
      unionOf([BODY, head]),
    );
  });

  describe('on a scanner bed', () => {
    const bed = [fill({ x: 0, y: 0, w: 600, h: 20 }, 0.05), fill({ x: 0, y: 800, w: 600, h: 40 }, 0.05)];

    it('keeps a page number that is one thin stroke', () => {
      const one = { x: 300, y: 720, w: 1.5, h: 8 };
      expectAt(layoutOf(text(BODY), fill(one, 0.1), ...bed).box, unionOf([BODY, one]));
    });

    it('keeps a short footnote under its rule', () => {
      const note = { x: 100, y: 766, w: 60, h: 8 };
      const rule = fill({ x: 100, y: 760, w: 150, h: 1 }, 0);
      expectAt(layoutOf(text(BODY), rule, text(note), ...bed).box, unionOf([BODY, note]));
    });

    it('keeps a plotted curve that runs to the side of the page', () => {
      const curve: Layer = (x, y) => (x < 500 && Math.abs(y - 700 + x) < 1.5 ? 0 : 1);
      expectAt(layoutOf(curve, ...bed).box, { x: 0, y: 200, w: 500, h: 500 });
    });
  });

  it('is the whole of a dark plate', () => {
    expect(layoutOf(text(BODY), () => 0.15).box).toEqual(WHOLE);
  });

  it('is null on a blank page', () => {
    expect(layoutOf(shadow(0, 20, 0.5), fill({ x: 300, y: 400, w: 2, h: 2 }, 0))).toMatchObject({
      box: null,
      columns: [],
    });
  });

  it('takes in words that the text layer knows', () => {
    const words = typeset('a faint heading');
    const print = findPrint(surveyPaper(pictureOf(PAGE), [WHOLE]), FRAME, words);
    expectAt(print.box, { x: 72, y: 42, w: 78, h: 13 });
  });
});

describe('columns', () => {
  it('finds the one under a point, and the title across both', () => {
    const title = { x: 150, y: 60, w: 300, h: 15 };
    const [left, right] = [
      { ...BODY, w: 190 },
      { ...BODY, x: 310, w: 190 },
    ];
    const { columns } = layoutOf(text(title, 10), text(left), text(right));
    expectAt(columnAt(columns, { x: 0.3, y: 0.5 }), left);
    expectAt(columnAt(columns, { x: 0.95, y: 0.5 }), right);
    expectAt(columnAt(columns, { x: 0.5, y: 0.08 }), title);
  });

  it('takes one column of text as one', () => {
    expect(layoutOf(text(BODY)).columns).toHaveLength(1);
  });
});

it('keeps a closed book that a clamp holds on a light bed', () => {
  const cover = { x: 100, y: 120, w: 400, h: 572 };
  const survey = surveyPaper(
    pictureOf(PAGE, () => 0.8, fill(cover, 0.3), fill({ x: 480, y: 0, w: 20, h: 120 }, 0.1)),
    [WHOLE],
  );
  expect(survey!.photos).toHaveLength(1);
  expect(findPrint(survey, FRAME).box!.w).toBeCloseTo(400 / 600, 1);
});
