const STEP = 16;
/** Deeper levels would leave no room for the name. */
const DEEPEST = 6;

export const indentOf = (depth: number): { paddingLeft: number } => ({ paddingLeft: Math.min(depth, DEEPEST) * STEP });
