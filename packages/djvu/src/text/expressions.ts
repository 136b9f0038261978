// The parenthesised notation of annotations (section 8.3.4 of the DjVu reference).
import { textOf } from '../container/byte-reader.ts';
import { overLimit } from '../errors.ts';
import { LIMITS } from '../limits.ts';

/** Symbols, numbers and strings are all kept as text. */
export type Expression = string | Expression[];

const [OPEN, CLOSE, QUOTE, BACKSLASH, SPACE] = [...'()"\\ '].map((character) => character.charCodeAt(0));
const C_ESCAPES = new Map(
  [...'abtnvfr"\\'].map((letter, i) => [letter.charCodeAt(0), i < 7 ? 7 + i : letter.charCodeAt(0)]),
);
const ZERO = 0x30;

const isOctal = (byte = 0): boolean => byte >= ZERO && byte < ZERO + 8;

/** Early encoders escaped only the quote, so one escape that C lacks shows that the others are literal too. */
function usesCEscapes(bytes: Uint8Array): boolean {
  for (let at = bytes.indexOf(BACKSLASH!); at >= 0; at = bytes.indexOf(BACKSLASH!, at + 2)) {
    if (!C_ESCAPES.has(bytes[at + 1]!) && !isOctal(bytes[at + 1])) return false;
  }
  return true;
}

/** Reads from just after an opening quote. Escapes stand for bytes, so they are resolved before the UTF-8. */
function readString(bytes: Uint8Array, start: number, hasCEscapes: boolean): { text: string; end: number } {
  const unescaped: number[] = [];
  let at = start;
  while (at < bytes.length && bytes[at] !== QUOTE) {
    let byte = bytes[at++]!;
    if (byte === BACKSLASH && hasCEscapes && isOctal(bytes[at])) {
      byte = 0;
      for (const limit = at + 3; at < limit && isOctal(bytes[at]); at++) byte = byte * 8 + bytes[at]! - ZERO;
    } else if (byte === BACKSLASH && (hasCEscapes || bytes[at] === QUOTE)) byte = C_ESCAPES.get(bytes[at++]!) ?? byte;
    unescaped.push(byte);
  }
  return { text: textOf(new Uint8Array(unescaped)), end: at + 1 };
}

/** Unbalanced parentheses are forgiven, as the reference asks. */
export function parseExpressions(bytes: Uint8Array): Expression[] {
  const hasCEscapes = usesCEscapes(bytes);
  const open: Expression[][] = [[]];
  for (let at = 0; at < bytes.length;) {
    const list = open.at(-1)!;
    const start = at;
    const byte = bytes[at++]!;
    if (byte === OPEN) {
      if (open.push([]) > LIMITS.nesting) throw overLimit('annotations are nested too deeply');
      list.push(open.at(-1)!);
    } else if (byte === CLOSE) {
      if (open.length > 1) open.pop();
    } else if (byte === QUOTE) {
      const { text, end } = readString(bytes, at, hasCEscapes);
      list.push(text);
      at = end;
    } else if (byte > SPACE!) {
      while (at < bytes.length && bytes[at]! > SPACE! && ![OPEN, CLOSE, QUOTE].includes(bytes[at])) at++;
      list.push(textOf(bytes.subarray(start, at)));
    }
  }
  return open[0]!;
}
