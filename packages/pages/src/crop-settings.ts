import { type Insets, NO_INSETS } from './geometry.ts';
import type { Side } from './pagination.ts';

export const MAX_CROP_INSET = 0.4;

/** Insets are fractions of the page after splitting. Under split, odd means a right half and even a left one. */
export interface CropSettings {
  mode: 'off' | 'auto' | 'manual';
  scope: 'all' | 'oddEven';
  insets: Insets;
  oddInsets: Insets | null;
  evenInsets: Insets | null;
  /** Insets that suit a half would cut into a whole sheet, and the other way round. Pages of the other kind are auto-cropped. */
  madeFor?: 'halves' | 'sheets';
}

export const DEFAULT_CROP: CropSettings = {
  mode: 'auto',
  scope: 'all',
  insets: NO_INSETS,
  oddInsets: null,
  evenInsets: null,
};

/** `page` counts from 0, so the first page is odd. Halves go by side, since a lone cover would flip their parity. */
export const isOddPage = (page: number, side: Side): boolean => (side === 'whole' ? page % 2 === 0 : side === 'right');

export function cropModeOf({ mode, madeFor }: CropSettings, side: Side): CropSettings['mode'] {
  return mode === 'manual' && madeFor === (side === 'whole' ? 'halves' : 'sheets') ? 'auto' : mode;
}

export function manualInsets(settings: CropSettings, page: number, side: Side): Insets {
  if (settings.scope === 'all') return settings.insets;
  return (isOddPage(page, side) ? settings.oddInsets : settings.evenInsets) ?? settings.insets;
}
