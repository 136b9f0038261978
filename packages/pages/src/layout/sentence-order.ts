import { heightOf } from '../print/blobs.ts';
import { median } from '../statistics.ts';
import { sumOf } from './boxes.ts';
import { FLUSH, isFull } from './column.ts';
import { endsSentence, hyphenAt, startsSmall, startsWithLabel } from './line-ends.ts';
import type { Line } from './lines.ts';
import type { Part, ProsePart } from './parts.ts';

/** The size of a paragraph's type. Long, wordy lines have most say. */
export function emOf({ lines }: ProsePart): number {
  const weightOf = (line: Line): number => line.marks.length * (line.wordShare + 0.1);
  const usual = median(lines.map((line) => line.em));
  const alike = lines.filter((line) => Math.abs(line.em - usual) < 0.2 * usual || weightOf(line) > 20);
  return sumOf(alike, (line) => weightOf(line) * line.em) / sumOf(alike, weightOf);
}

/** It was put where there was room, and not where the text calls for it as a formula is. */
const floats = (part: Part): boolean =>
  part.kind === 'rule' || (part.kind !== 'prose' && part.kind !== 'formula' && heightOf(part) > 4 * part.column.em);

/** Where the paragraph at `at` goes on, after a column's end, a figure with its caption, or footnotes. */
function continuationOf(parts: readonly Part[], at: number): number | null {
  const open = parts[at]!;
  if (open.kind !== 'prose') return null;
  const last = open.lines.at(-1)!;
  if (endsSentence(last) || open.lines.length + last.words.length < 6) return null;
  const isBroken = hyphenAt(last) !== null;
  let mayBeCaption = false;
  let isInFootnotes = false;
  for (let next = at + 1; next < parts.length; next++) {
    const part = parts[next]!;
    const isElsewhere = part.column !== open.column;
    if (part.kind !== 'prose') {
      if (!floats(part) && !isBroken) return null;
      if (part.kind === 'code' && !isElsewhere && !isBroken) return null;
      if (part.kind === 'rule') isInFootnotes = !isElsewhere;
      else mayBeCaption = true;
      continue;
    }
    const [first, second] = [part.lines[0]!, part.lines[1]];
    const ratio = emOf(part) / emOf(open);
    const isAside = ratio < 0.9 || (isInFootnotes && !isElsewhere) || (mayBeCaption && !startsSmall(first));
    const opensCaption =
      !isAside && !startsSmall(first) && parts[next + 1]?.kind !== 'prose' && isElsewhere && part.lines.length < 3;
    if (isAside || opensCaption) {
      isInFootnotes ||= !mayBeCaption && !isElsewhere;
      mayBeCaption = false;
      continue;
    }
    const isFlush = Math.abs(first.left - (second?.left ?? part.column.left)) < FLUSH * first.em || startsSmall(first);
    const isApart = isElsewhere || next > at + 1;
    const wasFull =
      isFull(last, first, open.column) || Math.abs(last.right - (open.lines.at(-2)?.right ?? 0)) < FLUSH * last.em;
    return isApart && isFlush && wasFull && ratio < 1.15 && !startsWithLabel(first) ? next : null;
  }
  return null;
}

/** Rejoins paragraphs that the printer interrupted. What stood in the way follows them. */
export function inSentenceOrder(printed: readonly Part[]): Part[] {
  const parts = [...printed];
  for (let at = 0; at < parts.length; at++) {
    const next = continuationOf(parts, at);
    if (next === null) continue;
    const [open, rest] = [parts[at], parts[next]] as [Part & ProsePart, Part & ProsePart];
    // It now ends in the later column, where it may be interrupted again.
    parts.splice(next, 1);
    parts[at--] = {
      ...open,
      lines: [...open.lines, ...rest.lines],
      column: rest.column,
      opening: open.opening ?? open,
    };
  }
  return parts;
}
