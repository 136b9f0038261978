import {
  type Blob,
  blobsOf,
  type Box,
  breadthOf,
  clearanceIn,
  distanceBetween,
  enclosing,
  groupsOf,
  heightOf,
  lengthOf,
  widthOf,
} from './blobs.ts';
import { edgeTest, isEdge, isGrain, withoutRim } from './edges.ts';
import type { Paper } from './paper.ts';
import { type Greys, strokesOf } from './strokes.ts';
import { NEAR, type Patch, patchOf, SHORT_WORD, SMALLEST_LETTER, TEXTURE, WORD_SPACE } from './texture.ts';

/** With fewer level strokes than this for each upright one, tall marks are streaks. */
const STREAKS = 0.3;

export interface Marks {
  /** What is surely print: words, paragraphs, figures. */
  sure: Box[];
  /** Small or plain marks that belong to the page too: its number, a rule, a bullet. */
  slight: Box[];
}

/** What a patch is judged against. */
interface Surroundings {
  page: Box;
  /** The contrast of the main text. */
  contrast: number;
  isByAnEdge(box: Box): boolean;
}

const isInRim = (box: Box, page: Box): boolean => distanceBetween(withoutRim(page), box) >= 0;

const isStrip = (box: Box): boolean => heightOf(box) > 2 * Math.max(SHORT_WORD, widthOf(box));

function isSure(patch: Patch, { page, contrast, isByAnEdge }: Surroundings): boolean {
  if (lengthOf(patch) < SHORT_WORD || patch.contrast < contrast / 4) return false;
  if (isStrip(patch) && (patch.levelShare < STREAKS || (isInRim(patch, page) && widthOf(patch) < NEAR))) return false;
  if (isByAnEdge(patch))
    return patch.texture >= (heightOf(patch) > widthOf(patch) ? TEXTURE.tallByEdge : TEXTURE.wideByEdge);
  return patch.texture >= TEXTURE.lettering;
}

const isSpeck = (box: Box): boolean => heightOf(box) < SMALLEST_LETTER && widthOf(box) < SHORT_WORD;

/** On a typeset or cleanly trimmed page, nearly any mark is print. */
function belongsOnCleanPage(patch: Patch, body: Box, { page, contrast, isByAnEdge }: Surroundings): boolean {
  if (patch.contrast < contrast / 3 || (isStrip(patch) && widthOf(patch) < SHORT_WORD)) return false;
  if (isByAnEdge(patch)) return clearanceIn(page, patch) > 1 && patch.texture >= TEXTURE.line;
  return distanceBetween(body, patch) < NEAR || patch.texture >= TEXTURE.line || !isInRim(patch, page);
}

/** Where a scan shows the book's edges, a mark must look like a number or a word, and stand where one would. */
function belongsOnRoughPage(patch: Patch, body: Box, { page, contrast, isByAnEdge }: Surroundings): boolean {
  if (patch.contrast < contrast / 2) return false;
  const distance = distanceBetween(body, patch);
  const sideways = Math.max(body.left - patch.right, patch.left - body.right);
  const isWordShaped =
    heightOf(patch) > SMALLEST_LETTER && heightOf(patch) < SHORT_WORD && widthOf(patch) < 2 * SHORT_WORD;
  if (isByAnEdge(patch))
    return isWordShaped && patch.texture >= TEXTURE.wideByEdge && sideways < 0 && distance < SHORT_WORD;
  if (distance < NEAR || (!isInRim(patch, page) && lengthOf(patch) >= SHORT_WORD)) return true;
  return isWordShaped && patch.texture >= TEXTURE.line && sideways < 2 * SHORT_WORD;
}

/** Everything printed on a page, without specks, page edges, the fold or what lies beside the book. */
export function findMarks(greys: Greys, paper: Paper): Marks {
  const page = paper.box;
  const strokes = strokesOf(greys);
  const edges: Blob[] = [];
  const blobs: Blob[] = [];
  for (const blob of blobsOf(strokes, greys)) {
    if (isEdge(blob, page, greys, strokes)) edges.push(blob);
    else if (!isGrain(blob, page, greys, strokes)) blobs.push(blob);
  }
  const isOnPaper = (box: Box): boolean =>
    !paper.liesOnBed || distanceBetween(page, box) < -Math.min(breadthOf(box) / 2, SHORT_WORD);
  const patches = groupsOf(blobs, greys, WORD_SPACE)
    .map((group) => patchOf(group, greys, strokes))
    .filter(isOnPaper);
  const main = patches.reduce<Patch | null>(
    (most, patch) => (most && most.blobs.length >= patch.blobs.length ? most : patch),
    null,
  );
  const around = { page, contrast: main?.contrast ?? 0, isByAnEdge: edgeTest(edges, page, greys.width) };

  const lettered = patches.filter((patch) => isSure(patch, around));
  const isOutlying = (box: Box): boolean => isInRim(box, page) && around.isByAnEdge(box);
  const core = lettered.filter((patch) => !isOutlying(patch));
  const coreBox = core.length > 0 ? enclosing(core) : withoutRim(page);
  // A printed box or rule can look like an edge too, but the book's own edges run down much of the page.
  const outerEdges = edges.filter((edge) => clearanceIn(coreBox, edge) < -NEAR);
  const showsEdges = paper.liesOnBed || outerEdges.reduce((sum, edge) => sum + heightOf(edge), 0) > greys.height / 2;
  // A frayed corner can pass for lettering, but it is small and stands far from the rest.
  const isFraying = (patch: Patch): boolean =>
    showsEdges && widthOf(patch) < 4 * SHORT_WORD && distanceBetween(coreBox, patch) > 1.5 * SHORT_WORD;
  const sure = lettered.filter((patch) => !isFraying(patch));
  const body = enclosing([coreBox, ...sure]);
  const belongs = showsEdges ? belongsOnRoughPage : belongsOnCleanPage;
  const solids = paper.solids.filter((solid) => isOnPaper(solid) && !isOutlying(solid));
  return {
    sure: [...solids, ...sure.flatMap((patch) => patch.blobs.filter((blob) => lengthOf(blob) >= SMALLEST_LETTER))],
    slight: patches.filter((patch) => !isSpeck(patch) && !isSure(patch, around) && belongs(patch, body, around)),
  };
}
