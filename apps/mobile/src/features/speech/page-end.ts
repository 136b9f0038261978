import type { Sentence } from './player';

const BROKEN_END = /(?<=\p{L})[-\u2010\u00AD¬]+$/u;
const REST_OF_WORD = /^\p{Ll}\S*\s*/u;

export const endsInBrokenWord = ({ text }: Sentence): boolean => BROKEN_END.test(text);

/** A word that a page end breaks is said whole, with the page that it starts on. */
export function withWordJoined(last: Sentence, [next, ...later]: Sentence[]): [Sentence, Sentence[]] {
  const rest = next && REST_OF_WORD.exec(next.text)?.[0];
  if (!next || !rest) return [last, next ? [next, ...later] : []];
  const text = next.text.slice(rest.length);
  return [
    { ...last, text: last.text.replace(BROKEN_END, () => rest.trim()) },
    text ? [{ ...next, text }, ...later] : later,
  ];
}
