/** Keeps the finger that is down from also scrolling or clicking. On a phone the active gesture sees to that. */
export const claimTouch: () => void = () => {};
