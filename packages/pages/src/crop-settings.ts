import type { Insets } from './geometry.ts';

export const MAX_CROP_INSET = 0.4;

/** Insets are fractions of the page after splitting. Under split, odd means a right half and even a left one. */
export interface CropSettings {
  mode: 'off' | 'auto' | 'manual';
  scope: 'all' | 'oddEven';
  insets: Insets;
  oddInsets: Insets | null;
  evenInsets: Insets | null;
}
