import { pack } from '../paint/pixels.ts';

export const red = (colour: number): number => colour & 255;
export const green = (colour: number): number => (colour >> 8) & 255;
export const blue = (colour: number): number => (colour >> 16) & 255;

export const lumaOf = (r: number, g: number, b: number): number => (77 * r + 150 * g + 29 * b) >> 8;
export const luma = (colour: number): number => lumaOf(red(colour), green(colour), blue(colour));

export const lighter = (one: number, other: number): number => (luma(one) >= luma(other) ? one : other);
export const darker = (one: number, other: number): number => (luma(one) <= luma(other) ? one : other);

/** From `#rrggbb`. */
export function parseColour(text: string): number {
  const value = parseInt(text.slice(1, 7), 16);
  return pack(value >> 16, (value >> 8) & 255, value & 255);
}

export function meanColour(colours: readonly number[]): number {
  const mean = (channel: (colour: number) => number): number =>
    Math.round(colours.reduce((sum, colour) => sum + channel(colour), 0) / colours.length);
  return pack(mean(red), mean(green), mean(blue));
}

/** How far apart two colours are, whatever the light that falls on them. */
export function tintDistance(one: number, other: number): number {
  const [a, b] = [luma(one) + 16, luma(other) + 16];
  const warmth = (red(one) - blue(one)) / a - (red(other) - blue(other)) / b;
  const greenness = (2 * green(one) - red(one) - blue(one)) / a - (2 * green(other) - red(other) - blue(other)) / b;
  // Paper browns unevenly, so warmth counts for less.
  return Math.abs(warmth) / 2 + Math.abs(greenness) / 2;
}
