import { centreOf, type Rect, unionOf } from '../geometry.ts';
import { bottomOf, columnAround, gapBetween, rightOf, sharesColumn, type TextLine, type TextLines } from './lines.ts';
import { NAME, NUMBER, plainNumber } from './mentions.ts';

/** Where a label is given to something, told by its form and its position alone. */
export interface Definition {
  /**
   * `tag`: "(3.12)" beside a formula. `entry`: "[7]" in a bibliography, and `listed`: "7." in one. `named`: "Theorem 2.1"
   * or "Figure 3" opening a paragraph. `heading`: "2.1 Sequences". `item`: "b)" in a list.
   */
  form: 'tag' | 'entry' | 'listed' | 'named' | 'heading' | 'item';
  name: string;
  number: string;
  rect: Rect;
  /** How many lines up it is to the nearest words. A caption's figure lies between. */
  linesAbove: number;
  /** Where the running text above it ends. */
  top: number;
  /** Space or a mark of punctuation sets it off. */
  isSetOff: boolean;
  /** It is in the sheet's first row, where it may be a running head. */
  isTopmost: boolean;
}

/** Recognition reads the dot of a tag as almost any small mark. */
const TAG = new RegExp(String.raw`^\((${NUMBER}[a-z'′*]?)\)$`, 'u');
const MISREAD_DOT = /(?<=\d)[-–*·•,] ?(?=\d)|(?<=\d\.) (?=\d)/g;
const ENTRY = /^\[(\d{1,3}|\p{Lu}[\p{L}+]{1,7}\d{0,4}[a-z]?)\](?: |$|(?=\p{L}))/u;
const LISTED = /^(\d{1,3})\. \p{Lu}/u;
const NAMED = new RegExp(
  String.raw`^(?=[§\p{Lu}\p{Lo}])(${NAME}) ?(${NUMBER}|[IVX]{1,5})(?![\d%]|[.,]\d|\p{L})( ?[.:)]| [-–—|](?= \p{L}))? ?(.*)$`,
  'u',
);
const HEADING = new RegExp(String.raw`^(${NUMBER})\.? (?=\p{Lu}|\p{Lo})(?:(\p{L}+)(?:[.:]| \())?`, 'u');
const ITEM = /^\(?([ivx]{1,4}|\p{Ll}|\d{1,2})\)/u;
const YEAR = /\b(?:1[6-9]|20)\d\d\b/;
const ENDS_IN_PAGE_NUMBER = /^\P{L}*\p{L}.*[\s.]\d{1,4}$|(?:\. ?){4}/u;
const ENDS_SENTENCE = /[.:!?。■□∎]["'”’»)]?$/;
/** In heights of a word. */
const LONGEST_FORMULA = 18;
/** With more lines than this a sheet is a map or a plot, and comparing each with each would take too long. */
const MOST_LINES = 1500;

const isInRow = (a: Rect, b: Rect): boolean => Math.abs(centreOf(a).y - centreOf(b).y) < Math.max(a.h, b.h) / 2;

/** How a line lies among its neighbours. */
function surroundingsOf(text: TextLines, line: TextLine) {
  const { lines, size, pitch } = text;
  const { rect } = line;
  const column = columnAround(text, rect) ?? { ...rect, x: 0, w: 1 };
  const inColumn = lines.filter((other) => other !== line && sharesColumn(other.rect, column));
  const middle = centreOf(line.words[0]!.rect).y;
  const above = inColumn.filter((other) => bottomOf(other.rect) < middle).sort((a, b) => b.rect.y - a.rect.y);
  const previous = above.find((other) => sharesColumn(other.rect, rect));
  const hasSpace = !previous || line.words[0]!.rect.y - bottomOf(previous.rect) > 0.7 * size;
  const isAfterFullLine = previous?.isProse && rightOf(previous.rect) > rightOf(column) - 4 * pitch;
  const prose = above.find((other) => other.isProse && other.rect.w > column.w / 2);
  const lastLine = prose && above.findLast((other) => other.rect.y > prose.rect.y && isRunOn(prose, other, text));
  const top = prose ? bottomOf((lastLine ?? prose).rect) : 0;
  const worded = above.find(
    (other) => other === prose || (other.rect.x < column.x + 10 * pitch && /\p{L}{4}/u.test(other.text)),
  );
  const row = inColumn.filter((other) => isInRow(other.rect, rect));
  return {
    column,
    row,
    lead: worded,
    hasSpace,
    opensParagraph: hasSpace || !isAfterFullLine || ENDS_SENTENCE.test(previous.text),
    opensRow: !row.some((other) => rightOf(other.rect) <= rect.x && other.isProse),
    place: {
      top,
      linesAbove: Math.round((rect.y - bottomOf((worded ?? above.at(-1) ?? line).rect)) / size),
      isTopmost: !lines.some((other) => bottomOf(other.rect) < middle),
    },
  };
}

/** The short last line of a paragraph. */
const isRunOn = (prose: TextLine, line: TextLine, { size, pitch }: TextLines): boolean =>
  line.rect.y - bottomOf(prose.rect) < 0.7 * size && line.rect.x < prose.rect.x + pitch;

/** A tag stands apart at either end of its row, or ends a formula that reaches the margin. */
function tagOf(text: TextLines, line: TextLine): Definition | null {
  const spelt = (from: number): string =>
    line.words
      .slice(from)
      .map((word) => word.text)
      .join(' ')
      .replace(MISREAD_DOT, '.');
  const from = [-1, -2].find((start) => TAG.test(spelt(start)));
  if (from === undefined) return null;
  const rect = unionOf(line.words.slice(from).map((word) => word.rect));
  const { column, row, lead, place } = surroundingsOf(text, line);
  const before = line.words.at(from - 1);
  const isAtRight = rightOf(rect) > rightOf(column) - 2 * text.pitch;
  const isApart = before ? isAtRight && (!line.isProse || gapBetween(before.rect, rect) > 2 * text.pitch) : true;
  // A list's "(1)" has running text beside it, and a subfigure's stands in the middle.
  const isAtLeft = rect.x < column.x + 2 * text.pitch && !row.some((other) => other.isProse);
  const endsRow = !row.some((other) => other.rect.x > rect.x);
  if (!isApart || !(isAtRight || isAtLeft || (endsRow && row.length > 0))) return null;
  const formula = unionOf([line, ...row].map((each) => each.rect));
  // A formula of several lines is tagged on its last, and is shown from the words that lead into it.
  const top = Math.max(lead?.rect.y ?? 0, formula.y - LONGEST_FORMULA * text.size);
  const number = plainNumber(TAG.exec(spelt(from))![1]!);
  return { ...place, form: 'tag', name: '', number, rect: formula, top, isSetOff: !before, isTopmost: false };
}

function openingOf(text: TextLines, line: TextLine, index: number): Definition | null {
  const next = text.lines[index + 1];
  // A label may be set apart from its text.
  const whole =
    next && isInRow(next.rect, line.rect) && line.words.length === 1 ? `${line.text} ${next.text}` : line.text;
  const [entry, named, heading, item] = [
    ENTRY.exec(whole),
    NAMED.exec(line.text),
    HEADING.exec(whole),
    ITEM.exec(whole),
  ];
  if (!entry && !named && !heading && !item) return null;
  const { hasSpace, opensParagraph, opensRow, place } = surroundingsOf(text, line);
  const found = (form: Definition['form'], name: string, number: string, isSetOff = hasSpace): Definition => ({
    ...place,
    form,
    name,
    number: plainNumber(number),
    rect: line.rect,
    isSetOff,
  });
  if (item) return found('item', '', item[1]!);
  const isDated = text.lines.slice(index, index + 4).some((each) => YEAR.test(each.text));
  if (entry)
    return !/^\S+ \p{Ll}{3}/u.test(whole) && (opensParagraph || isDated)
      ? found('entry', '', entry[1]!, opensParagraph)
      : null;
  if (!opensParagraph) return null;
  if (named) {
    const [, name = '', number = '', stop = '', rest = ''] = named;
    const isTitled = stop !== '' || /^(?:$|[\p{Lu}\p{Lo}(\[«“„"])/u.test(rest);
    // Recognition garbles a statement that starts with a formula.
    const isSpaced = hasSpace && number.includes('.') && !/^(?:\p{Ll}{2}|[,;=<>])/u.test(rest);
    const isName = /^§|\.$|\p{Lo}|\p{L}{3}/u.test(name) && name.length > (name.endsWith('.') ? 2 : 0);
    const runsOn = stop === ')' && !name.startsWith('§');
    return isName && !runsOn && (isTitled || isSpaced)
      ? found('named', name, number, hasSpace || (stop !== '' && rest !== ''))
      : null;
  }
  if (LISTED.test(whole) && isDated) return found('listed', '', heading![1]!);
  return hasSpace && opensRow && heading![1] !== '0' ? found('heading', heading![2] ?? '', heading![1]!) : null;
}

/** A contents page or a list of figures names what is defined elsewhere. */
function isContentsLine({ lines }: TextLines, index: number): boolean {
  const [line, next] = [lines[index]!, lines[index + 1]];
  // The scale of a plot is not.
  if (!/\p{L}{3}/u.test(line.text)) return false;
  const endsApart = next && isInRow(next.rect, line.rect) && /^[. ]*\d{1,4}$/.test(next.text);
  return endsApart || (line.words.length > 2 && ENDS_IN_PAGE_NUMBER.test(line.text.slice(-100)));
}

export function definitionsIn(text: TextLines): Definition[] {
  const { lines } = text;
  if (lines.length > MOST_LINES) return [];
  const listing = lines.map((_, i) => isContentsLine(text, i));
  const isContents = listing.filter(Boolean).length >= Math.max(4, lines.length / 4);
  return lines.flatMap((line, i) => {
    const opening = openingOf(text, line, i);
    const isListed = isContents && (opening?.form === 'named' || opening?.form === 'heading');
    return [isListed ? null : opening, tagOf(text, line)].filter((each) => each !== null);
  });
}
