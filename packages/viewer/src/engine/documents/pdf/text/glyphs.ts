import { chain, type Matrix, type Size } from '@reader/pages';

/** What is read of pdf.js's fonts. */
export interface Font {
  name: string;
  ascent?: number;
  descent?: number;
  vertical?: boolean;
  composite?: boolean;
  isType3Font?: boolean;
  /** By code, in the font's own units. */
  widths: Record<number, number | undefined>;
  /** Glyph names, by code. */
  differences?: Map<number, string>;
  /** It has `firstChar` where pdf.js knows no map and takes each code for a character. */
  toUnicode?: { has(code: number): boolean; get(code: number): unknown; firstChar?: number };
  charsToGlyphs(codes: string): { unicode: string; width: number; vmetric?: number[]; isSpace: boolean }[];
}

/** The text state of the PDF specification, as pdf.js keeps it. */
interface TextState {
  font: Font;
  fontSize: number;
  fontMatrix: Matrix;
  ctm: Matrix;
  textMatrix: Matrix;
  charSpacing: number;
  wordSpacing: number;
  textHScale: number;
  textRise: number;
  translateTextMatrix(x: number, y: number): void;
}

/** Marked content whose glyphs stand for `text`. */
export interface Span {
  text: string;
}

/** Lengths are in points of the sheet as it is shown, from its top left. */
export interface Glyph {
  text: string;
  /** Its byte in a font of single bytes, and otherwise -1. */
  code: number;
  font: Font;
  span: Span | null;
  /** Where it starts, on the baseline. */
  x: number;
  y: number;
  /** The direction of its line, one point long. */
  dx: number;
  dy: number;
  width: number;
  em: number;
  /** The file draws a space before it. */
  followsSpace: boolean;
  /** The string that it was drawn in, and its place there. Plain letters that follow each other are one glyph at first. */
  codes: string;
  at: number;
  count: number;
}

export const UNKNOWN = '\uFFFD';

const NEEDS_NEIGHBOURS = /[\p{M}\u0590-\u08FF\uF730-\uF77A\uFB1D-\uFEFC]/u;
const COMPUTER_MODERN = /^(?:[A-Z]{6}\+)?CM/i;
/** The usual width of a letter, in ems. */
const LETTER_WIDTH = 0.52;
const usualWidths = new WeakMap<Font, number>();

/** A font of bitmaps is often measured in pixels and set at "size 1". Its letters' widths tell its true size. */
function emsInUnit({ font, fontMatrix }: TextState): number {
  if (!font.isType3Font) return 1;
  if (!usualWidths.has(font)) {
    const widths = (Object.values(font.widths).filter(Boolean) as number[]).sort((a, b) => a - b);
    usualWidths.set(font, widths[widths.length >> 1] ?? 0);
  }
  const usual = Math.abs(usualWidths.get(font)! * fontMatrix[0]);
  return usual === 0 || (usual > 0.2 && usual < 1.3) ? 1 : usual / LETTER_WIDTH;
}

/** Where a map gives a glyph no letters, or leaves it out, pdf.js takes its number for a character. */
function mappedText({ toUnicode }: Font, code: number, given: string): string {
  if (given.charCodeAt(0) !== code || !toUnicode || toUnicode.firstChar !== undefined) return given;
  const mapped = toUnicode.get(code);
  if (mapped === undefined) return code <= 0x20 ? given : UNKNOWN;
  return mapped === '' ? '' : given;
}

/** Latin, Greek and Cyrillic letters and common signs, which take nothing from their neighbours. */
const isPlain = (unit: number): boolean =>
  (unit > 0x20 && unit < 0x7f) ||
  (unit >= 0xc0 && unit < 0x2b0) ||
  (unit >= 0x386 && unit < 0x483) ||
  (unit >= 0x2010 && unit < 0x2028);

/** Takes apart the letters that were collected as one. */
export function singleGlyphsOf(glyph: Glyph): Glyph[] {
  const { font, codes, at, count, dx, dy } = glyph;
  if (count === 1) return [glyph];
  const letters = font.charsToGlyphs(codes).slice(at, at + count);
  const scale = glyph.width / letters.reduce((sum, { width }) => sum + width, 0);
  let along = 0;
  return letters.map(({ unicode: text, width: units }, next): Glyph => {
    const x = glyph.x + dx * along;
    const y = glyph.y + dy * along;
    const width = units * scale;
    const code = font.composite ? -1 : codes.charCodeAt(at + next);
    const followsSpace = glyph.followsSpace && next === 0;
    along += width;
    return {
      text,
      code,
      font,
      span: null,
      x,
      y,
      dx,
      dy,
      width,
      em: glyph.em,
      followsSpace,
      codes,
      at: at + next,
      count: 1,
    };
  });
}

/** Collects a page's glyphs in the order drawn. Our patch has pdf.js call it as it interprets the page. */
export class GlyphReader {
  readonly glyphs: Glyph[] = [];
  /** Some glyph is a mark, has no letters of its own, or runs from the right, so each must be seen by itself. */
  isIntricate = false;
  readonly #toShown: Matrix;
  readonly #size: Size;
  /** For each open level of marked content, the outermost span that has a text of its own. */
  readonly #spans: (Span | null)[] = [];
  #followsSpace = false;
  #ctm: Matrix | null = null;
  #userToShown: Matrix;

  constructor(toShown: Matrix, size: Size) {
    this.#toShown = this.#userToShown = toShown;
    this.#size = size;
  }

  beginSpan(text: string | null): void {
    this.#spans.push(this.#spans.at(-1) ?? (text === null ? null : { text }));
  }

  endSpan(): void {
    this.#spans.pop();
  }

  /** Takes one string of codes, and moves the pen past it and on by `extraSpacing`. */
  show(state: TextState, codes: string, extraSpacing: number): void {
    const { font, fontSize, textHScale, textRise, charSpacing, wordSpacing, ctm, textMatrix: m } = state;
    if (ctm !== this.#ctm) this.#userToShown = chain((this.#ctm = ctm), this.#toShown);
    // This runs for every kerned pair of a TeX page, so the matrices are multiplied in place.
    const u = this.#userToShown;
    const [a, b] = [m[0] * u[0] + m[1] * u[2], m[0] * u[1] + m[1] * u[3]];
    const [c, d] = [m[2] * u[0] + m[3] * u[2], m[2] * u[1] + m[3] * u[3]];
    const startX = m[4] * u[0] + m[5] * u[2] + u[4] + c * textRise;
    const startY = m[4] * u[1] + m[5] * u[3] + u[5] + d * textRise;
    const stepX = font.vertical ? -c : a * textHScale;
    const stepY = font.vertical ? -d : b * textHScale;
    const step = Math.sqrt(stepX * stepX + stepY * stepY);
    const em = (Math.abs(((a * d - b * c) * fontSize) / Math.sqrt(a * a + b * b)) || 0) * emsInUnit(state);
    // Recognition programs write right-to-left words in a mirror.
    const isMirrored = !font.vertical && (a * d - b * c) * textHScale > 0 && stepX * fontSize < -Math.abs(stepY);
    const sign = fontSize < 0 !== isMirrored ? -1 : 1;
    const [dx, dy] = [(sign * stepX) / step, (sign * stepY) / step];
    const scale = state.fontMatrix[0] * fontSize;
    const span = this.#spans.at(-1) ?? null;
    const shown = font.charsToGlyphs(codes);
    const isWide = codes.length === 2 * shown.length;
    const isMapped = !font.isType3Font && (!font.composite || font.toUnicode?.firstChar === undefined);
    const mayJoin = isMapped && !span && charSpacing === 0 && !isMirrored && !font.vertical;
    // TeX's stroke for ł lies at the code of a space, in fonts that draw no spaces.
    const drawsSpaces = !font.isType3Font && !COMPUTER_MODERN.test(font.name);
    let pen = 0;
    let open: Glyph | null = null;
    for (let at = 0; at < shown.length; at++) {
      const { unicode, width: units, vmetric, isSpace } = shown[at]!;
      const text = isWide
        ? mappedText(font, codes.charCodeAt(2 * at) * 256 + codes.charCodeAt(2 * at + 1), unicode)
        : unicode;
      const advance = (font.vertical ? -(vmetric?.[0] ?? -units) : units) * scale;
      const start = isMirrored ? pen + advance : pen;
      const x = startX + stepX * start;
      const y = startY + stepY * start;
      const width = Math.abs(advance * step);
      const spacing = charSpacing + (isSpace ? wordSpacing : 0);
      pen += advance + (font.vertical ? -spacing : spacing);
      const last: Glyph | null = open;
      open = null;
      if (text === ' ' && !span && drawsSpaces) this.#followsSpace = true;
      else if (em > 0 && step > 0 && this.#isOnSheet(x + (dx * width) / 2, y + (dy * width) / 2)) {
        const code = font.composite ? -1 : codes.charCodeAt(at);
        const unit = text.charCodeAt(0);
        const isSure = isMapped && width > 0 && (unit !== code || font.toUnicode?.has(code) === true);
        const joins = mayJoin && isSure && !isSpace && text.length === 1 && isPlain(unit);
        if (joins && last) {
          last.text += text;
          last.width += width;
          last.count++;
          open = last;
          continue;
        }
        this.isIntricate ||= !isSure || span !== null || (!joins && NEEDS_NEIGHBOURS.test(text));
        const followsSpace = this.#followsSpace;
        this.glyphs.push({ text, code, font, span, x, y, dx, dy, width, em, followsSpace, codes, at, count: 1 });
        this.#followsSpace = false;
        if (joins) open = this.glyphs.at(-1)!;
      }
    }
    if (font.vertical) state.translateTextMatrix(0, -pen - extraSpacing);
    else state.translateTextMatrix((pen + extraSpacing) * textHScale, 0);
  }

  #isOnSheet(x: number, y: number): boolean {
    return x >= 0 && y >= 0 && x <= this.#size.width && y <= this.#size.height;
  }
}

/** How far `other` starts from the start of `glyph`, along its line. */
export const alongFrom = (glyph: Glyph, other: Glyph): number =>
  (other.x - glyph.x) * glyph.dx + (other.y - glyph.y) * glyph.dy;

/** How far the baseline of `other` lies above that of `glyph`. */
export const riseFrom = (glyph: Glyph, other: Glyph): number =>
  (other.x - glyph.x) * glyph.dy - (other.y - glyph.y) * glyph.dx;

/** In ems. A smaller step off the line is a subscript or a superscript. */
const NEW_LINE = 0.7;

export const sharesLine = (glyph: Glyph, other: Glyph): boolean =>
  glyph.dx * other.dx + glyph.dy * other.dy > 0.9 &&
  Math.abs(riseFrom(glyph, other)) < NEW_LINE * Math.max(glyph.em, other.em);

/** Runs of glyphs that follow each other on one line. */
export function linesOf(glyphs: readonly Glyph[]): Glyph[][] {
  const lines: Glyph[][] = [];
  let start = 0;
  for (let at = 1; at <= glyphs.length; at++) {
    if (at < glyphs.length && sharesLine(glyphs[at - 1]!, glyphs[at]!)) continue;
    lines.push(glyphs.slice(start, at));
    start = at;
  }
  return lines;
}
