export type PartOfSpeech = 'noun' | 'verb' | 'adjective' | 'adverb';

/** Its meanings are in order, the commonest first. A name or an abbreviation keeps its capitals. */
export type DictionaryEntry = [headword: string, part: PartOfSpeech, meanings: string[]];

/** `began` is a form of the verb `begin`. */
export type IrregularForm = [form: string, part: PartOfSpeech, base: string];

export type DictionaryFile = (DictionaryEntry | IrregularForm)[];

/** The dictionary is a zip of small JSON lists of entries, so a look-up unpacks only what starts as its word does. */
export const dictionaryFileOf = (headword: string): string =>
  `w-${headword
    .slice(0, 3)
    .toLowerCase()
    .replace(/[^a-z]/g, '_')}.json`;

/** An ending, and what stands in its place in the headword. */
const ENDINGS: Record<PartOfSpeech, [ending: RegExp, ...bases: string[]][]> = {
  noun: [
    [/(?<!s)s$/, ''],
    [/(?<=[sxzho])es$/, ''],
    [/ies$/, 'y'],
    [/ves$/, 'f', 'fe'],
    [/men$/, 'man'],
    // The Latin and Greek plurals of technical books: matrices, axes, maxima, radii, formulae.
    [/ices$/, 'ix', 'ex'],
    [/(?<=[sx])es$/, 'is'],
    [/(?<=...)a$/, 'um', 'on'],
    [/(?<=...)i$/, 'us'],
    [/ae$/, 'a'],
  ],
  verb: [
    [/(?<!s)s$/, ''],
    [/(?<=[sxzho])es$/, ''],
    [/ie[sd]$/, 'y'],
    [/(?<=..)(ed|ing)$/, 'e', ''],
    [/(.)\1(ed|ing)$/, '$1'],
  ],
  adjective: [
    [/(?<=...)(er|est)$/, 'e', ''],
    [/i(er|est)$/, 'y'],
    [/(.)\1(er|est)$/, '$1'],
  ],
  adverb: [],
};

/** What was selected, without the punctuation around it. */
export const termOf = (text: string): string =>
  /[\p{L}\p{N}](.*[\p{L}\p{M}\p{N}])?/u.exec(text.normalize('NFKC').replace(/\s+/g, ' '))?.[0] ?? '';

/** Up to this length, a word that matches a name only without its capitals is another word: `or` is not Oregon. */
const SHORT_WORD = 3;

const isEntry = (item: DictionaryFile[number]): item is DictionaryEntry => Array.isArray(item[2]);

/** The entries for a term, and for the words that it may be a form of. `read` gives a file's contents. */
export function define(term: string, read: (file: string) => DictionaryFile): DictionaryEntry[] {
  const spelling = term.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('’', "'").replace(/'s$/i, '');
  const word = spelling.toLowerCase();
  const files = new Map<string, DictionaryFile>();
  function itemsOf(headword: string): DictionaryFile {
    const name = dictionaryFileOf(headword);
    const items = files.get(name) ?? read(name);
    files.set(name, items);
    return items.filter(([other]) => other.toLowerCase() === headword);
  }
  const fits = ([headword]: DictionaryEntry): boolean =>
    headword.length > SHORT_WORD || headword === headword.toLowerCase() || headword === spelling;
  const entriesOf = (headword: string, part?: string): DictionaryEntry[] =>
    itemsOf(headword)
      .filter(isEntry)
      .filter((entry) => entry[1] === (part ?? entry[1]) && fits(entry));

  const irregular = itemsOf(word).flatMap((item) => (isEntry(item) ? [] : entriesOf(item[2], item[1])));
  const regular = Object.entries(ENDINGS).flatMap(([part, endings]) =>
    endings
      .flatMap(([ending, ...bases]) => (ending.test(word) ? bases.map((base) => word.replace(ending, base)) : []))
      // `as` and `its` are no plurals.
      .flatMap((base) => (part === 'noun' && base.length < SHORT_WORD ? [] : entriesOf(base, part))),
  );
  const found = [...new Set([...entriesOf(word), ...irregular, ...regular])];
  // A form that is also a headword is usually the rarer word, as "numbers" is a lottery and "are" a unit of area.
  if (word.endsWith('s') || irregular.length > 0) found.sort((a, b) => b[2].length - a[2].length);
  const isName = ([headword]: DictionaryEntry): boolean => headword !== headword.toLowerCase();
  return [...found.filter((entry) => !isName(entry)), ...found.filter(isName)];
}
