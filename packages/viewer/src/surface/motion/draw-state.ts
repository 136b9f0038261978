import { openPage } from '../layout/aim.ts';
import type { Camera, Scene } from '../layout/camera.ts';

/** A page on its way out, and the next on its way in. Past the book's end there is no next. */
export interface Turn {
  by: 1 | -1;
  from: Camera;
  to: Camera | null;
  progress: number;
  /** The height at which the leaf is held, and how far the finger has since moved up or down. */
  gripY: number;
  sway: number;
}

/** What to draw in one frame. */
export interface DrawState {
  camera: Camera;
  turn: Turn | null;
  motion: 'none' | 'moving' | 'zooming';
}

export const moving = (camera: Camera, turn: Turn | null = null): DrawState => ({ camera, turn, motion: 'moving' });

/** A turn that has not begun. The next page keeps the zoom, and lies at `x` as far as its edges allow. */
export function turnFrom(scene: Scene, from: Camera, by: 1 | -1, gripY: number, x = from.x): Turn {
  const page = from.page + by;
  const to =
    page >= 0 && page < scene.pageCount ? openPage(scene, { ...from, x }, page, by > 0 ? 'head' : 'foot') : null;
  return { by, from, to, progress: 0, gripY, sway: 0 };
}
