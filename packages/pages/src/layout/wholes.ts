import { type Box, distanceBetween, heightOf, widthOf } from '../print/blobs.ts';
import { boxAround, byTop, holdsCentre, overlapAcross, overlapDown, sumOf } from './boxes.ts';
import type { Cluster } from './clusters.ts';
import { areClose, type Column, FLUSH, numberOf, startsAsProse, wideGapsOf, WORDY } from './column.ts';
import type { Figure } from './figures.ts';
import type { Mark } from './ink-marks.ts';
import { startsAsCaption } from './line-ends.ts';
import type { Role } from './line-roles.ts';
import type { Line } from './lines.ts';
import { isRule } from './row.ts';
import { runsOf } from './runs.ts';
import { shapeOf } from './symbols.ts';

/** What is not rewrapped. */
export interface WholePart extends Box {
  kind: Exclude<Role, 'prose'> | 'figure' | 'rule';
  marks: Mark[];
  /** What it is made of: lines, rules and figures. */
  members: Box[];
  numbers: Cluster[];
  frame?: Figure['frame'];
}

const wholeOf = (kind: WholePart['kind'], box: Box, marks: Mark[]): WholePart => ({
  ...boxAround([box]),
  kind,
  marks,
  members: [box],
  numbers: [],
});

export const wholeFigure = (figure: Figure): WholePart => ({
  ...wholeOf('figure', figure, figure.marks),
  ...(figure.frame && { frame: figure.frame }),
});

export const wholeMark = (mark: Mark, em: number): WholePart =>
  wholeOf(isRule(mark, em) ? 'rule' : 'formula', mark, [mark]);

export function wholeLine(line: Line, role: Exclude<Role, 'prose'>, column: Column): WholePart {
  const words = role === 'formula' ? numberOf(line, column) : [];
  const numbers = words.length > 0 ? [{ ...boxAround(words), marks: words.flatMap(({ marks }) => marks) }] : [];
  return { ...wholeOf(role, line, line.marks), numbers };
}

export const isBeside = (whole: Box, line: Line): boolean => overlapDown(whole, line) > 0.5 * heightOf(line);

/** A line beside a large bracket or among a figure's parts is no prose, unless it is part of a text that runs by. */
export function isHeld(line: Line, prose: readonly Line[], wholes: readonly WholePart[], column: Column): boolean {
  const { em, left, right } = column;
  const isTitleOf = (whole: WholePart): boolean => !!whole.frame && line.top < whole.top;
  const beside = wholes.filter((whole) => whole.kind !== 'rule' && isBeside(whole, line) && !isTitleOf(whole));
  if (beside.length === 0) return false;
  const isLong = (any: Line): boolean => any.wordShare > 0.4 && widthOf(any) > Math.max(8 * em, 0.25 * (right - left));
  const above = prose[prose.indexOf(line) - 1];
  const endsText = above && isLong(above) && areClose(above, line, column) && line.left < above.left + FLUSH * em;
  const isPlain = line.wordShare > WORDY && widthOf(line) > 0.75 * (right - left);
  const isAtMargin = line.wordShare > WORDY && line.left < left + FLUSH * em;
  return beside.some(
    (whole) =>
      overlapAcross(whole, line) > (isPlain ? 3 : 1) * em ||
      !(
        isPlain ||
        (whole.kind === 'figure' ? isLong(line) || endsText : isAtMargin || (endsText && line.right < whole.left))
      ),
  );
}

/** The captions (a) and (b) of figures side by side share their lines, so rewrapping would mix them. */
function isInSubcaptions(line: Line, wholes: readonly WholePart[], em: number): boolean {
  const isUnder = (kind: WholePart['kind'], ems: number): WholePart | undefined =>
    wholes.find(
      (whole) =>
        whole.kind === kind &&
        whole.top < line.top &&
        line.top - whole.bottom < ems * em &&
        overlapAcross(whole, line) > 0,
    );
  if (!isUnder('figure', 6)) return false;
  const brackets = line.marks.filter((mark) => shapeOf(mark, line) === 'bracket');
  const isFirst = brackets.length >= 3 && brackets[0] === line.marks[0] && brackets[1]!.left - line.left < 1.2 * em;
  const above = isUnder('table', 0.55);
  return isFirst ? !!isUnder('figure', 2.2) : !!above && line.left > above.left + 0.5 * em && !startsAsCaption(line);
}

/** The first line of a chain of equations may have a label or a few words, but the next lines' signs stand under its own. */
const opensChain = (line: Line, wholes: readonly WholePart[], em: number): boolean =>
  line.plainWords <= 2 &&
  wholes.some(
    ({ kind, top, left, marks }) =>
      kind === 'formula' &&
      Math.abs(top - line.bottom) < 0.8 * em &&
      widthOf(marks[0]!) > 2 * heightOf(marks[0]!) &&
      line.marks.some(
        (mark) => Math.abs(mark.left - left) < 0.15 * em && shapeOf(mark, line) === 'sign' && mark !== line.marks[0],
      ),
  );

/** Words that are set off from the margin like a formula or a figure, and close to it: a condition, a legend. */
export function isLettering(line: Line, prose: readonly Line[], wholes: readonly WholePart[], column: Column): boolean {
  const { em, left } = column;
  const isOfCells = line.words.length > 2 && (line.space > 0.9 * em || wideGapsOf(line, 0.9 * em).length > 1);
  const isByTable = wholes.some((whole) => whole.kind === 'table' && overlapDown(whole, line) > -1.2 * em);
  if (
    (isOfCells && isByTable && !startsAsCaption(line)) ||
    isInSubcaptions(line, wholes, em) ||
    opensChain(line, wholes, em)
  )
    return true;
  if (
    line.left < left + (line.wordShare > WORDY && line.em > 0.8 * em ? 3 : 1.5) * em ||
    (startsAsProse(line, column) && line.em > 0.8 * em)
  )
    return false;
  if (startsAsCaption(line) && wideGapsOf(line, 1.5 * em).length === 0) return false;
  const isSmall = line.em < 0.72 * em;
  const hasCells = wideGapsOf(line, 1.5 * em).length > 0;
  const at = prose.indexOf(line);
  const [above, below] = [prose[at - 1], prose[at + 1]];
  const isInText = (other: Line | undefined): boolean =>
    !!other && other.plainWords >= 4 && -overlapDown(line, other) < 0.6 * em;
  return wholes.some((whole) => {
    const gap = -overlapDown(whole, line) / em;
    if (whole.kind === 'rule' || whole.frame || overlapAcross(whole, line) < -em) return false;
    if (whole.kind === 'formula')
      return (
        gap < 0.9 &&
        (line.hasSign || line.plainWords < 4 || gap < 0.4 || line.left > left + 9 * em) &&
        !(isInText(above) && above!.right > column.right - 2 * em && line.left < above!.left + 3 * em)
      );
    if (isInText(above) || isInText(below)) return false;
    return isSmall || hasCells ? gap < 2.2 : line.plainWords < 2 && line.words.length < 3 && gap < 0.9;
  });
}

/** The later a kind, the more it says about a part that is made of several. */
const KINDS: WholePart['kind'][] = ['rule', 'formula', 'table', 'code', 'figure'];

function absorb(group: WholePart, whole: WholePart): void {
  Object.assign(group, boxAround([group, whole]));
  if (KINDS.indexOf(whole.kind) > KINDS.indexOf(group.kind)) group.kind = whole.kind;
  for (const mark of whole.marks) group.marks.push(mark);
  group.members.push(...whole.members);
  group.numbers.push(...whole.numbers);
  delete group.frame;
}

/** In ems: parts with more space than this between them are scaled each by itself. */
function widestGapIn(a: WholePart, b: WholePart): number {
  if (a.frame || b.frame) return -0.5;
  const isNumbered = a.numbers.length + b.numbers.length > 0;
  const has = (kind: WholePart['kind']): boolean => a.kind === kind || b.kind === kind;
  if (isNumbered && has('figure')) return 0;
  // A fraction's bar lies under the formula, and the rule over the footnotes off to one side.
  if (has('rule') && has('formula')) return overlapAcross(a, b) > 0.5 * Math.min(widthOf(a), widthOf(b)) ? 0.8 : 0;
  if (has('rule')) return 1.1;
  return a.kind === 'formula' && b.kind === 'formula' ? 1.3 : 2.2;
}

/** Joins what lies close together with no prose in between. */
export function gathered(wholes: readonly WholePart[], prose: readonly Line[], em: number): WholePart[] {
  const groups: WholePart[] = [];
  for (const whole of [...wholes].sort(byTop)) {
    const open = groups.findLast((group) => {
      if (whole.top - group.bottom >= widestGapIn(group, whole) * em) return false;
      const both = boxAround([group, whole]);
      const isBetween = (line: Line): boolean =>
        holdsCentre(both, line) || (line.bottom > group.bottom && line.top < whole.top && line.top > group.top);
      return !prose.some((line) => isBetween(line) && !holdsCentre(group, line) && !holdsCentre(whole, line));
    });
    if (open) absorb(open, whole);
    else groups.push({ ...whole, marks: [...whole.marks], members: [...whole.members], numbers: [...whole.numbers] });
  }
  return groups;
}

/** Rows of dots belong to what they stand near. Gives back the other specks. */
export function addSpecks(wholes: readonly WholePart[], specks: Mark[], em: number): Mark[] {
  let waiting = specks;
  for (let round = 0, count = Infinity; waiting.length < count && round < 40; round++) {
    count = waiting.length;
    waiting = waiting.filter((speck) => {
      const near = wholes.find((whole) => whole.kind !== 'rule' && distanceBetween(whole, speck) < 0.7 * em);
      if (near) Object.assign(near, boxAround([near, speck])).marks.push(speck);
      return !near;
    });
  }
  return waiting;
}

/** An ellipsis on a line of its own, or print far smaller than the rest. Any other lone specks are dust. */
export const rowsOfDots = (specks: Mark[], em: number): WholePart[] =>
  runsOf(specks, em, em)
    .map((run) => ({ run, marks: run.members.map((member) => specks[member]!) }))
    .filter(({ run, marks }) => {
      const isLevel = marks.every((dot) => heightOf(dot) >= heightOf(run) - 1 && heightOf(dot) > 0.07 * em);
      const isLettering =
        marks.length >= 8 &&
        heightOf(run) >= 5 &&
        sumOf(marks, widthOf) > 0.6 * widthOf(run) &&
        widthOf(run) > 5 * heightOf(run);
      return isLettering || (marks.length >= 3 && isLevel);
    })
    .map(({ run, marks }) => wholeOf('formula', run, marks));
