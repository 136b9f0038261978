/**
 * Catches the ways out of a screen that the router can't prevent, of which a phone has none.
 * Returns the function that lifts the guard.
 */
export const guardLeaving: (onBack: () => void) => () => void = () => () => {};
