import type { Place } from '@reader/pages';

const LONGEST = 50;

/** The places that jumps left, and those that going back left. The nearest of each is last. */
export interface JumpHistory {
  back: Place[];
  forward: Place[];
}

export type Way = keyof JumpHistory;

export const afterJump = ({ back }: JumpHistory, from: Place): JumpHistory => ({
  back: [...back, from].slice(-LONGEST),
  forward: [],
});

/** `from` is where the reader has read to, so that two places each keep their own progress. */
export const afterGoing = ({ back, forward }: JumpHistory, way: Way, from: Place): JumpHistory =>
  way === 'back'
    ? { back: back.slice(0, -1), forward: [...forward, from] }
    : { back: [...back, from], forward: forward.slice(0, -1) };
