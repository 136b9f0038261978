import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import type { BodyType } from './body-type.ts';
import { boxAround, overlapDown, partition, stretchesOf } from './boxes.ts';
import type { Cluster } from './clusters.ts';
import { type Column, measureColumn } from './column.ts';
import type { Figure } from './figures.ts';
import type { Mark } from './ink-marks.ts';
import { rolesOf } from './line-roles.ts';
import { describeRow, type Line } from './lines.ts';
import { paragraphsOf } from './paragraphs.ts';
import { isSpeck } from './row.ts';
import { findRows } from './rows.ts';
import { middleOf } from './runs.ts';
import {
  addSpecks,
  gathered,
  isBeside,
  isHeld,
  isLettering,
  rowsOfDots,
  wholeFigure,
  wholeLine,
  wholeMark,
  type WholePart,
} from './wholes.ts';

export interface ProsePart extends Box {
  kind: 'prose';
  lines: Line[];
  /** A large first letter that several lines stand beside. */
  initial?: Cluster;
}

/** One thing in a column. */
export type Part = (ProsePart | WholePart) & {
  column: Column;
  /** Of a paragraph that was rejoined, the part that was printed first. */
  opening?: Part;
};

/** A large letter at the margin, with lines that start right beside it. */
function isInitial(whole: WholePart, lines: readonly Line[], em: number): boolean {
  const [width, height] = [widthOf(whole), heightOf(whole)];
  if (height < 1.6 * em || height > 6.5 * em || width > 1.6 * height || width < 0.25 * height) return false;
  const beside = lines.filter((line) => line.marks !== whole.marks && isBeside(whole, line));
  const isText = (line: Line): boolean =>
    line.wordShare > 0.5 && Math.abs(line.left - whole.right - 0.6 * em) < 0.9 * em && widthOf(line) > 10 * em;
  return beside.length >= 2 && beside.every(isText);
}

/** A bar down the side of prose, or between columns, has no place beside rewrapped lines. */
const isSideBar = (mark: Box, lines: readonly Line[], prose: readonly Line[], em: number): boolean =>
  heightOf(mark) > 2 * em &&
  widthOf(mark) < 0.4 * em + 0.04 * heightOf(mark) &&
  lines.every((line) => overlapDown(line, mark) <= 0 || line.left > mark.left - em || line.right < mark.right + em) &&
  prose.filter((line) => overlapDown(line, mark) > 0).length > heightOf(mark) / (4 * em);

function proseParts(
  prose: readonly Line[],
  wholes: readonly Box[],
  initials: WholePart[],
  column: Column,
): ProsePart[] {
  const initialOf = (line: Line): WholePart | undefined => initials.find((initial) => isBeside(initial, line));
  // Lines beside an initial are judged as if they started where it does.
  const flush = prose.map((line) => ({ ...line, left: initialOf(line)?.left ?? line.left }));
  const isBetween = (whole: Box, a: Line, b: Line): boolean => whole.top > middleOf(a) && whole.bottom < middleOf(b);
  return stretchesOf(flush, (a, b) => !wholes.some((whole) => isBetween(whole, a, b)))
    .flatMap((stretch) => paragraphsOf(stretch, column))
    .map((lines) => {
      const initial = initialOf(lines[0]!);
      if (initial) initials.splice(initials.indexOf(initial), 1);
      return { ...boxAround(lines), kind: 'prose', lines, ...(initial && { initial }) };
    });
}

/** What a column holds, from the top. */
export function partsOf(marks: readonly Mark[], figures: readonly Figure[], type: BodyType): Part[] {
  const { em } = type;
  const { rows, strays } = findRows(marks, type);
  const lines = rows.map((row) => describeRow(row, type));
  const [specks, shapes] = partition(strays, (mark) => isSpeck(mark, 2 * em));
  const column =
    lines.length > 0
      ? measureColumn(lines, em)
      : {
          ...boxAround([...shapes, ...figures]),
          em,
          leading: 1.3,
          isJustified: false,
          plainLines: [],
          formulaLines: [],
        };
  const roles = rolesOf(lines, column, type);
  const wordy = lines.filter((_, at) => roles[at] === 'prose');

  const [initials, drawn] = partition(
    [
      ...figures.map(wholeFigure),
      ...shapes.filter((mark) => !isSideBar(mark, lines, wordy, em)).map((mark) => wholeMark(mark, em)),
      ...lines.flatMap((line, at) => (roles[at] === 'prose' ? [] : [wholeLine(line, roles[at]!, column)])),
    ],
    (whole) => isInitial(whole, wordy, em),
  );
  let prose = wordy;
  // Each line that joins a block may bring the next one close to it.
  for (let round = 0; round < 4; round++) {
    const before = prose;
    const [held, rest] = partition(
      before,
      (line) => isHeld(line, before, drawn, column) || isLettering(line, before, drawn, column),
    );
    if (held.length === 0) break;
    const roleOf = (line: Line): 'table' | 'formula' =>
      drawn.some((whole) => whole.kind === 'formula' && overlapDown(whole, line) > -em) ? 'formula' : 'table';
    drawn.push(...held.map((line) => wholeLine(line, roleOf(line), column)));
    prose = rest;
  }
  const near = gathered(drawn, prose, em);
  const dust = addSpecks(near, specks, em);
  // Dotted lines may have brought some of them closer.
  const wholes = gathered([...near, ...rowsOfDots(dust, em)], prose, em);

  // A figure comes before the caption that starts beside it.
  const turnOf = (part: ProsePart | WholePart): number =>
    part.kind === 'figure' && prose.some((line) => isBeside(part, line)) ? part.top - em : part.top;
  const paragraphs = proseParts(prose, wholes, initials, column);
  return [...paragraphs, ...wholes, ...initials]
    .sort((a, b) => turnOf(a) - turnOf(b))
    .map((part) => ({ ...part, column }));
}
