import { OPS } from '#pdfjs';
import type { OperatorList } from './instructions.ts';

/** A number moves the next glyph back by so many thousandths of an em. */
type Glyphs = ({ width: number } | number)[];

interface Font {
  vertical?: boolean;
  isType3Font?: boolean;
  isInvalidPDFjsFont?: boolean;
  fontMatrix?: number[];
}

/** Each with the value at which a glyph takes up just its width. */
const SPACINGS = new Map<number, number>([
  [OPS.setCharSpacing, 0],
  [OPS.setWordSpacing, 0],
  [OPS.setHScale, 100],
]);
const MAY_CHANGE_FONT = new Set<number>([OPS.restore, OPS.setGState, OPS.paintFormXObjectEnd, OPS.beginAnnotation]);

const isPlain = (font: Font | null | undefined): boolean =>
  !!font &&
  !font.vertical &&
  !font.isType3Font &&
  !font.isInvalidPDFjsFont &&
  (font.fontMatrix?.[0] ?? 0.001) === 0.001;

const widthOf = (glyphs: Glyphs): number =>
  glyphs.reduce<number>((sum, glyph) => sum + (typeof glyph === 'number' ? -glyph : glyph.width), 0);

/** Chrome and Google Docs move to each glyph and show it alone. Such a line becomes one move, and one text. */
export function joinText({ fnArray, argsArray }: OperatorList, objects: ReadonlyMap<string, object | null>): void {
  const argsAt = <Args>(index: number): Args => argsArray[index] as Args;
  if (fnArray.some((operator, at) => SPACINGS.has(operator) && argsAt<[number]>(at)[0] !== SPACINGS.get(operator)))
    return;
  const isMovedText = (index: number): boolean =>
    fnArray[index] === OPS.moveText && fnArray[index + 1] === OPS.showText;
  const continuesLine = (index: number): boolean => isMovedText(index) && argsAt<number[]>(index)[1] === 0;
  let [size, kept] = [0, 0];

  function keep(operator: number, args: unknown): void {
    fnArray[kept] = operator;
    argsArray[kept++] = args;
  }

  /** The move goes to the last piece's start, as the next line counts from there, and the text steps back from it. */
  function joinFrom(first: number): number {
    const [x, y] = argsAt<[number, number]>(first);
    const joined: Glyphs = [0];
    let [index, moved, overshoot] = [first, 0, 0];
    for (; index === first || continuesLine(index); index += 2) {
      const step = index === first ? 0 : argsAt<[number]>(index)[0];
      const [glyphs] = argsAt<[Glyphs]>(index + 1);
      joined.push(overshoot - (1000 * step) / size);
      for (const glyph of glyphs) joined.push(glyph);
      [moved, overshoot] = [moved + step, widthOf(glyphs)];
    }
    joined[0] = (1000 * moved) / size;
    keep(OPS.moveText, [x + moved, y]);
    keep(OPS.showText, [joined]);
    return index;
  }

  for (let index = 0; index < fnArray.length;) {
    const operator = fnArray[index]!;
    if (MAY_CHANGE_FONT.has(operator)) size = 0;
    else if (operator === OPS.setFont) {
      const [id, stated] = argsAt<[string, number]>(index);
      size = isPlain(objects.get(id)) ? stated : 0;
    }
    if (size > 0 && isMovedText(index) && continuesLine(index + 2)) index = joinFrom(index);
    else keep(operator, argsArray[index++]);
  }
  fnArray.length = argsArray.length = kept;
}
