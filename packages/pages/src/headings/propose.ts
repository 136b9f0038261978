import type { Place } from '../sheet.ts';
import { WHOLE } from '../geometry.ts';
import { median } from '../statistics.ts';
import { copyText } from '../text/join.ts';
import { type Body, commonest, type PrintedLine, type SheetLines } from './lines.ts';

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

const CAPTION =
  /^(?:fig(?:ure|ura|\.)|table|tab(?:elle|leau|\.)|scheme|chart|abb(?:ildung|\.)|рис(?:унок|\.)|таблица) ?S?\d/iu;
const TICKS = /^[-−+\d\s.,%]+$/;
const BOLD = /bold|black|heavy|demi|medi|[-.]Bd?(?:It?)?\b|^CM(?:SS)?BX?\d|^CMBX|^SF[BS]X/i;
/** The parts of a paper, which are headings in whatever type they are set. */
const PARTS = [
  'abstract|introduction|background|related work|(?:materials|patients|data) (?:and|&) methods|method(?:s|ology)?',
  'experiment(?:s|al(?: section| details)?)|results?(?: (?:and|&) discussion)?|discussion|conclusions?|summary',
  'acknowledge?ments?|references|bibliography|literature cited',
  'введение|аннотация|результаты(?: и (?:их )?обсуждение)?|обсуждение|выводы|заключение|(?:список )?литератур[аы]',
  'einleitung|ergebnisse(?: und diskussion)?|diskussion|zusammenfassung|literatur',
];
const PART_OF_PAPER = new RegExp(`^(?:[IVX]+\\. )?(?:${PARTS.join('|')})$`, 'iu');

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
  /** Its width, in multiples of a line of the text's. */
  width: number;
  /** In a bold font, where the text is not. */
  isBold: boolean;
  /** It is a line of the text. */
  isProse: boolean;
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

/** A title in the text's own size goes on if it fills its line, and the next is set like it or ends as it would. */
function wraps(title: Title, line: Title, next: Title | undefined): boolean {
  const isClose = line.above < 2 * SPACE.slight && line.above > SPACE.sameRow;
  if (!isClose || title.width < 0.65 || /[.?!]$/.test(title.text) || title.above < SPACE.slight) return false;
  if (title.isBold || line.isBold) return title.isBold && line.isBold && isSameSize(title.size, line.size);
  const isLast = line.width < 0.85 && !/[.:,;]$/.test(line.text) && !/^\p{Ll}/u.test(next?.text ?? '');
  const isSetLikeIt = title.face === line.face || !title.face || !line.face;
  return (
    NUMBERED.test(title.text) && isSetLikeIt && isLast && (/^[\p{Ll}(]/u.test(line.text) || line.below >= SPACE.slight)
  );
}

function continues(title: Title, line: Title, next: Title | undefined): boolean {
  if (NUMBERED.test(line.text) || DIVISION.test(line.text) || line.isLong) return false;
  if (wraps(title, line, next)) return true;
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
  const scaled = lines.map((printed): Title => {
    const [size, width] = [sizeOf(printed, body), printed.width / body.width];
    const isBold = BOLD.test(printed.face) && !BOLD.test(body.face);
    const isProse =
      !isBold && width > 0.6 && size < LARGE && (printed.isLong || /\p{L}{2} \S+ \S+ \p{L}{2}/u.test(printed.text));
    return {
      ...printed,
      sheet,
      size,
      width,
      isBold,
      isProse,
      above: space(printed.above),
      below: space(printed.below),
    };
  });
  scaled.forEach((line, at) => {
    const run = runs.at(-1);
    // Only a title's first line has the space above it.
    if (run && continues({ ...run.at(-1)!, above: run[0]!.above }, line, scaled[at + 1])) run.push(line);
    else runs.push([line]);
  });
  return runs.map((run) => ({
    ...run[0]!,
    text: copyText(run.map(({ text }) => ({ text, rect: WHOLE, endsLine: true }))),
    isLong: run[0]!.isLong || run.length > MAX_TITLE_LINES,
    size: Math.max(...run.map((line) => line.size)),
    below: run.at(-1)!.below,
  }));
}

/** No text comes between it and a caption, or it stands among the numbers of an axis. */
function liesInFigure(title: Title, all: readonly Title[]): boolean {
  const at = all.indexOf(title);
  const isText = (line: Title): boolean => line.isProse || CAPTION.test(line.text);
  const next = all.findIndex((line, index) => index > at && isText(line));
  const following = all.slice(at + 1, next < 0 ? undefined : next);
  if (following.length === 0 && !CAPTION.test(all[next]?.text ?? '')) return false;
  const isCaptioned = next >= 0 && CAPTION.test(all[next]!.text);
  return isCaptioned || following.filter(({ text }) => TICKS.test(text)).length >= Math.max(3, following.length / 3);
}

function readsAsTitle(text: string): boolean {
  const words = text.replace(/^[§\d. ]+/, '');
  const letters = words.replace(/[^\p{L}\p{M} ]/gu, '').length;
  const hasFormula = /[=<>≤≥∈]|(?: \S){3} /.test(words) && /\p{Ll}/u.test(words);
  const isPartOfSentence = /^\P{L}*\p{Ll}|[,;]$/u.test(words);
  return /\p{L}{3}|\p{Lo}{2}/u.test(words) && letters >= 0.7 * words.length && !hasFormula && !isPartOfSentence;
}

/** The less a title's type sets it apart, the more its number, its capitals or the space around it must. */
function isHeading({ text, size, above, below, isBold, isLong }: Title, next: Title | undefined): boolean {
  if (isLong) return false;
  if (PART_OF_PAPER.test(text) && /^\p{Lu}/u.test(text) && above >= SPACE.slight && next?.isProse) return true;
  if (above < SPACE.slight || below < SPACE.sameRow || size < 1 / LARGE ** 2 || !readsAsTitle(text)) return false;
  const level = levelOf(text) ?? 0;
  const standsApart = above >= SPACE.wide && below >= SPACE.slight;
  const isShort = text.length < SHORT_TITLE;
  if (size >= LARGE ** 3) return true;
  if (DIVISION.test(text)) return size >= LARGE || standsApart;
  if (level > 0 && (size >= LARGE || isCapitals(text))) return true;
  if (level > 1 || (level > 0 && text.startsWith('§'))) return !RUNS_ON.test(text);
  if (level > 0 && isBold && next?.isProse) return !/[.:]$/.test(text);
  if (level > 0) return standsApart && isShort && !/[.:?]$/.test(text);
  if (LABEL.test(text)) return false;
  if (size >= LARGE) return isShort && below >= 0 && !/:$|\p{Ll}\.(?: |$)/u.test(text);
  if (isBold && next?.isProse && !/^\p{Ll}/u.test(next.text)) return !/[.:\d]$|\p{Ll}\. |\d \(/u.test(text);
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
    width: median(bodies.map(({ width }) => width)),
    face: commonest(bodies.map(({ face }) => [face, 1]))[0],
  };
  const isRunningHead = runningHeadTest(sheets);
  const inFigures = new Set<Title>();
  const candidates = withoutEchoes(
    sheets.flatMap(({ lines, isList, body: own }, sheet) => {
      const all = titlesOf(lines, sheet, body);
      const found = all.filter(
        (title, at) => isHeading(title, all[at + 1]) && !(isRunningHead(title) && title.size < LARGE ** 2),
      );
      for (const title of found) if (liesInFigure(title, all)) inFigures.add(title);
      // Of a contents page, an index or a title page, only its own title is a heading.
      const isOwnTitle = (title: Title, at: number): boolean =>
        title.size * body.size >= LARGE * own!.size &&
        (at === 0 || (NUMBERED.test(title.text) && !/\d$/.test(title.text) && title.size >= LARGE ** 2));
      if (isList) return found.filter(isOwnTitle);
      const isTitlePage = lines.length < TITLE_PAGE_LINES && own !== null && own.size >= SAME_SIZE * body.size;
      return isTitlePage ? found.sort((a, b) => b.size - a.size).slice(0, 1) : found;
    }),
  );

  // A heading may stand just above a figure, but then it is numbered or set like headings elsewhere.
  const clear = candidates.filter((title) => !inFigures.has(title));
  const isSetLikeOthers = ({ face, size, start }: Title): boolean =>
    clear.some(
      (other) =>
        other.face === face &&
        isSameSize(other.size, size) &&
        (face !== '' || Math.abs(other.start.x - start.x) < 0.01),
    );
  const titles = candidates.filter(
    (title) =>
      !inFigures.has(title) || NUMBERED.test(title.text) || DIVISION.test(title.text) || isSetLikeOthers(title),
  );

  const open: number[] = [];
  return levelsOf(titles).map((level, i) => {
    while ((open.at(-1) ?? 0) >= level) open.pop();
    const { text, sheet, start } = titles[i]!;
    return { title: text, depth: open.push(level) - 1, place: { sheet, ...start } };
  });
}
