import { isWebAddress, searchPageUrl } from '../api/web-addresses.ts';

const QUERY = '%s';
/** Search engines refuse or cut a longer query. */
const MAX_QUERY_CHARACTERS = 300;

export const DEFAULT_SEARCHES = {
  web: searchPageUrl('web', '') + QUERY,
  encyclopedia: `https://en.wikipedia.org/w/index.php?search=${QUERY}`,
  knowledge: `https://www.wolframalpha.com/input?i=${QUERY}`,
};

export type SearchKind = keyof typeof DEFAULT_SEARCHES;

/** The query must come after the host, so that a book's text can't choose the site. */
export const isSearchAddress = (address: string): boolean =>
  isWebAddress(address) && /^[^/]*\/\/[^/?#%\s]+[/?#]\S*$/.test(address) && address.includes(QUERY);

/** Without the quotes, stops and odd brackets around it. `f(x)`, `n!`, `.5` and `C#` stay whole. */
export function withoutOuterPunctuation(text: string): string {
  const trimmed = text.replace(/^[\s"'‘“„«‹¿¡,;:—]+|(?:[\s"’”“»›.,;:?…—。，、]|(?<=\p{L}{2})[!'])+$/gu, '');
  const unwrapped = /^[([][^()[\]]*[)\]]$/.test(trimmed) && /\p{L}{2}/u.test(trimmed) ? trimmed.slice(1, -1) : trimmed;
  const balanced = unwrapped.replace(/^[([](?![^]*[)\]])/, '').replace(/^([^([]*)[)\]]$/, '$1');
  return balanced === text || balanced === '' ? text : withoutOuterPunctuation(balanced);
}

export function searchAddress(address: string, text: string): string {
  // Half a surrogate pair, which a broken text layer can hold, would make the encoder throw.
  const characters = [...withoutOuterPunctuation(text.replace(/[\s\p{Cs}]+/gu, ' ').trim())];
  return address.replaceAll(QUERY, encodeURIComponent(characters.slice(0, MAX_QUERY_CHARACTERS).join('')));
}
