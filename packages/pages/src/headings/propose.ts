import type { Place } from '../sheet.ts';
import { median } from '../statistics.ts';
import type { Body, PrintedLine, SheetLines } from './lines.ts';

/** Type this many times the size of the book's text is display type. */
const LARGE = 1.15;
/** Sizes within this ratio are one size. */
const SAME_SIZE = 1.1;
/** Space beyond the usual between lines, in multiples of the text's size. */
const SPACE = { sameRow: -2, slight: 0.25, wide: 0.8 };
const SHORT_TITLE = 65;
const MAX_TITLE_LINES = 3;
const TITLE_PAGE_LINES = 15;
const MAX_LEVELS_BY_SIZE = 3;
/** On how many sheets a line must recur at the same height to be a running head. */
const RUNNING = 3;

const NUMBERED = /^(?:§ ?)?((?:\d{1,2}|[A-Z](?=\.\d))(?:\.\d{1,2})*)\.? +["“„«]?[\p{Lu}\p{Lo}]/u;
const DIVISION =
  /^(?:(?:chapter|part|appendix|lecture|kapitel|teil|anhang|chapitre|partie|cap[ií]tulo|capitolo|kapitola|глава|часть|лекция|приложение) +(?:\d+|[ivxl]+|[a-z](?=\W|$)|\p{L}+(?=[:.]|$))(?!\p{L})|第.{1,3}[章部編])/iu;
/** Captions and theorems are set like headings, but a book has too many to list. */
const LABEL = /^\p{L}+\.? ?\d+(?:[.-]\d+)*\b/u;

/** A numbered paragraph: a sentence ends and the next goes on. */
const RUNS_ON = /\p{Ll}\. \p{Lu}\S* \S+ \S+ /u;

export interface Heading {
  title: string;
  /** From 0 at the top level. */
  depth: number;
  place: Place;
}

/** One to three lines that read as one title. Its size and spaces are in multiples of the text's size. */
interface Title extends PrintedLine {
  sheet: number;
}

const isSameSize = (a: number, b: number): boolean => a < b * SAME_SIZE && b < a * SAME_SIZE;
const levelOf = (text: string): number | undefined => NUMBERED.exec(text)?.[1]?.split('.').length;
const keyOf = (line: PrintedLine): string => line.text.replace(/\P{L}+/gu, '').toLowerCase();
const isCapitals = (text: string): boolean => /\p{Lu}{3}/u.test(text) && !/\p{Ll}/u.test(text);

function runningHeadTest(sheets: readonly SheetLines[]): (line: PrintedLine) => boolean {
  const rowOf = (line: PrintedLine): number => Math.round(line.start.y * 100);
  const counts = new Map<string, number>();
  for (const line of sheets.flatMap(({ lines }) => lines.filter(({ isOutermost }) => isOutermost))) {
    for (const row of [-1, 0, 1]) {
      const key = `${rowOf(line) + row} ${keyOf(line)}`;
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  const carriesPageNumber = ({ text }: PrintedLine): boolean => / \d{1,4}$/.test(text) && levelOf(text) !== undefined;
  return (line) =>
    line.isOutermost && (carriesPageNumber(line) || (counts.get(`${rowOf(line)} ${keyOf(line)}`) ?? 0) >= RUNNING);
}

function continues(title: Title, line: Title): boolean {
  if (NUMBERED.test(line.text) || DIVISION.test(line.text)) return false;
  const isLabelAlone = DIVISION.exec(title.text)?.[0] === title.text.replace(/[.:]$/, '');
  if (isLabelAlone) return line.above < 6 && (line.size >= LARGE || isCapitals(line.text));
  const isDisplay = line.size >= LARGE || (isCapitals(title.text) && isCapitals(line.text));
  return (
    isDisplay &&
    (isSameSize(title.size, line.size) ||
      (Math.min(title.size, line.size) >= LARGE ** 2 && /^\p{Ll}/u.test(line.text))) &&
    line.above < line.size
  );
}

/** Brackets and accents make a line tall, but only larger type makes its letters wider too. */
function sizeOf(line: PrintedLine, body: Body): number {
  const [height, width] = [line.size / body.size, line.pitch / body.pitch];
  return height >= LARGE ** 3 || width >= SAME_SIZE ? height : Math.min(height, Math.max(1, width));
}

function titlesOf(lines: PrintedLine[], sheet: number, body: Body): Title[] {
  const runs: Title[][] = [];
  const space = (gap: number): number => (gap - body.leading) / body.size;
  for (const printed of lines) {
    const line = {
      ...printed,
      sheet,
      size: sizeOf(printed, body),
      above: space(printed.above),
      below: space(printed.below),
    };
    const run = runs.at(-1);
    if (run && continues(run.at(-1)!, line)) run.push(line);
    else runs.push([line]);
  }
  return runs
    .filter((run) => run.length <= MAX_TITLE_LINES)
    .map((run) => ({
      ...run[0]!,
      text: run.map((line) => line.text).join(' '),
      size: Math.max(...run.map((line) => line.size)),
      below: run.at(-1)!.below,
    }));
}

function readsAsTitle(text: string): boolean {
  const words = text.replace(/^[§\d. ]+/, '');
  const letters = words.replace(/[^\p{L}\p{M} ]/gu, '').length;
  const hasFormula = /[=<>≤≥∈]|(?: \S){3} /.test(words) && /\p{Ll}/u.test(words);
  const isPartOfSentence = /^\P{L}*\p{Ll}|[,;]$/u.test(words);
  return /\p{L}{3}|\p{Lo}{2}/u.test(words) && letters >= 0.7 * words.length && !hasFormula && !isPartOfSentence;
}

/** The less a title's type sets it apart, the more its number, its capitals or the space around it must. */
function isHeading({ text, size, above, below }: Title): boolean {
  if (above < SPACE.slight || below < SPACE.sameRow || size < 1 / LARGE ** 2 || !readsAsTitle(text)) return false;
  const level = levelOf(text) ?? 0;
  const standsApart = above >= SPACE.wide && below >= SPACE.slight;
  const isShort = text.length < SHORT_TITLE;
  if (size >= LARGE ** 3) return true;
  if (DIVISION.test(text)) return size >= LARGE || standsApart;
  if (level > 0 && (size >= LARGE || isCapitals(text))) return true;
  if (level > 1 || (level > 0 && text.startsWith('§'))) return !RUNS_ON.test(text);
  if (level > 0) return standsApart && isShort && !/[.:?]$/.test(text);
  if (LABEL.test(text)) return false;
  if (size >= LARGE) return isShort && below >= 0 && !/:$|\p{Ll}\.(?: |$)/u.test(text);
  return isCapitals(text) && standsApart && !/^\d/.test(text);
}

/** A short section's running head recurs too seldom to be known by that, but it repeats a title just passed. */
const withoutEchoes = (titles: Title[]): Title[] =>
  titles.filter((title, i) => {
    const isEcho = (earlier: Title): boolean =>
      earlier.sheet < title.sheet && keyOf(earlier) === keyOf(title) && earlier.size * SAME_SIZE > title.size;
    return !title.isOutermost || !titles.slice(Math.max(0, i - (title.size < LARGE ? RUNNING : 1)), i).some(isEcho);
  });

/** Numbers give the level where there are any. Other titles go by the size of their type. */
function levelsOf(titles: Title[]): number[] {
  const sizes: number[] = [];
  for (const { size } of [...titles].sort((a, b) => b.size - a.size)) {
    if (!isSameSize(size, sizes.at(-1) ?? Infinity)) sizes.push(size);
  }
  const rankOf = (title: Title): number => sizes.findIndex((size) => isSameSize(size, title.size));
  let level = 0;
  const levelOfRank = sizes.map((_, rank) => {
    const members = titles.filter((title) => rankOf(title) === rank);
    const numbered = members.flatMap((title) => levelOf(title.text) ?? []);
    // A size used once or twice is a title page's, and no level of the book.
    if (numbered.length >= members.length / 3) level = median(numbered);
    else if (members.length > 2 && level < MAX_LEVELS_BY_SIZE) level++;
    return Math.max(1, level);
  });
  return titles.map((title) => levelOf(title.text) ?? levelOfRank[rankOf(title)]!);
}

/** The heading-like lines of a book, in order, given `outlineLines` of every sheet. */
export function proposeHeadings(sheets: readonly SheetLines[]): Heading[] {
  const bodies = sheets.flatMap(({ body }) => (body ? Array<Body>(body.lines).fill(body) : []));
  const body = {
    size: median(bodies.map(({ size }) => size)),
    pitch: median(bodies.map(({ pitch }) => pitch)),
    leading: median(bodies.map(({ leading }) => leading)),
  };
  const isRunningHead = runningHeadTest(sheets);
  const titles = withoutEchoes(
    sheets.flatMap(({ lines, isList, body: own }, sheet) => {
      const found = titlesOf(lines, sheet, body).filter(
        (title) => isHeading(title) && !(isRunningHead(title) && title.size < LARGE ** 2),
      );
      // Of a contents page, an index or a title page, only its own title is a heading.
      if (isList) return found.slice(0, 1).filter((title) => title.size * body.size >= LARGE * own!.size);
      const isTitlePage = lines.length < TITLE_PAGE_LINES && own !== null && own.size >= SAME_SIZE * body.size;
      return isTitlePage ? found.sort((a, b) => b.size - a.size).slice(0, 1) : found;
    }),
  );

  const open: number[] = [];
  return levelsOf(titles).map((level, i) => {
    while ((open.at(-1) ?? 0) >= level) open.pop();
    const { text, sheet, start } = titles[i]!;
    return { title: text, depth: open.push(level) - 1, place: { sheet, ...start } };
  });
}
