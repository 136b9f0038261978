import { OPS } from '#pdfjs';
import { MITRE_REACH, type OperatorList } from './instructions.ts';

type Box = Float32Array;

const FILLS = new Set<unknown>([OPS.fill, OPS.eoFill]);
const COLOURS = new Set<number>([OPS.setFillRGBColor, OPS.setStrokeRGBColor]);

const holds = (outer: Box, inner: Box, margin: number): boolean =>
  [0, 1].every((axis) => outer[axis]! <= inner[axis]! - margin && inner[axis + 2]! + margin <= outer[axis + 2]!);

/** Takes the clip off each form that holds only paths inside it. For a plot's markers, clips are half of the work. */
export function dropNeedlessClips({ fnArray, argsArray }: OperatorList): void {
  const savedWidths: number[] = [];
  let lineWidth = 1;
  let form: { index: number; matrix: unknown; box: Box } | null = null;

  function unclip(begin: number, end: number, matrix: unknown): void {
    argsArray[begin] = matrix ? [matrix, null] : null;
    // What is left is a plain save, which spares pdf.js a DOMMatrix for each marker.
    if (!matrix) [fnArray[begin], fnArray[end]] = [OPS.save, OPS.restore];
  }

  fnArray.forEach((operator, index) => {
    const args = argsArray[index] as unknown[];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) savedWidths.push(lineWidth);
    else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd)
      lineWidth = savedWidths.pop() ?? lineWidth;
    else if (operator === OPS.setLineWidth) lineWidth = Math.abs(args[0] as number);
    else if (operator === OPS.setGState) lineWidth = new Map(args[0] as [string, number][]).get('LW') ?? lineWidth;

    if (operator === OPS.paintFormXObjectBegin) form = args[1] ? { index, matrix: args[0], box: args[1] as Box } : null;
    else if (form && operator === OPS.constructPath) {
      if (args[2] && !holds(form.box, args[2] as Box, FILLS.has(args[0]) ? 0 : MITRE_REACH * lineWidth)) form = null;
    } else if (!COLOURS.has(operator)) {
      if (form && operator === OPS.paintFormXObjectEnd) unclip(form.index, index, form.matrix);
      form = null;
    }
  });
}
