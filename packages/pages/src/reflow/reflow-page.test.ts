import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type Kind, type PagePlan, typeset } from '../../test/typeset.ts';
import * as pages from '../index.ts';
import type { Box } from '../print/blobs.ts';

const PHONE = { width: 390, height: 844, textSize: 17 };
const RUNS = { numRuns: 25 };

function reflowed(plan: Partial<PagePlan>, options: pages.ReflowOptions = PHONE) {
  const page = typeset(plan);
  const { width, height } = page.picture;
  const printed = pages.frameOf({ sheet: 0, side: 'whole' }, { width, height });
  const layout = pages.analysePage(page.picture, printed);
  const frame = pages.reflowPage(printed, layout, options);
  /** Where a box of the printed page shows, in CSS pixels. */
  const shown = ({ left, top, right, bottom }: Box) =>
    pages
      .rectsOnPage(frame, { x: left / width, y: top / height, w: (right - left) / width, h: (bottom - top) / height })
      .map(({ x, y, w, h }) => ({
        x: x * frame.size.width,
        y: y * frame.size.height,
        w: w * frame.size.width,
        h: h * frame.size.height,
      }));
  return { ...page, layout, frame, shown };
}

const kind = fc.constantFrom<Kind>('prose', 'heading', 'list', 'formula', 'table', 'code', 'figure', 'framed');
const column = fc
  .array(kind, { maxLength: 3 })
  .map((kinds): Kind[] => ['prose', 'prose', ...kinds.flatMap((one): Kind[] => [one, 'prose']), 'prose']);
const plans = fc.record({
  seed: fc.integer({ min: 1, max: 10_000 }),
  em: fc.integer({ min: 17, max: 26 }),
  // At the tightest, a superscript reaches past the hanging letters of the line above.
  leading: fc.constantFrom(1.1, 1.2, 1.4),
  columns: fc.array(column, { minLength: 1, maxLength: 2 }),
  hasHead: fc.boolean(),
});
const screens = fc.record({ width: fc.integer({ min: 320, max: 900 }), textSize: fc.integer({ min: 12, max: 28 }) });

function eachPixel({ left, top, right, bottom }: Box, width: number, visit: (at: number) => void) {
  for (let y = top; y < bottom; y++) for (let x = left; x < right; x++) visit(y * width + x);
}

/** How often each pixel of the printed page shows. */
function timesShown({ picture: { width, height }, frame }: ReturnType<typeof reflowed>) {
  const inPixels = ({ x, y, w, h }: pages.Rect): Box => ({
    left: Math.round(x * width),
    top: Math.round(y * height),
    right: Math.round((x + w) * width),
    bottom: Math.round((y + h) * height),
  });
  const times = new Int8Array(width * height);
  for (const { from, holes = [] } of frame.reflow.patches) {
    eachPixel(inPixels(from), width, (at) => times[at]!++);
    for (const hole of holes) eachPixel(inPixels(hole), width, (at) => times[at]!--);
  }
  return times;
}

function expectInOrder(rects: pages.Rect[], direction = 1) {
  const follows = (a: pages.Rect, b: pages.Rect) =>
    b.y > a.y + 0.7 * a.h || (b.y + b.h > a.y && direction * (b.x - a.x) > 0);
  expect(rects.findIndex((rect, at) => at > 0 && !follows(rects[at - 1]!, rect))).toBe(-1);
}

describe('any generated page', () => {
  it('shows every pixel of ink exactly once, but for the hyphens of broken words', async () => {
    await fc.assert(
      fc.property(plans, fc.constantFrom(0, 0.3), screens, (plan, bend, screen) => {
        const page = reflowed({ ...plan, bend }, screen);
        const times = timesShown(page);
        for (const hyphen of page.hyphens) eachPixel(hyphen, page.picture.width, (at) => (times[at] = 1));
        expect(times.findIndex((count, at) => page.picture.data[4 * at] === 0 && count !== 1)).toBe(-1);
      }),
      RUNS,
    );
  });

  it('takes a place on print to the reflowed page and back', async () => {
    await fc.assert(
      fc.property(plans, screens, (plan, screen) => {
        const { picture, frame, words, wholes, numbers } = reflowed(plan, screen);
        const { width, height, data } = picture;
        let [inked, worst] = [0, 0];
        for (const box of [...words.flat(), ...wholes, ...numbers]) {
          eachPixel(box, width, (at) => {
            if (data[4 * at] !== 0 || inked++ % 149 !== 0) return;
            const place = { x: ((at % width) + 0.5) / width, y: (Math.floor(at / width) + 0.5) / height };
            const back = pages.placeOnSheet(frame, pages.pointOnPage(frame, place));
            worst = Math.max(worst, Math.hypot(back.x - place.x, back.y - place.y));
          });
        }
        expect(worst).toBeLessThan(1e-9);
      }),
      RUNS,
    );
  });

  it('keeps its words in order and inside the screen, and its blocks whole', async () => {
    await fc.assert(
      fc.property(plans, screens, (plan, screen) => {
        const { words, wholes, shown, frame, picture } = reflowed(plan, screen);
        const rects = words.flat().flatMap(shown);
        expectInOrder(rects);
        expect(rects.every(({ x, w }) => x >= 0 && x + w <= screen.width)).toBe(true);
        const holds = ({ x, y, w, h }: pages.Rect, box: Box) =>
          x * picture.width <= box.left &&
          (x + w) * picture.width >= box.right &&
          y * picture.height <= box.top &&
          (y + h) * picture.height >= box.bottom;
        expect(
          wholes.filter((whole) => !frame.reflow.blocks.some(({ printedRect }) => holds(printedRect, whole))),
        ).toEqual([]);
        expect(frame.reflow.blocks).toHaveLength(wholes.length);
      }),
      RUNS,
    );
  });

  it('can be turned only between lines', async () => {
    await fc.assert(
      fc.property(plans, screens, (plan, screen) => {
        // Where the ink of two lines touches, no cut between them is the right one.
        const { words, shown, frame } = reflowed({ ...plan, leading: Math.max(1.25, plan.leading) }, screen);
        const { breaks } = frame.reflow;
        expect(breaks).toEqual([...breaks].sort((a, b) => a - b));
        expect(breaks.at(-1)).toBe(frame.size.height);
        expect(
          words
            .flat()
            .flatMap(shown)
            .filter(({ y, h }) => breaks.some((at) => at > y + 1e-6 && at < y + h - 1e-6)),
        ).toEqual([]);
      }),
      RUNS,
    );
  });
});

describe('prose', () => {
  it.each([12, 17, 28])('has type of %i px', (textSize) => {
    const { words, shown } = reflowed({}, { ...PHONE, textSize });
    const [word] = words[0]!;
    expect(shown(word!)[0]!.w / ((word!.right - word!.left) / 20) / textSize).toBeCloseTo(1.1, 0);
    expect(reflowed({}).layout.typeSize).toBeGreaterThan(17);
    expect(reflowed({}).layout.typeSize).toBeLessThan(21);
  });

  it('rejoins a broken word without its hyphen', () => {
    const page = reflowed({ columns: [['prose', 'prose', 'prose', 'prose']] });
    const broken = page.words.filter((parts) => parts.length === 2).map((parts) => parts.flatMap(page.shown));
    expect(broken.length).toBeGreaterThan(1);
    for (const [first, second] of broken) expect(Math.abs(second!.x - first!.x - first!.w)).toBeLessThan(1.5);
    const times = timesShown(page);
    for (const { right, top } of page.hyphens) expect(times[top * page.picture.width + right - 1]).toBe(0);
  });

  it.each<[string, Kind]>([
    ['a short last line under a bracketed label', 'labelled'],
    ['an index that ends a line, under hanging letters', 'lastIndex'],
  ])('does not take into the line above %s', (_, kind) => {
    const { words, shown } = reflowed({ columns: [['prose', kind, 'prose']], leading: 1.1 });
    const rects = words.flat().flatMap(shown);
    expectInOrder(rects);
  });

  it('keeps the index of an index with its word', () => {
    const { layout, words, shown } = reflowed({ columns: [['prose', 'deepIndex', 'prose']] });
    expect(layout.blocks.map(({ kind }) => kind)).toEqual(['paragraph', 'paragraph', 'paragraph']);
    expect(words.flat().filter((word) => shown(word).length !== 1)).toEqual([]);
  });

  it('has the title that stands in its frame’s side above it, whole and once', () => {
    const page = reflowed({ columns: [['prose', 'titled', 'prose']] });
    expect(page.layout.blocks.map(({ kind }) => kind)).toEqual(['paragraph', 'paragraph', 'panel', 'paragraph']);
    expect(page.layout.blocks[1]).toMatchObject({ pieces: [{}] });
    const times = timesShown(page);
    for (const hyphen of page.hyphens) eachPixel(hyphen, page.picture.width, (at) => (times[at] = 1));
    expect(times.findIndex((count, at) => page.picture.data[4 * at] === 0 && count !== 1)).toBe(-1);
  });

  it('flows from the right where paragraphs end on the left', () => {
    const { words, shown, layout } = reflowed({
      isMirrored: true,
      columns: [
        ['prose', 'prose', 'prose'],
        ['prose', 'prose', 'prose'],
      ],
    });
    const rects = words.flat().flatMap(shown);
    expect(layout.rightToLeft).toBe(true);
    expectInOrder(rects, -1);
  });

  it('breaks between square characters, and fills its lines with them', () => {
    const { words, shown } = reflowed({ columns: [['squares', 'squares']] });
    const rects = words.flat().flatMap(shown);
    expectInOrder(rects);
    expect(rects.filter(({ y }) => Math.abs(y - rects[30]!.y) < 3).length).toBeGreaterThan(17);
    expect(rects[0]!.w).toBeGreaterThan(12);
  });

  it('gives a printed line one rectangle for each line that it is wrapped to', () => {
    const { words, shown, picture } = reflowed({});
    const { top, bottom } = words[0]![0]!;
    expect(shown({ left: 0, top, right: picture.width, bottom })).toHaveLength(2);
  });
});

describe('a block', () => {
  it('has its number beside it where there is room, and under it where not', () => {
    const numberAgainstFormula = (textSize: number) => {
      const { wholes, numbers, shown } = reflowed({ columns: [['prose', 'formula', 'prose']] }, { ...PHONE, textSize });
      const [formula, number] = [shown(wholes[0]!)[0]!, shown(numbers[0]!)[0]!];
      return number.y > formula.y + formula.h ? 'under' : number.x > formula.x + formula.w ? 'beside' : 'over';
    };
    expect([17, 28].map(numberAgainstFormula)).toEqual(['beside', 'under']);
  });

  it('is as large as fits, and says how large its type then is', () => {
    const [block] = reflowed({ columns: [['prose', 'table', 'prose']] }, { ...PHONE, textSize: 28 }).frame.reflow
      .blocks;
    expect(block!.rect.w).toBeCloseTo(0.97);
    expect(block!.textSize).toBeLessThan(28);
  });

  it('is no taller than a screenful', () => {
    const { frame } = reflowed({ columns: [['prose', 'figure', 'prose']] }, { width: 900, height: 150, textSize: 28 });
    expect(frame.reflow.blocks[0]!.rect.h * frame.size.height).toBeLessThan(150);
  });
});

describe('a page with no level prose', () => {
  const asPrinted = (picture: pages.Picture) => {
    const printed = pages.frameOf({ sheet: 0, side: 'whole' }, picture);
    return pages.reflowPage(printed, pages.analysePage(picture, printed), { width: 390, textSize: 17 }).reflow.patches;
  };
  const WHOLE_PAGE = [{ from: pages.WHOLE, to: { x: 0, y: 0, w: expect.closeTo(1), h: expect.closeTo(1) } }];

  it('shows as printed if it is blank', () => {
    expect(asPrinted({ width: 300, height: 400, data: new Uint8ClampedArray(480_000).fill(255) })).toMatchObject(
      WHOLE_PAGE,
    );
  });

  it('shows as printed if its writing runs down the page', () => {
    const { width, height, data } = typeset({ leading: 1.3, columns: [['squares', 'squares']] }).picture;
    const pixels = new Int32Array(data.buffer);
    const turned = pixels.map((_, at) => pixels[(at % height) * width + Math.floor(at / height)]!);
    expect(asPrinted({ width: height, height: width, data: new Uint8ClampedArray(turned.buffer) })).toMatchObject(
      WHOLE_PAGE,
    );
  });
});
