import { type Box, distanceBetween, heightOf, widthOf } from '../print/blobs.ts';
import { boxAround, grown, holdsCentre, overlapAcross, overlapDown, partition } from './boxes.ts';
import { eachSpan, type Mark } from './ink-marks.ts';
import { type Run, runsOf } from './runs.ts';

/** A drawing, a photograph or a ruled table with its lettering, or a frame or tint with what it holds. */
export interface Figure extends Box {
  marks: Mark[];
  /** If it is only a frame or a tint: the room inside it, and the marks in that room. */
  frame?: { inner: Box; contents: Mark[]; isTinted: boolean };
}

/** These are in ems. */
export const SMALLEST_FIGURE = 2.6;
const LONGEST_LABEL = 7;
const LABEL_REACH = 1;

/** The room inside a mark whose ink all lies along the sides of its box. */
function roomInside(mark: Mark, em: number): Box | null {
  const rim = 0.7 * em + 0.015 * Math.max(widthOf(mark), heightOf(mark));
  const core = grown(mark, -Math.min(rim, 0.3 * heightOf(mark)));
  const inner = grown(mark, -1);
  let isHollow = true;
  eachSpan(mark, (y, from, to) => {
    const isBeside = y >= core.top && y < core.bottom;
    const isOver = to > core.left && from < core.right;
    if (isBeside && isOver) isHollow = false;
    else if (isBeside && from < core.left) inner.left = Math.max(inner.left, to);
    else if (isBeside) inner.right = Math.min(inner.right, from);
    else if (isOver && y < core.top) inner.top = Math.max(inner.top, y + 1);
    else if (isOver) inner.bottom = Math.min(inner.bottom, y);
  });
  return isHollow ? grown(inner, -1) : null;
}

function united(figures: Figure[], reach: number): Figure[] {
  const kept: Figure[] = [];
  for (let figure of figures) {
    for (let at = 0; at < kept.length; at++) {
      if (distanceBetween(kept[at]!, figure) > reach) continue;
      const [other] = kept.splice(at, 1) as [Figure];
      figure = { ...boxAround([other, figure]), marks: other.marks.concat(figure.marks) };
      at = -1;
    }
    kept.push(figure);
  }
  return kept;
}

/** The words that stand in a gap of a frame's top side, half within it. */
function titleOn(frame: Box, marks: readonly Mark[], em: number): Mark[] {
  const near = marks.filter(
    (mark) => mark.top < frame.top + 0.3 * em && mark.bottom > frame.top - 0.3 * em && heightOf(mark) < 2 * em,
  );
  return runsOf(near, em, em)
    .filter((run) => run.top < frame.top && overlapAcross(frame, run) > 0)
    .flatMap(({ members }) => members.map((index) => near[index]!));
}

/** Takes the frames and tints that hold something out of `marks`, the largest first. */
function findFrames(marks: Mark[], tints: readonly Box[], em: number): { frames: Figure[]; rest: Mark[] } {
  const outlines = marks
    .filter((mark) => widthOf(mark) > 10 * em && heightOf(mark) > 1.6 * em)
    .map((mark) => ({ box: boxAround([mark]), inner: roomInside(mark, em), own: mark as Mark | null }));
  const shaded = tints
    .filter((tint) => widthOf(tint) > 10 * em)
    .map((box) => ({ box, inner: grown(box, -2), own: null }));
  const frames: Figure[] = [];
  let rest = marks;
  for (const { box, inner, own } of [...outlines, ...shaded].sort((a, b) => widthOf(b.box) - widthOf(a.box))) {
    if (!inner || frames.some((frame) => holdsCentre(frame, box))) continue;
    const title = titleOn(box, rest, em);
    const [held, outside] = partition(
      rest,
      (mark) => mark === own || (holdsCentre(box, mark) && widthOf(mark) <= widthOf(box) && !title.includes(mark)),
    );
    const contents = held.filter((mark) => mark !== own);
    if (
      !runsOf(contents, em, em).some(
        (line) => widthOf(line) > LONGEST_LABEL * em && heightOf(line) < 2 * em && line.members.length > 8,
      )
    )
      continue;
    const isTinted = tints.some((tint) => holdsCentre(tint, box) && widthOf(tint) > 0.9 * widthOf(inner));
    frames.push({ ...boxAround([box, ...held]), marks: held, frame: { inner, contents, isTinted } });
    rest = outside;
  }
  return { frames, rest };
}

/** Gathers large marks and tints into figures, with the lettering in and around them. */
export function findFigures(marks: Mark[], tints: readonly Box[], em: number): { figures: Figure[]; rest: Mark[] } {
  const { frames, rest: unframed } = findFrames(marks, tints, em);
  const [large, small] = partition(
    unframed,
    (mark) => heightOf(mark) > (SMALLEST_FIGURE + 0.5) * em && widthOf(mark) > SMALLEST_FIGURE * em,
  );
  const seeds = [
    ...large.map((mark) => ({ ...boxAround([mark]), marks: [mark] })),
    ...tints
      .filter((tint) => !frames.some((frame) => holdsCentre(frame, tint)))
      .map((tint) => ({ ...tint, marks: [] })),
  ];
  if (seeds.length === 0) return { figures: frames, rest: small };

  let figures = united(seeds, 0.3 * em);
  let phrases = runsOf(small, 0.7 * em, em);
  const isLong = (phrase: Run): boolean => widthOf(phrase) > LONGEST_LABEL * em && phrase.members.length > 8;
  // A formula falls into short phrases at its indexes and fractions, but they lie closer together than labels do.
  const isAboveOrBelow = (phrase: Run): boolean =>
    !isLong(phrase) &&
    figures.some((figure) => overlapDown(figure, phrase) < 0 && distanceBetween(figure, phrase) < 12 * em) &&
    !figures.some((figure) => holdsCentre(figure, phrase));
  const formulas = united(
    phrases.filter(isAboveOrBelow).map((phrase) => ({ ...boxAround([phrase]), marks: [] })),
    0.45 * em,
  );
  const long = [
    ...phrases.filter(isLong),
    ...formulas.filter((box) => widthOf(box) > LONGEST_LABEL * em && heightOf(box) < 4 * em),
  ];
  const isInProse = (phrase: Run): boolean =>
    isLong(phrase) ||
    long.some((other) =>
      overlapDown(other, phrase) > 0
        ? overlapAcross(other, phrase) > -1.5 * em
        : distanceBetween(other, phrase) < 0.4 * em ||
          (overlapDown(other, phrase) > -0.7 * em && Math.abs(other.left - phrase.left) < 3 * em),
    );
  for (const reach of [LABEL_REACH * em, 0.6 * LABEL_REACH * em, 0]) {
    const boxes = figures.map((figure) => boxAround([figure]));
    phrases = phrases.filter((phrase) => {
      const at = boxes.findIndex((box) => {
        if (distanceBetween(box, phrase) > reach) return false;
        const isInside =
          overlapAcross(box, phrase) > 0.8 * widthOf(phrase) && overlapDown(box, phrase) > 0.5 * heightOf(phrase);
        return isInside || !isInProse(phrase);
      });
      const figure = figures[at];
      if (figure)
        Object.assign(figure, boxAround([figure, phrase])).marks.push(...phrase.members.map((index) => small[index]!));
      return !figure;
    });
    figures = united(figures, 0);
  }
  return {
    figures: [...frames, ...figures],
    rest: phrases.flatMap(({ members }) => members.map((index) => small[index]!)),
  };
}
