/** Keeps a finger that is dragging something from scrolling too. On a phone the active gesture sees to that. */
export const holdScrolling: (held: boolean) => void = () => {};
