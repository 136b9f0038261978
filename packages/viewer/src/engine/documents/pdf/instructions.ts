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
  /** The ids of images in patterns, which may show anywhere and at any size. */
  inPatterns: Set<string>;
  /** Those that show after the last image. Recognised words are invisible, or lie under their scan. */
  lettersOverImages: number;
  /** A test of whether an instruction can matter to a part of the sheet, given in fractions of it. */
  reaching(part: Rect): (index: number) => boolean;
}

type Bounds = readonly [left: number, top: number, right: number, bottom: number];

interface State {
  matrix: Matrix;
  lineWidth: number;
  textMode: number;
  textMatrix: Matrix;
  lineY: number;
  leading: number;
  rise: number;
  /** How far glyphs may lie from their baseline. */
  glyphReach: number;
  clip: Bounds;
  /** Outside it, the form that is open can be left out whole. */
  form: Bounds;
}

const SHEET: Bounds = [0, 0, 1, 1];
/** Each edge of an instruction's reach is kept in a byte. */
const STEPS = 255;
/** How far a mitred corner may stand out, in line widths, at the usual mitre limit. */
export const MITRE_REACH = 5;
/** In ems. TeX's tallest brackets reach nearly four. */
const GLYPH_REACH = 5;
const LINE_LENGTH = 1e6;
/** The modes after it clip. */
const INVISIBLE_TEXT = 3;
const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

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

/** `objects` are the page's fonts and images, by id. */
export function readInstructions(
  { fnArray, argsArray }: OperatorList,
  toSheet: Matrix,
  objects: ReadonlyMap<string, object | null>,
): Instructions {
  const text = { textMode: 0, textMatrix: IDENTITY, lineY: 0, leading: 0, rise: 0, glyphReach: Infinity };
  const initial: State = { matrix: toSheet, lineWidth: 1, clip: SHEET, form: SHEET, ...text };
  const [images, inPatterns] = [[] as PlacedImage[], new Set<string>()];
  const patterns = new Set<OperatorList>();
  const reaches = new Uint8ClampedArray(4 * fnArray.length);
  const saved: State[] = [];
  let state = { ...initial };
  let [isClipping, lettersOverImages, lastOnLine] = [false, 0, -1];

  function place(id: string | null, isStencil: boolean, matrix = state.matrix): void {
    lettersOverImages = 0;
    const [left, top, right, bottom] = boundsWithin(state.clip, matrix, SHEET);
    const rect = { x: left, y: top, w: Math.max(0, right - left), h: Math.max(0, bottom - top) };
    images.push({ id, isStencil, toSheet: matrix, rect });
  }

  function notePattern([kind, , pattern]: [string, unknown, OperatorList]): void {
    if (kind !== 'TilingPattern' || patterns.has(pattern)) return;
    patterns.add(pattern);
    pattern.fnArray.forEach((operator, index) => {
      const args = pattern.argsArray[index] as Parameters<typeof notePattern>[0];
      if (operator === OPS.paintImageXObject) inPatterns.add(args[0]);
      if (operator === OPS.setFillColorN || operator === OPS.setStrokeColorN) notePattern(args);
    });
  }

  function record(index: number, reach: Bounds): void {
    for (let edge = 0; edge < 4; edge++) reaches[4 * index + edge] = STEPS * reach[edge]!;
  }

  function setFont([id, size]: [string, number]): void {
    const font = objects.get(id) as { vertical?: boolean; isType3Font?: boolean } | undefined;
    state.glyphReach = font?.vertical || font?.isType3Font ? Infinity : GLYPH_REACH * Math.abs(size);
  }

  /** Text reaches along the whole of its line, since measuring it would cost as much as drawing it. */
  function showText(index: number, glyphs: unknown[]): Bounds {
    const { textMode, textMatrix, lineY, rise, glyphReach, matrix, form } = state;
    if (textMode !== INVISIBLE_TEXT) lettersOverImages += glyphs.length;
    // This text starts where that ended, so that can't be left out.
    if (lastOnLine >= 0) record(lastOnLine, form);
    lastOnLine = index;
    const line = [-LINE_LENGTH, lineY + rise - glyphReach, LINE_LENGTH, lineY + rise + glyphReach];
    return textMode > INVISIBLE_TEXT ? form : boundsWithin(form, chain(textMatrix, matrix), line);
  }

  function followTextState(operator: number, args: unknown[]): void {
    const [first, second] = (args ?? []) as [number, number];
    if (operator === OPS.setFont) setFont(args as [string, number]);
    else if (operator === OPS.setTextRenderingMode) state.textMode = first;
    else if (operator === OPS.setTextRise) state.rise = first;
    else if (operator === OPS.setLeading) state.leading = first;
    else if (operator === OPS.setLeadingMoveText) state.leading = -second;

    if (operator === OPS.moveText || operator === OPS.setLeadingMoveText) state.lineY += second;
    else if (operator === OPS.nextLine) state.lineY -= state.leading;
    else if (operator === OPS.beginText) [state.textMatrix, state.lineY] = [IDENTITY, 0];
    else if (operator === OPS.setTextMatrix) [state.textMatrix, state.lineY] = [[...(args[0] as Matrix)], 0];
    else return;
    lastOnLine = -1;
  }

  function follow(index: number, operator: number, args: unknown[]): Bounds {
    const { matrix, form } = state;
    switch (operator) {
      case OPS.dependency:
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
        for (const [key, value] of args[0] as [string, unknown][]) {
          if (key === 'LW') state.lineWidth = value as number;
          if (key === 'Font') setFont(value as [string, number]);
        }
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
      case OPS.paintImageXObjectRepeat: {
        const [id, width, height, corners] = args as [string, number, number, Float32Array];
        for (let at = 0; at < corners.length; at += 2) {
          place(id, false, chain([width, 0, 0, height, corners[at]!, corners[at + 1]!], matrix));
        }
        return form;
      }
      case OPS.setFillColorN:
      case OPS.setStrokeColorN:
        notePattern(args as Parameters<typeof notePattern>[0]);
        return form;
      case OPS.showText:
        return showText(index, args[0] as unknown[]);
      default:
        followTextState(operator, args);
        return form;
    }
  }

  fnArray.forEach((operator, index) => record(index, follow(index, operator, argsArray[index] as unknown[])));

  return {
    count: fnArray.length,
    images,
    inPatterns,
    lettersOverImages,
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
