import { chain, type Matrix, type Rect } from '@reader/pages';
import { OPS } from '#pdfjs';

/** What pdf.js makes of a page's content. */
export interface OperatorList {
  fnArray: number[];
  argsArray: unknown[];
}

export interface PlacedImage {
  /** Null for an image that is stored in the instruction itself. */
  id: string | null;
  isStencil: boolean;
  /** From the unit square, whose corner (0, 1) is the image's top left, to fractions of the sheet. */
  toSheet: Matrix;
  /** The part that is not clipped away, in fractions of the sheet. */
  rect: Rect;
}

/** What one pass over a page's instructions tells, before any is drawn. */
export interface Instructions {
  count: number;
  images: PlacedImage[];
  /** Those that show after the last image. Recognised words are invisible, or lie under their scan. */
  lettersOverImages: number;
  /** The fonts and images that drawing waits for. */
  dependencies: Set<string>;
  /** A test of whether an instruction can matter to a part of the sheet, given in fractions of it. */
  reaching(part: Rect): (index: number) => boolean;
}

type Bounds = readonly [left: number, top: number, right: number, bottom: number];

interface State {
  matrix: Matrix;
  lineWidth: number;
  isTextVisible: boolean;
  clip: Bounds;
  /** Outside it, the form that is open can be left out whole. */
  form: Bounds;
}

const SHEET: Bounds = [0, 0, 1, 1];
/** Each edge of an instruction's reach is kept in a byte. */
const STEPS = 255;
/** How far a mitred corner may stand out, in line widths, at the usual mitre limit. */
const MITRE_REACH = 5;
const INVISIBLE_TEXT = 3;

/** What `box`, grown by `margin` and mapped by the matrix, shares with `limit`. */
function boundsWithin(limit: Bounds, [a, b, c, d, e, f]: Matrix, box: ArrayLike<number>, margin = 0): Bounds {
  const [x, y] = [(box[0]! + box[2]!) / 2, (box[1]! + box[3]!) / 2];
  const [w, h] = [Math.abs(box[2]! - x) + margin, Math.abs(box[3]! - y) + margin];
  const [middleX, middleY] = [a * x + c * y + e, b * x + d * y + f];
  const [across, down] = [Math.abs(a * w) + Math.abs(c * h), Math.abs(b * w) + Math.abs(d * h)];
  if (!Number.isFinite(middleX + middleY + across + down)) return limit;
  return [
    Math.max(limit[0], middleX - across),
    Math.max(limit[1], middleY - down),
    Math.min(limit[2], middleX + across),
    Math.min(limit[3], middleY + down),
  ];
}

/** Text is taken to reach everywhere: it is cheap to draw, and measuring it is not. */
export function readInstructions({ fnArray, argsArray }: OperatorList, toSheet: Matrix): Instructions {
  const initial: State = { matrix: toSheet, lineWidth: 1, isTextVisible: true, clip: SHEET, form: SHEET };
  const [images, dependencies] = [[] as PlacedImage[], new Set<string>()];
  const reaches = new Uint8ClampedArray(4 * fnArray.length);
  const saved: State[] = [];
  let state = { ...initial };
  let [isClipping, lettersOverImages] = [false, 0];

  function place(id: string | null, isStencil: boolean): void {
    lettersOverImages = 0;
    const [left, top, right, bottom] = boundsWithin(state.clip, state.matrix, SHEET);
    const rect = { x: left, y: top, w: Math.max(0, right - left), h: Math.max(0, bottom - top) };
    images.push({ id, isStencil, toSheet: state.matrix, rect });
  }

  function follow(operator: number, args: unknown[]): Bounds {
    const { matrix, form } = state;
    switch (operator) {
      case OPS.dependency:
        dependencies.add(args[0] as string);
        return SHEET;
      case OPS.save:
        saved.push({ ...state });
        return form;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        state = saved.pop() ?? state;
        return form;
      case OPS.paintFormXObjectBegin:
        saved.push({ ...state });
        if (args[0]) state.matrix = chain([...(args[0] as Matrix)], matrix);
        if (args[1]) state.form = state.clip = boundsWithin(state.clip, state.matrix, args[1] as Bounds);
        return state.form;
      case OPS.beginAnnotation:
        saved.length = 0;
        state = { ...initial, matrix: chain([...(args[3] as Matrix)], [...(args[2] as Matrix)], toSheet) };
        return SHEET;
      case OPS.transform:
        state.matrix = chain(args as unknown as Matrix, matrix);
        return form;
      case OPS.setLineWidth:
        state.lineWidth = args[0] as number;
        return form;
      case OPS.setGState:
        for (const [key, value] of args[0] as [string, number][]) if (key === 'LW') state.lineWidth = value;
        return form;
      case OPS.clip:
      case OPS.eoClip:
        isClipping = true;
        return form;
      case OPS.constructPath: {
        const [box, wasClipping] = [args[2] as Bounds | null, isClipping];
        isClipping = false;
        if (!box) return form;
        if (!wasClipping) return boundsWithin(form, matrix, box, MITRE_REACH * Math.abs(state.lineWidth));
        state.clip = boundsWithin(state.clip, matrix, box);
        return form;
      }
      case OPS.paintImageXObject:
      case OPS.paintInlineImageXObject:
      case OPS.paintImageMaskXObject:
        place(operator === OPS.paintImageXObject ? (args[0] as string) : null, operator === OPS.paintImageMaskXObject);
        return boundsWithin(form, matrix, SHEET);
      case OPS.setTextRenderingMode:
        state.isTextVisible = args[0] !== INVISIBLE_TEXT;
        return form;
      case OPS.showText:
        if (state.isTextVisible) lettersOverImages += (args[0] as unknown[]).length;
        return form;
      default:
        return form;
    }
  }

  fnArray.forEach((operator, index) => {
    const reach = follow(operator, argsArray[index] as unknown[]);
    for (let edge = 0; edge < 4; edge++) reaches[4 * index + edge] = STEPS * reach[edge]!;
  });

  return {
    count: fnArray.length,
    images,
    lettersOverImages,
    dependencies,
    reaching({ x, y, w, h }) {
      // Half a step makes up for the rounding of the reaches.
      const [left, top, right, bottom] = [
        STEPS * x - 0.5,
        STEPS * y - 0.5,
        STEPS * (x + w) + 0.5,
        STEPS * (y + h) + 0.5,
      ];
      return (index) =>
        reaches[4 * index]! <= right &&
        reaches[4 * index + 1]! <= bottom &&
        reaches[4 * index + 2]! >= left &&
        reaches[4 * index + 3]! >= top;
    },
  };
}
