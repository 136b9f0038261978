export type PartOfSpeech = 'noun' | 'verb' | 'adjective' | 'adverb';

/** Its meanings are in order, the commonest first. */
export type DictionaryEntry = [headword: string, part: PartOfSpeech, meanings: string[]];

/** The dictionary is a zip of small JSON lists of entries, so a look-up unpacks only what starts as its word does. */
export const dictionaryFileOf = (headword: string): string => `w-${headword.slice(0, 3).replace(/[^a-z]/g, '_')}.json`;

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

/** The entries for a term, and for the words that it may be a form of. `read` gives a file's entries. */
export function define(term: string, read: (file: string) => DictionaryEntry[]): DictionaryEntry[] {
  const plain = term.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
  const word = plain.replaceAll('’', "'").replace(/'s$/, '');
  const files = new Map<string, DictionaryEntry[]>();
  function entriesOf(headword: string, part?: string): DictionaryEntry[] {
    const name = dictionaryFileOf(headword);
    const entries = files.get(name) ?? read(name);
    files.set(name, entries);
    return entries.filter((entry) => entry[0] === headword && entry[1] === (part ?? entry[1]));
  }
  const ofBases = Object.entries(ENDINGS).flatMap(([part, endings]) =>
    endings.flatMap(([ending, ...bases]) =>
      ending.test(word) ? bases.flatMap((base) => entriesOf(word.replace(ending, base), part)) : [],
    ),
  );
  const found = [...new Set([...entriesOf(word), ...ofBases])];
  // A plural that is also a headword is usually the rarer word, as "numbers" is a lottery.
  return word.endsWith('s') ? found.sort((a, b) => b[2].length - a[2].length) : found;
}
