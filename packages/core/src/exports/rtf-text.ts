import { isRightToLeft, RIGHT_TO_LEFT } from './direction.ts';

const SPELLED: Record<string, string> = { '\\': '\\\\', '{': '\\{', '}': '\\}', '\n': '\\line ', '\t': '\\tab ' };

/** RTF is ASCII. Any other character is given as signed UTF-16 units, each with `?` for readers that know none. */
const escapeUnits = (text: string): string =>
  text.replace(
    /[\\{}]|[^ -~]/g,
    (unit) => SPELLED[unit] ?? (unit < ' ' ? '' : `\\u${(unit.charCodeAt(0) << 16) >> 16}?`),
  );

const RIGHT_TO_LEFT_RUN = new RegExp(String.raw`([${RIGHT_TO_LEFT}](?:[^\p{L}\p{N}]*[${RIGHT_TO_LEFT}])*\p{P}*)`, 'u');

/** Word orders letters by the mark on their run, not by their script. */
export const escapeRtf = (text: string): string =>
  text
    .split(RIGHT_TO_LEFT_RUN)
    .map((run, at) => (at % 2 === 1 ? `{\\rtlch ${escapeUnits(run)}}` : escapeUnits(run)))
    .join('');

/** Right-to-left runs take their weight, slant and size from a twin of the command, given as Word gives it. */
const inBothDirections = (command: string): string => `\\rtlch\\a${command}\\ltrch\\${command}`;

export const BOLD = inBothDirections('b');
export const ITALIC = inBothDirections('i');
export const sized = (halfPoints: number): string => inBothDirections(`fs${halfPoints}`);

export const directionOf = (text: string): string => (isRightToLeft(text) ? '\\rtlpar\\qr' : '');

/** The first entries of every document's colour table, and how they are asked for. */
export const FIXED_COLOURS = ['#5F6673', '#9C4F30'];
export const MUTED = '\\cf1';
export const LINK = '\\cf2\\ul';

export const FONT_TABLE = '{\\fonttbl{\\f0\\froman Times New Roman;}{\\f1\\fswiss Arial;}{\\f2\\fmodern Courier New;}}';
export const ASIDE = `\\keepn\\f1${sized(18)}${MUTED}`;
export const MONOSPACE = '\\f2\\fs20';

/** In half points, by level from 1. */
const HEADING_SIZES = [40, 32, 28, 26, 24, 24];

export const headingStyle = (level: number): string =>
  `\\keepn\\sb240\\outlinelevel${level - 1}${BOLD}${sized(HEADING_SIZES[level - 1]!)}`;

/** `content` is RTF already. */
export const paragraph = (style: string, content: string): string =>
  content && `{\\pard\\plain${sized(24)}\\sa100${style} ${content}\\par}\n`;

export const textParagraph = (style: string, text: string | null): string =>
  paragraph(style + directionOf(text ?? ''), escapeRtf(text ?? ''));
