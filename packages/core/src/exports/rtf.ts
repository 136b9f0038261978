import { channelsOf } from '@reader/pages';
import type { ExportContent, ExportedAnnotation, ExportedBook } from './content.ts';
import { drawingToRtf } from './rtf-drawing.ts';
import { markdownToRtf } from './rtf-markdown.ts';
import { ASIDE, escapeRtf, FIXED_COLOURS, FONT_TABLE, headingStyle, paragraph } from './rtf-text.ts';

function colourTable(colours: string[]): string {
  const entries = colours.map(channelsOf).map(([red, green, blue]) => `\\red${red}\\green${green}\\blue${blue};`);
  return `{\\colortbl;${entries.join('')}}`;
}

function entry({ caption, annotation, sheet }: ExportedAnnotation, colours: string[]): string {
  const stripe = `\\li200\\brdrl\\brdrs\\brdrw60\\brsp120\\brdrcf${colours.indexOf(annotation.color) + 1}`;
  return [
    paragraph(`${stripe}\\sb240${ASIDE}`, escapeRtf(caption)),
    paragraph(`${stripe}\\i`, escapeRtf(annotation.quote ?? '')),
    paragraph(stripe, drawingToRtf(annotation, sheet)),
    paragraph(stripe, escapeRtf(annotation.text ?? '')),
  ].join('');
}

const section = ({ title, authors, annotations }: ExportedBook, colours: string[]): string =>
  paragraph(headingStyle(2), escapeRtf(title)) +
  paragraph(ASIDE, escapeRtf(authors.join(', '))) +
  annotations.map((each) => entry(each, colours)).join('');

export function toRtf(content: ExportContent): string {
  const title = escapeRtf(content.title);
  const books = 'books' in content ? content.books : [];
  const used = books.flatMap(({ annotations }) => annotations.map(({ annotation }) => annotation.color));
  const colours = [...new Set([...FIXED_COLOURS, ...used])];
  const body =
    'markdown' in content
      ? paragraph(ASIDE, title) + markdownToRtf(content.markdown)
      : paragraph(headingStyle(1), title) + books.map((book) => section(book, colours)).join('');
  const head = `\\rtf1\\ansi\\ansicpg1252\\deff0\\uc1${FONT_TABLE}${colourTable(colours)}{\\info{\\title ${title}}}`;
  return `{${head}\n${body}}\n`;
}
