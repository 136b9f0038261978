import type { Word } from '../src/index.ts';

export interface Setting {
  text: string;
  /** In multiples of the usual size. */
  size?: number;
  /** Blank lines above it. */
  skip?: number;
  face?: string;
}

/** Sets lines of words down a sheet, in type 0.01 wide and 0.015 high. */
export function typeset(...lines: (string | Setting)[]): Word[] {
  let y = 0.05;
  return lines.flatMap((line) => {
    const { text, size = 1, skip = 0, face } = typeof line === 'string' ? ({ text: line } as Setting) : line;
    const top = y + 0.02 * skip;
    y = top + 0.02 * size;
    return [...text.matchAll(/[^ ]+/g)].map(({ 0: word, index }) => ({
      text: word,
      rect: { x: 0.1 + 0.01 * size * index, y: top, w: 0.01 * size * word.length, h: 0.015 * size },
      endsLine: index + word.length === text.length,
      face,
    }));
  });
}
