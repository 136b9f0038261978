import type { Picture } from '../sheet.ts';

/** A colour is one number with red in the low byte, as a pixel is on every phone. */
export const red = (colour: number): number => colour & 255;
export const green = (colour: number): number => (colour >> 8) & 255;
export const blue = (colour: number): number => (colour >> 16) & 255;

export const lumaOf = (r: number, g: number, b: number): number => (77 * r + 150 * g + 29 * b) >> 8;
export const luma = (colour: number): number => lumaOf(red(colour), green(colour), blue(colour));

export const coloursOf = ({ data, width, height }: Picture): Int32Array =>
  new Int32Array(data.buffer, data.byteOffset, width * height);

const DARKEST_PAPER = 70;

/** How far apart two colours are, whatever the light that falls on them. */
export function tintDistance(one: number, other: number): number {
  const a = luma(one) + 32;
  const b = luma(other) + 32;
  const warmth = (red(one) - blue(one)) / a - (red(other) - blue(other)) / b;
  const greenness = (2 * green(one) - red(one) - blue(one)) / a - (2 * green(other) - red(other) - blue(other)) / b;
  // Paper browns unevenly, and the more so the browner it is.
  const brownness = Math.max(0, Math.min((red(one) - blue(one)) / a, (red(other) - blue(other)) / b));
  return (Math.abs(warmth) + Math.abs(greenness)) / (2 + 6 * brownness);
}

export const saturationOf = (colour: number): number =>
  1 -
  (Math.min(red(colour), green(colour), blue(colour)) + 8) / (Math.max(red(colour), green(colour), blue(colour)) + 8);

/** From yellow to brown: old paper, lamplight, wood and skin. */
export const isWarm = (colour: number): boolean =>
  red(colour) >= green(colour) - 4 && green(colour) - blue(colour) >= 0.25 * (red(colour) - blue(colour));

/** Paper may be grey, or yellowed as far as brown. Any other strong colour was printed, as on a cover. */
export const couldBePaper = (colour: number): boolean =>
  luma(colour) >= DARKEST_PAPER && saturationOf(colour) < (isWarm(colour) ? 0.52 : 0.2);
