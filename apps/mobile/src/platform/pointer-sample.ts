/** One finger, stylus or mouse, in the area's own points. */
export interface PointerSample {
  id: number;
  x: number;
  y: number;
  isStylus: boolean;
  /** From 0 to 1, where a stylus gives it. */
  pressure?: number;
}

export interface PointerListener {
  down(pointer: PointerSample): void;
  move(pointer: PointerSample): void;
  /** Also when the system takes the pointer away. */
  up(id: number): void;
}
