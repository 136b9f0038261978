import { clamp, letterSpacedGaps, median, type Size, type Word } from '@reader/pages';
import { alongFrom, type Font, type Glyph, sharesLine } from './glyphs.ts';
import { inReadingOrder, RIGHT_TO_LEFT } from './right-to-left.ts';

/** These are in ems. A change of font or baseline brings a little space with it, which parts no words. */
const NARROWEST_SPACE = { inOneFont: 0.115, betweenFonts: 0.18 };
/** Typesetters put a space after a ligature and take it back. Within this, it parts no words. */
const NO_GAP = 0.03;
/** A stacked index steps back by about one letter. A longer step starts another word. */
const STEP_BACK = 1;

const NOTHING_PRINTED = /^[\s\p{Cc}]+$/u;
const INVISIBLE = /^[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]$/;
/** Shapes that stand for plain letters: ligatures, joined Arabic forms, and the signs for micro and ohm. */
const SHAPE = /[\u00B5\u2126\uFB00-\uFDFF\uFE70-\uFEFC]/;
const SHAPES = new RegExp(SHAPE, 'g');

const plainShape = (shape: string): string => shape.normalize('NFKC');

/** Many files map every hyphen to the soft one. A browser's unused one is a blank that the next glyph covers. */
const isPrinted = (hyphen: Glyph, next: Glyph | undefined): boolean =>
  hyphen.width > 0.1 * hyphen.em && !(next && sharesLine(hyphen, next) && alongFrom(hyphen, next) < hyphen.width / 2);

/** Leaves out spaces and control codes, and notes them on the glyph that follows. */
export function printedOf(glyphs: readonly Glyph[]): Glyph[] {
  let followsSpace = false;
  return glyphs.filter((glyph, at) => {
    const { text } = glyph;
    if (text <= ' ' || text > '~') {
      if (text === '\u00AD' && isPrinted(glyph, glyphs[at + 1])) glyph.text = '-';
      else if (INVISIBLE.test(text) || NOTHING_PRINTED.test(text)) {
        followsSpace ||= glyph.followsSpace || /[^\S\uFEFF]/.test(text);
        return false;
      }
    }
    glyph.followsSpace ||= followsSpace;
    followsSpace = false;
    return true;
  });
}

const isSameType = (a: Glyph, b: Glyph): boolean => a.font === b.font && Math.abs(a.em - b.em) < 0.05 * a.em;

/** For each glyph, whether a word starts with it. */
function wordStarts(line: readonly Glyph[], isRightToLeft: boolean): boolean[] {
  const gaps = [Infinity];
  const starts = [true];
  let spacedOut = 0;
  let mayBeSpacedOut = false;
  for (let at = 1; at < line.length; at++) {
    const [last, glyph] = [line[at - 1]!, line[at]!];
    // A space may be set in either size, but an index is much smaller than any that it would be.
    const em = Math.max(Math.min(last.em, glyph.em), 0.8 * Math.max(last.em, glyph.em));
    const gap = (alongFrom(last, glyph) - last.width) / em;
    const least = isSameType(last, glyph) ? NARROWEST_SPACE.inOneFont : NARROWEST_SPACE.betweenFonts;
    const isSpace =
      glyph.followsSpace && (Math.abs(gap) > NO_GAP || (last.text.length === last.count && last.text < '\uFB00'));
    gaps.push(gap);
    starts.push(isSpace || gap > least || gap < -STEP_BACK);
    spacedOut = gap > NO_GAP && last.count + glyph.count === 2 ? spacedOut + 1 : 0;
    mayBeSpacedOut ||= spacedOut >= 2 && starts[at]!;
  }
  if (mayBeSpacedOut && !isRightToLeft) {
    // Variables and their operators come from several fonts, and a heading from one.
    const letters = line.map(({ text, font, em, count, followsSpace }, at) => ({
      text,
      gap:
        gaps[at]! > NO_GAP &&
        (font !== line[at - 1]?.font || count + line[at - 1]!.count > 2 || em > 1.1 * line[at - 1]!.em)
          ? Infinity
          : gaps[at]!,
      followsSpace,
    }));
    for (const at of letterSpacedGaps(letters)) starts[at] = false;
  }
  return starts;
}

/** A font may be embedded in several subsets, each with a prefix of its own. Fonts of bitmaps have no name. */
const faceOf = ({ name, isType3Font }: Font): string => (isType3Font ? '' : name.slice(name.indexOf('+') + 1));

interface FontFacts {
  face: string;
  isFixedPitch: boolean;
  above: number;
  below: number;
}

/** In ems from the baseline. Fonts state wild ascents and descents, and TeX's large brackets hang from theirs. */
function extentOf(font: Font): { above: number; below: number } {
  if (font.vertical) return { above: 0.5, below: 0.5 };
  if (/CMEX|MathExtension|[tp]xex/i.test(font.name)) return { above: 0, below: 1.2 };
  return { above: clamp(font.ascent || 0, 0.78, 0.95), below: clamp(Math.abs(font.descent || 0), 0.22, 0.3) };
}

/** pdf.js's own flag also counts the default width, which a subset of a CID font leaves at one em. */
function hasFixedPitch({ widths }: Font): boolean {
  const used = Object.values(widths).filter((width) => !!width) as number[];
  const usual = median(used);
  return used.filter((width) => Math.abs(width - usual) < 0.005 * usual).length >= 0.95 * used.length;
}

const fontFacts = new WeakMap<Font, FontFacts>();

function factsOf(font: Font): FontFacts {
  let facts = fontFacts.get(font);
  if (!facts)
    fontFacts.set(font, (facts = { face: faceOf(font), isFixedPitch: hasFixedPitch(font), ...extentOf(font) }));
  return facts;
}

function wordOf(glyphs: readonly Glyph[], { width: sheetWidth, height: sheetHeight }: Size): Word {
  let text = '';
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { text: letters, x, y, dx, dy, width, em, font } of glyphs) {
    const extent = factsOf(font);
    const above = em * extent.above;
    const below = em * extent.below;
    text += letters;
    left = Math.min(left, x + Math.min(0, dx * width) + Math.min(dy * above, -dy * below));
    right = Math.max(right, x + Math.max(0, dx * width) + Math.max(dy * above, -dy * below));
    top = Math.min(top, y + Math.min(0, dy * width) + Math.min(-dx * above, dx * below));
    bottom = Math.max(bottom, y + Math.max(0, dy * width) + Math.max(-dx * above, dx * below));
  }
  const { face, isFixedPitch } = factsOf(glyphs[(glyphs.length - 1) >> 1]!.font);
  return {
    text: (SHAPE.test(text) ? text.replace(SHAPES, plainShape) : text).trim(),
    rect: {
      x: left / sheetWidth,
      y: top / sheetHeight,
      w: (right - left) / sheetWidth,
      h: (bottom - top) / sheetHeight,
    },
    endsLine: false,
    face,
    isFixedPitch,
  };
}

/** Files draw a Hebrew or Arabic line in any order, so only the places of its glyphs count. */
function rightToLeftWords(drawn: readonly Glyph[]): Glyph[][] {
  const middleOf = (glyph: Glyph): number => alongFrom(drawn[0]!, glyph) + glyph.width / 2;
  const line = drawn.toSorted((a, b) => middleOf(a) - middleOf(b));
  const isDrawnFromTheLeft = line.every((glyph, at) => glyph === drawn[at]);
  if (!isDrawnFromTheLeft) for (const glyph of line) glyph.followsSpace = false;
  const starts = wordStarts(line, true);
  const words: Glyph[][] = [[]];
  for (const letter of inReadingOrder(line.flatMap((glyph, at) => (starts[at] ? [{ text: ' ' }, glyph] : [glyph])))) {
    if ('font' in letter) words.at(-1)!.push(letter);
    else words.push([]);
  }
  return words.filter((word) => word.length > 0);
}

function leftToRightWords(line: readonly Glyph[]): Glyph[][] {
  const words: Glyph[][] = [];
  wordStarts(line, false).forEach((starts, at) => (starts ? words.push([line[at]!]) : words.at(-1)!.push(line[at]!)));
  return words;
}

/** Each word has a box as wide as its own glyphs. */
export function wordsIn(line: readonly Glyph[], sheet: Size): Word[] {
  const isRightToLeft = line.some(({ text }) => text >= '\u0590' && RIGHT_TO_LEFT.test(text));
  const words = (isRightToLeft ? rightToLeftWords : leftToRightWords)(line).map((glyphs) => wordOf(glyphs, sheet));
  const spelt = words.filter(({ text }) => text !== '');
  if (spelt.length > 0) spelt.at(-1)!.endsLine = true;
  return spelt;
}
