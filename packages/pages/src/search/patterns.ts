import { OPTIONAL_MARKS, spellingsOf, withoutOptionalMarks } from '../text/optional-marks.ts';
import { BREAK, isUnspaced, searchSpelling } from '../text/spelling.ts';
import type { SearchQuery } from './query.ts';

/** Keyboards and typesetters disagree on these, so each stands for all of its group. */
const LOOKALIKES = [`-\u2010\u2011–—−${BREAK}`, `'‘’ʼ′`, `"“”„«»`];
const WORD_CHARACTERS = '\\p{L}\\p{M}\\p{N}_';
const WORD = `[${WORD_CHARACTERS}]`;
const ANY_SCRIPT: Record<string, string> = {
  '\\w': WORD,
  '\\W': `[^${WORD_CHARACTERS}]`,
  '\\b': `(?:(?<=${WORD})(?!${WORD})|(?<!${WORD})(?=${WORD}))`,
  '\\B': `(?:(?<=${WORD})(?=${WORD})|(?<!${WORD})(?!${WORD}))`,
};

const flagsOf = ({ matchCase }: SearchQuery): string => (matchCase ? 'g' : 'gi');

function literal(character: string): string {
  const group = LOOKALIKES.find((lookalikes) => lookalikes.includes(character));
  return group ? `[${group}]` : character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}

/** A letter with any marks, or a pair that may be printed as one letter. */
function anySpelling(letters: string): string {
  const marked = spellingsOf(letters);
  if (!/^\p{L}/u.test(letters)) return literal(letters);
  if ([...letters].length === 1) return `[${letters}${marked}][${OPTIONAL_MARKS}]*`;
  return `(?:${[...letters].map(anySpelling).join(`${BREAK}?`)}|[${marked}])`;
}

/** Matches the query's letters with a line-end hyphen anywhere among them. */
export function plainPattern(query: SearchQuery): RegExp {
  const typed = searchSpelling(query.text).trim();
  const plain = query.matchCase ? '' : withoutOptionalMarks(typed);
  const characters: string[] = plain ? plain.match(/ss|ae|oe|./gsu)! : [...typed];
  const patternOf = plain ? anySpelling : literal;
  const parts = characters.map((character, i) => {
    const before = characters[i - 1];
    if (before === undefined) return patternOf(character);
    const spaceIsOptional = isUnspaced(before + character + (character === ' ' ? characters[i + 1] : ''));
    if (character === ' ') return spaceIsOptional || LOOKALIKES[0]!.includes(before) ? ' ?' : `[ ${BREAK}]`;
    return (spaceIsOptional ? ' ?' : `${BREAK}?`) + patternOf(character);
  });
  return new RegExp(parts.join(''), `${flagsOf(query)}u`);
}

/** JavaScript's `\w` and `\b` know only English letters. */
const forAnyScript = (source: string): string =>
  source.replace(/\\.|\[(?:\\.|[^\]\\])*\]/gs, (token) =>
    token.startsWith('[')
      ? token.replace(/\\./gs, (escape) => (escape === '\\w' ? WORD_CHARACTERS : escape))
      : (ANY_SCRIPT[token] ?? token),
  );

function compile(source: string, flags: string): RegExp | null {
  try {
    return new RegExp(source, flags);
  } catch {
    return null;
  }
}

/** Null if it does not compile. Unicode mode refuses loose escapes such as `\-`, so those get the older syntax. */
export function regexPattern(query: SearchQuery): RegExp | null {
  const source = searchSpelling(query.text);
  return compile(forAnyScript(source), `${flagsOf(query)}u`) ?? compile(source, flagsOf(query));
}

export const isInvalidPattern = (query: SearchQuery): boolean => query.mode === 'regex' && !regexPattern(query);
