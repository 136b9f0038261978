import { boundsOf, chain, cornersOf, type Matrix, type Rect, transform } from '@reader/pages';
import { LRUCache } from 'lru-cache';
import { OPS } from '#pdfjs';
import { contextOf } from '../../paint/canvas.ts';
import type { OperatorList } from './instructions.ts';
import type { PdfPlatform } from './platform.ts';

/** pdf.js's graphics state, while it shows text in a Type 3 font. */
interface TextState {
  font: { loadedName: string; charProcOperatorList: Map<string, OperatorList> };
  fontSize: number;
  fontMatrix: Matrix;
  fontDirection: number;
  charSpacing: number;
  wordSpacing: number;
}

type Glyph = number | { operatorListId: string; width: number; isSpace: boolean };
type MakePath = (steps: Float32Array) => Path2D;

/** Called by the type3-text patch. Gives how far the text reaches, or null if pdf.js must draw it. */
export type ShowType3Text = (
  context: OffscreenCanvasRenderingContext2D,
  glyphs: Glyph[],
  state: TextState,
  makePath: MakePath,
) => number | null;

interface Fill {
  steps: Float32Array;
  rule: CanvasFillRule;
  /** To pixels from the glyph's origin. */
  matrix: Matrix;
  box: ArrayLike<number>;
}

/** A glyph at one size, colour and phase. */
interface SizedGlyph {
  /** Null if pdf.js must draw it. */
  fills: Fill[] | null;
  /** In whole pixels from its origin. */
  bounds: Rect;
  isSeen?: boolean;
  picture?: OffscreenCanvas;
}

/** Glyphs are placed to a quarter of a pixel along a line, as a browser places its own. */
const PHASES = 4;
/** In pixels. Few larger glyphs fit on a picture. */
const LARGEST_GLYPH = 160;
const RULES = new Map<unknown, CanvasFillRule>([
  [OPS.rawFillPath, 'nonzero'],
  [OPS.fill, 'nonzero'],
  [OPS.eoFill, 'evenodd'],
]);

/** Null for a glyph that does more than fill shapes in the text's colour. */
function fillsOf({ fnArray, argsArray }: OperatorList, toPixels: Matrix): Fill[] | null {
  const [fills, saved] = [[] as Fill[], [] as Matrix[]];
  let matrix = toPixels;
  for (const [at, operator] of fnArray.entries()) {
    if (operator === OPS.save) saved.push(matrix);
    else if (operator === OPS.restore) matrix = saved.pop() ?? matrix;
    else if (operator === OPS.transform) matrix = chain(argsArray[at] as Matrix, matrix);
    else if (operator === OPS.constructPath) {
      const [painting, [steps], box] = argsArray[at] as [number, [Float32Array], Float32Array | null];
      const rule = RULES.get(painting);
      if (!rule) return null;
      // A bitmap's outline lies in the unit square, whatever its box says.
      if (box) fills.push({ steps, rule, matrix, box: painting === OPS.rawFillPath ? [0, 0, 1, 1] : box });
    } else if (operator !== OPS.setCharWidthAndBounds) return null;
  }
  return fills;
}

function sizedGlyphOf(operators: OperatorList | undefined, toPixels: Matrix): SizedGlyph {
  const fills = operators ? fillsOf(operators, toPixels) : null;
  if (!fills?.length) return { fills, bounds: { x: 0, y: 0, w: 0, h: 0 } };
  const { x, y, w, h } = boundsOf(
    fills.flatMap(({ box, matrix }) =>
      cornersOf({ x: box[0]!, y: box[1]!, w: box[2]! - box[0]!, h: box[3]! - box[1]! }).map((corner) =>
        transform(matrix, corner),
      ),
    ),
  );
  const [left, top] = [Math.floor(x), Math.floor(y)];
  return { fills, bounds: { x: left, y: top, w: Math.ceil(x + w) - left, h: Math.ceil(y + h) - top } };
}

const isWorthCopying = ({ w, h }: Rect): boolean => Math.min(w, h) > 0 && Math.max(w, h) <= LARGEST_GLYPH;

/** Older TeX books set every letter as a small bitmap, which pdf.js would outline, clip and fill at each place. */
export function createType3Text(platform: PdfPlatform): ShowType3Text {
  const known = new LRUCache<string, SizedGlyph>({
    max: 2000,
    maxSize: 3 * 2 ** 20,
    sizeCalculation: ({ bounds }) => (isWorthCopying(bounds) ? 4 * bounds.w * bounds.h : 1),
  });

  return (context, glyphs, { font, fontSize, fontMatrix, fontDirection, charSpacing, wordSpacing }, makePath) => {
    const { a, b, c, d, e, f } = context.getTransform();
    const { fillStyle } = context;
    if (b !== 0 || typeof fillStyle !== 'string') return null;
    const toPixels = chain(fontMatrix, [a * fontSize, 0, c * fontSize, d * fontSize, 0, 0]);
    const face = `${font.loadedName} ${toPixels.join()} ${fillStyle}`;

    function fill(onto: OffscreenCanvasRenderingContext2D, { fills }: SizedGlyph, x: number, y: number): void {
      for (const { steps, rule, matrix } of fills!) {
        onto.setTransform(...chain(matrix, [1, 0, 0, 1, x, y]));
        onto.fill(makePath(steps), rule);
      }
      onto.resetTransform();
    }

    /** A picture costs several fills, so a glyph gets one only when it comes again. */
    function draw(glyph: SizedGlyph, x: number, y: number): void {
      const { bounds } = glyph;
      if (glyph.isSeen && !glyph.picture && isWorthCopying(bounds)) {
        glyph.picture = platform.createCanvas(bounds.w, bounds.h);
        fill(Object.assign(contextOf(glyph.picture), { fillStyle }), glyph, -bounds.x, -bounds.y);
      }
      if (glyph.picture) context.drawImage(glyph.picture, x + bounds.x, y + bounds.y);
      else fill(context, glyph, x, y);
      glyph.isSeen = true;
    }

    const placed: [glyph: SizedGlyph, x: number][] = [];
    let pen = 0;
    for (const glyph of glyphs) {
      if (typeof glyph === 'number') {
        pen -= (glyph * fontSize) / 1000;
        continue;
      }
      const place = Math.round(PHASES * (e + a * pen)) / PHASES;
      const phase = place - Math.floor(place);
      const key = `${face} ${glyph.operatorListId} ${phase}`;
      let sized = known.get(key);
      if (!sized) {
        const operators = font.charProcOperatorList.get(glyph.operatorListId);
        known.set(key, (sized = sizedGlyphOf(operators, chain(toPixels, [1, 0, 0, 1, phase, 0]))));
      }
      if (!sized.fills) return null;
      placed.push([sized, place - phase]);
      pen += glyph.width * fontMatrix[0] * fontSize + ((glyph.isSpace ? wordSpacing : 0) + charSpacing) * fontDirection;
    }
    context.resetTransform();
    for (const [glyph, x] of placed) draw(glyph, x, Math.round(f));
    return pen;
  };
}
