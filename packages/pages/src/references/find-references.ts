import { centreOf, holdsPoint, type Rect } from '../geometry.ts';
import type { Place, Word } from '../sheet.ts';
import type { Definition } from './definitions.ts';
import { isPageWord, isSameLabel, labelKey } from './label-words.ts';
import { rightOf, sharesColumn } from './lines.ts';
import { depthOf, type Mention, mentionsIn } from './mentions.ts';
import { type Located, type Series, seriesOf, withoutListItems } from './series.ts';
import type { SheetLabels } from './sheet-labels.ts';

/** Where the thing referred to starts, and the line that bears its label. A page has none. */
export interface ReferenceTarget {
  place: Place;
  label?: Rect;
}

/** The head of the page that bears a printed number; of several, the nearest to a sheet. */
export type PrintedPageFinder = (number: string, nearSheet: number) => Place | null;

export interface Reference {
  rect: Rect;
  text: string;
  target: ReferenceTarget;
}

/** The references among a sheet's words. A mention whose target is in doubt is left out. */
export type ReferenceFinder = (sheet: number, words: readonly Word[]) => Reference[];

/** A word means "section" when this share of the dotted numbers after it are those of headings. */
const LEAST_AGREEMENT = 0.75;
/** "Theorem 2 of Chapter 3", "(5) § 2". */
const NAMES_ELSEWHERE = /^[ ,]+(?:\p{L}{1,4} )?(?:§|(?:\p{Lu}\p{L}+|\p{L}+\.) [\dIVX])/u;
/** "Theorem 2 of [7]"; "[7, Theorem 2]", and "Stroock²⁶, p. 40". */
const CITES_AFTER = /^[ ,]*(?:\p{L}{1,4} )?\[(?!0)[\p{Lu}\d]/u;
const CITES_BEFORE = /(?:\[[\p{L}\d+]+(?:\][,;]?|[,;])|\p{Lu}\p{Ll}+[,.]?\d+[,;]?) ?\(?$/u;
const YEAR = /\b(?:1[5-9]|20)\d\d\b/;

export function createReferenceFinder(
  sheets: readonly (SheetLabels | null)[],
  findPage: PrintedPageFinder,
): ReferenceFinder {
  const all: Located[] = [];
  const firstOrders = sheets.map((labels, sheet) => {
    const first = all.length;
    for (const definition of labels?.definitions ?? []) all.push({ ...definition, sheet, order: all.length });
    return first;
  });
  const ofForm = (form: Definition['form']): Located[] => all.filter((each) => each.form === form);
  const [tags, headings, named] = [
    seriesOf(ofForm('tag')),
    seriesOf(withoutListItems(ofForm('heading'))),
    ofForm('named'),
  ];
  const entries = seriesOf(ofForm(ofForm('entry').length > 1 ? 'entry' : 'listed'));
  const squareCitations = sheets.reduce((sum, labels) => sum + (labels?.squareCitations ?? 0), 0);
  const citesInRound = ofForm('entry').length > 2 * squareCitations && !tags.has('1') && !tags.has('2');
  const definedNames = [...new Set(named.map(({ name }) => name))];
  // Every form of a word starts with the same two letters, and a long book has thousands of words before numbers.
  const usesByStart = new Map<string, SheetLabels['uses']>();
  for (const use of sheets.flatMap((labels) => labels?.uses ?? [])) {
    const start = labelKey(use[0]).slice(0, 2);
    if (usesByStart.has(start)) usesByStart.get(start)!.push(use);
    else usesByStart.set(start, [use]);
  }
  const byName = new Map<string, Series | null>();

  /** For a word that opens no definitions, such as "section" or "equation": what its numbers turn out to be. */
  function seriesByUse(name: string): Series | null {
    const uses = usesByStart.get(labelKey(name).slice(0, 2)) ?? [];
    const spellings = new Set([...new Set(uses.map(([other]) => other))].filter((other) => isSameLabel(name, other)));
    const numbers = [...new Set(uses.filter(([other]) => spellings.has(other)).map(([, number]) => number))];
    const [asHeadings, asTags] = [headings, tags].map((series) => numbers.filter(series.has).length) as [
      number,
      number,
    ];
    // Small whole numbers agree with something by chance.
    const dotted = numbers.filter((number) => depthOf(number) > 1 && (headings.has(number) || tags.has(number)));
    const isTelling = dotted.length > 1 || (dotted.length > 0 && /^\p{Lu}/u.test(name) && numbers.length !== 2);
    const isWord = name.endsWith('.') || name.length > 4;
    if (!isWord || !isTelling || Math.max(asHeadings, asTags) < LEAST_AGREEMENT * numbers.length) return null;
    // Equations are cited with their brackets far more often than not.
    return asHeadings >= asTags ? headings : tags;
  }

  function seriesNamed(name: string): Series | null {
    const spellings = definedNames.filter((defined) => isSameLabel(name, defined));
    // "Ex." may be an example or an exercise.
    if (spellings.some((a) => spellings.some((b) => !isSameLabel(a, b)))) return null;
    // A book defines in one spelling. A stray "Thm. 5" that stands alone is a remark over an arrow.
    const [own = []] = [...new Set(spellings.map(labelKey))]
      .map((key) => named.filter((each) => labelKey(each.name) === key))
      .sort((a, b) => b.length - a.length);
    if (own.length > 1 || own.some((each) => each.isSetOff && /\d/.test(each.number))) return seriesOf(own);
    // Some books put the number first: "2.1 Theorem".
    const numberFirst = ofForm('heading').filter((each) => depthOf(each.number) > 1 && isSameLabel(name, each.name));
    return numberFirst.length > 2 ? seriesOf(numberFirst) : seriesByUse(name);
  }

  function seriesCalled(name: string): Series | null {
    if (!byName.has(name)) byName.set(name, seriesNamed(name));
    return byName.get(name)!;
  }

  function seriesFor({ form, name, number, before }: Mention): Series | null {
    if (form === 'square') return entries;
    // "(1)" after a colon starts a list.
    if (form === 'round')
      return depthOf(number) > 1 ? tags : /[:;] $/.test(before) ? null : citesInRound ? entries : tags;
    // "The piracy I described".
    if (number === 'I' && /^\p{Ll}/u.test(name)) return null;
    return seriesCalled(name) ?? (labelKey(name) === '§' && depthOf(number) > 1 ? headings : null);
  }

  /** The items that follow a statement, before the next statement. */
  function itemsOf(definition: Located): Located[] {
    const items: Located[] = [];
    for (let next = all[definition.order + 1]; next && next.sheet <= definition.sheet + 1; next = all[next.order + 1]) {
      if (next.form === 'item') items.push(next);
      const isStatement = next.form === 'named' && seriesCalled(next.name)?.isCaptions === false;
      if (!next.isTopmost && (isStatement || next.form === 'heading')) break;
    }
    return items;
  }

  function pageTarget({ number, before, after, rect }: Mention, sheet: number): ReferenceTarget | null {
    const { definitions = [], margins = [] } = sheets[sheet] ?? {};
    const isBibliography = definitions.filter(({ form }) => form === 'entry' || form === 'listed').length > 2;
    const isOwnNumber = margins.some(([text, x]) => text === number && x > rect.x && x < rightOf(rect));
    if (isBibliography || isOwnNumber || YEAR.test(before) || YEAR.test(after.slice(0, 30))) return null;
    const place = findPage(number.split('-')[0]!, sheet);
    return place && { place };
  }

  function targetOf(mention: Mention, sheet: number): ReferenceTarget | null {
    const { form, name, before, after, rect } = mention;
    if (form === 'named' && (CITES_AFTER.test(after) || CITES_BEFORE.test(before))) return null;
    if (isPageWord(name)) return pageTarget(mention, sheet);
    const series = seriesFor(mention);
    if (!series) return null;
    // "Figures 2-4" is a range, unless the book numbers its figures so.
    const number = series.isHyphenated ? mention.number : mention.number.split('-')[0]!;
    const here = all.slice(firstOrders[sheet], firstOrders[sheet + 1]);
    const isOwnLabel = (each: Located): boolean =>
      each.number === number && series.holds(each) && holdsPoint(each.rect, centreOf(rect));
    const own = here.find(isOwnLabel);
    const passed = here.findLast(
      (each) => (sharesColumn(each.rect, rect) || each.rect.x < rect.x) && each.rect.y < rect.y,
    );
    const from = {
      sheet,
      order: passed ? passed.order + 1 : (firstOrders[sheet] ?? 0),
      namesElsewhere: NAMES_ELSEWHERE.test(after),
    };
    // "Example 20.8" may be the eighth item of example 20.
    const [, whole = number, last = mention.part] = series.has(number) ? [] : (/^(\d+)\.(\d+)$/.exec(number) ?? []);
    const definition = series.pick(whole, from);
    // A line that merely starts with a label may have passed for its definition.
    if (!definition || (own && (own === definition || own.isSetOff))) return null;
    const items = last && form === 'named' && !series.isCaptions ? itemsOf(definition) : null;
    const item = items?.find((each) => each.number === last);
    // A statement with no items is not the one that "5.a" means. Recognition may well lose one of several.
    if (items?.length === 0) return null;
    if (whole !== number && (!item || definition.form !== 'named')) return null;
    // A statement that names itself needs no card.
    if (!item && definition === passed && form === 'named' && !series.isCaptions && rect.y - passed.rect.y < 5 * rect.h)
      return null;
    const { rect: label, sheet: on } = item ?? definition;
    const top = series.isCaptions || definition.form === 'tag' ? definition.top : label.y;
    return { place: { sheet: on, x: label.x, y: top }, label };
  }

  return (sheet, words) =>
    mentionsIn(words).flatMap((mention) => {
      const target = targetOf(mention, sheet);
      const { form, name, number, rect } = mention;
      const text = { named: `${name} ${number}`, round: `(${number})`, square: `[${number}]` }[form];
      return target ? [{ rect, text, target }] : [];
    });
}
