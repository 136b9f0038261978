/** A glyph, or the gap between two words. */
export interface Letter {
  text: string;
}

export const RIGHT_TO_LEFT = /(?![\u0660-\u066C\u06F0-\u06F9])[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const BRACKETS = '()[]{}«»';

/** R and L are letters of either direction, 1 a digit, and a full stop what may stand within a number. */
function kindOf({ text }: Letter): string {
  if (RIGHT_TO_LEFT.test(text)) return 'R';
  if (/\p{L}/u.test(text)) return 'L';
  if (/\p{Nd}/u.test(text)) return '1';
  return /^[-.,:/+%\u066B\u066C]$/.test(text) ? '.' : ' ';
}

function reverseEach<Item extends Letter>(letters: Item[], stretch: RegExp, change?: (part: Item[]) => Item[]): Item[] {
  const result = [...letters];
  for (const { 0: found, index } of letters.map(kindOf).join('').matchAll(stretch)) {
    const part = letters.slice(index, index + found.length).reverse();
    (change?.(part) ?? part).forEach((letter, at) => (result[index + at] = letter));
  }
  return result;
}

/** Some files map a bracket by its shape, which is the mirror image of its meaning. */
function mendBrackets(letters: readonly Letter[]): void {
  const brackets = letters.filter(({ text }) => text.length === 1 && BRACKETS.includes(text));
  const [first, second] = brackets.map(({ text }) => BRACKETS.indexOf(text));
  if (first === undefined || first % 2 === 0 || second !== first - 1) return;
  for (const bracket of brackets) bracket.text = BRACKETS[BRACKETS.indexOf(bracket.text) ^ 1]!;
}

/**
 * Turns a line with Hebrew or Arabic in it from the order on the page, left to right, into the order in which it is
 * read. Whole glyphs move, so the letters of a ligature stay as they are. Latin phrases and numbers keep their order.
 */
export function inReadingOrder<Item extends Letter>(fromTheLeft: Item[]): Item[] {
  const kinds = fromTheLeft.map(kindOf);
  const count = (kind: string): number => kinds.filter((each) => each === kind).length;
  const fromTheRight = (reversed: Item[]): Item[] => {
    const read = reverseEach(reversed, /(?:1[1.]* ?)?L(?:[^R]*L)?(?:[1.]*1)?|1(?:\.?1)*/g);
    mendBrackets(read);
    return read;
  };
  const isFramed =
    kinds.find((kind) => 'RL'.includes(kind)) === 'R' && kinds.findLast((kind) => 'RL'.includes(kind)) === 'R';
  return isFramed || count('R') >= count('L')
    ? fromTheRight([...fromTheLeft].reverse())
    : reverseEach(fromTheLeft, /R(?:[^L]*R)?/g, fromTheRight);
}
