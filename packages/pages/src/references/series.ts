import { median } from '../statistics.ts';
import type { Definition } from './definitions.ts';
import { depthOf } from './mentions.ts';

export interface Located extends Definition {
  sheet: number;
  /** Its position among all of the book's definitions. */
  order: number;
}

/** The definitions of one kind of thing, such as the figures. A book may count them afresh in each chapter. */
export interface Series {
  /** Its labels stand under what they name. */
  isCaptions: boolean;
  /** It is numbered "2-4". */
  isHyphenated: boolean;
  has(number: string): boolean;
  holds(definition: Located): boolean;
  /** The definition that a mention just before `order` means. Null unless that is clear. */
  pick(number: string, from: { sheet: number; order: number; namesElsewhere: boolean }): Located | null;
}

/** A figure is at least this many lines high. */
const FIGURE_LINES = 6;
const RUNNING_HEAD_SHEETS = 4;

function withoutRunningHeads(all: readonly Located[]): Located[] {
  const lastSeen = new Map<string, number>();
  const inBody = new Set(all.filter((each) => !each.isTopmost).map(({ sheet, number }) => `${sheet} ${number}`));
  return all.filter(({ sheet, number, isTopmost }) => {
    const repeats = sheet - (lastSeen.get(number) ?? -Infinity) <= RUNNING_HEAD_SHEETS;
    lastSeen.set(number, sheet);
    return !isTopmost || !(repeats || inBody.has(`${sheet} ${number}`));
  });
}

/** "3. Trees" may as well be an item of a list. It is a heading if it leads to "3.1", or has no rival. */
export function withoutListItems(headings: readonly Located[]): Located[] {
  const leading = new Set<Located>();
  const latest = new Map<string, Located>();
  const uses = new Map<string, number>();
  for (const heading of headings) {
    const [chapter = '', section] = heading.number.split('.');
    uses.set(chapter, (uses.get(chapter) ?? 0) + 1);
    if (section === '1' && latest.has(chapter)) leading.add(latest.get(chapter)!);
    if (section) latest.clear();
    else latest.set(chapter, heading);
  }
  return headings.filter((each) => depthOf(each.number) > 1 || leading.has(each) || uses.get(each.number) === 1);
}

interface Count {
  first: Located;
  last: Located;
  byNumber: Map<string, Located[]>;
}

/** A new count starts where a number comes again, and the next is a repeat too: one alone is a stray. */
function countsOf(definitions: readonly Located[]): Count[] {
  const counts: Count[] = [];
  definitions.forEach((definition, i) => {
    const { number } = definition;
    const seen = counts.at(-1)?.byNumber;
    const startsAgain = seen?.has(number) && (number === '1' || seen.has(definitions[i + 1]?.number ?? ''));
    if (!seen || startsAgain) counts.push({ first: definition, last: definition, byNumber: new Map() });
    const count = counts.at(-1)!;
    count.last = definition;
    count.byNumber.set(number, [...(count.byNumber.get(number) ?? []), definition]);
  });
  return counts;
}

const isBefore = (a: Located | undefined, b: Located | undefined): boolean =>
  !a || !b || a.number.localeCompare(b.number, 'en', { numeric: true }) < 0;

/** Of rivals for a number, the one that is set off, and then the one that stands in its turn. */
function clearest(rivals: readonly Located[] = [], all: readonly Located[]): Located | null {
  const narrowed = (some: readonly Located[], test: (each: Located) => boolean): readonly Located[] =>
    some.length > 1 && some.some(test) ? some.filter(test) : some;
  const isInTurn = (each: Located): boolean =>
    isBefore(all[all.indexOf(each) - 1], each) && isBefore(each, all[all.indexOf(each) + 1]);
  const [first, second] = narrowed(
    narrowed(rivals, (each) => each.isSetOff),
    isInTurn,
  );
  // A table that goes on over the page repeats its caption.
  return first && (!second || (second.sheet === first.sheet + 1 && second.top === 0)) ? first : null;
}

export function seriesOf(all: readonly Located[]): Series {
  const definitions = withoutRunningHeads(all);
  const counts = countsOf(definitions);
  const form = definitions[0]?.form;
  const isCaptions = form === 'named' && median(definitions.map((each) => each.linesAbove)) >= FIGURE_LINES;
  const having = (number: string): Count[] => counts.filter(({ byNumber }) => byNumber.has(number));
  return {
    isCaptions,
    isHyphenated: definitions.some(({ number }) => number.includes('-')),
    holds: (definition) => all.includes(definition),
    has: (number) => having(number).length > 0,
    pick(number, { sheet, order, namesElsewhere }) {
      const [only, another] = having(number);
      if (!only || (!another && (counts.length === 1 || depthOf(number) > 1)))
        return clearest(only?.byNumber.get(number), definitions);
      // A bibliography follows the text that cites it.
      if (form === 'entry' || form === 'listed') {
        return clearest(
          (counts.find(({ last }) => last.order >= order) ?? counts.at(-1))!.byNumber.get(number),
          definitions,
        );
      }
      if (namesElsewhere) return null;
      const current = Math.max(
        0,
        counts.findLastIndex(({ first }) => first.order < order),
      );
      const [count, next] = [counts[current]!, counts[current + 1]];
      // A figure is mentioned before it is shown.
      const isAhead = isCaptions && next && count.last.order < order && next.first.sheet - sheet <= 1;
      return clearest((isAhead ? next : count).byNumber.get(number), definitions);
    },
  };
}
