// Instructions: those that a tile leaves out, those that repeat, and too many of them.
import { type OperatorList, readInstructions } from '@reader/viewer/engine/documents/pdf/instructions.ts';
import { joinText } from '@reader/viewer/engine/documents/pdf/joined-text.ts';
import * as fc from 'fast-check';
import type { PDFContext } from 'pdf-lib';
import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, it } from 'vitest';
import { addPage, colourAt, differenceOf, openGenerated, pictureOf } from './generated-pdf.ts';

const Font = { F: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' } };
const form = (context: PDFContext, contents: string, entries = {}) =>
  context.register(context.stream(contents, { Subtype: 'Form', BBox: [-9, -9, 9, 9], ...entries }));

const at = fc.integer({ min: 0, max: 300 });
const point = fc.tuple(at, at).map((values) => values.join(' '));
const step = fc.oneof(
  fc.tuple(point, point, point).map(([a, b, c]) => `${a} m ${b} l ${c} l S`),
  point.map((corner) => `${corner} 20 9 re f`),
  point.map((corner) => `${corner} 200 200 re W n`),
  point.map((place) => `q 1 0 0 1 ${place} cm /Dot Do Q`),
  point.map((place) => `BT /F 4 Tf ${place} Td (One) Tj 30 Ts /F 9 Tf (up) Tj 0 Ts 40 TL (next) ' 0 35 TD (on) ' ET`),
  point.map((place) => `BT /F 1 Tf 0 5 -5 0 ${place} Tm (Turned) Tj 3 -9 Td (back) Tj ET`),
  fc.constantFrom('q', 'Q', '9 w', '0 w', '/Wide gs', '1 0 0 rg', '.8 .3 -.3 .8 40 0 cm', '1 0 0 -1 0 300 cm'),
);

it('a tile shows all that its part of the whole page does', async () => {
  const corner = fc.record({ x: fc.nat(500), y: fc.nat(500) });
  const corners = fc.array(corner, { minLength: 8, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 40 }), corners, async (steps, tiles) => {
      const book = await openGenerated((pdf, context) => {
        const XObject = { Dot: form(context, '0 0 1 rg -9 -9 30 30 re f', { Matrix: [1, 0, 0, 2, 5, 0] }) };
        const Resources = { Font, XObject, ExtGState: { Wide: { LW: 14 } } };
        addPage(pdf, { contents: steps.join('\n'), entries: { Resources } });
      });
      const whole = await pictureOf(book, 600);
      for (const tile of tiles) {
        const { data, ...size } = await pictureOf(book, 600, { ...tile, w: 100, h: 100 });
        // The soft edge of a clipped line may differ a little.
        const wrong = Array.from(
          { length: 100 * 100 },
          (_, pixel) => [pixel % 100, Math.floor(pixel / 100)] as const,
        ).filter(
          ([x, y]) =>
            Math.abs(colourAt({ data, ...size }, x, y)[1]! - colourAt(whole, tile.x + x, tile.y + y)[1]!) > 160,
        );
        expect(wrong.length).toBeLessThan(4);
      }
      book.close();
    }),
    { numRuns: 25 },
  );
});

it('a tile leaves out the paths, forms and lines of text that lie elsewhere', () => {
  const path = (y: number) => [OPS.constructPath, [OPS.stroke, [], [0, y, 100, y + 1]]];
  const marker = (y: number) => [
    [
      OPS.paintFormXObjectBegin,
      [
        [1, 0, 0, 1, 0, y],
        [0, 0, 1, 1],
      ],
    ],
    path(0),
    [OPS.paintFormXObjectEnd, []],
  ];
  const line = (y: number) => [
    [OPS.setTextMatrix, [[1, 0, 0, 1, 0, y]]],
    [OPS.showText, [[]]],
  ];
  const steps = [[OPS.setFont, ['f', 1]], path(10), path(90), ...marker(10), ...marker(90), ...line(10), ...line(90)];
  const operators = { fnArray: steps.map(([fn]) => fn), argsArray: steps.map(([, args]) => args) } as OperatorList;
  const reaches = readInstructions(operators, [0.01, 0, 0, 0.01, 0, 0], new Map()).reaching({
    x: 0,
    y: 0,
    w: 1,
    h: 0.5,
  });
  expect(steps.map((_, index) => Number(reaches(index))).join('')).toBe('1' + '10' + '111000' + '1110');
});

it('text that is placed glyph by glyph is joined, and nothing moves', async () => {
  const piece = fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: -9, max: 20 }).map((by) => `${by} 0 Td [(a) 250 (W)] TJ`) },
    fc.constantFrom('(on) Tj', '/F 8 Tf', '/F -12 Tf', '/F 16 Tf', '3 -20 Td (i) Tj', 'T*', 'q /F 4 Tf Q', '2 Tc'),
  );
  // A change of flatness between two pieces keeps them apart.
  const drawn = (pieces: string[], between: string) =>
    openGenerated((pdf) => {
      const contents = `BT /F 16 Tf 14 TL 40 270 Td ${pieces.join(between)} ET`;
      addPage(pdf, { contents, entries: { Resources: { Font } } });
    }).then((book) => pictureOf(book, 300));
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { minLength: 15, maxLength: 25 }), async (pieces) => {
      expect(differenceOf(await drawn(pieces, ' '), await drawn(pieces, ' 1 i '))).toBeLessThan(0.02);
    }),
    { numRuns: 15 },
  );

  const letter = [OPS.showText, [[{ width: 500 }]]];
  const steps = [[OPS.setFont, ['f', 10]], ...[1, 5, 6].flatMap((by) => [[OPS.moveText, [by, 0]], letter])];
  const operators = { fnArray: steps.map(([fn]) => fn), argsArray: steps.map(([, args]) => args) } as OperatorList;
  joinText(operators, new Map([['f', {}]]));
  expect(operators.fnArray).toEqual([OPS.setFont, OPS.moveText, OPS.showText]);
});

it('a form that is placed again takes the colour and the colour space of each place', async () => {
  const drawn = (isRepeated: boolean) =>
    openGenerated((pdf, context) => {
      const body = '-5 -5 5 10 re f 0 1 1 sc 0 -5 5 10 re f';
      const places = ['1 0 0 rg', '0 1 0 rg', '0 0 1 rg', '1 0 1 rg', '/Swapped cs 1 0 0 sc', '1 1 0 rg'].map(
        (colour, index) => `q ${colour} 1 0 0 1 ${20 + 30 * index} 99 cm ${isRepeated ? '/Dot Do' : body} Q`,
      );
      const Swapped = [
        'CalRGB',
        { WhitePoint: [0.95, 1, 1.09], Matrix: [0.18, 0.07, 0.95, 0.41, 0.21, 0.02, 0.36, 0.72, 0.12] },
      ];
      const Resources = { XObject: { Dot: form(context, body) }, ColorSpace: { Swapped } };
      addPage(pdf, { contents: places.join('\n'), entries: { Resources } });
    }).then((book) => pictureOf(book, 300));
  const repeated = await drawn(true);
  expect(colourAt(repeated, 107, 201)).toEqual([255, 0, 255]);
  expect(differenceOf(repeated, await drawn(false))).toBe(0);
});

it.each([
  ['a fill', '-20 -20 40 40 re f'],
  ['a wide line', '-8 0 m 8 0 l S'],
  ['a moved fill', '1 0 0 1 0 12 cm -4 -4 8 8 re f'],
])('a form still clips %s that leaves its box', async (_, body) => {
  const book = await openGenerated((pdf, context) => {
    const Resources = { XObject: { Dot: form(context, body) } };
    addPage(pdf, { contents: '40 w 1 0 0 1 150 150 cm /Dot Do', entries: { Resources } });
  });
  const picture = await pictureOf(book, 300);
  expect([141, 138].map((y) => colourAt(picture, 150, y)[0])).toEqual([0, 255]);
});

it('a page with too many instructions is over the limit, and the next is drawn', async () => {
  const book = await openGenerated((pdf, context) => {
    const Many = form(context, '1 w 2 w '.repeat(200));
    const Most = form(context, '/Many Do '.repeat(200), { Resources: { XObject: { Many } } });
    addPage(pdf, { contents: '/Most Do '.repeat(10_000), entries: { Resources: { XObject: { Most } } } });
    addPage(pdf, { contents: '0 0 300 300 re f' });
  });
  await expect(pictureOf(book, 30)).rejects.toMatchObject({ code: 'over-limit' });
  const next = { sheet: 1, size: { width: 1, height: 1 }, region: { x: 0, y: 0, w: 1, h: 1 } };
  expect((await book.draw(next, new AbortController().signal)).data[0]).toBe(0);
});
