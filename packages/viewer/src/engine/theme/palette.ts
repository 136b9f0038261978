import { blue, green, luma, red } from '@reader/pages';
import type { PageColours } from '../../protocol/index.ts';
import { pack, WHITE } from '../paint/pixels.ts';

export interface Palette {
  paper: number;
  ink: number;
  /** As in `PageColours`. */
  weight: number;
}

const NEARLY_BLACK = 40;

/** From `#rrggbb`. */
function parseColour(text: string): number {
  const value = parseInt(text.slice(1, 7), 16);
  return pack(value >> 16, (value >> 8) & 255, value & 255);
}

export const paletteOf = ({ paper, ink, weight = 0 }: PageColours): Palette => ({
  paper: parseColour(paper),
  ink: parseColour(ink),
  weight,
});

export const isDark = ({ paper, ink }: Palette): boolean => luma(paper) < luma(ink);

/** Black on white is how a clean sheet looks already. */
export const isAsPrinted = ({ paper, ink, weight }: Palette): boolean =>
  paper === WHITE && weight === 0 && Math.max(red(ink), green(ink), blue(ink)) <= NEARLY_BLACK;
