import { alongFrom, type Glyph, linesOf } from './glyphs.ts';

const RIGHT_TO_LEFT = /[\u0590-\u08FF]/;
const ONLY_HYPHEN = /^[-\u2010\u00AD]$/;

const lettersOf = (text: string): string => text.normalize('NFKC').replace(/[\s\u2010\u00AD-]/g, '');

/** One glyph for each word of `text`, sharing the stretch of line that `drawn` covers. */
function spreadOver(drawn: readonly Glyph[], text: string): Glyph[] {
  const first = drawn[0]!;
  let [start, end] = [0, 0];
  for (const glyph of drawn) {
    start = Math.min(start, alongFrom(first, glyph));
    end = Math.max(end, alongFrom(first, glyph) + glyph.width);
  }
  const pitch = (end - start) / text.length;
  return [...text.matchAll(/\s+|\S+/g)].map(({ 0: word, index }) => {
    const along = start + pitch * (RIGHT_TO_LEFT.test(text) ? text.length - index - word.length : index);
    return {
      ...first,
      text: word,
      x: first.x + first.dx * along,
      y: first.y + first.dy * along,
      width: pitch * word.length,
      followsSpace: index === 0 && first.followsSpace,
    };
  });
}

function replace(drawn: Glyph[], text: string): Glyph[] {
  const printed = drawn.map((glyph) => glyph.text).join('');
  const lines = linesOf(drawn);
  // Where they agree, the glyphs say more: where each word lies, and that a hyphen is printed.
  const agrees = lines.length > 1 || /\S\s+\S/.test(text) || ONLY_HYPHEN.test(printed);
  if (agrees && lettersOf(printed) === lettersOf(text)) return drawn;
  if (!/\S\s+\S/.test(text) && !lines.slice(0, -1).some((line) => ONLY_HYPHEN.test(line.at(-1)!.text))) {
    // The parts of a formula, or of a syllable, lie at several heights.
    return spreadOver(drawn, text);
  }
  let [taken, passed] = [0, 0];
  return lines.flatMap((line, at) => {
    const share = Math.round((text.length * (passed += line.length)) / drawn.length);
    const isBroken = at < lines.length - 1 && ONLY_HYPHEN.test(line.at(-1)!.text);
    const space = isBroken ? share : text.indexOf(' ', Math.max(taken, share - 2));
    const part = text.slice(taken, (taken = at === lines.length - 1 || space < 0 ? text.length : space));
    return spreadOver(line, isBroken ? `${part}-` : part.trim());
  });
}

/** Puts the text that the file gives for a span of glyphs in their place. */
export function withActualText(glyphs: Glyph[]): Glyph[] {
  if (!glyphs.some(({ span }) => span)) return glyphs;
  const groups: Glyph[][] = [];
  for (const glyph of glyphs) {
    if (groups.at(-1)?.[0]!.span === glyph.span) groups.at(-1)!.push(glyph);
    else groups.push([glyph]);
  }
  return groups.flatMap((group) => (group[0]!.span ? replace(group, group[0]!.span.text) : group));
}
