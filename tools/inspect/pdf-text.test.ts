// Each way in which a PDF's glyphs differ from the words that a person sees.
import { copyText, legibilityOf, readWords } from '@reader/pages';
import { PDFDocument, PDFName, StandardFonts } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { sourceOf } from './generated-pdf.ts';
import { openPdf } from './pdf.ts';

const SIZE = { width: 600, height: 400 };
/** Computer Modern's, in thousandths of an em, where they are not 500. */
const WIDTHS: Record<string, number> = { i: 278, l: 278, t: 389, e: 444, f: 306, '.': 278 };

interface FontPlan {
  widths?: Record<string, number>;
  /** By code. */
  map?: Record<string, string>;
  /** The font is measured in pixels, and set at size 1. */
  inPixels?: boolean;
}

const hex = (text: string, digits = 4) =>
  text
    .split('')
    .map((unit) => unit.charCodeAt(0).toString(16).padStart(digits, '0'))
    .join('');
const actual = (text: string, drawn: string) => `/Span <</ActualText <feff${hex(text)}>>> BDC ${drawn} EMC`;

/** One page. /T is Times, and /F a font of bitmaps, as dvips makes, with the codes that the page uses. */
async function read(content: string, plan: FontPlan = {}, form = ''): Promise<string> {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const page = pdf.addPage([SIZE.width, SIZE.height]);
  const codes = [...Array(256).keys()];
  const widthOf = (text: string) =>
    text !== ' ' && content.includes(text) ? (plan.widths?.[text] ?? WIDTHS[text] ?? 500) : 0;
  const pairs = Object.entries(plan.map ?? {}).map(([code, text]) => `<${hex(code, 2)}> <${hex(text)}>`);
  const map = `begincmap 1 begincodespacerange <00> <ff> endcodespacerange ${pairs.length} beginbfchar ${pairs.join(' ')} endbfchar endcmap`;
  const unit = plan.inPixels ? 0.01 : 0.001;
  const blank = context.register(context.stream('500 0 d0'));
  const Font = {
    T: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Times-Roman', Encoding: 'WinAnsiEncoding' },
    F: {
      Type: 'Font',
      Subtype: 'Type3',
      FontMatrix: [unit, 0, 0, unit, 0, 0],
      FontBBox: [0, -200, 1000, 800],
      FirstChar: 0,
      LastChar: 255,
      Widths: codes.map((code) => widthOf(String.fromCharCode(code))),
      Encoding: { Differences: [0, ...codes.map((code) => `a${code}x`)] },
      CharProcs: Object.fromEntries(codes.map((code) => [`a${code}x`, blank])),
      ToUnicode: plan.map && context.register(context.stream(map)),
    },
  };
  const X = context.register(context.stream(form, { Subtype: 'Form', BBox: [0, 0, 600, 400] }));
  page.node.set(PDFName.of('Resources'), context.obj({ Font, XObject: { X } }));
  const start = `BT /F ${plan.inPixels ? 1 : 10} Tf 14 TL 40 350 Td `;
  page.node.set(
    PDFName.of('Contents'),
    context.register(context.stream(Buffer.from(`${start}${content} ET`, 'latin1'))),
  );
  const book = await openPdf(sourceOf(await pdf.save()));
  return copyText(readWords(await book.words(0), SIZE));
}

/** As TeX sets text: a gap for each space, and ⟨ for a step back over an accent. */
const tex = (text: string) =>
  `[(${text.replace(/\\/g, '\\\\').replaceAll(' ', ')-333(').replaceAll('⟨', ')500(')})] TJ`;

it('tells a face of fixed pitch by the widths of its glyphs', async () => {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([SIZE.width, SIZE.height]);
  for (const [at, name] of [StandardFonts.Courier, StandardFonts.TimesRoman, StandardFonts.Helvetica].entries())
    page.drawText('while', { font: await pdf.embedFont(name), x: 40, y: 350 - 40 * at });
  const words = await (await openPdf(sourceOf(await pdf.save()))).words(0);
  expect(words.map(({ isFixedPitch }) => isFixedPitch)).toEqual([true, false, false]);
});

describe('accents drawn as glyphs of their own', () => {
  const map = { '1': '¨', '2': '´', '3': '˝', '4': 'ˇ', '5': '¸', '6': 'ı', '7': 'ˆ' };
  it.each([
    [tex('Schr1⟨odinger and Poincar2⟨e'), 'Schrödinger and Poincaré'],
    [tex('Erd3⟨os 4⟨Cech fac⟨5ade na1⟨6ve'), 'Erdős Čech façade naïve'],
    ['(vi) Tj 3 Ts [(2) 500] TJ 0 Ts [(7) 500 (at)] TJ', 'viất'],
    [tex('don2t a7b'), 'don´t aˆb'],
  ])('%s reads %s', async (content, wanted) => {
    expect(await read(content, { map })).toBe(wanted);
  });
});

describe('TeX’s codes in a font with no map', () => {
  it.each([false, true])('in the old layout (in pixels: %s)', async (inPixels) => {
    const content = tex('the \x0Crst o\x0Ece said \\\x0Bing" pages 3{5|G\x7F⟨odel Ma\x19');
    expect(
      await read(inPixels ? content.replace(/(333|500)\(/g, (_, step) => `${step}0(`) : content, {
        inPixels,
        widths: { '|': 1000, '\x0E': 833 },
      }),
    ).toBe('the first office said “ffing” pages 3–5—Gödel Maß');
  });

  it('in the Cork layout', async () => {
    const content = tex('the \x1Crst o\x1Ece said \x10\x1Dow\x11 pages 3\x155\x16gro\xFF and {sets} with \xAAuk');
    expect(await read(content)).toBe('the first office said “flow” pages 3–5—groß and {sets} with łuk');
  });

  it('are left alone in a typewriter font', async () => {
    const widths = { i: 500, l: 500, t: 500 };
    expect(await read(tex('while{ala|"title\\n"'), { widths })).toBe('while{ala|"title\\n"');
  });

  it('are not guessed at where the upper half is another alphabet', async () => {
    const text = await read(tex('\xD2\xE5\xEE\xF0\xE5\xEC\xE0 \x16 \xF7\xE0\xE9\xED\xE8\xEA\xE0\xFF'));
    expect([text, legibilityOf(text)]).toEqual(['Òåîðåìà — ÷àéíèêàÿ', 'garbled']);
  });
});

describe('soft hyphens', () => {
  const map = { '~': '\u00AD', _: ' ' };
  it('are hyphens where they are printed', async () => {
    expect(await read("(part_12~34_tempe~) Tj (rature) '", { map })).toBe('part 12-34 temperature');
  });

  it('are nothing where the next letter covers them', async () => {
    expect(await read(`(deriva) Tj ${actual('\u00AD', '(_) Tj')} [500 (tive)] TJ`, { map })).toBe('derivative');
  });
});

it.each([
  ['a reordered syllable', `${actual('कि', '(12) Tj')} (3) Tj`, 'किक'],
  ['a phrase', `(see_) Tj ${actual('two words', '(XXXXXX) Tj')}`, 'see two words'],
  ['a word that is spelt otherwise when broken', actual('Zucker', "(Zuk-) Tj (ker) '"), 'Zucker'],
  ['nested spans', actual('outer', `/P BMC ${actual('inner', '(X) Tj')} EMC (Y) Tj`), 'outer'],
  ['an ornament', `(an) Tj ${actual('', '[-300 (XYZ)] TJ')} [-300 (end)] TJ`, 'an end'],
])('/ActualText stands for %s', async (_, content, wanted) => {
  expect(await read(content, { map: { '1': 'ि', '2': 'क', '3': 'क', _: ' ' } })).toBe(wanted);
});

it.each([
  ['each letter', '[(b) 470 (b) 30 (o) 470 (o) 30 (o) 470 (o) 30 (k) 470 (k)] TJ', 'book'],
  ['a word, thrice', '(a ) Tj [(book) 1980 (book) 2040 (book) (, still)] TJ', 'a book, still'],
  ['whole lines, later', "(all well) Tj (and good) ' 0.4 14.3 Td (all well) Tj (and good) '", 'all well and good'],
])('bold that prints %s over again reads once', async (_, content, wanted) => {
  expect(await read(`/T 10 Tf ${content}`)).toBe(wanted);
});

it.each([
  ['3 Tc (CHAPTER ONE) Tj', 'CHAPTER ONE'],
  [
    '[(T) -130 (A) -60 (B) -130 (L) -130 (E) -500 (O) -130 (F) -500 (S) -130 (U) -130 (M) -130 (S)] TJ',
    'TABLE OF SUMS',
  ],
  ['(T H E   E N D) Tj', 'THE END'],
  ['(so the ) Tj 2 Tc (theorem) Tj 0 Tc (  holds) Tj', 'so the theorem holds'],
  ['(let a b c d and x y z be so) Tj', 'let a b c d and x y z be so'],
  ['(1 2 3 4 5) Tj', '1 2 3 4 5'],
])('letter spacing: %s reads %s', async (content, wanted) => {
  expect(await read(`/T 10 Tf ${content}`)).toBe(wanted);
});

describe('right-to-left lines, drawn from the left', () => {
  const map = { m: 'م', L: 'لا', s: 'س', F: '\uFEFC', k: 'ك', '+': '\u064E', _: ' ', '[': '(', ']': ')' };
  it.each([
    ['(mLs) Tj', 'سلام'],
    ['(mFs) Tj', 'سلام'],
    ['(k+s) Tj', 'سَك'],
    ['(ks_12.5_mLs) Tj', 'سلام 12.5 سك'],
    ['(ks_DVD_2_mLs) Tj', 'سلام DVD 2 سك'],
    ['([ks]_mLs) Tj', 'سلام (سك)'],
    ['(a_word_of_ks_mLs_in_a_great_deal_of_it) Tj', 'a word of سلام سك in a great deal of it'],
  ])('%s reads %s', async (content, wanted) => {
    expect(await read(content, { map, widths: { '+': 0 } })).toBe(wanted);
  });
});

it('reads a form each time that it is drawn', async () => {
  const form = 'BT /T 10 Tf 40 300 Td (again) Tj ET';
  expect(await read('ET /X Do 1 0 0 1 0 -20 cm /X Do BT', {}, form)).toBe('again again');
});
