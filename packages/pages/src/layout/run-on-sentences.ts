// Sentences that run on from the page before, or to the next. Running heads and page numbers keep out of them.
import { FLUSH } from './column.ts';
import { endsSentence, startsSmall, startsWithLabel } from './line-ends.ts';
import type { Part, ProsePart } from './parts.ts';
import type { Script } from './pieces.ts';
import { emOf } from './sentence-order.ts';
import { isContentsEntry } from './tables.ts';

type Prose = Part & ProsePart;

const isBodyText = (part: Part | undefined): part is Prose =>
  part?.kind === 'prose' && Math.abs(emOf(part) / part.column.em - 1) < 0.12;

/** Not a heading or a label, which stays with what follows it. */
const isParagraph = (part: Part | undefined): part is Prose =>
  isBodyText(part) && (part.lines.length > 1 || endsSentence(part.lines[0]!));

/** How far its first line starts after the rest, in ems. */
function firstIndentOf(part: Prose): number {
  const { lines, column } = (part.opening ?? part) as Prose;
  return (lines[0]!.left - (lines[1] ?? column).left) / column.em;
}

function startsInLowerCase(part: Part, script: Script): boolean {
  if (!script.hyphenates || !isBodyText(part) || firstIndentOf(part) > FLUSH) return false;
  const first = part.lines[0]!;
  return !startsWithLabel(first) && (startsSmall(first) || script.isLowerCase(first.words[0]!));
}

function opensMidSentence(parts: readonly Part[], script: Script): boolean {
  const [first, second] = parts;
  if (!isBodyText(first)) return first?.kind === 'formula';
  const lacksIndent =
    Math.abs(firstIndentOf(first)) < FLUSH && parts.some((part) => isParagraph(part) && firstIndentOf(part) > FLUSH);
  return startsInLowerCase(first, script) || (lacksIndent && (second?.kind === 'formula' || isParagraph(first)));
}

function closesMidSentence(parts: readonly Part[]): boolean {
  const last = parts.at(-1);
  if (!isBodyText(last)) return false;
  const [line, { left, right }] = [last.lines.at(-1)!, last.column];
  return !endsSentence(line) && right - line.right < 0.2 * (right - left) && !isContentsEntry(line, last.column);
}

/** Before which part the running head goes, and the foot: the first and the last place between sentences. */
export function placesOfMargins(parts: readonly Part[], script: Script): { head: number; foot: number } {
  const between = parts.flatMap((part, at) => {
    const hasEnded = isParagraph(parts[at - 1]) || parts[at - 1]?.kind === 'formula';
    return hasEnded && part.kind === 'prose' && !startsInLowerCase(part, script) ? [at] : [];
  });
  const places = [
    ...(opensMidSentence(parts, script) ? [] : [0]),
    ...between,
    ...(closesMidSentence(parts) ? [] : [parts.length]),
  ];
  return { head: places[0] ?? 0, foot: places.at(-1) ?? parts.length };
}
