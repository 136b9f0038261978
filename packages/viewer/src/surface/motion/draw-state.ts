import type { Camera } from '../layout/camera.ts';

/** A page on its way out, and the next on its way in. */
export interface Turn {
  by: 1 | -1;
  from: Camera;
  to: Camera;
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
