/** Whether two words name the same kind of thing, without knowing their language. */

const folded = (name: string): string =>
  name
    .normalize('NFD')
    .replace(/[\p{M}.]/gu, '')
    .replace('§§', '§')
    .toLowerCase();

function commonStart(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** "Fig." and "Figs." for "Figure", or "Thm." for "Theorem". */
function abbreviates(short: string, long: string): boolean {
  const letters = [...folded(short).replace(/(?<=...)s$/, '')];
  if (!short.endsWith('.') || letters.length < 2 || letters.length > 5) return false;
  const [first, second, ...rest] = letters;
  return new RegExp(`^${first}${second}${rest.map((letter) => `.*${letter}`).join('')}`, 'u').test(folded(long));
}

export const labelKey = folded;

/** Allows for abbreviation, for an ending ("теореме", "Corollaries"), and for scripts that run words together. */
export function isSameLabel(mentioned: string, defined: string): boolean {
  const [a, b] = [folded(mentioned), folded(defined)];
  // A word that ends a sentence has nothing to do with the number that starts the next.
  if (mentioned.endsWith('.')) return a === b || abbreviates(mentioned, defined);
  const common = commonStart(a, b);
  const isInflected = common >= Math.max(4, Math.max(a.length, b.length) - 3, Math.min(a.length, b.length) - 2);
  const isRunIn = /^\p{Lo}+$/u.test(b) && a.endsWith(b);
  return a === b || isInflected || isRunIn || abbreviates(defined, mentioned);
}

/** A page has no defining occurrence to learn its word from, so these are the usual ones. */
const PAGE_WORDS = new Set(
  `p. pp. pg. page pages S. Seite Seiten с. стр. стор. странице страницу страница str. stronie straně pag. pág. pagina
  página blz. sida sivu σελ. sayfa`.split(/\s+/),
);

export const isPageWord = (name: string): boolean =>
  PAGE_WORDS.has(name) || (name.length > 2 && PAGE_WORDS.has(name.toLowerCase()));
