// For tests: letters in fonts that the file does not embed, and how they should look.
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import type { Picture } from '@reader/pages';
import { type PDFContext, PDFString } from 'pdf-lib';
import { pdfDataFiles } from '../build/pdf-data.ts';
import { addPage, generatePdf, PAGE_SIDE } from './generated-pdf.ts';

/** With each one's name in the Adobe Glyph List, and its number in Arial. */
const LETTERS = [
  ['g', 'g', 74],
  ['ř', 'rcaron', 284],
  ['Ő', 'Ohungarumlaut', 279],
  ['Ж', 'afii10024', 576],
  ['ё', 'afii10071', 634],
  ['λ', 'lambda', 540],
  ['Ξ', 'uni039E', 516],
] as const;
const SIZE = 36;

const hex = (value: number): string => value.toString(16).padStart(4, '0');

export type Addressing = 'names' | 'glyph numbers' | 'mapped glyph numbers';

function fontOf(context: PDFContext, BaseFont: string, addressing: Addressing): object {
  const FontDescriptor = { Type: 'FontDescriptor', FontName: BaseFont, Flags: 32 };
  if (addressing === 'names') {
    const Encoding = { Differences: [65, ...LETTERS.map(([, name]) => name)] };
    return {
      Type: 'Font',
      Subtype: 'TrueType',
      BaseFont,
      FontDescriptor,
      Encoding,
      FirstChar: 65,
      Widths: LETTERS.map(() => 0),
    };
  }
  const CIDSystemInfo = { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 };
  const DescendantFonts = [{ Type: 'Font', Subtype: 'CIDFontType2', BaseFont, FontDescriptor, CIDSystemInfo }];
  const pairs = LETTERS.map(([letter], at) => `<${hex(65 + at)}> <${hex(letter.charCodeAt(0))}>`).join(' ');
  const map = `1 begincodespacerange <0000> <ffff> endcodespacerange ${LETTERS.length} beginbfchar ${pairs} endbfchar`;
  const ToUnicode = addressing === 'mapped glyph numbers' ? context.register(context.stream(map)) : undefined;
  return { Type: 'Font', Subtype: 'Type0', BaseFont, Encoding: 'Identity-H', DescendantFonts, ToUnicode };
}

const leftOf = (at: number): number => 10 + 40 * at;
const baselineOf = (line: number): number => 50 + 60 * line;

/** A line of letters for each font. */
export const fontlessPdf = (names: string[], addressing: Addressing): Promise<Uint8Array> =>
  generatePdf((pdf, context) => {
    const codeOf = (at: number): string =>
      addressing === 'glyph numbers' ? hex(LETTERS[at]![2]) : hex(65 + at).slice(addressing === 'names' ? 2 : 0);
    const letters = names.flatMap((_, line) =>
      LETTERS.map(
        (_, at) => `BT /F${line} ${SIZE} Tf ${leftOf(at)} ${PAGE_SIDE - baselineOf(line)} Td <${codeOf(at)}> Tj ET`,
      ),
    );
    const Font = Object.fromEntries(names.map((name, line) => [`F${line}`, fontOf(context, name, addressing)]));
    addPage(pdf, { contents: letters.join('\n'), entries: { Resources: { Font } } as never });
  });

/** The same lines, drawn straight from a family's regular, bold, italic and bold italic files. */
export function lettersIn(family: string, side: number): Picture {
  const context = createCanvas(side, side).getContext('2d');
  context.fillStyle = '#fff';
  context.fillRect(0, 0, side, side);
  context.fillStyle = '#000';
  context.scale(side / PAGE_SIDE, side / PAGE_SIDE);
  ['400Regular', '700Bold', '400Regular_Italic', '700Bold_Italic'].forEach((style, line) => {
    GlobalFonts.registerFromPath(pdfDataFiles().get(`${family}_${style}.ttf`)!, `Only ${family} ${line}`);
    context.font = `${SIZE}px "Only ${family} ${line}"`;
    LETTERS.forEach(([letter], at) => context.fillText(letter, leftOf(at), baselineOf(line)));
  });
  return { data: context.getImageData(0, 0, side, side).data, width: side, height: side };
}

const styled =
  (...suffixes: string[]) =>
  (family: string) =>
    suffixes.map((suffix) => family + suffix);
const windowsNames = styled('', ',Bold', ',Italic', ',BoldItalic');

/** Names as files give them, in the order of `lettersIn`, with the family that stands in. */
export const FONT_NAMES: [family: string, names: string[]][] = [
  ['Arimo', styled('MT', '-BoldMT', '-ItalicMT', '-BoldItalicMT')('Arial')],
  ['Tinos', styled('MT', '-BoldMT', '-ItalicMT', '-BoldItalicMT')('TimesNewRomanPS')],
  ['Cousine', styled('MT', '-BoldMT', '-ItalicMT', '-BoldItalicMT')('CourierNewPS')],
  ['Arimo', styled('', '-Bold', '-Oblique', '-BoldOblique')('Helvetica')],
  ['Tinos', styled('-Roman', '-Bold', '-Italic', '-BoldItalic')('Times')],
  ['Cousine', styled('', '-Bold', '-Oblique', '-BoldOblique')('Courier')],
  ['Arimo', windowsNames('Arial')],
  ['Tinos', windowsNames('TimesNewRoman')],
  ['Cousine', windowsNames('CourierNew')],
];
