/** A fling keeps 0.998 of its speed each millisecond, as scroll views do on iOS. */
const FLING_TIME_CONSTANT_MS = 500;
/** In pixels a millisecond. */
const STOPPING_SPEED = 0.02;
const MAX_SPEED = 12;
const STRETCH_GIVE = 0.55;

/** How far a fling has gone after some milliseconds, and how fast it is still going. */
export function coast(speed: number, elapsed: number): { distance: number; speed: number } {
  const start = Math.sign(speed) * Math.min(Math.abs(speed), MAX_SPEED);
  const left = Math.exp(-elapsed / FLING_TIME_CONSTANT_MS);
  const remaining = Math.abs(start * left) < STOPPING_SPEED ? 0 : start * left;
  return { distance: start * FLING_TIME_CONSTANT_MS * (1 - left), speed: remaining };
}

/** How far the page gives when it is pulled past a limit. It never gives as much as `room`. */
export function stretch(pull: number, room: number): number {
  return Math.sign(pull) * room * (1 - 1 / ((Math.abs(pull) * STRETCH_GIVE) / room + 1));
}

export const easeOut = (share: number): number => 1 - (1 - share) ** 3;

export const easeInOut = (share: number): number => (1 - Math.cos(Math.PI * share)) / 2;
