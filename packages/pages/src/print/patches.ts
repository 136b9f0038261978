import { areaOf, type Blob, type Box, breadthOf, enclosing, heightOf, lengthOf, widthOf } from './blobs.ts';
import type { PageMarks } from './page-marks.ts';

/** Lengths in pixels of a page about 500 wide. */
export const WORD_SPACE = 4;
export const SMALLEST_LETTER = 4;
export const SHORT_WORD = 20;
export const NEAR = 8;

/** How far a stroke's middle stands out from its sides, where the nearby ink is 128. */
const RIDGE = 12;

/** Marks that stand together: a word, a paragraph, a figure, or a patch of dirt. */
export interface Patch extends Box {
  blobs: Blob[];
  /** Its deepest stroke, as a share of the nearby ink. */
  depth: number;
  /** The share of its pixels that lie in specks. */
  dust: number;
  /** The share of its box that it covers. */
  density: number;
  /** Strokes crossed for each pixel of its length, in the direction that crosses fewer. Letters give 1 or more. */
  texture: number;
  /** Level strokes for each upright one. Letters have both; the side of a stack of leaves has only upright ones. */
  levelShare: number;
}

/** Whether a walk in steps of `step` crosses the middle of a stroke at this pixel. */
function isCrossing(marks: Uint8Array, at: number, step: number): boolean {
  const depth = marks[at]!;
  const before = marks[at - step] ?? 0;
  const after = marks[at + step] ?? 0;
  if (before >= depth || after > depth) return false;
  return (
    depth - RIDGE > Math.max(Math.min(before, marks[at - 2 * step] ?? 0), Math.min(after, marks[at + 2 * step] ?? 0))
  );
}

export function patchOf(blobs: Blob[], { marks, width }: PageMarks): Patch {
  const box = enclosing(blobs);
  let [deepest, upright, level] = [0, 0, 0];
  let [all, inSpecks] = [0, 0];
  for (const blob of blobs) {
    const { pixels } = blob;
    all += pixels.length;
    if (pixels.length < 2 * SMALLEST_LETTER) inSpecks += pixels.length;
    for (let i = 0; i < pixels.length; i++) {
      const at = pixels[i]!;
      if (marks[at]! > deepest) deepest = marks[at]!;
      if (isCrossing(marks, at, 1)) upright++;
      if (isCrossing(marks, at, width)) level++;
    }
  }
  const texture = Math.min(upright / widthOf(box), level / heightOf(box));
  return {
    ...box,
    blobs,
    depth: deepest / 128,
    dust: inSpecks / all,
    density: all / areaOf(box),
    texture,
    levelShare: level / Math.max(1, upright),
  };
}

/** The texture above which a patch is lettering, and which proves it so beside an edge. */
export const TEXTURE = { lettering: 0.6, wideByEdge: 1.1, tallByEdge: 2.2 };
/** With fewer level strokes than this for each upright one, tall marks are streaks. */
const STREAKS = 0.3;
/** Of the nearby ink. A small mark paler than this is print only among other print. */
export const PALE = 0.55;
/** A pale patch with more than this share of specks is dirt. */
const DUST = 0.6;
export const isSpeck = (patch: Patch): boolean =>
  (heightOf(patch) < SMALLEST_LETTER && widthOf(patch) < SHORT_WORD / 2) || (patch.dust > DUST && patch.depth < 1);
/** The side of a stack of leaves can break into specks, but they are sparser than a column of writing. */
const isRagged = (patch: Patch): boolean =>
  heightOf(patch) > Math.max(3 * SHORT_WORD, 4 * widthOf(patch)) && (patch.density < 0.15 || patch.dust > 0.15);

export const isLettering = (patch: Patch): boolean =>
  !isSpeck(patch) &&
  !isRagged(patch) &&
  lengthOf(patch) >= SHORT_WORD &&
  breadthOf(patch) >= SMALLEST_LETTER &&
  patch.texture >= TEXTURE.lettering &&
  patch.levelShare >= STREAKS;

/** A frayed edge has some texture too, so beside one it takes more than `isLettering` asks. */
export const isWriting = (patch: Patch): boolean =>
  patch.levelShare >= STREAKS &&
  patch.texture >= (heightOf(patch) > 1.5 * widthOf(patch) ? TEXTURE.tallByEdge : TEXTURE.wideByEdge);
