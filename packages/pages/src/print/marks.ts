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
import { findBorders } from './borders.ts';
import { edgeTest, isEdge, isGrain, isRule, reachesMiddle, takeFringes, withoutRim } from './edges.ts';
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
  /** Whatever else could be print. It widens no crop, but is never painted over. */
  doubtful: Box[];
  /** What is surely no part of the page. */
  borders: Blob[];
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

const isWordShaped = (box: Box): boolean =>
  heightOf(box) > SMALLEST_LETTER && heightOf(box) < SHORT_WORD && widthOf(box) < 2 * SHORT_WORD;

function mayBePrint(patch: Patch, { page, contrast, isByAnEdge }: Surroundings): boolean {
  if (isSpeck(patch) || patch.contrast < contrast / 4 || clearanceIn(page, patch) <= 0) return false;
  const isLettering = patch.texture >= TEXTURE.lettering && patch.levelShare > STREAKS;
  return isLettering ? breadthOf(patch) > SMALLEST_LETTER : !isStrip(patch) && !isByAnEdge(patch);
}

/** A lone 1 has no texture and a small figure looks faint, but a page's number stands just above or below its text. */
const standsAsNumber = (patch: Patch, body: Box, { contrast, isByAnEdge }: Surroundings): boolean =>
  isWordShaped(patch) &&
  patch.contrast >= contrast / 3 &&
  patch.left > body.left - NEAR &&
  patch.right < body.right + NEAR &&
  distanceBetween(body, patch) < 2 * SHORT_WORD &&
  !isByAnEdge(patch);

/** A plotted curve is no lettering and may touch its frame, but no edge or streak wanders over the middle of a page. */
const isFigure = (patch: Patch, { page, contrast }: Surroundings, width: number): boolean =>
  breadthOf(patch) > 2 * SHORT_WORD &&
  patch.contrast >= contrast / 2 &&
  patch.blobs.some((blob) => reachesMiddle(blob, page, width));

const sidewaysFrom = (body: Box, box: Box): number => Math.max(body.left - box.right, box.left - body.right);

/** A punched hole or dirt on the glass can have the texture of a number, but none is set so far out and so near the side. */
const isSmudge = (box: Box, body: Box, page: Box): boolean =>
  Math.min(box.left - page.left, page.right - box.right) < NEAR && sidewaysFrom(body, box) > 2 * SHORT_WORD;

/** On a typeset or cleanly trimmed page, nearly any mark is print. */
function belongsOnCleanPage(patch: Patch, body: Box, { page, contrast, isByAnEdge }: Surroundings): boolean {
  if (patch.contrast < contrast / 3 || (isStrip(patch) && widthOf(patch) < SHORT_WORD)) return false;
  if (isSmudge(patch, body, page)) return false;
  if (isByAnEdge(patch)) return clearanceIn(page, patch) > 1 && patch.texture >= TEXTURE.line;
  return distanceBetween(body, patch) < NEAR || patch.texture >= TEXTURE.line || !isInRim(patch, page);
}

/** Where a scan shows the book's edges, a mark must look like a number or a word, and stand where one would. */
function belongsOnRoughPage(patch: Patch, body: Box, { page, contrast, isByAnEdge }: Surroundings): boolean {
  if (patch.contrast < contrast / 2) return false;
  const distance = distanceBetween(body, patch);
  const sideways = sidewaysFrom(body, patch);
  if (isByAnEdge(patch))
    return isWordShaped(patch) && patch.texture >= TEXTURE.wideByEdge && sideways < NEAR && distance < 2 * SHORT_WORD;
  if (distance < NEAR || (!isInRim(patch, page) && lengthOf(patch) >= SHORT_WORD)) return true;
  return isWordShaped(patch) && patch.texture >= TEXTURE.line && sideways < 2 * SHORT_WORD;
}

/** Everything printed on a page, without specks, page edges, the fold or what lies beside the book. */
export function findMarks(greys: Greys, paper: Paper): Marks {
  const page = paper.box;
  const strokes = strokesOf(greys);
  const dark = findBorders(greys, strokes, paper);
  const borders = [...dark, ...takeFringes(dark, page, greys, strokes)];
  const lines: Blob[] = [];
  const blobs: Blob[] = [];
  for (const blob of blobsOf(strokes, greys)) {
    if (isEdge(blob, page, greys, strokes)) lines.push(blob);
    else if (!isGrain(blob, page, greys, strokes)) blobs.push(blob);
  }
  const isOnPaper = (box: Box): boolean => !paper.liesOnBed || distanceBetween(page, box) < -breadthOf(box) / 2;
  const patches = groupsOf(blobs, greys, WORD_SPACE)
    .map((group) => patchOf(group, greys, strokes))
    .filter(isOnPaper);
  const main = patches.reduce<Patch | null>(
    (most, patch) => (most && most.blobs.length >= patch.blobs.length ? most : patch),
    null,
  );
  const text = patches.filter((patch) => patch.texture >= TEXTURE.lettering && !isInRim(patch, page));
  const textBox = text.length > 0 ? enclosing(text) : null;
  const rules = lines.filter((line) => textBox && isRule(line, textBox, page));
  const edges = [...borders, ...lines.filter((line) => !rules.includes(line))];
  const around = { page, contrast: main?.contrast ?? 0, isByAnEdge: edgeTest(edges, page, greys.width) };

  const lettered = patches.filter((patch) => isSure(patch, around));
  const isOutlying = (box: Box): boolean => isInRim(box, page) && around.isByAnEdge(box);
  const core = lettered.filter((patch) => !isOutlying(patch));
  const coreBox = core.length > 0 ? enclosing(core) : withoutRim(page);
  // A printed box or rule can look like an edge too, but the book's own edges run down much of the page.
  const outerEdges = edges.filter((edge) => clearanceIn(coreBox, edge) < -NEAR);
  const showsEdges = paper.liesOnBed || outerEdges.reduce((sum, edge) => sum + heightOf(edge), 0) > greys.height / 2;
  // A frayed corner can pass for lettering, but it is small. So can a ruler, but it runs off the picture.
  const isFraying = (patch: Patch): boolean =>
    showsEdges &&
    (widthOf(patch) < 4 * SHORT_WORD || Math.min(patch.left, greys.width - patch.right) < NEAR / 2) &&
    distanceBetween(coreBox, patch) > 1.5 * SHORT_WORD;
  const sure = lettered.filter((patch) => !isFraying(patch));
  const body = enclosing([coreBox, ...sure, ...rules]);
  const belongs = (patch: Patch): boolean =>
    standsAsNumber(patch, body, around) ||
    isFigure(patch, around, greys.width) ||
    (showsEdges ? belongsOnRoughPage : belongsOnCleanPage)(patch, body, around);
  const solids = paper.solids.filter((solid) => isOnPaper(solid) && !isOutlying(solid));
  return {
    borders,
    doubtful: patches.filter((patch) => mayBePrint(patch, around)),
    sure: [...solids, ...sure.flatMap((patch) => patch.blobs.filter((blob) => lengthOf(blob) >= SMALLEST_LETTER))],
    slight: [...rules, ...patches.filter((patch) => !isSpeck(patch) && !isSure(patch, around) && belongs(patch))],
  };
}
