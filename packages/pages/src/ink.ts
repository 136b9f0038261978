import { getStroke } from 'perfect-freehand';
import type { Size } from './geometry.ts';

/** perfect-freehand's thresholds suit a nib of about this many units, so strokes are scaled to it and back. */
const NIB = 16;
/** How much a pen's width follows pressure. At pressure 0.5 it has the stroke's own width. */
const THINNING = 0.55;
/** Ink whose lightness is closer than this to the paper's would be hard to see. */
const MIN_LIGHTNESS_GAP = 0.4;

export interface InkStroke {
  /** x and y in fractions of the sheet, and pressure from 0 to 1. */
  points: readonly (readonly [number, number, number])[];
  /** In fractions of the sheet's width. */
  width: number;
  tool: 'pen' | 'highlighter';
}

/** A stroke's outline, to be filled, as SVG path data on a sheet of this size in any unit. */
export function strokePath({ points, width, tool }: InkStroke, sheet: Size): string {
  const scale = NIB / (width * sheet.width);
  const scaled = points.map(([x, y, pressure]) => [x * sheet.width * scale, y * sheet.height * scale, pressure]);
  // Left to itself, the library draws a lone point as a short dash.
  const outline = getStroke(scaled.length === 1 ? [scaled[0]!, scaled[0]!, scaled[0]!] : scaled, {
    size: NIB,
    thinning: tool === 'pen' ? THINNING : 0,
    streamline: 0.2,
    smoothing: 0.3,
    simulatePressure: false,
    last: true,
  });
  if (outline.length === 0) return '';
  const digits = Math.min(8, Math.max(0, Math.ceil(Math.log10(scale * 10))));
  const write = (x: number, y: number): string => `${(x / scale).toFixed(digits)} ${(y / scale).toFixed(digits)}`;
  const midwayAfter = (at: number): string => {
    const [from, to] = [outline[at]!, outline[(at + 1) % outline.length]!];
    return write((from[0] + to[0]) / 2, (from[1] + to[1]) / 2);
  };
  const curves = outline.map(([x, y], at) => `${write(x, y)} ${midwayAfter(at)}`);
  return `M${midwayAfter(outline.length - 1)}Q${curves.join(' ')}Z`;
}

/** Red, green and blue of #rrggbb, from 0 to 255. */
export const channelsOf = (hex: string): number[] => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function lightnessOf(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex);
  return (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
}

/** Colours here are #rrggbb. */
export const isDarkPaper = (paper: string): boolean => lightnessOf(paper) < 0.5;

/** The colour in which to draw a pen stroke. On dark paper a dark pen is lightened, and keeps its hue. */
export function inkColour(colour: string, { paper }: { paper: string }): string {
  const lightness = lightnessOf(colour);
  if (!isDarkPaper(paper) || lightness >= lightnessOf(paper) + MIN_LIGHTNESS_GAP) return colour;
  // The darker the pen, the lighter it turns: black becomes nearly white, as print does.
  const wanted = Math.max(lightnessOf(paper) + MIN_LIGHTNESS_GAP, 0.9 - 0.7 * lightness);
  const share = (wanted - lightness) / (1 - lightness);
  const lightened = channelsOf(colour).map((channel) => Math.round(channel + (255 - channel) * share));
  return `#${lightened.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
