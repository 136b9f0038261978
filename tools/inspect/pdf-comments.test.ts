import { PDFHexString, PDFString } from 'pdf-lib';
import { expect, it } from 'vitest';
import { addPage, colourAt, openGenerated, pictureOf } from './generated-pdf.ts';

const says = (text: string, author?: string) => ({
  Contents: PDFHexString.fromText(text),
  T: author === undefined ? undefined : PDFHexString.fromText(author),
});
const note = (left: number) => ({ Subtype: 'Text', Rect: [left, 200, left + 22, 222], C: [1, 0, 0] });

it('draws a highlight, and a note that has no look of its own, but not a hidden one', async () => {
  const book = await openGenerated((pdf) => {
    const QuadPoints = [10, 290, 90, 290, 10, 280, 90, 280];
    const highlight = { Subtype: 'Highlight', Rect: [10, 280, 90, 290], QuadPoints, C: [0, 1, 0] };
    addPage(pdf, {
      contents: '',
      entries: { Annots: [highlight, note(100), { ...note(200), F: 2, ...says('Hidden') }] },
    });
  });
  const picture = await pictureOf(book, 300);
  expect([colourAt(picture, 50, 15), colourAt(picture, 117, 91), colourAt(picture, 217, 91)]).toEqual([
    [0, 255, 0],
    [255, 0, 0],
    [255, 255, 255],
  ]);
  expect(await book.links(0)).toEqual([]);
});

it('reads each comment on every line that it covers, with its replies', async () => {
  const book = await openGenerated((pdf, context) => {
    const add = (entries: object) => context.register(context.obj(entries as never));
    const QuadPoints = [150, 300, 300, 300, 150, 270, 300, 270, 0, 270, 75, 270, 0, 240, 75, 240];
    const first = add({ Subtype: 'Underline', Rect: [0, 240, 300, 300], QuadPoints, ...says('Почему?\r<b>', 'Ann') });
    const reply = add({ ...note(0), IRT: first, ...says('Because', 'Bo') });
    const RC = PDFString.of('<body xmlns="http://www.w3.org/1999/xhtml"><p>In <b>rich</b> text</p></body>');
    const circle = context.nextRef();
    context.assign(circle, context.obj({ ...note(200), IRT: circle, ...says('Itself') }));
    const Annots = [
      reply,
      first,
      add({ ...note(0), IRT: reply, ...says('Thanks', 'Ann') }),
      add({ ...note(0), IRT: first, State: PDFString.of('Accepted'), ...says('Accepted set by Bo') }),
      add({ Subtype: 'Popup', Rect: [0, 0, 99, 99], Parent: first }),
      add({ ...note(100), RC }),
      circle,
    ];
    addPage(pdf, { contents: '', entries: { Annots } });
  });
  const comments = [
    { author: 'Ann', text: 'Почему?\n<b>' },
    { author: 'Bo', text: 'Because' },
    { author: 'Ann', text: 'Thanks' },
  ];
  const near = (...values: number[]) => values.map((value) => expect.closeTo(value));
  const links = await book.links(0);
  expect(links.map(({ target }) => target)).toEqual([
    { comments },
    { comments },
    { comments: [{ author: '', text: 'In rich text' }] },
    { comments: [{ author: '', text: 'Itself' }] },
  ]);
  expect(links.slice(0, 2).map(({ rect: { x, y, w, h } }) => [x, y, w, h])).toEqual([
    near(0.5, 0, 0.5, 0.1),
    near(0, 0.1, 0.25, 0.1),
  ]);
});
