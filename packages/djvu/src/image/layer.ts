import { damaged } from '../errors.ts';
import type { Size } from '../types.ts';

/** As `Coding` in assembly/draw/layer.ts. Plain rows run from the foot, each with a plane after another. */
export const LayerCoding = { rows: 0, wavelets: 1, waveletsWithHalfChroma: 2 } as const;

/** A background or a foreground. */
export interface Layer extends Size {
  data: Uint8Array;
  coding: (typeof LayerCoding)[keyof typeof LayerCoding];
  planes: 1 | 3;
  /** Sheet pixels to one of the layer's, along each axis. */
  reduction: number;
}

const LARGEST_REDUCTION = 12;

export function reductionOf(layer: Size, sheet: Size): number {
  for (let reduction = 1; reduction <= LARGEST_REDUCTION; reduction++) {
    if (Math.ceil(sheet.width / reduction) === layer.width && Math.ceil(sheet.height / reduction) === layer.height) {
      return reduction;
    }
  }
  throw damaged('a colour layer does not fit its page');
}
