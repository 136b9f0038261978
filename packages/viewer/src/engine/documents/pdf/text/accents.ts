import { alongFrom, type Glyph, riseFrom } from './glyphs.ts';

/** Accents that have a width of their own, and the marks that they are when they stand on a letter. */
const MARKS = new Map(
  Object.entries({
    '`ˋ': '\u0300',
    '´ˊ': '\u0301',
    'ˆ^': '\u0302',
    '˜~': '\u0303',
    '¯ˉ': '\u0304',
    '˘': '\u0306',
    '˙': '\u0307',
    '¨': '\u0308',
    '˚': '\u030A',
    '˝': '\u030B',
    ˇ: '\u030C',
    '¸': '\u0327',
    '˛': '\u0328',
  }).flatMap(([accents, mark]) => [...accents].map((accent) => [accent, mark] as const)),
);
/** TeX makes these by lowering a full stop or a comma under the letter. */
const MARKS_BELOW = new Map([
  ['.', '\u0323'],
  [',', '\u0326'],
]);
const DOTTED: Record<string, string> = { ı: 'i', ȷ: 'j', '\uF6BE': 'j' };
const STROKED: Record<string, string> = { 'l\u0337': 'ł', 'L\u0337': 'Ł' };
const COMBINING = /^\p{Mn}+$/u;
const RIGHT_TO_LEFT = /[\u0590-\u08FF]/;
/** Two accents may stand on one letter, so it is not always the next glyph. */
const NEIGHBOURS = [1, -1, 2, -2, 3, -3];

function markOf({ text }: Glyph): string | undefined {
  const code = text.charCodeAt(0);
  // Plain letters and digits are nearly all of a page.
  if ((code >= 0x61 && code <= 0x7a) || (code >= 0x2f && code <= 0x5d)) return undefined;
  if (code < 0x2c6) return MARKS.get(text) ?? MARKS_BELOW.get(text);
  return MARKS.get(text) ?? (COMBINING.test(text) ? text : undefined);
}

function standsOn(accent: Glyph, base: Glyph): boolean {
  const rise = riseFrom(base, accent) / base.em;
  if (MARKS_BELOW.has(accent.text) ? rise > -0.1 || rise < -0.5 : Math.abs(rise) > 0.75) return false;
  const middle = alongFrom(base, accent) + accent.width / 2;
  // A mark with no width hangs back from the end of its letter, or from its left edge in Hebrew and Arabic.
  const lean = accent.width > 0 ? 0 : (RIGHT_TO_LEFT.test(accent.text) ? 0.08 : -0.08) * base.em;
  return middle + lean > 0 && middle + lean < base.width;
}

function baseOf(glyphs: readonly Glyph[], at: number): Glyph | undefined {
  const accent = glyphs[at]!;
  const isCombining = COMBINING.test(accent.text);
  // The stroke that negates a relation is drawn before it.
  if (accent.text === '\u0338' && accent.width === 0 && glyphs[at + 1] && alongFrom(accent, glyphs[at + 1]!) < 0.01)
    return glyphs[at + 1];
  for (const step of NEIGHBOURS) {
    const base = glyphs[at + step];
    if (base && standsOn(accent, base) && !markOf(base) && (isCombining || /^[\p{L}\uF6BE]/u.test(base.text)))
      return base;
  }
  return undefined;
}

/** Joins each accent that is drawn as a glyph of its own to the letter that it stands on. */
export function withAccentsComposed(glyphs: Glyph[]): Glyph[] {
  const accents = new Map<Glyph, Glyph[]>();
  const placed = new Set<Glyph>();
  glyphs.forEach((glyph, at) => {
    if (!markOf(glyph)) return;
    const base = baseOf(glyphs, at);
    if (!base) return;
    accents.set(base, [...(accents.get(base) ?? []), glyph]);
    placed.add(glyph);
    if (glyph.followsSpace && glyphs[at + 1]) glyphs[at + 1]!.followsSpace = true;
  });
  for (const [base, marks] of accents) {
    const innermostFirst = marks.sort((a, b) => Math.abs(riseFrom(base, a)) - Math.abs(riseFrom(base, b)));
    const text = (DOTTED[base.text] ?? base.text) + innermostFirst.map(markOf).join('');
    base.text = STROKED[text] ?? text.normalize('NFC');
  }
  return placed.size > 0 ? glyphs.filter((glyph) => !placed.has(glyph)) : glyphs;
}
