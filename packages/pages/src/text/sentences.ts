import type { Word } from '../sheet.ts';
import { median } from '../statistics.ts';

const FULL_STOP = /[.!?…。！？]["'’”»)\]]*$/u;
const INITIAL_OR_ABBREVIATION = /^\(?(\p{Lu}|[Ff]igs?|[Ee]qs?|[Cc]f|pp?|vs|Dr|Mrs?|Prof|e\.g|i\.e|[Рр]ис|[Сс]м)\.$/u;
const LOWER_CASE_START = /^\p{Ll}/u;
/** Lines this much further apart than usual are parted by a heading, a formula or a new column. */
const WIDE_GAP = 1.4;
/** Tables and indexes have no full stops, and a speech engine takes only so much at once. */
const MAX_SENTENCE_LENGTH = 400;

/** For the last word of each line, how far down the next line starts. */
function lineSteps(words: readonly Word[]): Map<Word, number> {
  const steps = new Map<Word, number>();
  let first = words[0];
  words.forEach((word, at) => {
    const next = words[at + 1];
    if (!word.endsLine || !next) return;
    steps.set(word, next.rect.y + next.rect.h - first!.rect.y - first!.rect.h);
    first = next;
  });
  return steps;
}

/** A page's words, in the runs that are spoken at one go. */
export function sentencesOf(all: readonly Word[]): Word[][] {
  const words = all.filter(({ text }) => text.trim() !== '');
  const steps = lineSteps(words);
  const usualStep = median([...steps.values()].filter((step) => step > 0)) || Infinity;
  const sentences: Word[][] = [];
  let [start, length] = [0, 0];
  words.forEach((word, at) => {
    const [text, next] = [word.text.trim(), words[at + 1]];
    length += text.length + 1;
    const stops =
      FULL_STOP.test(text) && !INITIAL_OR_ABBREVIATION.test(text) && !LOWER_CASE_START.test(next?.text ?? '');
    if (next && !stops && length < MAX_SENTENCE_LENGTH && Math.abs(steps.get(word) ?? 0) < WIDE_GAP * usualStep) return;
    sentences.push(words.slice(start, at + 1));
    [start, length] = [at + 1, 0];
  });
  return sentences;
}
