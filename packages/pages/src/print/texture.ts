import { type Blob, type Box, enclosing, heightOf, widthOf } from './blobs.ts';
import { type Greys, isCrossing } from './strokes.ts';

/** Lengths in pixels of a page about 600 wide. */
export const WORD_SPACE = 5;
export const SMALLEST_LETTER = 4;
export const SHORT_WORD = 24;
export const NEAR = 10;

/** The texture below which a mark is a line, above which it is lettering, and which proves it so beside an edge. */
export const TEXTURE = { line: 0.5, lettering: 0.6, wideByEdge: 1.1, tallByEdge: 2.5 };

/** Marks that stand together: a word, a paragraph, a figure, or a patch of dirt. */
export interface Patch extends Box {
  blobs: Blob[];
  /** The deepest of its strokes, in grey levels. */
  contrast: number;
  /** Strokes crossed for each pixel of its length, in the direction that crosses fewer. Letters give 1 or more. */
  texture: number;
  /** Level strokes for each upright one. Letters have both; the side of a stack of leaves has only upright ones. */
  levelShare: number;
}

export function patchOf(blobs: Blob[], greys: Greys, strokes: Uint8Array): Patch {
  const box = enclosing(blobs);
  let [contrast, upright, level] = [0, 0, 0];
  for (const blob of blobs) {
    for (const at of blob.pixels) {
      contrast = Math.max(contrast, strokes[at]!);
      if (isCrossing(greys, at, 1)) upright++;
      if (isCrossing(greys, at, greys.width)) level++;
    }
  }
  const texture = Math.min(upright / widthOf(box), level / heightOf(box));
  return { ...box, blobs, contrast, texture, levelShare: level / Math.max(1, upright) };
}
