// Fonts with no Unicode map give bare codes. TeX's have a few fixed layouts, which the codes in use tell apart.
import { alongFrom, type Font, type Glyph, sharesLine, UNKNOWN } from './glyphs.ts';

type Layout = Map<number, string>;

const layoutOf = (...rows: [first: number, characters: string][]): Layout =>
  new Map(rows.flatMap(([first, characters]) => [...characters].map((text, at) => [first + at, text] as const)));

/** TeX's first layout, OT1, where it differs from ASCII. */
const KNUTH = layoutOf(
  [0x00, 'ΓΔΘΛΞΠΣΥΦΨΩﬀﬁﬂﬃﬄıȷ`´ˇ˘¯˚¸ßæœøÆŒØ\u0337'],
  [0x22, '”'],
  [0x27, '’'],
  [0x5c, '“]ˆ˙‘'],
  [0x7b, '–—˝˜¨'],
);
/** The lower half of T1, which the Cyrillic layouts share. */
const CORK = layoutOf([0x00, '`´ˆ˜¨˝˚ˇ˘¯˙¸˛‚‹›“”„«»–—\u200C₀ıȷﬀﬁﬂﬃﬄ'], [0x27, '’'], [0x60, '‘'], [0x7f, '-']);
const CORK_LATIN = new Map([
  ...CORK,
  ...layoutOf(
    [0x80, 'ĂĄĆČĎĚĘĞĹĽŁŃŇŊŐŔŘŚŠŞŤŢŰŮŸŹŽŻĲİđ§ăąćčďěęğĺľłńňŋőŕřśšşťţűůÿźžżĳ¡¿£'],
    [0xd7, 'Œ'],
    [0xf7, 'œ'],
    [0xff, 'ß'],
  ),
]);

/** A name such as `f_i` or `a.sc`, by Adobe's rules for glyph names. */
const SPELT_NAME = /^([A-Za-z](?:_[A-Za-z])*)(?:\.\w+)?$/;
/** Adobe's private codes for small capitals and old-style figures lie this far above the plain ones. */
const SMALL_CAPITALS = 0xf700;

const isAsciiLetter = (code: number): boolean => (code | 0x20) >= 0x61 && (code | 0x20) <= 0x7a;

/** Some converters name each bitmap after the ASCII character at its code, so those names prove nothing. */
const isBare = ({ font, code, text }: Glyph): boolean =>
  text.length === 1 && text.charCodeAt(0) === code && (font.isType3Font === true || !font.toUnicode?.has(code));

/** What one font draws on a page. */
interface Usage {
  glyphs: Glyph[];
  /** How many of them lie in words of three or more. Symbols and variables stand alone. */
  inWords: number;
  /** The codes that are drawn over the next glyph. */
  accents: Set<number>;
}

function usagesOf(glyphs: readonly Glyph[], fonts: ReadonlySet<Font>): Usage[] {
  const usages = new Map(
    [...fonts].map((font): [Font, Usage] => [font, { glyphs: [], inWords: 0, accents: new Set() }]),
  );
  let run = 0;
  glyphs.forEach((glyph, at) => {
    const [usage, last] = [usages.get(glyph.font), glyphs[at - 1]];
    if (!usage) return;
    const gap = last?.font === glyph.font && sharesLine(last, glyph) ? alongFrom(last, glyph) - last.width : Infinity;
    if (gap < -0.2 * glyph.em) usage.accents.add(last!.code);
    run = gap < 0.1 * glyph.em ? run + 1 : 1;
    if (run >= 3) usage.inWords += run === 3 ? 3 : 1;
    usage.glyphs.push(glyph);
  });
  return [...usages.values()];
}

/** Null unless the font sets words in one of TeX's layouts. */
function texLayoutOf({ glyphs, inWords, accents }: Usage): Layout | null {
  const { widths } = glyphs[0]!.font;
  const count = (test: (code: number) => boolean): number => glyphs.filter(({ code }) => test(code)).length;
  const [latin, upper] = [count(isAsciiLetter), count((code) => code >= 0x80)];
  if (inWords < 0.6 * glyphs.length || latin + upper < 0.4 * glyphs.length) return null;
  const letter = widths[0x61] || widths[0x6f] || widths[0x65] || widths[0xe0] || Infinity;
  const widthOf = (code: number): number => (widths[code] ?? 0) / letter;
  // A typewriter has no ligatures, and real braces and quotes.
  if ([0x69, 0x6c, 0x74].some((narrow) => widthOf(narrow) === 1)) return null;
  const has = (...codes: number[]): boolean => codes.some((code) => widthOf(code) > 0);
  const isAccent = (...codes: number[]): boolean => codes.some((code) => accents.has(code));
  const isDotless = has(0x10) && !has(0x11) && widthOf(0x10) < 0.7;
  const knuth =
    2 * Number(has(0x0b, 0x0c, 0x0d) || widthOf(0x0e) > 1.3 || widthOf(0x7c) > 1.5) +
    2 * Number(isAccent(0x12, 0x13, 0x14, 0x15, 0x16, 0x17, 0x20, 0x5e, 0x7d, 0x7e, 0x7f) || isDotless) +
    Number((has(0x7b) && !has(0x7d)) || (has(0x5c) && has(0x22)) || widthOf(0x19) > 0.8);
  const cork =
    3 * Number(upper > 0) +
    Number(has(0x1b, 0x1c, 0x1d, 0x1e, 0x1f)) +
    Number(has(0x10, 0x11, 0x12, 0x13, 0x14, 0x15, 0x16) && !isDotless);
  if (knuth >= Math.max(1, cork)) return KNUTH;
  if (cork === 0) return null;
  // Where the upper half holds a whole alphabet, which one is not known. Bare Latin-1 has spaces, and TeX has none.
  return upper < 0.4 * latin && !has(0x20) && !glyphs.some((glyph) => glyph.followsSpace) ? CORK_LATIN : CORK;
}

function spell(usage: Usage): void {
  const { glyphs, inWords } = usage;
  const { font } = glyphs[0]!;
  const controls = glyphs.filter(({ text }) => text < ' ' && !/\s/.test(text)).length;
  const layout = font.composite ? null : texLayoutOf(usage);
  // Words made of control codes are spelt in glyph numbers, which say nothing of their letters.
  const isNumbered =
    !layout && inWords > 0.6 * glyphs.length && controls > (font.composite ? 0.03 : 0.3) * glyphs.length;
  for (const glyph of glyphs) {
    if (isNumbered) glyph.text = glyph.text === '\x03' && font.composite ? ' ' : UNKNOWN;
    else if (isBare(glyph)) {
      const named = font.isType3Font ? undefined : SPELT_NAME.exec(font.differences?.get(glyph.code) ?? '')?.[1];
      glyph.text = named?.replaceAll('_', '') ?? layout?.get(glyph.code) ?? glyph.text;
    }
  }
}

/** TeX draws ≠, ∉, ↦ and ł as a stroke and then a sign or letter under it. The strokes lie at these codes. */
const STROKES = new Set('6/7 ');

function spellStroke(stroke: Glyph, under: Glyph | undefined): void {
  if (!under || !sharesLine(stroke, under) || Math.abs(alongFrom(stroke, under)) > 0.15 * under.em) return;
  if (stroke.text === '6' && stroke.width === 0) stroke.text = '\u0338';
  else if (stroke.text === '/' && under.text === '∈') [stroke.text, under.text] = ['', '∉'];
  else if (stroke.text === '7' && under.text === '→') [stroke.text, under.text] = ['', '↦'];
  else if (stroke.text === ' ' && /^l$/i.test(under.text)) stroke.text = '\u0337';
}

/** Gives their letters to the glyphs that the file leaves without. */
export function spellUnmapped(glyphs: readonly Glyph[]): void {
  const fonts = new Set<Font>();
  for (let at = 0; at < glyphs.length; at++) {
    const glyph = glyphs[at]!;
    if (STROKES.has(glyph.text)) spellStroke(glyph, glyphs[at + 1]);
    const { font, text } = glyph;
    if (font.composite ? font.toUnicode?.firstChar !== undefined : isBare(glyph)) fonts.add(font);
    if (text >= '\uF730' && text <= '\uF77A') glyph.text = String.fromCharCode(text.charCodeAt(0) - SMALL_CAPITALS);
  }
  if (fonts.size > 0) usagesOf(glyphs, fonts).forEach(spell);
}
